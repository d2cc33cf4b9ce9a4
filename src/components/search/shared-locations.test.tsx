import { findCity } from '@darbak/core/cities';
import { createPointLink } from '@darbak/core/locations/links';
import { createPinnedPlace } from '@darbak/core/places';
import { TrueSheet } from '@lodev09/react-native-true-sheet';
import { act, screen } from 'expo-router/testing-library';
import { redirectSystemPath } from '@/app/+native-intent';
import { openDestination } from '@/hooks/route/trip-links';
import { startNavigation } from '@/store/navigation/navigation-session';
import { getActiveTrip } from '@/store/navigation/use-navigation';
import { useTripDraft } from '@/store/route/use-trip-draft';
import { WORK } from '@dev/simulators/commute';
import { planCommute } from '@test/support/fixtures';
import { advanceTime, getCamera, installAsGuest, pressControl, renderApp } from '@test/support/render-app';
import { listRowLabels, SEARCH_FIELD, setOnline } from '@test/support/search-screen';
import { installApp, type TestServices } from '@test/support/test-services';

const POINT = { lat: 24.7301, lng: 46.6702 };
const MESSAGE = `الاستراحة ${createPointLink(POINT)}`;
const MESSAGE_ROWS = [expect.stringContaining('الاستراحة')];
const SHORTENED_LINK = 'https://maps.app.goo.gl/x7Kq';
let services: TestServices;

async function shareText(text: string) {
  act(() => services.sharing.receiveText(text));
  await advanceTime();
  await advanceTime(250);
}

beforeEach(() => {
  services = installAsGuest();
});

it('shows the share that started the app', async () => {
  services.sharing.receiveText(MESSAGE);
  await renderApp(services);
  expect(listRowLabels()).toEqual(MESSAGE_ROWS);
});

it('shows a share from before onboarding once onboarding ends', async () => {
  services = installApp();
  await renderApp(services);
  await shareText(MESSAGE);
  await pressControl('الدخول كضيف');
  await pressControl('السماح بالوصول إلى الموقع');
  expect(listRowLabels()).toEqual(MESSAGE_ROWS);
});

it.each([
  ['geo:24.7,46.6', true, '/'],
  ['darbak://expo-sharing', false, null],
  ['darbak://favourites', false, 'darbak://favourites'],
])('routes the system URL %s (initial: %s) to %s', (path, initial, expectedPath) => {
  expect(redirectSystemPath({ path, initial })).toBe(expectedPath);
});

describe('a share during a trip', () => {
  beforeEach(async () => {
    startNavigation(services, planCommute(), createPinnedPlace(WORK, 'العمل'));
    await renderApp(services, '/navigation');
    await shareText(MESSAGE);
  });

  it('is shown', () => {
    expect(listRowLabels()).toEqual(MESSAGE_ROWS);
  });

  it('leads back to the running trip', async () => {
    await pressControl('عُد إليها');
    expect(screen).toHavePathname('/navigation');
  });

  it("leaves Android's back button to Search", () => {
    expect(services.device.backButton.count).toBe(0);
  });

  it('replaces the trip on Start', async () => {
    await pressControl(/الاستراحة/);
    await pressControl('ابدأ');
    expect(getActiveTrip()?.destination).toMatchObject(POINT);
  });
});

