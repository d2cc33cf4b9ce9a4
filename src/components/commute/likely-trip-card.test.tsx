import { routeEndpoint } from '@darbak/core/api/route';
import { CITIES } from '@darbak/core/cities';
import { formatDuration } from '@darbak/core/duration-text';
import { interpolatePoint, movePoint, toLatLng, type LatLng } from '@darbak/core/geo';
import { createPinnedPlace } from '@darbak/core/places';
import { DAY_MS, getLocalDay, MINUTE_MS, WORKDAYS } from '@darbak/core/time';
import { act, screen } from 'expo-router/testing-library';
import { roundToGrid } from '@/lib/smart-alerts/estimates';
import { setCommutePlace } from '@/store/commute/use-commute';
import { addFavourite, createFavouriteRoute } from '@/store/favourites/use-favourites';
import { pickCity } from '@/store/map/use-city';
import { startNavigation } from '@/store/navigation/navigation-session';
import { getActiveTrip } from '@/store/navigation/use-navigation';
import { updatePattern, useSmartAlerts } from '@/store/smart-alerts/use-smart-alerts';
import { HOME, WORK } from '@dev/simulators/commute';
import { learnCommute, MORNING_MS, setHomeAndWork } from '@test/support/commute';
import { createJam, planCommute } from '@test/support/fixtures';
import { advanceTime, installAsGuest, pressControl, relaunchApp, renderApp } from '@test/support/render-app';
import { delayReplies, movePhone, setOnline } from '@test/support/search-screen';
import { addTrip } from '@test/support/smart-alerts';
import { grantPermissions, type TestServices } from '@test/support/test-services';

let services: TestServices;
beforeEach(() => void (services = installAsGuest(MORNING_MS)));

const queryCard = () => screen.queryByTestId('trip-card');
const expectCardText = (text: string) => expect(queryCard()).toHaveTextContent(text, { exact: false });
const readText = (pattern: RegExp): string => screen.getByText(pattern).props.children;

