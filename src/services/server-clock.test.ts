import { HOUR_MS, SECOND_MS } from '@darbak/core/time';
import { NIGHT_MS } from '@dev/times';
import { systemClock } from './clock';
import { ServerClock } from './server-clock';

function createSynchronizedClock() {
  jest.useFakeTimers({ now: NIGHT_MS });
  const serverClock = new ServerClock(systemClock);
  serverClock.synchronize(NIGHT_MS);
  return serverClock;
}

it("keeps running when the phone's date is set back", () => {
  const serverClock = createSynchronizedClock();
  jest.setSystemTime(NIGHT_MS - HOUR_MS);
  jest.advanceTimersByTime(SECOND_MS);
  expect(serverClock.getNowMs()).toBe(NIGHT_MS + SECOND_MS);
});

it('counts the time in which the monotonic clock was paused by sleep', () => {
  const serverClock = createSynchronizedClock();
  jest.setSystemTime(NIGHT_MS + HOUR_MS);
  expect(serverClock.getNowMs()).toBe(NIGHT_MS + HOUR_MS);
});

it.each([
  [HOUR_MS, 1],
  [-HOUR_MS, 1],
  [-5 * SECOND_MS, 0],
])('reports a correction of %d ms %d times', (correctionMs, expectedCount) => {
  const serverClock = createSynchronizedClock();
  const listener = jest.fn();
  serverClock.watchCorrections(listener);
  serverClock.synchronize(NIGHT_MS + correctionMs);
  expect(listener).toHaveBeenCalledTimes(expectedCount);
});
