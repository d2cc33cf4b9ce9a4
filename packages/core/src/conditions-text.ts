import type { RouteConditions } from './api/route';
import { formatDuration, toWholeMinutes } from './duration-text';

type Durations = Pick<RouteConditions, 'durationS' | 'usualDurationS' | 'delayS'>;

/** A smaller difference from `usualDurationS` is within the error of the estimate. */
const MIN_STATED_DIFFERENCE_MINUTES = 2;
const MIN_STATED_DELAY_S = 30;

/** The preposition joins a word directly («بدقيقتين») and a numeral by a tatweel («بـ8 دقائق»). */
function formatDifference(minutes: number): string {
  const duration = formatDuration(minutes * 60, 'genitive');
  return /^\d/.test(duration) ? `بـ${duration}` : `ب${duration}`;
}

/** Subtracts whole minutes, so that the difference agrees with the two durations wherever they are shown. */
export function getStatedExtraMinutes(durationS: number, usualDurationS: number): number {
  const extraMinutes = toWholeMinutes(durationS) - toWholeMinutes(usualDurationS);
  return Math.abs(extraMinutes) < MIN_STATED_DIFFERENCE_MINUTES ? 0 : extraMinutes;
}

export function describeUsualDifference({ durationS, usualDurationS }: Durations): string {
  const extraMinutes = getStatedExtraMinutes(durationS, usualDurationS);
  if (extraMinutes === 0) return 'كالمعتاد في هذا الوقت';
  return `${extraMinutes > 0 ? 'أطول' : 'أسرع'} من المعتاد ${formatDifference(Math.abs(extraMinutes))}`;
}

function describeDelay({ delayS }: Durations): string {
  return delayS < MIN_STATED_DELAY_S ? 'دون زحمة' : `والزحمة تضيف ${formatDuration(delayS, 'genitive')}`;
}

/**
 * The wording of a route's duration on every screen and in every notification: how it compares with the usual one
 * for its time of departure, then how much traffic adds to empty roads.
 */
export function describeConditions(durations: Durations): string {
  return `${describeUsualDifference(durations)}، ${describeDelay(durations)}`;
}
