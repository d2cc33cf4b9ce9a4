import { routeConditionsSchema, routeEndpoint, type Route, type RouteConditions } from '@darbak/core/api/route';
import { MINUTE_MS } from '@darbak/core/time';
import { keepPreviousData, type UseQueryOptions } from '@tanstack/react-query';
import type { CommuteTrip, RegularTrip, ReminderTrip } from '@/lib/commute/likely-trip';
import { TRAFFIC_REFRESH_INTERVAL_MS } from '@/lib/map/freshness';
import type { Services } from '@/services/services';
import { getPollingOptions, type Polled } from '../map/polling';
import { getUptimeMs } from '../map/uptime';
import { fetchEstimate } from '../smart-alerts/estimate-requests';
import { syncSmartAlerts } from '../smart-alerts/smart-alert-sync';

type PolledConditions = RouteConditions & Pick<Route, 'via'> & Polled;

/** Current traffic says little about a departure that is hours away. */
const LATER_TRIP_REFRESH_INTERVAL_MS = 30 * MINUTE_MS;

/** Polls the fastest route for a departure now. */
export function getFastestRouteQuery(
  { api, clock }: Services,
  trip: CommuteTrip | ReminderTrip,
): UseQueryOptions<PolledConditions> {
  const request = { origin: trip.origin.point, destination: trip.destination.point };
  return {
    ...getPollingOptions<PolledConditions>(clock, TRAFFIC_REFRESH_INTERVAL_MS),
    queryKey: ['fastest-route', request],
    queryFn: async () => {
      const { routes } = await api.call(routeEndpoint, request);
      return { ...routeConditionsSchema.parse(routes[0]), via: routes[0].via, receivedAtUptimeMs: getUptimeMs(clock) };
    },
    // A moving car changes `request.origin` every 500 m.
    placeholderData: keepPreviousData,
  };
}

/** Refreshes the stored estimate, which the card, the Smart Alerts screen and the alert all read. */
export function getEstimateQuery(services: Services, { departure, isDue }: RegularTrip): UseQueryOptions<Polled> {
  return {
    ...getPollingOptions(services.clock, isDue ? TRAFFIC_REFRESH_INTERVAL_MS : LATER_TRIP_REFRESH_INTERVAL_MS),
    queryKey: ['regular-trip', departure.id, departure.scheduledAtMs],
    queryFn: async () => {
      await fetchEstimate(services, departure);
      syncSmartAlerts(services).catch(console.warn);
      return { receivedAtUptimeMs: getUptimeMs(services.clock) };
    },
  };
}
