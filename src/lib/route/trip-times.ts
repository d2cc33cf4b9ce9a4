import type { Route } from '@darbak/core/api/route';
import { toWholeMinutes } from '@darbak/core/duration-text';
import { floorToMinute, MINUTE_MS, SECOND_MS } from '@darbak/core/time';
import { sumBy } from 'es-toolkit';
import { predictDuration, type Correction } from '../smart-alerts/correction';
import type { TripTiming } from './trip-draft';

type TimedRoute = Pick<Route, 'durationS' | 'legs'>;

export interface ArrivalOutlook {
  /** `tight`: leaving now is expected to be in time, but with less than the margin. */
  status: 'onTime' | 'tight' | 'late';
  arriveByMs: number;
  marginS: number;
  /** The likely arrival times, once the phone has timed the driver's own trips. */
  range: { earliestMs: number; latestMs: number } | null;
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

export function getTotalDurationS(route: TimedRoute): number {
  return route.durationS + getTotalStayS(route);
}

/** Adds whole minutes, so that each time agrees with the duration that is shown beside it. */
function getTimesFrom({ legs }: TimedRoute, departAtMs: number, durationRatio = 1): TripTimes {
  const arrivalTimesMs: number[] = [];
  let elapsedS = 0;
  for (const { durationS, stayS = 0 } of legs) {
    elapsedS += durationS * durationRatio;
    arrivalTimesMs.push(departAtMs + toWholeMinutes(elapsedS) * MINUTE_MS);
    elapsedS += stayS;
  }
  return { departAtMs, arrivalTimesMs, arriveAtMs: arrivalTimesMs[legs.length - 1], outlook: null };
}

/** Uses the margin of a reminder, so that the screen and the notification agree on when to leave. */
function getTimesUntil(route: TimedRoute, arriveByMs: number, nowMs: number, correction: Correction | null): TripTimes {
  const { minS, expectedS, maxS } = predictDuration(route.durationS, { stops: [], correction });
  const leaveByMs = floorToMinute(arriveByMs - (maxS + getTotalStayS(route)) * SECOND_MS);
  const times = getTimesFrom(route, Math.max(nowMs, leaveByMs), correction?.meanRatio);
  const getArrivalMs = (drivingS: number): number => times.arriveAtMs + (drivingS - expectedS) * SECOND_MS;

  const statusWithoutMargin = floorToMinute(times.arriveAtMs) <= arriveByMs ? 'tight' : 'late';
  const outlook: ArrivalOutlook = {
    status: leaveByMs > nowMs ? 'onTime' : statusWithoutMargin,
    arriveByMs,
    marginS: maxS - expectedS,
    range: correction && { earliestMs: getArrivalMs(minS), latestMs: getArrivalMs(maxS) },
  };
  return { ...times, outlook };
}

export function getTripTimes(
  route: TimedRoute,
  timing: TripTiming | undefined,
  nowMs: number,
  correction: Correction | null,
): TripTimes {
  if (timing?.timeKind === 'arrive') return getTimesUntil(route, timing.timeMs, nowMs, correction);
  return getTimesFrom(route, Math.max(nowMs, timing?.timeMs ?? nowMs));
}
