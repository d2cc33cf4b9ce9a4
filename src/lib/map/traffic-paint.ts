import type { TrafficLevel } from '@darbak/core/traffic-level';
import { range } from 'es-toolkit';

/** The levels at one moment, as the indexes that the layers' filters hold. Every other segment is green. */
export interface LevelSnapshot {
  /** Feature states belong to one snapshot, so a new `id` discards them all without a native call. */
  id: number;
  orange: number[];
  red: number[];
}

/** What the map draws: a snapshot, overridden by a feature state for each segment that has changed since. */
export interface TrafficPaint {
  snapshot: LevelSnapshot;
  levels: TrafficLevel[];
  /** The segments whose feature state the latest step has to set. */
  changedIndexes: number[];
}

/** Each update is one call on the main thread. This many take about as many bytes as a snapshot of Riyadh. */
const MAX_FEATURE_UPDATES = 500;

export function listLevelIndexes(levels: TrafficLevel[], level: TrafficLevel): number[] {
  return range(levels.length).filter((index) => levels[index] === level);
}

export function createPaint(levels: TrafficLevel[], previous?: TrafficPaint): TrafficPaint {
  const id = previous ? previous.snapshot.id + 1 : 0;
  const snapshot = { id, orange: listLevelIndexes(levels, 'orange'), red: listLevelIndexes(levels, 'red') };
  return { snapshot, levels, changedIndexes: [] };
}

/** Returns the cheaper way from `previous` to `levels`: feature states on the same snapshot, or a new snapshot. */
export function updatePaint(levels: TrafficLevel[], previous: TrafficPaint): TrafficPaint {
  const changedIndexes = range(levels.length).filter((index) => levels[index] !== previous.levels[index]);
  if (changedIndexes.length > MAX_FEATURE_UPDATES) return createPaint(levels, previous);
  return { snapshot: previous.snapshot, levels, changedIndexes };
}
