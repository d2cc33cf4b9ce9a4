import { submitSpeedSamplesEndpoint } from '@darbak/core/api/traffic';
import { createPinnedPlace } from '@darbak/core/places';
import { range } from 'es-toolkit';
import { createGuidance } from '@/lib/navigation/guidance';
import { applyLocation, createNavigationState } from '@/lib/navigation/state-machine';
import { WORK } from '@dev/simulators/commute';
import { simulateDrive } from '@dev/simulators/drive';
import { filterPlausibleSamples } from '@functions/live-speeds/plausibility';
import { planCommute } from '@test/support/fixtures';
import { sampleDataset } from '@test/support/sample-dataset';
import { grantPermissions, installApp, shiftPhoneClock, type TestServices } from '@test/support/test-services';
import { updatePreferences } from '../settings/use-preferences';
import { endNavigation, startNavigation } from './navigation-session';
import { SpeedSharing } from './speed-sharing';

const SEGMENT_LENGTH_M = 100;
const COMMUTE = planCommute();
const SEGMENT_COUNT = Math.ceil(COMMUTE.lengthM / SEGMENT_LENGTH_M);
/** Unlike the real commute, this has traffic segments up to both ends. A segment's id gives its offset. */
const ROUTE = {
  ...COMMUTE,
  spans: range(SEGMENT_COUNT).map((segmentId) => ({
    ...COMMUTE.spans[0],
    segmentId,
    endM: Math.min(COMMUTE.lengthM, (segmentId + 1) * SEGMENT_LENGTH_M),
  })),
};
const GUIDANCE = createGuidance(ROUTE);
let services: TestServices;

beforeEach(() => {
  services = installApp();
  updatePreferences({ sharesSpeeds: true });
});

interface Drive {
  endM?: number;
  speedMps?: number;
  onProgress?: (offsetM: number) => void;
}

/** Returns the uploaded batches. */
async function driveRoute({ endM, speedMps = 15, onProgress }: Drive) {
  const sharing = new SpeedSharing(services);
  const startMs = services.clock.getMonotonicMs();
  let state = createNavigationState(GUIDANCE, startMs);
  for (const fix of simulateDrive(GUIDANCE.path, { endM, startMs, getSpeedMps: () => speedMps })) {
    onProgress?.(fix.trueOffsetM);
    state = applyLocation(GUIDANCE, state, fix).state;
    sharing.recordProgress({ route: ROUTE, guidance: GUIDANCE, state });
    await jest.advanceTimersByTimeAsync(1000);
  }
  return services.api.listRequests('submitSpeedSamples');
}

async function listSharedSegmentIds(drive: Drive) {
  return (await driveRoute(drive)).flatMap(({ samples }) => samples.map(({ segmentId }) => segmentId));
}

it('sends nothing until the user accepts', async () => {
  updatePreferences({ sharesSpeeds: null });
  expect(await driveRoute({ endM: 5000 })).toEqual([]);
});

it('discards unsent samples when the user withdraws', async () => {
  const segmentIds = await listSharedSegmentIds({
    endM: 3000,
    onProgress: (offsetM) => updatePreferences({ sharesSpeeds: offsetM !== 1200 }),
  });
  expect(segmentIds).not.toContain(10);
});

it('sends one batch a minute', async () => {
  expect(await driveRoute({ endM: 9000 })).toHaveLength(10);
});

it('starts sharing after the first 500 m', async () => {
  const firstSharedM = Math.min(...(await listSharedSegmentIds({ endM: 3000 }))) * SEGMENT_LENGTH_M;
  expect([500, 600]).toContain(firstSharedM);
});

it('stops sharing before the last 500 m', async () => {
  // The last minute of a trip is never sent, so only a slow end would expose those metres.
  const segmentIds = await listSharedSegmentIds({ speedMps: 4 });
  const lastSharedM = (Math.max(...segmentIds) + 1) * SEGMENT_LENGTH_M;
  expect(Math.floor((ROUTE.lengthM - lastSharedM) / SEGMENT_LENGTH_M)).toBe(5);
});

it("measures durations through a change of the phone's clock", async () => {
  const batches = await driveRoute({
    endM: 3000,
    onProgress: (offsetM) => offsetM === 1230 && shiftPhoneClock(services, -3_600_000),
  });
  const sample = batches.flatMap(({ samples }) => samples).find(({ segmentId }) => segmentId === 12);
  expect(sample?.travel?.durationS).toBeCloseTo(SEGMENT_LENGTH_M / 15, 0);
});

it("shares samples of a navigation session that pass the server's checks", async () => {
  grantPermissions(services);
  startNavigation(services, COMMUTE, createPinnedPlace(WORK));
  await jest.advanceTimersByTimeAsync(0);
  for (const fix of simulateDrive(GUIDANCE.path, { endM: 4000, startMs: Date.now() })) {
    await services.background.deliverLocations('navigation', [fix]);
    await jest.advanceTimersByTimeAsync(1000);
  }
  endNavigation(services);
  const request = services.api.listRequests('submitSpeedSamples').at(-1);
  const { samples } = submitSpeedSamplesEndpoint.requestSchema.parse(request);
  expect(filterPlausibleSamples(sampleDataset.getSegments('riyadh'), samples, Date.now())).toHaveLength(samples.length);
});
