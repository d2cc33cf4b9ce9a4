import { getPointAt } from '@darbak/core/path';
import { createPinnedPlace } from '@darbak/core/places';
import { MINUTE_MS } from '@darbak/core/time';
import { ShapeSource } from '@rnmapbox/maps';
import { act, screen } from 'expo-router/testing-library';
import { startNavigation } from '@/store/navigation/navigation-session';
import { getActiveTrip } from '@/store/navigation/use-navigation';
import { usePreferences } from '@/store/settings/use-preferences';
import { WORK } from '@dev/simulators/commute';
import { planCommute } from '@test/support/fixtures';
import { advanceTime, installAsGuest, pressControl, renderApp } from '@test/support/render-app';
import { restartApp, type TestServices } from '@test/support/test-services';

const ROUTE = planCommute();
let services: TestServices;

beforeEach(async () => {
  services = installAsGuest();
  startNavigation(services, ROUTE, createPinnedPlace(WORK, 'العمل'));
  await renderApp(services, '/navigation');
});

async function driveTo(offsetM: number, durationMs = MINUTE_MS) {
  await advanceTime(durationMs);
  act(() => services.location.setPosition(getPointAt(getActiveTrip()!.guidance.path, offsetM)));
  await advanceTime();
}

it('does not pass the route geometry to the map again on a location', async () => {
  const renderSource = jest.spyOn(ShapeSource.prototype, 'render');
  await driveTo(900);
  expect(renderSource.mock.contexts.map(({ props }) => props.id)).not.toContain('route');
});

it("shows the trip's duration on the Arrived card", async () => {
  await driveTo(ROUTE.lengthM, 20 * MINUTE_MS);
  expect(screen.getByText('20 دقيقة')).toBeOnTheScreen();
});

it('keeps guiding through a report', async () => {
  await pressControl('إضافة بلاغ');
  await pressControl('إرسال بلاغ: حادث');
  expect(services.api.listRequests('submitReport')).toHaveLength(1);
  expect(screen).toHavePathname('/navigation');
});

it('shares the arrival time as text', async () => {
  await pressControl('مشاركة وقت الوصول');
  expect(services.device.sharedTexts).toEqual([expect.stringMatching(/إلى العمل، ووصولي المتوقع 4:\d\d ص/)]);
});

it('stores the answer about sharing speeds', async () => {
  await pressControl('لا، شكرًا');
  expect(usePreferences.getState().sharesSpeeds).toBe(false);
});

it("asks before Android's back button ends the trip", async () => {
  await act(() => services.device.backButton.notifyListeners());
  expect(screen.getByText('إنهاء الملاحة؟')).toBeOnTheScreen();
});

it('returns to the Map on End', async () => {
  await pressControl('إنهاء');
  expect(screen).toHavePathname('/');
});

it('offers on the Map to resume a trip after a kill', async () => {
  screen.unmount();
  await renderApp(restartApp(services));
  await pressControl('متابعة');
  expect(screen).toHavePathname('/navigation');
});

it('holds no more timers or listeners after two hours', async () => {
  const countResources = () => [
    jest.getTimerCount(),
    services.location.watchers.count,
    services.reportFeed.subscribers.count,
  ];
  await driveTo(50);
  const expected = countResources();
  for (let minute = 1; minute <= 120; minute++) await driveTo(minute * 100);
  expect(countResources()).toEqual(expected);
});