describe('with the app open', () => {
  beforeEach(() => renderApp(services));

  it('lists every location of a message', async () => {
    await shareText(`${MESSAGE}\nالمستودع 24.6905, 46.6853`);
    expect(listRowLabels()).toEqual([...MESSAGE_ROWS, expect.stringContaining('المستودع')]);
  });

  it('lists an unreadable line beside a location', async () => {
    await shareText(`${MESSAGE}\nسارة ${SHORTENED_LINK}`);
    expect(screen.getByText(`سارة ${SHORTENED_LINK}`, { exact: false })).toBeOnTheScreen();
  });

  it('frames the city that has most of the locations', async () => {
    await shareText('geo:24.7301,46.6702\ngeo:26.4445,50.1120\ngeo:26.2886,50.2130');
    expect(findCity(getCamera().centre)).toBe('dammam');
  });

  it('names a location as its link does', async () => {
    await shareText('https://maps.apple.com/?ll=24.7301,46.6702&q=Anjum+Hotel');
    await pressControl(/^Anjum Hotel، (?!Anjum)/);
    expect(useTripDraft.getState().draft?.destination).toMatchObject({ name: 'Anjum Hotel' });
  });

  it('marks each imprecise location of a list briefly', async () => {
    await shareText('24.73, 46.67\n24.69, 46.68');
    expect(screen.getAllByText(/موقع تقريبي/)).toHaveLength(2);
  });

  it('searches the address beside a shortened link, without uploading the link', async () => {
    await shareText(`طريق العروبة\nالرياض\n${SHORTENED_LINK}`);
    expect(services.api.listRequests('search').at(-1)).toMatchObject({ query: 'طريق العروبة، الرياض' });
  });

  it('still opens a shortened link beside an address', async () => {
    await shareText(`طريق العروبة ${SHORTENED_LINK}`);
    await pressControl('افتح الرابط');
    expect([services.sharing.openedLinks, listRowLabels().length > 0]).toEqual([[SHORTENED_LINK], true]);
  });

  it('reads a link of over 500 characters', async () => {
    await shareText(`${MESSAGE}&g_ep=${'A'.repeat(600)}`);
    expect(listRowLabels()).toEqual(MESSAGE_ROWS);
  });

  it.each(['إضافة بلاغ', /^تغيير المدينة/])('closes the sheet that %s opened', async (buttonName) => {
    await pressControl(buttonName);
    await shareText(MESSAGE);
    expect(screen.UNSAFE_queryAllByType(TrueSheet).length).toBe(0);
  });

  it('measures a share from the user after a search in another city', async () => {
    await pressControl(SEARCH_FIELD);
    await pressControl(/^مدينة البحث/);
    await pressControl('جدة', 'radio');
    await shareText(MESSAGE);
    expect(screen.getByText('المسافات من موقعك')).toBeOnTheScreen();
  });

  it('reads a message offline', async () => {
    await setOnline(services, false);
    await shareText(MESSAGE);
    expect(listRowLabels()).toEqual(MESSAGE_ROWS);
  });

  it('does not upload a message that has a location', async () => {
    await shareText(MESSAGE);
    await pressControl('مسح البحث');
    await advanceTime(1000);
    expect(JSON.stringify(services.api.calls)).not.toContain('الاستراحة');
  });

  it('warns about the centre of a view', async () => {
    await shareText('https://www.google.com/maps/@24.7301,46.6702,17z');
    expect(screen.getByText(/وسط خريطته/)).toBeOnTheScreen();
  });

  it('searches for the address in a geo link', async () => {
    await shareText('geo:0,0?q=جامعة الملك سعود');
    expect(services.api.listRequests('search').at(-1)).toMatchObject({ query: 'جامعة الملك سعود' });
  });

  it('offers a search for the name in a link without coordinates', async () => {
    await shareText('https://www.google.com/maps/place/البيك/data=!4m2!3m1!1s0x1:0x1');
    await pressControl('ابحث عن «البيك»');
    expect(screen.getByLabelText(SEARCH_FIELD)).toHaveDisplayValue('البيك');
  });

  it('opens a shortened link', async () => {
    await shareText(`مقهى الحي\n${SHORTENED_LINK}`);
    await pressControl('افتح الرابط');
    expect(services.sharing.openedLinks).toEqual([SHORTENED_LINK]);
  });

  it('reports that no app opens a shortened link', async () => {
    services.sharing.hasBrowser = false;
    await shareText(SHORTENED_LINK);
    await pressControl('افتح الرابط');
    expect(screen.getByText('لا يوجد تطبيق يفتح هذا الرابط')).toBeOnTheScreen();
  });

  it("answers an open request for a trip's origin", async () => {
    act(() => openDestination(createPinnedPlace(WORK)));
    await advanceTime();
    await pressControl(/^تغيير نقطة الانطلاق/);
    await shareText(MESSAGE);
    await pressControl(/الاستراحة/);
    expect(useTripDraft.getState().draft).toMatchObject({ origin: POINT, destination: WORK });
  });
});

describe('the paste button', () => {
  beforeEach(async () => {
    services.sharing.copyText(MESSAGE);
    await renderApp(services, '/search');
  });

  it("shows the clipboard's location", async () => {
    await pressControl('لصق');
    expect(listRowLabels()).toEqual(MESSAGE_ROWS);
  });

  it('explains a denied paste prompt', async () => {
    services.sharing.allowsPaste = false;
    await pressControl('لصق');
    expect(screen.getByText(/اسمح باللصق/)).toBeOnTheScreen();
  });
});
