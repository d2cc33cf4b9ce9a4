import type { RouteResponse } from '@darbak/core/api/route';
import { getBearingAt } from '@darbak/core/path';
import { MINUTE_MS } from '@darbak/core/time';
import { getSpanAt } from '@/lib/navigation/guidance';
import { NO_OBSERVATIONS } from '@functions/speed-model/observations';
import { createJam, createReport, planCommute } from '@test/support/fixtures';
import { shiftPhoneClock, type TestServices } from '@test/support/test-services';
import { TripDriver } from '@test/support/trip-driver';
import { addReport } from '../reports/use-reports';
import { useToast } from '../ui/use-toast';
import { switchCarriageway } from './navigation-session';
import { getActiveTrip } from './use-navigation';

const ROUTE = planCommute();
let driver: TripDriver;
let services: TestServices;

beforeEach(async () => {
  driver = new TripDriver(ROUTE);
  services = driver.services;
  await driver.startTrip();
});

function listSpokenTexts(word: string) {
  return services.speech.spokenTexts.filter((text) => text.includes(word));
}

function editRouteResponses(editResponse: (response: RouteResponse) => RouteResponse | Promise<RouteResponse>) {
  const planRoutes = services.api.handlers.route;
  services.api.handlers.route = async (request) => editResponse((await planRoutes(request)) as RouteResponse);
}

describe('off the route', () => {
  beforeEach(() => driver.driveRoute(0, 4000));

  it("requests one new route with the car's heading and speed", async () => {
    await driver.driveRoute(4000, 4180, 120);
    expect(driver.listRerouteRequests()).toMatchObject([
      { headingDeg: expect.closeTo(getBearingAt(driver.guidance.path, 4150)), speedMps: 15 },
    ]);
  });

  it('does not wait for a review whose reply is lost', async () => {
    editRouteResponses(() => new Promise(() => {}));
    await driver.driveRoute(4000, 5000);
    await driver.waitAt(driver.getPoint(5000, 120), 11);
    expect(driver.listRerouteRequests()).toHaveLength(1);
  });

  describe('while offline', () => {
    beforeEach(() => services.device.setOnline(false));

    it('speaks only one notice', async () => {
      services.speech.spokenTexts.length = 0;
      await driver.driveRoute(4000, 8000, 3000);
      expect(services.speech.spokenTexts).toEqual([expect.stringContaining('خرجت عن المسار')]);
    });

    it('retries every 10 s after the clock is set back', async () => {
      await driver.waitAt(driver.getPoint(4000, 120), 11);
      shiftPhoneClock(services, -5 * MINUTE_MS);
      await driver.waitAt(driver.getPoint(4000, 120), 21);
      expect(driver.listRerouteRequests()).toHaveLength(3);
    });

    it('resumes on rejoining', async () => {
      await driver.driveRoute(4000, 4500, 3000);
      await driver.driveRoute(4500);
      expect(getActiveTrip()!.state.status).toBe('arrived');
    });
  });
});

describe('from a car park 120 m from the road', () => {
  beforeEach(async () => {
    services.speech.spokenTexts.length = 0;
    await driver.startTrip(driver.getPoint(0, 120));
    await driver.waitAt(driver.getPoint(0, 120), 60);
  });

  it('requests no route', () => {
    expect(services.api.listRequests('route')).toEqual([]);
  });

  it('says once to head to the road', () => {
    expect(services.speech.spokenTexts).toEqual([expect.stringMatching(/^توجّه إلى .*، على بُعد مئة متر$/)]);
  });

  it('speaks the departure on reaching the road', async () => {
    await driver.driveRoute(0, 15);
    expect(services.speech.spokenTexts[1]).toContain(ROUTE.instructions[0].spokenText);
  });
});

describe('a detour', () => {
  it('that saves 5 minutes is offered without replacing the route', async () => {
    services.api.observations = createJam(ROUTE);
    await driver.driveRoute(0, 1000);
    expect(getActiveTrip()).toMatchObject({ route: ROUTE, detour: { isDeclined: false } });
  });

  it('is not offered on a clear road', async () => {
    await driver.driveRoute(0, 1000);
    expect(getActiveTrip()!.detour).toBeNull();
  });
});

