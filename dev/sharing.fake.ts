import type { Unsubscribe } from '@/services/device';
import type { SharingService } from '@/services/sharing';
import type { FakeDevice } from './device.fake';
import { Listeners } from './listeners';

export class FakeSharing implements SharingService {
  /** The answer to iOS's paste prompt. */
  allowsPaste = true;
  hasBrowser = true;
  readonly openedLinks: string[] = [];
  private clipboardText = '';
  private readonly shares = new Listeners<[string]>();
  /** The native modules store one share, which the next one overwrites. */
  private pendingText = '';

  constructor(private readonly device: FakeDevice) {}

  watchSharedText(listener: (text: string) => void): Unsubscribe {
    const unsubscribe = this.shares.addListener(listener);
    this.deliverPendingText();
    return unsubscribe;
  }

  /** Android gives an app in the background an empty clipboard. */
  async readClipboard(): Promise<string> {
    return this.allowsPaste && this.device.isForeground ? this.clipboardText : '';
  }

  /** Android matches a URL's scheme case-sensitively, and no app handles a URL without one. */
  async openLink(url: string): Promise<void> {
    const hasHandler = /^tel:\+\d+$/.test(url) || (this.hasBrowser && /^https?:\/\/\S+$/.test(url));
    if (!hasHandler) throw new Error(`No app can open the URL "${url}"`);
    this.openedLinks.push(url);
  }

  copyText(text: string): void {
    this.clipboardText = text;
  }

  /** Shares `text` from another app, which brings this one to the foreground. */
  receiveText(text: string): void {
    this.pendingText = text;
    if (this.shares.count > 0) this.deliverPendingText();
    if (!this.device.isForeground) this.device.setForeground(true);
  }

  private deliverPendingText(): void {
    const text = this.pendingText;
    this.pendingText = '';
    if (text !== '') void this.shares.notifyListeners(text);
  }
}
