import { movePoint, type LatLng } from '@darbak/core/geo';
import { getBearingAt, getPointAt, slicePath, type Path } from '@darbak/core/path';

// Lengths are in points on the screen.
const TAIL_LENGTH = 56;
const LEAD_LENGTH = 44;
const HEAD_LENGTH = 19;
const HEAD_ANGLE_DEG = 135;

/** Returns the shaft and the head of an arrow that follows `path` through the maneuver from `startM` to `endM`. */
export function createTurnArrow(path: Path, startM: number, endM: number, metresPerPoint: number): LatLng[][] {
  const tipM = Math.min(path.lengthM, endM + LEAD_LENGTH * metresPerPoint);
  const tip = getPointAt(path, tipM);
  const getHeadPoint = (angleDeg: number): LatLng =>
    movePoint(tip, getBearingAt(path, tipM) + angleDeg, HEAD_LENGTH * metresPerPoint);
  return [
    slicePath(path, Math.max(0, startM - TAIL_LENGTH * metresPerPoint), tipM),
    [getHeadPoint(-HEAD_ANGLE_DEG), tip, getHeadPoint(HEAD_ANGLE_DEG)],
  ];
}
