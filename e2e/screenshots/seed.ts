import { test } from '@playwright/test';
import { setBackendNowMs } from '@dev/backend/clock';
import { clearEmulatorData, createUser } from '@dev/backend/emulator-data';
import { reportIncidents } from '@dev/simulators/fleet';
import { TEST_LOGIN } from '@dev/test-login';
import { RUSH_HOUR_MS } from '@dev/times';

test('seed the backend', async () => {
  await clearEmulatorData();
  await createUser(TEST_LOGIN);
  setBackendNowMs(RUSH_HOUR_MS - 7 * 60_000);
  await reportIncidents('riyadh');
  setBackendNowMs(RUSH_HOUR_MS);
});
