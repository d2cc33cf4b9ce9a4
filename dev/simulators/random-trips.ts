import { CITIES, findCity, type CityId } from '@darbak/core/cities';
import { getDistanceM, interpolatePoint, type LatLng } from '@darbak/core/geo';
import type { Dataset } from '@functions/dataset/dataset';
import { getLinkPoints, type RoadGraph } from '@functions/dataset/road-graph';
import type { Random } from '../random';

const MIN_DISTANCE_M = 1000;

function pickPoint(graph: RoadGraph, random: Random): LatLng {
  const [start, end] = getLinkPoints(graph, random.getIndex(graph.linkRoad.length));
  return interpolatePoint(start, end, random.getUniform());
}

/** Returns points on uniformly drawn links of `city`, within `radiusM` of its centre. */
export function createRandomPoints(
  dataset: Dataset,
  city: CityId,
  pointCount: number,
  random: Random,
  radiusM = Infinity,
): LatLng[] {
  const graph = dataset.getGraph(CITIES[city].region);
  const points = [];
  while (points.length < pointCount) {
    const point = pickPoint(graph, random);
    if (findCity(point) === city && getDistanceM(point, CITIES[city].centre) <= radiusM) points.push(point);
  }
  return points;
}

/** Returns trips between uniformly drawn links of `city`. */
export function createRandomTrips(
  dataset: Dataset,
  city: CityId,
  tripCount: number,
  random: Random,
  maxDistanceM = Infinity,
): { origin: LatLng; destination: LatLng }[] {
  const graph = dataset.getGraph(CITIES[city].region);
  const trips = [];
  while (trips.length < tripCount) {
    const [origin, destination] = [pickPoint(graph, random), pickPoint(graph, random)];
    const distanceM = getDistanceM(origin, destination);
    const isInCity = findCity(origin) === city && findCity(destination) === city;
    if (isInCity && distanceM >= MIN_DISTANCE_M && distanceM <= maxDistanceM) trips.push({ origin, destination });
  }
  return trips;
}
