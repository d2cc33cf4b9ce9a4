import { findCity, listRegionCities, type CityId, type RegionId } from '@darbak/core/cities';
import { encodePolyline } from '@darbak/core/polyline';
import { range, sumBy } from 'es-toolkit';
import { writeDatasetFile, type CitySummary } from '@functions/dataset/dataset-files';
import { getLinkPoints, listEquivalentEdges, NO_SEGMENT, type RoadGraph } from '@functions/dataset/road-graph';
import { mergeRegionElements } from './osm/extract';
import { compilePlaces } from './places/compile-places';
import { buildLandmarks } from './roads/build-landmarks';
import { buildRoadGraph } from './roads/build-road-graph';
import { estimateEdgeReach } from './roads/edge-reach';
import { parseRoad } from './roads/road-tags';
import { shareTypedArrays } from './shared-memory';
import { buildSegmentGeometry } from './traffic/segment-geometry';
import { getCongestedDurations, PEAK_CONGESTION } from './traffic/segment-loads';
import { buildSegmentTable } from './traffic/segment-table';
import { buildSegments, type Segment } from './traffic/segments';
import { getPlaceWeights, type EdgeWeights } from './traffic/trip-sampling';

export interface CityCounts extends Omit<CitySummary, 'firstSegmentId'> {
  city: CityId;
}

/** The output of a region's first stage, and the input of the others. */
export interface RegionRoads {
  region: RegionId;
  /** Several threads read its arrays at once, so none may write to them. */
  graph: RoadGraph;
  segments: Segment[];
  placeWeights: EdgeWeights;
  /** In the order of `segments`. */
  cityCounts: CityCounts[];
  warnings: string[];
}

function countRoads(graph: RoadGraph, city: CityId): Pick<CitySummary, 'roadLengthKm' | 'edgeCount'> {
  const links = range(graph.linkRoad.length).filter((link) => findCity(getLinkPoints(graph, link)[0]) === city);
  return {
    roadLengthKm: Math.round(sumBy(links, (link) => graph.edgeLengthM[graph.linkFirstEdge[link]]) / 1000),
    edgeCount: sumBy(links, (link) => graph.linkFirstEdge[link + 1] - graph.linkFirstEdge[link]),
  };
}

/** Writes the files that need OpenStreetMap's elements into `directory`. Returns null for a region without roads. */
export function compileRoads(directory: string, region: RegionId, serializedParts: Uint8Array[]): RegionRoads | null {
  const elements = mergeRegionElements(serializedParts);
  if (!elements.ways.some(({ tags }) => parseRoad(tags))) return null;

  const cities = listRegionCities(region);
  const graph = buildRoadGraph(elements);
  const { places, warnings } = compilePlaces(directory, region, elements, graph);
  const segments = buildSegments(graph, cities);
  const coastlines = elements.ways.filter(({ tags }) => tags.natural === 'coastline').map(({ nodes }) => nodes);
  writeDatasetFile(directory, region, 'coastlines', coastlines.map(encodePolyline));

  const cityCounts = cities.map((city): CityCounts => {
    const citySegments = segments.filter((segment) => segment.city === city);
    writeDatasetFile(directory, city, 'geometry', buildSegmentGeometry(citySegments));
    const placeCount = places.filter((place) => findCity(place) === city).length;
    return { city, ...countRoads(graph, city), segmentCount: citySegments.length, placeCount };
  });
  const placeWeights = getPlaceWeights(graph, places);
  return { region, graph: shareTypedArrays(graph), segments, placeWeights, cityCounts, warnings };
}

function getEdgeSegments(graph: RoadGraph, segments: Segment[], firstSegmentId: number): Int32Array {
  const edgeSegment = new Int32Array(graph.edgeLink.length).fill(NO_SEGMENT);
  segments.forEach(({ edges }, index) => {
    for (const edge of edges.flatMap((original) => listEquivalentEdges(graph, original))) {
      edgeSegment[edge] = firstSegmentId + index;
    }
  });
  return edgeSegment;
}

/** Writes the segment table, and the graph, whose reach depends on the segments' loads. */
export function compileTraffic(
  directory: string,
  { region, graph, segments }: RegionRoads,
  loads: { morningLoad: Float32Array; eveningLoad: Float32Array },
  firstSegmentId: number,
): void {
  graph.edgeSegment = getEdgeSegments(graph, segments, firstSegmentId);
  const peakDurations = Object.values(loads).map((load) =>
    getCongestedDurations(graph, segments, load, PEAK_CONGESTION),
  );
  graph.edgeReachS = estimateEdgeReach(graph, [graph.edgeFreeFlowS, ...peakDurations]);
  writeDatasetFile(directory, region, 'graph', graph);
  writeDatasetFile(directory, region, 'segments', buildSegmentTable(graph, segments, loads, firstSegmentId));
}

export function compileLandmarks(directory: string, region: RegionId, graph: RoadGraph): void {
  writeDatasetFile(directory, region, 'landmarks', buildLandmarks(graph));
}
