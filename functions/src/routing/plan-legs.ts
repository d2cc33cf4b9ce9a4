import { SECOND_MS } from '@darbak/core/time';
import { inRange } from 'es-toolkit';
import { getPathEnd, type EdgePath } from '../dataset/edge-path';
import { listOriginDepartures, listStopDepartures } from './departures';
import type { Itinerary } from './itinerary';
import { searchFastestPath } from './path-search/fastest-path';
import { removeHighwayDetours } from './path-search/highway-detours';
import { getPathDurationS } from './path-search/path-costs';
import type { SearchBuffers } from './path-search/search-buffers';
import type { Arrival, Network, Trip } from './path-search/trip';

/** A car does not go around the block for a waypoint that lies this near behind the stop where it stands. */
const SAME_STOP_DISTANCE_M = 20;

export function createFirstTrip(network: Network, itinerary: Itinerary): Trip {
  return { network, departures: listOriginDepartures(network, itinerary), arrivals: itinerary.waypoints[0].arrivals };
}

function createOnwardTrip(network: Network, stop: Arrival, arrivals: Arrival[]): Trip {
  const { graph } = network;
  const isJustBehind = ({ edge, fraction }: Arrival): boolean =>
    edge === stop.edge && inRange((stop.fraction - fraction) * graph.edgeLengthM[edge], SAME_STOP_DISTANCE_M);
  return {
    network,
    departures: listStopDepartures(graph, stop),
    arrivals: arrivals.some(isJustBehind) ? [stop] : arrivals,
  };
}

/** Returns the fastest leg to each waypoint in turn, each in the traffic of the time at which it starts. */
export function planLegs(
  itinerary: Itinerary,
  departAtMs: number,
  getNetwork: (timeMs: number) => Network,
  buffers: SearchBuffers,
): EdgePath[] {
  const legs: EdgePath[] = [];
  let timeMs = departAtMs;
  for (const { arrivals, stayS } of itinerary.waypoints) {
    const network = getNetwork(timeMs);
    const previous = legs.at(-1);
    const trip = previous
      ? createOnwardTrip(network, getPathEnd(previous), arrivals)
      : createFirstTrip(network, itinerary);
    const leg = removeHighwayDetours(network, searchFastestPath(trip, buffers).fastest);
    legs.push(leg);
    timeMs += (getPathDurationS(network, leg) + stayS) * SECOND_MS;
  }
  return legs;
}
