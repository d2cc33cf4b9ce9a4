import { expect } from '@playwright/test';
import { test } from './fixtures';

const JEDDAH_AIRPORT = { lat: 21.6615, lng: 39.1735 };

test('search', async ({ phone, captureScreen }) => {
  await phone.startAsGuest();
  await phone.tapButton('البحث عن مكان');
  await captureScreen('search-empty');
  await phone.tapButton('مطاعم');
  await phone
    .getButton(/^حفظ (?!موقعي)/)
    .nth(1)
    .click();
  await captureScreen('search-category');
  await phone.tapButton('مطاعم');
  await phone.fillField('البحث عن مكان', 'جامعه الملك سعود');
  await expect(phone.getText('أفضل تطابق')).toBeVisible();
  await expect(phone.getText('أُضيف إلى المفضلة')).toBeHidden();
  await captureScreen('search');
  await phone.fillField('البحث عن مكان', 'https://maps.app.goo.gl/x7Kq');
  await expect(phone.getText('الرابط المختصر')).toBeVisible();
  await captureScreen('search-short-link');
  await phone.setOnline(false);
  await captureScreen('search-offline');
});

test('route', async ({ phone, captureScreen }) => {
  await phone.startAsGuest();
  await phone.previewRouteTo('جامعة الملك سعود');
  await captureScreen('route');
  await phone.tapButton('عرض التفاصيل');
  await captureScreen('route-details');
});

test('route to Mecca', async ({ phone, captureScreen }) => {
  await phone.startAsGuest(JEDDAH_AIRPORT);
  await phone.searchFor('الحرم');
  await expect(phone.getButton('ابحث في مكة المكرمة')).toBeVisible();
  await captureScreen('search-other-city');
  await phone.tapButton('ابحث في مكة المكرمة');
  await phone
    .getButton(/^المسجد الحرام/)
    .first()
    .click();
  await expect(phone.getButton('ابدأ')).toBeVisible();
  await captureScreen('route-mecca');
  await phone.setOnline(false);
  await phone.tapButton('تبديل نقطة الانطلاق والوجهة');
  await captureScreen('route-offline');
});
