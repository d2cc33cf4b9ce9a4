import { CITIES } from '@darbak/core/cities';
import { movePoint } from '@darbak/core/geo';
import { createPinnedPlace } from '@darbak/core/places';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@darbak/core/time';
import { act, screen } from 'expo-router/testing-library';
import { openDestination, openRoutePreview } from '@/hooks/route/trip-links';
import { t } from '@/i18n';
import { formatArrivalTime } from '@/i18n/format';
import type { FavouriteRoute } from '@/lib/favourites/favourite-types';
import { HOLY_MOSQUES } from '@/lib/prayer/holy-mosques';
import { setCommutePlace } from '@/store/commute/use-commute';
import { addFavourite, createFavouriteRoute, setRouteNotify, useFavourites } from '@/store/favourites/use-favourites';
import { getActiveTrip } from '@/store/navigation/use-navigation';
import { useTripDraft } from '@/store/route/use-trip-draft';
import { HOME, WORK } from '@dev/simulators/commute';
import { createJam, planCommute } from '@test/support/fixtures';
import { advanceTime, installAsGuest, pressControl, renderApp, setSwitch, typeText } from '@test/support/render-app';
import { getKerbPoint, planRound } from '@test/support/round';
import { saveMonitoredRoute, shiftPhoneClock, type TestServices } from '@test/support/test-services';

let services: TestServices;
let favourite: FavouriteRoute;

beforeEach(() => {
  services = installAsGuest();
  favourite = saveMonitoredRoute(services);
});

it('refreshes all routes with one request a minute', async () => {
  saveMonitoredRoute(services, 'النادي', CITIES.riyadh.centre);
  await renderApp(services, '/favourites');
  await advanceTime(2 * MINUTE_MS + 1000);
  expect(services.api.listRequests('getRouteStatuses').map(({ polylines }) => polylines.length)).toEqual([2, 2, 2]);
});

it('acceptance check 8: repeated red results give one push, on any screen', async () => {
  await renderApp(services, '/settings');
  services.api.observations = createJam(planCommute());
  await advanceTime(5 * MINUTE_MS);
  expect(services.push.sent).toHaveLength(1);
});

it('shows the last status as outdated offline', async () => {
  await renderApp(services, '/favourites');
  act(() => services.device.setOnline(false));
  for (const text of ['سالك', 'بيانات غير محدّثة']) expect(screen.getByText(text)).toBeOnTheScreen();
});

describe('a route to a holy mosque during the Friday prayer', () => {
  beforeEach(async () => {
    services = installAsGuest(Date.parse('2027-01-15T11:00:00+03:00'));
    services.api.isServerUp = false;
    const route = saveMonitoredRoute(services);
    const destination = createPinnedPlace(HOLY_MOSQUES[0].centre);
    useFavourites.setState({
      routes: [{ ...route, destination, conditions: { ...route.conditions!, status: 'green' } }],
    });
    await renderApp(services, '/favourites');
  });

  it('is not shown as clear', () => {
    expect(screen.queryByText('سالك')).toBeNull();
  });

  it('says that its duration excludes the crowds', () => {
    expect(screen.getByText(/والمدة لا تشملها/)).toBeOnTheScreen();
  });
});

it('renames a route from its menu', async () => {
  await renderApp(services, '/favourites');
  await pressControl('خيارات العمل');
  await pressControl('إعادة تسمية');
  await typeText('الاسم', 'الدوام');
  await pressControl('حفظ');
  expect(screen.getByText('الدوام')).toBeOnTheScreen();
});

it('undoes a deletion', async () => {
  await renderApp(services, '/favourites');
  await pressControl('خيارات العمل');
  await pressControl('حذف');
  await pressControl('تراجع');
  expect(useFavourites.getState().routes).toMatchObject([{ id: favourite.id, notify: true }]);
});

