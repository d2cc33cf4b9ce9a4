import { expect } from '@playwright/test';
import { test } from './fixtures';

const ROUND_MESSAGE = [
  'أبو خالد 0551234567، الدور الثاني شقة 7، الدفع نقدًا 145 ريال https://maps.google.com/?q=24.7190,46.6790',
  'أم سعد، الدور الأرضي https://maps.google.com/?q=24.71905,46.67905',
  'Order #4412 https://maps.google.com/?q=24.7225,46.6720',
  'صيدلية الحي https://maps.google.com/?q=24.7300,46.6650',
  'مكتب النور، اتصل قبل الوصول https://maps.google.com/?q=24.7160,46.6680',
].join('\n');

test('a round', async ({ page, phone, captureScreen }) => {
  test.slow();
  await phone.startAsGuest();
  await phone.searchFor(ROUND_MESSAGE);
  await phone.tapButton('اجعلها محطات في جولة');
  await phone.saveRoute('جولة العليا');
  await page.goto('/favourites');
  await expect(phone.getButton('ابدأ إلى جولة العليا')).toBeVisible();
  await captureScreen('stops-favourite');
  await phone.tapButton('ابدأ إلى جولة العليا');
  await expect(page.getByTestId('next-stop')).toBeVisible();
  await phone.driveLeg(120);
  await captureScreen('stops-approach');
  await phone.tapButton('عرض المسار كاملًا');
  await captureScreen('stops-overview');
  await phone.tapButton('العودة إلى موقعي');
  await phone.driveLeg();
  await captureScreen('stops-at-stop');
  await phone.tapButton('التالي');
  await phone.tapButton('التالي');

  await phone.setOnline(false);
  await page.getByTestId('next-stop').click();
  await phone.tapButton('تخطّي');
  await captureScreen('stops-skipped-offline');
  await page.getByTestId('next-stop').click();
  await captureScreen('stops-list');
  await phone.tapButton('إغلاق');
  await phone.driveLeg();
  await phone.tapButton('التالي');
  await phone.driveLeg();
  await phone.tapButton('التالي');
  await captureScreen('stops-arrival');
});
