import { MIN_DETOUR_SAVING_S, type ForecastEntry } from '@darbak/core/api/route';
import { MINUTE_MS } from '@darbak/core/time';

const BAR_INTERVAL_MS = 30 * MINUTE_MS;
export const ROUND_BAR_COUNT = 6;
const PAGE_MS = ROUND_BAR_COUNT * BAR_INTERVAL_MS;
/** A smaller difference between departures is within the error of the estimate. */
const MIN_CHARTED_SPREAD_S = 180;

export interface ChartPage {
  /** The first departure on a whole half hour. */
  startMs: number;
  includesNow: boolean;
}

/** The half hours after `nowMs` are split into pages, so that selecting a bar never moves the other bars. */
export function getChartPage(departAtMs: number, nowMs: number): ChartPage {
  const firstStartMs = (Math.floor(nowMs / BAR_INTERVAL_MS) + 1) * BAR_INTERVAL_MS;
  const pageIndex = Math.max(0, Math.floor((departAtMs - firstStartMs) / PAGE_MS));
  return { startMs: firstStartMs + pageIndex * PAGE_MS, includesNow: pageIndex === 0 };
}

export function isFlatForecast(forecast: ForecastEntry[]): boolean {
  const durationsS = forecast.map(({ durationS }) => durationS);
  return Math.max(...durationsS) - Math.min(...durationsS) < MIN_CHARTED_SPREAD_S;
}

/** Returns the earliest of `entries` that saves enough over `durationS` to be worth offering. */
export function findBetterDeparture(entries: ForecastEntry[], durationS: number): ForecastEntry | undefined {
  return entries.find((entry) => durationS - entry.durationS >= MIN_DETOUR_SAVING_S);
}
