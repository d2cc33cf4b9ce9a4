import { DAY_MS, getLocalDay, getMinuteOfDay, getWeekday, HOUR_MS, WORKDAYS } from '@darbak/core/time';
import { inRange, intersection, maxBy, medianBy, sumBy } from 'es-toolkit';
import type { DeparturePattern, LearnedPlace, PlaceLabel, SmartAlertHistory, Visit } from './smart-alert-types';

const MIN_LONGEST_HOME_STAY_MS = 6 * HOUR_MS;
const MIN_WORK_STAY_MS = 3 * HOUR_MS;
/** A shorter stay that starts after `EVENING_START_MINUTE` is a social visit. */
const MIN_EVENING_SHIFT_MS = 5.5 * HOUR_MS;
const EVENING_START_MINUTE = 17 * 60;
const MAX_STUDY_STAY_MS = 6.5 * HOUR_MS;
/** A longer stay, or a negative one, means that the phone's date was changed during it. */
const MAX_PLAUSIBLE_STAY_MS = 21 * DAY_MS;
const MIN_WORKDAY_SHARE = 0.6;
/** The workplace is chosen by this many of the latest visits to the candidates, so that a new job replaces the old. */
const RECENT_WORK_VISIT_COUNT = 20;

function getDurationMs({ arrivedAtMs, leftAtMs }: Visit): number {
  return (leftAtMs ?? Infinity) - arrivedAtMs;
}

function listVisitsTo({ id }: LearnedPlace, visits: Visit[]): Visit[] {
  return visits.filter(({ placeId }) => placeId === id);
}

function findLongestVisited(places: LearnedPlace[], visits: Visit[]): LearnedPlace | undefined {
  return maxBy(places, (place) => sumBy(listVisitsTo(place, visits), getDurationMs));
}

function findHome(places: LearnedPlace[], visits: Visit[]): LearnedPlace | undefined {
  const longVisits = visits.filter((visit) => getDurationMs(visit) >= MIN_LONGEST_HOME_STAY_MS);
  const candidates = places.filter((place) => listVisitsTo(place, longVisits).length > 0);
  return findLongestVisited(candidates, visits);
}

function areWorkVisits(visits: Visit[]): boolean {
  const workdayVisits = visits.filter(({ arrivedAtMs }) => WORKDAYS.includes(getWeekday(getLocalDay(arrivedAtMs))));
  if (visits.length === 0 || workdayVisits.length < visits.length * MIN_WORKDAY_SHARE) return false;
  const isEvening = medianBy(visits, ({ arrivedAtMs }) => getMinuteOfDay(arrivedAtMs)) >= EVENING_START_MINUTE;
  return medianBy(visits, getDurationMs) >= (isEvening ? MIN_EVENING_SHIFT_MS : MIN_WORK_STAY_MS);
}

function findWorkplace(places: LearnedPlace[], visits: Visit[]): LearnedPlace | undefined {
  const candidates = places.filter((place) => areWorkVisits(listVisitsTo(place, visits)));
  const candidateVisits = visits.filter(({ placeId }) => candidates.some(({ id }) => id === placeId));
  return findLongestVisited(candidates, candidateVisits.slice(-RECENT_WORK_VISIT_COUNT));
}

function hasSeveralTimetables({ id }: LearnedPlace, patterns: DeparturePattern[]): boolean {
  const arrivals = patterns.filter(({ toPlaceId, isActive }) => toPlaceId === id && isActive);
  return arrivals.some((first) =>
    arrivals.some((second) => intersection(first.weekdays, second.weekdays).length === 0),
  );
}

/** Suggests at most one home and one place of work or study, by the lengths of stays, so night shifts work too. */
export function suggestLabels({ visits, places, patterns }: SmartAlertHistory): LearnedPlace[] {
  const endedVisits = visits.filter((visit) => inRange(getDurationMs(visit), MAX_PLAUSIBLE_STAY_MS));
  const home = findHome(places, endedVisits);
  const otherPlaces = places.filter((place) => place !== home);
  const workplace = findWorkplace(otherPlaces, endedVisits);

  function getLabel(place: LearnedPlace): PlaceLabel {
    if (place === home) return 'home';
    if (place !== workplace) return 'other';
    const hasShortStays = medianBy(listVisitsTo(place, endedVisits), getDurationMs) <= MAX_STUDY_STAY_MS;
    return hasShortStays && hasSeveralTimetables(place, patterns) ? 'university' : 'work';
  }

  const confirmedLabels = places
    .filter(({ confirmed, isDeleted }) => confirmed && !isDeleted)
    .map(({ label }) => label);
  return places.map((place) => {
    if (place.confirmed) return place;
    const label = getLabel(place);
    return { ...place, label: confirmedLabels.includes(label) ? 'other' : label };
  });
}
