import type { RouteRequest } from '@darbak/core/api/route';
import { CITIES, CITY_IDS } from '@darbak/core/cities';
import { movePoint } from '@darbak/core/geo';
import { Random } from '@dev/random';
import { HOME, WORK } from '@dev/simulators/commute';
import { createRandomTrips } from '@dev/simulators/random-trips';
import { RUSH_HOUR_MS } from '@dev/times';
import { getDijkstraCostS } from '@test/support/dijkstra';
import { createClosure } from '@test/support/routing';
import { sampleDataset } from '@test/support/sample-dataset';
import { partition, range, uniq } from 'es-toolkit';
import { getPathEnd, getOverlapFraction } from '../../dataset/edge-path';
import { UNLIMITED_REACH_S } from '../../dataset/road-graph';
import { findEdgePositions } from '../../dataset/snapping';
import { NO_OBSERVATIONS } from '../../speed-model/observations';
import { createItinerary } from '../itinerary';
import { createFirstTrip } from '../plan-legs';
import { createRegionState } from '../region-state';
import { findPaths } from './alternatives';
import { searchFastestPath } from './fastest-path';
import { getPathCostS } from './path-costs';
import { borrowSearchBuffers, createSearchBuffers } from './search-buffers';

const rushHour = createRegionState(sampleDataset, 'riyadh', RUSH_HOUR_MS);
const { graph } = rushHour;

function createTrip(request: RouteRequest, state = rushHour) {
  return createFirstTrip(state.getNetwork(state.timeMs), createItinerary(state.graph, request));
}

it.each(CITY_IDS)("finds paths within 1% of Dijkstra's cost in %s", (city) => {
  const state = createRegionState(sampleDataset, CITIES[city].region, RUSH_HOUR_MS);
  const buffers = createSearchBuffers(state.graph);
  for (const request of createRandomTrips(sampleDataset, city, 30, new Random(city))) {
    const trip = createTrip(request, state);
    const costS = getPathCostS(trip.network, searchFastestPath(trip, buffers).fastest);
    expect(Math.abs(costS / getDijkstraCostS(trip) - 1)).toBeLessThan(0.01);
  }
});

it("keeps a search's tree when a second search runs on the same graph", () => {
  borrowSearchBuffers(graph, (buffers) => {
    const { search, fastest } = searchFastestPath(createTrip({ origin: HOME, destination: WORK }), buffers);
    borrowSearchBuffers(graph, (others) => searchFastestPath(createTrip({ origin: WORK, destination: HOME }), others));
    expect(search.getPathTo(getPathEnd(fastest).edge).edges).toEqual(fastest.edges);
  });
});

it('labels about as many edges for a destination on a closed road as on an open one', () => {
  const request = { origin: HOME, destination: movePoint(HOME, 180, 2000) };
  const closed = createRegionState(sampleDataset, 'riyadh', RUSH_HOUR_MS, createClosure(graph, request.destination));
  const [openCount, closedCount] = [rushHour, closed].map(
    (state) => searchFastestPath(createTrip(request, state), createSearchBuffers(graph)).search.tree.labelCount,
  );
  expect(closedCount).toBeLessThan(2 * openCount);
});

it('searches every street within 500 m of a closure', () => {
  const { edgeReachS } = createRegionState(
    sampleDataset,
    'riyadh',
    RUSH_HOUR_MS,
    createClosure(graph, HOME),
  ).getNetwork(RUSH_HOUR_MS);
  const nearbyReachS = findEdgePositions(graph, HOME, 500).map(({ edge }) => edgeReachS[edge]);
  expect(uniq(nearbyReachS)).toEqual([UNLIMITED_REACH_S]);
});

describe('within 500 m of a measured jam', () => {
  const { lat, lng, firstSegmentId } = rushHour.speedModel.segments;
  const jam = { speedKmh: 5, corroboratedAtMs: RUSH_HOUR_MS };
  const segmentIds = range(firstSegmentId, firstSegmentId + lat.length, 50);
  const observations = { ...NO_OBSERVATIONS, liveSpeedsBySegment: new Map(segmentIds.map((id) => [id, jam])) };
  const { edgeReachS } = createRegionState(sampleDataset, 'riyadh', RUSH_HOUR_MS, observations).getNetwork(
    RUSH_HOUR_MS,
  );
  const nearbyEdges = segmentIds
    .flatMap((id) => findEdgePositions(graph, { lat: lat[id - firstSegmentId], lng: lng[id - firstSegmentId] }, 500))
    .map(({ edge }) => edge);
  const [throughEdges, blockEdges] = partition(nearbyEdges, (edge) => graph.edgeReachS[edge] >= 120);

  it('searches every through street', () => {
    expect(uniq(throughEdges.map((edge) => edgeReachS[edge]))).toEqual([UNLIMITED_REACH_S]);
  });

  it('still skips the streets that serve only their own block', () => {
    expect(blockEdges.map((edge) => edgeReachS[edge])).not.toContain(UNLIMITED_REACH_S);
  });
});

describe('alternatives', () => {
  const buffers = createSearchBuffers(graph);
  const requests = createRandomTrips(sampleDataset, 'riyadh', 20, new Random('alternatives'));
  const pathSets = requests.map((request) => findPaths(createTrip(request), buffers));

  it('number at most two', () => {
    expect(Math.max(...pathSets.map((paths) => paths.length - 1))).toBe(2);
  });

  it('share at most 70% with the fastest path', () => {
    const fractions = pathSets.flatMap(([fastest, ...others]) =>
      others.map((path) => getOverlapFraction(graph, path, fastest)),
    );
    expect(Math.max(...fractions)).toBeLessThanOrEqual(0.7);
  });

  it('pass no junction twice', () => {
    for (const { edges } of pathSets.flatMap((paths) => paths.slice(1))) {
      const junctions = edges.slice(0, -1).map((edge) => graph.edgeEndJunction[edge]);
      expect(uniq(junctions)).toHaveLength(junctions.length);
    }
  });
});
