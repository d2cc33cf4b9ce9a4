import { CITIES } from '@darbak/core/cities';
import { HOUR_MS } from '@darbak/core/time';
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
  await captureScreen('city-list');
  await phone.tapButton('جدة');
  await expect(phone.getButton(/^الطقس المتوقع في جدة/)).toBeVisible();
  await expect(phone.getText('آخر تحديث')).toBeVisible();
  await captureScreen('map-location-off');
  await phone.tapButton(/^تغيير المدينة/);
  await captureScreen('city-picker');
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
  await phone.getText('آخر تحديث').click();
  await captureScreen('legend');
  await phone.tapButton('إغلاق');
  await expect(phone.getButton('إغلاق')).toBeHidden();
  const pin = pins.find(isInView)!;
  await page.mouse.click(pin.x, pin.y - 25);
  await captureScreen('report-details');
  await phone.tapButton('إغلاق');
  await phone.setOnline(false);
  await captureScreen('map-outdated');
  await page.evaluate(() => window.preview!.services.device.setForeground(false));
  await page.clock.setSystemTime(Date.now() + 60 * HOUR_MS);
  await page.evaluate(() => window.preview!.services.device.setForeground(true));
  await expect(phone.getText('حالة الطرق غير معروفة')).toBeVisible();
  await captureScreen('map-unknown');
});

test('outside the cities', async ({ phone, captureScreen }) => {
  await phone.startAsGuest({ lat: 21.27, lng: 40.42 });
  await captureScreen('map-outside-cities');
});

test('two reports at one spot', async ({ page, phone, captureScreen }) => {
  await phone.startAsGuest(CITIES.dammam.centre);
  await phone.panMap(CITIES.dammam.centre, 14);
  await expect.poll(() => phone.countDrawnFeatures('traffic-green')).toBeGreaterThan(0);
  const [segment] = await phone.listDrawnFeatures('traffic-green');
  const point = await page.evaluate(({ x, y }) => ({ ...[...window.preview!.maps][0].unproject([x, y]) }), segment);
  await phone.setPosition(point);
  await phone.panMap(point, 15);
  for (const type of ['إغلاق', 'حادث']) {
    await phone.tapButton('إضافة بلاغ');
    await phone.tapButton(`إرسال بلاغ: ${type}`);
    await expect(phone.getButton(`إرسال بلاغ: ${type}`)).toBeHidden();
  }
  await captureScreen('map-pins');
  await phone.tapMap(point, { x: 0, y: 14 });
  await captureScreen('segment-reports');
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
