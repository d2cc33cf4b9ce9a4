import { randomUUID } from 'node:crypto';
import type { LatLng } from '@darbak/core/geo';
import { toIsoString } from '@darbak/core/time';
import { chunk, pick, sortBy } from 'es-toolkit';
import type { LocationFix } from '@/lib/location-fix';
import { recordVisits } from '@/lib/smart-alerts/history';
import { listSmartAlertTrips } from '@/lib/smart-alerts/patterns';
import {
  EMPTY_HISTORY,
  type DeparturePattern,
  type LearnedPlace,
  type SmartAlertHistory,
} from '@/lib/smart-alerts/smart-alert-types';
import { INITIAL_TRACKER_STATE, trackLocations } from '@/lib/smart-alerts/visit-tracker';

const BATCH_SIZE = 20;
const PLACE_FIELDS = ['id', 'label', 'lat', 'lng', 'visits', 'confirmed'] as const;
const PATTERN_FIELDS = ['id', 'fromPlaceId', 'toPlaceId', 'weekdays', 'minuteOfDay', 'samples'] as const;

export interface TraceResult {
  visits: (LatLng & { id: string; arrivedAt: string; leftAt: string | null })[];
  places: Pick<LearnedPlace, (typeof PLACE_FIELDS)[number]>[];
  patterns: Pick<DeparturePattern, (typeof PATTERN_FIELDS)[number]>[];
}

export function learnFromFixes(fixes: LocationFix[], initialHistory = EMPTY_HISTORY): SmartAlertHistory {
  let trackerState = INITIAL_TRACKER_STATE;
  let history = initialHistory;
  for (const batch of chunk(fixes, BATCH_SIZE)) {
    const { state, events } = trackLocations(trackerState, batch, Infinity);
    trackerState = state;
    history = recordVisits(history, events, randomUUID);
  }
  return history;
}

export function replayTrace(fixes: LocationFix[]): TraceResult {
  const history = learnFromFixes(sortBy(fixes, ['timeMs']));
  return {
    visits: history.visits.map(({ lat, lng, arrivedAtMs, leftAtMs }) => ({
      id: randomUUID(),
      lat,
      lng,
      arrivedAt: toIsoString(arrivedAtMs),
      leftAt: leftAtMs === null ? null : toIsoString(leftAtMs),
    })),
    places: history.places.map((place) => pick(place, PLACE_FIELDS)),
    patterns: listSmartAlertTrips(history).map(({ pattern }) => pick(pattern, PATTERN_FIELDS)),
  };
}
