import { randomUUID } from 'node:crypto';
import type { Context } from '../context';
import { hashCaller, type Caller } from '../http/caller';
import { Refusal } from '../refusal';
import { AUTHOR_HASH_SCOPE, getAuthorsCollection, getReportsCollection } from './report-documents';

/** All unlinked reports share one author, so that deleting an account cannot make its reports confirm each other. */
const UNLINKED_AUTHOR = { identityHash: 'deleted', addressHash: 'deleted' };

export async function withdrawReport(context: Context, caller: Caller, reportId: string): Promise<void> {
  const author = (await getAuthorsCollection(context).doc(reportId).get()).data();
  if (!author) throw new Refusal('not_found', `No report has reportId ${reportId}`);
  if (author.identityHash !== hashCaller(context, caller, AUTHOR_HASH_SCOPE).identityHash) {
    throw new Refusal('not_author', `Only the author can withdraw report ${reportId}`);
  }
  await getReportsCollection(context).doc(reportId).delete();
}

/** Leaves the caller's reports on the map for other drivers, with nothing that leads back to the caller. */
export async function unlinkReports(context: Context, caller: Caller): Promise<void> {
  const { identityHash } = hashCaller(context, caller, AUTHOR_HASH_SCOPE);
  const authors = await getAuthorsCollection(context).where('identityHash', '==', identityHash).get();
  for (const author of authors.docs) {
    await context.firestore.runTransaction(async (transaction) => {
      const report = await transaction.get(getReportsCollection(context).doc(author.id));
      if (report.exists) transaction.update(report.ref, { authorId: randomUUID() });
      transaction.update(author.ref, UNLINKED_AUTHOR);
    });
  }
}
