import { CITIES, findNearestCity } from '@darbak/core/cities';
import { useEffect } from 'react';
import { useDevice } from '@/store/device/use-device';
import { useNavigation } from '@/store/navigation/use-navigation';
import { flushReportQueue } from '@/store/reports/report-delivery';
import { watchRegionReports } from '@/store/reports/report-subscription';
import { useReportQueue } from '@/store/reports/use-report-queue';
import { useInterval } from '../device/use-interval';
import { useActiveCity } from '../map/use-active-city';
import { useServices } from '../use-services';

const QUEUE_RETRY_INTERVAL_MS = 15_000;

/** Listens to reports in the foreground and during a trip, and sends queued reports whenever there is a network. */
export function useReportSync(): void {
  const services = useServices();
  const isOnline = useDevice((state) => state.isOnline);
  const isForeground = useDevice((state) => state.isForeground);
  const activeCity = useActiveCity();
  const tripCity = useNavigation(({ trip }) =>
    trip && trip.state.status !== 'arrived' ? findNearestCity(trip.destination) : null,
  );
  const { region } = CITIES[tripCity ?? activeCity];

  useEffect(() => {
    if (isOnline && (isForeground || tripCity)) return watchRegionReports(services, region);
  }, [isForeground, isOnline, region, services, tripCity]);

  const hasRequests = useReportQueue(({ queuedReports, withdrawals }) => queuedReports.length + withdrawals.length > 0);
  useInterval(() => void flushReportQueue(services), QUEUE_RETRY_INTERVAL_MS, isOnline && hasRequests);
}
