import { expect } from '@playwright/test';
import { test } from './support/fixtures';

const VIEWPORT = { width: 360, height: 640 };
test.use({ startMs: Date.parse('2027-01-10T07:05+03:00'), viewport: VIEWPORT });

test.beforeEach(async ({ page, phone }) => {
  await phone.startAsGuest();
  await phone.tapButton('البحث عن مكان');
  await phone.tapButton('أضف عنوان العمل');
  await page.getByPlaceholder('أين عملك؟').fill('جامعة الملك سعود');
  await phone
    .getButton(/^جامعة الملك سعود/)
    .first()
    .click();
  await expect(phone.getButton(/^العمل،/)).toBeVisible();
  await page.goto('/');
  await expect(page.getByTestId('trip-card')).toContainText('الوصول');
});

test('a commuter starts the trip to Work in one tap after launch', async ({ page, phone }) => {
  await phone.tapButton('ابدأ الرحلة إلى العمل');
  await expect.poll(() => page.evaluate(() => window.preview!.getActiveTrip()?.destination.name)).toBe('العمل');
});

test('the card and the traffic status take under a fifth of a small screen', async ({ page }) => {
  const box = await page.getByTestId('map-card').boundingBox();
  expect(box!.height).toBeLessThan(VIEWPORT.height / 5);
});

test("the card leaves the map's ornaments uncovered", async ({ phone }) => {
  await expect.poll(() => phone.listCoveredOrnaments()).toEqual([]);
});
