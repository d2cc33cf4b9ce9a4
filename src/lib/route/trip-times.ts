import type { Route } from '@darbak/core/api/route';
import { toWholeMinutes } from '@darbak/core/duration-text';
import { floorToMinute, MINUTE_MS, SECOND_MS } from '@darbak/core/time';
import { sumBy } from 'es-toolkit';
import { getDurationRatio, isPersonal, predictDuration, type Correction } from '../smart-alerts/correction';
import type { TripTiming } from './trip-draft';

type TimedRoute = Pick<Route, 'durationS' | 'legs'>;

export interface ArrivalOutlook {
  /** `tight`: leaving now is expected to be in time, but with less than the margin. */
  status: 'onTime' | 'tight' | 'late';
  arriveByMs: number;
}

export interface TripTimes {
  /** Never in the past. */
  departAtMs: number;
  /** One per leg. Each counts the stays at the earlier stops. */
  arrivalTimesMs: number[];
  arriveAtMs: number;
  /** Null without an arrival time to meet. */
  outlook: ArrivalOutlook | null;
}

export function getTotalStayS({ legs }: TimedRoute): number {
  return sumBy(legs, ({ stayS = 0 }) => stayS);
}

/** Returns the duration that is shown: the driving time as `correction` adjusts it, plus the stays. */
export function getTotalDurationS(route: TimedRoute, correction: Correction | null): number {
  return route.durationS * getDurationRatio(correction) + getTotalStayS(route);
}

/** Returns the likely total durations, or null unless the driver's own trips between these ends have been timed. */
export function getPersonalRange(
  route: TimedRoute,
  correction: Correction | null,
): { minS: number; maxS: number } | null {
  if (!isPersonal(correction)) return null;
  const { minS, maxS } = predictDuration(route.durationS, { stops: [], correction });
  return { minS: minS + getTotalStayS(route), maxS: maxS + getTotalStayS(route) };
}

/** Adds whole minutes, so that each time agrees with the duration that is shown beside it. */
function getTimesFrom({ legs }: TimedRoute, departAtMs: number, correction: Correction | null): TripTimes {
  const arrivalTimesMs: number[] = [];
  let elapsedS = 0;
  for (const { durationS, stayS = 0 } of legs) {
    elapsedS += durationS * getDurationRatio(correction);
    arrivalTimesMs.push(departAtMs + toWholeMinutes(elapsedS) * MINUTE_MS);
    elapsedS += stayS;
  }
  return { departAtMs, arrivalTimesMs, arriveAtMs: arrivalTimesMs[legs.length - 1], outlook: null };
}

/** Uses the margin of a reminder, so that the screen and the notification agree on when to leave. */
function getTimesUntil(route: TimedRoute, arriveByMs: number, nowMs: number, correction: Correction | null): TripTimes {
  const { maxS } = predictDuration(route.durationS, { stops: [], correction });
  const leaveByMs = floorToMinute(arriveByMs - (maxS + getTotalStayS(route)) * SECOND_MS);
  const times = getTimesFrom(route, Math.max(nowMs, leaveByMs), correction);
  const statusWithoutMargin = floorToMinute(times.arriveAtMs) <= arriveByMs ? 'tight' : 'late';
  return { ...times, outlook: { status: leaveByMs > nowMs ? 'onTime' : statusWithoutMargin, arriveByMs } };
}

export function getTripTimes(
  route: TimedRoute,
  timing: TripTiming | undefined,
  nowMs: number,
  correction: Correction | null,
): TripTimes {
  if (timing?.timeKind === 'arrive') return getTimesUntil(route, timing.timeMs, nowMs, correction);
  return getTimesFrom(route, Math.max(nowMs, timing?.timeMs ?? nowMs), correction);
}
