import type { NotificationTarget } from '@/lib/notification-target';
import type { Clock } from '@/services/clock';
import type { PermissionState } from '@/services/device';
import type { LocalNotification, NotificationChannel } from '@/services/notifications';
import { SECOND_MS } from '@darbak/core/time';
import { noop, pull, sortBy } from 'es-toolkit';
import type * as Notifications from 'expo-notifications';
import type { FakeDevice } from './device.fake';
import { Listeners } from './listeners';
import { applyDialogAnswer, toPermissionResponse } from './permission.fake';

type TimedNotification = LocalNotification & { fireAtMs: number };

const MAX_IOS_PENDING_COUNT = 64;

function createResponse(data: NotificationTarget): Notifications.NotificationResponse {
  return { notification: { request: { content: { data } } } } as unknown as Notifications.NotificationResponse;
}

/** Stands in for expo-notifications. Like the system, it delivers at `fireAtMs` whether or not the app runs. */
export class FakeNotifications {
  readonly AndroidImportance = { HIGH: 6 } as typeof Notifications.AndroidImportance;
  readonly SchedulableTriggerInputTypes = { DATE: 'date' } as typeof Notifications.SchedulableTriggerInputTypes;
  permission: PermissionState = 'requestable';
  dialogAnswer: PermissionState = 'granted';
  /** The target of a tap that started the app. */
  launchTarget: NotificationTarget | null = null;
  /** Delivered and pending notifications, which the system keeps across restarts. */
  requests: TimedNotification[] = [];
  readonly taps = new Listeners<[NotificationTarget]>();
  private hasChannel = false;

  constructor(
    private readonly clock: Clock,
    private readonly device: FakeDevice,
  ) {}

  setNotificationHandler = noop;
  clearLastNotificationResponse = (): void => void (this.launchTarget = null);

  async setNotificationChannelAsync(): Promise<null> {
    this.hasChannel = true;
    return null;
  }

  async getPermissionsAsync(): Promise<Notifications.NotificationPermissionsStatus> {
    return toPermissionResponse(this.permission);
  }

  /** Android shows its dialog only once a channel exists. */
  requestPermissionsAsync(): Promise<Notifications.NotificationPermissionsStatus> {
    if (this.device.OS === 'ios' || this.hasChannel) {
      this.permission = applyDialogAnswer(this.device.OS, this.permission, this.dialogAnswer);
    }
    return this.getPermissionsAsync();
  }

  async scheduleNotificationAsync({
    identifier,
    content,
    trigger,
  }: Notifications.NotificationRequestInput): Promise<string> {
    const { channelId, date } = trigger as { channelId: NotificationChannel; date?: number };
    const id = identifier ?? this.device.createId();
    const nowMs = this.clock.getNowMs();
    if (this.device.OS === 'ios' && date !== undefined && date - (date % SECOND_MS) <= nowMs) {
      throw new Error('time interval must be greater than 0');
    }
    await this.cancelScheduledNotificationAsync(id);
    const isDropped = date === undefined ? this.permission !== 'granted' : date < nowMs;
    if (isDropped) return id;

    this.requests.push({
      id,
      channel: channelId,
      title: content.title ?? '',
      body: content.body ?? '',
      target: content.data as NotificationTarget,
      fireAtMs: date ?? nowMs,
    });
    if (this.device.OS === 'ios') pull(this.requests, this.listPending().slice(MAX_IOS_PENDING_COUNT));
    return id;
  }

  async cancelScheduledNotificationAsync(identifier: string): Promise<void> {
    pull(
      this.requests,
      this.listPending().filter(({ id }) => id === identifier),
    );
  }

  getLastNotificationResponse(): Notifications.NotificationResponse | null {
    return this.launchTarget && createResponse(this.launchTarget);
  }

  addNotificationResponseReceivedListener(
    listener: (response: Notifications.NotificationResponse) => void,
  ): Notifications.EventSubscription {
    return { remove: this.taps.addListener((target) => listener(createResponse(target))) };
  }

  listDelivered(): TimedNotification[] {
    return this.requests.filter(({ fireAtMs }) => fireAtMs <= this.clock.getNowMs());
  }

  listPending(): TimedNotification[] {
    return sortBy(
      this.requests.filter(({ fireAtMs }) => fireAtMs > this.clock.getNowMs()),
      ['fireAtMs'],
    );
  }
}
