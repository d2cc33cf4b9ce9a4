import type { LocationFix } from '@/lib/location-fix';
import type { PermissionState, Unsubscribe } from './device';

export interface LocationAccess {
  foreground: PermissionState;
  background: PermissionState;
  isPrecise: boolean;
  areServicesEnabled: boolean;
}

export type WatchPurpose = 'map' | 'navigation';

export interface LocationService {
  getAccess(): Promise<LocationAccess>;
  requestForegroundPermission(): Promise<void>;
  requestBackgroundPermission(): Promise<void>;
  openLocationSettings(): Promise<void>;
  watchPosition(purpose: WatchPurpose, listener: (fix: LocationFix) => void): Unsubscribe;
  watchCompass(listener: (headingDeg: number) => void): Unsubscribe;
}
