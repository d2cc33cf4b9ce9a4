import {
  getBearingDeg,
  getDistanceM,
  getTurnAngleDeg,
  interpolatePoint,
  movePoint,
  type LatLng,
} from '@darbak/core/geo';
import { createPath, getPointAt, projectOntoPath, type Path } from '@darbak/core/path';
import { range } from 'es-toolkit';
import { parseCoordinates, type CityTable } from './city-table';
import { isMotorway, type RoadLine } from './main-roads';
import { HISTORICAL_NAMES } from './names';

const BLOCK_LENGTH_M = 400;
const GRID_INDEXES = range(-60, 61);
const COLLECTOR_INTERVAL = 4;
export const DISTRICT_RADIUS_M = 2600;
const MIN_CROSSING_ANGLE_DEG = 30;
const MIN_PARALLEL_DISTANCE_M = 110;

export function createLandTest({ coastline }: CityTable): (point: LatLng) => boolean {
  if (!coastline) return () => true;
  const coast = createPath(parseCoordinates(coastline));
  return (point) => {
    const { offsetM, bearingDeg } = projectOntoPath(coast, point);
    return getTurnAngleDeg(bearingDeg, getBearingDeg(getPointAt(coast, offsetM), point)) < 0;
  };
}

/** A street neither crosses a motorway nor runs along a main road. */
function isObstructed(start: LatLng, end: LatLng, mainRoads: { path: Path; hasBarrier: boolean }[]): boolean {
  return mainRoads.some(({ path, hasBarrier }) => {
    const { distanceM, bearingDeg } = projectOntoPath(path, interpolatePoint(start, end, 0.5));
    const angleDeg = Math.abs(getTurnAngleDeg(bearingDeg, getBearingDeg(start, end)));
    const isParallel = Math.min(angleDeg, 180 - angleDeg) < MIN_CROSSING_ANGLE_DEG;
    return isParallel ? distanceM < MIN_PARALLEL_DISTANCE_M : hasBarrier && distanceM < BLOCK_LENGTH_M * 0.55;
  });
}

/** Covers the city's districts with a grid of two-way streets, one line per block. */
export function createStreetGrid(table: CityTable, centre: LatLng, centreLines: RoadLine[]): RoadLine[] {
  const districtCentres = Object.values(table.districts).flatMap(parseCoordinates);
  const isOnLand = createLandTest(table);
  const isBuiltUp = (point: LatLng): boolean =>
    districtCentres.some((district) => getDistanceM(district, point) < DISTRICT_RADIUS_M) && isOnLand(point);
  const mainRoads = centreLines.map((line) => ({ path: createPath(line.points), hasBarrier: isMotorway(line) }));

  return [table.gridBearingDeg, table.gridBearingDeg + 90].flatMap((bearingDeg, axisIndex) =>
    GRID_INDEXES.flatMap((lineIndex, nameIndex) => {
      const origin = movePoint(centre, bearingDeg + 90, lineIndex * BLOCK_LENGTH_M);
      const name = `شارع ${HISTORICAL_NAMES[(2 * nameIndex + axisIndex) % HISTORICAL_NAMES.length]}`;
      const tags = { name, highway: lineIndex % COLLECTOR_INTERVAL === 0 ? 'tertiary' : 'residential' };
      const getCorner = (index: number): LatLng => {
        const { lat, lng } = movePoint(centre, bearingDeg, index * BLOCK_LENGTH_M);
        return { lat: lat + origin.lat - centre.lat, lng: lng + origin.lng - centre.lng };
      };
      return GRID_INDEXES.map((index) => ({ tags, points: [getCorner(index), getCorner(index + 1)] })).filter(
        ({ points }) => points.every(isBuiltUp) && !isObstructed(points[0], points[1], mainRoads),
      );
    }),
  );
}
