export interface SpeechService {
  hasArabicVoice(): Promise<boolean>;
  /** Speaks after whatever is being spoken. */
  speakText(text: string): Promise<void>;
  stopSpeaking(): Promise<void>;
}
