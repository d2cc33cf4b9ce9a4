import * as BackgroundTask from 'expo-background-task';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import type { BackgroundService, TrackingPurpose } from '../background';
import { toLocationFix, WATCH_OPTIONS } from './location';

// The system stores these names, so they must never change.
const LOCATION_TASKS: Record<TrackingPurpose, string> = {
  smartAlerts: 'learning-locations',
  navigation: 'navigation-locations',
};
const PERIODIC_TASK = 'periodic-wake';
const GEOFENCE_TASK = 'route-origins';

const PERIODIC_INTERVAL_MINUTES = 15;
const GEOFENCE_RADIUS_M = 200;

const TRACKING_OPTIONS: Record<TrackingPurpose, Location.LocationTaskOptions> = {
  smartAlerts: {
    accuracy: Location.Accuracy.Balanced,
    timeInterval: 60_000,
    distanceInterval: 0,
    deferredUpdatesInterval: 60_000,
  },
  navigation: {
    ...WATCH_OPTIONS.navigation,
    activityType: Location.ActivityType.AutomotiveNavigation,
    showsBackgroundLocationIndicator: true,
  },
};

/** expo-location's own stop functions need the permission, which the user may have revoked. */
async function unregisterTask(name: string): Promise<void> {
  if (await TaskManager.isTaskRegisteredAsync(name)) await TaskManager.unregisterTaskAsync(name);
}

export const backgroundService: BackgroundService = {
  defineTasks({ onLocations, onWake }) {
    for (const purpose of ['smartAlerts', 'navigation'] as const) {
      TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
        LOCATION_TASKS[purpose],
        async ({ data, error }) => {
          if (!error) await onLocations(purpose, data.locations.map(toLocationFix));
        },
      );
    }
    TaskManager.defineTask(GEOFENCE_TASK, () => onWake());
    TaskManager.defineTask(PERIODIC_TASK, () => onWake().then(() => BackgroundTask.BackgroundTaskResult.Success));
  },

  registerPeriodicWake: () =>
    BackgroundTask.registerTaskAsync(PERIODIC_TASK, { minimumInterval: PERIODIC_INTERVAL_MINUTES }),

  startTracking: (purpose, { title, body }) =>
    Location.startLocationUpdatesAsync(LOCATION_TASKS[purpose], {
      ...TRACKING_OPTIONS[purpose],
      pausesUpdatesAutomatically: false,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        killServiceOnDestroy: purpose === 'navigation',
      },
    }),

  stopTracking: (purpose) => unregisterTask(LOCATION_TASKS[purpose]),

  setGeofences(centres) {
    if (centres.length === 0) return unregisterTask(GEOFENCE_TASK);
    const regions = centres.map(({ lat, lng }, index) => ({
      identifier: String(index),
      latitude: lat,
      longitude: lng,
      radius: GEOFENCE_RADIUS_M,
    }));
    return Location.startGeofencingAsync(GEOFENCE_TASK, regions);
  },
};
