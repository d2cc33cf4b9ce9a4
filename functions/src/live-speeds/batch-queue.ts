import { randomUUID } from 'node:crypto';
import type { RegionId } from '@darbak/core/cities';
import { chunk, sample } from 'es-toolkit';
import {
  FieldPath,
  type CollectionReference,
  type DocumentReference,
  type QueryDocumentSnapshot,
  type Timestamp,
} from 'firebase-admin/firestore';
import type { Context } from '../context';
import type { Contributor } from '../http/caller';

export interface SpeedBatch extends Contributor {
  datasetVersion: string;
  region: RegionId;
  hashPeriod: number;
  /** `StoredSample[]` as JSON, which Firestore stores and decodes several times faster than nested maps. */
  samplesJson: string;
  expiresAt: Timestamp;
}

/**
 * The first characters of document ids. Firestore takes about 500 writes a second to one range of sequential keys, in
 * ids or in an index. These are evenly spaced over the alphabet of version 1's random ids, so those are read too.
 */
const SHARD_PREFIXES = [...'048CGKOSWaeimquy'];
const DELETES_PER_COMMIT = 500;

function getBatchesCollection({ firestore }: Context): CollectionReference<SpeedBatch> {
  return firestore.collection('speedSamples') as CollectionReference<SpeedBatch>;
}

/** Within a shard, a newer batch has a lower id. */
export function createBatchReference(context: Context): DocumentReference<SpeedBatch> {
  const invertedTime = Number.MAX_SAFE_INTEGER - context.getNowMs();
  return getBatchesCollection(context).doc(`${sample(SHARD_PREFIXES)}-${invertedTime}-${randomUUID()}`);
}

/** Reads an equal part of `maxCount` from each shard. Older batches wait until a run has capacity to spare. */
export async function readNewestBatches(
  context: Context,
  maxCount: number,
): Promise<QueryDocumentSnapshot<SpeedBatch>[]> {
  const query = getBatchesCollection(context)
    .orderBy(FieldPath.documentId())
    .limit(Math.ceil(maxCount / SHARD_PREFIXES.length));
  const shards = await Promise.all(
    SHARD_PREFIXES.map((prefix, index) =>
      query
        .startAt(prefix)
        .endBefore(SHARD_PREFIXES[index + 1] ?? '~')
        .get(),
    ),
  );
  return shards.flatMap(({ docs }) => docs);
}

export async function deleteBatches(context: Context, documents: QueryDocumentSnapshot[]): Promise<void> {
  await Promise.all(
    chunk(documents, DELETES_PER_COMMIT).map((part) => {
      const deletes = context.firestore.batch();
      for (const document of part) deletes.delete(document.ref);
      return deletes.commit();
    }),
  );
}
