import { getTurnAngleDeg } from '@darbak/core/geo';
import { getRoadRank, isHighway, type Road } from '../dataset/road-graph';
import type { Maneuver } from './classify-junction';
import { classifyAngle, classifyJunction, isServiceRoad, SLIGHT_MAX_ANGLE_DEG } from './classify-junction';
import type { Junction } from './junctions';

/** One thing that the driver must do, which may span several junctions. */
export interface Step {
  maneuver: Maneuver;
  offsetM: number;
  /** The road that the step leads to. */
  road: Road;
  /** The signposted destination of the branch to take. */
  destination?: string | null;
  exitNumber?: string | null;
  /** Counts from 1. Absent when the trip ends on the roundabout. */
  roundaboutExit?: number;
}

/** A step and the index of the last junction that it covers. */
interface StepMatch {
  step: Step;
  lastIndex: number;
}

const U_TURN_MIN_ANGLE_DEG = 150;
const MAX_MEDIAN_CROSSING_M = 60;
const MAX_U_TURN_LANE_M = 300;
/** A longer ramp is announced as a ramp, and a shorter one as the turn that it makes. */
const MAX_SLIP_LANE_M = 150;
/** After a shorter ramp, the merge needs no instruction of its own. */
const MIN_MERGE_RAMP_M = 400;
/** Opposite turns that are this close are one staggered crossing, which drivers see as straight on. */
const MAX_STAGGER_M = 15;

function getTotalAngleDeg(first: Junction, last: Junction): number {
  return getTurnAngleDeg(first.arrivalBearingDeg, (last.arrivalBearingDeg + last.taken.angleDeg + 360) % 360);
}

/** Returns the first index from `startIndex` whose road fails `isPassed`, or else the last index. */
function skipRoads(junctions: Junction[], startIndex: number, isPassed: (road: Road) => boolean): number {
  let index = startIndex;
  while (index < junctions.length - 1 && isPassed(junctions[index].taken.road)) index++;
  return index;
}

function matchRoundabout(junctions: Junction[], index: number): StepMatch {
  const lastIndex = skipRoads(junctions, index, (road) => road.isRoundabout);
  const { road } = junctions[lastIndex].taken;
  const passedExits = junctions
    .slice(index, lastIndex)
    .filter(({ from, others }) => from.isRoundabout && others.some((other) => !other.road.isRoundabout));
  const roundaboutExit = road.isRoundabout ? undefined : passedExits.length + 1;
  return { step: { maneuver: 'roundabout', offsetM: junctions[index].offsetM, road, roundaboutExit }, lastIndex };
}

/** Matches two left turns across a median, or a dedicated lane that leads onto the opposite carriageway. */
function matchUTurn(junctions: Junction[], index: number, maneuver: Maneuver): StepMatch | null {
  const first = junctions[index];
  if (!first.from.isOneWay || !maneuver.endsWith('left')) return null;
  let isDedicatedLane = true;
  for (let lastIndex = index + 1; lastIndex < junctions.length; lastIndex++) {
    const last = junctions[lastIndex];
    const { road } = last.taken;
    isDedicatedLane &&= last.from.isRamp || (last.from.isOneWay && last.from.name === null);
    const maxLengthM = isDedicatedLane ? MAX_U_TURN_LANE_M : MAX_MEDIAN_CROSSING_M;
    if (last.offsetM - first.offsetM > maxLengthM || road.isRoundabout) return null;
    if (road.isOneWay && !road.isRamp && Math.abs(getTotalAngleDeg(first, last)) >= U_TURN_MIN_ANGLE_DEG) {
      return { step: { maneuver: 'u-turn', offsetM: first.offsetM, road }, lastIndex };
    }
  }
  return null;
}

/** A service road has that name, or is a lesser one-way road that runs beside a road of the same name. */
function leadsToServiceRoad(first: Junction, last: Junction): boolean {
  const { from } = first;
  const { road } = last.taken;
  if (Math.abs(getTotalAngleDeg(first, last)) > SLIGHT_MAX_ANGLE_DEG || isServiceRoad(from)) return false;
  const isLesserNamesake = road.name !== null && road.name === from.name && getRoadRank(road) > getRoadRank(from);
  return isServiceRoad(road) || (isLesserNamesake && road.isOneWay);
}

/** Names the road at the end of any ramps, and reads a short slip lane as the turn that it makes. */
function matchBranch(junctions: Junction[], index: number, maneuver: Maneuver): StepMatch {
  const first = junctions[index];
  const rampEndIndex = skipRoads(junctions, index, (road) => road.isRamp);
  const last = junctions[rampEndIndex];
  const { offsetM, exitNumber } = first;
  const step: Step = {
    maneuver,
    offsetM,
    road: last.taken.road,
    destination: first.taken.road.destination,
    exitNumber,
  };

  const hasLaterChoice = junctions.slice(index + 1, rampEndIndex).some((junction) => classifyJunction(junction));
  if (hasLaterChoice || last.taken.road.isRoundabout) return { step, lastIndex: index };
  if (maneuver.endsWith('right') && !exitNumber && leadsToServiceRoad(first, last)) {
    return { step: { ...step, maneuver: 'service-road' }, lastIndex: rampEndIndex };
  }

  const totalAngleDeg = getTotalAngleDeg(first, last);
  const isSlipLane =
    last.offsetM - offsetM <= MAX_SLIP_LANE_M &&
    !maneuver.startsWith('exit') &&
    Math.abs(totalAngleDeg) > SLIGHT_MAX_ANGLE_DEG &&
    maneuver.endsWith(totalAngleDeg < 0 ? 'left' : 'right');
  if (isSlipLane) return { step: { ...step, maneuver: classifyAngle(totalAngleDeg) }, lastIndex: rampEndIndex };
  return { step, lastIndex: index };
}

function isStaggeredCrossing(first: Junction, second: Junction | undefined): boolean {
  return (
    second !== undefined &&
    second.offsetM - first.offsetM <= MAX_STAGGER_M &&
    !second.taken.road.isRoundabout &&
    Math.abs(first.taken.angleDeg) > SLIGHT_MAX_ANGLE_DEG &&
    Math.abs(getTotalAngleDeg(first, second)) < SLIGHT_MAX_ANGLE_DEG / 2 &&
    first.others.every(({ angleDeg }) => Math.abs(angleDeg) > SLIGHT_MAX_ANGLE_DEG)
  );
}

/** Returns the steps between departure and arrival. */
export function listSteps(junctions: Junction[]): Step[] {
  const steps: Step[] = [];
  for (let index = 0; index < junctions.length; index++) {
    const { from, taken, offsetM } = junctions[index];
    const maneuver = classifyJunction(junctions[index]);
    let match: StepMatch | null = null;

    if (taken.road.isRoundabout || from.isRoundabout) {
      match = matchRoundabout(junctions, index);
    } else if (isStaggeredCrossing(junctions[index], junctions[index + 1])) {
      index++;
    } else if (maneuver) {
      match = matchUTurn(junctions, index, maneuver) ?? matchBranch(junctions, index, maneuver);
    } else if (from.isRamp && isHighway(taken.road) && offsetM - (steps.at(-1)?.offsetM ?? 0) >= MIN_MERGE_RAMP_M) {
      steps.push({ maneuver: 'merge', offsetM, road: taken.road });
    }

    if (match) {
      steps.push(match.step);
      index = match.lastIndex;
    }
  }
  return steps;
}