describe('with Home and Work', () => {
  beforeEach(setHomeAndWork);

  describe('at Home on a workday morning', () => {
    beforeEach(() => renderApp(services));

    it("shows the fastest route's duration to Work", async () => {
      const { routes } = await services.api.call(routeEndpoint, { origin: HOME, destination: WORK });
      expectCardText(`العمل· ${formatDuration(routes[0].durationS)}`);
    });

    it('compares the duration with the usual one', () => expectCardText('كالمعتاد في هذا الوقت'));

    it('starts guidance in one tap', async () => {
      await pressControl('ابدأ الرحلة إلى العمل');
      expect(getActiveTrip()?.destination).toMatchObject({ ...WORK, name: 'العمل' });
    });

    it('opens Route Preview', async () => {
      await pressControl('العمل');
      expect(screen.getByRole('button', { name: 'تغيير الوجهة: العمل' })).toBeOnTheScreen();
    });

    it('refreshes once a minute', async () => {
      await advanceTime(3 * MINUTE_MS + 1000);
      expect(services.api.listRequests('route')).toHaveLength(4);
    });

    it('sends no request from another tab', async () => {
      await pressControl('الإعدادات', 'tab');
      await advanceTime(3 * MINUTE_MS);
      expect(services.api.listRequests('route')).toHaveLength(1);
    });

    it('is hidden while the Map shows another city', async () => {
      act(() => pickCity('jeddah'));
      await advanceTime();
      expect(queryCard()).toBeNull();
    });

    it('marks its duration as outdated when offline', async () => {
      await setOnline(services, false);
      expectCardText('آخر مدة معروفة');
    });

    it('drops its duration after five minutes offline', async () => {
      await setOnline(services, false);
      await advanceTime(6 * MINUTE_MS);
      expect(queryCard()).not.toHaveTextContent(/دقيق|دقائق/);
    });

    it('keeps a duration while a moving car awaits the next reply', async () => {
      delayReplies(services, 'route', 7000);
      await movePhone(services, interpolatePoint(HOME, WORK, 0.1));
      expect(queryCard()).toHaveTextContent(/نحو \d+/);
    });

    it("does not show Work's duration for Home while that loads", async () => {
      delayReplies(services, 'route', 7000);
      act(() => setCommutePlace('work', null));
      await movePhone(services, WORK);
      expect(queryCard()).toHaveTextContent(/^البيتابدأنحسب/);
    });

    it('stays dismissed after a restart', async () => {
      await pressControl('إخفاء هذه الرحلة');
      await relaunchApp(services, 10 * MINUTE_MS);
      expect(queryCard()).toBeNull();
    });

    it('returns on the day after a dismissal', async () => {
      await pressControl('إخفاء هذه الرحلة');
      await relaunchApp(services, DAY_MS);
      expectCardText('العمل');
    });
  });

  it('adds the minutes that it shows to the time', async () => {
    services.api.handlers.route = () => ({
      routes: [{ ...planCommute(), durationS: 14.6 * 60 }],
      preferredIndex: null,
    });
    await renderApp(services);
    expectCardText('الوصول 7:20');
  });

  it('names a closure and does not call it usual', async () => {
    const incident = { type: 'closure', isConfirmed: true, roadName: null };
    const routes = [{ ...planCommute(), status: 'grey', incident }];
    services.api.handlers.route = () => ({ routes, preferredIndex: null });
    await renderApp(services);
    expectCardText('مغلق · إغلاق على المسار');
  });

  it('gives a closed route no duration', async () => {
    services.api.handlers.route = () => ({ routes: [{ ...planCommute(), status: 'grey' }], preferredIndex: null });
    await renderApp(services);
    expect(queryCard()).not.toHaveTextContent(/دقيقة|الوصول/);
  });

  it('names a closure on the saved route that the fastest route avoids', async () => {
    const ends = { origin: createPinnedPlace(HOME), destination: createPinnedPlace(WORK) };
    const route = createFavouriteRoute(services, { ...ends, name: 'الدوام' }, planCommute());
    const incident = { type: 'closure', isConfirmed: true, roadName: 'طريق العروبة' };
    addFavourite(route);
    services.api.handlers.getRouteStatuses = () => ({ statuses: [{ ...route.conditions, status: 'grey', incident }] });
    await renderApp(services);
    expectCardText('في مسارك: إغلاق على طريق العروبة');
  });

  it('repeats a failed request on a tap', async () => {
    const { route } = services.api.handlers;
    services.api.handlers.route = jest.fn(route).mockImplementationOnce(() => Promise.reject(new Error('timeout')));
    await renderApp(services);
    await pressControl('إعادة المحاولة');
    expectCardText('الوصول');
  });

  it('names its origin while location is off', async () => {
    services.location.access.foreground = 'blocked';
    await renderApp(services);
    expectCardText('من البيت');
  });

  it('is hidden while an interrupted trip can be resumed', async () => {
    await renderApp(services);
    await act(async () => startNavigation(services, planCommute(), createPinnedPlace(WORK, 'المطار')));
    await relaunchApp(services);
    expect(queryCard()).toBeNull();
  });
});

describe('on the way Home', () => {
  async function launchAt(time: string, position: LatLng, home: LatLng) {
    services = installAsGuest(Date.parse(`${time}+03:00`));
    services.location.setPosition(position);
    setCommutePlace('home', { ...createPinnedPlace(home, 'الفندق'), isLearned: false });
    await renderApp(services);
  }

  it('does not call the road to a holy mosque clear before the Friday prayer', async () => {
    await launchAt('2027-01-15T11:00', movePoint(CITIES.medina.centre, 90, 3000), CITIES.medina.centre);
    expectCardText('المسجد النبوي');
    expect(queryCard()).not.toHaveTextContent(/سالك/);
  });

  it.each([
    ['2027-02-15T16:40', /الإفطار 5:\d\d م$/],
    ['2027-02-15T17:45', /تصل بعد الإفطار/],
  ])('at %s in Ramadan says %s', async (time, expected) => {
    await launchAt(time, WORK, HOME);
    expect(queryCard()).toHaveTextContent(expected);
  });

  it.each(['2027-02-15T13:00', '2027-02-15T18:30', '2027-01-18T16:40'])('omits iftar at %s', async (time) => {
    await launchAt(time, WORK, HOME);
    expect(queryCard()).not.toHaveTextContent(/الإفطار/);
  });
});

