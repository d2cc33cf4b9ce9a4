import type { LocationObject, LocationOptions, LocationSubscription } from 'expo-location';
import type { LocationFix } from '@/lib/location-fix';
import type { Unsubscribe } from '../device';
import type { LocationService, WatchPurpose } from '../location';
import type { NativeLibraries } from './libraries';
import { toPermissionState } from './permission-state';

const UNKNOWN_ACCURACY_M = 10_000;

export function getWatchOptions({ Accuracy }: NativeLibraries['Location'], purpose: WatchPurpose): LocationOptions {
  return {
    ...(purpose === 'map'
      ? { accuracy: Accuracy.Highest, timeInterval: 2000, distanceInterval: 3 }
      : { accuracy: Accuracy.BestForNavigation, timeInterval: 1000, distanceInterval: 0 }),
    // Android's Google Location Accuracy dialog pauses the app, so each resume would start a watcher and reopen it.
    mayShowUserSettingsDialog: false,
  };
}

/** iOS reports an unknown accuracy, speed or heading as a negative number. Android, as patched, leaves it out. */
function toKnownValue(value: number | null | undefined): number | null {
  return typeof value === 'number' && value >= 0 ? value : null;
}

export function toLocationFix({ coords, timestamp }: LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    timeMs: Math.round(timestamp),
    accuracyM: toKnownValue(coords.accuracy) ?? UNKNOWN_ACCURACY_M,
    speedMps: toKnownValue(coords.speed),
    headingDeg: toKnownValue(coords.heading),
  };
}

function toUnsubscribe(pendingSubscription: Promise<LocationSubscription>): Unsubscribe {
  const settled = pendingSubscription.catch(console.warn);
  return () => void settled.then((subscription) => subscription?.remove());
}

export function createLocationService({ Linking, Location, Platform }: NativeLibraries): LocationService {
  return {
    async getAccess() {
      const foreground = await Location.getForegroundPermissionsAsync();
      return {
        foreground: toPermissionState(foreground),
        background: toPermissionState(await Location.getBackgroundPermissionsAsync()),
        isPrecise: foreground.android?.accuracy !== 'coarse' && foreground.ios?.accuracy !== 'reduced',
        areServicesEnabled: await Location.hasServicesEnabledAsync(),
      };
    },

    requestForegroundPermission: async () => void (await Location.requestForegroundPermissionsAsync()),
    requestBackgroundPermission: async () => void (await Location.requestBackgroundPermissionsAsync()),

    openLocationSettings: () =>
      Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings(),

    watchPosition: (purpose, listener) =>
      toUnsubscribe(
        Location.watchPositionAsync(getWatchOptions(Location, purpose), (location) =>
          listener(toLocationFix(location)),
        ),
      ),

    watchCompass: (listener) =>
      toUnsubscribe(
        Location.watchHeadingAsync(({ trueHeading, magHeading }) => listener(toKnownValue(trueHeading) ?? magHeading)),
      ),
  };
}
