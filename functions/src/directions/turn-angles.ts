import { getBearingDeg, getDistanceM, getTurnAngleDeg } from '@darbak/core/geo';
import { getPointAt, type Path } from '@darbak/core/path';
import { maxBy } from 'es-toolkit';
import { isHighway } from '../dataset/road-graph';
import { classifyAngle, getSide } from './classify-junction';
import type { Junction } from './junctions';
import type { Step } from './step';

/** The part of the route between the previous step and the next. */
interface Surroundings {
  line: Path;
  startM: number;
  endM: number;
}

const BEARING_BASELINE_M = 25;
/** A turn that is drawn as a curve or as several corners is complete within one of these distances. */
const TURN_LENGTHS_M = [25, 40, 60, 80];
/** A slip lane between city roads is longer. After a highway or a ramp, a curve of this length is not a turn. */
const SLIP_LANE_TURN_LENGTHS_M = [...TURN_LENGTHS_M, 110, 140];
const MIN_FULL_TURN_ANGLE_DEG = 60;
/** A road bends towards the roundabout or the road that it joins within this distance. */
const FLARE_LENGTH_M = 50;
/** A curve that ends nearer than this to the previous step is part of that step. */
const MIN_FORCED_TURN_GAP_M = 170;

/** Returns the change of heading from `beforeM` ahead of the step to `afterM` beyond it. */
function measureAngleDeg(step: Step, { line, startM, endM }: Surroundings, beforeM: number, afterM: number): number {
  const getChordBearingDeg = (fromM: number, toM: number): number =>
    getBearingDeg(getPointAt(line, fromM), getPointAt(line, toM));
  const fromM = Math.max(startM, step.first.offsetM - beforeM);
  const toM = Math.min(endM, step.last.offsetM + afterM);
  return getTurnAngleDeg(
    getChordBearingDeg(fromM, Math.min(fromM + BEARING_BASELINE_M, step.first.offsetM)),
    getChordBearingDeg(Math.max(toM - BEARING_BASELINE_M, step.last.offsetM), toM),
  );
}

/** A turn that is drawn as a curve starts at a slight angle, but the driver makes the whole turn. */
function completeCurvedTurn(step: Step, surroundings: Surroundings): Step {
  const { from, taken } = step.first;
  const isSlipLane = taken.road.isOneWay && !isHighway(from) && !from.isRamp;
  const lengthsM = isSlipLane ? SLIP_LANE_TURN_LENGTHS_M : TURN_LENGTHS_M;
  const anglesDeg = lengthsM.map((afterM) => measureAngleDeg(step, surroundings, BEARING_BASELINE_M, afterM));
  if (step.type === 'slight-turn') anglesDeg.push(measureAngleDeg(step, surroundings, FLARE_LENGTH_M, FLARE_LENGTH_M));
  const sameSideAnglesDeg = anglesDeg.filter((angleDeg) => getSide(angleDeg) === step.modifier);
  const angleDeg = maxBy(sameSideAnglesDeg, Math.abs) ?? 0;
  return Math.abs(angleDeg) >= MIN_FULL_TURN_ANGLE_DEG ? { ...step, ...classifyAngle(angleDeg) } : step;
}

function getExitAngleDeg(step: Step, surroundings: Surroundings): number {
  const angleDeg = measureAngleDeg(step, surroundings, FLARE_LENGTH_M, FLARE_LENGTH_M);
  const [entry, exit] = [step.first, step.last].map(({ offsetM }) => getPointAt(surroundings.line, offsetM));
  // After most of a circle, the heading has turned left by over 180°, which would read as a right turn.
  const isMostOfCircle = step.last.offsetM - step.first.offsetM > 2 * getDistanceM(entry, exit);
  return isMostOfCircle && angleDeg > 90 ? -180 : Math.round(angleDeg);
}

/** Returns the turn that the road makes just before `junction`. The step starts with the curve. */
function matchCurveBefore(junction: Junction, surroundings: Surroundings): Step | null {
  const step: Step = { type: 'turn', modifier: null, first: junction, last: junction };
  const curves = SLIP_LANE_TURN_LENGTHS_M.map((lengthM) => ({
    lengthM,
    angleDeg: measureAngleDeg(step, surroundings, lengthM + BEARING_BASELINE_M, BEARING_BASELINE_M),
  })).filter(({ angleDeg }) => Math.abs(angleDeg) >= MIN_FULL_TURN_ANGLE_DEG);
  const widest = maxBy(curves, ({ angleDeg }) => Math.abs(angleDeg));
  if (!widest) return null;
  const first = { ...junction, offsetM: junction.offsetM - curves[0].lengthM };
  return { ...classifyAngle(Math.sign(curves[0].angleDeg) * Math.abs(widest.angleDeg)), first, last: junction };
}

/** Adds a turn wherever the road ends in a curve onto a cross road. It offers no choice, but the driver sees a corner. */
export function addForcedTurns(steps: Step[], junctions: Junction[], line: Path): Step[] {
  const allSteps = [...steps];
  for (const junction of junctions.filter(({ joinsOtherRoad }) => joinsOtherRoad)) {
    const index = allSteps.findLastIndex(({ first }) => first.index <= junction.index) + 1;
    const startM = allSteps[index - 1]?.last.offsetM ?? 0;
    if (junction.offsetM - startM < MIN_FORCED_TURN_GAP_M) continue;
    const turn = matchCurveBefore(junction, { line, startM, endM: allSteps[index]?.first.offsetM ?? line.lengthM });
    if (turn) allSteps.splice(index, 0, turn);
  }
  return allSteps;
}

/** Corrects the steps by the shape of `line` around their junctions. */
export function applyTurnAngles(steps: Step[], line: Path): Step[] {
  return steps.map((step, index) => {
    const startM = steps[index - 1]?.last.offsetM ?? 0;
    const endM = steps[index + 1]?.first.offsetM ?? line.lengthM;
    const surroundings = { line, startM, endM };
    if (step.roundaboutExit) return { ...step, exitAngleDeg: getExitAngleDeg(step, surroundings) };
    return step.type === 'slight-turn' || step.type === 'fork' ? completeCurvedTurn(step, surroundings) : step;
  });
}
