import { floorToMinute, MINUTE_MS } from '@darbak/core/time';
import type { EdgePath } from '../dataset/edge-path';
import type { SpeedModel } from '../speed-model/speed-model';
import type { Itinerary } from './itinerary';
import { PathEvaluator } from './path-conditions';
import type { RegionState } from './region-state';

/** The legs of one route, with the speed model of its time of departure. */
export interface TimedPath {
  legs: EdgePath[];
  evaluator: PathEvaluator;
  speedModel: SpeedModel;
  durationS: number;
}

/** Durations change slowly with the departure, so this many corrections come within about a minute. */
const CORRECTION_COUNT = 3;

function findLatestDepartureMs(evaluator: PathEvaluator, speedModel: SpeedModel, arriveByMs: number): number {
  const getLatenessMs = (timeMs: number): number => evaluator.getArrivalMs(speedModel.getModelAt(timeMs)) - arriveByMs;
  let departAtMs = floorToMinute(arriveByMs);
  for (let count = 0; count < CORRECTION_COUNT; count++) {
    departAtMs = floorToMinute(departAtMs - getLatenessMs(departAtMs));
  }
  while (getLatenessMs(departAtMs) > 0) departAtMs -= MINUTE_MS;
  while (getLatenessMs(departAtMs + MINUTE_MS) <= 0) departAtMs += MINUTE_MS;
  return departAtMs;
}

/** The route departs at the time of `state`, or at the latest whole minute that arrives by `arriveByMs`. */
export function createTimedPath(
  state: RegionState,
  { waypoints }: Itinerary,
  legs: EdgePath[],
  arriveByMs?: number,
): TimedPath {
  const staysS = waypoints.map(({ stayS }) => stayS);
  const evaluator = new PathEvaluator(state.graph, legs, staysS);
  const speedModel =
    arriveByMs === undefined
      ? state.speedModel
      : state.speedModel.getModelAt(findLatestDepartureMs(evaluator, state.speedModel, arriveByMs));
  return { legs, evaluator, speedModel, durationS: evaluator.getDurationS(speedModel) };
}
