import { getBounds, getDistanceM, type LatLng } from '@darbak/core/geo';

/** The ways around an area, in any order and direction. The outline of a node is that one point. */
export type Outline = LatLng[][];

/** Casts a ray to the east and counts its crossings, which does not need the ways to be joined into rings. */
export function isInOutline(point: LatLng, outline: Outline): boolean {
  let crossingCount = 0;
  for (const way of outline) {
    for (let index = 1; index < way.length; index++) {
      const start = way[index - 1];
      const end = way[index];
      if (start.lat > point.lat === end.lat > point.lat) continue;
      const crossingLng = start.lng + ((point.lat - start.lat) / (end.lat - start.lat)) * (end.lng - start.lng);
      if (crossingLng > point.lng) crossingCount++;
    }
  }
  return crossingCount % 2 === 1;
}

/** Returns the centre and the diagonal of the outline's bounding box. */
export function measureOutline(outline: Outline): { centre: LatLng; sizeM: number } {
  const { west, south, east, north } = getBounds(outline.flat());
  return {
    centre: { lat: (south + north) / 2, lng: (west + east) / 2 },
    sizeM: getDistanceM({ lat: south, lng: west }, { lat: north, lng: east }),
  };
}
