import { movePoint } from '@darbak/core/geo';
import { getBearingAt, getPointAt } from '@darbak/core/path';
import { createPinnedPlace } from '@darbak/core/places';
import { createGuidance, getSpanAt } from '@/lib/navigation/guidance';
import { WORK } from '@dev/simulators/commute';
import { simulateDrive } from '@dev/simulators/drive';
import { NO_OBSERVATIONS } from '@functions/speed-model/observations';
import { createJam, createReport, planCommute } from '@test/support/fixtures';
import { grantPermissions, installApp, restartApp, type TestServices } from '@test/support/test-services';
import { addReport } from '../reports/use-reports';
import { updatePreferences } from '../settings/use-preferences';
import { hideToast, useToast } from '../ui/use-toast';
import { endNavigation, resumeNavigation, startNavigation } from './navigation-session';
import { getActiveTrip, useSavedTrip } from './use-navigation';

const ROUTE = planCommute();
const GUIDANCE = createGuidance(ROUTE);
let services: TestServices;

const startTrip = () => startNavigation(services, ROUTE, createPinnedPlace(WORK));

beforeEach(() => {
  services = installApp();
  grantPermissions(services);
  startTrip();
});
afterEach(() => endNavigation(services));

/** Drives at 15 m/s with the screen locked, so locations come through the background task. */
async function driveRoute(startM: number, endM: number | undefined, sidewaysM = 0) {
  for (const fix of simulateDrive(GUIDANCE.path, { startM, endM, startMs: Date.now() })) {
    await services.background.deliverLocations('navigation', [
      { ...fix, ...movePoint(fix, fix.headingDeg! + 90, sidewaysM) },
    ]);
    await jest.advanceTimersByTimeAsync(1000);
  }
}

function addReportAt(offsetM: number, type: 'accident' | 'closure') {
  addReport(
    createReport({ type, ...getPointAt(GUIDANCE.path, offsetM), headingDeg: getBearingAt(GUIDANCE.path, offsetM) }),
  );
}

it.each([
  ['End', async () => endNavigation(services)],
  ['arrival', () => driveRoute(0, undefined)],
])('releases tracking, the watcher, the timer and the screen on %s', async (_, finishTrip) => {
  const { background, device, location } = services;
  async function countResources() {
    await jest.advanceTimersByTimeAsync(0);
    return [
      background.activeTracking.size,
      location.watchers.count,
      jest.getTimerCount(),
      Number(device.isScreenKeptAwake),
    ];
  }
  expect(await countResources()).toEqual([1, 1, 1, 1]);
  await finishTrip();
  expect(await countResources()).toEqual([0, 0, 0, 0]);
});

it('resumes after a kill from where the car is now', async () => {
  await driveRoute(0, 3000);
  services = restartApp(services);
  jest.advanceTimersByTime(120_000);
  resumeNavigation(services, useSavedTrip.getState().savedTrip!);
  await driveRoute(4785, 4800);
  expect(getActiveTrip()!.state).toMatchObject({ status: 'onRoute', offsetM: expect.closeTo(4800, -1) });
});

describe('off the route', () => {
  beforeEach(() => driveRoute(0, 4000));

  it('requests one new route, in the direction of travel', async () => {
    await driveRoute(4000, 4180, 120);
    const requests = services.api.listRequests('route').filter(({ preferredPolyline }) => !preferredPolyline);
    expect(requests).toMatchObject([{ headingDeg: expect.closeTo(getBearingAt(GUIDANCE.path, 4150)) }]);
  });

  it('and offline, speaks one notice and no turns', async () => {
    services.device.setOnline(false);
    services.speech.spokenTexts.length = 0;
    await driveRoute(4000, 8000, 3000);
    expect(services.speech.spokenTexts).toEqual([expect.stringContaining('خرجت عن المسار')]);
  });

  it('and offline, resumes on rejoining', async () => {
    services.device.setOnline(false);
    await driveRoute(4000, 4500, 3000);
    await driveRoute(4500, undefined);
    expect(getActiveTrip()!.state.status).toBe('arrived');
  });
});

describe('on the way', () => {
  it('offers a detour that saves 5 minutes, and keeps the route until it is accepted', async () => {
    services.api.observations = createJam(ROUTE);
    await driveRoute(0, 1000);
    expect(getActiveTrip()).toMatchObject({ route: ROUTE, detour: { isDeclined: false } });
  });

  it('offers no detour on a clear road', async () => {
    await driveRoute(0, 1000);
    expect(getActiveTrip()!.detour).toBeNull();
  });

  it('reroutes at once around a new closure', async () => {
    const segmentId = getSpanAt(GUIDANCE, 8000).segmentId!;
    const incident = { type: 'closure' as const, createdAtMs: 0, expiresAtMs: Infinity, isConfirmed: true };
    services.api.observations = { ...NO_OBSERVATIONS, incidentsBySegment: new Map([[segmentId, [incident]]]) };
    addReportAt(8000, 'closure');
    await driveRoute(0, 15);
    expect(getActiveTrip()!.route.spans.map((span) => span.segmentId)).not.toContain(segmentId);
  });

  it('announces a report ahead once', async () => {
    addReportAt(2000, 'accident');
    await driveRoute(0, 2200);
    expect(services.speech.spokenTexts.filter((text) => text.includes('حادث'))).toEqual([
      'انتبه، بلاغ عن حادث بعد ستمئة متر',
    ]);
  });

  it('asks about a report after passing it', async () => {
    addReportAt(2000, 'accident');
    await driveRoute(0, 2200);
    expect(getActiveTrip()!.reportNotice).toMatchObject({ isPassed: true });
  });
});

describe('voice', () => {
  it('is silent when muted', async () => {
    updatePreferences({ isVoiceEnabled: false });
    await driveRoute(0, 2000);
    expect(services.speech.spokenTexts).toEqual([]);
  });

  it('says on the first trip only that the phone has no Arabic voice', async () => {
    services.speech.isArabicVoiceInstalled = false;
    async function getToastOfNewTrip() {
      hideToast();
      startTrip();
      await jest.advanceTimersByTimeAsync(0);
      return useToast.getState().toast?.message;
    }
    expect([await getToastOfNewTrip(), await getToastOfNewTrip()]).toEqual([
      expect.stringContaining('صوت عربي'),
      undefined,
    ]);
  });
});
