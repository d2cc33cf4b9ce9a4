export interface Clock {
  /** The phone's date and time, which can be wrong and can jump in either direction. */
  getNowMs(): number;
  /** For elapsed time within one process. It never jumps, and on both platforms it pauses while the processor sleeps. */
  getMonotonicMs(): number;
}

/** One reading of both clocks. */
export interface ClockReading {
  nowMs: number;
  monotonicMs: number;
}

export const systemClock: Clock = { getNowMs: () => Date.now(), getMonotonicMs: () => performance.now() };

export function readClock(clock: Clock): ClockReading {
  return { nowMs: clock.getNowMs(), monotonicMs: clock.getMonotonicMs() };
}

/**
 * Returns the time since `start`, a reading from this process, for an interval in which the phone may sleep. Only the
 * date counts sleep, so setting the date forward lengthens the result. Setting it back cannot shorten it.
 */
export function getElapsedMs(clock: Clock, start: ClockReading): number {
  return Math.max(clock.getNowMs() - start.nowMs, Math.floor(clock.getMonotonicMs() - start.monotonicMs));
}
