import { expect } from '@playwright/test';
import { test } from './fixtures';

test('onboarding', async ({ phone, captureScreen }) => {
  await phone.page.goto('/');
  await expect(phone.getButton('الدخول كضيف')).toBeVisible();
  await captureScreen('welcome');
  await phone.tapButton('إنشاء حساب أو تسجيل الدخول');
  await phone.fillField('البريد الإلكتروني', 'driver@');
  await phone.tapButton('دخول');
  await captureScreen('sign-in');
  await phone.tapButton('رجوع');
  await phone.tapButton('الدخول كضيف');
  await captureScreen('location-permission');
  await phone.tapButton('سأختار مدينتي بنفسي');
  await phone.tapButton(/^تغيير المدينة/);
  await captureScreen('city-picker');
  await phone.page.getByRole('radio', { name: 'جدة' }).click();
  await expect(phone.getButton(/^الطقس المتوقع في جدة/)).toBeVisible();
  await expect(phone.getText('آخر تحديث')).toBeVisible();
  await captureScreen('map-location-off');
});

test('map', async ({ page, phone, captureScreen }) => {
  const { width, height } = page.viewportSize()!;
  const isInView = ({ x, y }: { x: number; y: number }) => x > 90 && x < width - 20 && y > 190 && y < height - 240;
  await phone.startAsGuest();
  await captureScreen('map');
  const pins = await phone.listDrawnFeatures('reports-symbols');
  const segments = (await phone.listDrawnFeatures('traffic-red')).filter(isInView);
  const segment = segments.find(({ x, y }) => pins.every((pin) => Math.hypot(pin.x - x, pin.y - 25 - y) > 65))!;
  await page.mouse.click(segment.x, segment.y);
  await captureScreen('segment');
  await phone.tapButton('إغلاق');
  await expect(phone.getButton('إغلاق')).toBeHidden();
  await phone.tapButton(/^الطقس المتوقع/);
  await captureScreen('weather');
  await phone.tapButton('إغلاق');
  await expect(phone.getButton('إغلاق')).toBeHidden();
  const pin = pins.find(isInView)!;
  await page.mouse.click(pin.x, pin.y - 25);
  await captureScreen('report-details');
  await phone.tapButton('إغلاق');
  await phone.setOnline(false);
  await captureScreen('map-outdated');
  await page.clock.setSystemTime(Date.now() + 6 * 60_000);
  await expect(phone.getText('حالة الطرق غير معروفة')).toBeVisible();
  await captureScreen('map-unknown');
});

test('report', async ({ phone, captureScreen }) => {
  await phone.startAsGuest();
  await phone.tapButton('إضافة بلاغ');
  await captureScreen('report');
  await phone.tapButton('تحديد على الخريطة');
  await expect(phone.getText('في موقعك الحالي')).toBeHidden();
  await phone.fillField('ملاحظة (اختيارية)', 'المسار الأيمن مغلق');
  await captureScreen('report-pin');
  await phone.setOnline(false);
  await phone.tapButton('إرسال بلاغ: حادث');
  await captureScreen('report-queued');
});
