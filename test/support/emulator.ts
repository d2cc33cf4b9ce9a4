import { randomUUID } from 'node:crypto';
import type { Report, ReportDraft } from '@darbak/core/api/reports';
import { createPath, getBearingAt, getPointAt } from '@darbak/core/path';
import { decodePolyline } from '@darbak/core/polyline';
import { MINUTE_MS } from '@darbak/core/time';
import { getTrafficLevel } from '@darbak/core/traffic-level';
import { chunk, range } from 'es-toolkit';
import type { ReportFeed } from '@/services/report-feed';
import { createEmulatorContext } from '@dev/backend/emulator-context';
import { clearEmulatorData } from '@dev/backend/emulator-data';
import { SAMPLE_DATASET_DIRECTORY } from '@dev/paths';
import { HOME } from '@dev/simulators/commute';
import { NIGHT_MS } from '@dev/times';
import type { Caller } from '@functions/http/caller';
import { submitReport } from '@functions/reports/submit-report';
import { createRegionState } from '@functions/routing/region-state';
import { readObservations } from '@functions/traffic/observation-cache';
import { planCommute } from './fixtures';

let nowMs = NIGHT_MS;

/** For calling the handlers directly. Each test starts at `NIGHT_MS` with empty emulators. */
export const context = createEmulatorContext(SAMPLE_DATASET_DIRECTORY, () => nowMs);

beforeEach(() => {
  nowMs = NIGHT_MS;
  return clearEmulatorData();
});

export const COMMUTE = planCommute();
const { endM, segmentId } = COMMUTE.spans[Math.floor(COMMUTE.spans.length / 2)];
const path = createPath(decodePolyline(COMMUTE.polyline));

/** A segment in the middle of `COMMUTE`, on which `createDraft` puts its report. */
export const SEGMENT_ID = segmentId!;

export function createDraft(fields: Partial<ReportDraft> = {}): ReportDraft {
  const location = { ...getPointAt(path, endM - 100), headingDeg: getBearingAt(path, endM - 100) };
  return { id: randomUUID(), type: 'closure', ...location, ...fields };
}

export function advanceMinutes(minutes: number) {
  nowMs += minutes * MINUTE_MS;
}

export function createGuest(address: string = randomUUID()): Caller {
  return { identity: `guest:${randomUUID()}`, address, token: null };
}

/** Stores `count` closures by independent authors on the street at `HOME`. */
export async function storeClosures(count: number) {
  const { firestore } = context;
  const { id } = await submitReport(context, createGuest(), createDraft(HOME));
  const report = (await firestore.doc(`reports/${id}`).get()).data()!;
  for (const copyIds of chunk(
    range(1, count).map(() => randomUUID()),
    250,
  )) {
    const batch = firestore.batch();
    for (const copyId of copyIds) {
      const author = { identityHash: copyId, addressHash: copyId, expiresAt: report.expiresAt };
      batch.set(firestore.doc(`reports/${copyId}`), { ...report, id: copyId });
      batch.set(firestore.doc(`reportAuthors/${copyId}`), author);
    }
    await batch.commit();
  }
}

export async function listDocuments(collectionId: string) {
  return (await context.firestore.collectionGroup(collectionId).get()).docs.map((document) => document.data());
}

/** Returns the first snapshot of Riyadh's reports. */
export function readFeed(reportFeed: ReportFeed) {
  return new Promise<Report[]>((resolve, reject) => {
    function handleReports(reports: Report[]) {
      unsubscribe();
      resolve(reports);
    }
    const unsubscribe = reportFeed.watchReports(['riyadh'], nowMs, handleReports, reject);
  });
}

export async function readRegionState() {
  return createRegionState(context.getDataset(), 'riyadh', nowMs, await readObservations(context, 'riyadh'));
}

export async function readSegment() {
  const speed = (await readRegionState()).speedModel.getSegmentSpeed(SEGMENT_ID);
  return { level: getTrafficLevel(speed), source: speed.source };
}
