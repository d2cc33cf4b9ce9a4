import { MINUTE_MS } from '@darbak/core/time';
import { expect } from '@playwright/test';
import { range } from 'es-toolkit';
import { reportOnRoute } from '@dev/simulators/fleet';
import { NIGHT_MS } from '@dev/times';
import { advanceTime, test } from './support/fixtures';

test.use({ startMs: NIGHT_MS });

test.beforeEach(async ({ phone }) => {
  await phone.startAsGuest();
  await phone.openTab('التنبيهات');
});

test('a generated week leads to one smart alert with a faster alternative', async ({ page, phone }) => {
  const usualRoute = await page.evaluate(() => window.preview!.loadGeneratedWeek());
  await phone.declineExactAlarmOffer();
  await expect(phone.getButton(/^البيت \d زيارات/)).toBeVisible();
  await expect(phone.getButton(/^العمل \d زيارات/)).toBeVisible();
  await expect(phone.getText(/^في الطريق: المدرسة/)).toBeVisible();
  await expect(phone.getButton(/اليوم 7:15 ص من البيت إلى العمل \d+.دقيقة.*الوصول/)).toBeVisible();

  await advanceTime(page, 165 * MINUTE_MS);
  // An alternative must save five minutes, which takes an accident on every segment of the motorways.
  for (const percent of range(25, 92, 2)) await reportOnRoute(usualRoute, 'accident', percent / 100);
  await advanceTime(page, 10 * MINUTE_MS);
  await expect(phone.getText(/^البديل عبر/)).toBeVisible();
  await advanceTime(page, 30 * MINUTE_MS);
  expect(await phone.listNotifications()).toMatchObject([
    { title: 'خروجك 7:15 ص: من البيت إلى العمل', body: expect.stringMatching(/البديل عبر .+ يوفّر/) },
  ]);
});

test('a trip with an arrival time alerts with the time to leave', async ({ page, phone }) => {
  await phone.tapButton('إضافة رحلة');
  await phone.tapButton(/^من اختر/);
  await phone.tapButton(/^موقعي الحالي/);
  await phone.tapButton(/^إلى اختر/);
  await phone.fillField('البحث عن مكان', 'جامعة الملك سعود');
  await phone
    .getButton(/^جامعة الملك سعود/)
    .first()
    .click();
  await phone.tapButton('أصل قبل');
  await phone.tapButton('حفظ');
  await phone.declineExactAlarmOffer();
  await expect(phone.getText(/بهامش .+ قبل 7:00 ص$/)).toBeVisible();

  await advanceTime(page, 180 * MINUTE_MS);
  expect(await phone.listNotifications()).toMatchObject([{ title: expect.stringMatching(/^اخرج قبل 6:\d\d ص/) }]);
});
