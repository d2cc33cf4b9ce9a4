import { MAX_STOP_COUNT } from '@darbak/core/api/route';
import { stopOrderEndpoint, type StopOrderRequest, type StopOrderResponse } from '@darbak/core/api/route-stops';
import { getRoutingPoint } from '@darbak/core/places';
import { compact, omit, without } from 'es-toolkit';
import { toRequestStop } from '@/lib/route/planned-stop';
import { splitRound, type OrderProblem } from '@/lib/route/stop-order';
import { listWaypoints, toWaypoint, toWaypointFields, type Waypoint } from '@/lib/route/waypoints';
import { ApiError, type ApiClient } from '@/services/api-client';
import { replanTrip, requireDraft, useTripDraft, type Reordering } from './use-trip-draft';

type Departure = Pick<StopOrderRequest, 'origin' | 'headingDeg' | 'departAt'>;

/** A smaller saving rounds to no minutes, so the user's own order stays. */
const MIN_SAVING_S = 30;

function requestOrder(api: ApiClient, departure: Departure, { stops, end }: OrderProblem): Promise<StopOrderResponse> {
  const destination = end && getRoutingPoint(end.place);
  return api.call(stopOrderEndpoint, { ...departure, stops: stops.map(toRequestStop), destination });
}

/**
 * Chooses the first round from `problem.stops` and `extraStops` together, and orders it. No route has checked
 * `extraStops` yet, so the request is repeated without each stop that the server refuses.
 */
async function regroupStops(
  api: ApiClient,
  departure: Departure,
  { stops, end }: OrderProblem,
  refused: Waypoint[],
): Promise<Reordering['previous']> {
  const [first, rest] = splitRound(stops, departure.origin, MAX_STOP_COUNT - (end?.isStop ? 1 : 0));
  try {
    const { order } = await requestOrder(api, departure, { stops: first, end });
    const extraStops = [...rest, ...refused].map((waypoint) => omit(waypoint, ['isStop']));
    return { ...toWaypointFields(compact([...order.map((index) => first[index]), end])), extraStops };
  } catch (error) {
    if (!(error instanceof ApiError) || error.stopIndex === undefined || first.length === 1) throw error;
    const stop = first[error.stopIndex];
    return regroupStops(api, departure, { stops: without(stops, stop), end }, [...refused, stop]);
  }
}

/**
 * `unreachable` waypoints move to the top of the list, or to the next round when there is one. A reply that arrives
 * after another edit is ignored.
 */
export async function applyBestOrder(
  api: ApiClient,
  departure: Departure,
  { stops, end }: OrderProblem,
  unreachable: Waypoint[],
): Promise<void> {
  const draft = requireDraft();
  const { extraStops } = draft;
  const waypoints = listWaypoints(draft);

  function applyOrder(changes: Reordering['previous'], outcome: Reordering['outcome'], savingS = 0): void {
    if (requireDraft() !== draft) return;
    replanTrip(changes);
    useTripDraft.setState({
      reordering: { outcome, savingS, previous: { ...toWaypointFields(waypoints), extraStops } },
    });
  }

  if (extraStops?.length) {
    const problem = { stops: [...stops, ...extraStops.map(toWaypoint)], end };
    return applyOrder(await regroupStops(api, departure, problem, unreachable), 'regrouped');
  }
  const { order, durationS, givenOrderDurationS } = await requestOrder(api, departure, { stops, end });
  const savingS = givenOrderDurationS - durationS;
  const isFaster = savingS >= MIN_SAVING_S;
  const ordered = compact([...unreachable, ...(isFaster ? order.map((index) => stops[index]) : stops), end]);
  const savingOutcome = ordered.length > waypoints.length ? 'savedWithReturn' : 'saved';
  applyOrder(toWaypointFields(ordered), isFaster ? savingOutcome : 'unchanged', savingS);
}

export function undoBestOrder(): void {
  const { reordering } = useTripDraft.getState();
  if (reordering) replanTrip(reordering.previous);
}
