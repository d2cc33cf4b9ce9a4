import type { LatLng } from '@darbak/core/geo';

/** Coordinates as "lat lng, lat lng, ...". */
type Coordinates = string;

export type MainRoadClass = 'motorway' | 'trunk' | 'primary' | 'secondary';

/** Approximate facts about a city, from which a sample map is generated. */
export interface CityTable {
  /** The direction of the street grid, clockwise from north. */
  gridBearingDeg: number;
  roads: [name: string, roadClass: MainRoadClass, line: Coordinates][];
  /** Each lies where two centre lines cross. */
  roundabouts: Coordinates;
  districts: Record<string, Coordinates>;
  landmarks: [name: string, englishName: string, tag: `${string}=${string}`, position: Coordinates][];
  /** Runs with the sea on its right. */
  coastline?: Coordinates;
}

export function parseCoordinates(coordinates: Coordinates): LatLng[] {
  return coordinates.split(',').map((pair) => {
    const [lat, lng] = pair.trim().split(' ').map(Number);
    return { lat, lng };
  });
}
