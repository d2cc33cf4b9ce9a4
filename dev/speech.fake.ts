import type { AudioMode } from 'expo-audio';
import type { SpeechOptions, Voice } from 'expo-speech';
import type { FakeDevice } from './device.fake';

const ARABIC_LANGUAGE_TAGS = { android: 'ar', ios: 'ar-001' };

/** Stands in for expo-audio, and for expo-speech with the changes in `patches/`. The iPhone's silent switch is on. */
export class FakeSpeech {
  isArabicVoiceInstalled = true;
  /** Only the utterances that the driver can hear. */
  readonly spokenTexts: string[] = [];
  isSpeakerphoneOn = false;
  private readonly queuedUtterances: SpeechOptions[] = [];
  private audioMode: Partial<AudioMode> = {};
  private isSessionActive = false;

  constructor(private readonly device: FakeDevice) {}

  get isMusicDucked(): boolean {
    if (this.device.OS === 'android') return this.queuedUtterances.length > 0;
    return this.isSessionActive && this.audioMode.interruptionMode === 'duckOthers';
  }

  stop = async (): Promise<void> => void this.queuedUtterances.splice(0);
  setIsAudioActiveAsync = async (isActive: boolean): Promise<void> => void (this.isSessionActive = isActive);

  async setAudioModeAsync(mode: Partial<AudioMode>): Promise<void> {
    this.audioMode = mode;
    if (this.device.OS === 'android') this.isSpeakerphoneOn = !mode.shouldRouteThroughEarpiece;
  }

  async getAvailableVoicesAsync(): Promise<Voice[]> {
    const languages = this.isArabicVoiceInstalled ? ['en-US', ARABIC_LANGUAGE_TAGS[this.device.OS]] : ['en-US'];
    return languages.map((language) => ({ language }) as Voice);
  }

  speak(text: string, options: SpeechOptions = {}): void {
    this.queuedUtterances.push(options);
    if (this.isArabicVoiceInstalled && this.isAudible()) this.spokenTexts.push(text);
  }

  finishUtterance(): void {
    const onDone = this.queuedUtterances.shift()?.onDone as (() => void) | undefined;
    onDone?.();
  }

  private isAudible(): boolean {
    if (this.device.OS === 'android') return true;
    const { playsInSilentMode = false, shouldPlayInBackground = false } = this.audioMode;
    return this.isSessionActive && playsInSilentMode && (this.device.isForeground || shouldPlayInBackground);
  }
}
