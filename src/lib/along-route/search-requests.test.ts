import { getDistanceM, interpolatePoint } from '@darbak/core/geo';
import { getRoutingPoint } from '@darbak/core/places';
import { decodePolyline } from '@darbak/core/polyline';
import { floorToMinute } from '@darbak/core/time';
import { median, range } from 'es-toolkit';
import { HOME, WORK } from '@dev/simulators/commute';
import { NIGHT_MS } from '@dev/times';
import { createRegionState } from '@functions/routing/region-state';
import { searchAlongRoute } from '@functions/routing/stops/search-along-route';
import { planSampleTrip } from '@test/support/routing';
import { sampleDataset } from '@test/support/sample-dataset';
import {
  ALONG_ROUTE_KINDS,
  getDrivingRange,
  getKindCriteria,
  listLegRequests,
  WHOLE_ROUTE,
  type LegRequest,
} from './search-requests';

const MOSQUES = getKindCriteria('mosque');
const STOP = { lat: 24.76, lng: 46.64, stayS: 600 };
const TRIP = { origin: HOME, stops: [STOP], destination: WORK };
const [route] = planSampleTrip(TRIP, NIGHT_MS).routes;
const stopOffsetM = route.legs[0].lengthM;

async function listResults({ request }: LegRequest) {
  return (await searchAlongRoute(request, async () => createRegionState(sampleDataset, 'riyadh', NIGHT_MS))).results;
}

it.each(ALONG_ROUTE_KINDS)('finds only places of the kind %s', async (kind) => {
  const [leg] = listLegRequests({ route, range: WHOLE_ROUTE }, getKindCriteria(kind));
  expect(new Set((await listResults(leg)).map((result) => result.kind))).toEqual(new Set([kind]));
});

it.each([0, 1])(
  'gets the time that a stop on leg %i adds to the trip, with a median error under 5 s',
  async (legIndex) => {
    const results = await listResults(listLegRequests({ route, range: WHOLE_ROUTE }, MOSQUES)[legIndex]);
    const errorsS = results.map((place) => {
      const stops = TRIP.stops.toSpliced(legIndex, 0, { ...getRoutingPoint(place), stayS: 0 });
      const [withStop] = planSampleTrip({ ...TRIP, stops }, NIGHT_MS).routes;
      return Math.abs(withStop.durationS - route.durationS - place.detourS);
    });
    expect(median(errorsS)).toBeLessThan(5);
  },
);

it("ends a leg's line at its stop", () => {
  const [{ request }] = listLegRequests({ route, range: WHOLE_ROUTE }, MOSQUES);
  expect(getDistanceM(decodePolyline(request.polyline).at(-1)!, STOP)).toBeLessThan(route.legs[0].stopGapM! + 10);
});

it('times a later leg from the end of the stay before it', () => {
  const [, { request }] = listLegRequests({ route, range: WHOLE_ROUTE, departAtMs: NIGHT_MS }, MOSQUES);
  expect(Date.parse(request.departAt!)).toBe(floorToMinute(NIGHT_MS + (route.legs[0].durationS + STOP.stayS) * 1000));
});

it("sends a range as offsets from its leg's start", () => {
  const searchRange = { originM: 0, minOffsetM: stopOffsetM + 1000, maxOffsetM: stopOffsetM + 3000 };
  expect(listLegRequests({ route, range: searchRange }, MOSQUES)).toMatchObject([
    { legIndex: 1, request: { minOffsetM: expect.closeTo(1000), maxOffsetM: expect.closeTo(3000) } },
  ]);
});

it('searches only the first four legs of a round', () => {
  const stops = range(1, 8).map((index) => interpolatePoint(HOME, WORK, index / 8));
  const [round] = planSampleTrip({ ...TRIP, stops }, NIGHT_MS).routes;
  const legs = listLegRequests({ route: round, range: WHOLE_ROUTE }, MOSQUES);
  expect(legs.map(({ legIndex }) => legIndex)).toEqual([0, 1, 2, 3]);
});

describe('while driving', () => {
  const listRequestsAt = (carOffsetM: number) =>
    listLegRequests({ route, range: getDrivingRange(carOffsetM) }, MOSQUES);

  it('starts the line just ahead of the car', () => {
    expect(listRequestsAt(1010)[0].startM).toBe(1250);
  });

  it('repeats the request until the car reaches the start of its line', () => {
    expect(listRequestsAt(1240)).toEqual(listRequestsAt(1010));
  });

  it('sends no request in the last metres of the route', () => {
    expect(listRequestsAt(route.lengthM - 20)).toEqual([]);
  });
});
