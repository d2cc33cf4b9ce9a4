import type { NotificationTarget } from '@/lib/notification-target';
import type { PermissionState, Unsubscribe } from './device';

export type NotificationChannel = 'favourites' | 'departures';

export interface LocalNotification {
  /** A notification replaces a pending one with the same id. */
  id?: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  target: NotificationTarget;
  /** The notification shows at once when this is omitted or has passed. */
  fireAtMs?: number;
}

export interface NotificationService {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** The listener also receives the tap that started the app. */
  watchTaps(listener: (target: NotificationTarget) => void): Unsubscribe;
}
