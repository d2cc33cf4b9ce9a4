import { CITIES, findNearestCity, type RegionId } from '@darbak/core/cities';
import type { LatLng } from '@darbak/core/geo';
import type { PlaceKind } from '@darbak/core/place-kinds';
import { memoize } from 'es-toolkit';
import type { Dataset } from '../dataset/dataset';
import type { PlaceRecord } from '../dataset/place-files';
import { groupIntoMap } from '../group-into-map';
import { EQUIVALENT_SPELLINGS, NICKNAMES } from './name-variants';
import { getNameKey, joinStems, tokenizeText, type Token } from './normalize';
import { PlaceLocations } from './place-locations';
import { isFiller } from './query-words';
import { TermDictionary } from './term-dictionary';

/** The ids of the places that have each term. A place's id is its index in `places`. */
type Postings = Map<string, number[]>;

/** An inverted index of one region's places. */
export interface PlaceIndex {
  places: PlaceRecord[];
  locations: PlaceLocations;
  namePostings: Postings;
  districtPostings: Postings;
  kindPostings: Map<PlaceKind, number[]>;
  dictionary: TermDictionary;
  /** For each place and each of its names, the stems of the words that are not filler. */
  nameStems: string[][][];
}

const SPELLINGS_BY_FIRST_STEM = groupIntoMap(
  EQUIVALENT_SPELLINGS.flatMap((row) => {
    const spellings = row.split(',').map(tokenizeText);
    return spellings.map((tokens) => ({ tokens, equivalentTokens: spellings.flat() }));
  }),
  ({ tokens }) => tokens[0].stem,
);

const NICKNAMES_BY_KEY = new Map(Object.entries(NICKNAMES).map(([name, nicknames]) => [getNameKey(name), nicknames]));

function listEquivalentTokens(name: Token[]): Token[] {
  const equivalents: Token[] = [];
  name.forEach(({ stem }, start) => {
    for (const { tokens, equivalentTokens } of SPELLINGS_BY_FIRST_STEM.get(stem) ?? []) {
      if (tokens.every((token, offset) => token.stem === name[start + offset]?.stem)) {
        equivalents.push(...equivalentTokens);
      }
    }
  });
  return equivalents;
}

function addTerm(postings: Postings, term: string, placeId: number): void {
  const placeIds = postings.get(term);
  if (!placeIds) postings.set(term, [placeId]);
  else if (placeIds[placeIds.length - 1] !== placeId) placeIds.push(placeId);
}

function addTokens(postings: Postings, tokens: Token[], placeId: number): void {
  for (const { word, stem } of tokens) {
    addTerm(postings, word, placeId);
    if (stem !== word) addTerm(postings, stem, placeId);
  }
}

export function buildPlaceIndex(places: PlaceRecord[]): PlaceIndex {
  const getTokens = memoize(tokenizeText);
  const namePostings: Postings = new Map();
  const districtPostings: Postings = new Map();
  const nameStems: string[][][] = [];

  places.forEach((place, placeId) => {
    const nicknames = NICKNAMES_BY_KEY.get(joinStems(getTokens(place.names[0]))) ?? [];
    const names = [...place.names, ...nicknames].map((name) => getTokens(name));
    for (const name of names) addTokens(namePostings, [...name, ...listEquivalentTokens(name)], placeId);
    addTokens(districtPostings, getTokens(place.district ?? ''), placeId);
    nameStems.push(names.map((name) => name.filter((token) => !isFiller(token)).map(({ stem }) => stem)));
  });

  return {
    places,
    locations: new PlaceLocations(places),
    namePostings,
    districtPostings,
    kindPostings: groupIntoMap(places.keys(), (placeId) => places[placeId].kind),
    dictionary: new TermDictionary(namePostings.keys()),
    nameStems,
  };
}

const getIndexLoader = memoize((dataset: Dataset) =>
  memoize((region: RegionId) => buildPlaceIndex(dataset.readPlaces(region))),
);

/** Regions are hundreds of kilometres apart, so only the one nearest to `point` can be within the search radius. */
export function getPlaceIndex(dataset: Dataset, point: LatLng): PlaceIndex {
  return getIndexLoader(dataset)(CITIES[findNearestCity(point)].region);
}
