import { randomUUID } from 'node:crypto';
import { HOUR_MS, toIsoString } from '@darbak/core/time';
import { create } from 'axios';
import { z } from 'zod';
import { FUNCTIONS_URL } from '@dev/addresses';
import { setBackendNowMs } from '@dev/backend/clock';
import { createUser } from '@dev/backend/emulator-data';
import { HOME, WORK } from '@dev/simulators/commute';
import { TEST_LOGIN } from '@dev/test-login';
import { NIGHT_MS } from '@dev/times';
import { COMMUTE, createDraft, SEGMENT_ID } from './support/emulator';
import version1Responses from './support/responses-v1.json';

const http = create({ baseURL: FUNCTIONS_URL, validateStatus: null });
const { datasetVersion, polyline } = COMMUTE;
const departAt = toIsoString(NIGHT_MS + 3 * HOUR_MS);
const observedAt = toIsoString(NIGHT_MS);

function createGuestHeaders(): Record<string, string> {
  return { 'X-Guest-Id': randomUUID() };
}

/** The fixture holds the JSON Schema by which version 1 of the app accepts each response, so it never changes. */
async function expectAccepted(name: keyof typeof version1Responses, request: object, headers = createGuestHeaders()) {
  const isGet = name === 'traffic' || name === 'getTrafficGeometry';
  const { status, data } = await (isGet ? http.get(name, { params: request }) : http.post(name, request, { headers }));
  const { error } = z.fromJSONSchema(version1Responses[name]).safeParse(data);
  expect({ status, issues: error?.issues }).toEqual({ status: 200, issues: undefined });
}

beforeEach(() => setBackendNowMs(NIGHT_MS));

it.each<[keyof typeof version1Responses, object]>([
  ['traffic', { city: 'riyadh' }],
  ['getTrafficGeometry', { city: 'riyadh', datasetVersion }],
  ['weather', { city: 'jeddah' }],
  ['weather', HOME],
  ['search', { ...HOME, query: 'بنزين' }],
  ['search', { ...HOME, query: 'مطار' }],
  ['search', { ...HOME, query: '24.7136, 46.6753' }],
  ['search', { ...HOME, category: 'other', offset: 20 }],
  ['route', { origin: HOME, destination: WORK }],
  ['route', { origin: HOME, destination: WORK, headingDeg: 90, hasNewReports: true }],
  ['route', { origin: HOME, destination: WORK, departAt, preferredPolyline: polyline }],
  ['getRouteStatuses', { polylines: [polyline], departAt }],
  ['submitReport', createDraft({ note: 'حفريات', observedAt })],
  ['submitSpeedSamples', { datasetVersion, samples: [{ segmentId: SEGMENT_ID, speedKmh: 20, observedAt }] }],
])('answers %s request %# as version 1 expects', (name, request) => expectAccepted(name, request));

describe('with a report', () => {
  const draft = createDraft();
  const authorHeaders = createGuestHeaders();
  beforeEach(() => http.post('submitReport', draft, { headers: authorHeaders }));

  it('answers submitReportVote as version 1 expects', () =>
    expectAccepted('submitReportVote', { reportId: draft.id, vote: 'confirm' }));

  it('answers deleteReport as version 1 expects', () =>
    expectAccepted('deleteReport', { reportId: draft.id }, authorHeaders));
});

it('answers deleteAccount as version 1 expects', async () => {
  const { idToken } = await createUser(TEST_LOGIN);
  await expectAccepted('deleteAccount', {}, { Authorization: `Bearer ${idToken}` });
});
