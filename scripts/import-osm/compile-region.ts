import { findCity, listRegionCities, type CityId, type RegionId } from '@darbak/core/cities';
import { encodePolyline } from '@darbak/core/polyline';
import { range, sumBy } from 'es-toolkit';
import { writeDatasetFile, type CitySummary } from '@functions/dataset/dataset-files';
import { getLinkPoints, listEquivalentEdges, type RoadGraph } from '@functions/dataset/road-graph';
import { ImportError } from './import-error';
import type { RegionElements } from './osm/elements';
import { compilePlaces } from './places/compile-places';
import { buildLandmarks } from './roads/build-landmarks';
import { buildRoadGraph } from './roads/build-road-graph';
import { estimateEdgeReach } from './roads/edge-reach';
import { buildSegmentGeometry } from './traffic/segment-geometry';
import { getCongestedDurations, getSegmentLoads } from './traffic/segment-loads';
import { buildSegmentTable } from './traffic/segment-table';
import { buildSegments, type Segment } from './traffic/segments';

const PEAK_CONGESTION = 0.6;

function assignSegmentIds(graph: RoadGraph, segments: Segment[], firstSegmentId: number): void {
  segments.forEach(({ edges }, index) => {
    for (const edge of edges.flatMap((original) => listEquivalentEdges(graph, original))) {
      graph.edgeSegment[edge] = firstSegmentId + index;
    }
  });
}

function countRoads(graph: RoadGraph, city: CityId): Pick<CitySummary, 'roadLengthKm' | 'edgeCount'> {
  const links = range(graph.linkRoad.length).filter((link) => findCity(getLinkPoints(graph, link)[0]) === city);
  if (links.length === 0) throw new ImportError(`The roads of ${city} are not connected to the rest of its region.`);
  return {
    roadLengthKm: Math.round(sumBy(links, (link) => graph.edgeLengthM[graph.linkFirstEdge[link]]) / 1000),
    edgeCount: sumBy(links, (link) => graph.linkFirstEdge[link + 1] - graph.linkFirstEdge[link]),
  };
}

/** Writes the files of one region and its cities into `directory`, and returns the cities' summaries. */
export function compileRegion(
  directory: string,
  region: RegionId,
  elements: RegionElements,
  firstSegmentId: number,
): [CityId, CitySummary][] {
  const cities = listRegionCities(region);
  const graph = buildRoadGraph(elements);
  const { places, warnings } = compilePlaces(directory, region, elements, graph);
  for (const warning of warnings) console.warn(warning);
  const segments = buildSegments(graph, cities);
  assignSegmentIds(graph, segments, firstSegmentId);
  const loads = getSegmentLoads(graph, segments, places);
  const peakDurations = Object.values(loads).map((load) =>
    getCongestedDurations(graph, segments, load, PEAK_CONGESTION),
  );
  graph.edgeReachS = estimateEdgeReach(graph, [graph.edgeFreeFlowS, ...peakDurations]);
  const coastlines = elements.ways.filter(({ tags }) => tags.natural === 'coastline').map(({ nodes }) => nodes);

  writeDatasetFile(directory, region, 'graph', graph);
  writeDatasetFile(directory, region, 'landmarks', buildLandmarks(graph));
  writeDatasetFile(directory, region, 'coastlines', coastlines.map(encodePolyline));
  writeDatasetFile(directory, region, 'segments', buildSegmentTable(graph, segments, loads, firstSegmentId));

  return cities.map((city) => {
    const citySegments = segments.filter((segment) => segment.city === city);
    writeDatasetFile(directory, city, 'geometry', buildSegmentGeometry(citySegments));
    const summary = {
      ...countRoads(graph, city),
      firstSegmentId: firstSegmentId + segments.indexOf(citySegments[0]),
      segmentCount: citySegments.length,
      placeCount: places.filter((place) => findCity(place) === city).length,
    };
    return [city, summary];
  });
}
