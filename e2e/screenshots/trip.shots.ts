import { expect } from '@playwright/test';
import { test } from './fixtures';

const JEDDAH_AIRPORT = { lat: 21.6615, lng: 39.1735 };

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
