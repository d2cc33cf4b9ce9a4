import { REGION_IDS, type RegionId } from '@darbak/core/cities';
import type { Context } from '../context';
import { readActiveReports } from '../reports/active-reports';
import { FORECAST_MAX_AGE_MS } from '../speed-model/forecast';
import { TypicalSpeeds } from '../speed-model/typical-speeds';
import { deleteBatches, readNewestBatches, type SpeedBatch } from './batch-queue';
import { readHistory, writeHistory } from './history-documents';
import { applyUploads, type Upload } from './live-traffic';
import { readProfiles } from './profiles/profile-documents';
import { learnSpeeds } from './profiles/slot-documents';
import { endReopenedClosures } from './reopened-closures';
import { readLiveSpeeds, writeLiveSpeeds } from './snapshots';
import { getHashPeriod } from './speed-batches';

/** Bounds the memory and the duration of one run. */
export const MAX_BATCHES_PER_RUN = 40_000;

async function aggregateRegion(context: Context, region: RegionId, batches: SpeedBatch[]): Promise<void> {
  const [history, liveSpeeds, profiles] = await Promise.all([
    readHistory(context, region),
    readLiveSpeeds(context, region, FORECAST_MAX_AGE_MS),
    readProfiles(context, region),
  ]);
  const nowMs = context.getNowMs();
  const segments = context.getDataset().getSegments(region);
  const typicalSpeeds = new TypicalSpeeds(segments, region, nowMs, profiles);
  const uploads = batches.map((batch): Upload => ({ contributor: batch, samples: JSON.parse(batch.samplesJson) }));
  const renewedSpeeds = applyUploads({ history, liveSpeeds }, uploads, typicalSpeeds, nowMs);

  await writeLiveSpeeds(context, region, liveSpeeds);
  await writeHistory(context, region, history);

  const reports = history.size > 0 ? await readActiveReports(context, region) : [];
  await endReopenedClosures(context, segments, reports, history);
  // A reported jam may be the daily one, so it is learned. The profile's median ignores it if it is not.
  const blockedSegmentIds = reports
    .filter(({ type }) => type === 'accident' || type === 'closure')
    .flatMap(({ segmentIds }) => segmentIds);
  for (const segmentId of blockedSegmentIds) renewedSpeeds.delete(segmentId);
  await learnSpeeds(context, region, renewedSpeeds);
}

/** Turns the newest waiting batches into live speeds and profiles, then deletes them. */
export async function aggregateTraffic(context: Context, maxBatchCount = MAX_BATCHES_PER_RUN): Promise<void> {
  const { datasetVersion } = context.getDataset().manifest;
  const hashPeriod = getHashPeriod(context.getNowMs());
  const documents = await readNewestBatches(context, maxBatchCount);
  const batches = documents
    .map((document) => document.data())
    .filter((batch) => batch.datasetVersion === datasetVersion && batch.hashPeriod === hashPeriod);

  for (const region of REGION_IDS) {
    const regionBatches = batches.filter((batch) => batch.region === region);
    await aggregateRegion(context, region, regionBatches);
  }
  await deleteBatches(context, documents);
}
