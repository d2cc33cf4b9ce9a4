import { getTurnAngleDeg } from '@darbak/core/geo';
import { minBy, sumBy } from 'es-toolkit';
import { skipRoads, type Junction } from './junctions';
import type { Step } from './step';

function removeNearestAngle(anglesDeg: number[], targetDeg: number): number[] {
  const nearestIndex = minBy([...anglesDeg.keys()], (index) => Math.abs(getTurnAngleDeg(targetDeg, anglesDeg[index])));
  return anglesDeg.filter((_, index) => index !== nearestIndex);
}

/** Traffic circles counterclockwise, so the driver passes the exits that lie to the right of the road taken. */
function countPassedExits({ from, taken, roundaboutExitAnglesDeg }: Junction): number {
  let anglesDeg = roundaboutExitAnglesDeg;
  if (!taken.road.isRoundabout) anglesDeg = removeNearestAngle(anglesDeg, taken.angleDeg);
  if (!from.isRoundabout && !from.isOneWay) anglesDeg = removeNearestAngle(anglesDeg, 180);
  return anglesDeg.filter((angleDeg) => angleDeg > taken.angleDeg).length;
}

/** Also true where a right turn enters and leaves a roundabout at one node. */
export function isAtRoundabout({ from, taken, roundaboutExitAnglesDeg }: Junction): boolean {
  return from.isRoundabout || taken.road.isRoundabout || (roundaboutExitAnglesDeg.length > 0 && taken.angleDeg > 0);
}

export function matchRoundabout(junctions: Junction[], first: Junction): Step {
  const last = skipRoads(junctions, first, (road) => road.isRoundabout);
  const passedExitCount = sumBy(junctions.slice(first.index, last.index + 1), countPassedExits);
  const roundaboutExit = last.taken.road.isRoundabout ? undefined : passedExitCount + 1;
  return { type: 'roundabout', modifier: null, first, last, roundaboutExit };
}
