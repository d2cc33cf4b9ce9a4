import { getBoundsAround, getDistanceM, type LatLng } from '@darbak/core/geo';
import Flatbush from 'flatbush';

/** Returns a function that finds the `points` within `radiusM` of `centre`. */
export function createPointIndex<Point extends LatLng>(points: Point[]): (centre: LatLng, radiusM: number) => Point[] {
  if (points.length === 0) return () => [];
  const index = new Flatbush(points.length);
  for (const { lat, lng } of points) index.add(lng, lat);
  index.finish();

  return (centre, radiusM) => {
    const { west, south, east, north } = getBoundsAround(centre, radiusM);
    const pointsInBounds = index.search(west, south, east, north).map((pointIndex) => points[pointIndex]);
    return pointsInBounds.filter((point) => getDistanceM(centre, point) <= radiusM);
  };
}
