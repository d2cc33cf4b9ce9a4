import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import type { SpeechService } from '../speech';

let queuedUtteranceCount = 0;

/** Music stays ducked for as long as the audio session is active. */
function finishUtterance(): void {
  queuedUtteranceCount = Math.max(0, queuedUtteranceCount - 1);
  if (queuedUtteranceCount === 0) setIsAudioActiveAsync(false).catch(console.warn);
}

export const speechService: SpeechService = {
  hasArabicVoice: async () =>
    (await Speech.getAvailableVoicesAsync()).some(({ language }) => language.startsWith('ar')),

  async speakText(text) {
    queuedUtteranceCount++;
    await setAudioModeAsync({ playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'duckOthers' });
    // A phone call refuses the session. The utterance still runs, so that its callback keeps the count right.
    await setIsAudioActiveAsync(true).catch(console.warn);
    Speech.speak(text, { language: 'ar', onDone: finishUtterance, onError: finishUtterance });
  },

  async stopSpeaking() {
    if (queuedUtteranceCount === 0) return;
    queuedUtteranceCount = 0;
    await Speech.stop();
    await setIsAudioActiveAsync(false).catch(console.warn);
  },
};
