import { listRegionCities, type CityId, type RegionId } from '@darbak/core/cities';
import { MINUTE_MS } from '@darbak/core/time';
import { Timestamp, type DocumentReference, type DocumentSnapshot } from 'firebase-admin/firestore';
import type { Context } from '../context';
import type { LiveSpeed } from '../speed-model/observations';
import { packValue, unpackValue } from './packing';

export type SnapshotEntry = [segmentId: number, liveSpeed: LiveSpeed];

/** An older snapshot means that aggregation has stopped, and is not shown as live. */
const MAX_SNAPSHOT_AGE_MS = 3 * MINUTE_MS;

function getSnapshotReference({ firestore }: Context, city: CityId): DocumentReference {
  return firestore.doc(`trafficSnapshots/${city}`);
}

export async function writeSnapshot(context: Context, city: CityId, entries: SnapshotEntry[]): Promise<void> {
  await getSnapshotReference(context, city).set({
    datasetVersion: context.getDataset().manifest.datasetVersion,
    createdAt: Timestamp.fromMillis(context.getNowMs()),
    entries: packValue(entries),
  });
}

export async function readLiveSpeeds(context: Context, region: RegionId): Promise<Map<number, LiveSpeed>> {
  const isCurrent = (snapshot: DocumentSnapshot): boolean =>
    snapshot.get('datasetVersion') === context.getDataset().manifest.datasetVersion &&
    Math.abs(context.getNowMs() - snapshot.get('createdAt').toMillis()) <= MAX_SNAPSHOT_AGE_MS;

  const references = listRegionCities(region).map((city) => getSnapshotReference(context, city));
  const snapshots = await context.firestore.getAll(...references);
  return new Map(
    snapshots.filter(isCurrent).flatMap((snapshot) => unpackValue<SnapshotEntry[]>(snapshot.get('entries'))),
  );
}
