import type { CityId } from '@darbak/core/cities';

/** An array named `xFirstY` has one extra entry: the Ys of `x` run from `[x]` up to `[x + 1]`. */
export interface PlaceTable {
  /** Each place as the UTF-8 JSON of a `Place`, so that only the places of a response are decoded. */
  placeJson: Uint8Array;
  placeFirstByte: Uint32Array;
  /** An index into `KIND_IDS`. */
  placeKind: Uint8Array;
  placeProminence: Float64Array;
  placeRadiusM: Uint16Array;
  /** A street has points along its length, sorted by latitude. Any other place has one point. */
  placeFirstPoint: Uint32Array;
  pointLat: Float64Array;
  pointLng: Float64Array;
}

/** The distinct stems of all names. A term's id is its index in `terms`, which is sorted. */
export interface TermTable {
  terms: string[];
  termLetterMask: Int32Array;
  /** 1 when a prominent place has the term in a name. */
  termIsProminent: Uint8Array;
  termRequiredSounds: Int32Array;
  termPossibleSounds: Int32Array;
  /** The distinct `Pronunciation.consonants` of the terms, sorted. */
  consonantKeys: string[];
  consonantKeyFirstEntry: Uint32Array;
  entryTerm: Uint32Array;
}

/** An inverted index. A place has one or more names, and a posting is one term in one name. */
export interface PostingTable {
  namePlace: Uint32Array;
  /** The percentage of the name's weight that is in its head. */
  nameHeadPercent: Uint8Array;
  /** 1 for a Latin name of a place that has an Arabic one, and for a tag value that is indexed as a name. */
  nameIsTranslation: Uint8Array;
  termFirstPosting: Uint32Array;
  postingName: Uint32Array;
  /** The word's position in its name. The head counts as the first words, in both scripts. */
  postingPosition: Uint8Array;
  /** The percentage of the name's weight that is in this word, or 0 for a word of its head. */
  postingPercent: Uint8Array;
}

/** Everything that search needs for one region, built at import. */
export interface SearchTable extends PlaceTable, TermTable, PostingTable {
  /** The cities of the well-known places of other regions, by name key. */
  remoteCities: [nameKey: string, city: CityId][];
}
