import { GregorianCalendar, IslamicUmalquraCalendar, type Calendar } from '@internationalized/date';

const PUBLIC_HOLIDAYS = ['eidAlFitr', 'eidAlAdha', 'nationalDay', 'foundingDay'] as const;
export type PublicHoliday = (typeof PUBLIC_HOLIDAYS)[number];

type MonthDay = [month: number, day: number];

/** The days from `first` to `last`, inclusive, in every year of `calendar`. */
interface AnnualPeriod {
  calendar: Calendar;
  first: MonthDay;
  last: MonthDay;
}

/** The Julian day number of 1970-01-01, which is `localDay` 0. */
const EPOCH_JULIAN_DAY = 2_440_588;

/** The library holds the Umm al-Qura table itself, so it needs no calendar support from Hermes's `Intl`. */
const HIJRI = new IslamicUmalquraCalendar();
const GREGORIAN = new GregorianCalendar();

const PERIODS = {
  ramadan: { calendar: HIJRI, first: [9, 1], last: [9, 30] },
  eidAlFitr: { calendar: HIJRI, first: [10, 1], last: [10, 4] },
  hajj: { calendar: HIJRI, first: [12, 8], last: [12, 13] },
  meccaPermit: { calendar: HIJRI, first: [12, 5], last: [12, 13] },
  eidAlAdha: { calendar: HIJRI, first: [12, 9], last: [12, 12] },
  foundingDay: { calendar: GREGORIAN, first: [2, 22], last: [2, 22] },
  summerSchoolHoliday: { calendar: GREGORIAN, first: [6, 24], last: [8, 21] },
  nationalDay: { calendar: GREGORIAN, first: [9, 23], last: [9, 23] },
} satisfies Record<string, AnnualPeriod>;

function isInPeriod(localDay: number, { calendar, first, last }: AnnualPeriod): boolean {
  const date = calendar.fromJulianDay(EPOCH_JULIAN_DAY + localDay);
  const compareWith = ([month, day]: MonthDay): number => date.month - month || date.day - day;
  return compareWith(first) >= 0 && compareWith(last) <= 0;
}

/** Each Eid is four days off work: from 1 Shawwal, and from the Day of Arafah on 9 Dhu al-Hijjah. */
export function getPublicHoliday(localDay: number): PublicHoliday | null {
  return PUBLIC_HOLIDAYS.find((holiday) => isInPeriod(localDay, PERIODS[holiday])) ?? null;
}

export function isRamadan(localDay: number): boolean {
  return isInPeriod(localDay, PERIODS.ramadan);
}

export function isHajjDay(localDay: number): boolean {
  return isInPeriod(localDay, PERIODS.hajj);
}

/** The days around Hajj on which a vehicle needs a permit to enter Mecca. They are those announced for 2023. */
export function isMeccaPermitDay(localDay: number): boolean {
  return isInPeriod(localDay, PERIODS.meccaPermit);
}

/** The ministry sets the dates each year. These are the unofficial dates for 2027. */
export function isSummerSchoolHoliday(localDay: number): boolean {
  return isInPeriod(localDay, PERIODS.summerSchoolHoliday);
}
