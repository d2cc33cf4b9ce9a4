import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@darbak/core/time';
import { Timestamp } from 'firebase-admin/firestore';
import type { Context } from '../context';
import { hashCaller, type Caller } from '../http/caller';
import { consumeRateLimits } from '../http/rate-limit';
import { Refusal } from '../refusal';
import { AUTHOR_HASH_SCOPE, getAuthorsCollection, getReportsCollection } from './report-documents';
import { getReportLimits } from './report-limits';

/** All unlinked reports share one identity, so that deleting an account cannot make its reports confirm each other. */
const UNLINKED_IDENTITY_HASH = 'deleted';
/** Far longer than a request can be in transit. */
const PENDING_WITHDRAWAL_LIFETIME_MS = HOUR_MS;

/** With `isPending`, an unknown `reportId` gets an author document, which makes `submitReport` refuse that id. */
export async function withdrawReport(
  context: Context,
  caller: Caller,
  { reportId, isPending }: { reportId: string; isPending?: boolean },
): Promise<void> {
  const callerHashes = hashCaller(context, caller, AUTHOR_HASH_SCOPE);
  const authorReference = getAuthorsCollection(context).doc(reportId);

  await context.firestore.runTransaction(async (transaction) => {
    const author = (await transaction.get(authorReference)).data();
    if (author) {
      if (author.identityHash !== callerHashes.identityHash) {
        throw new Refusal('not_author', `Only the author can withdraw report ${reportId}`);
      }
      transaction.delete(getReportsCollection(context).doc(reportId));
      return;
    }

    if (!isPending) throw new Refusal('not_found', `No report has reportId ${reportId}`);
    await consumeRateLimits(context, transaction, [getReportLimits(context, caller).addressLimit]);
    const expiresAt = Timestamp.fromMillis(context.getNowMs() + PENDING_WITHDRAWAL_LIFETIME_MS);
    transaction.create(authorReference, { ...callerHashes, expiresAt });
  });
}

/**
 * Removes the caller's identity from their reports, which stay on the map. `addressHash` stays until each report
 * expires, because without it the author could confirm their own report as a guest.
 */
export async function unlinkReports(context: Context, caller: Caller): Promise<void> {
  const { identityHash } = hashCaller(context, caller, AUTHOR_HASH_SCOPE);
  const authors = await getAuthorsCollection(context).where('identityHash', '==', identityHash).get();
  for (const author of authors.docs) {
    await context.firestore.runTransaction(async (transaction) => {
      const report = await transaction.get(getReportsCollection(context).doc(author.id));
      if (report.exists) transaction.update(report.ref, { authorId: randomUUID() });
      transaction.update(author.ref, { identityHash: UNLINKED_IDENTITY_HASH });
    });
  }
}
