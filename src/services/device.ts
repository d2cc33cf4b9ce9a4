export type Unsubscribe = () => void;

/** After `blocked`, only the system settings can grant the permission. */
export type PermissionState = 'granted' | 'requestable' | 'blocked';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
type ThemePreference = (typeof THEME_PREFERENCES)[number];

export interface DeviceService {
  createId(): string;
  /** The listener also receives the current value. */
  watchNetwork(listener: (isOnline: boolean) => void): Unsubscribe;
  /** The listener also receives the current value. */
  watchForeground(listener: (isForeground: boolean) => void): Unsubscribe;
  /** In the background, Android runs timers only while a task's event is pending. */
  startInterval(listener: () => void, intervalMs: number): Unsubscribe;
  /** Replaces what Android's back button does. */
  interceptBackButton(listener: () => void): Unsubscribe;
  keepScreenAwake(): Unsubscribe;
  applyTheme(theme: ThemePreference): void;
  signalSuccess(): void;
  shareText(text: string): Promise<void>;
  openAppSettings(): Promise<void>;
  /** Android delays scheduled notifications until the user allows exact alarms. iOS has no such setting. */
  openExactAlarmSettings?: () => Promise<void>;
}
