import { useState } from 'react';
import { useServices } from '../use-services';
import { useInterval } from './use-interval';

const TICK_INTERVAL_MS = 5000;

export function useTickingValue(getValue: () => number): number {
  const [value, setValue] = useState(getValue);
  useInterval(() => setValue(getValue()), TICK_INTERVAL_MS);
  return value;
}

export function useNowMs(): number {
  return useTickingValue(useServices().clock.getNowMs);
}

/** For comparisons with times that the server wrote, which a wrong device clock must not affect. */
export function useServerNowMs(): number {
  return useTickingValue(useServices().api.getServerNowMs);
}
