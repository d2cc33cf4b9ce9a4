import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { formatDistance } from '@/i18n/format';
import { useDevice } from '@/store/device/use-device';
import type { ActiveTrip } from '@/store/navigation/use-navigation';
import { REPORT_APPEARANCE } from '../reports/report-appearance';
import { RouteOff, SatelliteDish, WifiOff } from '../ui/icons';

/** Returns the notice with the highest priority. */
export function useTripNotice(trip: ActiveTrip): { icon: LucideIcon; message: string } | null {
  const { t } = useTranslation();
  const { reportNotice, state, needsDirectRoute } = trip;
  const isOnline = useDevice((device) => device.isOnline);
  if (state.isEstimated) return { icon: SatelliteDish, message: t('navigation.estimatedPosition') };
  if (reportNotice && !reportNotice.isPassed) {
    const { type } = reportNotice.report;
    const distance = formatDistance(Math.max(0, reportNotice.offsetM - state.offsetM));
    return { icon: REPORT_APPEARANCE[type].icon, message: t(`navigation.reportAhead.${type}`, { distance }) };
  }
  if (state.status !== 'onRoute') return null;
  if (isOnline) return needsDirectRoute ? { icon: RouteOff, message: t('navigation.stops.findingDirectRoute') } : null;
  return { icon: WifiOff, message: t(needsDirectRoute ? 'navigation.stops.indirectRoute' : 'navigation.offline') };
}
