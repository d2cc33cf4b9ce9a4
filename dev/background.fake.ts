import type { LocationFix } from '@/lib/location-fix';
import type { BackgroundHandlers, TrackingPurpose } from '@/services/background';
import type { NativeLibraries } from '@/services/native/libraries';
import type { LatLng } from '@darbak/core/geo';
import { MINUTE_MS } from '@darbak/core/time';
import type { LocationObject, LocationRegion, LocationTaskOptions } from 'expo-location';
import type { TaskManagerTaskExecutor } from 'expo-task-manager';
import type { FakeDevice } from './device.fake';

interface RegisteredTask {
  type: 'location' | 'geofencing' | 'periodic';
  options: LocationTaskOptions & { regions?: LocationRegion[] };
}

/** What `LocationTaskConsumer` holds in memory for one task. */
interface LocationConsumer {
  receivedAtMs: number;
  reportedAtMs: number;
  deferredLocations: LocationObject[];
}

/** Android's rate for an app that is in the background without a foreground service. */
const THROTTLED_INTERVAL_MS = 20 * MINUTE_MS;

/** Stands in for expo-task-manager, expo-background-task and expo-location's task consumers. */
export class FakeBackground {
  readonly BackgroundTaskResult = { Success: 1, Failed: 2 } as const;
  /** The system keeps these across restarts. */
  tasks: Record<string, RegisteredTask> = {};
  /** Android has one such service, which all location tasks share. */
  isForegroundServiceRunning = false;
  handlers: BackgroundHandlers | undefined;
  private readonly executors = new Map<string, TaskManagerTaskExecutor>();
  private readonly consumers = new Map<string, LocationConsumer>();

  constructor(private readonly device: FakeDevice) {}

  /** The purposes that the options of the registered location tasks serve. */
  get activeTracking(): Set<TrackingPurpose> {
    const purposes = new Set<TrackingPurpose>();
    for (const [, { options }] of this.listTasks('location')) {
      if (!options.foregroundService?.killServiceOnDestroy) purposes.add('smartAlerts');
      if (options.showsBackgroundLocationIndicator) purposes.add('navigation');
    }
    return purposes;
  }

  get geofences(): LatLng[] {
    const regions = this.listTasks('geofencing').flatMap(([, { options }]) => options.regions ?? []);
    return regions.map(({ latitude, longitude }) => ({ lat: latitude, lng: longitude }));
  }

  defineTask: NativeLibraries['TaskManager']['defineTask'] = (name, executor) =>
    void this.executors.set(name, executor);
  isTaskRegisteredAsync = async (name: string): Promise<boolean> => name in this.tasks;
  getTaskOptionsAsync = async <Options>(name: string): Promise<Options> =>
    (this.tasks[name]?.options ?? null) as Options;
  registerTaskAsync = async (name: string): Promise<void> =>
    void (this.tasks[name] = { type: 'periodic', options: {} });

  async unregisterTaskAsync(name: string): Promise<void> {
    if (!(name in this.tasks)) throw new Error(`Task '${name}' not found`);
    if (this.tasks[name].type === 'location') this.isForegroundServiceRunning = false;
    delete this.tasks[name];
    this.consumers.delete(name);
  }

  registerLocationTask(name: string, options: LocationTaskOptions): void {
    this.tasks[name] = { type: 'location', options };
    const { OS, isForeground } = this.device;
    if (OS === 'android' && isForeground) this.isForegroundServiceRunning = options.foregroundService !== undefined;
  }

  /** On Android, the consumers share one filter of repeated locations, so only the first that is due gets each. */
  receiveLocation(location: LocationObject): void {
    const tasks = this.listTasks('location');
    const receivers =
      this.device.OS === 'ios'
        ? tasks
        : tasks.filter(([name, { options }]) => this.isDueOnAndroid(name, options, location)).slice(0, 1);
    for (const [name, { options }] of receivers) this.deferLocation(name, options, location);
  }

  async runTask(name: string, data: object = {}): Promise<void> {
    const executor = this.executors.get(name);
    if (!executor) return this.unregisterTaskAsync(name);
    await this.device.trackEvent(executor({ data, error: null, executionInfo: { eventId: '', taskName: name } }));
  }

  async wakeApp(): Promise<void> {
    await this.handlers?.onWake();
  }

  /** Passes recorded locations straight to the app's handler. `FakeLocation.setPosition` goes through the task. */
  async deliverLocations(purpose: TrackingPurpose, fixes: LocationFix[]): Promise<void> {
    await this.handlers?.onLocations(purpose, fixes);
  }

  killProcess(): void {
    this.executors.clear();
    this.consumers.clear();
    this.device.pendingEvents.clear();
    this.isForegroundServiceRunning = false;
  }

  private listTasks(type: RegisteredTask['type']): [string, RegisteredTask][] {
    return Object.entries(this.tasks).filter(([, task]) => task.type === type);
  }

  private getConsumer(name: string): LocationConsumer {
    const consumer = this.consumers.get(name) ?? { receivedAtMs: 0, reportedAtMs: 0, deferredLocations: [] };
    this.consumers.set(name, consumer);
    return consumer;
  }

  private isDueOnAndroid(
    name: string,
    { timeInterval = 0 }: LocationTaskOptions,
    { timestamp }: LocationObject,
  ): boolean {
    const isThrottled = !this.device.isForeground && !this.isForegroundServiceRunning;
    return (
      Math.abs(timestamp - this.getConsumer(name).receivedAtMs) >= (isThrottled ? THROTTLED_INTERVAL_MS : timeInterval)
    );
  }

  private deferLocation(
    name: string,
    { deferredUpdatesInterval = 0 }: LocationTaskOptions,
    location: LocationObject,
  ): void {
    const consumer = this.getConsumer(name);
    consumer.receivedAtMs = location.timestamp;
    consumer.deferredLocations.push(location);
    const isDue = Math.abs(location.timestamp - consumer.reportedAtMs) >= deferredUpdatesInterval;
    if (!isDue && !this.device.isForeground) return;
    consumer.reportedAtMs = location.timestamp;
    this.runTask(name, { locations: consumer.deferredLocations.splice(0) }).catch(console.error);
  }
}
