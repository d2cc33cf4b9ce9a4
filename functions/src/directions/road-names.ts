import { addRoadWord, listOwnWords } from '@darbak/core/road-words';
import { memoize } from 'es-toolkit';
import { isHighway, type Road } from '../dataset/road-graph';

interface RoadName {
  /** The name as the driver reads it, with a word for the kind of road. */
  label: string;
  /** Equal for every spelling of one road's name, and for its bridges and tunnels. */
  key: string;
}

const SERVICE_ROAD_NAME = /الخدم[ةه]|الفرعي$|service r|branch r/i;
const DIGITS = /^\d+$/;

export function getRouteNumberLabel({ ref }: Road): string | null {
  return ref && DIGITS.test(ref) ? `الطريق ${ref}` : null;
}

/** Returns null for a road with neither a name nor a route number. */
export const getRoadName = memoize((road: Road): RoadName | null => {
  const name = road.name ?? getRouteNumberLabel(road);
  if (!name) return null;
  const roadWord = isHighway(road) || road.roadClass === 'primary' ? 'طريق' : 'شارع';
  return { label: addRoadWord(name, roadWord), key: listOwnWords(name).join('') || name };
});

/** False when either road is unnamed. */
export function haveSameName(first: Road, second: Road): boolean {
  const key = getRoadName(first)?.key;
  return key !== undefined && key === getRoadName(second)?.key;
}

export function hasServiceRoadName({ name }: Road): boolean {
  return name !== null && SERVICE_ROAD_NAME.test(name);
}

/** Memoized, because `getRoadName` keeps an entry for every `Road` object. */
export const nameServiceRoad = memoize((road: Road): Road => ({ ...road, name: 'طريق الخدمة' }));
