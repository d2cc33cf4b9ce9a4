import { SECOND_MS } from '@darbak/core/time';
import type { NotificationResponse } from 'expo-notifications';
import { notificationTargetSchema } from '@/lib/notification-target';
import type { Clock } from '../clock';
import type { NotificationChannel, NotificationService } from '../notifications';
import type { NativeLibraries } from './libraries';
import { toPermissionState } from './permission-state';

/** Android drops a date that has passed. iOS rounds the date down to a second, and throws unless that is still ahead. */
const MIN_SCHEDULE_DELAY_MS = 2 * SECOND_MS;

export function createNotificationService(
  { Notifications }: NativeLibraries,
  clock: Clock,
  channelNames: Record<NotificationChannel, string>,
): NotificationService {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  // Android shows its permission dialog only once a channel exists.
  const channelsReady = Promise.all(
    Object.entries(channelNames).map(([id, name]) =>
      Notifications.setNotificationChannelAsync(id, { name, importance: Notifications.AndroidImportance.HIGH }),
    ),
  );

  return {
    getPermission: async () => toPermissionState(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      await channelsReady;
      return toPermissionState(await Notifications.requestPermissionsAsync());
    },

    async scheduleNotification({ id, channel, title, body, target, fireAtMs }) {
      await channelsReady;
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: target, sound: true },
        trigger:
          fireAtMs === undefined || fireAtMs < clock.getNowMs() + MIN_SCHEDULE_DELAY_MS
            ? { channelId: channel }
            : { channelId: channel, type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAtMs },
      });
    },

    cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),

    watchTaps(listener) {
      function handleResponse(response: NotificationResponse | null): void {
        const target = notificationTargetSchema.safeParse(response?.notification.request.content.data).data;
        if (!target) return;
        Notifications.clearLastNotificationResponse();
        listener(target);
      }

      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
