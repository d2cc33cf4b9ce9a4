import type { Place } from '@darbak/core/api/search';
import { describeConditions } from '@darbak/core/conditions-text';
import { formatDuration, toWholeMinutes } from '@darbak/core/duration-text';
import { createPinnedPlace } from '@darbak/core/places';
import { isolateBidi } from '@darbak/core/text';
import { compact } from 'es-toolkit';
import { isPersonal } from '@/lib/smart-alerts/correction';
import type { Estimate } from '@/lib/smart-alerts/estimates';
import type { SmartAlertTrip } from '@/lib/smart-alerts/patterns';
import type { LearnedPlace, TripStop } from '@/lib/smart-alerts/smart-alert-types';
import type { UpcomingDeparture } from '@/lib/smart-alerts/upcoming-departures';
import { t } from '.';
import { formatArrivalTime, formatClockTime } from './format';

interface TripPlaces {
  origin: Place;
  destination: Place;
  stops: (Place & { stayS: number })[];
}

export function getPlaceName({ name, label }: LearnedPlace): string {
  return name ?? t(`smartAlerts.labels.${label}`);
}

function getStopName({ name }: TripStop): string {
  return name ?? t('smartAlerts.unnamedStop');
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
    stops: stops.map((stop) => ({ ...createPinnedPlace(stop, getStopName(stop)), stayS: stop.stayS })),
  };
}

export function describeStops(stops: TripStop[]): string {
  const descriptions = stops.map((stop) => {
    const name = isolateBidi(getStopName(stop));
    return stop.stayS > 0 ? t('smartAlerts.stop', { name, stay: formatDuration(stop.stayS) }) : name;
  });
  return t('smartAlerts.stops', { stops: descriptions.join('، ') });
}

export function describeAlternative({ via, savingS }: NonNullable<Estimate['alternative']>): string {
  const road = via ? isolateBidi(via) : t('smartAlerts.anotherRoad');
  if (savingS === 0) return t('smartAlerts.alert.avoidsClosure', { road });
  return t('smartAlerts.alert.alternative', { road, saving: formatDuration(savingS, 'genitive') });
}

export function describeComparison({ durationS, comparison }: Estimate): string | null {
  return comparison && describeConditions({ ...comparison, durationS });
}

/** Returns a range once the driver's own trips have been timed. Two numerals of minutes share their unit. */
export function formatTripDuration({ duration, correction }: UpcomingDeparture): string {
  if (!isPersonal(correction)) return formatDuration(duration.expectedS);
  const [minMinutes, maxMinutes] = [duration.minS, duration.maxS].map(toWholeMinutes);
  const min = minMinutes > 2 && maxMinutes < 60 ? minMinutes : formatDuration(duration.minS, 'genitive');
  return t('smartAlerts.durationRange', { min, max: formatDuration(duration.maxS, 'genitive') });
}

/** For a departure with an arrival time. */
export function describeMargin({ scheduledAtMs, duration }: UpcomingDeparture): string {
  const margin = formatDuration(duration.maxS - duration.expectedS, 'genitive');
  return t('smartAlerts.margin', { time: formatClockTime(scheduledAtMs), margin });
}

function composeTitle(departure: UpcomingDeparture, fireAtMs: number): string {
  const values = { trip: isolateBidi(getTripName(departure)), time: formatClockTime(departure.departAtMs) };
  if (departure.arriveByMs === null) return t('smartAlerts.alert.title', values);
  return t(`smartAlerts.alert.${departure.departAtMs > fireAtMs ? 'leaveByTitle' : 'leaveNowTitle'}`, values);
}

function describeRoad(estimate: Estimate): string {
  const status = t(`common.status.${estimate.status}`);
  if (estimate.source === 'typical') return t('smartAlerts.alert.expected', { status });
  const conditions = compact([status, describeComparison(estimate)]).join('، ');
  const checkedAt = formatClockTime(estimate.fetchedAtMs);
  return t(`smartAlerts.alert.${estimate.isForecast ? 'forecast' : 'observed'}`, { checkedAt, conditions });
}

function describeArrival(departure: UpcomingDeparture, fireAtMs: number): string {
  const duration = formatTripDuration(departure);
  if (departure.arriveByMs !== null && departure.departAtMs > fireAtMs) {
    return t('smartAlerts.alert.arriveBy', { duration, margin: describeMargin(departure) });
  }
  const arrival = formatArrivalTime(Math.max(departure.departAtMs, fireAtMs), departure.duration.expectedS);
  return t('smartAlerts.alert.arrival', { duration, arrival });
}

/** Uses clock times, because the system may show the alert late. After the `isLast` alert, none is scheduled. */
export function composeSmartAlert(
  departure: UpcomingDeparture,
  fireAtMs: number,
  isLast: boolean,
): { title: string; body: string } {
  const { estimate } = departure;
  const sentences = [
    estimate ? describeRoad(estimate) : t('smartAlerts.alert.noEstimate'),
    estimate?.alternative && describeAlternative(estimate.alternative),
    estimate && describeArrival(departure, fireAtMs),
    isLast && t('smartAlerts.alert.last'),
  ];
  return { title: composeTitle(departure, fireAtMs), body: compact(sentences).join(' ') };
}
