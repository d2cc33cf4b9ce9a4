import type { SearchResponse } from '@darbak/core/api/search';
import { CITIES } from '@darbak/core/cities';
import { fromPosition, getDistanceM } from '@darbak/core/geo';
import { parseMessage } from '@darbak/core/locations/message';
import { createPinnedPlace } from '@darbak/core/places';
import { delay } from 'es-toolkit';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { addFavourite, createFavouritePlace } from '@/store/favourites/use-favourites';
import { useTripDraft } from '@/store/route/use-trip-draft';
import { HOME, WORK } from '@dev/simulators/commute';
import { advanceTime, getSourceProps, installAsGuest, pressControl, renderApp, tapMap } from '@test/support/render-app';
import { editSearchResponses, listRowLabels, SEARCH_FIELD, setOnline, typeQuery } from '@test/support/search-screen';
import type { TestServices } from '@test/support/test-services';

const UNIVERSITY = 'جامعة الملك سعود';
let services: TestServices;

const listTextRequests = () => services.api.listRequests('search').filter(({ landmarks }) => !landmarks);
const getResults = (request: object) => (services.api.handlers.search(request) as SearchResponse).results;

beforeEach(async () => {
  services = installAsGuest();
  await renderApp(services, '/search');
});

describe('before typing', () => {
  it("offers the chosen city's landmarks", async () => {
    const landmark = { ...createPinnedPlace(CITIES.jeddah.centre, 'النافورة'), distanceM: 0 };
    editSearchResponses(services, () => ({ results: [landmark] }));
    await pressControl(/^مدينة البحث/);
    await pressControl('جدة', 'radio');
    expect(listRowLabels()).toEqual([expect.stringMatching(/^النافورة/)]);
  });

  it('shows no coordinates', () => {
    expect(screen.queryByText(/24\.\d{4}/)).toBeNull();
  });

  it('has fuel as the first chip', () => {
    expect(screen.getAllByText(/^(وقود|مطاعم|مساجد|مستشفيات)$/)[0]).toHaveTextContent('وقود');
  });
});

describe('typing', () => {
  it('sends one request for a burst of keystrokes', async () => {
    for (const text of ['ال', 'الب', 'البي']) fireEvent.changeText(screen.getByLabelText(SEARCH_FIELD), text);
    await typeQuery('البيك');
    expect(listTextRequests()).toMatchObject([{ query: 'البيك' }]);
  });

  it('does not send one character', async () => {
    await typeQuery(' م ');
    expect(listTextRequests()).toEqual([]);
  });

  it('does not replace results with a slow earlier response', async () => {
    const { search } = services.api.handlers;
    services.api.handlers.search = (request) => delay(request.query === 'هرفي' ? 3000 : 0).then(() => search(request));
    await typeQuery('هرفي');
    await typeQuery('البيك');
    await advanceTime(3000);
    expect(listRowLabels()[0]).toMatch(/^البيك/);
  });

  it('refuses text over the limit', async () => {
    await typeQuery('م'.repeat(501));
    expect(screen.getByText('النص أطول من 500 حرف')).toBeOnTheScreen();
  });

  it('can be retried after a failure', async () => {
    services.api.isServerUp = false;
    await typeQuery(UNIVERSITY);
    services.api.isServerUp = true;
    await pressControl('إعادة المحاولة');
    expect(screen.getByText(UNIVERSITY)).toBeOnTheScreen();
  });
});

