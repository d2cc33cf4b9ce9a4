import { randomUUID } from 'node:crypto';
import { deleteAccountEndpoint } from '@darbak/core/api/account';
import { addressEndpoint } from '@darbak/core/api/address';
import type { Endpoint } from '@darbak/core/api/endpoint';
import {
  deleteReportEndpoint,
  getAuthorId,
  submitReportEndpoint,
  submitReportVoteEndpoint,
} from '@darbak/core/api/reports';
import { routeEndpoint, routeStatusesEndpoint } from '@darbak/core/api/route';
import { searchAlongRouteEndpoint, stopOrderEndpoint } from '@darbak/core/api/route-stops';
import { searchEndpoint } from '@darbak/core/api/search';
import { submitSpeedSamplesEndpoint, trafficEndpoint, trafficGeometryEndpoint } from '@darbak/core/api/traffic';
import { weatherEndpoint } from '@darbak/core/api/weather';
import { FUNCTIONS_URL } from '@dev/addresses';
import { setBackendNowMs } from '@dev/backend/clock';
import { createUser } from '@dev/backend/emulator-data';
import { HOME, WORK } from '@dev/simulators/commute';
import { TEST_LOGIN } from '@dev/test-login';
import { NIGHT_MS } from '@dev/times';
import { COMMUTE, context, createDraft, listDocuments } from '@test/support/emulator';
import { create } from 'axios';

const GET_ENDPOINTS: Endpoint[] = [trafficEndpoint, trafficGeometryEndpoint];
const WRITE_ENDPOINTS: Endpoint[] = [
  submitReportEndpoint,
  submitReportVoteEndpoint,
  deleteReportEndpoint,
  submitSpeedSamplesEndpoint,
  deleteAccountEndpoint,
];
const POST_ENDPOINTS = [
  weatherEndpoint,
  searchEndpoint,
  addressEndpoint,
  routeEndpoint,
  routeStatusesEndpoint,
  stopOrderEndpoint,
  searchAlongRouteEndpoint,
  ...WRITE_ENDPOINTS,
];

const http = create({ baseURL: FUNCTIONS_URL, validateStatus: null, headers: { 'Content-Type': 'application/json' } });
const toRefusal = (status: number, code: string) => ({ status, data: { code, error: expect.any(String) } });

beforeEach(() => setBackendNowMs(NIGHT_MS));

describe.each(POST_ENDPOINTS)('$name', ({ name }) => {
  it.each([
    ['the wrong method', { method: 'GET' }, toRefusal(405, 'method_not_allowed')],
    ['a body of the wrong type', { data: [1] }, toRefusal(400, 'invalid_request')],
    [
      'a body that is not JSON',
      { data: '{"', headers: { 'Content-Type': 'text/plain' } },
      toRefusal(400, 'invalid_request'),
    ],
    ['an oversized body', { data: { note: 'x'.repeat(600_000) } }, toRefusal(413, 'request_too_large')],
    // The platform's own body parser answers this one, before the function runs.
    ['malformed JSON', { data: Buffer.from('{"') }, { status: 400 }],
  ])('refuses %s', async (_, request, expected) => {
    expect(await http.request({ url: name, method: 'POST', ...request })).toMatchObject(expected);
  });
});

describe.each(GET_ENDPOINTS)('$name', ({ name }) => {
  it('refuses the wrong method', async () => {
    expect(await http.post(name, {})).toMatchObject(toRefusal(405, 'method_not_allowed'));
  });

  it.each(['', 'city=paris', 'city=riyadh&city=mecca', 'city[a]=1'])('refuses the query "%s"', async (query) => {
    expect(await http.get(`${name}?${query}`)).toMatchObject(toRefusal(400, 'invalid_request'));
  });
});

