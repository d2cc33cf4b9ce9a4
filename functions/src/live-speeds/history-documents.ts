import type { RegionId } from '@darbak/core/cities';
import { chunk } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import type { Context } from '../context';
import { LIVE_MAX_AGE_MS } from '../speed-model/speed-model';
import { packValue, unpackValue } from './packing';
import type { Measurement, SpeedHistory } from './segment-history';
import { getHashPeriod } from './speed-batches';

type HistoryEntry = [segmentId: number, measurements: Measurement[]];

/** Keeps each document far below Firestore's limit of 1 MiB. */
const SEGMENTS_PER_DOCUMENT = 8000;

/** Segment ids and contributor hashes can be compared only within one generation. */
function getGeneration(context: Context): string {
  return `${context.getDataset().manifest.datasetVersion}/${getHashPeriod(context.getNowMs())}`;
}

/** Loads the history of `region`, lets `update` change it, and stores it again. */
export async function updateHistory(
  context: Context,
  region: RegionId,
  update: (history: SpeedHistory) => void,
): Promise<SpeedHistory> {
  const collection = context.firestore.collection('speedHistory');
  const generation = getGeneration(context);
  const { docs } = await collection.where('region', '==', region).get();
  const history: SpeedHistory = new Map(
    docs
      .filter((document) => document.get('generation') === generation)
      .flatMap((document) => unpackValue<HistoryEntry[]>(document.get('entries'))),
  );
  update(history);

  const expiresAt = Timestamp.fromMillis(context.getNowMs() + LIVE_MAX_AGE_MS);
  const parts = chunk([...history], SEGMENTS_PER_DOCUMENT);
  const batch = context.firestore.batch();
  for (const document of docs) if (document.get('partIndex') >= parts.length) batch.delete(document.ref);
  parts.forEach((entries, partIndex) => {
    const fields = { region, partIndex, generation, entries: packValue(entries), expiresAt };
    batch.set(collection.doc(`${region}-${partIndex}`), fields);
  });
  await batch.commit();
  return history;
}
