import { isRamadan } from '@darbak/core/calendar';
import { CITIES, type CityId } from '@darbak/core/cities';
import { DAY_MS, getLocalDay, getWeekday, MINUTE_MS } from '@darbak/core/time';
import { CalculationMethod, Coordinates, PrayerTimes, Rounding } from 'adhan';

const PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
type Prayer = (typeof PRAYERS)[number];

export interface Adhan {
  /** `jumuah` replaces `dhuhr` on Fridays. */
  prayer: Prayer | 'jumuah';
  timeMs: number;
}

const FRIDAY = 5;
/** Part of the Umm al-Qura method that adhan leaves to its caller. */
const RAMADAN_ISHA_DELAY_MINUTES = 30;
const IFTAR_MARGIN_MS = 15 * MINUTE_MS;

export function isFriday(localDay: number): boolean {
  return getWeekday(localDay) === FRIDAY;
}

/** adhan reads a Date's year, month and day in the device's time zone, so the Date is built in that zone. */
function toDeviceDate(localDay: number): Date {
  const utcDate = new Date(localDay * DAY_MS);
  return new Date(utcDate.getUTCFullYear(), utcDate.getUTCMonth(), utcDate.getUTCDate(), 12);
}

/** Returns the times at the centre of `city`, rounded up to a minute so that none is early. */
export function getPrayerTimesMs(city: CityId, localDay: number): Record<Prayer, number> {
  const { lat, lng } = CITIES[city].centre;
  const parameters = CalculationMethod.UmmAlQura();
  parameters.rounding = Rounding.Up;
  parameters.adjustments.isha = isRamadan(localDay) ? RAMADAN_ISHA_DELAY_MINUTES : 0;
  const times = new PrayerTimes(new Coordinates(lat, lng), toDeviceDate(localDay), parameters);
  return {
    fajr: times.fajr.getTime(),
    dhuhr: times.dhuhr.getTime(),
    asr: times.asr.getTime(),
    maghrib: times.maghrib.getTime(),
    isha: times.isha.getTime(),
  };
}

export function listAdhans(city: CityId, localDay: number): Adhan[] {
  const timesMs = getPrayerTimesMs(city, localDay);
  return PRAYERS.map((prayer) => ({
    prayer: prayer === 'dhuhr' && isFriday(localDay) ? 'jumuah' : prayer,
    timeMs: timesMs[prayer],
  }));
}

export function getNextAdhan(city: CityId, nowMs: number): Adhan {
  const today = getLocalDay(nowMs);
  return listAdhans(city, today).find(({ timeMs }) => timeMs > nowMs) ?? listAdhans(city, today + 1)[0];
}

/**
 * Returns the time by which to arrive for iftar on `localDay`, or on the next day once that iftar has passed. The margin
 * is dropped when less than it remains. Returns null outside Ramadan.
 */
export function findIftarArrivalMs(city: CityId, localDay: number, nowMs: number): number | null {
  const { maghrib } = getPrayerTimesMs(city, localDay);
  if (nowMs >= maghrib) return findIftarArrivalMs(city, localDay + 1, nowMs);
  if (!isRamadan(localDay)) return null;
  return nowMs < maghrib - IFTAR_MARGIN_MS ? maghrib - IFTAR_MARGIN_MS : maghrib;
}

/** Returns the time of iftar when `arriveByMs` is one that `findIftarArrivalMs` gives, or else null. */
export function findIftarMs(city: CityId, arriveByMs: number): number | null {
  const localDay = getLocalDay(arriveByMs);
  const { maghrib } = getPrayerTimesMs(city, localDay);
  return isRamadan(localDay) && [maghrib, maghrib - IFTAR_MARGIN_MS].includes(arriveByMs) ? maghrib : null;
}
