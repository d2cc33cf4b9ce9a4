import { expect } from '@playwright/test';
import { test } from './fixtures';

test('a route from a former Home', async ({ page, phone, captureScreen }) => {
  await phone.startAsGuest();
  await phone.previewRouteTo('جامعة الملك سعود');
  await phone.saveRoute('الجامعة');
  await phone.returnToMap();
  await phone.openTab('المفضلة');
  await phone.tapButton('أضف عنوان البيت');
  await phone.tapButton(/^موقعي الحالي/);
  await phone.tapButton('خيارات عنوان البيت');
  await phone.tapButton(/^تغيير/);
  await page.getByRole('textbox').filter({ visible: true }).fill('المتحف الوطني');
  await phone
    .getButton(/^المتحف الوطني/)
    .first()
    .click();
  await expect(phone.getButton('نقلها')).toBeVisible();
  await captureScreen('favourites-former-home');
});

test('favourite route states', async ({ page, phone, captureScreen }) => {
  await phone.startAsGuest();
  await phone.previewRouteTo('جامعة الملك سعود');
  await phone.saveRoute('الجامعة');
  await expect(phone.getText('أُضيف إلى المفضلة')).toBeHidden();
  await phone.setPosition({ lat: 24.79, lng: 46.7 });
  await phone.tapButton('حفظ المسار');
  await captureScreen('favourites-replace');
  await phone.tapButton('إلغاء');
  await expect(phone.getButton('إلغاء')).toBeHidden();
  await phone.returnToMap();

  await phone.openTab('المفضلة');
  await phone.tapButton('خيارات الجامعة');
  await phone.tapButton(/^أوقات التنبيه/);
  await page.getByRole('switch', { name: 'في أي وقت' }).click();
  await phone.tapButton('حفظ');
  await phone.tapButton('ليس الآن');
  await captureScreen('favourites-hours');

  await phone.setOnline(false);
  await page.clock.setSystemTime(Date.now() + 48 * 3_600_000);
  await expect(phone.getText('آخر مدة معروفة')).toBeVisible();
  await phone.tapButton('ابدأ إلى الجامعة');
  await captureScreen('favourites-outdated');
});
