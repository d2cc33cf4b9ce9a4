import type { PlaceKind } from '@darbak/core/place-kinds';

/**
 * "name, name | nickname, nickname". The names before the bar identify the place on the map. Those after it
 * (nicknames, former names, abbreviations) only find it in a search.
 */
type Names = string;

/** `near` is "lat lng", and selects one of several places with the same name. It is never used as a position. */
export type GazetteerRow = [kind: PlaceKind, names: Names, near?: string];

/** What the residents of a city know and the map does not say. Every table is model-written. */
export interface CityGazetteer {
  /** Known across the country. The empty Search screen offers these. */
  landmarks: GazetteerRow[];
  /** Known across the city. */
  places: GazetteerRow[];
  roads: Names[];
  districts: Names[];
  /** By display name, the "lat lng" to drive to where the road nearest to a place is not its entrance. */
  entrances?: Record<string, string>;
  /** Numbered exits by the highway that they leave, each with the map's name of the road that crosses it there. */
  exits?: Record<string, Record<number, string>>;
  /** The districts that share the first four digits of a postcode. */
  postcodes?: Record<number, string>;
}

export function parseNames(names: Names): { mapNames: string[]; allNames: string[] } {
  const [mapNames, nicknames = []] = names.split('|').map((list) => list.split(',').map((name) => name.trim()));
  return { mapNames, allNames: [...mapNames, ...nicknames] };
}
