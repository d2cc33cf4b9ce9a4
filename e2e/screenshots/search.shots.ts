import { expect } from '@playwright/test';
import { noop } from 'es-toolkit';
import { FUNCTIONS_URL } from '@dev/addresses';
import type { Phone } from '../support/phone';
import { test } from './fixtures';

const FIELD = 'البحث عن مكان';
const SEARCH_URL = `${FUNCTIONS_URL}/search`;
const COURIER_MESSAGE = [
  '1- أبو فهد',
  'https://maps.google.com/?q=24.7743,46.7386',
  'الباب الخلفي',
  '2- المستودع 24.69, 46.68',
  '3- سارة https://maps.app.goo.gl/x7Kq',
].join('\n');

async function waitForRows(phone: Phone) {
  await expect(phone.getButton(/^مشاركة/).first()).toBeVisible();
  await expect(phone.page.getByRole('progressbar')).toHaveCount(0);
}

function shareText({ page }: Phone, text: string) {
  return page.evaluate((value) => window.preview!.services.sharing.receiveText(value), text);
}

test('search', async ({ page, phone, captureScreen }) => {
  await phone.startAsGuest();
  await phone.tapButton(FIELD);
  await expect(phone.getButton(/^احفظ موقعك/)).toBeAttached();
  await captureScreen('search-empty');

  await phone.tapButton('وقود');
  await waitForRows(phone);
  await captureScreen('search');
  await phone.panMap({ lat: 24.75, lng: 46.7 });
  await expect(phone.getButton('ابحث في هذه المنطقة')).toBeVisible();
  await captureScreen('search-map-moved');
  await phone.tapButton('ابحث في هذه المنطقة');
  await phone.tapButton('أخرى');
  await phone.tapButton('صيدلية');
  await waitForRows(phone);
  await captureScreen('search-area');

  for (const [name, query] of [
    ['best-match', 'جامعه الملك سعود'],
    ['approximate', 'مستشفي الحبيب الزمردي'],
    ['terminals', 'مطار الملك خالد'],
  ]) {
    await phone.fillField(FIELD, query);
    await waitForRows(phone);
    await captureScreen(`search-${name}`);
  }
  await phone
    .getButton(/^مطار الملك خالد/)
    .first()
    .click();
  await expect(phone.getButton('ابدأ')).toBeVisible();
  await captureScreen('route-terminals');
  await phone.tapButton('رجوع');

  await phone.fillField(FIELD, 'ققثثصصضض');
  await expect(phone.getText('لا نتائج')).toBeVisible();
  await captureScreen('search-no-results');
  await page.route(SEARCH_URL, (route) => route.abort());
  await phone.tapButton('مطاعم');
  await expect(phone.getText('تعذّر البحث')).toBeVisible();
  await captureScreen('search-failed');
  await page.route(SEARCH_URL, noop);
  await phone.tapButton('مساجد');
  await captureScreen('search-loading');
  await phone.setOnline(false);
  await phone.fillField(FIELD, 'مطار');
  await captureScreen('search-offline');
});

test('shared locations', async ({ phone, captureScreen }) => {
  await phone.startAsGuest();
  await shareText(phone, 'https://maps.app.goo.gl/x7Kq');
  await captureScreen('search-short-link');
  await shareText(phone, 'https://www.google.com/maps/place/Kingdom+Centre/data=!4m2!3m1!1s0x1:0x1');
  await captureScreen('search-link-with-name');
  await shareText(phone, 'H5J8+F5 الطائف');
  await captureScreen('search-ambiguous');
  await shareText(phone, 'طريق أنس بن مالك، الملقا\nhttps://maps.app.goo.gl/x7Kq');
  await waitForRows(phone);
  await captureScreen('search-address-with-link');
  await shareText(phone, 'المسجد النبوي');
  await expect(phone.getText('ما تبحث عنه في')).toBeVisible();
  await captureScreen('search-other-city');
  await phone.tapButton('ابحث في المدينة المنورة');
  await waitForRows(phone);
  await captureScreen('search-in-other-city');
  await shareText(phone, COURIER_MESSAGE);
  await expect(phone.getButton(/^مشاركة (?!موقع \d)/)).toHaveCount(2);
  await captureScreen('search-message');
  await shareText(phone, 'https://www.google.com/maps/@24.7743,46.7386,17z');
  await captureScreen('search-view-centre');

  await phone.getButton(/كم$/).first().click();
  await phone.tapButton(/^تغيير نقطة الانطلاق/);
  await captureScreen('search-origin');
  await phone.tapButton(/^موقعي الحالي/);
  await phone.tapButton('ابدأ');
  await expect(phone.getButton('إنهاء')).toBeVisible();
  // Each location update redraws the maps, and a capture waits for them to be idle.
  await phone.page.evaluate(() => window.preview!.car.setSignal(false));
  await shareText(phone, 'المستودع geo:24.6905,46.6853');
  await captureScreen('search-during-trip');
});
