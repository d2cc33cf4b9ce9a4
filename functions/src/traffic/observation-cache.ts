import type { RegionId } from '@darbak/core/cities';
import { floorToMinute, SECOND_MS } from '@darbak/core/time';
import { withTimeout } from 'es-toolkit';
import { logger } from 'firebase-functions/v2';
import type { Context } from '../context';
import { readLiveSpeeds } from '../live-speeds/snapshots';
import { readIncidents } from '../reports/incidents';
import { NO_OBSERVATIONS, type Observations } from '../speed-model/observations';

/** Leaves time to answer within the app's timeout of 8 s. */
const READ_TIMEOUT_MS = 5 * SECOND_MS;

export async function readObservations(context: Context, region: RegionId): Promise<Observations> {
  const [incidents, liveSpeedsBySegment] = await Promise.all([
    readIncidents(context, region),
    readLiveSpeeds(context, region),
  ]);
  return { ...incidents, liveSpeedsBySegment };
}

/** Reads each region's observations once a minute, however many requests need them. */
export class ObservationCache {
  private readonly entries = new Map<RegionId, { readAtMs: number; observations: Promise<Observations> }>();

  constructor(private readonly context: Context) {}

  /** If Firestore fails, the previous observations stay in use. They expire by themselves, leaving typical speeds. */
  getObservations(region: RegionId, maxAgeMs = Infinity): Promise<Observations> {
    const nowMs = this.context.getNowMs();
    const entry = this.entries.get(region);
    if (entry && floorToMinute(entry.readAtMs) === floorToMinute(nowMs) && nowMs - entry.readAtMs <= maxAgeMs) {
      return entry.observations;
    }

    const observations = withTimeout(() => readObservations(this.context, region), READ_TIMEOUT_MS).catch((error) => {
      logger.error(`Cannot read the observations of ${region}`, error);
      return entry?.observations ?? NO_OBSERVATIONS;
    });
    this.entries.set(region, { readAtMs: nowMs, observations });
    return observations;
  }
}