describe('away from the origin of a reminder to arrive by 7:10', () => {
  beforeEach(async () => {
    grantPermissions(services);
    const reminderDay = getLocalDay(MORNING_MS);
    const schedule = {
      weekdays: WORKDAYS,
      minuteOfDay: 7 * 60 + 10,
      minutesByWeekday: {},
      timeKind: 'arrive',
    } as const;
    addTrip(services, schedule);
    updatePattern(useSmartAlerts.getState().patterns[0].id, { reminderDay });
    services.location.setPosition(movePoint(HOME, 90, 2500));
    await renderApp(services);
  });

  it('says how late the user will be', () => expect(queryCard()).toHaveTextContent(/تتأخر نحو/));

  it('starts guidance to its destination', async () => {
    await pressControl(/^ابدأ الرحلة/);
    expect(getActiveTrip()?.destination).toMatchObject(WORK);
  });
});

describe('with a trip that arrives by 8:30', () => {
  const readLeaveTime = () => readText(/^اخرج قبل [^·]+$/).replace('اخرج قبل ', '');

  beforeEach(async () => {
    grantPermissions(services);
    addTrip(services, { weekdays: WORKDAYS, minuteOfDay: 8.5 * 60, minutesByWeekday: {}, timeKind: 'arrive' });
    await renderApp(services);
  });

  it("shows the alert's time to leave", () => {
    expect(services.notifications.listPending()[0].title).toContain(readLeaveTime());
  });

  it("shows the Smart Alerts screen's time to leave", async () => {
    const leaveTime = readLeaveTime();
    await pressControl(/التنبيهات/, 'tab');
    expect(screen.getByText(`اليوم ${leaveTime}`)).toBeOnTheScreen();
  });

  it('shows a jam on the usual path after the next refresh', async () => {
    services = await relaunchApp(services, 30 * MINUTE_MS);
    const { routes } = await services.api.call(routeEndpoint, services.api.listRequests('route').at(-1));
    services.api.observations = createJam(routes[0]);
    await advanceTime(MINUTE_MS + 1000);
    expectCardText('زحمة شديدة');
  });

  it('says to leave now after the arrival time has passed', async () => {
    await relaunchApp(services, 90 * MINUTE_MS);
    expectCardText('اخرج الآن · الوصول');
  });

  it('says how late the user will be', async () => {
    await relaunchApp(services, 80 * MINUTE_MS);
    expect(queryCard()).toHaveTextContent(/تتأخر نحو \d+/);
  });

  it('keeps its duration after an offline restart', async () => {
    const duration = readText(/^· /);
    await setOnline(services, false);
    await relaunchApp(services);
    expectCardText(duration);
  });
});

it('starts a learned trip to the new address after Work has changed', async () => {
  const newWork = movePoint(WORK, 0, 3000);
  learnCommute(services);
  setHomeAndWork();
  await renderApp(services);
  act(() => setCommutePlace('work', { ...createPinnedPlace(newWork, 'المقر الجديد'), isLearned: false }));
  await advanceTime();
  await pressControl('ابدأ الرحلة إلى العمل');
  expect(getActiveTrip()?.destination).toMatchObject(newWork);
});

describe('with a learned trip that stops at a school', () => {
  beforeEach(async () => {
    learnCommute(services, 8);
    await renderApp(services);
  });

  it('sends only grid points without a tap', () => {
    const requests = services.api.listRequests('route');
    const points = requests.flatMap(({ origin, destination, stops = [] }) => [origin, destination, ...stops]);
    expectCardText('خروجك 7:30');
    expect(points.map(toLatLng)).toEqual(points.map(roundToGrid));
  });

  it('shows one duration and no range', () => expect(readText(/^· /)).toMatch(/^· \d+ دقيقة$/));

  it('names the stop', () => expectCardText('في الطريق'));

  it('starts a route through the stop', async () => {
    await pressControl('ابدأ الرحلة إلى العمل');
    expect(getActiveTrip()?.state.stops).toHaveLength(1);
  });
});
