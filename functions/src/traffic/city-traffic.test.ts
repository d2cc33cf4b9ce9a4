import { gzipSync } from 'node:zlib';
import { encodePolyline } from '@darbak/core/polyline';
import { MINUTE_MS } from '@darbak/core/time';
import { getTrafficLevel } from '@darbak/core/traffic-level';
import { Random } from '@dev/random';
import { NIGHT_MS } from '@dev/times';
import { createUniformSegments } from '@scripts/replay/speeds-server';
import { sampleDataset } from '@test/support/sample-dataset';
import { range, toMerged } from 'es-toolkit';
import { getEdgePoints, NO_SEGMENT } from '../dataset/road-graph';
import { NO_OBSERVATIONS } from '../speed-model/observations';
import { getCityTraffic } from './city-traffic';

const FREE_FLOW_KMH = 100;

function getMeasuredTraffic(speedsKmh: number[], timeMs = NIGHT_MS) {
  const dataset = {
    ...sampleDataset,
    manifest: toMerged(sampleDataset.manifest, { cities: { riyadh: { segmentCount: speedsKmh.length } } }),
    getSegments: () => createUniformSegments(Uint8Array.from(speedsKmh, () => FREE_FLOW_KMH)),
  };
  const liveSpeedsBySegment = new Map(speedsKmh.map((speedKmh, id) => [id, { speedKmh, corroboratedAtMs: NIGHT_MS }]));
  return getCityTraffic(dataset, 'riyadh', timeMs, { ...NO_OBSERVATIONS, liveSpeedsBySegment });
}

it('sends exact speeds when they fit', () => {
  expect(getMeasuredTraffic([13, 77]).speeds).toEqual([13, 77]);
});

it('gives a forecast its own source code', () => {
  expect(getMeasuredTraffic([13, 100], NIGHT_MS + 20 * MINUTE_MS).sources).toBe('ft');
});

describe('a closure on a street without a segment', () => {
  const graph = sampleDataset.getGraph('riyadh');
  const edge = graph.edgeSegment.indexOf(NO_SEGMENT);

  function getClosedStreets(isConfirmed: boolean) {
    const closure = { type: 'closure', createdAtMs: NIGHT_MS, expiresAtMs: Infinity, isConfirmed } as const;
    const incidentsByEdge = new Map([[edge, [closure]]]);
    return getCityTraffic(sampleDataset, 'riyadh', NIGHT_MS, { ...NO_OBSERVATIONS, incidentsByEdge }).closedStreets;
  }

  it('is sent as a polyline once it is confirmed', () => {
    expect(getClosedStreets(true)).toEqual([encodePolyline(getEdgePoints(graph, edge))]);
  });

  it('is omitted until then', () => expect(getClosedStreets(false)).toBeUndefined());
});

describe('20,000 measured segments', () => {
  const random = new Random('speeds');
  const speedsKmh = range(20_000).map(() => 3 + random.getIndex(FREE_FLOW_KMH - 3));
  const traffic = getMeasuredTraffic(speedsKmh);

  it('fit in 15 KB', () => {
    expect(gzipSync(JSON.stringify(traffic)).length).toBeLessThan(15_000);
  });

  it('keep their levels', () => {
    const getLevel = (currentSpeed: number) =>
      getTrafficLevel({ currentSpeed, freeFlowSpeed: FREE_FLOW_KMH, closed: false });
    expect(traffic.speeds.map(getLevel)).toEqual(speedsKmh.map(getLevel));
  });
});
