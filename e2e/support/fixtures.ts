import { expect, test as base, type Page } from '@playwright/test';
import { FUNCTIONS_URL } from '@dev/addresses';
import { getBackendNowMs, setBackendNowMs } from '@dev/backend/clock';
import { clearEmulatorData } from '@dev/backend/emulator-data';
import { RUSH_HOUR_MS } from '@dev/times';
import { Phone } from './phone';
import { IPHONE_INSETS, setSafeAreaInsets } from './safe-areas';

/** Each test gets a fresh install and an empty backend at `startMs`, and fails on any uncaught error in the page. */
export const test = base.extend<{ startMs: number; phone: Phone }>({
  startMs: [RUSH_HOUR_MS, { option: true }],
  phone: async ({ page, startMs }, provide) => {
    await clearEmulatorData();
    setBackendNowMs(startMs);
    await page.clock.install();
    await setSafeAreaInsets(page, IPHONE_INSETS);
    await provide(new Phone(page));
    expect(await page.pageErrors()).toEqual([]);
  },
});

/** Moves the clocks of the backend and the page, and fires the page's timers that fall due. */
export async function advanceTime(page: Page, durationMs: number) {
  setBackendNowMs(getBackendNowMs() + durationMs);
  await page.clock.fastForward(durationMs);
}

/** Passes each answer of the function `name` through `editBody`. */
export async function editResponses(page: Page, name: string, editBody: (body: any) => void) {
  await page.route(
    ({ origin, pathname }) => origin + pathname === `${FUNCTIONS_URL}/${name}`,
    async (route) => {
      const json = await (await route.fetch()).json();
      editBody(json);
      await route.fulfill({ json });
    },
  );
}
