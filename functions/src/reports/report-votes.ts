import type { ReportVote } from '@darbak/core/api/reports';
import type { Context } from '../context';
import { hashCaller, type Caller } from '../http/caller';
import { Refusal } from '../refusal';
import { AUTHOR_HASH_SCOPE, getAuthorsCollection, getReportsCollection } from './report-documents';

const NET_DISMISSALS_TO_END = 2;

/** Each identity and each network address has one voice on a report, and writing the report uses it. */
export async function submitReportVote(
  context: Context,
  caller: Caller,
  { reportId, vote }: { reportId: string; vote: ReportVote },
): Promise<void> {
  const { firestore } = context;
  const reportReference = getReportsCollection(context).doc(reportId);
  const voter = hashCaller(context, caller, AUTHOR_HASH_SCOPE);
  const voteKeys = Object.values(hashCaller(context, caller, `reportVote/${reportId}`));
  const voteReferences = voteKeys.map((key) => firestore.doc(`reportVotes/${key}`));

  await firestore.runTransaction(async (transaction) => {
    const report = (await transaction.get(reportReference)).data();
    if (!report || report.expiresAt.toMillis() <= context.getNowMs()) {
      throw new Refusal('not_found', `No active report has reportId ${reportId}`);
    }
    const author = (await transaction.get(getAuthorsCollection(context).doc(reportId))).data();
    if (author?.identityHash === voter.identityHash) throw new Refusal('own_report', 'An author cannot vote');
    const earlierVotes = await transaction.getAll(...voteReferences);
    if (author?.addressHash === voter.addressHash || earlierVotes.some(({ exists }) => exists)) {
      throw new Refusal('already_voted', `This identity or network address already counts for report ${reportId}`);
    }

    for (const reference of voteReferences) transaction.create(reference, { vote, expiresAt: report.expiresAt });
    const confirmCount = report.confirmCount + (vote === 'confirm' ? 1 : 0);
    const dismissCount = report.dismissCount + (vote === 'dismiss' ? 1 : 0);
    if (dismissCount - confirmCount >= NET_DISMISSALS_TO_END) transaction.delete(reportReference);
    else transaction.update(reportReference, { confirmCount, dismissCount });
  });
}
