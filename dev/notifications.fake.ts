import type { NotificationTarget } from '@/lib/notification-target';
import type { Clock } from '@/services/clock';
import type { PermissionState, Unsubscribe } from '@/services/device';
import type { LocalNotification, NotificationService } from '@/services/notifications';
import { remove } from 'es-toolkit';
import { Listeners } from './listeners';

type TimedNotification = LocalNotification & { fireAtMs: number };

/** Like the system, it delivers a notification when its time comes, whether or not the app runs. */
export class FakeNotifications implements NotificationService {
  permission: PermissionState = 'requestable';
  dialogAnswer: PermissionState = 'granted';
  /** The target of a tap that started the app. */
  launchTarget: NotificationTarget | null = null;
  readonly taps = new Listeners<[NotificationTarget]>();
  private readonly notifications: TimedNotification[] = [];

  constructor(private readonly clock: Clock) {}

  getPermission = async (): Promise<PermissionState> => this.permission;

  async requestPermission(): Promise<PermissionState> {
    if (this.permission === 'requestable') this.permission = this.dialogAnswer;
    return this.permission;
  }

  async scheduleNotification(notification: LocalNotification): Promise<void> {
    if (notification.id) await this.cancelNotification(notification.id);
    this.notifications.push({ ...notification, fireAtMs: notification.fireAtMs ?? this.clock.getNowMs() });
  }

  async cancelNotification(id: string): Promise<void> {
    remove(
      this.notifications,
      (notification) => notification.id === id && notification.fireAtMs > this.clock.getNowMs(),
    );
  }

  watchTaps(listener: (target: NotificationTarget) => void): Unsubscribe {
    if (this.launchTarget) listener(this.launchTarget);
    return this.taps.addListener(listener);
  }

  listDelivered(): TimedNotification[] {
    return this.notifications.filter(({ fireAtMs }) => fireAtMs <= this.clock.getNowMs());
  }

  listPending(): TimedNotification[] {
    const pending = this.notifications.filter(({ fireAtMs }) => fireAtMs > this.clock.getNowMs());
    return pending.sort((first, second) => first.fireAtMs - second.fireAtMs);
  }
}
