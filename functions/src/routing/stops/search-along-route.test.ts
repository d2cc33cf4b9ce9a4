import { searchAlongRouteEndpoint, type SearchAlongRouteRequest } from '@darbak/core/api/route-stops';
import { getDistanceM } from '@darbak/core/geo';
import { createPath, getPointAt } from '@darbak/core/path';
import { getRoutingPoint } from '@darbak/core/places';
import { decodePolyline, encodePolyline } from '@darbak/core/polyline';
import { HOME, WORK } from '@dev/simulators/commute';
import { NIGHT_MS } from '@dev/times';
import { planSampleTrip } from '@test/support/routing';
import { sampleDataset } from '@test/support/sample-dataset';
import { createRegionState } from '../region-state';
import { searchAlongRoute } from './search-along-route';

const COMMUTE = { origin: HOME, destination: WORK };
const state = createRegionState(sampleDataset, 'riyadh', NIGHT_MS);
const [route] = planSampleTrip(COMMUTE, NIGHT_MS).routes;
const line = createPath(decodePolyline(route.polyline));

async function listResults(fields: Partial<SearchAlongRouteRequest>) {
  const response = await searchAlongRoute({ polyline: route.polyline, ...fields }, async () => state);
  return searchAlongRouteEndpoint.responseSchema.parse(response).results;
}

it('gives each place the time that a stop there adds to the route', async () => {
  const results = await listResults({ category: 'mosque' });
  expect(results.length).toBeGreaterThan(3);
  for (const place of results) {
    const [withStop] = planSampleTrip({ ...COMMUTE, stops: [getRoutingPoint(place)] }, NIGHT_MS).routes;
    expect(Math.abs(withStop.durationS - route.durationS - place.detourS)).toBeLessThanOrEqual(60);
  }
});

it('returns only the places from minOffsetM to maxOffsetM', async () => {
  const results = await listResults({ category: 'mosque', minOffsetM: 3000, maxOffsetM: 9000 });
  expect(results).not.toEqual([]);
  expect(results.filter(({ offsetM }) => offsetM < 3000 || offsetM > 9000)).toEqual([]);
});

it('sorts by detourS', async () => {
  const detoursS = (await listResults({ category: 'mosque' })).map(({ detourS }) => detourS);
  expect(detoursS).toEqual(detoursS.toSorted((a, b) => a - b));
});

it('gives the offset at which the route passes each place', async () => {
  for (const place of await listResults({ category: 'mosque' })) {
    expect(getDistanceM(getPointAt(line, place.offsetM), place)).toBeLessThanOrEqual(1501);
  }
});

it('reads free text as the search does', async () => {
  const categories = (await listResults({ query: 'بنزين' })).map(({ category }) => category);
  expect(new Set(categories)).toEqual(new Set(['fuel']));
});

it('returns no results for text that matches nothing', async () => {
  expect(await listResults({ query: 'zzqqxx' })).toEqual([]);
});

it('does not let a detour skip the stop of a round trip', async () => {
  const [{ polyline }] = planSampleTrip({ origin: HOME, stops: [WORK], destination: HOME }, NIGHT_MS).routes;
  const roundTrip = createPath(decodePolyline(polyline));
  const results = await listResults({ polyline, category: 'mosque' });
  const distant = results.filter((place) => getDistanceM(getPointAt(roundTrip, place.offsetM), place) > 500);
  expect(distant.length).toBeGreaterThan(0);
  expect(Math.min(...distant.map(({ detourS }) => detourS))).toBeGreaterThan(0);
});

it.each([
  ['unmatched_polyline', [HOME, WORK]],
  ['outside_cities', [HOME, WORK].map(({ lat }) => ({ lat, lng: 45 }))],
])('refuses with %s', async (code, points) => {
  await expect(listResults({ polyline: encodePolyline(points), category: 'fuel' })).rejects.toMatchObject({ code });
});
