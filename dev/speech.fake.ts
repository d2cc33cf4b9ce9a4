import type { SpeechService } from '@/services/speech';
import { asyncNoop } from 'es-toolkit';

export class FakeSpeech implements SpeechService {
  isArabicVoiceInstalled = true;
  readonly spokenTexts: string[] = [];

  hasArabicVoice = async (): Promise<boolean> => this.isArabicVoiceInstalled;
  speakText = async (text: string): Promise<void> => void this.spokenTexts.push(text);
  stopSpeaking = asyncNoop;
}
