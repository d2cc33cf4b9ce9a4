import { memoize, uniq } from 'es-toolkit';
import { PUBLIC_ZONE, type Road } from '@functions/dataset/road-graph';
import { groupIntoMap } from '@functions/group-into-map';
import { ACCESS, type Access } from './access-tags';
import { findComponents, findLargestComponent } from './connectivity';
import { isReversal, numberEdges, type Edge } from './edges';
import type { Link } from './links';

/** Turning back in front of a gate does not pass it. */
function getGateAccess(from: Edge, to: Edge): Access {
  return isReversal(from, to) ? ACCESS.public : from.endControl.access;
}

/** Sets the `access` of each link to what a round trip to it from the largest public network needs. */
function propagateAccess(edges: Edge[]): void {
  const levels = [ACCESS.public, ACCESS.destination, ACCESS.private];
  const componentIdsByLevel = levels.map((level) =>
    findComponents(edges, (from, to) => to.link.access <= level && getGateAccess(from, to) <= level),
  );
  const publicIndex = findLargestComponent(componentIdsByLevel[ACCESS.public]);
  const isConnected = (index: number, level: Access): boolean =>
    componentIdsByLevel[level][index] === componentIdsByLevel[level][publicIndex];

  for (const { link } of edges) link.access = ACCESS.denied;
  for (const { link, index } of edges) {
    link.access = levels.find((level) => level < link.access && isConnected(index, level)) ?? link.access;
  }
}

/** Returns the edges that all reach each other, without the turns through a gate that is stricter than both sides. */
function keepConnectedEdges(edges: Edge[]): Edge[] {
  const isTurnAllowed = (from: Edge, to: Edge): boolean =>
    to.link.access !== ACCESS.denied && getGateAccess(from, to) <= Math.max(from.link.access, to.link.access);
  const componentIds = findComponents(edges, isTurnAllowed);
  const largestId = findLargestComponent(componentIds);
  const isConnected = ({ index }: Edge): boolean => componentIds[index] === largestId;

  const connectedEdges = edges.filter(isConnected);
  for (const from of connectedEdges) {
    const isKept = (to: Edge): boolean => isConnected(to) && isTurnAllowed(from, to);
    if (!from.nextEdges.every(isKept)) from.nextEdges = from.nextEdges.filter(isKept);
  }
  return connectedEdges;
}

function restrictRoads(links: Link[]): void {
  const toDestinationOnly = memoize((road: Road): Road => ({ ...road, isDestinationOnly: true }));
  const toPrivate = memoize((road: Road): Road => ({ ...road, isDestinationOnly: true, isPrivate: true }));
  for (const link of links) {
    link.road = link.access === ACCESS.private ? toPrivate(link.road) : toDestinationOnly(link.road);
  }
}

/** Gives one zone id to each set of `links` that share nodes. */
function assignZones(links: Link[]): void {
  const linkEnds = links.flatMap((link) => [link.startNodeId, link.endNodeId].map((nodeId) => ({ nodeId, link })));
  const linkEndsByNode = groupIntoMap(linkEnds, ({ nodeId }) => nodeId);
  let zone = PUBLIC_ZONE;
  for (const firstLink of links) {
    if (firstLink.zone !== PUBLIC_ZONE) continue;
    zone++;
    const zoneLinks = new Set([firstLink]);
    for (const link of zoneLinks) {
      link.zone = zone;
      for (const nodeId of [link.startNodeId, link.endNodeId]) {
        linkEndsByNode.get(nodeId)?.forEach((neighbour) => zoneLinks.add(neighbour.link));
      }
    }
  }
}

/**
 * Returns the edges that a car can both reach and leave. Each link that the public network does not include gets a
 * `zone`, and a `road` that is as restricted as the way to it.
 */
export function applyAccessZones(edges: Edge[]): Edge[] {
  numberEdges(edges);
  propagateAccess(edges);
  const connectedEdges = keepConnectedEdges(edges);
  const restrictedLinks = uniq(connectedEdges.map(({ link }) => link).filter(({ access }) => access !== ACCESS.public));
  assignZones(restrictedLinks);
  restrictRoads(restrictedLinks);
  return connectedEdges;
}
