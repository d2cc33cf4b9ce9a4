import { decodePolyline } from '@darbak/core/polyline';
import { NIGHT_MS } from '@dev/times';
import { buildLandmarks } from '@scripts/import-osm/roads/build-landmarks';
import { createAsciiMap } from '@test/support/ascii-map';
import { sampleDataset } from '@test/support/sample-dataset';
import { snapToStoppingPlace } from '../../dataset/snapping-rules';
import { createSpeedModel } from '../../speed-model/speed-model';
import { matchPolyline } from '../match-polyline';
import { EdgeCosts } from '../path-search/edge-costs';
import { createSearchBuffers } from '../path-search/search-buffers';
import { DetourSearch } from './detour-search';

/** The route runs from o to d. x is across the divided road, y is on a side street, and z is on the route. */
const dividedRoad = createAsciiMap(
  `
    D-------------------x-------------------------------------------------C
    A---o-----z---------E-------------------d-----------------------------B


                        y

                        F`,
  { AEBC: { oneway: 'yes' }, CDA: { oneway: 'yes' }, EF: {} },
);

type AsciiMap = ReturnType<typeof createAsciiMap>;

function getAddedDurationS({ points, planTrip }: AsciiMap, letter: string) {
  return planTrip('o', 'd', { stops: [points[letter]] }).durationS - planTrip('o', 'd').durationS;
}

function getDetourS({ graph, points, planTrip }: AsciiMap, letter: string) {
  const edgeCosts = new EdgeCosts(graph, createSpeedModel(sampleDataset, 'riyadh', NIGHT_MS));
  const network = { graph, landmarks: buildLandmarks(graph), edgeCosts, edgeReachS: graph.edgeReachS };
  const paths = matchPolyline(graph, decodePolyline(planTrip('o', 'd').polyline))!;
  const positions = snapToStoppingPlace(graph, points[letter], 10);
  const search = new DetourSearch(network, paths, positions, (flags) => flags.fill(1), createSearchBuffers(graph));
  return search.getDetourS(positions)!;
}

it.each(['x', 'y', 'z'])('gives %s the time that a stop there adds to the route', (letter) => {
  expect(getDetourS(dividedRoad, letter)).toBeCloseTo(getAddedDurationS(dividedRoad, letter), -1);
});

it('gives a place 20 m away across the divided road a longer detour than one 60 m down a side street', () => {
  expect(getDetourS(dividedRoad, 'x')).toBeGreaterThan(getDetourS(dividedRoad, 'y'));
});

it('lets a detour reach the destination from the opposite direction', () => {
  const map = createAsciiMap(
    `
      A---o-----E-------------------d---------B

                D---------------x-------------C`,
    { AEB: {}, BCDE: {} },
  );
  expect(getDetourS(map, 'x')).toBeCloseTo(getAddedDurationS(map, 'x'), -1);
});
