import { stopOrderEndpoint, type StopOrderRequest } from '@darbak/core/api/route-stops';
import { getRoutingPoint } from '@darbak/core/places';
import { compact } from 'es-toolkit';
import { toRequestStop } from '@/lib/route/planned-stop';
import type { OrderProblem } from '@/lib/route/stop-order';
import { listWaypoints, toWaypointFields, type Waypoint } from '@/lib/route/waypoints';
import type { ApiClient } from '@/services/api-client';
import { replanTrip, requireDraft, useTripDraft } from './use-trip-draft';

type Departure = Pick<StopOrderRequest, 'origin' | 'headingDeg' | 'departAt'>;

/** A smaller saving rounds to no minutes, so the user's own order stays. */
const MIN_SAVING_S = 30;

/** `unreachable` waypoints move to the top of the list. A reply that arrives after another edit is ignored. */
export async function applyBestOrder(
  api: ApiClient,
  departure: Departure,
  { stops, end }: OrderProblem,
  unreachable: Waypoint[],
): Promise<void> {
  const draft = requireDraft();
  const { order, durationS, givenOrderDurationS } = await api.call(stopOrderEndpoint, {
    ...departure,
    stops: stops.map(toRequestStop),
    destination: end && getRoutingPoint(end.place),
  });
  if (requireDraft() !== draft) return;

  const savingS = givenOrderDurationS - durationS >= MIN_SAVING_S ? givenOrderDurationS - durationS : 0;
  const orderedStops = savingS > 0 ? order.map((index) => stops[index]) : stops;
  replanTrip(toWaypointFields(compact([...unreachable, ...orderedStops, end])));
  useTripDraft.setState({ reordering: { savingS, previous: toWaypointFields(listWaypoints(draft)) } });
}

export function undoBestOrder(): void {
  const { reordering } = useTripDraft.getState();
  if (reordering) replanTrip(reordering.previous);
}
