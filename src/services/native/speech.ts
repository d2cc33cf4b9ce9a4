import type { SpeechService } from '../speech';
import type { NativeLibraries } from './libraries';

/** On iOS, music stays ducked while the audio session is active. On Android, the patched module takes audio focus. */
export function createSpeechService({ Audio, Speech }: NativeLibraries): SpeechService {
  let queuedUtteranceCount = 0;

  function finishUtterance(): void {
    queuedUtteranceCount = Math.max(0, queuedUtteranceCount - 1);
    if (queuedUtteranceCount === 0) Audio.setIsAudioActiveAsync(false).catch(console.warn);
  }

  return {
    hasArabicVoice: async () =>
      (await Speech.getAvailableVoicesAsync()).some(({ language }) => language.startsWith('ar')),

    async speakText(text) {
      queuedUtteranceCount++;
      // A phone call refuses the session. The utterance still runs, so that its callback decrements the count.
      await Audio.setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'duckOthers',
      })
        .then(() => Audio.setIsAudioActiveAsync(true))
        .catch(console.warn);
      Speech.speak(text, { language: 'ar', onDone: finishUtterance, onError: finishUtterance });
    },

    async stopSpeaking() {
      if (queuedUtteranceCount === 0) return;
      queuedUtteranceCount = 0;
      await Speech.stop();
      await Audio.setIsAudioActiveAsync(false).catch(console.warn);
    },
  };
}
