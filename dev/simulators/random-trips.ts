import { CITIES, findCity, type CityId } from '@darbak/core/cities';
import { getDistanceM, interpolatePoint, type LatLng } from '@darbak/core/geo';
import type { Dataset } from '@functions/dataset/dataset';
import { getLinkPoints } from '@functions/dataset/road-graph';
import type { Random } from '../random';

const MIN_DISTANCE_M = 1000;

/** Returns trips between uniformly drawn links of `city`. */
export function createRandomTrips(
  dataset: Dataset,
  city: CityId,
  tripCount: number,
  random: Random,
  maxDistanceM = Infinity,
): { origin: LatLng; destination: LatLng }[] {
  const graph = dataset.getGraph(CITIES[city].region);
  function pickPoint(): LatLng {
    const [start, end] = getLinkPoints(graph, random.getIndex(graph.linkRoad.length));
    return interpolatePoint(start, end, random.getUniform());
  }

  const trips = [];
  while (trips.length < tripCount) {
    const [origin, destination] = [pickPoint(), pickPoint()];
    const distanceM = getDistanceM(origin, destination);
    const isInCity = findCity(origin) === city && findCity(destination) === city;
    if (isInCity && distanceM >= MIN_DISTANCE_M && distanceM <= maxDistanceM) trips.push({ origin, destination });
  }
  return trips;
}
