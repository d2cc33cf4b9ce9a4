import { CITIES, findNearestCity } from '@darbak/core/cities';
import { useEffect } from 'react';
import { useNavigation } from '@/store/navigation/use-navigation';
import { useDevice } from '@/store/use-device';
import { flushReportQueue, useReportQueue } from '@/store/use-report-queue';
import { watchRegionReports } from '@/store/use-reports';
import { useActiveCity } from './use-active-city';
import { useInterval } from './use-interval';
import { useServices } from './use-services';

const QUEUE_RETRY_INTERVAL_MS = 15_000;

/** Listens to reports in the foreground and during a trip, and sends queued reports whenever there is a network. */
export function useReportSync(): void {
  const services = useServices();
  const isOnline = useDevice((state) => state.isOnline);
  const isForeground = useDevice((state) => state.isForeground);
  const activeCity = useActiveCity();
  const tripCity = useNavigation(({ trip }) => (trip?.arrivedAtMs === null ? findNearestCity(trip.destination) : null));
  const { region } = CITIES[tripCity ?? activeCity];

  useEffect(() => {
    if (isOnline && (isForeground || tripCity)) return watchRegionReports(services, region);
  }, [isForeground, isOnline, region, services, tripCity]);

  const hasQueuedReports = useReportQueue(({ queuedReports }) => queuedReports.length > 0);
  useInterval(() => void flushReportQueue(services), QUEUE_RETRY_INTERVAL_MS, isOnline && hasQueuedReports);
}
