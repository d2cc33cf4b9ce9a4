import { movePoint } from '@darbak/core/geo';
import { MINUTE_MS, toIsoString } from '@darbak/core/time';
import type { FavouriteRoute } from '@/lib/favourites/favourite-types';
import { HOME, WORK } from '@dev/simulators/commute';
import { NO_OBSERVATIONS } from '@functions/speed-model/observations';
import { createJam, planCommute } from '@test/support/fixtures';
import {
  grantPermissions,
  installApp,
  restartApp,
  saveMonitoredRoute,
  type TestServices,
} from '@test/support/test-services';
import { updatePreferences } from '../settings/use-preferences';
import { syncGeofences } from './geofences';
import { updateFavouriteRoute } from './use-favourites';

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
  it('alerts once for green, red, green, red, with a target that opens the route', async () => {
    for (const observations of [JAM, NO_OBSERVATIONS, JAM]) await wakeAppWith(observations);
    expect(services.push.sent).toMatchObject([{ title: 'العمل', target: { routeId: favourite.id } }]);
  });

  it('sends one notification for routes that worsen together', async () => {
    saveMonitoredRoute(services, 'النادي', movePoint(WORK, 0, 200));
    await wakeAppWith(JAM);
    expect(services.push.sent).toMatchObject([{ body: expect.stringMatching(/^العمل: .*\nالنادي: /) }]);
  });

  it.each([
    ["the route's toggle is off", () => updateFavouriteRoute(favourite.id, { notify: false })],
    ['alerts are off in Settings', () => updatePreferences({ notifyFavourites: false })],
    [
      'it is outside the alert hours',
      () => updateFavouriteRoute(favourite.id, { schedule: { weekdays: [0], startMinute: 360, endMinute: 540 } }),
    ],
  ])('sends nothing when %s', async (_, disableAlerts) => {
    disableAlerts();
    await wakeAppWith(JAM);
    expect(services.push.sent).toEqual([]);
  });
});

describe('an alert from the server', () => {
  beforeEach(() => services.auth.signIn('driver', ''));

  function deliverServerAlert(userId: string, ageMinutes: number) {
    jest.advanceTimersByTime(60 * MINUTE_MS);
    const changes = [{ routeId: favourite.id, name: '', status: 'red' as const, delayS: 600, isExpected: false }];
    const createdAt = toIsoString(Date.now() - ageMinutes * MINUTE_MS);
    return services.push.deliverMessage(userId, { title: '', body: '', changes, createdAt });
  }

  it("is not repeated by the phone's own check", async () => {
    await deliverServerAlert('driver', 0);
    await wakeAppWith(JAM);
    expect(services.push.sent).toHaveLength(1);
  });

  it.each([
    ['is shown when it is recent', 'driver', 0, 1],
    ['is dropped after 30 minutes', 'driver', 31, 0],
    ['is dropped when it is for another user', 'previous driver', 0, 0],
  ])('%s', async (_, userId, ageMinutes, expectedCount) => {
    services.api.isServerUp = false;
    await deliverServerAlert(userId, ageMinutes);
    await wakeAppWith();
    expect(services.push.sent).toHaveLength(expectedCount);
  });
});

it("sets a geofence at a monitored route's origin", async () => {
  grantPermissions(services);
  await syncGeofences(services);
  expect(services.background.geofences).toEqual([HOME]);
});
