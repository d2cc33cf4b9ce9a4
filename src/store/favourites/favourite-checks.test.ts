import { movePoint } from '@darbak/core/geo';
import { createPinnedPlace } from '@darbak/core/places';
import { decodePolyline, encodePolyline } from '@darbak/core/polyline';
import { HOUR_MS, MINUTE_MS, toIsoString } from '@darbak/core/time';
import type { TrafficLevel } from '@darbak/core/traffic-level';
import { pick } from 'es-toolkit';
import type { FavouriteRoute } from '@/lib/favourites/favourite-types';
import { HOME, simulateStay, WORK } from '@dev/simulators/commute';
import { NO_OBSERVATIONS } from '@functions/speed-model/observations';
import { createJam, planCommute } from '@test/support/fixtures';
import { measureJam } from '@test/support/smart-alerts';
import {
  grantPermissions,
  installApp,
  restartApp,
  saveMonitoredRoute,
  shiftPhoneClock,
  type TestServices,
} from '@test/support/test-services';
import { updatePreferences } from '../settings/use-preferences';
import { learnFromLocations } from '../smart-alerts/use-smart-alerts';
import { checkFavouriteRoutes, receivePushMessage } from './favourite-checks';
import { syncGeofences } from './geofences';
import { setRouteNotify, setRouteSchedule, updateFavouriteRoute, useFavourites } from './use-favourites';

const JAM = createJam(planCommute());
let services: TestServices;
let favourite: FavouriteRoute;

beforeEach(() => {
  services = installApp();
  favourite = saveMonitoredRoute(services);
});

async function wakeAppWith(observations = NO_OBSERVATIONS) {
  jest.advanceTimersByTime(5 * MINUTE_MS);
  services = restartApp(services);
  services.api.observations = observations;
  await services.background.wakeApp();
}

describe('a background wake', () => {
  it('alerts once for green, red, green, red', async () => {
    for (const observations of [JAM, NO_OBSERVATIONS, JAM]) await wakeAppWith(observations);
    expect(services.push.sent).toMatchObject([{ title: 'العمل', target: { routeId: favourite.id } }]);
  });

  it('sends one notification for routes that worsen together', async () => {
    saveMonitoredRoute(services, 'النادي', movePoint(WORK, 0, 200));
    await wakeAppWith(JAM);
    expect(services.push.sent).toMatchObject([{ body: expect.stringMatching(/^العمل: .*\nالنادي: /) }]);
  });

  it.each([
    ["the route's toggle is off", () => setRouteNotify(favourite.id, false)],
    [
      'the user is at its destination',
      () => learnFromLocations(services, simulateStay(WORK, Date.now() - HOUR_MS, Date.now())),
    ],
    ['alerts are off in Settings', () => updatePreferences({ notifyFavourites: false })],
    [
      'it is outside the alert hours',
      () => setRouteSchedule(favourite.id, { weekdays: [0], startMinute: 360, endMinute: 540 }),
    ],
  ])('sends nothing when %s', async (_, disableAlerts) => {
    disableAlerts();
    await wakeAppWith(JAM);
    expect(services.push.sent).toEqual([]);
  });
});

describe('a route whose path no longer fits the roads', () => {
  beforeEach(() => {
    const points = decodePolyline(favourite.polyline).map((point) => movePoint(point, 45, 150));
    updateFavouriteRoute(favourite.id, { polyline: encodePolyline(points) });
    measureJam(services, planCommute());
  });

  it('takes the nearest path between its ends, although another is faster now', async () => {
    await services.background.wakeApp();
    expect(useFavourites.getState().routes).toMatchObject([pick(favourite, ['id', 'name', 'notify', 'polyline'])]);
  });

  it('alerts in the same check', async () => {
    await services.background.wakeApp();
    expect(services.push.sent).toHaveLength(1);
  });

  it('is planned once per app run when the server refuses its ends', async () => {
    updateFavouriteRoute(favourite.id, { destination: createPinnedPlace({ lat: 20, lng: 50 }) });
    await checkFavouriteRoutes(services);
    await checkFavouriteRoutes(services);
    expect(services.api.listRequests('route')).toHaveLength(1);
  });
});

describe("with the phone's clock set 3 hours forward", () => {
  it('the cooldown holds', async () => {
    await wakeAppWith(JAM);
    shiftPhoneClock(services, 3 * HOUR_MS);
    for (const observations of [NO_OBSERVATIONS, JAM]) await wakeAppWith(observations);
    expect(services.push.sent).toHaveLength(1);
  });

  it("the alert hours follow the server's clock", async () => {
    setRouteSchedule(favourite.id, { weekdays: [0], startMinute: 240, endMinute: 300 });
    shiftPhoneClock(services, 3 * HOUR_MS);
    await wakeAppWith(JAM);
    expect(services.push.sent).toHaveLength(1);
  });
});

describe('an alert from the server', () => {
  beforeEach(async () => {
    await services.auth.signIn('driver', '');
    jest.advanceTimersByTime(HOUR_MS);
  });

  function deliverServerAlert({ userId = 'driver', ageMinutes = 0, status = 'red', routeId = favourite.id } = {}) {
    const changes = [{ routeId, name: '', status: status as TrafficLevel, delayS: 600, isExpected: false }];
    const createdAt = toIsoString(Date.now() - ageMinutes * MINUTE_MS);
    return services.push.deliverMessage(userId, { title: '', body: '', changes, createdAt });
  }

  it("is not repeated by the phone's own check", async () => {
    await deliverServerAlert();
    await wakeAppWith(JAM);
    expect(services.push.sent).toHaveLength(1);
  });

  it('is not shown for a closure that has ended', async () => {
    await deliverServerAlert({ status: 'grey' });
    await wakeAppWith(NO_OBSERVATIONS);
    expect(services.push.sent).toEqual([]);
  });

  it('gives way to the worse status that the check finds', async () => {
    await deliverServerAlert({ status: 'orange' });
    await wakeAppWith(JAM);
    expect(services.push.sent).toMatchObject([{ body: expect.stringContaining('زحمة شديدة') }]);
  });

  it('makes an open app check the route', async () => {
    services.push.onReceive((userId, message) => receivePushMessage(services, userId, message));
    await deliverServerAlert();
    expect(services.api.listRequests('getRouteStatuses')).toHaveLength(1);
  });

  it.each([
    ["leaves the inbox when it is for this phone's route", {}, 0],
    ["stays in the inbox when it is for another phone's route", { routeId: 'other' }, 1],
  ])('%s', async (_, alert, expectedCount) => {
    await deliverServerAlert(alert);
    await wakeAppWith();
    expect(services.push.inbox).toHaveLength(expectedCount);
  });

  it.each([
    ['is shown when it is recent', {}, 1],
    ['is dropped after 30 minutes', { ageMinutes: 31 }, 0],
    ['is dropped when it is for another user', { userId: 'previous driver' }, 0],
  ])('after a failed check, %s', async (_, alert, expectedCount) => {
    services.api.isServerUp = false;
    await deliverServerAlert(alert);
    await wakeAppWith();
    expect(services.push.sent).toHaveLength(expectedCount);
  });
});

it("sets a geofence at a monitored route's origin", async () => {
  grantPermissions(services);
  await syncGeofences(services);
  expect(services.background.geofences).toEqual([HOME]);
});
