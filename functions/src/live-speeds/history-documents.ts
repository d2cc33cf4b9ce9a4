import type { RegionId } from '@darbak/core/cities';
import { chunk } from 'es-toolkit';
import { Timestamp, type CollectionReference } from 'firebase-admin/firestore';
import type { Context } from '../context';
import { LIVE_MAX_AGE_MS } from '../speed-model/forecast';
import { packValue, unpackValue } from './packing';
import { KEPT_MEASUREMENT_COUNT, type Measurement, type SpeedHistory } from './segment-history';
import { getHashPeriod } from './speed-batches';

type HistoryEntry = [segmentId: number, measurements: Measurement[]];

/** A packed measurement takes about 25 bytes, so a document takes under 60% of Firestore's limit of 1 MiB. */
const SEGMENTS_PER_DOCUMENT = 24_000 / KEPT_MEASUREMENT_COUNT;

function getHistoryCollection({ firestore }: Context): CollectionReference {
  return firestore.collection('speedHistory');
}

/** Segment ids and contributor hashes can be compared only within one generation. */
function getGeneration(context: Context): string {
  return `${context.getDataset().manifest.datasetVersion}/${getHashPeriod(context.getNowMs())}`;
}

export async function readHistory(context: Context, region: RegionId): Promise<SpeedHistory> {
  const generation = getGeneration(context);
  const { docs } = await getHistoryCollection(context).where('region', '==', region).get();
  return new Map(
    docs
      .filter((document) => document.get('generation') === generation)
      .flatMap((document) => unpackValue<HistoryEntry[]>(document.get('entries'))),
  );
}

export async function writeHistory(context: Context, region: RegionId, history: SpeedHistory): Promise<void> {
  const collection = getHistoryCollection(context);
  const generation = getGeneration(context);
  const expiresAt = Timestamp.fromMillis(context.getNowMs() + LIVE_MAX_AGE_MS);
  const parts = chunk([...history], SEGMENTS_PER_DOCUMENT);
  const { docs } = await collection.where('region', '==', region).select('partIndex').get();

  const batch = context.firestore.batch();
  for (const document of docs) if (document.get('partIndex') >= parts.length) batch.delete(document.ref);
  parts.forEach((entries, partIndex) => {
    const fields = { region, partIndex, generation, entries: packValue(entries), expiresAt };
    batch.set(collection.doc(`${region}-${partIndex}`), fields);
  });
  await batch.commit();
}
