import type { AlertSchedule } from '@darbak/core/alert-policy';
import { formatDuration, toWholeMinutes } from '@darbak/core/duration-text';
import type { LatLng } from '@darbak/core/geo';
import { isolateBidi } from '@darbak/core/text';
import { ALL_WEEKDAYS, getLocalDay, getMinuteOfDay, getWeekday, MINUTE_MS, WORKDAYS } from '@darbak/core/time';
import dayjs from 'dayjs';
import { compact, isEqual, round } from 'es-toolkit';
import { t } from '.';

/** Joins the facts that are present into one line. */
export function joinFacts(...facts: (string | null | undefined | false)[]): string {
  return compact(facts).join(' · ');
}

export function formatDistance(distanceM: number): string {
  if (distanceM < 995) return t('common.metres', { value: Math.round(distanceM / 10) * 10 });
  return t('common.kilometres', { value: round(distanceM / 1000, distanceM < 100_000 ? 1 : 0) });
}

export function formatMinuteOfDay(minuteOfDay: number): string {
  const hour = Math.floor(minuteOfDay / 60);
  const time = `${hour % 12 || 12}:${String(minuteOfDay % 60).padStart(2, '0')}`;
  return t(hour < 12 ? 'common.morningTime' : 'common.eveningTime', { time });
}

/** In Saudi time, whatever the device's zone. */
export function formatClockTime(timeMs: number): string {
  return formatMinuteOfDay(getMinuteOfDay(timeMs));
}

export function formatHour(timeMs: number): string {
  return formatClockTime(timeMs).replace(':00', '');
}

/** Adds whole minutes, so that the time agrees with the clock plus the duration that is shown beside it. */
export function formatArrivalTime(departAtMs: number, durationS: number): string {
  return formatClockTime(departAtMs + toWholeMinutes(durationS) * MINUTE_MS);
}

export function formatAge(time: number | string, nowMs: number): string {
  const ageMinutes = dayjs(nowMs).diff(time, 'minute');
  if (ageMinutes < 1) return t('common.justNow');
  if (dayjs(nowMs).diff(time, 'day') >= 1) return t('common.overADayAgo');
  return t('common.ago', { duration: formatDuration(ageMinutes * 60, 'genitive') });
}

export function getWeekdayName(weekday: number): string {
  return t('common.weekdays', { returnObjects: true })[weekday];
}

export function formatDay(timeMs: number, nowMs: number): string {
  const dayOffset = getLocalDay(timeMs) - getLocalDay(nowMs);
  if (dayOffset === 0) return t('common.today');
  return dayOffset === 1 ? t('common.tomorrow') : getWeekdayName(getWeekday(getLocalDay(timeMs)));
}

export function formatWeekdays(weekdays: number[]): string {
  if (isEqual(weekdays, ALL_WEEKDAYS)) return t('common.everyDay');
  return isEqual(weekdays, WORKDAYS) ? t('common.workdays') : weekdays.map(getWeekdayName).join('، ');
}

/** A left-to-right isolate keeps the latitude first inside Arabic text. */
export function formatCoordinates({ lat, lng }: LatLng): string {
  return `\u2066${lat.toFixed(5)}, ${lng.toFixed(5)}\u2069`;
}

export function formatVia(via: string | null): string {
  return via ? t('common.via', { road: isolateBidi(via) }) : t('route.localStreets');
}

export function formatSchedule(schedule: AlertSchedule | null): string {
  if (!schedule) return t('favourites.anyTime');
  const [start, end] = [schedule.startMinute, schedule.endMinute].map(formatMinuteOfDay);
  return t('favourites.scheduleSummary', { days: formatWeekdays(schedule.weekdays), start, end });
}
