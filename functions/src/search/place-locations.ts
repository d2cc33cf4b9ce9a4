import { getDistanceM, getMetresPerLngDegree, METRES_PER_DEGREE, type LatLng } from '@darbak/core/geo';
import type { PlaceTable } from '../dataset/place-search-table';
import { selectSmallest } from './select-smallest';

/** A point of the table, and its distance from another position. */
export interface NearestPoint {
  pointId: number;
  distanceM: number;
}

/** Within the search radius, the flat projection is this close to the haversine distance. */
const MAX_PROJECTION_ERROR = 0.005;

/** Measures distances to places on a flat projection, which needs no trigonometry per point. */
export class PlaceLocations {
  private readonly metresPerLngDegree: number;

  constructor(private readonly table: PlaceTable) {
    this.metresPerLngDegree = getMetresPerLngDegree(table.pointLat[0] ?? 0);
  }

  getPoint(pointId: number): LatLng {
    return { lat: this.table.pointLat[pointId], lng: this.table.pointLng[pointId] };
  }

  getPointDistanceM(pointId: number, { lat, lng }: LatLng): number {
    const northM = (this.table.pointLat[pointId] - lat) * METRES_PER_DEGREE;
    const eastM = (this.table.pointLng[pointId] - lng) * this.metresPerLngDegree;
    return Math.sqrt(northM * northM + eastM * eastM);
  }

  /** Returns the place's point nearest to `target`. When none is within `maxDistanceM`, it may return any. */
  findNearestPoint(placeId: number, target: LatLng, maxDistanceM = Infinity): NearestPoint {
    const { placeFirstPoint, pointLat } = this.table;
    const endId = placeFirstPoint[placeId + 1];
    const latRadius = maxDistanceM / METRES_PER_DEGREE;
    let pointId = placeFirstPoint[placeId];
    // Skips, in halving steps, the points that lie too far south.
    for (let step = (endId - pointId) >> 1; step > 0; step >>= 1) {
      while (pointId + step < endId && pointLat[pointId + step] < target.lat - latRadius) pointId += step;
    }
    let distanceM = this.getPointDistanceM(pointId, target);
    for (let nextId = pointId + 1; nextId < endId && pointLat[nextId] <= target.lat + latRadius; nextId++) {
      const nextDistanceM = this.getPointDistanceM(nextId, target);
      if (nextDistanceM >= distanceM) continue;
      pointId = nextId;
      distanceM = nextDistanceM;
    }
    return { pointId, distanceM };
  }

  /** Returns the point of `placeId` nearest to any point of `otherId`, or null beyond `maxDistanceM`. */
  findClosestApproach(placeId: number, otherId: number, maxDistanceM: number): NearestPoint | null {
    const { placeFirstPoint, pointLat } = this.table;
    const otherEndId = placeFirstPoint[otherId + 1];
    let closest: NearestPoint | null = null;
    let limitM = maxDistanceM;
    let windowStartId = placeFirstPoint[otherId];
    for (let pointId = placeFirstPoint[placeId]; pointId < placeFirstPoint[placeId + 1]; pointId++) {
      const point = this.getPoint(pointId);
      const latRadius = limitM / METRES_PER_DEGREE;
      while (windowStartId < otherEndId && pointLat[windowStartId] < point.lat - latRadius) windowStartId++;
      for (let id = windowStartId; id < otherEndId && pointLat[id] <= point.lat + latRadius; id++) {
        const distanceM = this.getPointDistanceM(id, point);
        if (distanceM >= limitM) continue;
        closest = { pointId, distanceM };
        limitM = distanceM;
      }
    }
    return closest;
  }

  /** Returns a test of whether a point is within `maxDistanceM` of a street. A grid rejects most points at once. */
  createProximityTest(streetId: number, maxDistanceM: number): (pointId: number) => boolean {
    const { placeFirstPoint, pointLat, pointLng } = this.table;
    const radiusDeg = maxDistanceM / this.metresPerLngDegree;
    const getCell = (lat: number, lng: number): number =>
      (Math.floor(lat / (2 * radiusDeg)) << 15) ^ Math.floor(lng / (2 * radiusDeg));
    const cells = new Set<number>();
    for (let id = placeFirstPoint[streetId]; id < placeFirstPoint[streetId + 1]; id++) {
      for (const lat of [pointLat[id] - radiusDeg, pointLat[id] + radiusDeg]) {
        cells.add(getCell(lat, pointLng[id] - radiusDeg)).add(getCell(lat, pointLng[id] + radiusDeg));
      }
    }
    return (id) =>
      cells.has(getCell(pointLat[id], pointLng[id])) &&
      this.findNearestPoint(streetId, this.getPoint(id), maxDistanceM).distanceM <= maxDistanceM;
  }

  /** Returns the `count` of `items` nearest to `origin`, in haversine order. Ties are in `pointId` order. */
  selectNearest<Item extends { pointId: number }>(items: Item[], origin: LatLng, count: number): Item[] {
    return selectSmallest(
      items,
      count,
      ({ pointId }) => this.getPointDistanceM(pointId, origin),
      2 * MAX_PROJECTION_ERROR,
    )
      .map((item) => ({ item, distanceM: getDistanceM(origin, this.getPoint(item.pointId)) }))
      .sort((first, second) => first.distanceM - second.distanceM || first.item.pointId - second.item.pointId)
      .slice(0, count)
      .map(({ item }) => item);
  }
}
