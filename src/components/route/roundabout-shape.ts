import { clamp, round } from 'es-toolkit';

/** SVG paths on a 24-unit grid. `context` is the road that is not taken. */
export interface ManeuverShape {
  path: string;
  context?: string;
}

type Point = [x: number, y: number];

const ICON_CENTRE: Point = [12, 12];
/** The ring moves away from the exit, to leave room for the arrowhead. */
const RING_OFFSET = 1.6;
const ENTRY_Y = 22;
const RING_RADIUS = 4;
const ARM_RADIUS = 12.2;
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
  const centre = movePoint(ICON_CENTRE, bearingDeg, -RING_OFFSET);
  const start: Point = [centre[0], ENTRY_Y];
  const entry = movePoint(centre, ENTRY_BEARING_DEG, RING_RADIUS);
  const exit = movePoint(centre, bearingDeg, RING_RADIUS);
  const tip = movePoint(centre, bearingDeg, ARM_RADIUS);
  const [leftBarb, rightBarb] = [-135, 135].map((angleDeg) => movePoint(tip, bearingDeg + angleDeg, ARROWHEAD_LENGTH));
  const arc = `A${RING_RADIUS} ${RING_RADIUS} 0`;
  const isLargeArc = bearingDeg < 0;
  return {
    path: `M${start}L${entry}${arc} ${Number(isLargeArc)} 0 ${exit}L${tip}M${leftBarb}L${tip}L${rightBarb}`,
    context: `M${exit}${arc} ${Number(!isLargeArc)} 0 ${entry}`,
  };
}
