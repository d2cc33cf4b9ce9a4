import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { speechService } from './speech';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn(), setIsAudioActiveAsync: jest.fn(async () => {}) }));
jest.mock('expo-speech');

afterEach(async () => {
  await speechService.stopSpeaking();
  jest.clearAllMocks();
});

it('speaks through the silent switch and the lock screen, ducking music', async () => {
  await speechService.speakText('انعطف يمينًا');
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  });
});

it('releases the audio session after the last queued utterance only', async () => {
  await speechService.speakText('أولًا');
  await speechService.speakText('ثانيًا');
  const sessionStates = jest.mocked(Speech.speak).mock.calls.map(([, options]) => {
    (options!.onDone as () => void)();
    return jest.mocked(setIsAudioActiveAsync).mock.lastCall![0];
  });
  expect(sessionStates).toEqual([true, false]);
});
