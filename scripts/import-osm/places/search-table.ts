import type { Place } from '@darbak/core/api/search';
import { PLACE_KINDS } from '@darbak/core/place-kinds';
import { hasArabicLetter } from '@darbak/core/text';
import { partition, sum, uniqBy } from 'es-toolkit';
import { PROMINENCE, type PlaceRecord } from '@functions/dataset/place-files';
import type { PlaceTable, SearchTable, TermTable } from '@functions/dataset/place-search-table';
import { groupIntoMap } from '@functions/group-into-map';
import { isAddressKind, KIND_IDS, type ParsedName } from '@functions/search/name-words';
import { getLetterMask } from '@functions/search/term-dictionary';
import { getPronunciation } from '@functions/search/transliteration';
import { PRODUCT_STEMS } from '@functions/search/vocabulary/synonyms';
import { getFullKey, getParsedName } from './parsed-names';

interface Posting {
  nameId: number;
  position: number;
  percent: number;
}

/** A position must fit a bit of a 32-bit mask. */
const MAX_NAME_WORD_COUNT = 24;
const HEAD_PERCENT = 25;

/** Returns the start of each list in their concatenation, followed by the total length. */
function listOffsets(lengths: number[]): Uint32Array {
  const offsets = new Uint32Array(lengths.length + 1);
  lengths.forEach((length, index) => (offsets[index + 1] = offsets[index] + length));
  return offsets;
}

function createPlace(record: PlaceRecord, records: PlaceRecord[]): Place {
  const { providerId, names, kind, street, district, accessPoint, lat, lng, terminalIds } = record;
  const { category, baseKind } = PLACE_KINDS[kind];
  const terminals = terminalIds.flatMap((id) => records.filter((other) => other.providerId === id));
  return {
    providerId,
    name: names[0],
    category,
    kind: baseKind ?? kind,
    subkind: baseKind && kind,
    street,
    district,
    accessPoint,
    lat,
    lng,
    terminals: terminals.length > 0 ? terminals.map((terminal) => createPlace(terminal, records)) : undefined,
  };
}

function buildPlaceTable(places: PlaceRecord[]): PlaceTable {
  const jsonTexts = places.map((place) => JSON.stringify(createPlace(place, places)));
  const coordinateLists = places.map(({ lat, lng, streetCoordinates }) =>
    streetCoordinates.length > 0 ? streetCoordinates : [lat, lng],
  );
  const coordinates = coordinateLists.flat();
  return {
    placeJson: new TextEncoder().encode(jsonTexts.join('')),
    placeFirstByte: listOffsets(jsonTexts.map((text) => Buffer.byteLength(text))),
    placeKind: Uint8Array.from(places, ({ kind }) => KIND_IDS.indexOf(kind)),
    placeProminence: Float64Array.from(places, ({ prominence }) => prominence),
    placeRadiusM: Uint16Array.from(places, ({ radiusM }) => radiusM),
    placeFirstPoint: listOffsets(coordinateLists.map(({ length }) => length / 2)),
    pointLat: new Float64Array(coordinates.filter((_, index) => index % 2 === 0)),
    pointLng: new Float64Array(coordinates.filter((_, index) => index % 2 === 1)),
  };
}

function buildTermTable(terms: string[], isProminent: (termId: number) => boolean): TermTable {
  const pronunciations = terms.map(getPronunciation);
  const termIdsByKey = groupIntoMap(terms.keys(), (termId) => pronunciations[termId].consonants);
  const consonantKeys = [...termIdsByKey.keys()].sort();
  const termIdLists = consonantKeys.map((key) => termIdsByKey.get(key) ?? []);
  return {
    terms,
    termLetterMask: Int32Array.from(terms, getLetterMask),
    termIsProminent: Uint8Array.from(terms, (_, termId) => Number(isProminent(termId))),
    termRequiredSounds: Int32Array.from(pronunciations, ({ requiredSounds }) => requiredSounds),
    termPossibleSounds: Int32Array.from(pronunciations, ({ possibleSounds }) => possibleSounds),
    consonantKeys,
    consonantKeyFirstEntry: listOffsets(termIdLists.map(({ length }) => length)),
    entryTerm: new Uint32Array(termIdLists.flat()),
  };
}

/**
 * Divides 100% among the words of a name. The head gets `HEAD_PERCENT` as a whole, and its words 0. A kind word is an
 * ordinary word when it is the whole name, or when a street or district is named after that kind of place.
 */
function distributePercents(
  { words, head }: ParsedName,
  place: PlaceRecord,
): { headPercent: number; percents: number[] } {
  const hasHead =
    head !== null && words.some(({ isHead }) => !isHead) && isAddressKind(head.kinds[0]) === isAddressKind(place.kind);
  const weights = words.map(({ isHead, weight }) => (isHead ? Number(!hasHead) : weight));
  const headPercent = hasHead ? HEAD_PERCENT : 0;
  let remainingPercent = 100 - headPercent;
  let remainingWeight = sum(weights);
  const percents = weights.map((weight) => {
    const percent = weight && Math.round((remainingPercent * weight) / remainingWeight);
    remainingPercent -= percent;
    remainingWeight -= weight;
    return percent;
  });
  return { headPercent, percents };
}

export function buildSearchTable(places: PlaceRecord[], remoteCities: SearchTable['remoteCities']): SearchTable {
  const namePlaces: number[] = [];
  const headPercents: number[] = [];
  const translationFlags: number[] = [];
  const postingsByTerm = new Map<string, Posting[]>();
  places.forEach((place, placeId) => {
    const hasArabicName = place.names.some(hasArabicLetter);
    for (const text of uniqBy(place.names, getFullKey)) {
      const { words, head } = getParsedName(text);
      const name = { head, words: partition(words, ({ isHead }) => isHead).flat() };
      translationFlags.push(Number(!hasArabicLetter(text) && (hasArabicName || PRODUCT_STEMS.has(text))));
      const { headPercent, percents } = distributePercents(name, place);
      const nameId = namePlaces.push(placeId) - 1;
      headPercents.push(headPercent);
      name.words.slice(0, MAX_NAME_WORD_COUNT).forEach(({ stem }, position) => {
        // The kind already says «شارع», whose postings would otherwise be the longest by far.
        if (percents[position] === 0 && isAddressKind(place.kind) && place.prominence < PROMINENCE.wellKnown) return;
        if (!postingsByTerm.has(stem)) postingsByTerm.set(stem, []);
        postingsByTerm.get(stem)?.push({ nameId, position, percent: percents[position] });
      });
    }
  });

  const terms = [...postingsByTerm.keys()].sort();
  const postingLists = terms.map((term) => postingsByTerm.get(term) ?? []);
  const postings = postingLists.flat();
  const isProminent = (termId: number): boolean =>
    postingLists[termId].some(({ nameId }) => places[namePlaces[nameId]].prominence >= PROMINENCE.district);
  return {
    ...buildPlaceTable(places),
    ...buildTermTable(terms, isProminent),
    namePlace: new Uint32Array(namePlaces),
    nameHeadPercent: new Uint8Array(headPercents),
    nameIsTranslation: new Uint8Array(translationFlags),
    termFirstPosting: listOffsets(postingLists.map(({ length }) => length)),
    postingName: new Uint32Array(postings.map(({ nameId }) => nameId)),
    postingPosition: new Uint8Array(postings.map(({ position }) => position)),
    postingPercent: new Uint8Array(postings.map(({ percent }) => percent)),
    remoteCities,
  };
}
