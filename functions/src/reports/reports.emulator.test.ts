import type { ReportVote } from '@darbak/core/api/reports';
import { movePoint } from '@darbak/core/geo';
import { HOUR_MS, MINUTE_MS, toIsoString } from '@darbak/core/time';
import { HOME, WORK } from '@dev/simulators/commute';
import { NIGHT_MS } from '@dev/times';
import {
  advanceMinutes,
  context,
  createDraft,
  createGuest,
  listDocuments,
  readRegionState,
  readSegment,
  SEGMENT_ID,
  storeClosures,
} from '@test/support/emulator';
import { range } from 'es-toolkit';
import type { Caller } from '../http/caller';
import { planRoutes } from '../routing/plan-routes';
import { withdrawReport } from './report-ownership';
import { submitReportVote } from './report-votes';
import { submitReport } from './submit-report';

const AUTHOR = createGuest();
const DRAFT = createDraft();

const sendVote = (vote: ReportVote, voter = createGuest()) =>
  submitReportVote(context, voter, { reportId: DRAFT.id, vote });

describe('expiry', () => {
  it.each([
    ['jam', 0, 1],
    ['accident', 0, 2],
    ['closure', 0, 6],
    ['closure', -2, 4],
    ['closure', 24, 6],
  ] as const)('of a %s observed %d h from now is in %d h', async (type, observedHours, expectedHours) => {
    const draft = createDraft({ type, observedAt: toIsoString(NIGHT_MS + observedHours * HOUR_MS) });
    expect((await submitReport(context, AUTHOR, draft)).expiresAt).toBe(
      toIsoString(NIGHT_MS + expectedHours * HOUR_MS),
    );
  });

  it.each([
    ['is 50 minutes slow', -70, 20],
    ['is 3 hours slow', -200, 20],
    ['is 3 hours fast', 160, 20],
    ['was set forward since', -20, 200],
  ])("of a jam observed 20 minutes ago is in 40 when the phone's clock %s", async (_, observedMinutes, ageMinutes) => {
    const observedAt = toIsoString(NIGHT_MS + observedMinutes * MINUTE_MS);
    const draft = createDraft({ type: 'jam', observedAt, ageS: ageMinutes * 60 });
    expect((await submitReport(context, AUTHOR, draft)).expiresAt).toBe(toIsoString(NIGHT_MS + 40 * MINUTE_MS));
  });
});

it('refuses a point in the sea', async () => {
  const draft = createDraft({ lat: 21.45, lng: 39.06 });
  await expect(submitReport(context, AUTHOR, draft)).rejects.toMatchObject({ code: 'no_road_nearby' });
});

it.each([
  ['on a road', {}, false],
  ['over 100 m from every road', movePoint(HOME, 0, 500), true],
])('sets isOffRoad for a report %s', async (_, point, expected) => {
  expect((await submitReport(context, AUTHOR, createDraft(point))).isOffRoad).toBe(expected);
});

it('refuses a report that arrives after its withdrawal', async () => {
  await withdrawReport(context, AUTHOR, { reportId: DRAFT.id, isPending: true });
  await expect(submitReport(context, AUTHOR, DRAFT)).rejects.toMatchObject({ code: 'report_expired' });
});

it('applies a new accident in a region with 2,000 closures', async () => {
  await storeClosures(2000);
  await submitReport(context, AUTHOR, createDraft({ type: 'accident' }));
  expect(await readSegment()).toEqual({ level: 'red', source: 'reported' });
});

describe('limits', () => {
  it('accept exactly 5 of 8 concurrent reports', async () => {
    const results = await Promise.allSettled(range(8).map(() => submitReport(context, AUTHOR, createDraft())));
    const codes = results.flatMap((result) => (result.status === 'rejected' ? result.reason.code : []));
    expect(codes).toEqual(['rate_limited', 'rate_limited', 'rate_limited']);
  });

  it('free one report when the oldest is an hour old', async () => {
    for (let count = 0; count < 5; count++) {
      await submitReport(context, AUTHOR, createDraft());
      advanceMinutes(12);
    }
    await submitReport(context, AUTHOR, createDraft());
    await expect(submitReport(context, AUTHOR, createDraft())).rejects.toMatchObject({ code: 'rate_limited' });
  });

  it('refuse the 301st report of one network address', async () => {
    const submitAsNewGuest = () => submitReport(context, createGuest('carrier'), createDraft());
    for (let count = 0; count < 300; count++) await submitAsNewGuest();
    await expect(submitAsNewGuest()).rejects.toMatchObject({ code: 'rate_limited', scope: 'address' });
  });
});

