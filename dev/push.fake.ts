import type { NotificationTarget } from '@/lib/notification-target';
import type { Unsubscribe } from '@/services/device';
import type { NotificationService } from '@/services/notifications';
import type { PushListener, PushService } from '@/services/push';
import type { PushMessage } from '@darbak/core/route-alerts';
import { Listeners } from './listeners';

/** Records each call to `send`. As in Firestore, a message stays in the inbox until a listener has handled it. */
export class FakePush implements PushService {
  readonly sent: { userId: string | null; title: string; body: string; target?: NotificationTarget }[] = [];
  /** Newest first. */
  inbox: Parameters<PushListener>[] = [];
  private readonly receivers = new Listeners<[Parameters<PushListener>]>();

  constructor(private readonly notifications: NotificationService) {}

  async register(): Promise<string | null> {
    return (await this.notifications.requestPermission()) === 'granted' ? 'fake-token' : null;
  }

  onReceive(listener: PushListener): Unsubscribe {
    void this.receivePending(listener);
    return this.receivers.addListener((delivery) => this.callListener(listener, delivery));
  }

  async receivePending(listener: PushListener): Promise<void> {
    for (const delivery of this.inbox) await this.callListener(listener, delivery);
  }

  async send(userId: string | null, title: string, body: string, target?: NotificationTarget): Promise<void> {
    this.sent.push({ userId, title, body, target });
  }

  /** Writes `message` to the inbox, as the server does. */
  async deliverMessage(userId: string, message: PushMessage): Promise<void> {
    this.inbox = [[userId, message], ...this.inbox];
    await this.receivers.notifyListeners(this.inbox[0]);
  }

  private async callListener(listener: PushListener, delivery: Parameters<PushListener>): Promise<void> {
    if (await listener(...delivery)) this.inbox = this.inbox.filter((other) => other !== delivery);
  }
}
