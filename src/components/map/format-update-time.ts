import { DAY_MS, getLocalDay } from '@darbak/core/time';
import { t } from '@/i18n';
import { formatClockTime } from '@/i18n/format';

/** Adds the date when the update was not today. `ageMs` decides that, so the phone's date does not matter. */
export function formatUpdateTime(updatedAt: string, ageMs: number): string {
  const updatedAtMs = Date.parse(updatedAt);
  const localDay = getLocalDay(updatedAtMs);
  const time = formatClockTime(updatedAtMs);
  if (getLocalDay(updatedAtMs + ageMs) === localDay) return t('map.updatedAt', { time });

  const date = new Date(localDay * DAY_MS);
  const month = t('map.months', { returnObjects: true })[date.getUTCMonth()];
  return t('map.updatedOn', { day: date.getUTCDate(), month, time });
}
