import { routeEndpoint } from '@darbak/core/api/route';
import { interpolatePoint, movePoint } from '@darbak/core/geo';
import { createPinnedPlace } from '@darbak/core/places';
import { getTimeMs, MINUTE_MS, WORKDAYS } from '@darbak/core/time';
import { act, screen } from 'expo-router/testing-library';
import { openRoutePreview } from '@/hooks/route/trip-links';
import { createSchedule } from '@/lib/smart-alerts/schedule';
import { requireDraft } from '@/store/route/use-trip-draft';
import { addReminder } from '@/store/smart-alerts/reminders';
import { HOME, WORK } from '@dev/simulators/commute';
import { learnCommute, MORNING_MS } from '@test/support/commute';
import { planCommute } from '@test/support/fixtures';
import { advanceTime, installAsGuest, pressControl, renderApp } from '@test/support/render-app';
import { setOnline } from '@test/support/search-screen';
import { addTrip, measureJam, planUsualRoute, SUNDAY } from '@test/support/smart-alerts';
import { grantPermissions, type TestServices } from '@test/support/test-services';

const DEPARTURE_MS = getTimeMs(SUNDAY, 7 * 60 + 30);
const SCHEDULE = createSchedule(WORKDAYS, 7 * 60 + 30);

let services: TestServices;
beforeEach(() => {
  services = installAsGuest(MORNING_MS);
  grantPermissions(services);
});

async function tapNextAlert() {
  const [{ fireAtMs, target }] = services.notifications.listPending();
  jest.setSystemTime(fireAtMs);
  await act(() => services.notifications.taps.notifyListeners(target));
  await advanceTime();
}

describe('Route Preview of a learned trip', () => {
  beforeEach(async () => {
    learnCommute(services);
    await renderApp(services);
  });

  it("has the duration of the Map's card as its headline", async () => {
    const [duration] = String(screen.getByText(/· \d+.دقيقة/).props.children).match(/\d+.دقيقة/)!;
    await pressControl(/^العمل/);
    expect(screen.getByRole('heading', { name: duration })).toBeOnTheScreen();
  });

  it('offers Start in place of a second alert', async () => {
    await pressControl(/^العمل/);
    expect(screen.getByRole('button', { name: 'ابدأ' })).toBeOnTheScreen();
  });

  it('has the departure time of the tapped alert', async () => {
    await tapNextAlert();
    expect(requireDraft().timing).toEqual({ timeKind: 'depart', timeMs: DEPARTURE_MS });
  });
});

it("gives a hand-added trip's alert the time to leave that Route Preview shows", async () => {
  const schedule = { ...createSchedule(WORKDAYS, 9 * 60), timeKind: 'arrive' as const };
  addTrip(services, schedule, createPinnedPlace(movePoint(WORK, 0, 700), 'المكتب'));
  await renderApp(services);
  await pressControl(/^المكتب/);
  const [leaveBy] = services.notifications.listPending()[0].title.split(': ');
  expect(screen.getByText(/كم · اخرج قبل/)).toHaveTextContent(leaveBy, { exact: false });
});

it("keeps a trip's alert when Route Preview shows another path between its ends", async () => {
  addTrip(services, SCHEDULE);
  await renderApp(services);
  const [{ body }] = services.notifications.listPending();
  const { routes } = await services.api.call(routeEndpoint, { origin: HOME, destination: WORK });
  const ends = { origin: createPinnedPlace(HOME), destination: createPinnedPlace(WORK) };
  act(() => openRoutePreview({ ...ends, preferredPolyline: routes.at(-1).polyline }));
  await advanceTime();
  expect(services.notifications.listPending()[0].body).toBe(body);
});

it('opens an arrival after midnight from its alert on the evening before', async () => {
  addTrip(services, { ...createSchedule([1], 5), timeKind: 'arrive' });
  await renderApp(services);
  await tapNextAlert();
  expect(requireDraft().timing).toEqual({ timeKind: 'arrive', timeMs: getTimeMs(SUNDAY + 1, 5) });
});

it("adds the alert's whole minutes to the departure for its arrival time", async () => {
  services.api.handlers.route = () => ({ routes: [{ ...planCommute(), durationS: 1190 }], preferredIndex: 0 });
  addTrip(services, SCHEDULE);
  await services.background.wakeApp();
  expect(services.notifications.listPending()[0].body).toMatch(/المدة 20.دقيقة، الوصول 7:50/);
});

it("plans a tapped reminder from the driver's position", async () => {
  const ends = { origin: createPinnedPlace(HOME, 'الشقة'), destination: createPinnedPlace(WORK, 'العيادة') };
  await addReminder(services, { ...ends, stops: [], route: planCommute(), timeKind: 'depart', timeMs: DEPARTURE_MS });
  services.location.setPosition(movePoint(HOME, 0, 5000));
  await renderApp(services);
  await tapNextAlert();
  expect(requireDraft()).toMatchObject({ origin: null, preferredPolyline: undefined });
});

describe('the Smart Alerts screen', () => {
  it('reopens a reminder on the path that was selected', async () => {
    const route = planCommute();
    const ends = { origin: createPinnedPlace(HOME, 'الشقة'), destination: createPinnedPlace(WORK, 'العيادة') };
    await addReminder(services, { ...ends, stops: [], route, timeKind: 'depart', timeMs: DEPARTURE_MS });
    await renderApp(services, '/smart-alerts');
    await pressControl(/^خروجك القادم/);
    expect(requireDraft().preferredPolyline).toBe(route.polyline);
  });

  it('opens the alternative that it names', async () => {
    addTrip(services, createSchedule(WORKDAYS, 7 * 60 + 15));
    await services.background.wakeApp();
    jest.setSystemTime(MORNING_MS + 5 * MINUTE_MS);
    measureJam(services, planUsualRoute(DEPARTURE_MS));
    await renderApp(services, '/smart-alerts');
    await pressControl(/البديل عبر/);
    expect(requireDraft().selectsRecommended).toBe(true);
  });

  it('shows the duration as soon as the connection returns', async () => {
    services.device.setOnline(false);
    addTrip(services, SCHEDULE);
    await renderApp(services, '/smart-alerts');
    await setOnline(services, true);
    expect(screen.getByText(/كالمعتاد/)).toBeOnTheScreen();
  });

  it('says how late a driver is who has missed the time to leave', async () => {
    addTrip(services, { ...SCHEDULE, timeKind: 'arrive' });
    jest.setSystemTime(DEPARTURE_MS - 5 * MINUTE_MS);
    await renderApp(services, '/smart-alerts');
    expect(screen.getByText(/بتأخير .+ عن 7:30 ص/)).toBeOnTheScreen();
  });

  describe('ten minutes after a departure time', () => {
    beforeEach(() => {
      addTrip(services, SCHEDULE);
      jest.setSystemTime(DEPARTURE_MS + 10 * MINUTE_MS);
    });

    it('says to leave now at the origin', async () => {
      await renderApp(services, '/smart-alerts');
      expect(screen.getByText('اخرج الآن')).toBeOnTheScreen();
    });

    it("shows tomorrow's departure on the way", async () => {
      services.location.setPosition(interpolatePoint(HOME, WORK, 0.4));
      await renderApp(services, '/smart-alerts');
      expect(screen.getByText(/^غدًا 7:30/)).toBeOnTheScreen();
    });
  });
});
