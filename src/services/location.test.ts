import { HOME } from '@dev/simulators/commute';
import { grantPermissions, installApp, type TestServices } from '@test/support/test-services';

let location: TestServices['location'];

beforeEach(() => {
  const services = installApp();
  grantPermissions(services);
  location = services.location;
});

async function watchFirstFix() {
  const listener = jest.fn();
  location.watchPosition('map', listener);
  await jest.advanceTimersByTimeAsync(0);
  return listener.mock.lastCall?.[0];
}

it('reports an unknown speed and heading as null', async () => {
  location.setPosition({ ...HOME, speedMps: null, headingDeg: null });
  expect(await watchFirstFix()).toMatchObject({ speedMps: null, headingDeg: null });
});

it('reports a measured speed and heading of 0 as 0', async () => {
  location.setPosition({ ...HOME, speedMps: 0, headingDeg: 0 });
  expect(await watchFirstFix()).toMatchObject({ speedMps: 0, headingDeg: 0 });
});

it('opens no system dialog when Google Location Accuracy is off', async () => {
  location.isGoogleAccuracyEnabled = false;
  expect(await watchFirstFix()).toBeDefined();
  expect(location.accuracyDialogCount).toBe(0);
});

it('reads an approximate permission', async () => {
  location.access.isPrecise = false;
  expect(await location.getAccess()).toMatchObject({ foreground: 'granted', isPrecise: false });
});

it('removes a watcher that is stopped before it has started', async () => {
  location.watchPosition('map', jest.fn())();
  await jest.advanceTimersByTimeAsync(0);
  expect(location.watchers.count).toBe(0);
});
