import { randomUUID } from 'node:crypto';
import { submitReportEndpoint, submitReportVoteEndpoint, type ReportType } from '@darbak/core/api/reports';
import { routeEndpoint, type Route } from '@darbak/core/api/route';
import { submitSpeedSamplesEndpoint } from '@darbak/core/api/traffic';
import { CITIES, CITY_IDS, type CityId } from '@darbak/core/cities';
import { movePoint } from '@darbak/core/geo';
import { createPath, getBearingAt, getPointAt } from '@darbak/core/path';
import { decodePolyline } from '@darbak/core/polyline';
import { getTravelTimeS } from '@darbak/core/speed';
import { HOUR_MS, MINUTE_MS, toIsoString } from '@darbak/core/time';
import { delay, sumBy, uniq } from 'es-toolkit';
import { getBackendNowMs } from '../backend/clock';
import { createGuestClient } from './phone-client';

const CARS_PER_SEGMENT = 2;
/** The true speeds alternate between these two every `JAM_CYCLE_MS`. */
const TRUE_SPEEDS_KMH = [14, 75];
const JAM_CYCLE_MS = 6 * MINUTE_MS;
/** Each incident is on a route that leaves the city centre at this bearing. */
const INCIDENT_BEARINGS_DEG: [ReportType, number][] = [
  ['accident', 340],
  ['jam', 165],
  ['closure', 70],
];

async function requestRoute(city: CityId, bearingDeg: number): Promise<Route> {
  const { centre } = CITIES[city];
  const trip = { origin: movePoint(centre, bearingDeg, 500), destination: movePoint(centre, bearingDeg, 4500) };
  return (await createGuestClient()(routeEndpoint, trip)).routes[0];
}

/** Files and confirms a report on the first main road after `fraction` of `route`. */
export async function reportOnRoute(route: Route, type: ReportType, fraction = 0.5): Promise<void> {
  const path = createPath(decodePolyline(route.polyline));
  const span = route.spans.find(({ segmentId, endM }) => segmentId !== null && endM > path.lengthM * fraction);
  const offsetM = (span?.endM ?? path.lengthM) - 20;
  const draft = { id: randomUUID(), type, ...getPointAt(path, offsetM), headingDeg: getBearingAt(path, offsetM) };
  await createGuestClient()(submitReportEndpoint, draft);
  await createGuestClient()(submitReportVoteEndpoint, { reportId: draft.id, vote: 'confirm' });
}

export async function reportIncidents(city: CityId): Promise<void> {
  for (const [type, bearingDeg] of INCIDENT_BEARINGS_DEG) {
    await reportOnRoute(await requestRoute(city, bearingDeg), type);
  }
}

/** Sends what `CARS_PER_SEGMENT` cars that have just left each segment of `route` would have measured. */
async function submitTraversals({ spans, datasetVersion }: Route, nowMs: number): Promise<void> {
  const speedKmh = TRUE_SPEEDS_KMH[Math.floor(nowMs / JAM_CYCLE_MS) % 2];
  for (const segmentId of uniq(spans.flatMap((span) => span.segmentId ?? []))) {
    const distanceM = sumBy(spans, (span, index) =>
      span.segmentId === segmentId ? span.endM - (spans[index - 1]?.endM ?? 0) : 0,
    );
    const travel = { distanceM, durationS: getTravelTimeS(distanceM, speedKmh), longestStopS: 0, isComplete: true };
    const samples = [{ segmentId, speedKmh, observedAt: toIsoString(nowMs), isTraversal: true, travel }];
    for (let carIndex = 0; carIndex < CARS_PER_SEGMENT && distanceM > 0; carIndex++) {
      await createGuestClient()(submitSpeedSamplesEndpoint, { datasetVersion, samples });
    }
  }
}

/** Through the public endpoints, files reports in every city each hour and drives cars into a jam that comes and goes. */
export async function runFleet(): Promise<never> {
  const route = await requestRoute('riyadh', INCIDENT_BEARINGS_DEG[1][1]);
  const logFailure = (error: unknown): void => console.warn(`Fleet simulator: ${error}`);
  let reportedAtMs = 0;
  for (;;) {
    const nowMs = getBackendNowMs();
    if (Math.abs(nowMs - reportedAtMs) >= HOUR_MS) {
      reportedAtMs = nowMs;
      for (const city of CITY_IDS) await reportIncidents(city).catch(logFailure);
    }
    await submitTraversals(route, nowMs).catch(logFailure);
    await delay(MINUTE_MS);
  }
}
