import type { DeviceService, Unsubscribe } from '@/services/device';
import { noop } from 'es-toolkit';
import { Listeners } from './listeners';

export class FakeDevice implements DeviceService {
  isOnline = true;
  isForeground = true;
  isScreenKeptAwake = false;
  settingsOpenCount = 0;
  readonly sharedTexts: string[] = [];
  readonly backButton = new Listeners<[]>();
  private readonly network = new Listeners<[boolean]>();
  private readonly foreground = new Listeners<[boolean]>();

  createId = (): string => crypto.randomUUID();
  applyTheme = noop;
  signalSuccess = noop;
  shareText = async (text: string): Promise<void> => void this.sharedTexts.push(text);
  openAppSettings = async (): Promise<void> => void this.settingsOpenCount++;

  watchNetwork(listener: (isOnline: boolean) => void): Unsubscribe {
    listener(this.isOnline);
    return this.network.addListener(listener);
  }

  watchForeground(listener: (isForeground: boolean) => void): Unsubscribe {
    listener(this.isForeground);
    return this.foreground.addListener(listener);
  }

  interceptBackButton(listener: () => void): Unsubscribe {
    return this.backButton.addListener(listener);
  }

  keepScreenAwake(): Unsubscribe {
    this.isScreenKeptAwake = true;
    return () => (this.isScreenKeptAwake = false);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    void this.network.notifyListeners(isOnline);
  }

  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    void this.foreground.notifyListeners(isForeground);
  }
}
