import { MAX_MEDIAN_CROSSING_M, MEDIAN_U_TURN_MIN_ANGLE_DEG } from '../dataset/median-u-turn';
import { getRoadRank, isHighway, type Road } from '../dataset/road-graph';
import { classifyAngle, classifyJunction, getSide, SLIGHT_MAX_ANGLE_DEG } from './classify-junction';
import { getTotalAngleDeg, MAX_TURN_LANE_M, skipRoads, type Junction } from './junctions';
import { getRoadName, hasServiceRoadName, haveSameName } from './road-names';
import { isAtRoundabout, matchRoundabout } from './roundabouts';
import { isBranch, type Step, type StepManeuver } from './step';

/** A longer ramp is announced as a ramp, and a shorter one as the turn that it makes. */
const MAX_SLIP_LANE_M = 150;
/** A merge that follows the previous step sooner needs no instruction of its own. */
const MIN_MERGE_GAP_M = 400;
/** A driver who entered a service road is still on it for this long, however its pieces are tagged. */
const MIN_SERVICE_ROAD_M = 500;
/** Opposite turns that are this close are one staggered crossing, which drivers see as straight on. */
const MAX_STAGGER_M = 15;

/** Matches two left turns across a median, or a dedicated lane that leads onto the opposite carriageway. */
function matchUTurn(junctions: Junction[], first: Junction, { modifier }: StepManeuver): Step | null {
  if (!first.from.isOneWay || modifier !== 'left') return null;
  let isDedicatedLane = true;
  for (let index = first.index + 1; index < junctions.length; index++) {
    const last = junctions[index];
    const { road } = last.taken;
    isDedicatedLane &&= last.from.isRamp || (last.from.isOneWay && last.from.name === null);
    const maxLengthM = isDedicatedLane ? MAX_TURN_LANE_M : MAX_MEDIAN_CROSSING_M;
    if (last.offsetM - first.offsetM > maxLengthM || road.isRoundabout) return null;
    if (road.isOneWay && !road.isRamp && Math.abs(getTotalAngleDeg(first, last)) >= MEDIAN_U_TURN_MIN_ANGLE_DEG) {
      return { type: 'u-turn', modifier: null, first, last };
    }
  }
  return null;
}

/** A service road has that name, or is a lesser one-way road with the name of the road beside it. */
function isServiceRoadOf(road: Road, mainRoad: Road): boolean {
  if (hasServiceRoadName(mainRoad) || getRoadRank(road) < getRoadRank(mainRoad)) return false;
  const isLesser = road.isOneWay && getRoadRank(road) > getRoadRank(mainRoad);
  return hasServiceRoadName(road) || (isLesser && haveSameName(road, mainRoad));
}

function entersServiceRoad(first: Junction, last: Junction): boolean {
  if (first.isFromUnnamedServiceRoad || last.taken.isTurnLane) return false;
  return last.isToUnnamedServiceRoad || isServiceRoadOf(last.taken.road, first.from);
}

function entersMainRoad(first: Junction, last: Junction): boolean {
  const isLargerRoad = getRoadRank(last.taken.road) < getRoadRank(first.from);
  return (first.isFromUnnamedServiceRoad && isLargerRoad) || isServiceRoadOf(first.from, last.taken.road);
}

/** Reads a ramp by where it ends: on a parallel road, or after a turn when it is a short slip lane. */
function matchRamp(junctions: Junction[], first: Junction, maneuver: StepManeuver): Step | null {
  const last = skipRoads(junctions, first, (road) => road.isRamp);
  const hasLaterChoice = junctions.slice(first.index + 1, last.index).some((junction) => classifyJunction(junction));
  const lastManeuver = last === first ? null : classifyJunction(last);
  const endsAtFork = lastManeuver !== null && isBranch(lastManeuver);
  if (hasLaterChoice || endsAtFork || isAtRoundabout(last)) return null;

  const { type, modifier } = maneuver;
  const angleDeg = getTotalAngleDeg(first, last);
  if (Math.abs(angleDeg) > SLIGHT_MAX_ANGLE_DEG) {
    const isSlipLane =
      last.offsetM - first.offsetM <= MAX_SLIP_LANE_M && type !== 'exit' && modifier === getSide(angleDeg);
    return isSlipLane ? { ...classifyAngle(angleDeg), first, last } : null;
  }
  const hasSign = first.exitNumber !== null || first.taken.road.destination !== null;
  if (modifier === 'right' && !hasSign && entersServiceRoad(first, last)) {
    return { type: 'service-road', modifier, first, last };
  }
  if (modifier === 'left' && entersMainRoad(first, last)) return { type: 'main-road', modifier, first, last };
  return null;
}

function isStaggeredCrossing(first: Junction, second: Junction | undefined): boolean {
  return (
    second !== undefined &&
    second.offsetM - first.offsetM <= MAX_STAGGER_M &&
    !isAtRoundabout(first) &&
    !isAtRoundabout(second) &&
    Math.abs(first.taken.angleDeg) > SLIGHT_MAX_ANGLE_DEG &&
    Math.abs(getTotalAngleDeg(first, second)) < SLIGHT_MAX_ANGLE_DEG / 2 &&
    first.others.every(({ angleDeg }) => Math.abs(angleDeg) > SLIGHT_MAX_ANGLE_DEG)
  );
}

/** True where a ramp or a lesser road leads onto a highway that the driver was not on before. */
function isMerge(junctions: Junction[], { index, from, taken }: Junction): boolean {
  if (!isHighway(taken.road) || isHighway(from) || !(from.isRamp || getRoadName(taken.road))) return false;
  const rampEntry = junctions.findLast((earlier) => earlier.index <= index && !earlier.from.isRamp);
  return !rampEntry || !haveSameName(rampEntry.from, taken.road);
}

/** Returns the step that begins at `first`, or null where the driver only follows the road. */
function matchStep(junctions: Junction[], first: Junction, previous: Step | undefined): Step | null {
  if (isAtRoundabout(first)) return matchRoundabout(junctions, first);
  const gapM = first.offsetM - (previous?.first.offsetM ?? 0);
  const maneuver = classifyJunction(first);
  if (!maneuver) {
    const isAnnounced = gapM >= MIN_MERGE_GAP_M && isMerge(junctions, first);
    return isAnnounced ? { type: 'merge', modifier: null, first, last: first } : null;
  }

  const longerStep = matchUTurn(junctions, first, maneuver) ?? matchRamp(junctions, first, maneuver);
  if (!longerStep) {
    const { exitNumber, taken } = first;
    return { ...maneuver, first, last: first, exitNumber, signedDestination: taken.road.destination };
  }
  const isOnServiceRoad = previous?.type === 'service-road' && gapM <= MIN_SERVICE_ROAD_M;
  return isOnServiceRoad && longerStep.type === 'service-road' ? { ...longerStep, type: 'fork' } : longerStep;
}

/** Returns the steps between departure and arrival. */
export function listSteps(junctions: Junction[]): Step[] {
  const steps: Step[] = [];
  for (let index = 0; index < junctions.length; index++) {
    if (isStaggeredCrossing(junctions[index], junctions[index + 1])) {
      index++;
      continue;
    }
    const step = matchStep(junctions, junctions[index], steps.at(-1));
    if (step) {
      steps.push(step);
      index = step.last.index;
    }
  }
  return steps;
}