it.each([
  ['search', { ...HOME, query: 'م' }, 'query'],
  ['search', { ...HOME, query: 'م'.repeat(501) }, 'query'],
  ['search', { lat: 91, lng: 0, query: 'مسجد' }, 'lat'],
  ['route', { origin: HOME, destination: { lat: '24.7', lng: 46.6 } }, 'destination.lat'],
  ['route', { origin: HOME, destination: WORK, departAt: '9999-01-01T00:00:00Z' }, 'departAt'],
  ['getRouteStatuses', { polylines: Array(21).fill(COMMUTE.polyline) }, 'polylines'],
  ['submitReport', createDraft({ note: 'x'.repeat(141) }), 'note'],
  ['submitReport', createDraft({ id: '../users/x' }), 'id'],
])('%s names the invalid field in case %#', async (name, body, field) => {
  expect((await http.post(name, body)).data).toEqual({
    code: 'invalid_request',
    error: expect.stringContaining(`${field}: `),
  });
});

describe('traffic', () => {
  it('is compressed, and cacheable for under a minute', async () => {
    const { headers } = await http.get('traffic?city=riyadh', { decompress: false });
    expect(headers).toMatchObject({
      'content-encoding': 'gzip',
      'cache-control': expect.stringMatching(/^public, max-age=[1-5]?\d$/),
    });
  });

  it('answers 304 to its own ETag', async () => {
    const { headers } = await http.get('traffic?city=riyadh');
    expect((await http.get('traffic?city=riyadh', { headers: { 'If-None-Match': headers.etag } })).status).toBe(304);
  });

  it('has no geometry for another datasetVersion', async () => {
    expect(await http.get('getTrafficGeometry?city=riyadh&datasetVersion=old')).toMatchObject(
      toRefusal(404, 'dataset_changed'),
    );
  });
});

describe('submitReport', () => {
  const headers = { 'X-Guest-Id': randomUUID() };

  it.each([
    ['no identity', {}],
    ['an invalid token, even with a guest id', { ...headers, Authorization: 'Bearer invalid' }],
  ])('refuses %s', async (_, invalidHeaders) => {
    const response = await http.post('submitReport', createDraft(), { headers: invalidHeaders });
    expect(response).toMatchObject(toRefusal(401, 'unauthenticated'));
  });

  it('refuses a position outside the cities', async () => {
    const response = await http.post('submitReport', createDraft({ lat: 20 }), { headers });
    expect(response).toMatchObject(toRefusal(422, 'outside_cities'));
  });

  it('keeps a note as plain text, without bidi controls', async () => {
    const { data } = await http.post('submitReport', createDraft({ note: '\u202e<b>حادث</b>\n$t(x)' }), { headers });
    expect(data.note).toBe('<b>حادث</b> $t(x)');
  });
});

describe('a registered user with a report', () => {
  const draft = createDraft();
  let uid: string;
  let headers: Record<string, string>;

  beforeEach(async () => {
    const user = await createUser(TEST_LOGIN);
    uid = user.uid;
    headers = { Authorization: `Bearer ${user.idToken}` };
    await http.post('submitReport', draft, { headers });
  });

  it("is the report's author", async () => {
    expect(await listDocuments('reports')).toMatchObject([{ authorId: getAuthorId(`user:${uid}`, draft.id) }]);
  });

  it('is unlinked from the report by deleteAccount', async () => {
    await http.post('deleteAccount', {}, { headers });
    expect((await listDocuments('reports'))[0].authorId).not.toBe(getAuthorId(`user:${uid}`, draft.id));
  });

  it('is removed with all documents by deleteAccount', async () => {
    const paths = [`users/${uid}`, `users/${uid}/favouriteRoutes/a`, `users/${uid}/alerts/a`, `alertStates/${uid}`];
    const references = paths.map((path) => context.firestore.doc(path));
    await Promise.all(references.map((reference) => reference.set({})));
    await http.post('deleteAccount', {}, { headers });
    const documents = (await context.firestore.getAll(...references)).filter(({ exists }) => exists);
    expect([...documents, ...(await context.auth.listUsers()).users]).toEqual([]);
  });
});

it('does not expose sendPush', async () => {
  expect((await http.post('sendPush', {})).status).toBe(404);
});
