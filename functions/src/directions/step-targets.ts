import { skipRoads, type Junction } from './junctions';
import { getRoadName, hasServiceRoadName, haveSameName, nameServiceRoad } from './road-names';
import { isConnector, MIN_STRETCH_LENGTH_M, type NamedStretch } from './road-stretches';
import { isBranch, type Step, type Target } from './step';

/** A step still leads directly to a road that begins after this length of other roads, besides any ramps. */
const MAX_DIRECT_DISTANCE_M = 200;
const MAX_LOOK_AHEAD_M = 5000;

/** The name of the road being left is no help, unless a ramp leads straight back onto that road. */
function isRedundantName({ type, first }: Step, { road, isDirect }: Target): boolean {
  if (type === 'service-road' && hasServiceRoadName(road)) return true;
  const leavesRoad = type === 'service-road' || (type === 'exit' && !isDirect);
  return leavesRoad && haveSameName(road, first.from);
}

/**
 * A turn names only the road that it enters, or that its service road leads to. A branch looks further ahead, as the
 * sign above it does.
 */
function findTarget(step: Step, laterSteps: Step[], stretches: NamedStretch[]): Target | undefined {
  const stepEndM = step.last.offsetM;
  const nextTurn = laterSteps.find((later) => later.type !== 'merge' && !(isBranch(step) && isBranch(later)));
  const routeEndM = stretches[stretches.length - 1].endM;
  const nextTurnM = nextTurn?.first.offsetM ?? routeEndM;
  let passedM = 0;
  for (const stretch of stretches) {
    const { road, startM, endM } = stretch;
    if (endM <= stepEndM || isConnector(road)) continue;
    const isDirect = passedM <= MAX_DIRECT_DISTANCE_M && startM < nextTurnM;
    const looksAhead = isBranch(step) || (step.last.isToUnnamedServiceRoad && startM < nextTurnM);
    if (!isDirect && (!looksAhead || startM - stepEndM > MAX_LOOK_AHEAD_M)) break;

    const lengthM = endM - Math.max(startM, stepEndM);
    const isDriven = lengthM >= MIN_STRETCH_LENGTH_M || endM >= (isDirect ? nextTurnM : routeEndM);
    const target = { road, isDirect };
    if (isDriven && getRoadName(road) && !isRedundantName(step, target)) return target;
    passedM += lengthM;
  }
  return undefined;
}

/** Drivers call an unnamed road that runs beside a main road its service road. */
function findServiceRoadTarget(step: Step, nextStepM: number, junctions: Junction[]): Target | undefined {
  if (step.type === 'service-road' || step.first.isFromUnnamedServiceRoad) return undefined;
  const { offsetM, taken, isToUnnamedServiceRoad } = skipRoads(junctions, step.last, (road) => road.isRamp);
  if (!isToUnnamedServiceRoad || offsetM >= nextStepM) return undefined;
  return { road: nameServiceRoad(taken.road), isDirect: true };
}

export function addTargets(steps: Step[], junctions: Junction[], stretches: NamedStretch[]): Step[] {
  return steps.map((step, index) => {
    const laterSteps = steps.slice(index + 1);
    const target =
      findTarget(step, laterSteps, stretches) ??
      findServiceRoadTarget(step, laterSteps[0]?.first.offsetM ?? Infinity, junctions);
    return { ...step, target };
  });
}
