import type { RouteConditions, RouteIncident } from './api/route';
import { formatDuration, toWholeMinutes } from './duration-text';
import { isolateBidi } from './text';

type Durations = Pick<RouteConditions, 'durationS' | 'usualDurationS' | 'delayS'>;
export type WordedConditions = Durations & Partial<Pick<RouteConditions, 'status' | 'incident'>>;

/** A smaller difference from `usualDurationS` is within the error of the estimate. */
const MIN_STATED_DIFFERENCE_MINUTES = 2;
const MIN_STATED_DELAY_S = 30;
const INCIDENT_NOUNS: Record<RouteIncident['type'], string> = { accident: 'حادث', jam: 'زحمة', closure: 'إغلاق' };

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

function describeUsualDifference({ durationS, usualDurationS }: Durations): string {
  const extraMinutes = getStatedExtraMinutes(durationS, usualDurationS);
  if (extraMinutes === 0) return 'كالمعتاد في هذا الوقت';
  return `${extraMinutes > 0 ? 'أطول' : 'أسرع'} من المعتاد ${formatDifference(Math.abs(extraMinutes))}`;
}

function describeDelay({ delayS }: Durations): string {
  return delayS < MIN_STATED_DELAY_S ? 'دون زحمة' : `والزحمة تضيف ${formatDuration(delayS, 'genitive')}`;
}

/** A report that no other driver has confirmed is worded as a report. */
export function describeIncident({ type, isConfirmed, roadName }: RouteIncident): string {
  const subject = isConfirmed ? INCIDENT_NOUNS[type] : `بلاغ عن ${INCIDENT_NOUNS[type]}`;
  return `${subject} على ${roadName === null ? 'المسار' : isolateBidi(roadName)}`;
}

/** Returns one clause: the incident, or else the comparison with the usual duration. */
export function summarizeConditions(conditions: WordedConditions): string {
  if (conditions.incident) return describeIncident(conditions.incident);
  return conditions.status === 'grey' ? 'جزء من المسار مغلق' : describeUsualDifference(conditions);
}

/**
 * Returns `summarizeConditions` and what it costs, for every screen and notification. A closed route's duration is
 * unknown, so it gets no figure, and a route with an incident is never called usual or free of traffic.
 */
export function describeConditions(conditions: WordedConditions): string {
  const { status, incident, durationS, usualDurationS, delayS } = conditions;
  const summary = summarizeConditions(conditions);
  if (status === 'grey' || incident?.type === 'closure') return summary;
  if (!incident) return `${summary}، ${describeDelay(conditions)}`;
  if (getStatedExtraMinutes(durationS, usualDurationS) > 0) return `${summary}، ${describeUsualDifference(conditions)}`;
  return delayS < MIN_STATED_DELAY_S ? summary : `${summary}، ${describeDelay(conditions)}`;
}
