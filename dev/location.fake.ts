import type { LocationFix } from '@/lib/location-fix';
import type { Clock } from '@/services/clock';
import type { PermissionState } from '@/services/device';
import type { LocationAccess } from '@/services/location';
import { CITIES } from '@darbak/core/cities';
import type { LatLng } from '@darbak/core/geo';
import { noop } from 'es-toolkit';
import type { PermissionResponse } from 'expo';
import type * as Location from 'expo-location';
import type { FakeBackground } from './background.fake';
import type { FakeDevice } from './device.fake';
import { Listeners } from './listeners';
import { applyDialogAnswer, toPermissionResponse } from './permission.fake';

/** Stands in for expo-location with the changes in `patches/`. */
export class FakeLocation {
  readonly Accuracy = { Lowest: 1, Low: 2, Balanced: 3, High: 4, Highest: 5, BestForNavigation: 6 } as const;
  readonly ActivityType = { Other: 1, AutomotiveNavigation: 2, Fitness: 3, OtherNavigation: 4, Airborne: 5 } as const;
  access: LocationAccess = {
    foreground: 'requestable',
    background: 'requestable',
    isPrecise: true,
    areServicesEnabled: true,
  };
  /** What the user answers in a permission dialog. */
  dialogAnswer: PermissionState = 'granted';
  isGoogleAccuracyEnabled = true;
  accuracyDialogCount = 0;
  position: LatLng & Partial<LocationFix> = CITIES.riyadh.centre;
  readonly watchers = new Listeners<[Location.LocationObject]>();

  constructor(
    private readonly clock: Clock,
    private readonly device: FakeDevice,
    private readonly background: FakeBackground,
  ) {}

  hasServicesEnabledAsync = async (): Promise<boolean> => this.access.areServicesEnabled;
  getBackgroundPermissionsAsync = async (): Promise<PermissionResponse> => toPermissionResponse(this.access.background);
  watchHeadingAsync = async (): Promise<Location.LocationSubscription> => ({ remove: noop });

  async getForegroundPermissionsAsync(): Promise<Location.LocationPermissionResponse> {
    const { foreground, isPrecise } = this.access;
    const response = toPermissionResponse(foreground);
    return this.device.OS === 'android'
      ? { ...response, android: { accuracy: isPrecise ? 'fine' : 'coarse' } }
      : { ...response, ios: { scope: 'whenInUse', accuracy: isPrecise ? 'full' : 'reduced' } };
  }

  requestForegroundPermissionsAsync(): Promise<Location.LocationPermissionResponse> {
    this.access.foreground = applyDialogAnswer(this.device.OS, this.access.foreground, this.dialogAnswer);
    return this.getForegroundPermissionsAsync();
  }

  requestBackgroundPermissionsAsync(): Promise<PermissionResponse> {
    if (this.access.foreground === 'granted') {
      this.access.background = applyDialogAnswer(this.device.OS, this.access.background, this.dialogAnswer);
    }
    return this.getBackgroundPermissionsAsync();
  }

  async watchPositionAsync(
    { mayShowUserSettingsDialog = true }: Location.LocationOptions,
    listener: Location.LocationCallback,
  ): Promise<Location.LocationSubscription> {
    await this.requirePermission('foreground');
    if (this.device.OS === 'android' && !this.isGoogleAccuracyEnabled && mayShowUserSettingsDialog) {
      this.declineAccuracyDialog();
    }
    if (this.device.isForeground && this.access.areServicesEnabled) listener(this.getLocation());
    return { remove: this.watchers.addListener(listener) };
  }

  async startLocationUpdatesAsync(name: string, options: Location.LocationTaskOptions = {}): Promise<void> {
    await this.requirePermission('foreground');
    if (this.device.OS === 'android') {
      if (!options.foregroundService) await this.requirePermission('background');
      else if (!this.device.isForeground) throw new Error('A foreground service cannot start in the background');
    }
    this.background.registerLocationTask(name, options);
  }

  async startGeofencingAsync(name: string, regions?: Location.LocationRegion[]): Promise<void> {
    await this.requirePermission('background');
    this.background.tasks[name] = { type: 'geofencing', options: { regions } };
  }

  /** Sends one location, dated `timeMs`. Both platforms pause the watchers in the background. */
  setPosition(position: LatLng & Partial<LocationFix>, timeMs?: number): void {
    this.position = position;
    if (this.access.foreground !== 'granted' || !this.access.areServicesEnabled) return;
    const location = this.getLocation(timeMs);
    if (this.device.isForeground) void this.watchers.notifyListeners(location);
    this.background.receiveLocation(location);
  }

  private async requirePermission(scope: 'foreground' | 'background'): Promise<void> {
    if (this.access[scope] !== 'granted') throw new Error(`The ${scope} location permission is ${this.access[scope]}`);
  }

  /** The dialog is another activity, so it pauses and resumes the app. */
  private declineAccuracyDialog(): never {
    this.accuracyDialogCount++;
    this.device.setForeground(false);
    this.device.setForeground(true);
    throw new Error('Location request failed due to unsatisfied device settings');
  }

  private getLocation(timestamp = this.clock.getNowMs()): Location.LocationObject {
    const { lat, lng, accuracyM = 5, speedMps = 0, headingDeg } = this.position;
    const unknownValue = this.device.OS === 'ios' ? -1 : null;
    return {
      timestamp,
      coords: {
        latitude: lat,
        longitude: lng,
        accuracy: accuracyM,
        speed: speedMps ?? unknownValue,
        heading: headingDeg ?? unknownValue,
        altitude: null,
        altitudeAccuracy: null,
      },
    };
  }
}
