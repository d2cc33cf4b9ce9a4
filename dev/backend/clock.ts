import { getLocalDay, getTimeMs, getWeekday, WORKDAYS } from '@darbak/core/time';
import { BACKEND_DIRECTORY } from '../paths';
import { readSettings, writeSettings } from './settings';

const RUSH_HOUR_MINUTE = 17 * 60 + 30;

export function getBackendNowMs(): number {
  return Date.now() + readSettings(BACKEND_DIRECTORY).clockOffsetMs;
}

/** The clock keeps running from `nowMs`. */
export function setBackendNowMs(nowMs: number): void {
  writeSettings(BACKEND_DIRECTORY, { ...readSettings(BACKEND_DIRECTORY), clockOffsetMs: nowMs - Date.now() });
}

export function getNextRushHourMs(): number {
  let localDay = getLocalDay(Date.now()) + 1;
  while (!WORKDAYS.includes(getWeekday(localDay))) localDay++;
  return getTimeMs(localDay, RUSH_HOUR_MINUTE);
}
