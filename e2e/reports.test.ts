import { HOUR_MS } from '@darbak/core/time';
import { expect } from '@playwright/test';
import { advanceTime, test } from './support/fixtures';
import { Phone } from './support/phone';

const PIN_LAYER = 'reports-symbols';

async function reportClosure(phone: Phone) {
  await phone.tapButton('إضافة بلاغ');
  await phone.tapButton('إرسال بلاغ: إغلاق');
}

test('acceptance check 9: report', async ({ browser, page, phone }) => {
  const reporter = new Phone(await browser.newPage());
  await phone.startAsGuest();
  await reporter.startAsGuest();
  await reportClosure(reporter);
  await expect.poll(() => phone.listDrawnFeatures(PIN_LAYER)).toMatchObject([{ properties: { image: 'closure' } }]);
  await reporter.page.close();
  await advanceTime(page, 6 * HOUR_MS);
  await expect.poll(() => phone.countDrawnFeatures(PIN_LAYER)).toBe(0);
});

test('acceptance check 10: report outside cities', async ({ phone }) => {
  await phone.startAsGuest({ lat: 23.5, lng: 45 });
  await reportClosure(phone);
  await expect(phone.getText(/^خارج المدن المدعومة$/)).toBeVisible();
});

test('acceptance check 12: offline', async ({ page, phone }) => {
  await phone.startAsGuest();
  await phone.setOnline(false);
  await expect(phone.getText('بيانات غير محدّثة')).toBeVisible();
  await reportClosure(phone);
  await expect(phone.getText('سنرسله عند عودة الاتصال')).toBeVisible();

  const response = page.waitForResponse((candidate) => candidate.url().endsWith('submitReport'));
  await phone.setOnline(true);
  expect(await (await response).json()).toMatchObject({ type: 'closure', city: 'riyadh' });
  await expect(phone.getText('بيانات غير محدّثة')).toBeHidden();
});
