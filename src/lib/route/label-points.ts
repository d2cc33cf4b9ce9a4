import { getDistanceM, type LatLng } from '@darbak/core/geo';
import { createPath, getPointAt, projectOntoPath, type Path } from '@darbak/core/path';
import { decodePolyline } from '@darbak/core/polyline';
import { maxBy, sumBy, without } from 'es-toolkit';

/** Fractions of a route's length. The middle is first, so that it wins a tie. */
const CANDIDATE_FRACTIONS = [0.5, 0.45, 0.55, 0.4, 0.6, 0.35, 0.65, 0.3, 0.7, 0.25, 0.75, 0.2, 0.8, 0.15, 0.85];
/** On a small map that shows a whole route, a label is about this fraction of the route's length wide. */
const LABEL_WIDTH_FRACTION = 0.2;

function findLabelPoint(path: Path, otherPaths: Path[], otherLabels: LatLng[]): LatLng {
  const candidates = CANDIDATE_FRACTIONS.map((fraction) => getPointAt(path, fraction * path.lengthM));
  const isFree = (point: LatLng): boolean =>
    otherLabels.every((label) => getDistanceM(label, point) >= LABEL_WIDTH_FRACTION * path.lengthM);
  // The logarithm prefers some distance from every line to a large distance from one.
  const getClearance = (point: LatLng): number =>
    sumBy(otherPaths, (other) => Math.log1p(projectOntoPath(other, point).distanceM));
  return maxBy(candidates.filter(isFree), getClearance) ?? candidates[0];
}

/** Returns one point on each of `polylines`, clear of the other labels and as far as possible from the other lines. */
export function listLabelPoints(polylines: string[]): LatLng[] {
  const paths = polylines.map((polyline) => createPath(decodePolyline(polyline)));
  const labelPoints: LatLng[] = [];
  for (const path of paths) labelPoints.push(findLabelPoint(path, without(paths, path), labelPoints));
  return labelPoints;
}
