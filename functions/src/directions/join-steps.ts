import { getTravelTimeS } from '@darbak/core/speed';
import { isLocalStreet } from '../dataset/road-graph';
import { classifyAngle, getSide, SLIGHT_MAX_ANGLE_DEG } from './classify-junction';
import { getTotalAngleDeg, STRAIGHT_MAX_ANGLE_DEG } from './junctions';
import { isBranch, isTurn, type Step } from './step';

/** A second instruction within this time cannot be spoken before its fork. */
const MAX_JOIN_TIME_S = 6;
const MIN_JOIN_DISTANCE_M = 50;
const SAME_JUNCTION_DISTANCE_M = 25;
/** A car makes two turns that are this close in one movement. */
const SAME_CORNER_DISTANCE_M = 12;

/** Two opposite turns through an opening between a main road and its service road are one change of carriageway. */
function joinCrossover(previous: Step, next: Step, gapM: number): Step | null {
  const { from } = previous.first;
  const to = next.last.taken.road;
  const [type, mainRoad] =
    previous.modifier === 'left' ? (['main-road', to] as const) : (['service-road', from] as const);
  const isParallel = Math.abs(getTotalAngleDeg(previous.first, next.last)) <= STRAIGHT_MAX_ANGLE_DEG;
  const isCrossover = isParallel && gapM <= SAME_JUNCTION_DISTANCE_M && mainRoad.isOneWay && !isLocalStreet(mainRoad);
  return isCrossover ? { ...previous, type } : null;
}

function joinCorner(previous: Step, next: Step, gapM: number): Step | null {
  const angleDeg = getTotalAngleDeg(previous.first, next.last);
  const isOneTurn = Math.abs(angleDeg) > SLIGHT_MAX_ANGLE_DEG && getSide(angleDeg) === previous.modifier;
  return isOneTurn && gapM <= SAME_CORNER_DISTANCE_M ? { ...previous, ...classifyAngle(angleDeg) } : null;
}

function joinBranch(previous: Step, next: Step, gapM: number): Step | null {
  const { laterSides = [] } = previous;
  const isSameJunction = gapM <= SAME_JUNCTION_DISTANCE_M;
  const isWithinSeconds =
    gapM <= MIN_JOIN_DISTANCE_M || getTravelTimeS(gapM, next.first.from.freeFlowKmh) <= MAX_JOIN_TIME_S;
  const isClose = isBranch(previous) && isBranch(next) ? isWithinSeconds : isSameJunction;
  if (!isClose || !previous.modifier || !next.modifier) return null;

  // "Keep right" adds nothing to a right turn or exit beside it.
  if (previous.modifier === next.modifier && laterSides.length === 0) {
    if (previous.type === 'fork') return next;
    if (next.type === 'fork' && isSameJunction) return previous;
  }
  if (!isBranch(next) || next.exitNumber) return null;
  return { ...previous, laterSides: laterSides.at(-1) === next.modifier ? laterSides : [...laterSides, next.modifier] };
}

/** Returns one step that replaces both, or null when each needs an instruction of its own. */
function joinPair(previous: Step, next: Step): Step | null {
  const gapM = next.first.offsetM - previous.last.offsetM;
  const joined =
    isTurn(previous) && isTurn(next)
      ? (joinCrossover(previous, next, gapM) ?? joinCorner(previous, next, gapM))
      : joinBranch(previous, next, gapM);
  return joined && { ...joined, first: previous.first, last: next.last };
}

export function joinCloseSteps(steps: Step[]): Step[] {
  const joinedSteps: Step[] = [];
  for (const step of steps) {
    const previous = joinedSteps.at(-1);
    const joined = previous && joinPair(previous, step);
    if (joined) joinedSteps[joinedSteps.length - 1] = joined;
    else joinedSteps.push(step);
  }
  return joinedSteps;
}
