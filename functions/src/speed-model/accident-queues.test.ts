import { HOUR_MS } from '@darbak/core/time';
import { NIGHT_MS, RUSH_HOUR_MS } from '@dev/times';
import { sampleDataset } from '@test/support/sample-dataset';
import { sumBy } from 'es-toolkit';
import { snapToRoad } from '../dataset/snapping';
import { addAccidentQueues } from './accident-queues';
import { NO_OBSERVATIONS, type Incident } from './observations';
import { createSpeedModel, getRoadDelayS } from './speed-model';

const graph = sampleDataset.getGraph('riyadh');
const { lat, lengthM } = sampleDataset.getSegments('riyadh');
/** The southbound carriageway of the Eastern Ring Road. */
const ACCIDENT_ID = graph.edgeSegment[snapToRoad(graph, { lat: 24.735, lng: 46.7546 }, 100, 153)[0].edge];

function addIncident(timeMs: number, fields: Partial<Incident> = {}) {
  const incident: Incident = {
    type: 'accident',
    isConfirmed: true,
    createdAtMs: timeMs,
    expiresAtMs: timeMs + HOUR_MS,
  };
  return addAccidentQueues(sampleDataset, 'riyadh', timeMs, new Map([[ACCIDENT_ID, [{ ...incident, ...fields }]]]));
}

it('makes a confirmed accident at rush hour cost over 5 minutes', () => {
  const incidentsBySegment = addIncident(RUSH_HOUR_MS);
  const model = createSpeedModel(sampleDataset, 'riyadh', RUSH_HOUR_MS, { ...NO_OBSERVATIONS, incidentsBySegment });
  const [delayS, typicalDelayS] = [model, model.getTypicalModel()].map((speedModel) =>
    sumBy([...incidentsBySegment.keys()], (id) => getRoadDelayS(speedModel.getSegmentSpeed(id), lengthM[id])),
  );
  expect(delayS - typicalDelayS).toBeGreaterThan(300);
});

it('puts the queue upstream of the accident', () => {
  const latitudes = [...addIncident(RUSH_HOUR_MS).keys()].map((id) => lat[id]);
  expect(Math.min(...latitudes)).toBe(lat[ACCIDENT_ID]);
});

it.each<[string, number, Partial<Incident>]>([
  ['a confirmed accident on empty roads', NIGHT_MS, {}],
  ['an unconfirmed accident', RUSH_HOUR_MS, { isConfirmed: false }],
  ['a closure', RUSH_HOUR_MS, { type: 'closure' }],
])('adds no queue to %s', (_, timeMs, fields) => {
  expect([...addIncident(timeMs, fields).keys()]).toEqual([ACCIDENT_ID]);
});
