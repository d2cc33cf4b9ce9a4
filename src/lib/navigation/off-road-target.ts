import type { LatLng } from '@darbak/core/geo';
import { getPointAt, listProjections } from '@darbak/core/path';
import { getRoutingPoint } from '@darbak/core/places';
import { minBy } from 'es-toolkit';
import { MIN_NOTED_GAP_M } from '../route/previewed-trip';
import type { GuidedTrip } from './guided-trip';

/** Returns the point that the driver must reach where no route leads to it, or null. */
export function findOffRoadTarget(trip: GuidedTrip, hasRerouteFailed: boolean): LatLng | null {
  const { state, route, destination, isRound } = trip;
  const { path } = trip.guidance;
  const isFarFromRoad = route.destinationGapM >= MIN_NOTED_GAP_M;
  switch (state.status) {
    case 'onRoute':
      return null;
    case 'approaching':
      return path.points[0];
    case 'offRoute': {
      const nearest = minBy(listProjections(path, state.position, state.offsetM), ({ distanceM }) => distanceM);
      return hasRerouteFailed && nearest ? getPointAt(path, nearest.offsetM) : null;
    }
    case 'atStop':
      return isFarFromRoad ? getRoutingPoint(state.stops[0].place) : null;
    case 'arrived':
      return isFarFromRoad && !isRound ? getRoutingPoint(destination) : null;
  }
}
