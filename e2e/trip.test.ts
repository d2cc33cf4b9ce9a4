import { CITIES } from '@darbak/core/cities';
import { expect } from '@playwright/test';
import { advanceTime, editResponses, test } from './support/fixtures';

const DESTINATION = 'جامعة الملك سعود';

test('acceptance check 4: search sorting', async ({ page, phone }) => {
  await editResponses(page, 'search', (body) => {
    body.results = [3000, 500, 1000].map((distanceM, index) => ({ ...body.results[index], distanceM }));
    body.nextOffset = null;
  });
  await phone.startAsGuest();
  await phone.tapButton('البحث عن مكان');
  await phone.tapButton('مساجد');
  await expect(page.getByText(/^\d+ ك?م$/)).toHaveText(['500 م', '1 كم', '3 كم']);
});

test('acceptance check 5: route preview', async ({ page, phone }) => {
  await phone.startAsGuest();
  await phone.previewRouteTo(DESTINATION);
  await expect(phone.getText(/^[\d.]+ كم · الوصول/)).toBeVisible();
  await expect(page.getByRole('heading', { name: /^\d+ (دقيقة|دقائق)$/ })).toBeVisible();
  const instruction = page.getByRole('listitem').first();
  await expect(instruction).toContainText('انطلق');
  const iconBox = await instruction.locator('svg').boundingBox();
  expect(iconBox!.x).toBeGreaterThan(page.viewportSize()!.width / 2);
});

test('acceptance check 6: navigation', async ({ page, phone }) => {
  const getPolyline = () => page.evaluate(() => window.preview!.getActiveTrip()!.route.polyline);
  const getRemainingKm = async () => Number.parseFloat(await phone.getText(/كم · الوصول/).innerText());
  await phone.startAsGuest();
  await phone.previewRouteTo(DESTINATION);
  await phone.tapButton('ابدأ');
  const [firstPolyline, totalKm] = [await getPolyline(), await getRemainingKm()];

  await advanceTime(page, 120_000);
  await phone.moveAlongRoute(2000);
  await expect(page.getByLabel('سرعتك 61 كم/س')).toBeVisible();
  expect(await getRemainingKm()).toBeCloseTo(totalKm - 2, 0);

  await phone.moveAlongRoute(2020, 60);
  await advanceTime(page, 10_000);
  await phone.moveAlongRoute(2040, 60);
  await expect.poll(getPolyline).not.toBe(firstPolyline);
});

test('a long press on the map opens a route to that point', async ({ page, phone }) => {
  await phone.startAsGuest();
  await phone.waitForMaps();
  await page.mouse.click(120, 300, { delay: 700 });
  await expect(phone.getButton(/^تغيير الوجهة: (?!موقع \d)/)).toBeVisible();
});

test('a courier in Dammam navigates to a pasted location and arrives', async ({ page, phone }) => {
  await phone.startAsGuest(CITIES.dammam.centre);
  await phone.previewRouteTo('موقع العميل https://maps.google.com/?q=26.2900,50.2050', '.*موقع العميل');
  await phone.tapButton('ابدأ');
  await advanceTime(page, 30 * 60_000);
  await phone.moveAlongRoute(Infinity);
  await expect(phone.getText('وصلت، الحمد لله على السلامة')).toBeVisible();
});
