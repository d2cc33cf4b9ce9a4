import { advanceMinutes, COMMUTE, context, listDocuments } from '@test/support/emulator';
import { range } from 'es-toolkit';
import { checkFavourites } from './check-favourites';

const ROUTE = { name: 'العمل', polyline: COMMUTE.polyline, schedule: null };
const MINUTES_TO_RUSH_HOUR = 210;

async function saveRoutes(userId: string, routes: object[]) {
  const batch = context.firestore.batch();
  routes.forEach((route, index) => batch.set(context.firestore.doc(`users/${userId}/favouriteRoutes/${index}`), route));
  await batch.commit();
}

it('sends nothing while the route is green', async () => {
  await saveRoutes('driver', [ROUTE]);
  await checkFavourites(context);
  expect(await listDocuments('alerts')).toEqual([]);
});

describe('at rush hour', () => {
  beforeEach(() => advanceMinutes(MINUTES_TO_RUSH_HOUR));

  it('sends one alert, worded as expected, from overlapping and repeated runs', async () => {
    await saveRoutes('driver', [ROUTE]);
    await Promise.all([checkFavourites(context), checkFavourites(context)]);
    await checkFavourites(context);
    expect(await listDocuments('alerts')).toMatchObject([{ title: 'العمل', body: expect.stringContaining('متوقعة') }]);
  });

  it('continues after an invalid document', async () => {
    await saveRoutes('driver', [{ polyline: 7 }, ROUTE]);
    await checkFavourites(context);
    expect(await listDocuments('alerts')).toHaveLength(1);
  });

  it('evaluates 20 routes per user, also across a page boundary', async () => {
    await saveRoutes(
      'first',
      range(490).map(() => ROUTE),
    );
    await saveRoutes(
      'second',
      range(30).map(() => ROUTE),
    );
    await checkFavourites(context);
    expect((await listDocuments('alerts')).map(({ changes }) => changes.length)).toEqual([20, 20]);
  });
});
