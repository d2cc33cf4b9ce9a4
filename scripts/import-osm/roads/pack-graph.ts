import { getBounds } from '@darbak/core/geo';
import { getTravelTimeS } from '@darbak/core/speed';
import { uniq } from 'es-toolkit';
import Flatbush from 'flatbush';
import { NO_SEGMENT, UNLIMITED_REACH_S, type RoadGraph, type TurnTable } from '@functions/dataset/road-graph';
import { groupIntoMap } from '@functions/group-into-map';
import type { Edge } from './edges';
import type { Link } from './links';

function createIndexLookup<Item>(items: Item[]): (item: Item) => number {
  const indexes = new Map(items.map((item, index) => [item, index]));
  return (item) => indexes.get(item) ?? -1;
}

/** Returns `[0, counts[0], counts[0] + counts[1], ...]`. */
function toOffsets(counts: ArrayLike<number>): Uint32Array {
  const offsets = new Uint32Array(counts.length + 1);
  for (let index = 0; index < counts.length; index++) offsets[index + 1] = offsets[index] + counts[index];
  return offsets;
}

function packTurns(edges: Edge[]): TurnTable {
  const getEdgeIndex = createIndexLookup(edges);
  const turns = edges.flatMap((edge) => edge.turns);
  return {
    edgeFirstTurn: toOffsets(edges.map((edge) => edge.turns.length)),
    turnEdge: Uint32Array.from(turns, (turn) => getEdgeIndex(turn.edge)),
    turnDurationS: Uint8Array.from(turns, (turn) => turn.durationS),
  };
}

function reverseTurnTable({ edgeFirstTurn, turnEdge, turnDurationS }: TurnTable): TurnTable {
  const turnCounts = new Uint32Array(edgeFirstTurn.length - 1);
  for (const edge of turnEdge) turnCounts[edge]++;
  const reversed = {
    edgeFirstTurn: toOffsets(turnCounts),
    turnEdge: new Uint32Array(turnEdge.length),
    turnDurationS: new Uint8Array(turnEdge.length),
  };
  const nextIndexes = reversed.edgeFirstTurn.slice();
  for (let edge = 0; edge < turnCounts.length; edge++) {
    for (let turn = edgeFirstTurn[edge]; turn < edgeFirstTurn[edge + 1]; turn++) {
      const index = nextIndexes[turnEdge[turn]]++;
      reversed.turnEdge[index] = edge;
      reversed.turnDurationS[index] = turnDurationS[turn];
    }
  }
  return reversed;
}

function buildLinkIndex(links: Link[]): Uint8Array {
  const index = new Flatbush(links.length);
  for (const { points } of links) {
    const { west, south, east, north } = getBounds(points);
    index.add(west, south, east, north);
  }
  index.finish();
  return new Uint8Array(index.data);
}

/** `edges` must be ordered by link. The result has no traffic segments and no limits on reach yet. */
export function packGraph(edges: Edge[], exitNumbersByNodeId: Map<number, string>): RoadGraph {
  const edgesByLink = groupIntoMap(edges, (edge) => edge.link);
  const links = [...edgesByLink.keys()];
  const points = links.flatMap((link) => link.points);
  const roads = uniq(links.map((link) => link.road));
  const getRoadIndex = createIndexLookup(roads);
  const getJunctionIndex = createIndexLookup(uniq(edges.map((edge) => edge.endNodeId)));
  const turns = packTurns(edges);

  return {
    roads,
    exitNumbers: Object.fromEntries([...exitNumbersByNodeId].map(([id, exit]) => [getJunctionIndex(id), exit])),
    pointLat: Float64Array.from(points, (point) => point.lat),
    pointLng: Float64Array.from(points, (point) => point.lng),
    linkRoad: Uint32Array.from(links, (link) => getRoadIndex(link.road)),
    linkFirstPoint: toOffsets(links.map((link) => link.points.length)),
    linkFirstEdge: toOffsets([...edgesByLink.values()].map((linkEdges) => linkEdges.length)),
    linkIndex: buildLinkIndex(links),
    edgeLink: Uint32Array.from(
      edges.map((edge) => edge.link),
      createIndexLookup(links),
    ),
    edgeIsReversed: Uint8Array.from(edges, (edge) => Number(edge.isReversed)),
    edgeEndJunction: Uint32Array.from(edges, (edge) => getJunctionIndex(edge.endNodeId)),
    edgeLengthM: Float32Array.from(edges, ({ link }) => link.lengthM),
    edgeFreeFlowS: Float32Array.from(edges, ({ link }) => getTravelTimeS(link.lengthM, link.road.freeFlowKmh)),
    edgeSegment: new Int32Array(edges.length).fill(NO_SEGMENT),
    edgeReachS: new Uint16Array(edges.length).fill(UNLIMITED_REACH_S),
    turns,
    reverseTurns: reverseTurnTable(turns),
  };
}
