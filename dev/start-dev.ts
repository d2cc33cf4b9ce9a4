import waitOn from 'wait-on';
import { METRO_PORT } from './addresses';
import { getNextRushHourMs, setBackendNowMs } from './backend/clock';
import { createUser } from './backend/emulator-data';
import { prepareDataset, startEmulators, warmUpFunctions } from './backend/emulators';
import { startScheduler } from './backend/scheduler';
import { startPreviewServer } from './preview-server/server';
import { runMain, startService } from './processes';
import { runFleet } from './simulators/fleet';
import { TEST_LOGIN } from './test-login';

const PREVIEW_URL = `http://localhost:${METRO_PORT}`;

/** Metro builds on the first request, which would otherwise leave the browser blank for a minute. */
async function buildFirstBundle(): Promise<void> {
  console.log('Bundling the app');
  await waitOn({ resources: [`tcp:localhost:${METRO_PORT}`] });
  const html = await (await fetch(PREVIEW_URL)).text();
  for (const [, path] of html.matchAll(/<script src="([^"]+)"/g)) await (await fetch(PREVIEW_URL + path)).blob();
}

runMain(async () => {
  const metroArguments = ['start', 'dev', '--web', '--localhost', '--port', String(METRO_PORT)];
  startService('expo', metroArguments, `Metro stopped. It needs port ${METRO_PORT}.`, {
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  const datasetDirectory = await prepareDataset();
  const bundling = buildFirstBundle();
  await startEmulators(datasetDirectory);
  setBackendNowMs(getNextRushHourMs());
  await Promise.all([startPreviewServer(datasetDirectory), createUser(TEST_LOGIN), warmUpFunctions()]);
  startScheduler();
  const fleet = runFleet();

  await bundling;
  console.log(`\nDarbak is ready at ${PREVIEW_URL}. Press Ctrl-C to stop.`);
  await fleet;
});
