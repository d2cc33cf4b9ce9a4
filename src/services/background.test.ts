import { DAY_MS, SECOND_MS } from '@darbak/core/time';
import { startProcess, type FakePhone } from '@dev/phone.fake';
import { HOME } from '@dev/simulators/commute';
import { grantPermissions, installApp } from '@test/support/test-services';
import type { TrackingPurpose } from './background';

const handlers = { onLocations: jest.fn(), onWake: jest.fn(async () => {}), isSignalLossExpected: jest.fn() };
let phone: FakePhone;

async function restartProcess() {
  phone = startProcess(phone);
  phone.background.defineTasks(handlers);
  await jest.advanceTimersByTimeAsync(0);
}

/** Sends one location a second. */
async function sendLocations(durationS: number) {
  for (let second = 0; second < durationS; second++) {
    phone.location.setPosition(HOME);
    await jest.advanceTimersByTimeAsync(SECOND_MS);
  }
}

function countFixes(purpose: TrackingPurpose) {
  return handlers.onLocations.mock.calls.flatMap((call) => (call[0] === purpose ? call[1] : [])).length;
}

beforeEach(async () => {
  jest.clearAllMocks();
  handlers.isSignalLossExpected.mockReturnValue(false);
  const services = installApp();
  grantPermissions(services);
  phone = services;
  await restartProcess();
});

it.each(['periodic-wake', 'route-origins'])('wakes the app from the task %s', async (name) => {
  await phone.background.runTask(name);
  expect(handlers.onWake).toHaveBeenCalledTimes(1);
});

describe('smart alerts', () => {
  beforeEach(() => phone.background.startTracking('smartAlerts'));

  it('receive about one location a minute', async () => {
    await sendLocations(240);
    expect([4, 5]).toContain(countFixes('smartAlerts'));
  });

  it('receive the locations after one that is dated a month ahead', async () => {
    phone.location.setPosition(HOME, Date.now() + 30 * DAY_MS);
    await sendLocations(70);
    expect(countFixes('smartAlerts')).toBe(3);
  });

  it('receive locations in a process that the system started without a screen', async () => {
    phone.device.setForeground(false);
    await restartProcess();
    await sendLocations(1);
    expect(countFixes('smartAlerts')).toBe(1);
  });

  it('keep their location request when the system starts the app', async () => {
    const registeredTask = phone.background.tasks.locations;
    phone.device.setForeground(false);
    await restartProcess();
    expect(phone.background.tasks.locations).toBe(registeredTask);
  });
});

describe('a trip with smart alerts on and the screen locked', () => {
  beforeEach(async () => {
    await phone.background.startTracking('smartAlerts');
    await phone.background.startTracking('navigation');
    phone.device.setForeground(false);
  });

  it('gives each purpose its own rate', async () => {
    await sendLocations(130);
    expect([countFixes('navigation'), countFixes('smartAlerts')]).toEqual([130, 3]);
  });

  it('leaves smart alerts running at their rate when it ends', async () => {
    await phone.background.stopTracking('navigation');
    await sendLocations(130);
    expect(countFixes('smartAlerts')).toBe(3);
    expect(phone.background.activeTracking).toEqual(new Set(['smartAlerts']));
  });

  it('leaves only smart alerts registered after a kill', async () => {
    await restartProcess();
    expect(phone.background.activeTracking).toEqual(new Set(['smartAlerts']));
  });
});

it('unregisters the task of a trip after a kill', async () => {
  await phone.background.startTracking('navigation');
  await restartProcess();
  expect(phone.background.tasks).toEqual({});
});

it("replaces version 1's tasks with one that continues smart alerts", async () => {
  phone.device.setForeground(false);
  for (const name of ['learning-locations', 'navigation-locations']) phone.background.registerLocationTask(name, {});
  await restartProcess();
  await sendLocations(1);
  expect(Object.keys(phone.background.tasks)).toEqual(['locations']);
  expect(countFixes('smartAlerts')).toBe(1);
});

describe('timers on a locked phone during a trip', () => {
  async function countTicksAfterDriving(durationS: number) {
    await phone.background.startTracking('navigation');
    phone.device.setForeground(false);
    await sendLocations(durationS);
    const onTick = jest.fn();
    phone.device.startInterval(onTick, SECOND_MS);
    await jest.advanceTimersByTimeAsync(120 * SECOND_MS);
    return onTick.mock.calls.length;
  }

  it.each([5, 1500])('run when locations stop after %i s', async (durationS) => {
    expect(await countTicksAfterDriving(durationS)).toBe(120);
  });

  it('run when a renewal falls due on the last location before a tunnel', async () => {
    handlers.isSignalLossExpected.mockReturnValue(true);
    expect(await countTicksAfterDriving(181)).toBe(120);
  });

  it('leave no event pending after the trip', async () => {
    await countTicksAfterDriving(5);
    await phone.background.stopTracking('navigation');
    await jest.advanceTimersByTimeAsync(0);
    expect(phone.device.pendingEvents.size).toBe(0);
  });
});
