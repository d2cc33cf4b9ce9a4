import { countBy, uniq } from 'es-toolkit';
import type { Context } from '../context';
import type { Contributor } from '../http/caller';
import type { ActiveReport } from './active-reports';
import { getAuthorsCollection } from './report-documents';

type Author = Contributor & { reportId: string };

/** Returns the `authors` for which `areIndependent` holds with some other one. It counts hashes to run in linear time. */
export function listCorroboratedAuthors<Item extends Contributor>(authors: Item[]): Item[] {
  const getPairKey = ({ identityHash, addressHash }: Contributor): string => `${identityHash}/${addressHash}`;
  const identityCounts = countBy(authors, ({ identityHash }) => identityHash);
  const addressCounts = countBy(authors, ({ addressHash }) => addressHash);
  const pairCounts = countBy(authors, getPairKey);
  return authors.filter((author) => {
    const dependentCount =
      identityCounts[author.identityHash] + addressCounts[author.addressHash] - pairCounts[getPairKey(author)];
    return dependentCount < authors.length;
  });
}

/** Returns the ids of the closures that share a road with a closure by an independent author. */
export async function findCorroboratedClosures(
  context: Context,
  reportsByRoad: ActiveReport[][],
): Promise<Set<string>> {
  const closureIdsByRoad = reportsByRoad
    .map((reports) => reports.filter(({ type }) => type === 'closure').map(({ id }) => id))
    .filter((closureIds) => closureIds.length > 1);
  if (closureIdsByRoad.length === 0) return new Set();

  const references = uniq(closureIdsByRoad.flat()).map((id) => getAuthorsCollection(context).doc(id));
  const authorsByReportId = new Map<string, Author>();
  for (const snapshot of await context.firestore.getAll(...references)) {
    if (snapshot.exists) {
      authorsByReportId.set(snapshot.id, { ...(snapshot.data() as Contributor), reportId: snapshot.id });
    }
  }
  const authorsByRoad = closureIdsByRoad.map((ids) => ids.flatMap((id) => authorsByReportId.get(id) ?? []));
  return new Set(authorsByRoad.flatMap(listCorroboratedAuthors).map(({ reportId }) => reportId));
}
