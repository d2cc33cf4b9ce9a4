import type { NotificationTarget } from '@/lib/notification-target';
import type { Unsubscribe } from '@/services/device';
import type { NotificationService } from '@/services/notifications';
import type { PushListener, PushService } from '@/services/push';
import type { PushMessage } from '@darbak/core/route-alerts';
import { Listeners } from './listeners';

/** Records each call to `send`. */
export class FakePush implements PushService {
  readonly sent: { userId: string | null; title: string; body: string; target?: NotificationTarget }[] = [];
  private readonly receivers = new Listeners<Parameters<PushListener>>();
  private readonly inbox: Parameters<PushListener>[] = [];

  constructor(private readonly notifications: NotificationService) {}

  async register(): Promise<string | null> {
    return (await this.notifications.requestPermission()) === 'granted' ? 'fake-token' : null;
  }

  onReceive(listener: PushListener): Unsubscribe {
    return this.receivers.addListener(listener);
  }

  async receivePending(listener: PushListener): Promise<void> {
    for (const delivery of this.inbox.splice(0)) await listener(...delivery);
  }

  async send(userId: string | null, title: string, body: string, target?: NotificationTarget): Promise<void> {
    this.sent.push({ userId, title, body, target });
  }

  /** Plays the server's part. The message waits in the inbox while nothing listens. */
  async deliverMessage(userId: string, message: PushMessage): Promise<void> {
    if (this.receivers.count > 0) await this.receivers.notifyListeners(userId, message);
    else this.inbox.push([userId, message]);
  }
}
