import { formatDuration } from '@darbak/core/duration-text';
import { createPinnedPlace } from '@darbak/core/places';
import { createStop } from '@/lib/route/planned-stop';
import { HOME } from '@dev/simulators/commute';
import { createJam } from '@test/support/fixtures';
import { getKerbPoint, planRound } from '@test/support/round';
import {
  grantPermissions,
  installApp,
  restartApp,
  saveMonitoredRoute,
  type TestServices,
} from '@test/support/test-services';
import { nameStoredPin } from '../search/stored-pins';
import { checkFavouriteRoutes } from './favourite-checks';
import { addFavourite, createFavouriteRoute, updateFavouriteRoute, useFavourites } from './use-favourites';

const SCHOOL = getKerbPoint(2000);
const MINUTES_TO_RUSH_HOUR = 210;
let services: TestServices;

beforeEach(() => {
  services = installApp();
  grantPermissions(services);
});

const getSavedRoute = () => useFavourites.getState().routes[0];

function saveSchoolRun(stayMinutes = 10) {
  const { route, ...places } = planRound([SCHOOL], undefined, stayMinutes);
  const trip = { ...places, name: 'المدرسة', origin: createPinnedPlace(HOME) };
  return addFavourite({ ...createFavouriteRoute(services, trip, route), notify: true });
}

it('keeps the notes and stays through a restart', () => {
  saveSchoolRun();
  restartApp(services);
  expect(getSavedRoute().stops).toMatchObject([{ place: SCHOOL, note: 'طرد 1', stayMinutes: 10 }]);
});

it('names a stop that was saved before its address arrived', () => {
  saveSchoolRun();
  const pin = createPinnedPlace(SCHOOL);
  updateFavouriteRoute(getSavedRoute().id, { stops: [createStop(pin)] });
  nameStoredPin(pin, { street: null, district: 'الورود' });
  expect(getSavedRoute().stops[0].place.name).toBe('موقع في الورود');
});

it('saves a trip with a stop beside the direct route to its destination', () => {
  saveMonitoredRoute(services);
  expect(saveSchoolRun()).toBe('saved');
});

it('refuses a second trip through the same stops', () => {
  expect([saveSchoolRun(), saveSchoolRun()]).toEqual(['saved', 'duplicate']);
});

it('evaluates the leg after a stay in the traffic of its own time', async () => {
  saveSchoolRun(MINUTES_TO_RUSH_HOUR);
  const { durationS } = getSavedRoute().conditions!;
  await checkFavouriteRoutes(services);
  expect(getSavedRoute().conditions!.durationS / durationS).toBeCloseTo(1, 1);
});

describe('the uploaded document', () => {
  async function uploadSchoolRun() {
    await services.auth.signIn('driver', '');
    saveSchoolRun();
    await services.background.wakeApp();
    return [...services.routeUploads.documents.values()];
  }

  it('has the stays', async () => {
    expect(await uploadSchoolRun()).toMatchObject([{ stays: expect.stringMatching(/^\d+:600;$/) }]);
  });

  it("has neither a stop's name nor its note", async () => {
    expect(JSON.stringify(await uploadSchoolRun())).not.toMatch(/عميل|طرد/);
  });
});

it("counts the stays in an alert's duration", async () => {
  saveSchoolRun();
  services.api.observations = createJam(planRound([SCHOOL]).route);
  await checkFavouriteRoutes(services);
  expect(services.push.sent[0].body).toContain(formatDuration(getSavedRoute().conditions!.durationS + 600));
});
