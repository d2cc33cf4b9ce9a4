import { create } from 'zustand';
import { getElapsedMs, readClock, type Clock, type ClockReading } from '@/services/clock';

const useSleep = create<{ sleepMs: number; backgroundedAt: ClockReading | null }>(() => ({
  sleepMs: 0,
  backgroundedAt: null,
}));

/**
 * Returns the monotonic time plus the time that the phone has slept. A phone sleeps only with the app in the background,
 * so a change of its date counts only there, and only forwards.
 */
export function getUptimeMs(clock: Clock): number {
  const { sleepMs, backgroundedAt } = useSleep.getState();
  if (!backgroundedAt) return sleepMs + clock.getMonotonicMs();
  return sleepMs + backgroundedAt.monotonicMs + getElapsedMs(clock, backgroundedAt);
}

/** Returns the time since the app entered the background, or 0 in the foreground. */
export function getBackgroundMs(clock: Clock): number {
  const { backgroundedAt } = useSleep.getState();
  return backgroundedAt ? getElapsedMs(clock, backgroundedAt) : 0;
}

export function trackSleep(clock: Clock, isForeground: boolean): void {
  useSleep.setState({
    sleepMs: getUptimeMs(clock) - clock.getMonotonicMs(),
    backgroundedAt: isForeground ? null : readClock(clock),
  });
}

/** Converts a date that an earlier process stored. A date in the future means that the clock has changed since. */
export function toUptimeMs(clock: Clock, storedAtMs: number): number {
  const ageMs = clock.getNowMs() - storedAtMs;
  return ageMs < 0 ? -Infinity : getUptimeMs(clock) - ageMs;
}
