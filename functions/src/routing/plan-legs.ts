import { SECOND_MS } from '@darbak/core/time';
import { inRange } from 'es-toolkit';
import { getPathEnd, type EdgePath } from '../dataset/edge-path';
import { listEquivalentEdges } from '../dataset/road-graph';
import { listOriginDepartures, listStopDepartures } from './departures';
import type { Itinerary } from './itinerary';
import { searchFastestPath } from './path-search/fastest-path';
import { removeHighwayDetours } from './path-search/highway-detours';
import { getPathDurationS } from './path-search/path-costs';
import type { SearchBuffers } from './path-search/search-buffers';
import type { Arrival, Network, Trip } from './path-search/trip';

/** The legs up to a stop, for one direction of arrival there. */
interface StopApproach {
  legs: EdgePath[];
  priorCostS: number;
}

interface LegQuery {
  trip: Trip;
  legsByDeparture: EdgePath[][];
}

/** A car does not go around the block for a waypoint that lies this near behind the stop where it stands. */
const SAME_STOP_DISTANCE_M = 20;
/** Arriving from the other direction can save about one U-turn, so it is worth no more than this. */
const MAX_LATER_ARRIVAL_S = 120;
/** Of two trips that are about equally fast, selects the one that reaches the stop sooner. */
const LATER_ARRIVAL_FACTOR = 1.1;

export function createFirstTrip(network: Network, itinerary: Itinerary): Trip {
  return { network, departures: listOriginDepartures(network, itinerary), arrivals: itinerary.waypoints[0].arrivals };
}

/** Returns the trip from the end of any of `approaches`, and the legs before each of its departures. */
function createOnwardTrip(network: Network, approaches: StopApproach[], arrivals: Arrival[]): LegQuery {
  const { graph } = network;
  const stops = approaches.map(({ legs }) => getPathEnd(legs[legs.length - 1]));
  const starts = approaches.flatMap(({ legs, priorCostS }, index) =>
    listStopDepartures(graph, stops[index]).map((departure) => ({ legs, departure: { ...departure, priorCostS } })),
  );
  const isJustAhead = (stop: Arrival): boolean =>
    arrivals.some(
      ({ edge, fraction }) =>
        edge === stop.edge && inRange((stop.fraction - fraction) * graph.edgeLengthM[edge], SAME_STOP_DISTANCE_M),
    );
  return {
    trip: {
      network,
      departures: starts.map(({ departure }) => departure),
      arrivals: stops.some(isJustAhead) ? stops : arrivals,
    },
    legsByDeparture: starts.map(({ legs }) => legs),
  };
}

/** Returns the cheapest approach, then that from the opposite direction if it costs under `maxExtraCostS` more. */
function findApproaches(
  { trip, legsByDeparture }: LegQuery,
  maxExtraCostS: number,
  buffers: SearchBuffers,
): StopApproach[] {
  const { network, arrivals } = trip;
  const { search, fastest } = searchFastestPath(trip, buffers);
  const sameDirectionEdges = listEquivalentEdges(network.graph, getPathEnd(fastest).edge);
  const otherArrivals = arrivals.filter(({ edge }) => !sameDirectionEdges.includes(edge));
  const other = otherArrivals.length > 0 && search.findPath(otherArrivals, fastest.costS + maxExtraCostS);
  return (other ? [fastest, other] : [fastest]).map((path) => ({
    legs: [...legsByDeparture[path.departureIndex], removeHighwayDetours(network, path)],
    priorCostS: Math.max(0, path.costS - fastest.costS) * LATER_ARRIVAL_FACTOR,
  }));
}

/**
 * Returns the fastest legs through the waypoints, each in the traffic of the time at which it starts. The direction
 * of arrival at a stop is chosen together with the leg that leaves it.
 */
export function planLegs(
  itinerary: Itinerary,
  departAtMs: number,
  getNetwork: (timeMs: number) => Network,
  buffers: SearchBuffers,
): EdgePath[] {
  const { waypoints } = itinerary;
  let approaches: StopApproach[] = [];
  let timeMs = departAtMs;
  for (const [index, { arrivals, stayS }] of waypoints.entries()) {
    const network = getNetwork(timeMs);
    const query =
      index === 0
        ? { trip: createFirstTrip(network, itinerary), legsByDeparture: itinerary.origins.map(() => []) }
        : createOnwardTrip(network, approaches, arrivals);
    approaches = findApproaches(query, index === waypoints.length - 1 ? 0 : MAX_LATER_ARRIVAL_S, buffers);
    timeMs += (getPathDurationS(network, approaches[0].legs[index]) + stayS) * SECOND_MS;
  }
  return approaches[0].legs;
}
