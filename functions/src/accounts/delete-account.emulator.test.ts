import { createUser } from '@dev/backend/emulator-data';
import { TEST_LOGIN } from '@dev/test-login';
import { context, createDraft, createGuest, listDocuments, readSegment } from '@test/support/emulator';
import type { Caller } from '../http/caller';
import { submitReportVote } from '../reports/report-votes';
import { submitReport } from '../reports/submit-report';
import { deleteAccount } from './delete-account';

const ADDRESS = '192.0.2.1';
const CLOSURE = createDraft();
let userId: string;

beforeEach(async () => {
  const { uid, idToken } = await createUser(TEST_LOGIN);
  const user: Caller = { identity: `user:${uid}`, address: ADDRESS, token: await context.auth.verifyIdToken(idToken) };
  userId = uid;
  await submitReport(context, user, CLOSURE);
  await deleteAccount(context, user);
});

it("refuses a confirmation from the deleted author's address", async () => {
  const vote = submitReportVote(context, createGuest(ADDRESS), { reportId: CLOSURE.id, vote: 'confirm' });
  await expect(vote).rejects.toMatchObject({ code: 'already_voted' });
});

it("leaves the road open after a second closure from the deleted author's address", async () => {
  await submitReport(context, createGuest(ADDRESS), createDraft());
  expect(await readSegment()).toMatchObject({ level: 'green' });
});

it("removes the author's identityHash", async () => {
  expect(await listDocuments('reportAuthors')).toMatchObject([{ identityHash: 'deleted' }]);
});

it('marks the uid as deleted for the rules', async () => {
  expect((await context.firestore.doc(`deletedUsers/${userId}`).get()).exists).toBe(true);
});
