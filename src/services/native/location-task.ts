import { MINUTE_MS } from '@darbak/core/time';
import { noop } from 'es-toolkit';
import type { LocationTaskOptions, LocationTaskServiceOptions } from 'expo-location';
import type { TrackingPurpose } from '../background';
import type { NativeLibraries } from './libraries';
import { getWatchOptions } from './location';
import { unregisterTask } from './unregister-task';

/** The text of Android's foreground service notification. */
export type ServiceNotices = Record<TrackingPurpose, LocationTaskServiceOptions>;

// The system stores these names, so they must never change.
const LOCATION_TASK = 'locations';
const V1_SMART_ALERTS_TASK = 'learning-locations';
const V1_TASKS = [V1_SMART_ALERTS_TASK, 'navigation-locations'];
export const LOCATION_TASK_NAMES = [LOCATION_TASK, ...V1_TASKS];

/**
 * Registers one task for all purposes. On Android, two tasks would share a foreground service that either one stops,
 * and a filter of repeated locations that passes each location to only one of them.
 */
export class LocationTask {
  private readonly purposes = new Set<TrackingPurpose>();
  private lastUpdate = Promise.resolve();

  constructor(
    private readonly libraries: NativeLibraries,
    private readonly notices: ServiceNotices,
  ) {}

  async getPurposes(): Promise<ReadonlySet<TrackingPurpose>> {
    await this.lastUpdate;
    return this.purposes;
  }

  addPurpose(purpose: TrackingPurpose): Promise<void> {
    return this.queueUpdate(() => {
      this.purposes.add(purpose);
      return this.applyPurposes();
    });
  }

  removePurpose(purpose: TrackingPurpose): Promise<void> {
    return this.queueUpdate(() => {
      this.purposes.delete(purpose);
      return this.applyPurposes();
    });
  }

  /** Reads what an earlier JavaScript runtime registered. Smart alerts continue, and a trip ended with its runtime. */
  restorePurposes(): Promise<void> {
    const { Location, TaskManager } = this.libraries;
    return this.queueUpdate(async () => {
      const options = await TaskManager.getTaskOptionsAsync<LocationTaskOptions | null>(LOCATION_TASK);
      const hasSmartAlerts = options
        ? !options.foregroundService?.killServiceOnDestroy
        : await TaskManager.isTaskRegisteredAsync(V1_SMART_ALERTS_TASK);
      if (hasSmartAlerts) this.purposes.add('smartAlerts');
      for (const name of V1_TASKS) await unregisterTask(this.libraries, name);
      // Android starts a runtime for each location, and a new registration can produce the next location at once.
      const isUpToDate = hasSmartAlerts && options?.accuracy === Location.Accuracy.Balanced;
      if (!isUpToDate) await this.applyPurposes();
    });
  }

  private queueUpdate(runUpdate: () => Promise<void>): Promise<void> {
    const update = this.lastUpdate.then(runUpdate);
    this.lastUpdate = update.catch(noop);
    return update;
  }

  private applyPurposes(): Promise<void> {
    if (this.purposes.size === 0) return unregisterTask(this.libraries, LOCATION_TASK);
    const { AppState, Location } = this.libraries;
    return Location.startLocationUpdatesAsync(LOCATION_TASK, {
      ...this.getRateOptions(),
      pausesUpdatesAutomatically: false,
      // In the background, Android rejects this option, and leaves a running service as it is without it.
      ...(AppState.currentState === 'active' && { foregroundService: this.getServiceOptions() }),
    });
  }

  private getRateOptions(): LocationTaskOptions {
    const { Location } = this.libraries;
    if (this.purposes.has('navigation')) {
      return {
        ...getWatchOptions(Location, 'navigation'),
        activityType: Location.ActivityType.AutomotiveNavigation,
        showsBackgroundLocationIndicator: true,
      };
    }
    return {
      accuracy: Location.Accuracy.Balanced,
      timeInterval: MINUTE_MS,
      distanceInterval: 0,
      deferredUpdatesInterval: MINUTE_MS,
    };
  }

  /** The notice cannot change when a trip ends in the background, so it names the purpose that lasts longer. */
  private getServiceOptions(): LocationTaskServiceOptions {
    const purpose = this.purposes.has('smartAlerts') ? 'smartAlerts' : 'navigation';
    return { ...this.notices[purpose], killServiceOnDestroy: purpose === 'navigation' };
  }
}
