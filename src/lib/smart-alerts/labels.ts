import { DAY_MS, getLocalDay, getMinuteOfDay, getWeekday, HOUR_MS, WORKDAYS } from '@darbak/core/time';
import { groupBy, inRange, intersection, maxBy, medianBy, sumBy } from 'es-toolkit';
import { COMMUTE_ROLES, isAtPlace, type CommutePlaces, type CommuteRole } from '../commute/commute-places';
import type { DeparturePattern, LearnedPlace, PlaceLabel, SmartAlertHistory, Visit } from './smart-alert-types';

const MIN_LONGEST_HOME_STAY_MS = 6 * HOUR_MS;
/** Home is chosen by the visits of this period, so that a new house replaces the old within half of it. */
const HOME_PERIOD_MS = 14 * DAY_MS;
const MIN_WORK_STAY_MS = 3 * HOUR_MS;
/** A longer median stay is a night's sleep and an evening, so the place is a residence. */
const MAX_WORK_STAY_MS = 13 * HOUR_MS;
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

/** Returns a function that lists those of `visits` that were made to a place. */
function indexVisits(visits: Visit[]): (place: LearnedPlace) => Visit[] {
  const visitsByPlaceId = groupBy(visits, ({ placeId }) => String(placeId));
  return ({ id }) => visitsByPlaceId[id] ?? [];
}

function findLongestVisited(places: LearnedPlace[], visits: Visit[]): LearnedPlace | undefined {
  const listVisitsTo = indexVisits(visits);
  return maxBy(places, (place) => sumBy(listVisitsTo(place), getDurationMs));
}

function listRecentVisits(visits: Visit[]): Visit[] {
  const endMs = visits.at(-1)?.arrivedAtMs ?? 0;
  return visits.filter(({ arrivedAtMs }) => arrivedAtMs > endMs - HOME_PERIOD_MS);
}

function findHome(places: LearnedPlace[], visits: Visit[]): LearnedPlace | undefined {
  const listLongVisitsTo = indexVisits(visits.filter((visit) => getDurationMs(visit) >= MIN_LONGEST_HOME_STAY_MS));
  const candidates = places.filter((place) => listLongVisitsTo(place).length > 0);
  return findLongestVisited(candidates, listRecentVisits(visits));
}

function areWorkVisits(visits: Visit[]): boolean {
  const workdayVisits = visits.filter(({ arrivedAtMs }) => WORKDAYS.includes(getWeekday(getLocalDay(arrivedAtMs))));
  if (visits.length === 0 || workdayVisits.length < visits.length * MIN_WORKDAY_SHARE) return false;
  const isEvening = medianBy(visits, ({ arrivedAtMs }) => getMinuteOfDay(arrivedAtMs)) >= EVENING_START_MINUTE;
  return inRange(
    medianBy(visits, getDurationMs),
    isEvening ? MIN_EVENING_SHIFT_MS : MIN_WORK_STAY_MS,
    MAX_WORK_STAY_MS,
  );
}

function findWorkplace(places: LearnedPlace[], visits: Visit[]): LearnedPlace | undefined {
  const listVisitsTo = indexVisits(visits);
  const candidates = places.filter((place) => areWorkVisits(listVisitsTo(place)));
  const candidateVisits = visits.filter(({ placeId }) => candidates.some(({ id }) => id === placeId));
  return findLongestVisited(candidates, candidateVisits.slice(-RECENT_WORK_VISIT_COUNT));
}

function hasSeveralTimetables({ id }: LearnedPlace, patterns: DeparturePattern[]): boolean {
  const arrivals = patterns.filter(({ toPlaceId, isActive }) => toPlaceId === id && isActive);
  return arrivals.some((first) =>
    arrivals.some((second) => intersection(first.weekdays, second.weekdays).length === 0),
  );
}

/** Infers at most one home and one place of work or study from the lengths of stays, so night shifts work too. */
function inferLabels({ visits, places, patterns }: SmartAlertHistory): Map<LearnedPlace | undefined, PlaceLabel> {
  const home = findHome(places, visits);
  const otherPlaces = places.filter((place) => place !== home);
  const workplace = findWorkplace(otherPlaces, visits);
  const isUniversity =
    workplace &&
    medianBy(indexVisits(visits)(workplace), getDurationMs) <= MAX_STUDY_STAY_MS &&
    hasSeveralTimetables(workplace, patterns);
  return new Map([
    [home, 'home'],
    [workplace, isUniversity ? 'university' : 'work'],
  ]);
}

/**
 * Returns the places with their labels. The label of Home or Work in `addresses` belongs to the place at that address
 * alone. A label that the user has confirmed comes next, and an inferred one last.
 */
export function suggestLabels(history: SmartAlertHistory, addresses: CommutePlaces): LearnedPlace[] {
  const visits = history.visits.filter((visit) => inRange(getDurationMs(visit), MAX_PLAUSIBLE_STAY_MS));
  const places = history.places.filter(({ isPicked }) => !isPicked);
  const inferredLabels = inferLabels({ ...history, visits, places });
  const confirmedLabels = places.filter((place) => place.confirmed && !place.isDeleted).map(({ label }) => label);
  const setRoles: PlaceLabel[] = COMMUTE_ROLES.filter((role) => addresses[role] !== null);

  function findAddressPlace(role: CommuteRole): LearnedPlace | undefined {
    const address = addresses[role];
    const candidates = places.filter((place) => address !== null && isAtPlace(place, address));
    return findLongestVisited(candidates, listRecentVisits(visits));
  }
  const addressPlaces = COMMUTE_ROLES.map(findAddressPlace);

  return history.places.map((place) => {
    if (place.isPicked) return place;
    const inferredLabel = inferredLabels.get(place) ?? 'other';
    const role = COMMUTE_ROLES[addressPlaces.indexOf(place)];
    if (role) {
      // An address that was set by mistake must not take the trips of the place there along when it is corrected.
      const isInferredRole = (inferredLabel === 'university' ? 'work' : inferredLabel) === role;
      return { ...place, label: role, role: isInferredRole ? role : place.role, vacatedAtMs: 0 };
    }
    const ownLabel = confirmedLabels.includes(inferredLabel) ? 'other' : inferredLabel;
    const label = place.confirmed ? place.label : ownLabel;
    return { ...place, label: setRoles.includes(label) ? 'other' : label };
  });
}
