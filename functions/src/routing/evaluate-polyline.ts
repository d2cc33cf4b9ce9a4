import type { RouteEvaluation } from '@darbak/core/api/route';
import { findRegion } from '@darbak/core/cities';
import { decodePolyline } from '@darbak/core/polyline';
import { decodeStays } from '@darbak/core/stays';
import { sortBy } from 'es-toolkit';
import { matchPolyline, MAX_MATCH_UNIT_COUNT } from './match-polyline';
import { mergeLevelSpans, PathEvaluator } from './path-conditions';
import type { RegionStateReader } from './region-state';
import { splitAtStays } from './split-at-stays';
import { WorkBudget } from './work-budget';

/** Evaluates a saved route on the roads that it follows today, which may come from a later dataset. */
export async function evaluatePolyline(
  polyline: string,
  getRegionState: RegionStateReader,
  budget?: WorkBudget,
  encodedStays?: string,
): Promise<RouteEvaluation> {
  const points = decodePolyline(polyline);
  const region = findRegion(points[0]);
  if (!region) return { status: 'unknown' };

  const { graph, speedModel } = await getRegionState(region);
  const paths = matchPolyline(graph, points, budget);
  if (!paths) return { status: 'unknown' };

  const { legs, staysS } = splitAtStays(graph, paths, decodeStays(encodedStays));
  const evaluator = new PathEvaluator(graph, legs, staysS);
  const conditions = evaluator.getConditions(speedModel);
  const typicalStatus = evaluator.getConditions(speedModel.getTypicalModel()).status;
  const spans = mergeLevelSpans(evaluator.listSpans(speedModel));
  return { ...conditions, spans, isExpected: conditions.status === typicalStatus };
}

/**
 * Evaluates the routes of one request or one user within `MAX_MATCH_UNIT_COUNT`. Each gets an equal share of what the
 * shorter ones left, and is `unknown` if it needs more.
 */
export async function evaluatePolylines(
  polylines: string[],
  getRegionState: RegionStateReader,
  stays: (string | undefined)[] = [],
): Promise<RouteEvaluation[]> {
  const evaluations = new Array<RouteEvaluation>(polylines.length);
  let remainingUnitCount = MAX_MATCH_UNIT_COUNT;
  let remainingLineCount = polylines.length;
  for (const [index, polyline] of sortBy([...polylines.entries()], [([, { length }]) => length])) {
    const budget = new WorkBudget(remainingUnitCount / remainingLineCount--);
    evaluations[index] = await evaluatePolyline(polyline, getRegionState, budget, stays[index]);
    remainingUnitCount -= budget.spentCount;
  }
  return evaluations;
}
