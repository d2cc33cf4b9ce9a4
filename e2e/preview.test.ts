import { HOUR_MS } from '@darbak/core/time';
import { expect } from '@playwright/test';
import { PHONE_PLATFORMS } from '@dev/device.fake';
import { test } from './support/fixtures';

for (const platform of PHONE_PLATFORMS) {
  test.describe(`after a restart in the ${platform} mode`, () => {
    test.beforeEach(async ({ page, phone }) => {
      await page.addInitScript((value) => (localStorage.platform = value), platform);
      await phone.startAsGuest();
      await page.evaluate(async (delayMs) => {
        const { clock, notifications } = window.preview!.services;
        await notifications.requestPermission();
        await notifications.scheduleNotification({
          channel: 'favourites',
          title: 'title',
          body: 'body',
          target: { type: 'favouriteRoute', routeId: 'a' },
          fireAtMs: clock.getNowMs() + delayMs,
        });
      }, HOUR_MS);
      await page.reload();
      await page.waitForFunction(() => window.preview);
    });

    test('permissions remain', async ({ page }) => {
      const permissions = await page.evaluate(() => {
        const { location, notifications } = window.preview!.services;
        return [location.access.foreground, notifications.permission];
      });
      expect(permissions).toEqual(['granted', 'granted']);
    });

    test('a scheduled notification fires', async ({ phone, startMs }) => {
      await phone.jumpToTime(startMs + 2 * HOUR_MS);
      expect(await phone.listNotifications()).toMatchObject([{ title: 'title' }]);
    });
  });
}

test.describe('in a 1280×800 window', () => {
  test.use({ viewport: { width: 1280, height: 800 } });

  test('the whole phone frame is visible', async ({ phone: { page } }) => {
    await page.goto('/');
    await expect(page.getByTitle('Darbak')).toBeInViewport({ ratio: 1 });
  });

  test('the panel switches the platform', async ({ page, phone }) => {
    await page.goto('/');
    await phone.tapButton('ios');
    await expect(phone.getText('Platform: ios')).toBeVisible();
  });
});
