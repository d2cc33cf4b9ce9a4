import { getDistanceM } from '@darbak/core/geo';
import { expect } from '@playwright/test';
import { WORK } from '@dev/simulators/commute';
import { test } from './support/fixtures';

test('a message that is shared before onboarding leads to a route to the chosen location', async ({ page, phone }) => {
  await page.goto('/');
  await phone.tapButton('الدخول كضيف');
  await page.evaluate(() =>
    window.preview!.services.sharing.receiveText('أبو فهد geo:24.7301,46.6702\nالمستودع 24.6905, 46.6853'),
  );
  await phone.tapButton('السماح بالوصول إلى الموقع');
  await expect.poll(() => phone.countDrawnFeatures('results-symbols')).toBe(2);

  await phone.tapButton(/المستودع/);
  await expect(phone.getButton(/^تغيير الوجهة: (?!موقع \d)/)).toBeVisible();
  await phone.tapButton('ابدأ');
  expect(await page.evaluate(() => window.preview!.getActiveTrip()?.destination.lat)).toBe(24.6905);
});

test('"search this area" moves the results to the centre of the map', async ({ phone }) => {
  await phone.startAsGuest();
  await phone.tapButton('البحث عن مكان');
  await phone.tapButton('مساجد');
  await expect.poll(() => phone.countDrawnFeatures('results-symbols')).toBeGreaterThan(0);
  await phone.waitForMaps();

  await phone.panMap(WORK);
  const response = phone.page.waitForResponse((reply) => reply.url().endsWith('/search') && reply.status() === 200);
  await phone.tapButton('ابحث في هذه المنطقة');
  const [nearest] = (await (await response).json()).results;
  expect(nearest.distanceM).toBeCloseTo(getDistanceM(nearest, WORK), -1);

  await expect(phone.getButton(/^مشاركة/).first()).toBeVisible();
  await phone.tapMap(nearest);
  await expect.poll(() => phone.countDrawnFeatures('selected-result-symbols')).toBe(1);
});
