import { expect } from '@playwright/test';
import { test } from './fixtures';

test('smart alerts', async ({ page, phone, captureScreen }) => {
  await phone.startAsGuest();
  await phone.openTab('التنبيهات');
  await captureScreen('smart-alerts-off');
  await page.getByRole('switch').click();
  await captureScreen('smart-alerts-consent');
  await phone.tapButton('متابعة');
  await phone.declineExactAlarmOffer();
  await captureScreen('smart-alerts-learning');

  await phone.tapButton('إضافة رحلة');
  await captureScreen('add-trip');
  await page.getByRole('switch', { name: 'رحلة العودة' }).click();
  await phone.getButton('حفظ').scrollIntoViewIfNeeded();
  await captureScreen('add-trip-return');
  await phone.tapButton('رجوع');

  await page.evaluate(() => window.preview!.loadGeneratedWeek());
  await expect(phone.getButton(/^خروجك القادم.*كالمعتاد/)).toBeVisible();
  await captureScreen('smart-alerts');
  await phone.tapButton('خيارات من البيت إلى العمل');
  await captureScreen('smart-alerts-menu');
  await phone.tapButton('تعديل الوقت والأيام');
  await captureScreen('smart-alerts-schedule');
  await phone.tapButton('أصل قبل');
  await phone.tapButton('وقت الوصول: تأخير ساعة');
  await page.getByRole('switch', { name: 'وقت مختلف لكل يوم' }).click();
  await captureScreen('smart-alerts-weekday-times');
  await phone.tapButton('الأحد: تأخير ساعة');
  await phone.tapButton('حفظ');
  await phone.getText('خروجك القادم').scrollIntoViewIfNeeded();
  await captureScreen('smart-alerts-arrive-by');
  await phone.getText('رحلاتك المتكررة').evaluate((element) => element.scrollIntoView());
  await captureScreen('smart-alerts-trips');
  await phone.getText('زياراتك وأماكنك').scrollIntoViewIfNeeded();
  await captureScreen('smart-alerts-places');

  await phone.tapButton('خيارات من العمل إلى البيت');
  await phone.tapButton('كتم التنبيه');
  await captureScreen('smart-alerts-mute');
  await phone.tapButton('كتم لمدة أسبوع');
  await phone.getText('التنبيه مكتوم').evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen('smart-alerts-muted');
  await phone.tapButton('إضافة رحلة');
  await captureScreen('add-trip-places');
  for (const name of ['البيت', 'العمل']) await phone.tapButton(name);
  await captureScreen('add-trip-stop');
});
