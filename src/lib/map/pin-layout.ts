import { getDistanceM, type LatLng } from '@darbak/core/geo';
import { range } from 'es-toolkit';

export interface ScreenPoint {
  x: number;
  y: number;
}

export interface PinPose {
  /** Clockwise, around the pin's tip. */
  rotationDeg: number;
  /** How far the tip is from its point along the rotated axis, in screen points. */
  tipOffset: number;
}

/** Upright pins that are closer than this hide each other at street zoom. */
const GROUP_RADIUS_M = 60;
const TIP_TO_HEAD_DISTANCE = 29;
const HEAD_SPACING = 33;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the indexes of `points` in groups, each ordered from west to east so that its pins lean away from each other. */
function groupNearbyPoints(points: LatLng[]): number[][] {
  const groups: number[][] = [];
  for (const index of range(points.length).sort((first, second) => points[first].lng - points[second].lng)) {
    const group = groups.find(([firstIndex]) => getDistanceM(points[firstIndex], points[index]) <= GROUP_RADIUS_M);
    if (group) group.push(index);
    else groups.push([index]);
  }
  return groups;
}

/** Fills arcs of 3, 5, 7 and more pins, from the innermost outwards. */
function listFanPoses(pinCount: number): PinPose[] {
  const poses: PinPose[] = [];
  for (let arcIndex = 0; poses.length < pinCount; arcIndex++) {
    const arcPinCount = Math.min(2 * arcIndex + 3, pinCount - poses.length);
    const tipOffset = arcIndex * HEAD_SPACING;
    const stepDeg = HEAD_SPACING / (TIP_TO_HEAD_DISTANCE + tipOffset) / RADIANS_PER_DEGREE;
    poses.push(
      ...range(arcPinCount).map((index) => ({ rotationDeg: (index - (arcPinCount - 1) / 2) * stepDeg, tipOffset })),
    );
  }
  return poses;
}

/** Returns a pose for each of `points`. A single pin is upright, and pins at one spot fan out around it. */
export function listPinPoses(points: LatLng[]): PinPose[] {
  const poses: PinPose[] = [];
  for (const group of groupNearbyPoints(points)) {
    listFanPoses(group.length).forEach((pose, indexInGroup) => (poses[group[indexInGroup]] = pose));
  }
  return poses;
}

export function getPinHead({ x, y }: ScreenPoint, { rotationDeg, tipOffset }: PinPose): ScreenPoint {
  const distance = TIP_TO_HEAD_DISTANCE + tipOffset;
  const rotationRad = rotationDeg * RADIANS_PER_DEGREE;
  return { x: x + distance * Math.sin(rotationRad), y: y - distance * Math.cos(rotationRad) };
}
