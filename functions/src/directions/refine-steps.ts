import { getBearingDeg, getTurnAngleDeg } from '@darbak/core/geo';
import { getPointAt, type Path } from '@darbak/core/path';
import { classifyAngle, getSide } from './classify-junction';
import type { Junction } from './junctions';
import type { Step } from './steps';

/** The turn through a wide junction is complete after this distance. */
const JUNCTION_LENGTH_M = 80;
const BEARING_BASELINE_M = 25;
const MIN_FULL_TURN_ANGLE_DEG = 65;
const MAX_CONNECTOR_LENGTH_M = 200;
const SAME_JUNCTION_DISTANCE_M = 25;

/** A turn that is drawn as a curve starts at a slight angle, but the driver makes the whole turn. */
function completeCurvedTurn(step: Step, line: Path, nextOffsetM: number): Step {
  const getBearingBeforeDeg = (offsetM: number): number =>
    getBearingDeg(getPointAt(line, offsetM - BEARING_BASELINE_M), getPointAt(line, offsetM));
  const endM = Math.min(step.offsetM + JUNCTION_LENGTH_M, nextOffsetM);
  const angleDeg = getTurnAngleDeg(getBearingBeforeDeg(step.offsetM), getBearingBeforeDeg(endM));
  const isGentle = [`slight-${getSide(angleDeg)}`, `fork-${getSide(angleDeg)}`].includes(step.maneuver);
  return isGentle && Math.abs(angleDeg) >= MIN_FULL_TURN_ANGLE_DEG
    ? { ...step, maneuver: classifyAngle(angleDeg) }
    : step;
}

/** A step onto a short unnamed connector takes the name of the road behind it. */
function nameRoadAhead(step: Step, junctions: Junction[], nextOffsetM: number): Step {
  if (step.road.name !== null) return step;
  const endM = Math.min(step.offsetM + MAX_CONNECTOR_LENGTH_M, nextOffsetM);
  const named = junctions.find(({ offsetM, taken }) => offsetM > step.offsetM && offsetM < endM && taken.road.name);
  return named ? { ...step, road: named.taken.road } : step;
}

/** "Keep right" says nothing beside a right turn or exit at the same junction. */
function isImpliedFork({ maneuver, offsetM }: Step, index: number, steps: Step[]): boolean {
  return [steps[index - 1], steps[index + 1]].some(
    (other) =>
      other !== undefined &&
      Math.abs(other.offsetM - offsetM) <= SAME_JUNCTION_DISTANCE_M &&
      other.maneuver !== maneuver &&
      other.maneuver.replace(/^(turn|exit)/, 'fork') === maneuver,
  );
}

/** Corrects the steps by what lies just beyond their junctions along `line`. */
export function refineSteps(steps: Step[], junctions: Junction[], line: Path): Step[] {
  return steps
    .filter((step, index) => !isImpliedFork(step, index, steps))
    .map((step, index, keptSteps) => {
      const nextOffsetM = keptSteps[index + 1]?.offsetM ?? line.lengthM;
      return nameRoadAhead(completeCurvedTurn(step, line, nextOffsetM), junctions, nextOffsetM);
    });
}