describe('a closure', () => {
  const addClosureAt = (offsetM: number) => addReport(createReport({ type: 'closure', ...driver.getPoint(offsetM) }));

  /** Makes the driver's route the second of two, both with `fields`. */
  function rankRouteSecond(fields: Partial<typeof ROUTE>) {
    editRouteResponses(({ routes, preferredIndex }) => {
      const current = { ...routes[preferredIndex!], ...fields };
      return { routes: [{ ...current, durationS: current.durationS - 60 }, current], preferredIndex: 1 };
    });
  }

  it.each([true, false])('on the route changes it at once when isConfirmed is %s', async (isConfirmed) => {
    const segmentId = getSpanAt(driver.guidance, 8000).segmentId!;
    const incident = { type: 'closure' as const, createdAtMs: 0, expiresAtMs: Infinity, isConfirmed };
    services.api.observations = { ...NO_OBSERVATIONS, incidentsBySegment: new Map([[segmentId, [incident]]]) };
    addClosureAt(8000);
    await driver.driveRoute(0, 15);
    expect(getActiveTrip()!.route.spans.map((span) => span.segmentId)).not.toContain(segmentId);
  });

  it('is reviewed again 10 s after a failed request', async () => {
    services.api.isServerUp = false;
    addClosureAt(8000);
    await driver.driveRoute(0, 180);
    expect(services.api.listRequests('route')).toMatchObject([{ hasNewReports: true }, { hasNewReports: true }]);
  });

  it('is avoided although the best route has another closure', async () => {
    editRouteResponses(({ routes: [route] }) => ({
      routes: [1, 2].map((closureCount) => ({ ...route, closureCount })),
      preferredIndex: 1,
    }));
    addClosureAt(8000);
    await driver.driveRoute(0, 15);
    expect(listSpokenTexts('إغلاق')).toEqual(['غيّرنا المسار لتجنّب إغلاق أمامك']);
  });

  describe('on a crossing road', () => {
    beforeEach(async () => {
      rankRouteSecond({ closureCount: 0 });
      addClosureAt(2000);
      await driver.driveRoute(0, 2200);
    });

    it('keeps the chosen route', () => expect(getActiveTrip()!.route).toBe(ROUTE));
    it('is not spoken', () => expect(listSpokenTexts('إغلاق')).toEqual([]));
  });

  describe('that no route avoids', () => {
    beforeEach(async () => {
      rankRouteSecond({ closureCount: 1, status: 'grey' });
      addClosureAt(8000);
      await driver.driveRoute(0, 2200);
    });

    it('keeps the chosen route', () => expect(getActiveTrip()!.route).toBe(ROUTE));
    it('is spoken once as unavoidable', () => {
      expect(listSpokenTexts('إغلاق')).toEqual(['على مسارك بلاغ عن إغلاق، ولم نجد بديلًا مناسبًا']);
    });
  });
});

describe('an accident ahead', () => {
  beforeEach(async () => {
    addReport(createReport({ ...driver.getPoint(2000), headingDeg: getBearingAt(driver.guidance.path, 2000) }));
    await driver.driveRoute(0, 2200);
  });

  it('is announced once', () => {
    expect(listSpokenTexts('حادث')).toEqual(['انتبه، بلاغ عن حادث بعد ستمئة متر']);
  });

  it('is asked about after it has been passed', () => {
    expect(getActiveTrip()!.reportNotice).toMatchObject({ isPassed: true });
  });
});

describe('switching to the service road', () => {
  beforeEach(() => driver.driveRoute(0, 4000));

  it('adopts a route that was requested from that carriageway', async () => {
    await switchCarriageway('service');
    expect(driver.listRerouteRequests()).toMatchObject([{ originRoad: 'service', speedMps: 15 }]);
    expect(getActiveTrip()!.route).not.toBe(ROUTE);
  });

  it('reports a failed request', async () => {
    services.device.setOnline(false);
    await switchCarriageway('service');
    expect(useToast.getState().toast?.message).toContain('تعذّر');
  });
});