it('leads to the system settings when notifications are blocked', async () => {
  services.notifications.permission = 'blocked';
  await renderApp(services, '/favourites');
  await pressControl('فتح الإعدادات');
  expect(services.device.settingsOpenCount).toBe(1);
});

it('opens the saved path beside a faster one from a notification at a cold start', async () => {
  services.api.observations = createJam(planCommute());
  services.notifications.launchTarget = { type: 'favouriteRoute', routeId: favourite.id };
  await renderApp(services);
  expect(screen.getByRole('radio', { name: /^مسارك/ })).toBeChecked();
  expect(screen.getByText(/يوجد مسار يوفّر/)).toBeOnTheScreen();
});

it('closes an open menu when a notification opens a route', async () => {
  await renderApp(services, '/favourites');
  await pressControl('خيارات العمل');
  await act(() => services.notifications.taps.notifyListeners({ type: 'favouriteRoute', routeId: favourite.id }));
  await advanceTime();
  expect(screen.queryByText('أوقات التنبيه', { includeHiddenElements: true })).toBeNull();
});

it('shows a two-day-old status as unknown', async () => {
  jest.advanceTimersByTime(2 * DAY_MS);
  services.device.setOnline(false);
  await renderApp(services, '/favourites');
  expect(screen.getByText('غير معروف')).toBeOnTheScreen();
});

it('words a forecast as a forecast', async () => {
  const statuses = [{ ...favourite.conditions, source: 'live', isForecast: true }];
  services.api.handlers.getRouteStatuses = () => ({ statuses });
  await renderApp(services, '/favourites');
  expect(screen.getByText(t('map.sources.forecast'), { exact: false })).toBeOnTheScreen();
});

it('names an accident on the saved path', async () => {
  const incident = { type: 'accident', isConfirmed: true, roadName: 'طريق العروبة' };
  services.api.handlers.getRouteStatuses = () => ({ statuses: [{ ...favourite.conditions, incident }] });
  await renderApp(services, '/favourites');
  expect(screen.getByText(/^حادث على طريق العروبة/)).toBeOnTheScreen();
});

describe('a route from a former Home', () => {
  const newHome = movePoint(HOME, 240, 3000);
  const setHome = (point: typeof HOME) =>
    act(async () => setCommutePlace('home', { ...createPinnedPlace(point), isLearned: false }));

  beforeEach(async () => {
    await renderApp(services, '/favourites');
    for (const point of [HOME, newHome]) await setHome(point);
  });

  it('moves to the new address with its name and alerts', async () => {
    await pressControl('نقلها');
    expect(useFavourites.getState().routes).toMatchObject([{ name: 'العمل', notify: true, origin: newHome }]);
  });

  it('is not offered a move once the change is undone', async () => {
    await setHome(HOME);
    expect(screen.queryByText(/عنوان البيت السابق/)).toBeNull();
  });
});

it('names the server when a check fails online', async () => {
  services.api.isServerUp = false;
  await renderApp(services, '/favourites');
  expect(screen.getByText(/خادم دربك لا يستجيب/)).toBeOnTheScreen();
});

it("shows the arrival time by the server's clock", async () => {
  const arrivalTime = formatArrivalTime(Date.now() + 5000, favourite.conditions!.durationS);
  shiftPhoneClock(services, 3 * HOUR_MS);
  await renderApp(services, '/favourites');
  await advanceTime(5000);
  expect(screen.getByText(`الوصول ${arrivalTime}`)).toBeOnTheScreen();
});

it('turns notify on when alert hours are saved', async () => {
  setRouteNotify(favourite.id, false);
  await renderApp(services, '/favourites');
  await pressControl('خيارات العمل');
  await pressControl(/^أوقات التنبيه/);
  await setSwitch('في أي وقت', false);
  await pressControl('حفظ');
  expect(useFavourites.getState().routes).toMatchObject([{ notify: true, schedule: { startMinute: 360 } }]);
});

