import { getDistanceM, getMetresPerLngDegree, METRES_PER_DEGREE, type LatLng } from '@darbak/core/geo';
import { findFloorIndex } from '@darbak/core/path';
import FlatQueue from 'flatqueue';
import type { PlaceTable } from '../dataset/place-search-table';

/** A point of the table, and its distance from another position. */
export interface NearestPoint {
  pointId: number;
  distanceM: number;
}

/** Within the search radius, the flat projection is this close to the haversine distance. */
const MAX_PROJECTION_ERROR = 0.005;
/** A place with more points is searched by latitude. */
const MAX_SCANNED_POINT_COUNT = 16;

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
    if (endId - pointId > MAX_SCANNED_POINT_COUNT) {
      pointId += findFloorIndex(pointLat.subarray(pointId, endId), target.lat - latRadius);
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

  /** Returns the `count` of `items` nearest to `origin`, in haversine order. Ties are in `pointId` order. */
  selectNearest<Item extends { pointId: number }>(items: Item[], origin: LatLng, count: number): Item[] {
    const smallestDistances = new FlatQueue<number>();
    let maxDistanceM = Infinity;
    for (const { pointId } of items) {
      const distanceM = this.getPointDistanceM(pointId, origin);
      if (distanceM >= maxDistanceM) continue;
      smallestDistances.push(distanceM, -distanceM);
      if (smallestDistances.length > count) smallestDistances.pop();
      if (smallestDistances.length === count) maxDistanceM = smallestDistances.peek() ?? Infinity;
    }
    return items
      .filter(({ pointId }) => this.getPointDistanceM(pointId, origin) <= maxDistanceM * (1 + 2 * MAX_PROJECTION_ERROR))
      .map((item) => ({ item, distanceM: getDistanceM(origin, this.getPoint(item.pointId)) }))
      .sort((first, second) => first.distanceM - second.distanceM || first.item.pointId - second.item.pointId)
      .slice(0, count)
      .map(({ item }) => item);
  }
}