describe('the list', () => {
  it('shows the street of a row', async () => {
    editSearchResponses(services, ({ results }) => ({ results: [{ ...results[0], street: 'شارع الأبراج' }] }));
    await pressControl('مساجد');
    expect(screen.getAllByText(/شارع الأبراج/)[0]).toBeOnTheScreen();
  });

  it('shows bestMatch once', async () => {
    editSearchResponses(services, ({ results }) => ({ bestMatch: results[1] }));
    await typeQuery('البيك');
    const [bestMatchLabel, ...otherLabels] = listRowLabels();
    expect(otherLabels).not.toContain(bestMatchLabel);
  });

  it('says that results are approximate', async () => {
    editSearchResponses(services, () => ({ isApproximate: true }));
    await typeQuery('البيك');
    expect(screen.getByText(/^نتائج تقريبية/)).toBeOnTheScreen();
  });

  it('names the city of a place in another city', async () => {
    editSearchResponses(services, ({ results }) => ({ bestMatch: { ...results[0], ...CITIES.mecca.centre } }));
    await typeQuery('البيك');
    expect(listRowLabels()[0]).toContain('مكة المكرمة');
  });

  it('shares a place as a link that the parser reads back', async () => {
    const [mosque] = getResults({ ...HOME, category: 'mosque' });
    await pressControl('مساجد');
    await pressControl(`مشاركة ${mosque.name}`);
    const [{ point }] = parseMessage(services.device.sharedTexts[0], HOME).locations;
    expect(getDistanceM(point, mosque)).toBeLessThan(1);
  });
});

describe('an airport with terminals', () => {
  const terminals = [createPinnedPlace(WORK, 'صالة 1'), createPinnedPlace(CITIES.riyadh.centre, 'صالة 5')];

  beforeEach(async () => {
    editSearchResponses(services, ({ results }) => ({
      results: [{ ...results[0], name: 'المطار', terminals }],
      bestMatch: null,
    }));
    await typeQuery('مطار');
  });

  it('opens a terminal from its row', async () => {
    await pressControl('صالة 5');
    expect(useTripDraft.getState().draft?.destination).toMatchObject(terminals[1]);
  });

  it('switches between the terminals in Route Preview', async () => {
    await pressControl(/^المطار/);
    await pressControl('اختر الصالة');
    await pressControl('صالة 5', 'radio');
    await pressControl('تغيير الصالة: صالة 5');
    await pressControl('صالة 1', 'radio');
    expect(useTripDraft.getState().draft?.destination).toMatchObject(terminals[0]);
  });
});

describe('the map', () => {
  const listPins = (sourceId: string) =>
    getSourceProps(sourceId).shape.features.map(({ geometry }: any) => fromPosition(geometry.coordinates));

  beforeEach(() => pressControl('وقود'));

  it('has a marker for each result', () => {
    expect(getResults({ ...HOME, category: 'fuel' })).toMatchObject(listPins('results'));
  });

  it('selects the result whose marker is tapped', async () => {
    const point = listPins('results')[2];
    await tapMap(point);
    expect(listPins('selected-result')).toEqual([point]);
  });

  it('closes when the field gets the keyboard', () => {
    fireEvent(screen.getByLabelText(SEARCH_FIELD), 'focus');
    expect(screen.getByLabelText('عرض النتائج على الخريطة')).toBeOnTheScreen();
  });
});

describe("the user's own places", () => {
  it.each([true, false])('come first when isOnline is %s', async (isOnline) => {
    act(() => void addFavourite(createFavouritePlace(services, createPinnedPlace(WORK, 'مطعم أبو فهد'))));
    await setOnline(services, isOnline);
    await typeQuery('مطعم');
    expect(listRowLabels()[0]).toMatch(/^مطعم أبو فهد/);
  });

  it('do not move a row that has just been starred', async () => {
    await typeQuery('البيك');
    const labels = listRowLabels();
    fireEvent.press(screen.getAllByLabelText('حفظ البيك في المفضلة')[1]);
    await advanceTime();
    expect(listRowLabels()).toEqual(labels);
  });
});

describe('an opened result', () => {
  beforeEach(async () => {
    await typeQuery('البيك');
    await pressControl(/^البيك/);
    await pressControl('رجوع');
    await typeQuery('');
  });

  it('is the first suggestion', () => {
    expect(listRowLabels()[0]).toMatch(/^البيك/);
  });

  it('is found offline', async () => {
    await setOnline(services, false);
    await typeQuery('بيك');
    expect(listRowLabels()).toEqual([expect.stringMatching(/^البيك/)]);
  });

  it('is removed by Clear', async () => {
    await pressControl('مسح');
    expect(screen.queryByText('البيك')).toBeNull();
  });
});
