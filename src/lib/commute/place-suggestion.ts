import type { Place } from '@darbak/core/api/search';
import { compact, maxBy } from 'es-toolkit';
import type { LearnedPlace } from '../smart-alerts/smart-alert-types';
import type { CommuteRole } from './commute-places';

type SavedPlace = Place & { id: string };

export type PlaceSuggestion = { role: CommuteRole } & (
  { source: 'favourite'; place: SavedPlace } | { source: 'learned'; place: LearnedPlace }
);

interface SuggestionSources {
  savedPlaces: SavedPlace[];
  learnedPlaces: LearnedPlace[];
  findNamedRole: (name: string) => CommuteRole | undefined;
}

function suggestPlace(role: CommuteRole, sources: SuggestionSources): PlaceSuggestion | undefined {
  const favourite = sources.savedPlaces.find(({ name }) => sources.findNamedRole(name) === role);
  if (favourite) return { role, source: 'favourite', place: favourite };
  const candidates = sources.learnedPlaces.filter(
    ({ label, isDeleted, isPicked, isApproximate }) => label === role && !isDeleted && !isPicked && !isApproximate,
  );
  const place = maxBy(candidates, ({ visits }) => visits);
  return place && { role, source: 'learned', place };
}

/** Returns a place for the first of `roles` that has one: a favourite named after it, or else a learned place. */
export function findPlaceSuggestion(roles: CommuteRole[], sources: SuggestionSources): PlaceSuggestion | undefined {
  return compact(roles.map((role) => suggestPlace(role, sources))).at(0);
}
