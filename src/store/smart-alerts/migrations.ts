import { isPlainObject } from 'es-toolkit';
import { ALERT_LEAD_MS } from '@/lib/smart-alerts/upcoming-departures';
import type { Migration } from '../storage/record-format';

/** Adds the result of `getFields` to each object in `list`. */
function extendItems(list: unknown, getFields: Migration): unknown {
  return Array.isArray(list)
    ? list.map((item) => (isPlainObject(item) ? { ...getFields(item), ...item } : item))
    : list;
}

/** The other new fields have schema defaults. Version 1 moved a picked place to its first visit. */
export const migrateHistoryV1: Migration = (state) => ({
  ...state,
  places: extendItems(state.places, ({ visits }) => ({ isPicked: visits === 0 })),
});

export const migrateTrackerV1: Migration = (state) => ({ ...state, stops: [] });

/** Notification ids are unchanged, so an alert that version 1 scheduled is replaced and never duplicated. */
export const migrateAlertsV1: Migration = (state) => ({
  ...state,
  estimates: extendItems(state.estimates, ({ departAtMs }) => ({ scheduledAtMs: departAtMs, comparison: null })),
  scheduledAlerts: extendItems(state.scheduledAlerts, ({ fireAtMs, text }) => {
    const departAtMs = Number(fireAtMs) + ALERT_LEAD_MS;
    return {
      scheduledAtMs: departAtMs,
      departAtMs,
      hasAlternative: String(text).includes('البديل عبر'),
      hasFired: false,
    };
  }),
});
