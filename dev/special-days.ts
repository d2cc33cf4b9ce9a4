import { isFriday } from '@/lib/prayer/prayer-times';
import { getPublicHoliday, isHajjDay, isRamadan } from '@darbak/core/calendar';
import { getLocalDay, getTimeMs, getWeekday, WORKDAYS } from '@darbak/core/time';

interface SpecialDay {
  isMatch: (localDay: number) => boolean;
  minuteOfDay: number;
}

function isWorkday(localDay: number): boolean {
  return WORKDAYS.includes(getWeekday(localDay)) && getPublicHoliday(localDay) === null;
}

export const SPECIAL_DAYS = {
  'Ramadan afternoon': { isMatch: (day) => isRamadan(day) && isWorkday(day), minuteOfDay: 16 * 60 + 30 },
  'Eid morning': { isMatch: (day) => isRamadan(day - 1) && !isRamadan(day), minuteOfDay: 6 * 60 + 30 },
  'Friday noon': { isMatch: isFriday, minuteOfDay: 11 * 60 + 45 },
  'National Day': { isMatch: (day) => getPublicHoliday(day) === 'nationalDay', minuteOfDay: 21 * 60 },
  Hajj: { isMatch: isHajjDay, minuteOfDay: 10 * 60 },
} satisfies Record<string, SpecialDay>;

export function getNextOccurrenceMs({ isMatch, minuteOfDay }: SpecialDay, nowMs: number): number {
  let localDay = getLocalDay(nowMs);
  while (!isMatch(localDay) || getTimeMs(localDay, minuteOfDay) < nowMs) localDay++;
  return getTimeMs(localDay, minuteOfDay);
}