describe('Start', () => {
  async function pressStart() {
    await renderApp(services, '/favourites');
    await pressControl('ابدأ إلى العمل');
  }

  it('follows the saved path although another is faster', async () => {
    services.api.observations = createJam(planCommute());
    await pressStart();
    expect(getActiveTrip()?.route.polyline).toBe(favourite.polyline);
  });

  it("plans from the driver's position", async () => {
    const position = movePoint(HOME, 180, 2000);
    services.location.setPosition(position);
    await pressStart();
    expect(services.api.listRequests('route')).toMatchObject([{ origin: position }]);
  });

  it("is not offered at the route's destination", async () => {
    services.location.setPosition(WORK);
    await renderApp(services, '/favourites');
    expect(screen.queryByText('ابدأ')).toBeNull();
  });

  it('opens Route Preview when the saved path no longer exists', async () => {
    services.api.handlers.route = () => ({ routes: [planCommute()], preferredIndex: null });
    await pressStart();
    expect(screen.getPathname()).toBe('/route');
  });

  it.each([
    ['offline', () => services.device.setOnline(false), 'يلزم الاتصال بالإنترنت لبدء الملاحة'],
    ['without location', () => (services.location.access.foreground = 'blocked'), 'الملاحة تحتاج إلى موقعك الدقيق'],
    ['when the server is down', () => (services.api.isServerUp = false), 'تعذّر إيجاد المسار، حاول مرة أخرى'],
  ])('says why it cannot start %s', async (_, blockStart, message) => {
    blockStart();
    await pressStart();
    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe("Route Preview to a saved route's destination", () => {
  async function previewFrom(position: typeof HOME) {
    services.location.setPosition(position);
    await renderApp(services);
    act(() => openDestination(favourite.destination));
    await advanceTime();
  }

  it('shows the same trip as saved', async () => {
    await previewFrom(movePoint(HOME, 180, 15));
    expect(screen.getByRole('button', { name: 'محفوظ' })).toBeOnTheScreen();
  });

  it('names the saved route when it refuses another origin', async () => {
    await previewFrom(CITIES.riyadh.centre);
    await pressControl('حفظ المسار');
    expect(screen.getByText(/مسار آخر إلى هذه الوجهة: «العمل»/)).toBeOnTheScreen();
  });

  it('updates the saved route with a new stop', async () => {
    const { stops } = planRound([getKerbPoint(2000)]);
    await renderApp(services);
    act(() => openRoutePreview({ origin: favourite.origin, stops, destination: favourite.destination }));
    await advanceTime();
    await pressControl('حفظ المسار');
    await pressControl('تحديث «العمل»');
    expect(useFavourites.getState().routes).toMatchObject([{ name: 'العمل', stops }]);
  });

  it('replaces the saved route', async () => {
    await previewFrom(CITIES.riyadh.centre);
    await pressControl('حفظ المسار');
    await pressControl('استبداله بهذا المسار');
    expect(useFavourites.getState().routes).toMatchObject([{ name: 'العمل', origin: CITIES.riyadh.centre }]);
  });
});

describe('a route with a stop', () => {
  const { route, ...places } = planRound([getKerbPoint(2000)]);

  beforeEach(() => {
    addFavourite(createFavouriteRoute(services, { ...places, name: 'المدرسة', origin: favourite.origin }, route));
    return renderApp(services, '/favourites');
  });

  it('counts the stay in its arrival time', () => {
    expect(screen.getByText(`الوصول ${formatArrivalTime(Date.now(), route.durationS + 300)}`)).toBeOnTheScreen();
  });

  it('starts without the stop once the driver has passed it', async () => {
    await act(async () => services.location.setPosition(getKerbPoint(5000)));
    await pressControl('ابدأ إلى المدرسة');
    expect(getActiveTrip()?.route.legs).toHaveLength(1);
  });

  it('opens with its stop', async () => {
    await pressControl(/طرد 1/);
    expect(useTripDraft.getState().draft?.stops).toEqual(places.stops);
  });
});
