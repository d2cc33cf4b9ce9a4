import type { Page } from '@playwright/test';

export interface SafeAreaInsets {
  top: number;
  bottom: number;
}

/** An Android phone's status bar and three-button navigation bar. */
export const ANDROID_INSETS: SafeAreaInsets = { top: 24, bottom: 48 };
/** An iPhone's Dynamic Island and home indicator. */
export const IPHONE_INSETS: SafeAreaInsets = { top: 59, bottom: 34 };

/** Sets the CSS `env(safe-area-inset-*)` values, from which react-native-safe-area-context reads its insets. */
export async function setSafeAreaInsets(page: Page, insets: SafeAreaInsets) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** CSS for a screenshot that shades the system bars, so that content under them stands out. */
export const SYSTEM_BARS_STYLE = `
  html::before, html::after { content: ''; position: fixed; inset-inline: 0; z-index: 99999; background: #80808030 }
  html::before { top: 0; height: env(safe-area-inset-top) }
  html::after { bottom: 0; height: env(safe-area-inset-bottom) }
`;
