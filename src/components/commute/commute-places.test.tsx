import { getDistanceM, movePoint } from '@darbak/core/geo';
import { createPinnedPlace, isUnnamedPin } from '@darbak/core/places';
import { act, screen } from 'expo-router/testing-library';
import { requestPlace } from '@/hooks/search/request-place';
import { useCommute } from '@/store/commute/use-commute';
import { addFavourite, createFavouritePlace, useFavourites } from '@/store/favourites/use-favourites';
import { useTripDraft } from '@/store/route/use-trip-draft';
import { useRecentPlaces } from '@/store/search/use-recent-places';
import { HOME, WORK } from '@dev/simulators/commute';
import { learnCommute, MORNING_MS, setHomeAndWork } from '@test/support/commute';
import { advanceTime, installAsGuest, panMap, pressControl, relaunchApp, renderApp } from '@test/support/render-app';
import { editSearchResponses, listRowLabels, SEARCH_FIELD, setOnline, typeQuery } from '@test/support/search-screen';
import type { TestServices } from '@test/support/test-services';

const UNIVERSITY = 'جامعة الملك سعود';

let services: TestServices;
beforeEach(() => void (services = installAsGuest(MORNING_MS)));

async function pickUniversity() {
  await typeQuery(UNIVERSITY);
  await pressControl(new RegExp(`^${UNIVERSITY}`));
}

describe('an unset place', () => {
  beforeEach(() => renderApp(services, '/favourites'));

  it('keeps a search result across a restart', async () => {
    await pressControl('أضف عنوان العمل');
    await pickUniversity();
    await relaunchApp(services);
    expect(useCommute.getState().work).toMatchObject({ name: UNIVERSITY, isLearned: false });
  });

  it("takes the user's position", async () => {
    await pressControl('أضف عنوان البيت');
    await pressControl(/^موقعي الحالي/);
    expect(useCommute.getState().home).toMatchObject(HOME);
  });

  describe('set by a pin', () => {
    const point = movePoint(HOME, 90, 400);
    beforeEach(async () => {
      await pressControl('أضف عنوان البيت');
      await pressControl('تحديد على الخريطة');
      await panMap(point);
      await pressControl('هذا بيتي');
    });

    it("takes the map's centre", () => expect(useCommute.getState().home).toMatchObject(point));
    it('gets an address', () => expect(isUnnamedPin(useCommute.getState().home!)).toBe(false));
    it('returns to Favourites', () => expect(screen).toHavePathname('/favourites'));
  });
});

it('invites the user to set a place whose name is typed', async () => {
  await renderApp(services, '/search');
  await typeQuery(' الدوام ');
  expect(screen.getByText('أضف عنوان العمل')).toBeOnTheScreen();
});

describe('in Favourites', () => {
  beforeEach(async () => {
    setHomeAndWork();
    await renderApp(services, '/favourites');
    await pressControl('خيارات عنوان العمل');
  });

  it('changes a place', async () => {
    await pressControl('تغيير العنوان');
    await pickUniversity();
    expect(screen.getByRole('button', { name: `العمل، ${UNIVERSITY}` })).toBeOnTheScreen();
  });

  it('removes a place', async () => {
    await pressControl('حذف');
    expect(useCommute.getState().work).toBeNull();
  });

  it('undoes a removal', async () => {
    await pressControl('حذف');
    await pressControl('تراجع');
    expect(useCommute.getState().work).toMatchObject(WORK);
  });
});

describe('in Search', () => {
  beforeEach(async () => {
    setHomeAndWork();
    await renderApp(services, '/search');
  });

  it('opens a route to a place', async () => {
    await pressControl(/^العمل،/);
    expect(useTripDraft.getState().draft?.destination).toMatchObject({ ...WORK, name: 'العمل' });
  });

  it('keeps a place out of the recent places', async () => {
    await pressControl(/^العمل،/);
    expect(useRecentPlaces.getState().places).toEqual([]);
  });

  it.each([
    ['البيت', 'البيت'],
    ['منزل', 'البيت'],
    ['Home', 'البيت'],
    ['الدوام', 'العمل'],
    ['شغلي', 'العمل'],
    ['wor', 'العمل'],
  ])('lists for "%s" first %s', async (query, expected) => {
    await typeQuery(query);
    expect(listRowLabels()[0]).toMatch(new RegExp(`^${expected}،`));
  });

  it('shows no approximate results for the name of a place', async () => {
    editSearchResponses(services, () => ({ isApproximate: true }));
    await typeQuery('الدوام');
    expect(screen.queryByText(/^نتائج تقريبية/)).toBeNull();
  });

  it('finds a place offline', async () => {
    await setOnline(services, false);
    await typeQuery('الدوام');
    expect(listRowLabels()).toEqual([expect.stringMatching(/^العمل،/)]);
  });

  it('returns a place to the screen that requested one', async () => {
    const onSelect = jest.fn();
    act(() => requestPlace({ role: 'origin', onSelect }));
    await advanceTime();
    await pressControl(/^العمل،/);
    expect(onSelect).toHaveBeenCalledWith(expect.objectContaining({ ...WORK, name: 'العمل' }));
  });
});

describe('a learned place', () => {
  beforeEach(async () => {
    learnCommute(services);
    await renderApp(services, '/favourites');
  });

  it('is not Home without consent', () => expect(useCommute.getState().home).toBeNull());

  it('becomes Home after consent', async () => {
    await pressControl('نعم');
    expect(getDistanceM(useCommute.getState().home!, HOME)).toBeLessThan(200);
  });

  it('is not sent for its address', async () => {
    await pressControl('نعم');
    expect(services.api.listRequests('getAddress')).toEqual([]);
  });

  it('is not offered again after a refusal', async () => {
    await pressControl('إغلاق');
    await relaunchApp(services);
    await pressControl(SEARCH_FIELD);
    expect(screen.getByText(/^تعرّفنا على/)).toHaveTextContent(/مكان عملك/);
  });
});

it('moves a favourite named «المنزل» to Home after consent', async () => {
  addFavourite(createFavouritePlace(services, createPinnedPlace(HOME, 'المنزل')));
  await renderApp(services, '/favourites');
  await pressControl('نعم');
  expect([useCommute.getState().home, useFavourites.getState().places]).toMatchObject([HOME, []]);
});
