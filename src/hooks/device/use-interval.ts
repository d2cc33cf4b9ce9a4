import { useEffect, useEffectEvent } from 'react';
import { useDevice } from '@/store/device/use-device';

/** Calls `onTick` at once and then at each interval, while `isEnabled` and the app is in the foreground. */
export function useInterval(onTick: () => void, intervalMs: number, isEnabled = true): void {
  const isRunning = useDevice((state) => state.isForeground) && isEnabled;
  const handleTick = useEffectEvent(onTick);

  useEffect(() => {
    if (!isRunning) return;
    handleTick();
    const timer = setInterval(() => handleTick(), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, isRunning]);
}
