import { getBearingDeg, type LatLng } from '@darbak/core/geo';
import { groupIntoMap } from '@functions/group-into-map';
import type { OsmWay } from '../osm/elements';
import { isRoundabout, listTrafficDirections } from './access-tags';
import type { Link } from './links';
import { isRoadway } from './road-tags';

function leadsToPoint({ points: [, second] }: Link, { lat, lng }: LatLng): boolean {
  return second.lat === lat && second.lng === lng;
}

/** Returns, by node id, the bearing of each roadway that leaves a roundabout there, whether or not a car may use it. */
export function getRoundaboutExitBearings(links: Link[], ways: OsmWay[]): Map<number, number[]> {
  const ringLinks = links.filter(({ road }) => road.isRoundabout);
  const ringLinksByStartNode = groupIntoMap(ringLinks, ({ startNodeId }) => startNodeId);
  const bearingsByNodeId = new Map<number, number[]>();
  for (const { tags, nodes } of ways.filter((way) => isRoadway(way.tags) && !isRoundabout(way.tags))) {
    nodes.forEach((node, index) => {
      const leavingRingLinks = ringLinksByStartNode.get(node.id);
      if (!leavingRingLinks) return;
      for (const direction of listTrafficDirections(tags)) {
        const nextNode = nodes[direction === 'forward' ? index + 1 : index - 1];
        if (!nextNode || leavingRingLinks.some((link) => leadsToPoint(link, nextNode))) continue;
        const bearingDeg = Math.round(getBearingDeg(node, nextNode));
        bearingsByNodeId.set(node.id, [...(bearingsByNodeId.get(node.id) ?? []), bearingDeg]);
      }
    });
  }
  return bearingsByNodeId;
}
