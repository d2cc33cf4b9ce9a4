import { FUNCTIONS_URL } from './addresses';
import { createUser } from './backend/emulator-data';
import { prepareDataset, startEmulators } from './backend/emulators';
import { startScheduler } from './backend/scheduler';
import { runMain } from './processes';
import { TEST_LOGIN } from './test-login';

runMain(async () => {
  await startEmulators(await prepareDataset());
  await createUser(TEST_LOGIN);
  startScheduler();
  console.log(`The backend is ready at ${FUNCTIONS_URL}. Press Ctrl-C to stop.`);
});
