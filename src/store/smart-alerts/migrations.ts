import { latLngSchema } from '@darbak/core/geo';
import { createPinnedPlace } from '@darbak/core/places';
import { isPlainObject } from 'es-toolkit';
import { ALERT_LEAD_MS } from '@/lib/smart-alerts/upcoming-departures';
import type { Migration } from '../storage/record-format';

/** The names that version 1 stored for a picked pin and for the user's position. */
const V1_PLACEHOLDER_NAMES: unknown[] = ['موقع على الخريطة', 'موقعي الحالي'];
const V1_LABEL_NAMES: Record<string, string> = { home: 'البيت', work: 'العمل' };

/** Adds the result of `getFields` to each object in `list`. */
function extendItems(list: unknown, getFields: Migration): unknown {
  return Array.isArray(list)
    ? list.map((item) => (isPlainObject(item) ? { ...item, ...getFields(item) } : item))
    : list;
}

/** Version 1 moved a picked place to its first visit, after which it is a learned one. */
const migratePlaceV1: Migration = (place) => {
  const point = latLngSchema.safeParse(place).data;
  const name = point && V1_PLACEHOLDER_NAMES.includes(place.name) ? createPinnedPlace(point).name : place.name;
  const isPicked = place.visits === 0;
  // A learned place is called by its label, which can change, so that is not stored as its name.
  return { name: !isPicked && name === V1_LABEL_NAMES[place.label as string] ? null : name, isPicked };
};

/** The new fields of visits and patterns have schema defaults. */
export const migrateHistoryV1: Migration = (state) => ({ ...state, places: extendItems(state.places, migratePlaceV1) });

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
