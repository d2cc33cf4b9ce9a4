import { expect } from '@playwright/test';
import { TEST_LOGIN } from '@dev/test-login';
import { test } from './fixtures';

test('favourites', async ({ page, phone, captureScreen }) => {
  await phone.startAsGuest();
  await phone.openTab('المفضلة');
  await captureScreen('favourites-empty');
  await phone.openTab('الخريطة');
  for (const [query, name] of [
    ['جامعة الملك سعود', 'الجامعة'],
    ['المتحف الوطني', 'العمل'],
  ]) {
    await phone.previewRouteTo(query);
    await phone.tapButton('عرض التفاصيل');
    await phone.tapButton(/^حفظ .* في المفضلة/);
    await phone.saveRoute(name);
    await phone.returnToMap();
  }
  await phone.openTab('المفضلة');
  await page.getByRole('switch', { name: 'تنبيهات الجامعة' }).click();
  await captureScreen('favourites-background-offer');
  await phone.tapButton('ليس الآن');
  await expect(phone.getText('أُضيف إلى المفضلة')).toBeHidden();
  await captureScreen('favourites');
  await phone.tapButton('خيارات الجامعة');
  await captureScreen('favourites-menu');
  await phone.tapButton(/^أوقات التنبيه/);
  await page.getByRole('switch', { name: 'في أي وقت' }).click();
  await captureScreen('favourites-schedule');
  await phone.tapButton('حفظ');
  await expect(phone.getButton('حفظ')).toBeHidden();
  await page.mouse.move(60, 190);
  await page.mouse.down();
  await page.mouse.move(280, 190, { steps: 12 });
  await page.mouse.up();
  await captureScreen('favourites-swipe');
});

test('settings', async ({ phone, captureScreen }) => {
  await phone.startAsGuest();
  await phone.openTab('الإعدادات');
  await captureScreen('settings');
  await phone.tapButton('عن دربك وبياناتك');
  await captureScreen('about');
  await phone.tapButton('رجوع');
  await phone.tapButton(/^تستخدم دربك كضيف/);
  await phone.fillField('البريد الإلكتروني', TEST_LOGIN.email);
  await phone.fillField('كلمة المرور', TEST_LOGIN.password);
  await phone.tapButton('دخول');
  await expect(phone.getButton('تسجيل الخروج')).toBeVisible();
  await captureScreen('settings-account');
  await phone.tapButton('حذف الحساب');
  await captureScreen('delete-account');
});
