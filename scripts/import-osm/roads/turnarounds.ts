import { getBearingDeg, getDistanceM, getTurnAngleDeg, type LatLng } from '@darbak/core/geo';
import { minBy } from 'es-toolkit';
import { MAX_MEDIAN_CROSSING_M, MEDIAN_U_TURN_MIN_ANGLE_DEG } from '@functions/dataset/median-u-turn';
import { isHighway } from '@functions/dataset/road-graph';
import { ACCESS } from './access-tags';
import type { Link } from './links';

function countLinksByNode(links: Link[]): Map<number, number> {
  const linkCounts = new Map<number, number>();
  for (const { startNodeId, endNodeId } of links) {
    for (const nodeId of [startNodeId, endNodeId]) linkCounts.set(nodeId, (linkCounts.get(nodeId) ?? 0) + 1);
  }
  return linkCounts;
}

function getGapPoints(inbound: Link, outbound: Link): [LatLng, LatLng] {
  return [inbound.points[inbound.points.length - 1], outbound.points[0]];
}

function getGapM(inbound: Link, outbound: Link): number {
  return getDistanceM(...getGapPoints(inbound, outbound));
}

function areOppositeCarriageways(inbound: Link, outbound: Link): boolean {
  if (getGapM(inbound, outbound) > MAX_MEDIAN_CROSSING_M) return false;
  const [beforeEnd, end] = inbound.points.slice(-2);
  const [start, afterStart] = outbound.points;
  const angleDeg = getTurnAngleDeg(getBearingDeg(beforeEnd, end), getBearingDeg(start, afterStart));
  return Math.abs(angleDeg) >= MEDIAN_U_TURN_MIN_ANGLE_DEG;
}

/**
 * Joins the carriageways of each divided road that ends on the map without a junction. The graph would otherwise drop
 * the whole road, which cannot be left. The link is assumed, so it is open only to trips that start or end on that road.
 */
export function listTurnarounds(links: Link[]): Link[] {
  const linkCounts = countLinksByNode(links);
  const carriageways = links.filter(({ road }) => road.isOneWay && !road.isRamp && !isHighway(road));
  const outboundLinks = carriageways.filter(({ startNodeId }) => linkCounts.get(startNodeId) === 1);
  const inboundLinks = carriageways.filter(({ endNodeId }) => linkCounts.get(endNodeId) === 1);
  return inboundLinks.flatMap((inbound) => {
    const outbound = minBy(
      outboundLinks.filter((link) => areOppositeCarriageways(inbound, link)),
      (link) => getGapM(inbound, link),
    );
    if (!outbound) return [];
    return {
      ...inbound,
      access: ACCESS.destination,
      startNodeId: inbound.endNodeId,
      endNodeId: outbound.startNodeId,
      points: getGapPoints(inbound, outbound),
      lengthM: getGapM(inbound, outbound),
    };
  });
}
