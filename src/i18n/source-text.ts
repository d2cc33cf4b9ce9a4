import type { RouteConditions } from '@darbak/core/api/route';
import type { CrowdWarning } from '@/lib/prayer/holy-mosques';
import { t } from '.';
import { formatCrowdSite } from './crowd-text';

/** A forecast has the source `live`, but is never worded as a measurement. */
export function formatSource({ source, isForecast }: Pick<RouteConditions, 'source' | 'isForecast'>): string {
  return t(`map.sources.${isForecast ? 'forecast' : source}`);
}

/** Says that the map's colours do not include the crowds of `warning`. */
export function formatOmittedCrowd(warning: CrowdWarning): string {
  return t('map.omittedCrowd', { site: formatCrowdSite(warning), period: t(`prayer.crowdPeriods.${warning.period}`) });
}
