import type { RouteEvaluation } from '@darbak/core/api/route';
import { CITIES, findCity, type RegionId } from '@darbak/core/cities';
import { decodePolyline } from '@darbak/core/polyline';
import { createSpeedModel } from '../speed-model/speed-model';
import { matchPolyline } from './match-polyline';
import { mergeLevelSpans, PathEvaluator } from './path-conditions';
import type { RegionState } from './region-state';

/** Evaluates a saved route on the roads that it follows today, which may come from a later dataset. */
export async function evaluatePolyline(
  polyline: string,
  getRegionState: (region: RegionId) => Promise<RegionState>,
): Promise<RouteEvaluation> {
  const points = decodePolyline(polyline);
  const coveredPoint = points.find((point) => findCity(point) !== null);
  const city = coveredPoint && findCity(coveredPoint);
  if (!city) return { status: 'unknown' };

  const { dataset, region, graph, timeMs, speedModel, usualSpeedModel } = await getRegionState(CITIES[city].region);
  const path = matchPolyline(graph, points);
  if (!path) return { status: 'unknown' };

  const evaluator = new PathEvaluator(graph, path, usualSpeedModel);
  const conditions = evaluator.getConditions(speedModel);
  const typicalStatus = evaluator.getConditions(createSpeedModel(dataset, region, timeMs)).status;
  const spans = mergeLevelSpans(evaluator.listSpans(speedModel));
  return { ...conditions, spans, isExpected: conditions.status === typicalStatus };
}
