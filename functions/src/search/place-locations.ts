import type { LatLng } from '@darbak/core/geo';
import FlatQueue from 'flatqueue';
import type { PlaceRecord } from '../dataset/place-files';

type Vector = [number, number, number];

const RADIANS_PER_DEGREE = Math.PI / 180;

function toUnitVector({ lat, lng }: LatLng): Vector {
  const latRad = lat * RADIANS_PER_DEGREE;
  const lngRad = lng * RADIANS_PER_DEGREE;
  return [Math.cos(latRad) * Math.cos(lngRad), Math.cos(latRad) * Math.sin(lngRad), Math.sin(latRad)];
}

function countPoints({ streetCoordinates }: PlaceRecord): number {
  return Math.max(1, streetCoordinates.length / 2);
}

function getPlacePoint({ lat, lng, streetCoordinates }: PlaceRecord, index: number): LatLng {
  return { lat: streetCoordinates[2 * index] ?? lat, lng: streetCoordinates[2 * index + 1] ?? lng };
}

/**
 * Orders places by distance. The chord between two points on a sphere grows with their haversine distance, so it gives
 * the same order and needs no trigonometry per place.
 */
export class PlaceLocations {
  private readonly firstPoints: Uint32Array;
  private readonly vectors: Float64Array;

  constructor(private readonly places: PlaceRecord[]) {
    this.firstPoints = new Uint32Array(places.length + 1);
    places.forEach((place, id) => (this.firstPoints[id + 1] = this.firstPoints[id] + countPoints(place)));
    this.vectors = new Float64Array(3 * this.firstPoints[places.length]);
    places.forEach((place, id) => {
      for (let index = 0; index < countPoints(place); index++) {
        this.vectors.set(toUnitVector(getPlacePoint(place, index)), 3 * (this.firstPoints[id] + index));
      }
    });
  }

  /** Returns the `count` of `placeIds` that are nearest to `origin`, nearest first. */
  selectNearest(placeIds: number[], origin: LatLng, count: number): number[] {
    const vector = toUnitVector(origin);
    const chords = placeIds.map((id) => this.getSquaredChord(this.findNearestPoint(id, vector), vector));

    const smallestChords = new FlatQueue<number>();
    let maxChord = Infinity;
    for (const chord of chords) {
      if (chord >= maxChord) continue;
      smallestChords.push(chord, -chord);
      if (smallestChords.length > count) smallestChords.pop();
      if (smallestChords.length === count) maxChord = smallestChords.peek() ?? Infinity;
    }

    // Ties are ordered by id, so that no place repeats or goes missing between pages.
    const nearest: { id: number; chord: number }[] = [];
    chords.forEach((chord, index) => chord <= maxChord && nearest.push({ id: placeIds[index], chord }));
    nearest.sort((first, second) => first.chord - second.chord || first.id - second.id);
    return nearest.slice(0, count).map(({ id }) => id);
  }

  /** Returns the position of a place, which for a street is its point nearest to `origin`. */
  getPosition(placeId: number, origin: LatLng): LatLng {
    const point = this.findNearestPoint(placeId, toUnitVector(origin));
    return getPlacePoint(this.places[placeId], point - this.firstPoints[placeId]);
  }

  private findNearestPoint(placeId: number, vector: Vector): number {
    let nearest = this.firstPoints[placeId];
    for (let point = nearest + 1; point < this.firstPoints[placeId + 1]; point++) {
      if (this.getSquaredChord(point, vector) < this.getSquaredChord(nearest, vector)) nearest = point;
    }
    return nearest;
  }

  private getSquaredChord(point: number, vector: Vector): number {
    const x = this.vectors[3 * point] - vector[0];
    const y = this.vectors[3 * point + 1] - vector[1];
    const z = this.vectors[3 * point + 2] - vector[2];
    return x * x + y * y + z * z;
  }
}
