import { getDistanceM } from '@darbak/core/geo';
import { meanBy, medianBy, sortBy } from 'es-toolkit';
import { getCentroid, isRecurringCrawl } from './crawl';
import { PLACE_RADIUS_M } from './places';
import type { ObservedStop, TripStop } from './smart-alert-types';

export const MIN_STOP_COUNT = 2;
const MIN_TRIP_SHARE = 0.5;

function clusterByPosition<Stop extends ObservedStop>(stops: Stop[]): Stop[][] {
  const clusters: Stop[][] = [];
  for (const stop of stops) {
    const cluster = clusters.find((others) => getDistanceM(getCentroid(others), stop) <= PLACE_RADIUS_M);
    if (cluster) cluster.push(stop);
    else clusters.push([stop]);
  }
  return clusters;
}

/** Returns the stops that at least half of the trips made, in driving order, each with its median stay. */
export function findUsualStops(stopsByTrip: ObservedStop[][]): TripStop[] {
  const rankedStops = stopsByTrip.flatMap((stops) =>
    stops.map((stop, index) => ({ ...stop, rank: (index + 1) / (stops.length + 1) })),
  );
  const minCount = Math.max(MIN_STOP_COUNT, stopsByTrip.length * MIN_TRIP_SHARE);
  const clusters = clusterByPosition(rankedStops).filter(
    (stops) => stops.length >= minCount && !isRecurringCrawl(stops),
  );
  return sortBy(clusters, [(stops) => meanBy(stops, ({ rank }) => rank)]).map((stops) => ({
    ...getCentroid(stops),
    stayS: Math.round(medianBy(stops, ({ stayS }) => stayS)),
    name: null,
  }));
}
