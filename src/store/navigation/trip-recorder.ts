import { MINUTE_MS, SECOND_MS } from '@darbak/core/time';
import { isEqual, pick } from 'es-toolkit';
import { getStopKey } from '@/lib/navigation/trip-stops';
import type { Services } from '@/services/services';
import { useSavedTrip, type ActiveTrip, type SavedTrip } from './use-navigation';

const SAVE_INTERVAL_MS = 20 * SECOND_MS;
/** After a longer interruption, the car may have been parked for any part of it. */
const MAX_COUNTED_INTERRUPTION_MS = 5 * MINUTE_MS;
/** An arrival this soon after resuming happened at an unknown time before it. */
const MIN_RESUMED_DURATION_MS = 30 * SECOND_MS;

function getDurationBeforeResumeMs({ startedAtMs, savedAtMs }: SavedTrip, serverNowMs: number): number | null {
  const interruptionMs = serverNowMs - savedAtMs;
  const isCounted = interruptionMs >= 0 && interruptionMs <= MAX_COUNTED_INTERRUPTION_MS;
  return startedAtMs !== null && isCounted ? serverNowMs - startedAtMs : null;
}

/** Measures one trip's duration on the monotonic clock, and saves what resuming it needs. */
export class TripRecorder {
  private readonly sessionStartMs: number;
  private readonly earlierDurationMs: number | null;
  private savedAtMs = -Infinity;

  constructor(
    private readonly services: Services,
    private readonly resumedTrip?: SavedTrip,
  ) {
    this.sessionStartMs = services.clock.getMonotonicMs();
    this.earlierDurationMs = resumedTrip ? getDurationBeforeResumeMs(resumedTrip, services.api.getServerNowMs()) : 0;
  }

  saveWhenDue(trip: ActiveTrip): void {
    const { savedTrip } = useSavedTrip.getState();
    const hasChanged =
      savedTrip?.route !== trip.route ||
      !isEqual(savedTrip.stops.map(getStopKey), trip.state.stops.map(getStopKey)) ||
      !isEqual(savedTrip.visit, trip.state.visit);
    if (hasChanged || this.services.clock.getMonotonicMs() - this.savedAtMs >= SAVE_INTERVAL_MS) this.saveTrip(trip);
  }

  saveTrip(trip: ActiveTrip): void {
    this.savedAtMs = this.services.clock.getMonotonicMs();
    const savedAtMs = this.services.api.getServerNowMs();
    const durationMs = this.getDurationMs();
    const startedAtMs = durationMs === null ? null : savedAtMs - durationMs;
    useSavedTrip.setState({
      savedTrip: {
        ...pick(trip, ['destination', 'isRound', 'durationRatio', 'arriveByMs', 'route']),
        ...pick(trip.state, ['travelledM', 'stops', 'pastStops', 'visit']),
        offsetM: trip.state.match.offsetM,
        startedAtMs,
        savedAtMs,
      },
    });
  }

  createSummary({ state }: ActiveTrip): ActiveTrip['summary'] {
    const durationMs = this.getDurationMs();
    if (durationMs === null || (this.resumedTrip && this.getSessionDurationMs() < MIN_RESUMED_DURATION_MS)) return null;
    return { durationS: durationMs / SECOND_MS, distanceM: state.travelledM };
  }

  private getSessionDurationMs(): number {
    return this.services.clock.getMonotonicMs() - this.sessionStartMs;
  }

  private getDurationMs(): number | null {
    return this.earlierDurationMs === null ? null : this.earlierDurationMs + this.getSessionDurationMs();
  }
}
