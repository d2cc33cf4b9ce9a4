import { CITIES } from '@darbak/core/cities';
import { movePoint } from '@darbak/core/geo';
import { FlashList } from '@shopify/flash-list';
import { act, screen } from 'expo-router/testing-library';
import { formatDistance } from '@/i18n/format';
import { HOME, WORK } from '@dev/simulators/commute';
import { advanceTime, installAsGuest, panMap, pressControl, renderApp } from '@test/support/render-app';
import { delayReplies, editSearchResponses, movePhone, typeQuery } from '@test/support/search-screen';
import type { TestServices } from '@test/support/test-services';

let services: TestServices;

const getLastRequest = () => services.api.listRequests('search').findLast(({ landmarks }) => !landmarks);
const getListProps = () => screen.UNSAFE_getByType(FlashList).props;

async function scrollToEnd() {
  act(() => getListProps().onEndReached());
  await advanceTime();
}

beforeEach(async () => {
  services = installAsGuest();
  await renderApp(services, '/search');
});

describe('a category', () => {
  it('does not filter text that is typed afterwards', async () => {
    await pressControl('مطاعم');
    await typeQuery('جامعة الملك سعود');
    expect(screen.getByText('جامعة الملك سعود')).toBeOnTheScreen();
  });

  it('replaces text that was typed before', async () => {
    await typeQuery('جامعة الملك سعود');
    await pressControl('مطاعم');
    expect(getLastRequest()).toMatchObject({ category: 'restaurant', query: undefined });
  });
});

describe('a change of category with a slow server', () => {
  beforeEach(async () => {
    await pressControl('مطاعم');
    delayReplies(services, 'search', 5000);
    await pressControl('مساجد');
  });

  it('removes the previous rows', () => {
    expect(getListProps().data).toEqual([]);
  });

  it('shows progress', () => {
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });
});

describe('a failed second page', () => {
  beforeEach(async () => {
    await pressControl('مطاعم');
    services.api.isServerUp = false;
    await scrollToEnd();
  });

  it('is reported at the end of the list', () => {
    expect(screen.getByText('تعذّر تحميل بقية النتائج')).toBeOnTheScreen();
  });

  it('is appended by Retry', async () => {
    const rowCount = getListProps().data.length;
    services.api.isServerUp = true;
    await pressControl('إعادة المحاولة');
    expect(getListProps().data.length).toBeGreaterThan(rowCount);
  });
});

describe('a search in a suggested city', () => {
  beforeEach(async () => {
    editSearchResponses(services, () => ({ suggestedCity: 'mecca' }));
    await typeQuery('الكعبة');
    await pressControl('ابحث في مكة المكرمة');
  });

  it("is made from that city's centre", () => {
    expect(getLastRequest()).toMatchObject(CITIES.mecca.centre);
  });

  it('says where its distances count from', () => {
    expect(screen.getByText('المسافات من وسط مكة')).toBeOnTheScreen();
  });

  it('ends when Search is closed', async () => {
    await pressControl('رجوع');
    await pressControl('البحث عن مكان');
    await pressControl('وقود');
    expect(getLastRequest()).toMatchObject(HOME);
  });
});

it('says that a place is in another city, not that nothing matched', async () => {
  await typeQuery('المسجد النبوي');
  expect(screen.getByText('ما تبحث عنه في المدينة المنورة')).toBeOnTheScreen();
});

it("searches from a position just outside a city's bounds", async () => {
  const outskirts = { lat: 24.28, lng: 39.56 };
  await movePhone(services, outskirts);
  await pressControl('وقود');
  expect(getLastRequest()).toMatchObject(outskirts);
});

describe('in a moving car', () => {
  beforeEach(async () => {
    await pressControl('مطاعم');
    await scrollToEnd();
  });

  it('keeps the loaded rows', async () => {
    const { data } = getListProps();
    await movePhone(services, movePoint(HOME, 0, 170));
    expect(getListProps().data).toEqual(data);
  });

  it('makes the next search from the new position', async () => {
    const position = movePoint(HOME, 0, 170);
    await movePhone(services, position);
    await pressControl('وقود');
    expect(getLastRequest()).toMatchObject(position);
  });

  it('offers a refresh after a long move', async () => {
    await movePhone(services, WORK);
    await pressControl('حدّث النتائج');
    expect(getLastRequest()).toMatchObject({ ...WORK, category: 'restaurant' });
  });
});

describe('"search this area"', () => {
  beforeEach(() => pressControl('وقود'));

  it('is absent until the user moves the map', async () => {
    await advanceTime(1000);
    expect(screen.queryByText('ابحث في هذه المنطقة')).toBeNull();
  });

  it("searches around the map's centre", async () => {
    await panMap(WORK);
    await pressControl('ابحث في هذه المنطقة');
    expect(getLastRequest()).toMatchObject({ ...WORK, category: 'fuel' });
  });

  it('shows the distances by which its rows are ordered', async () => {
    await panMap(WORK);
    await pressControl('ابحث في هذه المنطقة');
    const [{ place, distanceM }] = getListProps().data;
    expect(
      screen.getByLabelText(new RegExp(`^${place.name}.*، ${formatDistance(distanceM).replace(/\s/g, ' ')}$`)),
    ).toBeOnTheScreen();
  });

  it('ends with new text', async () => {
    await panMap(WORK);
    await pressControl('ابحث في هذه المنطقة');
    await typeQuery('البيك');
    expect(getLastRequest()).toMatchObject(HOME);
  });
});
