import { DAY_MS, MINUTE_MS } from '@darbak/core/time';
import { updatePreferences } from '@/store/settings/use-preferences';
import { HOME } from '@dev/simulators/commute';
import {
  grantPermissions,
  installApp,
  restartApp,
  saveMonitoredRoute,
  shiftPhoneClock,
  type TestServices,
} from '@test/support/test-services';

let services: TestServices;

async function deliverLocation() {
  const fix = { ...HOME, timeMs: Date.now(), accuracyM: 10, speedMps: 0, headingDeg: null };
  await services.background.deliverLocations('smartAlerts', [fix]);
}

function countRouteChecks() {
  return services.api.listRequests('getRouteStatuses').length;
}

beforeEach(() => {
  services = installApp();
  grantPermissions(services);
  updatePreferences({ smartAlerts: true });
  saveMonitoredRoute(services);
});

it('checks routes every 5 minutes when each location starts a new JavaScript runtime', async () => {
  for (let minute = 0; minute < 10; minute++) {
    services = restartApp(services);
    await deliverLocation();
    jest.advanceTimersByTime(MINUTE_MS);
  }
  expect(countRouteChecks()).toBe(2);
});

it('checks routes after the date is set back', async () => {
  await deliverLocation();
  shiftPhoneClock(services, -DAY_MS);
  await deliverLocation();
  expect(countRouteChecks()).toBe(2);
});
