import type { Instruction } from '@darbak/core/api/instructions';
import { minBy } from 'es-toolkit';
import { getRoadRank, isHighway, isLocalStreet, type Road } from '../dataset/road-graph';
import type { Branch, Junction } from './junctions';

export type Maneuver = Instruction['maneuver'];
type Side = 'left' | 'right';

const STRAIGHT_MAX_ANGLE_DEG = 25;
export const SLIGHT_MAX_ANGLE_DEG = 55;
const TURN_MAX_ANGLE_DEG = 135;
const U_TURN_MIN_ANGLE_DEG = 165;
/** Another branch competes with the taken one unless it turns off by at least this much more. */
const COMPETING_ANGLE_MARGIN_DEG = 30;
const SERVICE_ROAD_NAME = /الخدم[ةه]|service r/i;

export function getSide(angleDeg: number): Side {
  return angleDeg < 0 ? 'left' : 'right';
}

export function isServiceRoad({ name }: Road): boolean {
  return name !== null && SERVICE_ROAD_NAME.test(name);
}

export function classifyAngle(angleDeg: number): Maneuver {
  const magnitudeDeg = Math.abs(angleDeg);
  if (magnitudeDeg >= U_TURN_MIN_ANGLE_DEG) return 'u-turn';
  if (magnitudeDeg > TURN_MAX_ANGLE_DEG) return `sharp-${getSide(angleDeg)}`;
  return magnitudeDeg > SLIGHT_MAX_ANGLE_DEG ? `turn-${getSide(angleDeg)}` : `slight-${getSide(angleDeg)}`;
}

/** True when a driver who follows the road would pass `other` without a thought. */
function isSideRoad({ from, taken }: Junction, other: Branch): boolean {
  if (other.road.roadClass === 'service' && taken.road.roadClass !== 'service') return true;
  if (taken.road.isRamp) return from.isRamp && isLocalStreet(other.road);
  if (other.road.isRamp) return !from.isRamp;

  const keepsName = from.name !== null && taken.road.name === from.name && other.road.name !== from.name;
  const keepsClass = getRoadRank(taken.road) <= getRoadRank(from);
  const rankDifference = getRoadRank(other.road) - getRoadRank(taken.road);
  return keepsClass && (rankDifference > 0 || (rankDifference === 0 && keepsName));
}

/** Returns null where the driver only follows the road, as through a bend or a change of name. */
export function classifyJunction(junction: Junction): Maneuver | null {
  const { from, taken, others } = junction;
  const magnitudeDeg = Math.abs(taken.angleDeg);
  if (magnitudeDeg >= U_TURN_MIN_ANGLE_DEG) return 'u-turn';

  if (magnitudeDeg > SLIGHT_MAX_ANGLE_DEG) {
    const joinsCrossRoad = taken.road.isOneWay && taken.road !== from && !taken.road.isRamp;
    const hasChoice = others.some(({ road }) => road.roadClass !== 'service' || from.roadClass === 'service');
    return hasChoice || joinsCrossRoad ? classifyAngle(taken.angleDeg) : null;
  }

  const competitors = others.filter(
    (other) => Math.abs(other.angleDeg) < magnitudeDeg + COMPETING_ANGLE_MARGIN_DEG && !isSideRoad(junction, other),
  );
  const competitor = minBy(competitors, (other) => Math.abs(other.angleDeg));
  if (!competitor) return null;

  const side = getSide(taken.angleDeg - competitor.angleDeg);
  if (isHighway(from) && !isHighway(taken.road) && isHighway(competitor.road)) return `exit-${side}`;
  if (taken.road.isRamp && !from.isRamp && !competitor.road.isRamp) return `ramp-${side}`;
  const isSlightTurn = magnitudeDeg > STRAIGHT_MAX_ANGLE_DEG && Math.abs(competitor.angleDeg) <= STRAIGHT_MAX_ANGLE_DEG;
  return isSlightTurn ? `slight-${side}` : `fork-${side}`;
}
