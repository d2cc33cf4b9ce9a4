import type { PlaceAlongRoute } from '@darbak/core/api/route-stops';
import type { Place } from '@darbak/core/api/search';
import { sortBy, uniqBy } from 'es-toolkit';
import type { LegRequest } from './search-requests';

export interface StopChoice {
  place: Place;
  /** The leg that passes the place, which is also the place's index once it is a stop. */
  legIndex: number;
  /** The distance from the start of the route to the point nearest to the place. */
  offsetM: number;
  detourS: number;
}

const DRIVING_CHOICE_COUNT = 3;
/** While driving, a place 4 km farther ahead must add a minute less to be selected. */
const DISTANCE_COST_S_PER_M = 60 / 4000;

export function toStopChoice({ offsetM, detourS, ...place }: PlaceAlongRoute, leg: LegRequest): StopChoice {
  return { place, legIndex: leg.legIndex, offsetM: leg.startM + offsetM, detourS };
}

export function getAddedMinutes({ detourS }: StopChoice): number {
  return Math.round(detourS / 60);
}

/** Sorts by the whole minutes added, then by distance. A place that several legs pass keeps its first entry. */
export function rankChoices(choices: StopChoice[]): StopChoice[] {
  return uniqBy(sortBy(choices, [getAddedMinutes, 'offsetM']), ({ place }) => place.providerId);
}

export function selectDrivingChoices(choices: StopChoice[], carOffsetM: number): StopChoice[] {
  const choicesAhead = choices.filter(({ offsetM }) => offsetM >= carOffsetM);
  const getCostS = ({ detourS, offsetM }: StopChoice): number => detourS + offsetM * DISTANCE_COST_S_PER_M;
  return rankChoices(sortBy(choicesAhead, [getCostS]).slice(0, DRIVING_CHOICE_COUNT));
}
