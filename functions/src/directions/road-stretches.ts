import type { Instruction } from '@darbak/core/api/instructions';
import type { Road } from '../dataset/road-graph';
import type { Junction } from './junctions';
import { getRoadName } from './road-names';

/** A part of a route that has one name, or none. */
export interface NamedStretch {
  road: Road;
  startM: number;
  endM: number;
}

/** A shorter stretch is the crossing of another road, or a piece that a mapper left unnamed. */
export const MIN_STRETCH_LENGTH_M = 60;

/** Mappers name a ramp or a roundabout after either of the roads that it joins. */
export function isConnector(road: Road): boolean {
  return road.isRamp || road.isRoundabout;
}

export function listNamedStretches(firstRoad: Road, junctions: Junction[], lengthM: number): NamedStretch[] {
  const stretches = [{ road: firstRoad, startM: 0, endM: lengthM }];
  for (const { offsetM, taken } of junctions) {
    const current = stretches[stretches.length - 1];
    const keepsName = getRoadName(taken.road)?.key === getRoadName(current.road)?.key;
    if (keepsName && isConnector(taken.road) === isConnector(current.road)) continue;
    current.endM = offsetM;
    stretches.push({ road: taken.road, startM: offsetM, endM: lengthM });
  }
  return stretches;
}

/** Returns the names that the driver is shown from `startM` to `endM`, with offsets increased by `routeOffsetM`. */
export function getRoadNames(
  stretches: NamedStretch[],
  startM: number,
  endM: number,
  routeOffsetM: number,
): Pick<Instruction, 'roadName' | 'roadNameChanges'> {
  const driven = stretches.filter((stretch) => stretch.endM > startM && stretch.startM < endM);
  const longStretches = driven.filter((stretch) => stretch.endM - stretch.startM >= MIN_STRETCH_LENGTH_M);
  const [first, ...roadNameChanges] = (longStretches.length > 0 ? longStretches : driven.slice(-1))
    .map((stretch) => ({
      offsetM: Math.round(routeOffsetM + stretch.startM),
      roadName: getRoadName(stretch.road)?.label ?? null,
    }))
    .filter(({ roadName }, index, changes) => roadName !== changes[index - 1]?.roadName);
  return { roadName: first?.roadName ?? null, roadNameChanges };
}
