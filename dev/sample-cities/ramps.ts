import { interpolatePoint, type LatLng } from '@darbak/core/geo';
import { createPath, getPointAt, projectOntoPath } from '@darbak/core/path';
import { compact, range } from 'es-toolkit';
import { listCrossings } from './intersections';
import { isMotorway, listCarriageways, type RoadLine } from './main-roads';

const RAMP_TAGS = { highway: 'motorway_link', oneway: 'yes' };
/** The distances from a crossing at which a ramp meets the service road and the motorway. */
const SERVICE_ROAD_JUNCTION_M = 350;
const MOTORWAY_JUNCTION_M = 470;
/** The distance from the crossing of two motorways at which a ramp between them starts and ends. */
const CONNECTOR_JUNCTION_M = 250;
const CONNECTOR_SEGMENT_COUNT = 8;

/** Returns the point of `line` that lies `distanceM` after `crossing`, or null beyond its ends. */
function findPointAfter(line: RoadLine, crossing: LatLng, distanceM: number): LatLng | null {
  const path = createPath(line.points);
  const offsetM = projectOntoPath(path, crossing).offsetM + distanceM;
  return offsetM > 0 && offsetM < path.lengthM ? getPointAt(path, offsetM) : null;
}

/** Each direction leaves for its service road before the crossing, and is joined from it afterwards. */
function createSlipRamps(motorway: RoadLine, crossing: LatLng): LatLng[][] {
  return listCarriageways(motorway)
    .flatMap(([main, service]) => [
      [
        findPointAfter(main, crossing, -MOTORWAY_JUNCTION_M),
        findPointAfter(service, crossing, -SERVICE_ROAD_JUNCTION_M),
      ],
      [findPointAfter(service, crossing, SERVICE_ROAD_JUNCTION_M), findPointAfter(main, crossing, MOTORWAY_JUNCTION_M)],
    ])
    .map((ends) => compact(ends))
    .filter((ends) => ends.length === 2);
}

/** Each direction of `from` leads to each direction of `to`, along a quadratic Bézier curve. */
function createConnectors(from: RoadLine, to: RoadLine, crossing: LatLng): LatLng[][] {
  const listEnds = (motorway: RoadLine, distanceM: number): LatLng[] =>
    compact(listCarriageways(motorway).map(([main]) => findPointAfter(main, crossing, distanceM)));
  const fractions = range(CONNECTOR_SEGMENT_COUNT + 1).map((index) => index / CONNECTOR_SEGMENT_COUNT);
  return listEnds(from, -CONNECTOR_JUNCTION_M).flatMap((start) =>
    listEnds(to, CONNECTOR_JUNCTION_M).map((end) =>
      fractions.map((fraction) =>
        interpolatePoint(
          interpolatePoint(start, crossing, fraction),
          interpolatePoint(crossing, end, fraction),
          fraction,
        ),
      ),
    ),
  );
}

/** Returns an interchange wherever a motorway meets another main road. */
export function createRamps(centreLines: RoadLine[]): RoadLine[] {
  return centreLines.filter(isMotorway).flatMap((motorway) =>
    centreLines
      .filter((other) => other !== motorway)
      .flatMap((other) =>
        listCrossings(motorway, other).flatMap((crossing) =>
          isMotorway(other) ? createConnectors(motorway, other, crossing) : createSlipRamps(motorway, crossing),
        ),
      )
      .map((points) => ({ tags: RAMP_TAGS, points })),
  );
}
