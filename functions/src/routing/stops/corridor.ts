import { getBoundsAround, getMetresPerLngDegree, type LatLng } from '@darbak/core/geo';
import { getPointAt, listProjections, type Path, type PathProjection } from '@darbak/core/path';
import { minBy, range } from 'es-toolkit';
import Flatbush from 'flatbush';
import type { RoadGraph } from '../../dataset/road-graph';
import { findLinksInBounds } from '../../dataset/snapping';

/** How far a place may lie from the line. */
const HALF_WIDTH_M = 1500;
/** Bounds the work on a long line. */
const MAX_LENGTH_M = 120_000;
const SAMPLE_SPACING_M = 100;

/** The area beside the first `MAX_LENGTH_M` of a line. */
export class Corridor {
  private readonly sampleIndex: Flatbush;

  constructor(private readonly line: Path) {
    const samples = this.listSamples(SAMPLE_SPACING_M);
    this.sampleIndex = new Flatbush(samples.length);
    for (const { lat, lng } of samples) this.sampleIndex.add(lng, lat);
    this.sampleIndex.finish();
  }

  /** Projects `point` onto the line, or returns null when it lies outside the corridor. */
  projectPoint(point: LatLng): PathProjection | null {
    const maxDistanceDeg = HALF_WIDTH_M / getMetresPerLngDegree(point.lat);
    const [sample] = this.sampleIndex.neighbors(point.lng, point.lat, 1, maxDistanceDeg);
    if (sample === undefined) return null;
    const projections = listProjections(
      this.line,
      point,
      (sample - 2) * SAMPLE_SPACING_M,
      (sample + 2) * SAMPLE_SPACING_M,
    );
    const nearest = minBy(projections, ({ distanceM }) => distanceM);
    return nearest && nearest.distanceM <= HALF_WIDTH_M ? nearest : null;
  }

  flagEdges(graph: RoadGraph, flags: Uint8Array): void {
    const { linkFirstEdge } = graph;
    for (const sample of this.listSamples(HALF_WIDTH_M)) {
      for (const link of findLinksInBounds(graph, getBoundsAround(sample, HALF_WIDTH_M))) {
        for (let edge = linkFirstEdge[link]; edge < linkFirstEdge[link + 1]; edge++) flags[edge] = 1;
      }
    }
  }

  private listSamples(spacingM: number): LatLng[] {
    const sampleCount = Math.ceil(Math.min(this.line.lengthM, MAX_LENGTH_M) / spacingM) + 1;
    return range(sampleCount).map((index) => getPointAt(this.line, index * spacingM));
  }
}
