import type { Report, ReportVote } from '@darbak/core/api/reports';
import type { Context } from '../context';
import { hashCaller, type Caller } from '../http/caller';
import { Refusal } from '../refusal';
import { AUTHOR_HASH_SCOPE, getAuthorsCollection, getReportsCollection, toReport } from './report-documents';
import { countVote } from './vote-count';

/** One vote per `identityHash` and per `addressHash`, and none for the author's. Returns null when it ends the report. */
export async function submitReportVote(
  context: Context,
  caller: Caller,
  { reportId, vote }: { reportId: string; vote: ReportVote },
): Promise<Report | null> {
  const { firestore } = context;
  const reportReference = getReportsCollection(context).doc(reportId);
  const voter = hashCaller(context, caller, AUTHOR_HASH_SCOPE);
  const { identityHash, addressHash } = hashCaller(context, caller, `reportVote/${reportId}`);
  const voteReferences = [identityHash, addressHash].map((key) => firestore.doc(`reportVotes/${key}`));

  return firestore.runTransaction(async (transaction) => {
    const report = (await transaction.get(reportReference)).data();
    if (!report || report.expiresAt.toMillis() <= context.getNowMs()) {
      throw new Refusal('not_found', `No active report has reportId ${reportId}`);
    }
    const author = (await transaction.get(getAuthorsCollection(context).doc(reportId))).data();
    if (author?.identityHash === voter.identityHash) throw new Refusal('own_report', 'An author cannot vote');
    const [identityVote, addressVote] = await transaction.getAll(...voteReferences);
    if (identityVote.exists) throw new Refusal('already_voted', `This identity has voted on report ${reportId}`);
    if (addressVote.exists || author?.addressHash === voter.addressHash) {
      throw new Refusal('already_voted', `This network address already counts for report ${reportId}`, 'address');
    }

    for (const reference of voteReferences) transaction.create(reference, { vote, expiresAt: report.expiresAt });
    const countedReport = countVote(report, vote);
    if (countedReport) transaction.set(reportReference, countedReport);
    else transaction.delete(reportReference);
    return countedReport && toReport(countedReport);
  });
}
