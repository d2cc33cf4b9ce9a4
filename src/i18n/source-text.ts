import type { RouteConditions } from '@darbak/core/api/route';
import { t } from '.';

/** A forecast has the source `live`, but is never worded as a measurement. */
export function formatSource({ source, isForecast }: Pick<RouteConditions, 'source' | 'isForecast'>): string {
  return t(`map.sources.${isForecast ? 'forecast' : source}`);
}
