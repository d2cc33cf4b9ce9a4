import { SECOND_MS } from '@darbak/core/time';
import type { LocationFix } from '@/lib/location-fix';

/** Under a minute, so that the jitter of Android's one-minute updates drops none of them. */
const MIN_INTERVAL_MS = 50 * SECOND_MS;
const MAX_PRECISE_ACCURACY_M = 100;

function isDue(lastKeptFix: LocationFix, fix: LocationFix): boolean {
  // The absolute value keeps a fix that is dated ahead from blocking those after it.
  if (Math.abs(fix.timeMs - lastKeptFix.timeMs) >= MIN_INTERVAL_MS) return true;
  // A parked phone may send nothing more, so this can be the only location of a stop.
  if (fix.speedMps === 0 && (lastKeptFix.speedMps ?? 0) > 0) return true;
  return lastKeptFix.accuracyM > MAX_PRECISE_ACCURACY_M && fix.accuracyM <= MAX_PRECISE_ACCURACY_M;
}

/** Reduces a stream of locations to about one a minute. iOS ignores `timeInterval`, and a trip sends one a second. */
export class LocationThinner {
  private lastKeptFix: LocationFix | null = null;

  thinLocations(fixes: LocationFix[]): LocationFix[] {
    return fixes.filter((fix) => {
      if (this.lastKeptFix && !isDue(this.lastKeptFix, fix)) return false;
      this.lastKeptFix = fix;
      return true;
    });
  }
}
