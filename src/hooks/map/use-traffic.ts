import type { CityId } from '@darbak/core/cities';
import { getFreshness, type Freshness } from '@/lib/map/freshness';
import { getTrafficQuery, type CityTraffic } from '@/store/map/traffic-query';
import { useServices } from '../use-services';
import { usePolledQuery, type PolledView } from './use-polled-query';

export interface TrafficView extends PolledView<CityTraffic> {
  freshness: Freshness;
}

export function useTraffic(city: CityId): TrafficView {
  const view = usePolledQuery(getTrafficQuery(useServices(), city));
  return { ...view, freshness: getFreshness(view.ageMs, view.isFailing) };
}
