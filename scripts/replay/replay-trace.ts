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
import { ApiError, type ApiClient } from '@/services/api-client';
import { LocationThinner } from '@/services/location-thinner';
import type { Services } from '@/services/services';
import { useCommute } from '@/store/commute/use-commute';
import { useFavourites } from '@/store/favourites/use-favourites';
import { usePreferences } from '@/store/settings/use-preferences';
import { syncSmartAlerts } from '@/store/smart-alerts/smart-alert-sync';
import {
  learnFromLocations,
  useScheduledAlerts,
  useSmartAlerts,
  useVisitTracker,
} from '@/store/smart-alerts/use-smart-alerts';
import { createFakePhone } from '@dev/phone.fake';

const BATCH_SIZE = 20;
const PLACE_FIELDS = ['id', 'label', 'lat', 'lng', 'visits', 'confirmed'] as const;
const PATTERN_FIELDS = ['id', 'fromPlaceId', 'toPlaceId', 'weekdays', 'minuteOfDay', 'samples'] as const;

export interface LearningResult {
  visits: (LatLng & { id: string; arrivedAt: string; leftAt: string | null })[];
  places: Pick<LearnedPlace, (typeof PLACE_FIELDS)[number]>[];
  patterns: Pick<DeparturePattern, (typeof PATTERN_FIELDS)[number]>[];
}

export interface TraceResult extends LearningResult {
  alerts: { fireAt: string }[];
}

/** The time of a learned trip's alert does not depend on the server. */
const OFFLINE_API: Pick<ApiClient, 'call' | 'getLatestReplyMs'> = {
  call: () => Promise.reject(new ApiError('unreachable')),
  getLatestReplyMs: () => null,
};

export function learnFromFixes(fixes: LocationFix[], initialHistory = EMPTY_HISTORY): SmartAlertHistory {
  let trackerState = INITIAL_TRACKER_STATE;
  let history = initialHistory;
  for (const batch of chunk(fixes, BATCH_SIZE)) {
    const { state, events } = trackLocations(trackerState, batch, Infinity);
    trackerState = state;
    history = recordVisits(history, events, { home: null, work: null }, randomUUID);
  }
  return history;
}

export function summarizeHistory(history: SmartAlertHistory): LearningResult {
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

/**
 * Runs the app's stores on a simulated phone that wakes for each location that the thinning keeps. The stores are
 * global, so one replay must end before the next starts.
 */
export async function replayTrace(fixes: LocationFix[]): Promise<TraceResult> {
  let nowMs = 0;
  const phone = createFakePhone({ getNowMs: () => nowMs, getMonotonicMs: () => nowMs }, {}, 'ios');
  phone.notifications.permission = 'granted';
  const services = { ...phone, api: OFFLINE_API as ApiClient } as Partial<Services> as Services;
  for (const store of [
    usePreferences,
    useCommute,
    useFavourites,
    useSmartAlerts,
    useVisitTracker,
    useScheduledAlerts,
  ]) {
    store.attachStorage(() => phone.storage.userData);
  }

  for (const fix of new LocationThinner().thinLocations(sortBy(fixes, ['timeMs']))) {
    nowMs = fix.timeMs;
    learnFromLocations(services, [fix]);
    await syncSmartAlerts(services);
  }
  const alerts = sortBy(phone.notifications.listDelivered(), ['fireAtMs']);
  return {
    ...summarizeHistory(useSmartAlerts.getState()),
    alerts: alerts.map(({ fireAtMs }) => ({ fireAt: toIsoString(fireAtMs) })),
  };
}
