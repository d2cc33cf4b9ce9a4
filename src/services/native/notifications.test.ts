import * as Notifications from 'expo-notifications';
import { createNotificationService } from './notifications';

jest.mock('expo-notifications');
// The Android preset has no mock of these native modules.
jest.mock('expo-notifications/build/NotificationChannelManager', () => ({}));
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));

const TARGET = { type: 'departure', patternId: 'a', hasAlternative: false } as const;
const service = createNotificationService({ favourites: 'المفضلة', departures: 'الخروج' });

it('creates a channel for each kind of alert', () => {
  expect(jest.mocked(Notifications.setNotificationChannelAsync).mock.calls.map(([id]) => id)).toEqual([
    'favourites',
    'departures',
  ]);
});

it('schedules by date, under an identifier that a later alert replaces', async () => {
  await service.scheduleNotification({
    id: 'a/1',
    channel: 'departures',
    title: '',
    body: '',
    target: TARGET,
    fireAtMs: 5000,
  });
  expect(jest.mocked(Notifications.scheduleNotificationAsync).mock.lastCall).toMatchObject([
    { identifier: 'a/1', content: { data: TARGET }, trigger: { type: 'date', date: 5000, channelId: 'departures' } },
  ]);
});

it('delivers the tap that started the app', () => {
  const response = { notification: { request: { content: { data: TARGET } } } };
  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValue(response as never);
  const listener = jest.fn();
  service.watchTaps(listener);
  expect(listener).toHaveBeenCalledWith(TARGET);
});
