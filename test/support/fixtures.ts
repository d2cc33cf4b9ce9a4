import { randomUUID } from 'node:crypto';
import { REPORT_LIFETIMES_MS, type Report } from '@darbak/core/api/reports';
import type { Route } from '@darbak/core/api/route';
import { CITIES } from '@darbak/core/cities';
import type { LatLng } from '@darbak/core/geo';
import { toIsoString } from '@darbak/core/time';
import { isNotNil } from 'es-toolkit';
import { HOME, WORK } from '@dev/simulators/commute';
import { NIGHT_MS } from '@dev/times';
import { planRoutes } from '@functions/routing/plan-routes';
import { createRegionState } from '@functions/routing/region-state';
import { NO_OBSERVATIONS, type Observations } from '@functions/speed-model/observations';
import { sampleDataset } from './sample-dataset';

export function createReport(fields: Partial<Report> = {}): Report {
  const type = fields.type ?? 'accident';
  return {
    ...CITIES.riyadh.centre,
    id: randomUUID(),
    type,
    city: 'riyadh',
    note: null,
    roadName: null,
    headingDeg: null,
    authorId: 'another driver',
    confirmCount: 0,
    dismissCount: 0,
    createdAt: toIsoString(Date.now()),
    expiresAt: toIsoString(Date.now() + REPORT_LIFETIMES_MS[type]),
    ...fields,
  };
}

export function planCommute(destination: LatLng = WORK): Route {
  return planRoutes(createRegionState(sampleDataset, 'riyadh', NIGHT_MS), { origin: HOME, destination }).routes[0];
}

/** Returns measured speeds of 4 km/h on the middle third of `route`. */
export function createJam({ spans }: Route): Observations {
  const segmentIds = spans.slice(spans.length / 3, (2 * spans.length) / 3).map(({ segmentId }) => segmentId);
  const liveSpeed = { speedKmh: 4, corroboratedAtMs: Infinity };
  return { ...NO_OBSERVATIONS, liveSpeedsBySegment: new Map(segmentIds.filter(isNotNil).map((id) => [id, liveSpeed])) };
}
