import { join } from 'node:path';
import { test as base } from '@playwright/test';
import { SCREENSHOT_DIRECTORY } from '@dev/paths';
import { Phone } from '../support/phone';
import { ANDROID_INSETS, IPHONE_INSETS, setSafeAreaInsets, SYSTEM_BARS_STYLE } from '../support/safe-areas';

const ANIMATION_MS = 700;

/** A browser has no system text size, so this scales the font variables as a phone at 130% scales its text. */
function enlargeText() {
  const variables = ['size', 'lineHeight'].flatMap((property) =>
    ['caption', 'body', 'subtitle', 'title', 'heading', 'display'].map((size) => `--f-${property}-${size}`),
  );
  const text = document.querySelector('.font_body');
  if (!text || document.getElementById('enlarged')) return;
  const rules = variables.map((name) => `${name}: calc(1.3 * ${getComputedStyle(text).getPropertyValue(name)})`);
  const css = `.font_body, .font_heading { ${rules.join(' !important;')} !important } input { font-size: 21px !important }`;
  document.head.insertAdjacentHTML('beforeend', `<style id="enlarged">${css}</style>`);
}

export const test = base.extend<{ phone: Phone; captureScreen: (name: string) => Promise<void> }>({
  phone: async ({ page }, provide, { project }) => {
    await setSafeAreaInsets(page, project.name.startsWith('small') ? ANDROID_INSETS : IPHONE_INSETS);
    await provide(new Phone(page));
  },
  captureScreen: ({ page, phone }, provide, { project }) =>
    provide(async (name) => {
      if (project.name.endsWith('enlarged')) await page.evaluate(enlargeText);
      await page.waitForTimeout(ANIMATION_MS);
      await phone.waitForMaps();
      const path = join(SCREENSHOT_DIRECTORY, project.name, `${name}.png`);
      await page.screenshot({ animations: 'disabled', style: SYSTEM_BARS_STYLE, path });
    }),
});
