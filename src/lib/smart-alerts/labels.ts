import { DAY_MS, getLocalDay, getWeekday, HOUR_MS, WORKDAYS } from '@darbak/core/time';
import { inRange, intersection, maxBy, median, sum } from 'es-toolkit';
import type { LearnedPlace, SmartAlertHistory, PlaceLabel, Visit } from './smart-alert-types';

const MIN_LONGEST_HOME_STAY_MS = 6 * HOUR_MS;
const MIN_WORK_STAY_MS = 3 * HOUR_MS;
const MAX_STUDY_STAY_MS = 6.5 * HOUR_MS;
/** A longer stay, or a negative one, means that the phone's date was changed during it. */
const MAX_PLAUSIBLE_STAY_MS = 21 * DAY_MS;
const MIN_WORKDAY_SHARE = 0.6;

/**
 * Suggests a label for each unconfirmed place. The rules use the lengths of stays and not the hour of day, so they hold
 * for night shifts too.
 */
export function suggestLabels({ visits, places, patterns }: SmartAlertHistory): LearnedPlace[] {
  const listStays = ({ id }: LearnedPlace): Visit[] =>
    visits.filter(({ placeId, leftAtMs }) => placeId === id && leftAtMs !== null);
  const listDurationsMs = (place: LearnedPlace): number[] =>
    listStays(place)
      .map(({ arrivedAtMs, leftAtMs }) => (leftAtMs ?? arrivedAtMs) - arrivedAtMs)
      .filter((durationMs) => inRange(durationMs, MAX_PLAUSIBLE_STAY_MS));
  const home = maxBy(
    places.filter((place) => Math.max(...listDurationsMs(place)) >= MIN_LONGEST_HOME_STAY_MS),
    (place) => sum(listDurationsMs(place)),
  );

  function hasSeveralTimetables({ id }: LearnedPlace): boolean {
    const arrivals = patterns.filter(({ toPlaceId, isActive }) => toPlaceId === id && isActive);
    return arrivals.some((first) =>
      arrivals.some((second) => intersection(first.weekdays, second.weekdays).length === 0),
    );
  }

  function getLabel(place: LearnedPlace): PlaceLabel {
    if (place === home) return 'home';
    const stays = listStays(place);
    if (stays.length === 0) return place.label;
    const workdayStays = stays.filter(({ arrivedAtMs }) => WORKDAYS.includes(getWeekday(getLocalDay(arrivedAtMs))));
    const typicalStayMs = median(listDurationsMs(place));
    if (typicalStayMs < MIN_WORK_STAY_MS || workdayStays.length < stays.length * MIN_WORKDAY_SHARE) return 'other';
    return typicalStayMs <= MAX_STUDY_STAY_MS && hasSeveralTimetables(place) ? 'university' : 'work';
  }

  return places.map((place) => (place.confirmed ? place : { ...place, label: getLabel(place) }));
}
