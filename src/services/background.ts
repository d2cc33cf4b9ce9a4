import type { LatLng } from '@darbak/core/geo';
import type { LocationFix } from '@/lib/location-fix';

export type TrackingPurpose = 'smartAlerts' | 'navigation';

export interface BackgroundHandlers {
  /** `navigation` receives every location, and `smartAlerts` about one a minute. */
  onLocations(purpose: TrackingPurpose, fixes: LocationFix[]): Promise<void>;
  /** Runs on the periodic task and on a geofence crossing. */
  onWake(): Promise<void>;
  /** True when the latest location of a trip may be the last for a while, as before a tunnel. */
  isSignalLossExpected(): boolean;
}

export interface BackgroundService {
  /** Must run while the bundle loads, because the system can start the app for a task without any screen. */
  defineTasks(handlers: BackgroundHandlers): void;
  registerPeriodicWake(): Promise<void>;
  /** Android starts the foreground service only while the app is visible, so call this again on each resume. */
  startTracking(purpose: TrackingPurpose): Promise<void>;
  stopTracking(purpose: TrackingPurpose): Promise<void>;
  setGeofences(centres: LatLng[]): Promise<void>;
}
