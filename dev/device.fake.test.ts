import { FakeDevice } from './device.fake';

const clock = { getNowMs: () => 0, getMonotonicMs: () => 0 };

it('opens the exact alarm setting on Android', async () => {
  const device = new FakeDevice(clock, 'android');
  await device.openExactAlarmSettings?.();
  expect(device.settingsOpenCount).toBe(1);
});

it('has no exact alarm setting on iOS', () => {
  expect(new FakeDevice(clock, 'ios').openExactAlarmSettings).toBeUndefined();
});
