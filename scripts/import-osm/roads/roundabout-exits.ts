import { getBearingDeg } from '@darbak/core/geo';
import type { OsmWay } from '../osm/elements';
import { isRoundabout, listTrafficDirections } from './access-tags';
import { isRoadway } from './road-tags';

/** Returns, by node id, the bearing of each roadway that leaves a roundabout there, whether or not a car may use it. */
export function getRoundaboutExitBearings(ways: OsmWay[]): Map<number, number[]> {
  const bearingsByNodeId = new Map<number, number[]>(
    ways.filter(({ tags }) => isRoundabout(tags)).flatMap(({ nodes }) => nodes.map(({ id }) => [id, []])),
  );
  for (const { tags, nodes } of ways) {
    if (!isRoadway(tags) || isRoundabout(tags)) continue;
    nodes.forEach((node, index) => {
      const bearingsDeg = bearingsByNodeId.get(node.id);
      if (!bearingsDeg) return;
      for (const direction of listTrafficDirections(tags)) {
        const nextNode = nodes[direction === 'forward' ? index + 1 : index - 1];
        if (nextNode) bearingsDeg.push(Math.round(getBearingDeg(node, nextNode)));
      }
    });
  }
  return new Map([...bearingsByNodeId].filter(([, bearingsDeg]) => bearingsDeg.length > 0));
}
