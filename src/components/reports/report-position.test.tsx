import { getDistanceM } from '@darbak/core/geo';
import { getBearingAt, getPointAt } from '@darbak/core/path';
import { createPinnedPlace } from '@darbak/core/places';
import { MINUTE_MS } from '@darbak/core/time';
import { noop, range } from 'es-toolkit';
import { act, screen } from 'expo-router/testing-library';
import { openDestination } from '@/hooks/route/trip-links';
import { getActiveTrip } from '@/store/navigation/use-navigation';
import { WORK } from '@dev/simulators/commute';
import { advanceTime, installAsGuest, pressControl, renderApp } from '@test/support/render-app';
import type { TestServices } from '@test/support/test-services';

const SPEED_MPS = 20;
let services: TestServices;

function blockLocations() {
  services.location.watchPositionAsync = async () => ({ remove: noop });
}

async function resumeAfterMinutes(minutes: number) {
  act(() => services.device.setForeground(false));
  jest.setSystemTime(Date.now() + minutes * MINUTE_MS);
  act(() => services.device.setForeground(true));
  await advanceTime(3000);
}

beforeEach(() => {
  services = installAsGuest();
});

describe('a resume without a new location', () => {
  beforeEach(async () => {
    await renderApp(services);
    blockLocations();
  });

  it.each([
    [1, '/'],
    [40, '/report'],
  ])('after %d minutes opens the report form at %s', async (minutes, expectedPathname) => {
    await resumeAfterMinutes(minutes);
    await pressControl('إضافة بلاغ');
    expect(screen).toHavePathname(expectedPathname);
  });

  it('closes a report sheet that was opened at the outdated position', async () => {
    await pressControl('إضافة بلاغ');
    await resumeAfterMinutes(40);
    expect(screen.queryAllByText('في موقعك الحالي').length).toBe(0);
  });

  it("does not measure Search's distances from the outdated position", async () => {
    await resumeAfterMinutes(40);
    await pressControl('البحث عن مكان');
    expect(screen.getByText('المسافات من وسط الرياض')).toBeOnTheScreen();
  });
});

it('reports the current position after a resume with a new location', async () => {
  await renderApp(services);
  await resumeAfterMinutes(40);
  await pressControl('إضافة بلاغ');
  expect(screen.getByText('في موقعك الحالي')).toBeOnTheScreen();
});

it("reports the trip's estimated position while no location arrives", async () => {
  await renderApp(services);
  act(() => openDestination(createPinnedPlace(WORK)));
  await advanceTime();
  await pressControl('ابدأ');
  const { path } = getActiveTrip()!.guidance;
  for (const offsetM of range(0, 200, SPEED_MPS)) {
    const fix = { ...getPointAt(path, offsetM), headingDeg: getBearingAt(path, offsetM), speedMps: SPEED_MPS };
    await act(async () => services.location.setPosition(fix));
    await advanceTime(1000);
  }
  await advanceTime(15_000);
  await pressControl('إضافة بلاغ');
  await pressControl('إرسال بلاغ: حادث');
  const [request] = services.api.listRequests('submitReport');
  expect(getDistanceM(request, getActiveTrip()!.state.position)).toBeLessThan(SPEED_MPS);
});
