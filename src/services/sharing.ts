import type { Unsubscribe } from './device';

/** Text that arrives from other apps, and links that open in them. */
export interface SharingService {
  /**
   * Calls `listener` once for each text from the share sheet and each `geo:` link. The latest one that arrived without a
   * listener, as on a cold start, is delivered on subscription.
   */
  watchSharedText(listener: (text: string) => void): Unsubscribe;
  /** Resolves to '' when the clipboard has no text or the user denies iOS's paste prompt. */
  readClipboard(): Promise<string>;
  /** Rejects when no app handles `url`. */
  openLink(url: string): Promise<void>;
}
