import type { LatLng } from '@darbak/core/geo';
import type { LocationFix } from '@/lib/location-fix';

export type TrackingPurpose = 'smartAlerts' | 'navigation';

export interface BackgroundHandlers {
  onLocations(purpose: TrackingPurpose, fixes: LocationFix[]): Promise<void>;
  /** Runs on the periodic task and on a geofence crossing. */
  onWake(): Promise<void>;
}

export interface BackgroundService {
  /** Must run while the bundle loads, because the system can start the app for a task without any screen. */
  defineTasks(handlers: BackgroundHandlers): void;
  registerPeriodicWake(): Promise<void>;
  /** On Android, this works only while the app is visible. */
  startTracking(purpose: TrackingPurpose, notice: { title: string; body: string }): Promise<void>;
  stopTracking(purpose: TrackingPurpose): Promise<void>;
  setGeofences(centres: LatLng[]): Promise<void>;
}
