import { CITIES } from '@darbak/core/cities';
import { expect } from '@playwright/test';
import { test } from './fixtures';

test('report states', async ({ phone, captureScreen }) => {
  await phone.startAsGuest();
  await phone.tapButton('إضافة بلاغ');
  await phone.tapButton('إرسال بلاغ: إغلاق');
  await expect(phone.getText('وصل بلاغك')).toBeVisible();
  await expect(phone.getText('وصل بلاغك')).toBeHidden();
  await phone.tapPin(CITIES.riyadh.centre);
  await captureScreen('report-own-closure');
  await phone.tapButton('سحب البلاغ');
  await expect(phone.getText(/سُحب بلاغك|سنسحب بلاغك/)).toBeVisible();

  await phone.setOnline(false);
  await phone.setPosition({ lat: 21.45, lng: 39.06 });
  await phone.tapButton('إضافة بلاغ');
  await phone.tapButton('إرسال بلاغ: حادث');
  await expect(phone.getText('حفظنا بلاغك')).toBeVisible();
  await phone.setOnline(true);
  await expect(phone.getText('لم يُرسَل')).toBeVisible();
  await expect(phone.getText('حفظنا بلاغك')).toBeHidden();
  await captureScreen('report-failure');
});
