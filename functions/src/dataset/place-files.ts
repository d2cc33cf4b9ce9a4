import type { LatLng } from '@darbak/core/geo';
import type { PlaceKind } from '@darbak/core/place-kinds';
import type { AddressTable } from './place-address';
import type { SearchTable } from './place-search-table';

/** How likely a place is to be the one meant, among those that share its name. */
export const PROMINENCE = {
  ordinary: 0,
  /** A large place, a main road, or a place with an encyclopedia entry. */
  notable: 0.3,
  district: 0.6,
  /** A branch of a chain. */
  chain: 0.7,
  /** In the gazetteer, known across its city. */
  wellKnown: 0.75,
  /** In the gazetteer, known across the country. */
  landmark: 1,
};

export interface PlaceRecord extends LatLng {
  providerId: string;
  kind: PlaceKind;
  /** The display name comes first, then the translations, alternative names, nicknames and brands. */
  names: string[];
  street: string | null;
  district: string | null;
  accessPoint: LatLng | null;
  /** One of the values of `PROMINENCE`. */
  prominence: number;
  /** True for an airport, campus, mall or other place that attracts trips from across the city. */
  isProminent: boolean;
  /** Half of the diagonal of the place's bounding box. */
  radiusM: number;
  /** For an airport with several passenger terminals, their `providerId`s. */
  terminalIds: string[];
  /** For a street, points along it as `[lat, lng, lat, lng, ...]`. Empty for other places. */
  streetCoordinates: number[];
}

/** One region's files for search, by kind. */
export interface PlaceFiles {
  places: PlaceRecord[];
  addresses: AddressTable;
  search: SearchTable;
}
