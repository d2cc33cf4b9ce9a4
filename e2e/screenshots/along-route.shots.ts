import { noop, range } from 'es-toolkit';
import { HOME } from '@dev/simulators/commute';
import { test } from './fixtures';

const SEARCH_URL = '**/searchAlongRoute';
const CHOICE_NAME = /^توقف عند/;

test.beforeEach(async ({ phone }) => {
  test.slow();
  await phone.startAsGuest(HOME);
  await phone.previewRouteTo('جامعة الملك سعود');
});

test('on the way in Route Preview', async ({ phone, captureScreen }) => {
  await phone.tapButton('بحث في الطريق');
  await phone.getButton(CHOICE_NAME).first().waitFor();
  await captureScreen('along-route-list');
  await phone.fillField('اسم المكان أو نوعه', 'ظظظظ');
  await phone.getText('لم نجد شيئًا').waitFor();
  await captureScreen('along-route-empty');
  await phone.fillField('اسم المكان أو نوعه', 'قهوة');
  await phone.getButton(CHOICE_NAME).first().click();
  await phone.getButton('ابدأ').click({ trial: true });
  await captureScreen('along-route-added');
});

test('on the way in Navigation', async ({ page, phone, captureScreen }) => {
  const firstChoice = phone.getButton(CHOICE_NAME).first();
  await phone.tapButton('ابدأ');
  await page.evaluate(() => setInterval(() => window.preview!.moveAlongRoute(20), 3000));
  await captureScreen('along-route-bar');
  await phone.tapButton('مسجد في الطريق');
  await firstChoice.waitFor();
  await captureScreen('along-route-cards');

  await phone.setOnline(false);
  await captureScreen('along-route-offline');
  await phone.setOnline(true);
  await page.route('**/route', (route) => route.abort());
  await firstChoice.click();
  await captureScreen('along-route-not-added');
  await page.unroute('**/route');
  await page.route(SEARCH_URL, noop);
  await phone.tapButton('مطعم في الطريق');
  await captureScreen('along-route-loading');
  await page.route(SEARCH_URL, (route) => route.abort());
  await phone.tapButton('وقود في الطريق');
  await captureScreen('along-route-failed');
  await page.unroute(SEARCH_URL);
  await phone.tapButton('إعادة المحاولة');
  await firstChoice.click();
  await page.getByTestId('next-stop').waitFor();
  await captureScreen('along-route-next-stop');
});

test('on the way with 20 stops', async ({ phone, captureScreen }) => {
  await phone.shareText(
    range(20)
      .map((index) => `geo:24.${780 - index * 3},46.72`)
      .join('\n'),
  );
  await phone.tapButton('اجعلها محطات في جولة');
  await phone.tapButton('بحث في الطريق');
  await captureScreen('along-route-full');
});
