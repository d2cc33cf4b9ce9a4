import type { RegionId } from '@darbak/core/cities';
import { floorToMinute } from '@darbak/core/time';
import { memoize, withTimeout } from 'es-toolkit';
import { logger } from 'firebase-functions/v2';
import type { Context } from '../context';
import { readProfiles } from '../live-speeds/profiles/profile-documents';
import { readLiveSpeeds } from '../live-speeds/snapshots';
import { readIncidents } from '../reports/incidents';
import { addAccidentQueues } from '../speed-model/accident-queues';
import { NO_OBSERVATIONS, type Observations } from '../speed-model/observations';

type Reader = (context: Context, region: RegionId) => Promise<Partial<Observations>>;

interface RegionEntry {
  observations: Observations;
  /** The refresh whose result `observations` holds for each reader, so that a slow read cannot replace a later one. */
  refreshIds: Map<Reader, number>;
  refresh?: { startedAtMs: number; settled: Promise<unknown> };
}

/** Leaves a new instance time to start and to load its dataset within the app's timeout of 8 s. */
const MAX_WAIT_MS = 1500;

async function readIncidentsWithQueues(context: Context, region: RegionId): Promise<Partial<Observations>> {
  const { incidentsByEdge, incidentsBySegment } = await readIncidents(context, region);
  return {
    incidentsByEdge,
    incidentsBySegment: addAccidentQueues(context.getDataset(), region, context.getNowMs(), incidentsBySegment),
  };
}

const READERS: Reader[] = [
  readIncidentsWithQueues,
  async (context, region) => ({ liveSpeedsBySegment: await readLiveSpeeds(context, region) }),
  async (context, region) => ({ profiles: await readProfiles(context, region) }),
];

export async function readObservations(context: Context, region: RegionId): Promise<Observations> {
  return Object.assign({}, ...(await Promise.all(READERS.map((read) => read(context, region)))));
}

/** Reads each region's observations once a minute, however many requests need them. */
export class ObservationCache {
  private refreshCount = 0;
  private readonly getEntry = memoize((_region: RegionId): RegionEntry => ({
    observations: NO_OBSERVATIONS,
    refreshIds: new Map(),
  }));

  constructor(private readonly context: Context) {}

  /**
   * Waits at most `MAX_WAIT_MS` from the start of a read. A slower read serves later requests, and meanwhile the
   * previous observations stay in use. Those expire by themselves, leaving typical speeds.
   */
  async getObservations(region: RegionId, maxAgeMs = Infinity): Promise<Observations> {
    const nowMs = this.context.getNowMs();
    const entry = this.getEntry(region);
    const startedAtMs = entry.refresh?.startedAtMs ?? 0;
    if (floorToMinute(startedAtMs) !== floorToMinute(nowMs) || nowMs - startedAtMs > maxAgeMs) {
      entry.refresh = { startedAtMs: nowMs, settled: this.refreshEntry(entry, region) };
    }
    await entry.refresh?.settled;
    return entry.observations;
  }

  private refreshEntry(entry: RegionEntry, region: RegionId): Promise<unknown> {
    const refreshId = ++this.refreshCount;
    const reads = READERS.map(async (read) => {
      const part = await read(this.context, region);
      if (refreshId < (entry.refreshIds.get(read) ?? 0)) return;
      entry.refreshIds.set(read, refreshId);
      entry.observations = { ...entry.observations, ...part };
    });
    const logFailure = (error: unknown): void => logger.error(`Cannot read the observations of ${region}`, error);
    return withTimeout(() => Promise.all(reads.map((read) => read.catch(logFailure))), MAX_WAIT_MS).catch(logFailure);
  }
}
