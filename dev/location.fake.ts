import type { LocationFix } from '@/lib/location-fix';
import type { Clock } from '@/services/clock';
import type { PermissionState, Unsubscribe } from '@/services/device';
import type { LocationAccess, LocationService } from '@/services/location';
import { CITIES } from '@darbak/core/cities';
import type { LatLng } from '@darbak/core/geo';
import { noop } from 'es-toolkit';
import { Listeners } from './listeners';

export class FakeLocation implements LocationService {
  access: LocationAccess = {
    foreground: 'requestable',
    background: 'requestable',
    isPrecise: true,
    areServicesEnabled: true,
  };
  /** What the user answers in a permission dialog. */
  dialogAnswer: PermissionState = 'granted';
  readonly watchers = new Listeners<[LocationFix]>();
  private position: LatLng & Partial<LocationFix> = CITIES.riyadh.centre;

  constructor(private readonly clock: Clock) {}

  getAccess = async (): Promise<LocationAccess> => ({ ...this.access });
  requestForegroundPermission = async (): Promise<void> => void (this.access.foreground = this.dialogAnswer);
  requestBackgroundPermission = async (): Promise<void> => void (this.access.background = this.dialogAnswer);
  openLocationSettings = async (): Promise<void> => void (this.access.areServicesEnabled = true);
  watchCompass = (): Unsubscribe => noop;

  watchPosition(_purpose: string, listener: (fix: LocationFix) => void): Unsubscribe {
    listener(this.getFix());
    return this.watchers.addListener(listener);
  }

  setPosition(position: LatLng & Partial<LocationFix>): void {
    this.position = position;
    void this.watchers.notifyListeners(this.getFix());
  }

  private getFix(): LocationFix {
    return { accuracyM: 5, speedMps: 0, headingDeg: null, ...this.position, timeMs: this.clock.getNowMs() };
  }
}
