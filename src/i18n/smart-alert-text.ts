import type { Place } from '@darbak/core/api/search';
import { formatDuration, toWholeMinutes } from '@darbak/core/duration-text';
import { createPinnedPlace } from '@darbak/core/places';
import { isolateBidi } from '@darbak/core/text';
import { floorToMinute, MINUTE_MS, SECOND_MS } from '@darbak/core/time';
import { compact, pick, trimEnd } from 'es-toolkit';
import { getDurationRatio, isPersonal, type Correction } from '@/lib/smart-alerts/correction';
import type { Estimate } from '@/lib/smart-alerts/estimates';
import { isReminder, type SmartAlertTrip } from '@/lib/smart-alerts/patterns';
import type { LearnedPlace, TripStop } from '@/lib/smart-alerts/smart-alert-types';
import {
  findDepartureCrowdWarning,
  getDepartureConditions,
  type UpcomingDeparture,
} from '@/lib/smart-alerts/upcoming-departures';
import { t } from '.';
import { describeRouteConditions, formatCrowdWarning, formatRouteStatus } from './crowd-text';
import { formatClockTime } from './format';

interface TripPlaces {
  origin: Place;
  destination: Place;
  stops: (Place & { stayS: number; note?: string })[];
}

export function getPlaceName({ name, label, savedName, number }: LearnedPlace): string {
  if (name !== null || label !== 'other') return name ?? t(`smartAlerts.labels.${label}`);
  return savedName ?? (number ? t('smartAlerts.numberedPlace', { number }) : t('smartAlerts.labels.other'));
}

function getStopName({ name, savedName }: TripStop): string {
  return name ?? savedName ?? t('smartAlerts.unnamedStop');
}

export function getTripName({ pattern, from, to }: SmartAlertTrip): string {
  return (
    pattern.name ?? t('common.fromTo', { from: isolateBidi(getPlaceName(from)), to: isolateBidi(getPlaceName(to)) })
  );
}

export function getTripPlaces({ from, to, stops }: SmartAlertTrip): TripPlaces {
  return {
    origin: createPinnedPlace(from, getPlaceName(from)),
    destination: createPinnedPlace(to, getPlaceName(to)),
    stops: stops.map((stop) => ({ ...createPinnedPlace(stop, getStopName(stop)), ...pick(stop, ['stayS', 'note']) })),
  };
}

export function describeStops(stops: TripStop[]): string {
  const descriptions = stops.map((stop) => {
    const name = isolateBidi(getStopName(stop));
    return stop.stayS > 0 ? t('smartAlerts.stop', { name, stay: formatDuration(stop.stayS) }) : name;
  });
  return t('smartAlerts.stops', { stops: descriptions.join('، ') });
}

export function describeAlternative(
  { via, savingS }: NonNullable<Estimate['alternative']>,
  correction: Correction | null = null,
): string {
  const road = via ? isolateBidi(via) : t('smartAlerts.anotherRoad');
  if (savingS === 0) return t('smartAlerts.alert.avoidsClosure', { road });
  return t('smartAlerts.alert.alternative', {
    road,
    saving: formatDuration(savingS * getDurationRatio(correction), 'genitive'),
  });
}

/** Returns the crowd warning, or else how the road compares with usual. */
export function describeDepartureConditions(departure: UpcomingDeparture): string | null {
  const conditions = getDepartureConditions(departure);
  return conditions && describeRouteConditions(conditions, findDepartureCrowdWarning(departure));
}

/** Null until the driver's own trips have been timed. Two numerals of minutes share their unit. */
export function describePersonalRange({ duration, correction }: UpcomingDeparture): string | null {
  if (!isPersonal(correction)) return null;
  const [minMinutes, maxMinutes] = [duration.minS, duration.maxS].map(toWholeMinutes);
  const min = minMinutes > 2 && maxMinutes < 60 ? minMinutes : formatDuration(duration.minS, 'genitive');
  return t('smartAlerts.personalRange', { min, max: formatDuration(duration.maxS, 'genitive') });
}

/** Returns the arrival time of `departure`, which is never before `nowMs`, and how it compares with `arriveByMs`. */
export function describeArrival({ departAtMs, arriveByMs, duration }: UpcomingDeparture, nowMs: number): string {
  const arriveAtMs = floorToMinute(Math.max(departAtMs, nowMs)) + toWholeMinutes(duration.expectedS) * MINUTE_MS;
  const arrival = t('smartAlerts.arrival', { time: formatClockTime(arriveAtMs) });
  if (arriveByMs === null || arriveByMs === arriveAtMs) return arrival;
  return t(arriveAtMs < arriveByMs ? 'smartAlerts.early' : 'smartAlerts.late', {
    arrival,
    time: formatClockTime(arriveByMs),
    gap: formatDuration(Math.abs(arriveByMs - arriveAtMs) / SECOND_MS, 'genitive'),
  });
}

/** A reminder's origin is usually an address, which would push its destination out of a one-line title. */
function composeTitle(departure: UpcomingDeparture, fireAtMs: number): string {
  const { pattern, to, departAtMs, arriveByMs } = departure;
  const name = isReminder(pattern)
    ? t('smartAlerts.toPlace', { name: isolateBidi(getPlaceName(to)) })
    : getTripName(departure);
  const values = { trip: isolateBidi(name), time: formatClockTime(departAtMs) };
  if (arriveByMs === null) return t('smartAlerts.alert.title', values);
  return t(`smartAlerts.alert.${departAtMs > fireAtMs ? 'leaveByTitle' : 'leaveNowTitle'}`, values);
}

function describeRoad(departure: UpcomingDeparture, estimate: Estimate): string {
  const crowdWarning = findDepartureCrowdWarning(departure);
  const status = formatRouteStatus(estimate.status, crowdWarning);
  if (estimate.source === 'typical' && !estimate.incident) {
    return crowdWarning ? formatCrowdWarning(crowdWarning) : t('smartAlerts.alert.expected', { status });
  }
  const description = describeDepartureConditions(departure);
  const conditions = estimate.status === 'grey' ? (description ?? status) : compact([status, description]).join('، ');
  const checkedAt = formatClockTime(estimate.fetchedAtMs);
  return t(`smartAlerts.alert.${estimate.isForecast ? 'forecast' : 'observed'}`, { checkedAt, conditions });
}

/** A closed path has no duration. */
function listEstimateSentences(departure: UpcomingDeparture, estimate: Estimate, fireAtMs: number): (string | null)[] {
  const { correction, duration } = departure;
  const sentences = [
    describeRoad(departure, estimate),
    estimate.alternative && describeAlternative(estimate.alternative, correction),
  ];
  if (estimate.status === 'grey') return sentences;
  const values = { duration: formatDuration(duration.expectedS), arrival: describeArrival(departure, fireAtMs) };
  return [...sentences, t('smartAlerts.alert.duration', values), describePersonalRange(departure)];
}

/** Uses clock times, because the system may show the alert late. After the `isLast` alert, none is scheduled. */
export function composeSmartAlert(
  departure: UpcomingDeparture,
  fireAtMs: number,
  isLast: boolean,
): { title: string; body: string } {
  const { estimate, stops } = departure;
  const sentences = compact([
    ...(estimate ? listEstimateSentences(departure, estimate, fireAtMs) : [t('smartAlerts.alert.noEstimate')]),
    stops.length > 0 && describeStops(stops),
    isLast && t('smartAlerts.alert.last'),
  ]);
  const body = sentences.map((sentence) => `${trimEnd(sentence, '.')}.`).join(' ');
  return { title: composeTitle(departure, fireAtMs), body };
}
