import { CITIES } from '@darbak/core/cities';
import { delay } from 'es-toolkit';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { advanceTime, installAsGuest, pressControl, renderApp, typeText } from '@test/support/render-app';
import type { TestServices } from '@test/support/test-services';

const FIELD = 'البحث عن مكان';
let services: TestServices;

beforeEach(async () => {
  services = installAsGuest();
  await renderApp(services, '/search');
});

it('sends one request for a burst of keystrokes', async () => {
  for (const text of ['ال', 'الب', 'البي']) fireEvent.changeText(screen.getByLabelText(FIELD), text);
  await typeText(FIELD, 'البيك');
  expect(services.api.listRequests('search')).toMatchObject([{ query: 'البيك' }]);
});

it('does not send one character', async () => {
  await typeText(FIELD, ' م ');
  expect(services.api.listRequests('search')).toEqual([]);
});

it('does not replace results with a slow earlier response', async () => {
  const { search } = services.api.handlers;
  services.api.handlers.search = (request) => delay(request.query === 'هرفي' ? 3000 : 0).then(() => search(request));
  await typeText(FIELD, 'هرفي');
  await typeText(FIELD, 'البيك');
  await advanceTime(3000);
  expect(screen.getAllByText(/^(هرفي|البيك)$/)[0]).toHaveTextContent('البيك');
});

it("measures from another city's centre and says so", async () => {
  await typeText(FIELD, 'الكعبة');
  await pressControl('ابحث في مكة المكرمة');
  expect(services.api.listRequests('search').at(-1)).toMatchObject(CITIES.mecca.centre);
  expect(screen.getByText('المسافات من وسط مكة المكرمة')).toBeOnTheScreen();
});

it.each([
  ['a shortened link', 'https://maps.app.goo.gl/x7Kq', /الصق هنا الرابط الكامل/],
  ['text over the limit', 'م'.repeat(501), 'النص أطول من 500 حرف'],
])('explains %s', async (_, text, message) => {
  await typeText(FIELD, text);
  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('keeps a starred place available offline', async () => {
  await typeText(FIELD, 'جامعة الملك سعود');
  await pressControl('حفظ جامعة الملك سعود في المفضلة');
  act(() => services.device.setOnline(false));
  expect(screen.getByText('جامعة الملك سعود')).toBeOnTheScreen();
});

it('lists an opened result as recent until the list is cleared', async () => {
  await typeText(FIELD, 'جامعة الملك سعود');
  await pressControl(/^جامعة الملك سعود/);
  await pressControl('رجوع');
  await typeText(FIELD, '');
  expect(screen.getByText('جامعة الملك سعود')).toBeOnTheScreen();
  await pressControl('مسح');
  expect(screen.queryByText('جامعة الملك سعود')).toBeNull();
});
