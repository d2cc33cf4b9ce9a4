import type { LatLng } from '@darbak/core/geo';
import { createPath, slicePath } from '@darbak/core/path';
import { partition, range } from 'es-toolkit';
import { isLocalStreet, isMainRoad, PUBLIC_ZONE, type Road } from '@functions/dataset/road-graph';
import { groupIntoMap } from '@functions/group-into-map';
import type { OsmNode, OsmWay } from '../osm/elements';
import { parseWayAccess, type Access } from './access-tags';
import { isRoadway, parseRoad } from './road-tags';

/** The piece of a way between two junctions. A one-way link has its points in the direction of travel. */
export interface Link {
  wayId: number;
  road: Road;
  access: Access;
  /** See `RoadGraph.edgeZone`. */
  zone: number;
  startNodeId: number;
  endNodeId: number;
  points: LatLng[];
  lengthM: number;
}

interface RoadWay {
  wayId: number;
  road: Road;
  access: Access;
  nodes: OsmNode[];
}

/** Traffic segments consist of whole links, so longer links of main roads are divided. */
const MAX_MAIN_LINK_LENGTH_M = 450;
/** Far below the negative ids that editors give to new elements. */
const FIRST_GENERATED_NODE_ID = -1e12;
const SORT_CELL_DEG = 0.01;
const CELLS_PER_ROW = 360 / SORT_CELL_DEG;

function sortByArea(links: Link[]): Link[] {
  const linksByCell = groupIntoMap(
    links,
    ({ points: [{ lat, lng }] }) => Math.floor(lat / SORT_CELL_DEG) * CELLS_PER_ROW + Math.floor(lng / SORT_CELL_DEG),
  );
  return [...linksByCell].sort(([firstCell], [secondCell]) => firstCell - secondCell).flatMap(([, cell]) => cell);
}

/** Ways with equal attributes share one `Road` object. */
function parseRoadWays(ways: OsmWay[]): RoadWay[] {
  const roadsByKey = new Map<string, Road>();
  return ways.flatMap(({ id, tags, nodes }) => {
    const parsedRoad = parseRoad(tags);
    if (!parsedRoad) return [];
    const key = JSON.stringify(parsedRoad);
    const road = roadsByKey.get(key) ?? parsedRoad;
    roadsByKey.set(key, road);
    const distinctNodes = nodes.filter((node, index) => node.id !== nodes[index - 1]?.id);
    const { access, directions } = parseWayAccess(tags);
    return { wayId: id, road, access, nodes: directions[0] === 'backward' ? distinctNodes.reverse() : distinctNodes };
  });
}

/** Roadways that are closed to cars count too, because the directions count them at a roundabout. */
function findSharedNodeIds(ways: OsmWay[]): Float64Array {
  const ids: number[] = [];
  for (const { nodes } of ways.filter(({ tags }) => isRoadway(tags))) for (const { id } of nodes) ids.push(id);
  return new Float64Array(ids).sort().filter((id, index, sortedIds) => id === sortedIds[index - 1]);
}

function divideLongLinks(links: Link[]): Link[] {
  let nextNodeId = FIRST_GENERATED_NODE_ID;
  return links.flatMap((link) => {
    const partCount = Math.ceil(link.lengthM / MAX_MAIN_LINK_LENGTH_M);
    if (partCount <= 1 || !isMainRoad(link.road)) return link;
    const path = createPath(link.points);
    const lengthM = link.lengthM / partCount;
    const nodeIds = [link.startNodeId, ...range(partCount - 1).map(() => nextNodeId--), link.endNodeId];
    return range(partCount).map((index) => ({
      ...link,
      startNodeId: nodeIds[index],
      endNodeId: nodeIds[index + 1],
      points: slicePath(path, index * lengthM, Math.min(path.lengthM, (index + 1) * lengthM)),
      lengthM,
    }));
  });
}

/**
 * Splits the drivable ways at shared nodes and at `extraJunctionIds`. The result lists larger roads first, and by
 * area, which keeps a route search within the processor's cache.
 */
export function buildLinks(ways: OsmWay[], extraJunctionIds: Iterable<number>): Link[] {
  const junctionIds = new Set([...findSharedNodeIds(ways), ...extraJunctionIds]);
  const links: Link[] = [];
  for (const { wayId, road, access, nodes } of parseRoadWays(ways)) {
    let startIndex = 0;
    for (let index = 1; index < nodes.length; index++) {
      if (index < nodes.length - 1 && !junctionIds.has(nodes[index].id)) continue;
      const { points, lengthM } = createPath(nodes.slice(startIndex, index + 1));
      const [startNodeId, endNodeId] = [nodes[startIndex].id, nodes[index].id];
      links.push({ wayId, road, access, zone: PUBLIC_ZONE, startNodeId, endNodeId, points, lengthM });
      startIndex = index;
    }
  }
  const [localLinks, largerLinks] = partition(divideLongLinks(links), ({ road }) => isLocalStreet(road));
  return [...sortByArea(largerLinks), ...sortByArea(localLinks)];
}
