import type { LocationFix } from '@/lib/location-fix';
import type { BackgroundHandlers, BackgroundService, TrackingPurpose } from '@/services/background';
import type { LatLng } from '@darbak/core/geo';

export class FakeBackground implements BackgroundService {
  readonly activeTracking = new Set<TrackingPurpose>();
  geofences: LatLng[] = [];
  hasPeriodicWake = false;
  private handlers: BackgroundHandlers | undefined;

  defineTasks = (handlers: BackgroundHandlers): void => void (this.handlers = handlers);
  registerPeriodicWake = async (): Promise<void> => void (this.hasPeriodicWake = true);
  startTracking = async (purpose: TrackingPurpose): Promise<void> => void this.activeTracking.add(purpose);
  stopTracking = async (purpose: TrackingPurpose): Promise<void> => void this.activeTracking.delete(purpose);
  setGeofences = async (centres: LatLng[]): Promise<void> => void (this.geofences = centres);

  async wakeApp(): Promise<void> {
    await this.handlers?.onWake();
  }

  async deliverLocations(purpose: TrackingPurpose, fixes: LocationFix[]): Promise<void> {
    await this.handlers?.onLocations(purpose, fixes);
  }
}
