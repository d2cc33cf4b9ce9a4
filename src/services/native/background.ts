import type { LocationObject } from 'expo-location';
import type { LocationFix } from '@/lib/location-fix';
import type { BackgroundHandlers, BackgroundService } from '../background';
import type { Clock } from '../clock';
import { LocationThinner } from '../location-thinner';
import type { NativeLibraries } from './libraries';
import { toLocationFix } from './location';
import { LOCATION_TASK_NAMES, LocationTask, type ServiceNotices } from './location-task';
import { TimerKeepAlive } from './timer-keep-alive';
import { unregisterTask } from './unregister-task';

// The system stores these names, so they must never change.
const PERIODIC_TASK = 'periodic-wake';
const GEOFENCE_TASK = 'route-origins';

const PERIODIC_INTERVAL_MINUTES = 15;
const GEOFENCE_RADIUS_M = 200;

export function createBackgroundService(
  libraries: NativeLibraries,
  clock: Clock,
  notices: ServiceNotices,
): BackgroundService {
  const { BackgroundTask, Location, Platform, TaskManager } = libraries;
  const locationTask = new LocationTask(libraries, notices);
  const thinner = new LocationThinner();
  const keepAlive = new TimerKeepAlive(clock);

  async function deliverLocations(handlers: BackgroundHandlers, fixes: LocationFix[]): Promise<void> {
    const purposes = await locationTask.getPurposes();
    const isNavigating = purposes.has('navigation');
    const thinnedFixes = purposes.has('smartAlerts') ? thinner.thinLocations(fixes) : [];
    await Promise.all([
      isNavigating && Platform.OS === 'android' && keepAlive.holdEvent(!handlers.isSignalLossExpected()),
      isNavigating && handlers.onLocations('navigation', fixes),
      thinnedFixes.length > 0 && handlers.onLocations('smartAlerts', thinnedFixes),
    ]);
  }

  return {
    defineTasks(handlers) {
      // An event of a version 1 task can be what started this process.
      for (const name of LOCATION_TASK_NAMES) {
        TaskManager.defineTask<{ locations: LocationObject[] }>(name, async ({ data, error }) => {
          if (!error) await deliverLocations(handlers, data.locations.map(toLocationFix));
        });
      }
      TaskManager.defineTask(GEOFENCE_TASK, () => handlers.onWake());
      TaskManager.defineTask(PERIODIC_TASK, () =>
        handlers.onWake().then(() => BackgroundTask.BackgroundTaskResult.Success),
      );
      locationTask.restorePurposes().catch(console.warn);
    },

    registerPeriodicWake: () =>
      BackgroundTask.registerTaskAsync(PERIODIC_TASK, { minimumInterval: PERIODIC_INTERVAL_MINUTES }),

    startTracking: (purpose) => locationTask.addPurpose(purpose),

    stopTracking: (purpose) =>
      locationTask.removePurpose(purpose).finally(() => {
        if (purpose === 'navigation') keepAlive.releaseEvent();
      }),

    setGeofences(centres) {
      if (centres.length === 0) return unregisterTask(libraries, GEOFENCE_TASK);
      const regions = centres.map(({ lat, lng }, index) => ({
        identifier: String(index),
        latitude: lat,
        longitude: lng,
        radius: GEOFENCE_RADIUS_M,
      }));
      return Location.startGeofencingAsync(GEOFENCE_TASK, regions);
    },
  };
}
