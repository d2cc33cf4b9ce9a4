import type { WeatherSnapshot } from '@darbak/core/api/weather';
import { CITIES, type CityId } from '@darbak/core/cities';
import { getMinuteOfDay, HOUR_MS, toIsoString } from '@darbak/core/time';
import { getPosition } from 'suncalc';
import { interpolateTable, interpolateValues } from '../interpolate';
import { CLIMATE_NORMALS, DAILY_CYCLE } from './climate-normals';

/** Rain and dust are too rare in every city and month to be the expected condition. */
const CLEAR_SKY_CODE = 0;
const NEXT_HOUR_OFFSETS = [2, 4, 6, 8, 10];

/** Each monthly value holds in the middle of its month. */
function interpolateMonths(monthlyValues: number[], timeMs: number): number {
  const year = new Date(timeMs).getUTCFullYear();
  const yearFraction = (timeMs - Date.UTC(year, 0)) / (Date.UTC(year + 1, 0) - Date.UTC(year, 0));
  const position = yearFraction * 12 + 11.5;
  const month = Math.floor(position);
  return interpolateValues(monthlyValues[month % 12], monthlyValues[(month + 1) % 12], position - month);
}

export function getExpectedWeather(city: CityId, nowMs: number): WeatherSnapshot {
  const { lat, lng } = CITIES[city].centre;
  const minTempC = interpolateMonths(CLIMATE_NORMALS[city].minTempsC, nowMs);
  const maxTempC = interpolateMonths(CLIMATE_NORMALS[city].maxTempsC, nowMs);

  function getConditions(timeMs: number): { tempC: number; isDay: boolean } {
    const fraction = interpolateTable(DAILY_CYCLE.hours, DAILY_CYCLE.fractions, getMinuteOfDay(timeMs) / 60);
    const tempC = Math.round(interpolateValues(minTempC, maxTempC, fraction));
    return { tempC, isDay: getPosition(new Date(timeMs), lat, lng).altitude > 0 };
  }

  const hourStartMs = nowMs - (nowMs % HOUR_MS);
  return {
    city,
    lat,
    lng,
    ...getConditions(nowMs),
    minTempC: Math.round(minTempC),
    maxTempC: Math.round(maxTempC),
    code: CLEAR_SKY_CODE,
    nextHours: NEXT_HOUR_OFFSETS.map((offset) => hourStartMs + offset * HOUR_MS).map((timeMs) => ({
      time: toIsoString(timeMs),
      ...getConditions(timeMs),
    })),
    fetchedAt: toIsoString(nowMs),
  };
}
