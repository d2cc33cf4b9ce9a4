import { expect, type Locator } from '@playwright/test';
import { test } from './support/fixtures';
import type { Phone } from './support/phone';

const HOME = { lat: 24.79, lng: 46.75 };
const WORK_MESSAGE = 'المكتب geo:24.6903,46.6853';
const ROUND_MESSAGE = ['البعيد geo:24.6654,46.6708', 'القريب geo:24.7588,46.7302', 'الأوسط geo:24.7121,46.7005'].join(
  '\n',
);

test.use({ viewport: { width: 360, height: 640 } });

function getStopRows(phone: Phone) {
  return phone.getButton(/^المحطة \d/);
}

async function getCentre(locator: Locator) {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return [x + width / 2, y + height / 2] as const;
}

test.describe('a trip with one destination', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.startAsGuest(HOME);
    await phone.previewRouteTo(WORK_MESSAGE, '.*المكتب');
  });

  test('shows all three options on a small screen', async ({ page }) => {
    const options = page.getByRole('radio', { name: /كم/ });
    await expect(options).toHaveCount(3);
    for (const option of await options.all()) await expect(option).toBeInViewport({ ratio: 1 });
  });

  test('draws a label on each route', async ({ phone }) => {
    await expect.poll(() => phone.countDrawnFeatures('route-label-symbols')).toBe(3);
  });

  test('sends a reminder before an arrival time', async ({ phone }) => {
    await phone.tapButton(/^وقت الرحلة/);
    await phone.tapButton('تم');
    await phone.tapButton('ذكّرني');
    await expect(phone.getText('سنذكّرك')).toBeVisible();
    await phone.jumpToTime(Date.parse('2027-01-10T18:30:00+03:00'));
    await expect.poll(() => phone.listNotifications()).toHaveLength(1);
  });
});

test.describe('a shared round', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.startAsGuest(HOME);
    await phone.shareText(ROUND_MESSAGE);
    await phone.tapButton('اجعلها محطات في جولة');
    await expect(phone.getButton('ابدأ')).toBeEnabled();
    await phone.tapButton('3 محطات');
  });

  test('is reordered by dragging', async ({ page, phone }) => {
    const handles = page.getByTestId('stop-handle');
    await handles.first().hover();
    const target = await getCentre(handles.nth(1));
    await page.mouse.down();
    await page.waitForTimeout(400);
    await page.mouse.move(...target, { steps: 20 });
    await page.mouse.up();
    await expect(phone.getButton(/^المحطة 1/)).toContainText('القريب');
  });

  test('gets its best order', async ({ phone }) => {
    await phone.tapButton('أفضل ترتيب');
    await phone.tapButton(/^عند أي محطة/);
    await expect(getStopRows(phone)).toContainText(['القريب', 'الأوسط', 'البعيد']);
  });

  test('reopens from Search after a restart', async ({ page, phone }) => {
    await page.goto('/');
    await phone.tapButton('البحث عن مكان');
    await phone.tapButton(/^فتح جولة/);
    await expect(getStopRows(phone)).toContainText(['البعيد', 'القريب', 'الأوسط']);
  });
});
