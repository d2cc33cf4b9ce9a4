import { CITIES } from '@darbak/core/cities';
import { expect } from '@playwright/test';
import { noop } from 'es-toolkit';
import { FUNCTIONS_URL } from '@dev/addresses';
import { setBackendNowMs } from '@dev/backend/clock';
import { RUSH_HOUR_MS } from '@dev/times';
import { test } from './fixtures';

const parseMondayTime = (time: string) => Date.parse(`2027-01-11T${time}+03:00`);

test.afterEach(() => setBackendNowMs(RUSH_HOUR_MS));

test('Home and Work', async ({ page, phone, captureScreen }) => {
  const card = page.getByTestId('trip-card');
  await phone.startAsGuest();
  await phone.openTab('المفضلة');
  await captureScreen('commute-favourites-unset');
  await phone.tapButton('أضف عنوان البيت');
  await captureScreen('commute-pick');
  await phone.tapButton('تحديد على الخريطة');
  await captureScreen('commute-pin');
  await phone.tapButton('هذا بيتي');
  await phone.tapButton('خيارات عنوان البيت');
  await captureScreen('commute-menu');
  await phone.tapButton('إغلاق');
  await phone.openTab('الخريطة');
  await phone.tapButton('البحث عن مكان');
  await captureScreen('commute-search');
  await phone.tapButton('أضف عنوان العمل');
  await page.getByPlaceholder('أين عملك؟').fill('المتحف الوطني');
  await phone
    .getButton(/^المتحف الوطني/)
    .first()
    .click();
  await expect(phone.getButton(/^العمل،/)).toBeVisible();
  await phone.fillField('البحث عن مكان', 'الدوام');
  await captureScreen('commute-typed');
  await phone.tapButton('رجوع');
  await expect(phone.getText('حُفظ عنوان')).toBeHidden();

  await page.route(`${FUNCTIONS_URL}/route`, noop);
  const jump = phone.jumpToTime(parseMondayTime('07:05'));
  await expect(card).toBeVisible();
  await captureScreen('commute-card-loading');
  await page.route(`${FUNCTIONS_URL}/route`, (route) => route.abort());
  await jump;
  await expect(card).toContainText('تعذّر');
  await captureScreen('commute-card-failed');
  await page.unrouteAll();
  await phone.setOnline(false);
  await phone.setOnline(true);
  await expect(card).toContainText('الوصول');
  await captureScreen('commute-card');
  await phone.setOnline(false);
  await captureScreen('commute-card-offline');
  await phone.setOnline(true);
  await page.evaluate(() => void (window.preview!.services.location.access.areServicesEnabled = false));
  await expect(card).toContainText('من البيت');
  await captureScreen('commute-card-location-off');
});

test('a trip to a holy mosque', async ({ page, phone, captureScreen }) => {
  await phone.startAsGuest(CITIES.medina.centre);
  await phone.openTab('المفضلة');
  await phone.tapButton('أضف عنوان البيت');
  await phone.tapButton('تحديد على الخريطة');
  await phone.tapButton('هذا بيتي');
  await phone.openTab('الخريطة');
  await phone.setPosition({ lat: 24.4405, lng: 39.6385 });
  await phone.jumpToTime(Date.parse('2027-02-15T17:40+03:00'));
  await expect(page.getByTestId('trip-card')).toContainText('الإفطار');
  await captureScreen('commute-card-ramadan');
});

test('a regular trip', async ({ page, phone, captureScreen }) => {
  const card = page.getByTestId('trip-card');
  await phone.startAsGuest();
  await page.evaluate(() => window.preview!.loadGeneratedWeek());
  await expect(card).toContainText('دقيقة');
  await captureScreen('commute-regular-tomorrow');
  await phone.jumpToTime(parseMondayTime('07:05'));
  await expect(card).toContainText('ابدأ');
  await captureScreen('commute-regular');
  await phone.jumpToTime(parseMondayTime('07:25'));
  await expect(card).toContainText('اخرج الآن');
  await captureScreen('commute-regular-late');
  await phone.tapButton('البحث عن مكان');
  await captureScreen('commute-suggestion');
});
