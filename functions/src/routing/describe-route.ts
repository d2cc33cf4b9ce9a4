import type { ForecastEntry, Route } from '@darbak/core/api/route';
import { getDistanceM } from '@darbak/core/geo';
import { encodePolyline } from '@darbak/core/polyline';
import { MINUTE_MS, toIsoString } from '@darbak/core/time';
import { sumBy } from 'es-toolkit';
import { getPathPoints } from '../dataset/edge-path';
import { buildInstructions } from '../directions/instructions';
import type { Itinerary } from './itinerary';
import type { RegionState } from './region-state';
import type { TimedPath } from './timed-path';

const FORECAST_OFFSETS_MS = [0, 30, 60, 90, 120, 150, 180].map((minutes) => minutes * MINUTE_MS);

export function describeRoute(
  { dataset, graph }: RegionState,
  { waypoints, endsAtStop }: Itinerary,
  { legs, evaluator, speedModel }: TimedPath,
  via: string | null,
): Route {
  const departuresMs = FORECAST_OFFSETS_MS.map((offsetMs) => speedModel.timeMs + offsetMs);
  const conditions = departuresMs.map((timeMs) => evaluator.getConditions(speedModel.getModelAt(timeMs)));
  const forecast = conditions.map(({ durationS, status }, index): ForecastEntry => ({
    departAt: toIsoString(departuresMs[index]),
    durationS,
    status,
  }));

  const lastIndex = legs.length - 1;
  const legTotals = evaluator.listLegs(speedModel);
  const pointsByLeg = legs.map((leg) => getPathPoints(graph, leg));
  const gapsM = pointsByLeg.map((points, index) =>
    Math.round(getDistanceM(points[points.length - 1], waypoints[index].point)),
  );
  const instructions = legs.flatMap((leg, index) =>
    buildInstructions(graph, leg, pointsByLeg[index], waypoints[index].point, {
      index,
      isLast: index === lastIndex,
      endsAtStop: index < lastIndex || endsAtStop,
      startOffsetM: sumBy(legTotals.slice(0, index), ({ lengthM }) => lengthM),
      previousEdge: legs[index - 1]?.edges.at(-1),
    }),
  );

  return {
    ...conditions[0],
    departAt: forecast[0].departAt,
    legs: legTotals.map((totals, index) =>
      index === lastIndex ? totals : { ...totals, stayS: waypoints[index].stayS, stopGapM: gapsM[index] },
    ),
    polyline: encodePolyline(pointsByLeg[0].concat(...pointsByLeg.slice(1).map((points) => points.slice(1)))),
    via,
    instructions,
    spans: evaluator.listSpans(speedModel),
    forecast,
    destinationGapM: gapsM[lastIndex],
    closureCount: evaluator.countClosures(speedModel),
    datasetVersion: dataset.manifest.datasetVersion,
  };
}
