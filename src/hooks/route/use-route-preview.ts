import type { Route } from '@darbak/core/api/route';
import { getRoutingPoint } from '@darbak/core/places';
import { range } from 'es-toolkit';
import { useEffect } from 'react';
import { findCrowdWarning, type CrowdWarning } from '@/lib/prayer/holy-mosques';
import type { PreviewedTrip, TripOrigin } from '@/lib/route/previewed-trip';
import type { TripDraft } from '@/lib/route/trip-draft';
import { getTripTimes } from '@/lib/route/trip-times';
import { listWaypoints, toWaypointFields, type Waypoint } from '@/lib/route/waypoints';
import type { Correction } from '@/lib/smart-alerts/correction';
import type { UpcomingDeparture } from '@/lib/smart-alerts/upcoming-departures';
import { setRoundDate } from '@/store/route/use-saved-rounds';
import { useTripDraft } from '@/store/route/use-trip-draft';
import { useCorrection } from '@/store/smart-alerts/corrections';
import { useServerNowMs } from '../device/use-now';
import { usePreviewedDeparture } from '../smart-alerts/use-previewed-departure';
import { useNamedStops } from './use-named-stops';
import { useRoutePlan, useTripOrigin, type FoundPlan, type PendingPlan } from './use-route-plan';

interface PreviewBase {
  draft: TripDraft;
  origin: TripOrigin;
  /** Those of `draft`, with each pin named by its address. */
  waypoints: Waypoint[];
  problems: FoundPlan['problems'];
  /** The index in `waypoints` of the end of each leg. It skips those that have a problem. */
  waypointIndexes: number[];
  nowMs: number;
  /** The regular trip or reminder that `draft` equals. */
  departure: UpcomingDeparture | undefined;
}

export interface FoundPreview extends PreviewBase {
  plan: FoundPlan;
  trip: PreviewedTrip;
  /** Adjusts each driving time that is shown. The routes keep the speed model's. */
  correction: Correction | null;
  crowdWarning: CrowdWarning | null;
  /** True when the route that the user picked no longer fits the roads. */
  isChoiceLost: boolean;
}

export type RoutePreview = FoundPreview | (PreviewBase & { plan: PendingPlan; trip: null });

function getDefaultRoute({ routes, preferredIndex }: FoundPlan, selectsRecommended = false): Route {
  const ownRoute = routes[preferredIndex ?? 0];
  return selectsRecommended || ownRoute.status === 'grey' ? routes[0] : ownRoute;
}

function findChosenRoute({ routes, followed }: FoundPlan, chosenPolyline: string | null): Route | undefined {
  if (followed?.chosenPolyline === chosenPolyline) return routes[followed.index];
  return routes.find(({ polyline }) => polyline === chosenPolyline);
}

export function useRoutePreview(draft: TripDraft): RoutePreview {
  const origin = useTripOrigin(draft);
  const plan = useRoutePlan(draft, origin);
  const waypoints = useNamedStops(listWaypoints(draft));
  const chosenPolyline = useTripDraft((state) => state.chosenPolyline);
  const correction = useCorrection({ from: getRoutingPoint(origin.place), to: getRoutingPoint(draft.destination) });
  const nowMs = useServerNowMs();
  const departure = usePreviewedDeparture(draft, plan, nowMs);
  useEffect(() => {
    if (draft.roundId !== undefined) setRoundDate(draft.roundId, nowMs);
  }, [draft.roundId, nowMs]);

  const problems = plan.status === 'found' ? plan.problems : {};
  const waypointIndexes = range(waypoints.length).filter((index) => !problems[index]);
  const base = { draft, origin, waypoints, problems, waypointIndexes, nowMs, departure };
  if (plan.status !== 'found') return { ...base, plan, trip: null };

  const chosenRoute = findChosenRoute(plan, chosenPolyline);
  const route = chosenRoute ?? getDefaultRoute(plan, draft.selectsRecommended);
  const trip: PreviewedTrip = {
    route,
    origin,
    ...toWaypointFields(waypointIndexes.map((index) => waypoints[index])),
    ...getTripTimes(route, draft.timing, nowMs, correction),
  };
  const isChoiceLost = chosenPolyline !== null && !chosenRoute;
  return { ...base, plan, trip, correction, crowdWarning: findCrowdWarning(trip), isChoiceLost };
}
