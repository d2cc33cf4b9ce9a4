import type { TrafficLevel } from '@darbak/core/traffic-level';
import { clamp, intersection, range, union } from 'es-toolkit';

/** The levels at one moment, as the indexes that the layers' filters hold. Every other segment is green. */
export interface LevelSnapshot {
  /** Names the key of the feature states, so a new `id` discards them all without a native call. */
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
  /** The segments that have a feature state under `snapshot.id`. */
  overriddenIndexes: number[];
}

/** A feature state is one call on the main thread, with as many bytes as this many indexes in a filter. */
const INDEXES_PER_UPDATE = 10;
/** Up to `min` updates are cheaper than setting a layer's props again, and over `max` are too many for one frame. */
const UPDATE_COUNT_LIMITS = { min: 100, max: 500 };
/** A new state key resends the styles of three layers, which take as many bytes as this many updates. */
const MAX_CORRECTION_COUNT = 200;

export function listLevelIndexes(levels: TrafficLevel[], level: TrafficLevel): number[] {
  return range(levels.length).filter((index) => levels[index] === level);
}

function createSnapshot(id: number, levels: TrafficLevel[]): LevelSnapshot {
  return { id, orange: listLevelIndexes(levels, 'orange'), red: listLevelIndexes(levels, 'red') };
}

/** Returns a paint that ignores every feature state of `previous`. */
export function createPaint(levels: TrafficLevel[], previous?: TrafficPaint): TrafficPaint {
  const snapshot = createSnapshot(previous ? previous.snapshot.id + 1 : 0, levels);
  return { snapshot, levels, changedIndexes: [], overriddenIndexes: [] };
}

/**
 * Returns the cheapest way from `previous` to `levels`: feature states alone, new filters with the outdated feature
 * states corrected, or new filters with a new state key.
 */
export function updatePaint(levels: TrafficLevel[], previous: TrafficPaint): TrafficPaint {
  const changedIndexes = range(levels.length).filter((index) => levels[index] !== previous.levels[index]);
  const filterCost = levels.filter((level) => level !== 'green').length / INDEXES_PER_UPDATE;
  if (changedIndexes.length <= clamp(filterCost, UPDATE_COUNT_LIMITS.min, UPDATE_COUNT_LIMITS.max)) {
    return {
      ...previous,
      levels,
      changedIndexes,
      overriddenIndexes: union(previous.overriddenIndexes, changedIndexes),
    };
  }
  const outdatedIndexes = intersection(changedIndexes, previous.overriddenIndexes);
  if (outdatedIndexes.length > MAX_CORRECTION_COUNT) return createPaint(levels, previous);
  return {
    ...previous,
    snapshot: createSnapshot(previous.snapshot.id, levels),
    levels,
    changedIndexes: outdatedIndexes,
  };
}
