import type { SpeechService } from '../speech';
import type { NativeLibraries } from './libraries';

export function createSpeechService({ Audio, Platform, Speech }: NativeLibraries): SpeechService {
  let queuedUtteranceCount = 0;

  /**
   * On iOS, an active session overrides the silent switch and ducks music. On Android, the patched expo-speech takes
   * audio focus itself, and `setAudioModeAsync` would turn the speakerphone on.
   */
  async function setSessionActive(isActive: boolean): Promise<void> {
    if (Platform.OS !== 'ios') return;
    if (isActive) {
      await Audio.setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'duckOthers',
      });
    }
    await Audio.setIsAudioActiveAsync(isActive);
  }

  function finishUtterance(): void {
    queuedUtteranceCount = Math.max(0, queuedUtteranceCount - 1);
    if (queuedUtteranceCount === 0) setSessionActive(false).catch(console.warn);
  }

  return {
    hasArabicVoice: async () =>
      (await Speech.getAvailableVoicesAsync()).some(({ language }) => language.startsWith('ar')),

    async speakText(text) {
      queuedUtteranceCount++;
      // A phone call refuses the session. The utterance still runs, so that its callback decrements the count.
      await setSessionActive(true).catch(console.warn);
      Speech.speak(text, { language: 'ar', onDone: finishUtterance, onError: finishUtterance });
    },

    async stopSpeaking() {
      if (queuedUtteranceCount === 0) return;
      queuedUtteranceCount = 0;
      await Speech.stop();
      await setSessionActive(false).catch(console.warn);
    },
  };
}
