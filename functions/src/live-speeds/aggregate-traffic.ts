import { listRegionCities, REGION_IDS, type RegionId } from '@darbak/core/cities';
import { MINUTE_MS } from '@darbak/core/time';
import { chunk } from 'es-toolkit';
import type { Context } from '../context';
import { findSegmentCity } from '../dataset/dataset';
import { readActiveReports } from '../reports/active-reports';
import { getReportsCollection } from '../reports/report-documents';
import { createSpeedModel } from '../speed-model/speed-model';
import { updateHistory } from './history-documents';
import type { StoredSample } from './plausibility';
import {
  addSample,
  estimateLiveSpeed,
  hasThroughTraffic,
  removeOldMeasurements,
  type SpeedHistory,
} from './segment-history';
import { writeSnapshot, type SnapshotEntry } from './snapshots';
import { getBatchesCollection, getHashPeriod, type SpeedBatch } from './speed-batches';

/** Bounds the memory of one run. Any further batches wait for the next run. */
const MAX_BATCHES_PER_RUN = 40_000;
const DELETES_PER_COMMIT = 500;
/** A car that was already past the obstacle when it was reported finishes the segment within this time. */
const CLOSURE_CLEARING_MS = MINUTE_MS;

async function publishLiveSpeeds(context: Context, region: RegionId, history: SpeedHistory): Promise<void> {
  const dataset = context.getDataset();
  const typicalSpeeds = createSpeedModel(dataset, region, context.getNowMs());
  const entries = [...history].flatMap(([segmentId, measurements]): SnapshotEntry[] => {
    const liveSpeed = estimateLiveSpeed(measurements, typicalSpeeds.getSegmentSpeed(segmentId).currentSpeed);
    return liveSpeed ? [[segmentId, liveSpeed]] : [];
  });
  for (const city of listRegionCities(region)) {
    const cityEntries = entries.filter(([segmentId]) => findSegmentCity(dataset.manifest, segmentId) === city);
    await writeSnapshot(context, city, cityEntries);
  }
}

async function endReopenedClosures(context: Context, region: RegionId, history: SpeedHistory): Promise<void> {
  if (history.size === 0) return;
  for (const { id, type, segmentIds, createdAt } of await readActiveReports(context, region)) {
    const sinceMs = createdAt.toMillis() + CLOSURE_CLEARING_MS;
    const isOpen = segmentIds.some((segmentId) => hasThroughTraffic(history.get(segmentId) ?? [], sinceMs));
    if (type === 'closure' && isOpen) await getReportsCollection(context).doc(id).delete();
  }
}

async function aggregateRegion(context: Context, region: RegionId, batches: SpeedBatch[]): Promise<void> {
  const history = await updateHistory(context, region, (storedHistory) => {
    for (const batch of batches) {
      const samples: StoredSample[] = JSON.parse(batch.samplesJson);
      for (const sample of samples) addSample(storedHistory, batch, sample);
    }
    removeOldMeasurements(storedHistory, context.getNowMs());
  });
  await publishLiveSpeeds(context, region, history);
  await endReopenedClosures(context, region, history);
}

/** Turns the waiting samples into each city's snapshot, then deletes them. Running twice on a sample changes nothing. */
export async function aggregateTraffic(context: Context): Promise<void> {
  const { datasetVersion } = context.getDataset().manifest;
  const hashPeriod = getHashPeriod(context.getNowMs());
  const { docs } = await getBatchesCollection(context).limit(MAX_BATCHES_PER_RUN).get();
  const batches = docs
    .map((document) => document.data())
    .filter((batch) => batch.datasetVersion === datasetVersion && batch.hashPeriod === hashPeriod);

  for (const region of REGION_IDS) {
    const regionBatches = batches.filter((batch) => batch.region === region);
    await aggregateRegion(context, region, regionBatches);
  }

  await Promise.all(
    chunk(docs, DELETES_PER_COMMIT).map((documents) => {
      const deletes = context.firestore.batch();
      for (const document of documents) deletes.delete(document.ref);
      return deletes.commit();
    }),
  );
}
