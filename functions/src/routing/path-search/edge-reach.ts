import { getBoundsAround, type LatLng } from '@darbak/core/geo';
import { getTrafficLevel } from '@darbak/core/traffic-level';
import { getEdgePoints, UNLIMITED_REACH_S, type RoadGraph } from '../../dataset/road-graph';
import { findLinksInBounds } from '../../dataset/snapping';
import type { SpeedModel } from '../../speed-model/speed-model';

const DETOUR_RADIUS_M = 800;

function listDisruptions(graph: RoadGraph, speedModel: SpeedModel): LatLng[] {
  const { lat, lng, firstSegmentId } = speedModel.segments;
  const { incidentsBySegment, incidentsByEdge, liveSpeedsBySegment } = speedModel.observations;
  const jammedSegmentIds = [...liveSpeedsBySegment.keys()].filter(
    (segmentId) => getTrafficLevel(speedModel.getSegmentSpeed(segmentId)) === 'red',
  );
  const segmentIndexes = [...incidentsBySegment.keys(), ...jammedSegmentIds].map((id) => id - firstSegmentId);
  return [
    ...segmentIndexes.map((index) => ({ lat: lat[index], lng: lng[index] })),
    ...[...incidentsByEdge.keys()].map((edge) => getEdgePoints(graph, edge)[0]),
  ];
}

/** The graph's reach holds for typical traffic. Around a report or a measured jam, any street may be the way past. */
export function buildEdgeReach(graph: RoadGraph, speedModel: SpeedModel): Uint16Array {
  const disruptions = listDisruptions(graph, speedModel);
  if (disruptions.length === 0) return graph.edgeReachS;
  const reachS = graph.edgeReachS.slice();
  for (const point of disruptions) {
    for (const link of findLinksInBounds(graph, getBoundsAround(point, DETOUR_RADIUS_M))) {
      reachS.fill(UNLIMITED_REACH_S, graph.linkFirstEdge[link], graph.linkFirstEdge[link + 1]);
    }
  }
  return reachS;
}
