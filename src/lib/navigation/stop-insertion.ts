import { getDistanceM, type LatLng } from '@darbak/core/geo';
import { range, sortBy } from 'es-toolkit';
import type { NumberedStop } from './trip-stops';

interface Itinerary {
  origin: LatLng;
  stops: NumberedStop[];
  /** Null for a round, which may end at an added stop. */
  destination: LatLng | null;
}

/** Each candidate costs one route request. */
const CANDIDATE_COUNT = 3;

/** Returns each index at which `point` can be inserted into `stops`, sorted by the straight-line distance it adds. */
function rankInsertionIndexes({ origin, stops, destination }: Itinerary, point: LatLng): number[] {
  function getDetourM(index: number): number {
    const previous = index === 0 ? origin : stops[index - 1].place;
    const next = stops.at(index)?.place ?? destination;
    return getDistanceM(previous, point) + (next ? getDistanceM(point, next) - getDistanceM(previous, next) : 0);
  }
  return sortBy(
    range(stops.length + 1).map((index) => ({ index, detourM: getDetourM(index) })),
    ['detourM'],
  ).map(({ index }) => index);
}

export function insertStop(stops: NumberedStop[], index: number, stop: NumberedStop): NumberedStop[] {
  return [...stops.slice(0, index), stop, ...stops.slice(index)];
}

/** Returns the orders worth routing. All keep the order of `itinerary.stops`, and differ in the first added stop. */
export function listInsertionOrders(itinerary: Itinerary, [first, ...others]: NumberedStop[]): NumberedStop[][] {
  const insertAtNearest = (stops: NumberedStop[], stop: NumberedStop): NumberedStop[] =>
    insertStop(stops, rankInsertionIndexes({ ...itinerary, stops }, stop.place)[0], stop);
  return rankInsertionIndexes(itinerary, first.place)
    .slice(0, CANDIDATE_COUNT)
    .map((index) => others.reduce(insertAtNearest, insertStop(itinerary.stops, index, first)));
}
