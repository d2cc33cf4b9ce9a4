import { getDistanceM, type LatLng } from '@darbak/core/geo';
import { createPath, getPointAt, projectOntoPath } from '@darbak/core/path';
import { decodePolyline } from '@darbak/core/polyline';
import { maxBy } from 'es-toolkit';

/** Fractions of a route's length. The middle is first, so that it wins a tie. */
const CANDIDATE_FRACTIONS = [0.5, 0.45, 0.55, 0.4, 0.6, 0.35, 0.65, 0.3, 0.7, 0.25, 0.75, 0.2, 0.8, 0.15, 0.85];
/** A label needs this many times more room from another label than from another line. */
const LABEL_SPACING_FACTOR = 6;

/** Returns one point on each of `polylines`, as far as possible from the other lines and their labels. */
export function listLabelPoints(polylines: string[]): LatLng[] {
  const paths = polylines.map((polyline) => createPath(decodePolyline(polyline)));
  const labelPoints: LatLng[] = [];
  for (const path of paths) {
    const getClearanceM = (point: LatLng): number =>
      Math.min(
        ...paths.filter((other) => other !== path).map((other) => projectOntoPath(other, point).distanceM),
        ...labelPoints.map((labelPoint) => getDistanceM(labelPoint, point) / LABEL_SPACING_FACTOR),
      );
    const candidates = CANDIDATE_FRACTIONS.map((fraction) => getPointAt(path, fraction * path.lengthM));
    labelPoints.push(maxBy(candidates, getClearanceM) ?? candidates[0]);
  }
  return labelPoints;
}
