import { MINUTE_MS } from '@darbak/core/time';
import { getElapsedMs, readClock, type Clock, type ClockReading } from './clock';
import type { Unsubscribe } from './device';

/** A smaller correction can be network latency alone. */
const MIN_REPORTED_CORRECTION_MS = MINUTE_MS;

/** Estimates the server's time from its latest reply. Until the first reply, it is the phone's time. */
export class ServerClock {
  private latestReply: { serverMs: number; receivedAt: ClockReading } | null = null;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly clock: Clock) {}

  getNowMs(): number {
    const { clock, latestReply } = this;
    return latestReply ? latestReply.serverMs + getElapsedMs(clock, latestReply.receivedAt) : clock.getNowMs();
  }

  getLatestReplyMs(): number | null {
    return this.latestReply?.serverMs ?? null;
  }

  synchronize(serverMs: number): void {
    const correctionMs = serverMs - this.getNowMs();
    this.latestReply = { serverMs, receivedAt: readClock(this.clock) };
    if (Math.abs(correctionMs) < MIN_REPORTED_CORRECTION_MS) return;
    for (const listener of [...this.listeners]) listener();
  }

  watchCorrections(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }
}
