import type { RouteRequest } from '@darbak/core/api/route';
import type { LatLng } from '@darbak/core/geo';
import { slicePath } from '@darbak/core/path';
import { getRoutingPoint } from '@darbak/core/places';
import { decodePolyline, encodePolyline } from '@darbak/core/polyline';
import { createStop, toRequestStop, type PlannedStop } from '../route/planned-stop';
import { getEndPoint } from './guidance';
import { listUnreachedStops, type GuidedTrip } from './guided-trip';

/** A review covers no more, so that a long round is not sent and planned again each minute. */
const MAX_REVIEWED_LEG_COUNT = 4;

/** At a stop, the phone may have been carried away from the car. */
export function getCarPosition({ guidance, state }: GuidedTrip): LatLng {
  return state.visit ? getEndPoint(guidance) : state.position;
}

/** Returns the end of each leg of a route through `stops`. */
function listLegEnds({ isRound, destination }: GuidedTrip, stops: PlannedStop[]): PlannedStop[] {
  return isRound ? stops : [...stops, createStop(destination)];
}

function createRequest(trip: GuidedTrip, legEnds: PlannedStop[]): RouteRequest {
  return {
    origin: getCarPosition(trip),
    headingDeg: trip.state.headingDeg,
    speedMps: trip.state.speedMps ?? undefined,
    stops: legEnds.slice(0, -1).map(toRequestStop),
    destination: getRoutingPoint(legEnds[legEnds.length - 1].place),
  };
}

export function createRouteRequest(
  trip: GuidedTrip,
  stops: PlannedStop[] = listUnreachedStops(trip.state),
): RouteRequest {
  return createRequest(trip, listLegEnds(trip, stops));
}

/** Asks for the current conditions on the next legs, and for their alternatives. */
export function createReviewRequest(trip: GuidedTrip): RouteRequest {
  const { guidance, state } = trip;
  const legEnds = listLegEnds(trip, state.stops).slice(0, MAX_REVIEWED_LEG_COUNT);
  const onwardPoints = state.stops
    .slice(0, legEnds.length - 1)
    .flatMap(({ onwardLeg }) => decodePolyline(onwardLeg.polyline).slice(1));
  const points = [...slicePath(guidance.path, state.offsetM, guidance.path.lengthM), ...onwardPoints];
  return { ...createRequest(trip, legEnds), preferredPolyline: encodePolyline(points) };
}
