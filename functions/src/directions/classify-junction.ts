import type { Side } from '@darbak/core/maneuver';
import { minBy } from 'es-toolkit';
import { getRoadRank, isHighway, isLocalStreet } from '../dataset/road-graph';
import { STRAIGHT_MAX_ANGLE_DEG, type Branch, type Junction } from './junctions';
import { getRoadName, haveSameName } from './road-names';
import type { StepManeuver } from './step';

/** Beyond this angle, a change of road is a turn even where no other road leads straight on. */
const CORNER_MIN_ANGLE_DEG = 45;
export const SLIGHT_MAX_ANGLE_DEG = 55;
const TURN_MAX_ANGLE_DEG = 135;
const U_TURN_MIN_ANGLE_DEG = 165;
/** Another branch competes with the taken one unless it turns off by at least this much more. */
const COMPETING_ANGLE_MARGIN_DEG = 30;
/** A driver can tell which of two branches is the straighter when their angles differ by this much. */
const VISIBLE_ANGLE_DIFFERENCE_DEG = 10;

export function getSide(angleDeg: number): Side {
  return angleDeg < 0 ? 'left' : 'right';
}

export function classifyAngle(angleDeg: number): StepManeuver {
  const magnitudeDeg = Math.abs(angleDeg);
  const modifier = getSide(angleDeg);
  if (magnitudeDeg >= U_TURN_MIN_ANGLE_DEG) return { type: 'u-turn', modifier: null };
  if (magnitudeDeg > TURN_MAX_ANGLE_DEG) return { type: 'sharp-turn', modifier };
  return { type: magnitudeDeg > SLIGHT_MAX_ANGLE_DEG ? 'turn' : 'slight-turn', modifier };
}

/** True when a driver who follows the road passes `other` without an instruction. */
function isSideRoad({ from, taken }: Junction, other: Branch): boolean {
  if (other.road.roadClass === 'service' && taken.road.roadClass !== 'service') return true;
  if (other.isTurnLane && !taken.isTurnLane && Math.abs(taken.angleDeg) <= STRAIGHT_MAX_ANGLE_DEG) return true;
  if (taken.road.isRamp) return from.isRamp && isLocalStreet(other.road);
  if (other.road.isRamp) return !from.isRamp;

  const keepsClass = getRoadRank(taken.road) <= getRoadRank(from);
  const rankDifference = getRoadRank(other.road) - getRoadRank(taken.road);
  const isOnward = Math.abs(taken.angleDeg) <= STRAIGHT_MAX_ANGLE_DEG || haveSameName(from, taken.road);
  if (keepsClass && rankDifference > 0 && (isOnward || taken.road === from)) return true;

  const extraAngleDeg = Math.abs(other.angleDeg) - Math.abs(taken.angleDeg);
  const isStraighter = extraAngleDeg >= VISIBLE_ANGLE_DIFFERENCE_DEG;
  const isAsStraight = extraAngleDeg > -VISIBLE_ANGLE_DIFFERENCE_DEG;
  if (!getRoadName(from)) return keepsClass && isStraighter && !from.isRamp;
  if (!haveSameName(from, taken.road)) return false;
  if (!haveSameName(from, other.road)) return isAsStraight || (keepsClass && rankDifference === 0);
  // Where a road divides under one name, its main carriageway is the left one.
  return isStraighter || (isAsStraight && taken.angleDeg < other.angleDeg);
}

/** A driveway makes a corner a choice only when it is about as direct as the road taken. */
function isChoiceAtCorner({ taken }: Junction, other: Branch): boolean {
  const isAsDirect = Math.abs(other.angleDeg) < Math.abs(taken.angleDeg) + VISIBLE_ANGLE_DIFFERENCE_DEG;
  return isAsDirect || other.road.roadClass !== 'service' || taken.road.roadClass === 'service';
}

/** Returns null where the driver only follows the road, as through a bend or a change of name. */
export function classifyJunction(junction: Junction): StepManeuver | null {
  const { from, taken, others } = junction;
  const magnitudeDeg = Math.abs(taken.angleDeg);
  if (magnitudeDeg >= U_TURN_MIN_ANGLE_DEG) return classifyAngle(taken.angleDeg);

  const hasChoice = others.some((other) => isChoiceAtCorner(junction, other));
  if (magnitudeDeg > SLIGHT_MAX_ANGLE_DEG) {
    const joinsCrossRoad = taken.road.isOneWay && taken.road !== from && !taken.road.isRamp;
    return hasChoice || joinsCrossRoad ? classifyAngle(taken.angleDeg) : null;
  }

  const competitors = others.filter(
    (other) => Math.abs(other.angleDeg) < magnitudeDeg + COMPETING_ANGLE_MARGIN_DEG && !isSideRoad(junction, other),
  );
  const competitor = minBy(competitors, (other) => Math.abs(other.angleDeg));
  const isCorner = hasChoice && magnitudeDeg > CORNER_MIN_ANGLE_DEG && !haveSameName(from, taken.road);
  if (!competitor) return isCorner ? classifyAngle(taken.angleDeg) : null;

  const modifier = getSide(taken.angleDeg - competitor.angleDeg);
  if (isHighway(from) && !isHighway(taken.road) && isHighway(competitor.road)) return { type: 'exit', modifier };
  if (taken.road.isRamp && !from.isRamp && !competitor.road.isRamp) return { type: 'ramp', modifier };
  const isSlightTurn =
    !from.isRamp && magnitudeDeg > STRAIGHT_MAX_ANGLE_DEG && Math.abs(competitor.angleDeg) <= STRAIGHT_MAX_ANGLE_DEG;
  return { type: isSlightTurn ? 'slight-turn' : 'fork', modifier };
}
