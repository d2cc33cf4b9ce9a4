import type { LatLng } from '@darbak/core/geo';
import type { PlaceKind } from '@darbak/core/place-kinds';
import type { AddressTable } from './place-address';

export interface PlaceRecord extends LatLng {
  providerId: string;
  kind: PlaceKind;
  /** The display name comes first, then the translations, alternative names and brands. */
  names: string[];
  district: string | null;
  accessPoint: LatLng | null;
  /** True for an airport, campus, mall or other place that people across the city know by name. */
  isProminent: boolean;
  /** For a street, points along it as `[lat, lng, lat, lng, ...]`. Empty for other places. */
  streetCoordinates: number[];
}

/** One region's files for search, by kind. */
export interface PlaceFiles {
  places: PlaceRecord[];
  addresses: AddressTable;
}
