import { MINUTE_MS } from '@darbak/core/time';
import type { Clock } from '../clock';

/** A third of the headless task's timeout, because another task's pending event can make one renewal fail. */
const RENEWAL_INTERVAL_MS = 3 * MINUTE_MS;

/**
 * Keeps JavaScript timers running on a locked Android phone by leaving one task event pending. `TaskService.java` runs
 * a headless task from the first pending event until none is left, with a timeout of 10 minutes.
 */
export class TimerKeepAlive {
  private pendingEvent: { startedAtMs: number; finishEvent: () => void } | null = null;

  constructor(private readonly clock: Clock) {}

  /** Each event awaits this. A renewal pauses the timers until the next event, so pass `canRenew` only when one is due. */
  async holdEvent(canRenew: boolean): Promise<void> {
    const nowMs = this.clock.getMonotonicMs();
    if (!this.pendingEvent) {
      await new Promise<void>((resolve) => (this.pendingEvent = { startedAtMs: nowMs, finishEvent: resolve }));
    } else if (canRenew && nowMs - this.pendingEvent.startedAtMs >= RENEWAL_INTERVAL_MS) {
      this.releaseEvent();
    }
  }

  releaseEvent(): void {
    this.pendingEvent?.finishEvent();
    this.pendingEvent = null;
  }
}
