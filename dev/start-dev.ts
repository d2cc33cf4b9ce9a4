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

runMain(async () => {
  const metroArguments = ['start', 'dev', '--web', '--localhost', '--port', String(METRO_PORT)];
  startService('expo', metroArguments, `Metro stopped. It needs port ${METRO_PORT}.`, {
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  const datasetDirectory = prepareDataset();
  await startEmulators(datasetDirectory);
  setBackendNowMs(getNextRushHourMs());
  await Promise.all([startPreviewServer(datasetDirectory), createUser(TEST_LOGIN), warmUpFunctions()]);
  startScheduler();
  const fleet = runFleet();

  await waitOn({ resources: [`tcp:localhost:${METRO_PORT}`] });
  console.log(`\nDarbak is ready at http://localhost:${METRO_PORT}. Press Ctrl-C to stop.`);
  await fleet;
});
