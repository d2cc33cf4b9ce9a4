import { range } from 'es-toolkit';
import { listOriginDepartures } from '../departures';
import type { Itinerary } from '../itinerary';
import { flagApproachEdges, startApproachSearch } from '../path-search/approach';
import { searchFastestPath } from '../path-search/fastest-path';
import { ForwardSearch, getOpenZones } from '../path-search/forward-search';
import { getPathDurationS } from '../path-search/path-costs';
import type { SearchBuffers } from '../path-search/search-buffers';
import { UNPRUNED_EDGE_COUNT } from '../path-search/tree-search';
import { toDeparture, type Network } from '../path-search/trip';

/**
 * Returns the driving times between the origin, the stops and the end, in that order, by one search a row. When the trip
 * ends at any stop, reaching the end takes 0 s. The first column and the last row are unused.
 */
export function buildDurationMatrix(
  network: Network,
  itinerary: Itinerary,
  buffers: SearchBuffers,
  unprunedEdgeCount = UNPRUNED_EDGE_COUNT,
): number[][] {
  const columns = itinerary.waypoints.map(({ arrivals }) => arrivals);
  const stops = itinerary.endsAtStop ? columns : columns.slice(0, -1);
  const rows = [listOriginDepartures(network, itinerary), ...stops.map((arrivals) => arrivals.map(toDeparture))];
  const openZones = getOpenZones(network, rows[0], columns.flat());

  const { approachTree, unprunedFlags } = buffers;
  unprunedFlags.fill(0);
  for (const arrivals of columns) {
    const approachRules = { openZones, unprunedEdgeCount: UNPRUNED_EDGE_COUNT };
    flagApproachEdges(startApproachSearch(network, arrivals, approachTree, approachRules), unprunedFlags);
  }
  const pathRows = rows.map((departures) => {
    const search = new ForwardSearch(network, departures, buffers, { openZones, unprunedEdgeCount, bound: null });
    return columns.map((arrivals) => search.findPath(arrivals));
  });

  // A pair that pruning has disconnected gets its own search, once the rows no longer need the buffers.
  const durationsS = pathRows.map((paths, row) =>
    paths.map((path, column) => {
      const trip = { network, departures: rows[row], arrivals: columns[column] };
      return getPathDurationS(network, path ?? searchFastestPath(trip, buffers).fastest);
    }),
  );
  const nodes = range(rows.length + 1);
  return nodes.map((from) => nodes.map((to) => durationsS[from]?.[to - 1] ?? 0));
}
