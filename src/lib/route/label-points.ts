import { getMetresPerLngDegree, METRES_PER_DEGREE, type Bounds, type LatLng } from '@darbak/core/geo';
import { createPath, getPointAt, projectOntoPath, type Path } from '@darbak/core/path';
import { decodePolyline } from '@darbak/core/polyline';
import { compact, maxBy, sumBy, without } from 'es-toolkit';

/** In screen points. */
interface Size {
  width: number;
  height: number;
}

/** Fractions of a route's length. The middle is first, so that it wins a tie. */
const CANDIDATE_FRACTIONS = [0.5, 0.45, 0.55, 0.4, 0.6, 0.35, 0.65, 0.3, 0.7, 0.25, 0.75, 0.2, 0.8, 0.15, 0.85];
/** The distances between centres at which a label clears another label, and a marker. */
const LABEL_CLEARANCE: Size = { width: 54, height: 34 };
const MARKER_CLEARANCE: Size = { width: 40, height: 28 };

/** Returns the scale at which `bounds` fit `frame`, or `Infinity` for a frame without an area. */
export function getFramedMetresPerPoint({ west, south, east, north }: Bounds, { width, height }: Size): number {
  if (width <= 0 || height <= 0) return Infinity;
  return Math.max(
    ((east - west) * getMetresPerLngDegree(south)) / width,
    ((north - south) * METRES_PER_DEGREE) / height,
  );
}

function isClearOf(point: LatLng, others: LatLng[], { width, height }: Size, metresPerPoint: number): boolean {
  return others.every(
    ({ lat, lng }) =>
      Math.abs(lng - point.lng) * getMetresPerLngDegree(lat) >= width * metresPerPoint ||
      Math.abs(lat - point.lat) * METRES_PER_DEGREE >= height * metresPerPoint,
  );
}

/** The logarithm prefers some distance from every line to a large distance from one. */
function getLineClearance(point: LatLng, paths: Path[]): number {
  return sumBy(paths, (path) => Math.log1p(projectOntoPath(path, point).distanceM));
}

/**
 * Returns one point on each of `polylines`, as far as possible from the other lines. It is undefined where a label would
 * cover one of `markers` or an earlier label.
 */
export function listLabelPoints(
  polylines: string[],
  markers: LatLng[],
  metresPerPoint: number,
): (LatLng | undefined)[] {
  const paths = polylines.map((polyline) => createPath(decodePolyline(polyline)));
  const labelPoints: (LatLng | undefined)[] = [];
  for (const path of paths) {
    const candidates = CANDIDATE_FRACTIONS.map((fraction) => getPointAt(path, fraction * path.lengthM))
      .filter((point) => isClearOf(point, markers, MARKER_CLEARANCE, metresPerPoint))
      .filter((point) => isClearOf(point, compact(labelPoints), LABEL_CLEARANCE, metresPerPoint));
    labelPoints.push(maxBy(candidates, (point) => getLineClearance(point, without(paths, path))));
  }
  return labelPoints;
}
