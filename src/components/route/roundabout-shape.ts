import { clamp, round } from 'es-toolkit';

/** SVG paths on a 24-unit grid. `context` is the road that is not taken. */
export interface ManeuverShape {
  path: string;
  context?: string;
}

type Point = [x: number, y: number];

const CENTRE: Point = [12, 12];
const RING_RADIUS = 4;
const ARM_RADIUS = 10.7;
const ARROWHEAD_LENGTH = 3.9;
const ENTRY_BEARING_DEG = 180;
/** A sharper exit would be drawn over the entry. */
const MAX_EXIT_ANGLE_DEG = 125;

/** Bearings run clockwise from the top of the icon. */
function movePoint([x, y]: Point, bearingDeg: number, distance: number): Point {
  const bearingRad = (bearingDeg * Math.PI) / 180;
  return [round(x + distance * Math.sin(bearingRad), 2), round(y - distance * Math.cos(bearingRad), 2)];
}

/** Draws the counterclockwise way from an entry at the bottom to an exit `exitAngleDeg` to the right of straight on. */
export function createRoundaboutShape(exitAngleDeg: number): ManeuverShape {
  const bearingDeg = clamp(exitAngleDeg, -MAX_EXIT_ANGLE_DEG, MAX_EXIT_ANGLE_DEG);
  const start = movePoint(CENTRE, ENTRY_BEARING_DEG, ARM_RADIUS);
  const entry = movePoint(CENTRE, ENTRY_BEARING_DEG, RING_RADIUS);
  const exit = movePoint(CENTRE, bearingDeg, RING_RADIUS);
  const tip = movePoint(CENTRE, bearingDeg, ARM_RADIUS);
  const [leftBarb, rightBarb] = [-135, 135].map((angleDeg) => movePoint(tip, bearingDeg + angleDeg, ARROWHEAD_LENGTH));
  const arc = `A${RING_RADIUS} ${RING_RADIUS} 0`;
  const isLargeArc = bearingDeg < 0;
  return {
    path: `M${start}L${entry}${arc} ${Number(isLargeArc)} 0 ${exit}L${tip}M${leftBarb}L${tip}L${rightBarb}`,
    context: `M${exit}${arc} ${Number(!isLargeArc)} 0 ${entry}`,
  };
}
