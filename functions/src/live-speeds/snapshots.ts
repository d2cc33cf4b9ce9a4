import { listRegionCities, type CityId, type RegionId } from '@darbak/core/cities';
import { MINUTE_MS } from '@darbak/core/time';
import { Timestamp, type DocumentReference, type DocumentSnapshot } from 'firebase-admin/firestore';
import type { Context } from '../context';
import { findSegmentCity } from '../dataset/dataset';
import type { LiveSpeed } from '../speed-model/observations';
import { packValue, unpackValue } from './packing';

type SnapshotEntry = [segmentId: number, liveSpeed: LiveSpeed];

/** An older snapshot means that aggregation has stopped, so no later car could correct it. It is not shown. */
const MAX_SHOWN_AGE_MS = 3 * MINUTE_MS;

function getSnapshotReference({ firestore }: Context, city: CityId): DocumentReference {
  return firestore.doc(`trafficSnapshots/${city}`);
}

export async function writeLiveSpeeds(
  context: Context,
  region: RegionId,
  liveSpeeds: Map<number, LiveSpeed>,
): Promise<void> {
  const { manifest } = context.getDataset();
  for (const city of listRegionCities(region)) {
    await getSnapshotReference(context, city).set({
      datasetVersion: manifest.datasetVersion,
      createdAt: Timestamp.fromMillis(context.getNowMs()),
      entries: packValue([...liveSpeeds].filter(([segmentId]) => findSegmentCity(manifest, segmentId) === city)),
    });
  }
}

export async function readLiveSpeeds(
  context: Context,
  region: RegionId,
  maxAgeMs = MAX_SHOWN_AGE_MS,
): Promise<Map<number, LiveSpeed>> {
  const isCurrent = (snapshot: DocumentSnapshot): boolean =>
    snapshot.get('datasetVersion') === context.getDataset().manifest.datasetVersion &&
    Math.abs(context.getNowMs() - snapshot.get('createdAt').toMillis()) <= maxAgeMs;

  const references = listRegionCities(region).map((city) => getSnapshotReference(context, city));
  const snapshots = await context.firestore.getAll(...references);
  return new Map(
    snapshots.filter(isCurrent).flatMap((snapshot) => unpackValue<SnapshotEntry[]>(snapshot.get('entries'))),
  );
}
