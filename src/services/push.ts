import type { PushMessage } from '@darbak/core/route-alerts';
import type { NotificationTarget } from '@/lib/notification-target';
import type { Unsubscribe } from './device';

/** Returns true to remove the message from the inbox, which all phones of the account share. */
export type PushListener = (userId: string, message: PushMessage) => Promise<boolean>;

export interface PushService {
  /** Asks for permission to notify. Returns the phone's token, or null when the user refuses. */
  register(): Promise<string | null>;
  /** Delivers the signed-in user's messages as they arrive. */
  onReceive(listener: PushListener): Unsubscribe;
  /** Delivers the waiting messages once, newest first, for a background task, which cannot keep a listener. */
  receivePending(listener: PushListener): Promise<void>;
  /** Notifies this phone's user, who is null for a guest. */
  send(userId: string | null, title: string, body: string, target?: NotificationTarget): Promise<void>;
}
