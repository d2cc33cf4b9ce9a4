import { defineConfig, type Project } from '@playwright/test';
import { PREVIEW_SERVER_URL } from './dev/addresses';
import { findChromiumPath } from './dev/paths';

const SMALL_PHONE = { width: 360, height: 640 };
const LARGE_PHONE = { width: 430, height: 932 };

function createScreenshotProject(name: string, use: Project['use']): Project {
  return {
    name,
    testMatch: 'screenshots/*.shots.ts',
    dependencies: ['seed'],
    use: { deviceScaleFactor: 2, actionTimeout: 60_000, ...use },
  };
}

export default defineConfig({
  testDir: 'e2e',
  // Every page shares the backend's clock and data.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: process.env.PREVIEW_URL ?? PREVIEW_SERVER_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath() },
  },
  projects: [
    { name: 'e2e', testMatch: '*.test.ts' },
    { name: 'seed', testMatch: 'screenshots/seed.ts' },
    createScreenshotProject('large-light', { viewport: LARGE_PHONE, colorScheme: 'light' }),
    createScreenshotProject('large-dark', { viewport: LARGE_PHONE, colorScheme: 'dark' }),
    createScreenshotProject('small-light', { viewport: SMALL_PHONE, colorScheme: 'light' }),
    createScreenshotProject('small-dark', { viewport: SMALL_PHONE, colorScheme: 'dark' }),
    createScreenshotProject('small-enlarged', { viewport: SMALL_PHONE, colorScheme: 'light' }),
  ],
});
