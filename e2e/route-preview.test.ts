import { expect, type Locator } from '@playwright/test';
import { createDeliveries, toMessage } from '@test/support/deliveries';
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

async function openRound(phone: Phone, message: string) {
  await phone.startAsGuest(HOME);
  await phone.shareText(message);
  await phone.tapButton('اجعلها محطات في جولة');
  await expect(phone.getButton('ابدأ')).toBeEnabled();
  await phone.tapButton('عرض التفاصيل');
  await expect(phone.getButton(/^المحطة 3 /)).toBeInViewport({ ratio: 1 });
  await phone.page.waitForFunction(() => document.getAnimations().every(({ playState }) => playState !== 'running'));
  await phone.waitForMaps();
}

/** Leaves the pointer pressed over `target`. */
async function dragFirstStop({ page }: Phone, target: Locator) {
  const handle = page.getByTestId('stop-handle').first();
  const getWidth = async () => (await handle.boundingBox())!.width;
  await handle.hover();
  const restingWidth = await getWidth();
  const centre = await getCentre(target);
  await page.mouse.down();
  // A row grows when its drag has started.
  await expect.poll(getWidth).toBeGreaterThan(restingWidth);
  await page.mouse.move(...centre, { steps: 20 });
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

  test('draws the route over a quarter of the height of a small screen', async ({ page, phone }) => {
    await phone.waitForMaps();
    const getPinY = async (layerId: string) => (await phone.listDrawnFeatures(layerId))[0]?.y;
    await expect
      .poll(async () => (await getPinY('destination-symbols')) - (await getPinY('origin-symbols')))
      .toBeGreaterThan(page.viewportSize()!.height / 4);
  });

  test('sends a reminder before an arrival time', async ({ phone }) => {
    await phone.tapButton(/^وقت الرحلة/);
    await phone.tapButton('تم');
    await phone.tapButton('ذكّرني');
    await phone.declineExactAlarmOffer();
    await expect(phone.getText('سنذكّرك')).toBeVisible();
    await phone.jumpToTime(Date.parse('2027-01-10T18:30:00+03:00'));
    await expect.poll(() => phone.listNotifications()).toHaveLength(1);
  });
});

test.describe('a shared round', () => {
  test.beforeEach(({ phone }) => openRound(phone, ROUND_MESSAGE));

  test('is reordered by dragging', async ({ page, phone }) => {
    await dragFirstStop(phone, page.getByTestId('stop-handle').nth(1));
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
    await phone.tapButton('عرض التفاصيل');
    await expect(getStopRows(phone)).toContainText(['البعيد', 'القريب', 'الأوسط']);
  });
});

test('a stop that is held at the edge of a list of 20 scrolls to its end', async ({ page, phone }) => {
  await openRound(phone, toMessage(createDeliveries(20)));
  await dragFirstStop(phone, phone.getButton('حفظ المسار'));
  await expect(phone.getButton('إضافة محطة')).toBeInViewport();
  await page.mouse.up();
  await expect(phone.getButton(/^المحطة 20 .* طلب 1 /)).toBeVisible();
});
