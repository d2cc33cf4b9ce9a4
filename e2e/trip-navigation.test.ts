import { MINUTE_MS } from '@darbak/core/time';
import { expect, type Page } from '@playwright/test';
import { advanceTime, editResponses, test } from './support/fixtures';

test.use({ viewport: { width: 360, height: 640 } });

test.beforeEach(async ({ page, phone }) => {
  await editResponses(page, 'route', (body) => {
    for (const span of body.routes[0].spans) span.parallelRoad = 'service';
  });
  await phone.startAsGuest();
  await phone.previewRouteTo('جامعة الملك سعود');
  await phone.tapButton('ابدأ');
});

/** True when the map is the topmost element where it draws the route's point at `offsetM`. */
function isRoutePointVisible(page: Page, offsetM: number) {
  return page.evaluate((valueM) => {
    const { points, offsetsM } = window.preview!.getActiveTrip()!.guidance.path;
    const map = [...window.preview!.maps].at(-1)!;
    const { x, y } = map.project(points[offsetsM.findLastIndex((pointM) => pointM <= valueM + 5)]);
    return document.elementFromPoint(x, y) === map.getCanvas();
  }, offsetM);
}

test('nothing covers the car at the start of a first trip', async ({ page }) => {
  await expect.poll(() => isRoutePointVisible(page, 0)).toBe(true);
});

test('nothing covers the next turn from 150 m while offline', async ({ page, phone }) => {
  const turnM = await page.evaluate(() => window.preview!.getActiveTrip()!.guidance.instructionOffsetsM[2]);
  await phone.setOnline(false);
  await page.evaluate(() => window.preview!.car.setSignal(false));
  await advanceTime(page, 10 * MINUTE_MS);
  await page.evaluate((offsetM) => {
    const { car } = window.preview!;
    car.setSignal(true);
    car.moveAlongRoute(offsetM, 0);
    car.stopDriving();
  }, turnM - 150);
  await expect(phone.getText('150 م')).toBeVisible();
  await expect.poll(() => isRoutePointVisible(page, turnM)).toBe(true);
});

test('the overview shows both ends of the route', async ({ page, phone }) => {
  await phone.tapButton('عرض المسار كاملًا');
  await expect
    .poll(() => Promise.all([0, Infinity].map((offsetM) => isRoutePointVisible(page, offsetM))))
    .toEqual([true, true]);
});

test('one tap requests a route from the service road', async ({ page, phone }) => {
  const request = page.waitForRequest((candidate) => candidate.postData()?.includes('originRoad') ?? false);
  await phone.tapButton('أنا على طريق الخدمة');
  expect((await request).postDataJSON()).toMatchObject({ originRoad: 'service', headingDeg: expect.any(Number) });
});
