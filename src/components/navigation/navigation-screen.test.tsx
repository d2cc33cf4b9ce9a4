import { formatDuration, toWholeMinutes } from '@darbak/core/duration-text';
import { fromPosition, movePoint } from '@darbak/core/geo';
import { createPath, getPointAt, projectOntoPath } from '@darbak/core/path';
import { createPinnedPlace } from '@darbak/core/places';
import { floorToMinute, MINUTE_MS } from '@darbak/core/time';
import { ShapeSource } from '@rnmapbox/maps';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { startNavigation } from '@/store/navigation/navigation-session';
import { getActiveTrip, updateTrip } from '@/store/navigation/use-navigation';
import { updatePreferences, usePreferences } from '@/store/settings/use-preferences';
import { WORK } from '@dev/simulators/commute';
import { planCommute } from '@test/support/fixtures';
import { advanceTime, getSourceProps, installAsGuest, pressControl, renderApp } from '@test/support/render-app';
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
  act(() => updatePreferences({ sharesSpeeds: false }));
  await driveTo(ROUTE.lengthM, 20 * MINUTE_MS);
  expect(screen.getByText('20 دقيقة')).toBeOnTheScreen();
});

it('says how late the arrival is for a trip with a deadline', async () => {
  const arriveByMs = floorToMinute(Date.now()) + (toWholeMinutes(ROUTE.durationS) - 11) * MINUTE_MS;
  await act(async () => startNavigation(services, ROUTE, createPinnedPlace(WORK), { outlook: { arriveByMs } }));
  expect(screen.getByText('تتأخر نحو 11 دقيقة')).toBeOnTheScreen();
});

it("multiplies the remaining time by the trip's durationRatio", () => {
  act(() => updateTrip({ durationRatio: 1.5 }));
  expect(screen.getByText(formatDuration(1.5 * ROUTE.durationS))).toBeOnTheScreen();
});

it('gives the distance to the route when no new one can be fetched offline', async () => {
  await driveTo(900);
  act(() => services.device.setOnline(false));
  const { position, headingDeg } = getActiveTrip()!.state;
  for (const distanceM of [119, 120]) {
    act(() => services.location.setPosition(movePoint(position, headingDeg + 90, distanceM)));
    await advanceTime(10_000);
  }
  expect(screen.getByTestId('maneuver-banner')).toHaveTextContent(/120 م.*ولا يوجد اتصال/);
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

it('does not ask about sharing speeds while driving', () => {
  expect(screen.queryByText('لا، شكرًا')).toBeNull();
});

it('keeps the report sheet usable on arrival', async () => {
  await pressControl('إضافة بلاغ');
  await driveTo(ROUTE.lengthM, 20 * MINUTE_MS);
  await pressControl('إرسال بلاغ: حادث');
  expect(services.api.listRequests('submitReport')).toHaveLength(1);
});

it('shows the weak-signal notice when locations stop at a standstill', async () => {
  // renderApp replaced the timers that the first trip had started.
  await act(async () => startNavigation(services, ROUTE, createPinnedPlace(WORK)));
  await advanceTime(5000);
  expect(screen.getByText(/إشارة الموقع ضعيفة/)).toBeOnTheScreen();
});

it('names the current road', async () => {
  const { offsetM, roadName } = ROUTE.instructions[1];
  await driveTo(offsetM + 50);
  expect(screen.getByLabelText(`أنت في ${roadName}`)).toBeOnTheScreen();
});

it('draws an arrow through the next turn', async () => {
  await driveTo(ROUTE.instructions[2].offsetM - 50);
  const { path, instructionOffsetsM } = getActiveTrip()!.guidance;
  const [shaft] = getSourceProps('turn-arrow').shape.features;
  const turn = getPointAt(path, instructionOffsetsM[2]);
  expect(projectOntoPath(createPath(shaft.geometry.coordinates.map(fromPosition)), turn).distanceM).toBeCloseTo(0);
});

it('lists only the remaining steps on a tap on the banner', async () => {
  await driveTo(ROUTE.instructions[1].offsetM + 50);
  fireEvent.press(screen.getByTestId('maneuver-banner'));
  expect(screen.getByText(ROUTE.instructions.at(-1)!.text)).toBeOnTheScreen();
  expect(screen.queryByText(ROUTE.instructions[1].text)).toBeNull();
});

it('stores the answer about sharing speeds on arrival', async () => {
  await driveTo(ROUTE.lengthM, 20 * MINUTE_MS);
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
