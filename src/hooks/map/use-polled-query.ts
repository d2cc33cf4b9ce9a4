import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useDevice } from '@/store/device/use-device';
import type { Polled } from '@/store/map/polling';
import { getUptimeMs } from '@/store/map/uptime';
import { useTickingValue } from '../device/use-now';
import { useServices } from '../use-services';

export interface PolledView<Data> {
  data: Data | undefined;
  /** Infinite when it cannot be known. */
  ageMs: number;
  /** True while the phone is offline or the latest request has failed. */
  isFailing: boolean;
}

/** Polls while the screen is focused. */
export function usePolledQuery<Data extends Polled>(options: UseQueryOptions<Data>): PolledView<Data> {
  const { clock } = useServices();
  const { data, isError } = useQuery({ ...options, enabled: useIsFocused() });
  const isOnline = useDevice((state) => state.isOnline);
  const uptimeMs = useTickingValue(() => getUptimeMs(clock));
  const ageMs = data ? Math.max(0, uptimeMs - data.receivedAtUptimeMs) : Infinity;
  return { data, ageMs, isFailing: !isOnline || isError };
}
