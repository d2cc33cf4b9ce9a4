import { getDistanceM } from '@darbak/core/geo';
import { useState } from 'react';
import type { LocationFix } from '@/lib/location-fix';
import { useDevice } from '@/store/device/use-device';

const MIN_ORIGIN_MOVE_M = 150;

/** The user's position, updated only after `MIN_ORIGIN_MOVE_M`, so that GPS jitter does not repeat requests. */
export function useSettledPosition(): LocationFix | null {
  const [settled, setSettled] = useState(() => useDevice.getState().position);
  const current = useDevice(({ position }) =>
    position && settled && getDistanceM(position, settled) < MIN_ORIGIN_MOVE_M ? settled : position,
  );
  if (current !== settled) setSettled(current);
  return current;
}
