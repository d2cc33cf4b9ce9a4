import type { Clock } from '@/services/clock';
import type { DeviceService, Unsubscribe } from '@/services/device';
import { MINUTE_MS } from '@darbak/core/time';
import { noop } from 'es-toolkit';
import { Listeners } from './listeners';

export const PHONE_PLATFORMS = ['android', 'ios'] as const;
export type PhonePlatform = (typeof PHONE_PLATFORMS)[number];

const HEADLESS_TASK_TIMEOUT_MS = 10 * MINUTE_MS;

/** Also stands in for React Native's `Platform` and `AppState`. */
export class FakeDevice implements DeviceService {
  isOnline = true;
  isForeground = true;
  isScreenKeptAwake = false;
  settingsOpenCount = 0;
  readonly openExactAlarmSettings: DeviceService['openExactAlarmSettings'];
  readonly sharedTexts: string[] = [];
  readonly backButton = new Listeners<[]>();
  /** The task events that JavaScript has not finished. */
  readonly pendingEvents = new Set<Promise<unknown>>();
  private headlessTaskStartedAtMs = 0;
  private readonly network = new Listeners<[boolean]>();
  private readonly foreground = new Listeners<[boolean]>();

  constructor(
    private readonly clock: Clock,
    readonly OS: PhonePlatform,
  ) {
    this.openExactAlarmSettings = OS === 'android' ? this.openAppSettings : undefined;
  }

  get currentState(): 'active' | 'background' {
    return this.isForeground ? 'active' : 'background';
  }

  createId = (): string => crypto.randomUUID();
  applyTheme = noop;
  signalSuccess = noop;
  shareText = async (text: string): Promise<void> => void this.sharedTexts.push(text);
  openAppSettings = async (): Promise<void> => void this.settingsOpenCount++;

  watchNetwork(listener: (isOnline: boolean) => void): Unsubscribe {
    listener(this.isOnline);
    return this.network.addListener(listener);
  }

  watchForeground(listener: (isForeground: boolean) => void): Unsubscribe {
    listener(this.isForeground);
    return this.foreground.addListener(listener);
  }

  startInterval(listener: () => void, intervalMs: number): Unsubscribe {
    const timer = setInterval(() => this.areTimersRunning() && listener(), intervalMs);
    return () => clearInterval(timer);
  }

  interceptBackButton(listener: () => void): Unsubscribe {
    return this.backButton.addListener(listener);
  }

  keepScreenAwake(): Unsubscribe {
    this.isScreenKeptAwake = true;
    return () => (this.isScreenKeptAwake = false);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    void this.network.notifyListeners(isOnline);
  }

  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    void this.foreground.notifyListeners(isForeground);
  }

  /** As `TaskService.java` does, starts a headless task with the first pending event and ends it with the last. */
  async trackEvent(event: Promise<unknown>): Promise<void> {
    if (this.pendingEvents.size === 0) this.headlessTaskStartedAtMs = this.clock.getMonotonicMs();
    this.pendingEvents.add(event);
    await event.finally(() => this.pendingEvents.delete(event));
  }

  /** The condition of `JavaTimerManager.kt`. */
  private areTimersRunning(): boolean {
    if (this.OS === 'ios' || this.isForeground) return true;
    const headlessTaskAgeMs = this.clock.getMonotonicMs() - this.headlessTaskStartedAtMs;
    return this.pendingEvents.size > 0 && headlessTaskAgeMs < HEADLESS_TASK_TIMEOUT_MS;
  }
}
