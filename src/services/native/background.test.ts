import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { backgroundService } from './background';
import { locationService } from './location';

jest.mock('expo-location');
jest.mock('expo-task-manager');

const NOTICE = { title: 'title', body: 'body' };
const handlers = { onLocations: jest.fn(), onWake: jest.fn(async () => {}) };

function runTask(name: string, data: object) {
  backgroundService.defineTasks(handlers);
  const [, executor] = jest.mocked(TaskManager.defineTask).mock.calls.find(([taskName]) => taskName === name)!;
  return executor({ data, error: null, executionInfo: { eventId: '', taskName: name } });
}

beforeEach(() => jest.clearAllMocks());

it.each([
  ['smartAlerts', { accuracy: Location.Accuracy.Balanced, timeInterval: 60_000 }],
  ['navigation', { accuracy: Location.Accuracy.BestForNavigation, timeInterval: 1000 }],
] as const)('tracks for %s in a foreground service that never pauses', async (purpose, options) => {
  await backgroundService.startTracking(purpose, NOTICE);
  expect(jest.mocked(Location.startLocationUpdatesAsync).mock.calls[0]).toMatchObject([
    expect.stringMatching(/-locations$/),
    { ...options, pausesUpdatesAutomatically: false, foregroundService: { notificationTitle: 'title' } },
  ]);
});

it("passes a task's locations on, with iOS's -1 as unknown", async () => {
  const coords = { latitude: 24.7, longitude: 46.6, accuracy: 30, speed: -1, heading: -1 };
  await runTask('learning-locations', { locations: [{ coords, timestamp: 1000.4 }] });
  const fix = { lat: 24.7, lng: 46.6, timeMs: 1000, accuracyM: 30, speedMps: null, headingDeg: null };
  expect(handlers.onLocations).toHaveBeenCalledWith('smartAlerts', [fix]);
});

it.each(['periodic-wake', 'route-origins'])('wakes the app from the task %s', async (name) => {
  await runTask(name, {});
  expect(handlers.onWake).toHaveBeenCalledTimes(1);
});

it.each([{ android: { accuracy: 'coarse' } }, { ios: { accuracy: 'reduced' } }])(
  'reads %j as approximate',
  async (details) => {
    const permission = { granted: true, ...details } as Location.LocationPermissionResponse;
    jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(permission);
    jest.mocked(Location.getBackgroundPermissionsAsync).mockResolvedValue(permission);
    expect(await locationService.getAccess()).toMatchObject({ foreground: 'granted', isPrecise: false });
  },
);

it('removes a watcher that is stopped before it has started', async () => {
  const subscription = { remove: jest.fn() };
  jest.mocked(Location.watchPositionAsync).mockResolvedValue(subscription);
  locationService.watchPosition('map', jest.fn())();
  await new Promise(setImmediate);
  expect(subscription.remove).toHaveBeenCalled();
});