describe('with one closure report', () => {
  beforeEach(() => submitReport(context, AUTHOR, DRAFT));

  it('a retry returns the stored report', async () => {
    advanceMinutes(1);
    expect(await submitReport(context, AUTHOR, DRAFT)).toMatchObject({ createdAt: toIsoString(NIGHT_MS) });
  });

  it('another author cannot reuse its id', async () => {
    await expect(submitReport(context, createGuest(), DRAFT)).rejects.toMatchObject({ code: 'id_conflict' });
  });

  it("the same author's next report has another authorId", async () => {
    await submitReport(context, AUTHOR, createDraft());
    const [first, second] = await listDocuments('reports');
    expect(first.authorId).not.toBe(second.authorId);
  });

  it('its author can withdraw it', async () => {
    await withdrawReport(context, AUTHOR, { reportId: DRAFT.id });
    expect(await listDocuments('reports')).toEqual([]);
  });

  it('nobody else can withdraw it', async () => {
    await expect(withdrawReport(context, createGuest(), { reportId: DRAFT.id })).rejects.toMatchObject({
      code: 'not_author',
    });
  });

  it('a confirmation turns the road grey', async () => {
    await sendVote('confirm');
    expect(await readSegment()).toEqual({ level: 'grey', source: 'reported' });
  });

  it('a vote returns the report with its new counts', async () => {
    expect(await sendVote('dismiss')).toMatchObject({ confirmCount: 0, dismissCount: 1 });
  });

  it('a confirmation moves the route off the road', async () => {
    await sendVote('confirm');
    const [route] = planRoutes(await readRegionState(), { origin: HOME, destination: WORK }).routes;
    expect(route.spans.map(({ segmentId }) => segmentId)).not.toContain(SEGMENT_ID);
  });

  it.each([
    ['an independent driver', createGuest(), 'grey'],
    ['a new guest on the same address', createGuest(AUTHOR.address), 'green'],
  ])('a second report by %s leaves the expected level', async (_, reporter, level) => {
    await submitReport(context, reporter, createDraft());
    expect(await readSegment()).toMatchObject({ level });
  });

  it.each<[ReportVote[], number]>([
    [['dismiss', 'dismiss'], 0],
    [['dismiss', 'confirm', 'dismiss'], 1],
  ])('the votes %j leave %d reports', async (votes, expectedCount) => {
    for (const vote of votes) await sendVote(vote);
    expect(await listDocuments('reports')).toHaveLength(expectedCount);
  });

  it.each<[string, (voter: Caller) => Caller, object]>([
    ['the same identity', (voter) => ({ ...voter, address: 'other' }), { code: 'already_voted', scope: undefined }],
    ['the same address', (voter) => createGuest(voter.address), { code: 'already_voted', scope: 'address' }],
    ["the author's address", () => createGuest(AUTHOR.address), { code: 'already_voted', scope: 'address' }],
    ['the author', () => AUTHOR, { code: 'own_report' }],
  ])('a further vote from %s is refused', async (_, getNextVoter, refusal) => {
    const voter = createGuest();
    await sendVote('confirm', voter);
    await expect(sendVote('confirm', getNextVoter(voter))).rejects.toMatchObject(refusal);
  });
});

it.each([
  [0, 'red'],
  [180, 'green'],
])('an accident reported at %d° to the direction of a carriageway leaves it %s', async (angleDeg, level) => {
  await submitReport(
    context,
    AUTHOR,
    createDraft({ type: 'accident', headingDeg: (DRAFT.headingDeg! + angleDeg) % 360 }),
  );
  expect(await readSegment()).toMatchObject({ level });
});
