import { getTurnAngleDeg } from '@darbak/core/geo';
import { getBearingAt } from '@darbak/core/path';
import { getTravelHeadingDeg, type LocationFix } from '../location-fix';
import { getNextInstructionIndex, type Guidance } from './guidance';
import type { RouteMatch } from './route-matching';

/** How far beyond a maneuver the match must lie for the maneuver to count as passed. */
const DRIVING_PASS_MARGIN_M = 10;
const UNFILTERED_PASS_MARGIN_M = 20;
const STATIONARY_PASS_MARGIN_M = 35;
/** A match this far before a passed maneuver makes it the next one again. */
const RETURN_MARGIN_M = 10;
const MAX_HEADING_ERROR_DEG = 45;

function getPassMarginM({ path }: Guidance, { offsetM, isMoving }: RouteMatch, fix: LocationFix): number {
  const headingDeg = getTravelHeadingDeg(fix);
  const headingErrorDeg =
    headingDeg === undefined ? 0 : Math.abs(getTurnAngleDeg(headingDeg, getBearingAt(path, offsetM)));
  if (!isMoving || headingErrorDeg > MAX_HEADING_ERROR_DEG) return STATIONARY_PASS_MARGIN_M;
  return fix.speedMps === null ? UNFILTERED_PASS_MARGIN_M : DRIVING_PASS_MARGIN_M;
}

/** Returns the index of the next maneuver after `fix`. The hysteresis keeps drift at a junction from changing it. */
export function updateInstructionIndex(
  guidance: Guidance,
  instructionIndex: number,
  match: RouteMatch,
  fix: LocationFix,
): number {
  const passedM = Math.min(match.offsetM - getPassMarginM(guidance, match, fix), match.confirmedM);
  const minIndex = getNextInstructionIndex(guidance, passedM);
  const maxIndex = getNextInstructionIndex(guidance, match.offsetM + RETURN_MARGIN_M);
  return Math.min(Math.max(instructionIndex, minIndex), maxIndex);
}
