import { join } from 'node:path';
import { IMPORTED_DATASET_DIRECTORY } from '@scripts/paths';
import sharp from 'sharp';
import { startEmulators, warmUpFunctions } from './backend/emulators';
import { SCREENSHOT_DIRECTORY } from './paths';
import { exportPreview, startPreviewServer } from './preview-server/server';
import { exitCleanly, runCommand, runMain } from './processes';

const DOCS_IMAGES = ['map', 'search', 'route', 'navigation', 'favourites', 'smart-alerts'];

async function writeDocsImages(): Promise<void> {
  for (const name of DOCS_IMAGES) {
    const screenshot = sharp(join(SCREENSHOT_DIRECTORY, 'large-light', `${name}.png`));
    await screenshot.resize(560).webp({ quality: 85 }).toFile(`docs/images/${name}.webp`);
  }
}

/** Captures the screens on the imported dataset. Arguments go to Playwright; without any, docs/images is rewritten too. */
runMain(async () => {
  await startPreviewServer(IMPORTED_DATASET_DIRECTORY);
  await Promise.all([startEmulators(IMPORTED_DATASET_DIRECTORY).then(warmUpFunctions), exportPreview()]);
  const args = process.argv.slice(2);
  await runCommand('playwright', ['test', ...(args.length > 0 ? args : ['screenshots/'])]);
  if (args.length === 0) await writeDocsImages();
  console.log(`Wrote the screenshots to ${SCREENSHOT_DIRECTORY}`);
  await exitCleanly(0);
});
