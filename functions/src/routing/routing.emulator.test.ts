import { routeEndpoint } from '@darbak/core/api/route';
import { searchAlongRouteEndpoint, stopOrderEndpoint } from '@darbak/core/api/route-stops';
import { CITIES } from '@darbak/core/cities';
import { interpolatePoint } from '@darbak/core/geo';
import { FUNCTIONS_URL } from '@dev/addresses';
import { setBackendNowMs } from '@dev/backend/clock';
import { HOME, WORK } from '@dev/simulators/commute';
import { createGuestClient } from '@dev/simulators/phone-client';
import { NIGHT_MS } from '@dev/times';
import { COMMUTE } from '@test/support/emulator';
import { create } from 'axios';

const callEndpoint = createGuestClient();

beforeEach(() => setBackendNowMs(NIGHT_MS));

it('serves getStopOrder', async () => {
  const request = { origin: HOME, stops: [WORK, interpolatePoint(HOME, WORK, 0.5)] };
  expect((await callEndpoint(stopOrderEndpoint, request)).order).toEqual([1, 0]);
});

it('serves searchAlongRoute', async () => {
  const { results } = await callEndpoint(searchAlongRouteEndpoint, { polyline: COMMUTE.polyline, category: 'fuel' });
  expect(results[0].category).toBe('fuel');
});

it("passes the index of a refused stop to the app's client", async () => {
  const request = { origin: HOME, stops: [WORK, CITIES.medina.centre], destination: HOME };
  await expect(callEndpoint(routeEndpoint, request)).rejects.toMatchObject({
    code: 'unconnected_cities',
    stopIndex: 1,
  });
});

it('answers a polyline that decodes to NaN with 400', async () => {
  const http = create({ baseURL: FUNCTIONS_URL, validateStatus: null });
  const polylines = ['kiuuCcf}{G' + ('~'.repeat(210) + '?').repeat(2)];
  expect(await http.post('getRouteStatuses', { polylines })).toMatchObject({
    status: 400,
    data: { code: 'invalid_request' },
  });
});
