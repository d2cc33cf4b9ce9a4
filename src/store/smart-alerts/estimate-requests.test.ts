import { decodePolyline } from '@darbak/core/polyline';
import { getTimeMs, MINUTE_MS } from '@darbak/core/time';
import { addStop, HOME, SCHOOL, WORK } from '@dev/simulators/commute';
import { planRoutes } from '@functions/routing/plan-routes';
import { createRegionState } from '@functions/routing/region-state';
import { sampleDataset } from '@test/support/sample-dataset';
import { installWithLearning, learnTrips, measureJam, planWeek, SUNDAY } from '@test/support/smart-alerts';

const DEPARTURE_MS = getTimeMs(SUNDAY, 7 * 60);
const STATE = createRegionState(sampleDataset, 'riyadh', DEPARTURE_MS);
const [TO_SCHOOL] = planRoutes(STATE, { origin: HOME, destination: SCHOOL }).routes;
const ONWARD_ROUTES = planRoutes(STATE, { origin: SCHOOL, destination: WORK }).routes;

it.each([...ONWARD_ROUTES.keys()])('reports a jam to a driver who takes route %d after the school', async (index) => {
  const services = installWithLearning();
  const points = [TO_SCHOOL, ONWARD_ROUTES[index]].flatMap(({ polyline }) => decodePolyline(polyline));
  const trips = planWeek(-1, 7, points).flatMap((trip) =>
    trip.points === points ? addStop(trip, 12, TO_SCHOOL.lengthM) : trip,
  );
  learnTrips(services, trips);
  await services.background.wakeApp();

  jest.setSystemTime(DEPARTURE_MS - 16 * MINUTE_MS);
  measureJam(services, ONWARD_ROUTES[index]);
  await services.background.wakeApp();
  expect(services.notifications.listPending()[0].body).toMatch(/زحمة شديدة.*البديل عبر/);
});
