import type { CityId } from '@darbak/core/cities';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { getFreshness, type Freshness } from '@/lib/map/freshness';
import { useDevice } from '@/store/device/use-device';
import { getTrafficQuery, type CityTraffic } from '@/store/map/traffic-query';
import { useNowMs } from '../device/use-now';
import { useServices } from '../use-services';

export interface TrafficView {
  data: CityTraffic | undefined;
  freshness: Freshness;
  isFailing: boolean;
  retryRequest: () => void;
}

export function useTraffic(city: CityId): TrafficView {
  const { data, isError, refetch } = useQuery({ ...getTrafficQuery(useServices(), city), enabled: useIsFocused() });
  const isFailing = !useDevice((state) => state.isOnline) || isError;
  const freshness = getFreshness(data?.receivedAtMs ?? 0, useNowMs(), isFailing);
  return { data, freshness, isFailing, retryRequest: () => void refetch() };
}
