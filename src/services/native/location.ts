import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import type { LocationFix } from '@/lib/location-fix';
import type { Unsubscribe } from '../device';
import type { LocationService } from '../location';
import { toPermissionState } from './permission-state';

const UNKNOWN_ACCURACY_M = 10_000;

export const WATCH_OPTIONS = {
  map: { accuracy: Location.Accuracy.Highest, timeInterval: 2000, distanceInterval: 3 },
  navigation: { accuracy: Location.Accuracy.BestForNavigation, timeInterval: 1000, distanceInterval: 0 },
};

/** iOS reports an unknown accuracy, speed or heading as a negative number. */
function toKnownValue(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}

export function toLocationFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    timeMs: Math.round(timestamp),
    accuracyM: toKnownValue(coords.accuracy) ?? UNKNOWN_ACCURACY_M,
    speedMps: toKnownValue(coords.speed),
    headingDeg: toKnownValue(coords.heading),
  };
}

function toUnsubscribe(pendingSubscription: Promise<Location.LocationSubscription>): Unsubscribe {
  const settled = pendingSubscription.catch(console.warn);
  return () => void settled.then((subscription) => subscription?.remove());
}

export const locationService: LocationService = {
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
    toUnsubscribe(Location.watchPositionAsync(WATCH_OPTIONS[purpose], (location) => listener(toLocationFix(location)))),

  watchCompass: (listener) =>
    toUnsubscribe(
      Location.watchHeadingAsync(({ trueHeading, magHeading }) => listener(toKnownValue(trueHeading) ?? magHeading)),
    ),
};
