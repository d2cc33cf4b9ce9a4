import { getRoadName, hasServiceRoadName, haveSameName } from './road-names';
import { isConnector, MIN_STRETCH_LENGTH_M, type Stretch } from './road-stretches';
import { isBranch, type Step, type Target } from './step';

/** A step still leads directly to a road that begins after this length of other roads, besides any ramps. */
const MAX_DIRECT_DISTANCE_M = 200;
const MAX_LOOK_AHEAD_M = 5000;

/** The name of the road being left is no help, unless a ramp leads straight back onto that road. */
function isRedundantName({ type, first }: Step, { road, isDirect }: Target): boolean {
  if (type === 'service-road' && hasServiceRoadName(road)) return true;
  const leavesRoad = type === 'service-road' || type === 'main-road' || (type === 'exit' && !isDirect);
  return leavesRoad && haveSameName(road, first.from);
}

/** A turn names only the road that it enters. A branch looks further ahead, as the sign above it does. */
function findTarget(step: Step, laterSteps: Step[], stretches: Stretch[]): Target | undefined {
  const stepEndM = step.last.offsetM;
  const nextTurn = laterSteps.find((later) => later.type !== 'merge' && !(isBranch(step) && isBranch(later)));
  const routeEndM = stretches[stretches.length - 1].endM;
  const nextTurnM = nextTurn?.first.offsetM ?? routeEndM;
  let passedM = 0;
  for (const stretch of stretches) {
    const { road, startM, endM } = stretch;
    if (endM <= stepEndM || isConnector(road)) continue;
    const isDirect = passedM <= MAX_DIRECT_DISTANCE_M && startM < nextTurnM;
    if (!isDirect && (!isBranch(step) || startM - stepEndM > MAX_LOOK_AHEAD_M)) break;

    const lengthM = endM - Math.max(startM, stepEndM);
    const isDriven = lengthM >= MIN_STRETCH_LENGTH_M || endM >= (isDirect ? nextTurnM : routeEndM);
    const target = { road, isDirect };
    if (isDriven && getRoadName(road) && !isRedundantName(step, target)) return target;
    passedM += lengthM;
  }
  return undefined;
}

export function addTargets(steps: Step[], stretches: Stretch[]): Step[] {
  return steps.map((step, index) => ({ ...step, target: findTarget(step, steps.slice(index + 1), stretches) }));
}
