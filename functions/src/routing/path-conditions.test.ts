import { MINUTE_MS } from '@darbak/core/time';
import { NIGHT_MS } from '@dev/times';
import { createAsciiMap } from '@test/support/ascii-map';
import { snapToRoad } from '../dataset/snapping';
import { NO_OBSERVATIONS, type Incident } from '../speed-model/observations';

const { graph, points, planTrip } = createAsciiMap('A-----x-----B-----y-----C', {
  AB: { name: 'العليا' },
  BC: { name: 'التحلية' },
});

/** Returns the `incident` of the trip from A to C, given a report at each of the letters. */
function getIncident(reportsByLetter: Record<string, Partial<Incident>>) {
  const defaults = { type: 'jam', createdAtMs: 0, expiresAtMs: NIGHT_MS + MINUTE_MS, isConfirmed: false } as const;
  const entries = Object.entries(reportsByLetter).flatMap(([letter, report]) =>
    snapToRoad(graph, points[letter], 5).map(({ edge }): [number, Incident[]] => [edge, [{ ...defaults, ...report }]]),
  );
  return planTrip('A', 'C', { observations: { ...NO_OBSERVATIONS, incidentsByEdge: new Map(entries) } }).incident;
}

it('names the most severe report on the path, with its road', () => {
  expect(getIncident({ x: { type: 'jam' }, y: { type: 'accident', isConfirmed: true } })).toEqual({
    type: 'accident',
    isConfirmed: true,
    roadName: 'شارع التحلية',
  });
});

it('names no report that has expired by the time of departure', () => {
  expect(getIncident({ x: { expiresAtMs: NIGHT_MS } })).toBeUndefined();
});
