import { getBounds } from '@darbak/core/geo';
import { getTravelTimeS } from '@darbak/core/speed';
import Flatbush from 'flatbush';
import { NO_SEGMENT, UNLIMITED_REACH_S, type RoadGraph, type TurnTable } from '@functions/dataset/road-graph';
import { getEndNodeId, numberEdges, type Edge } from './edges';
import type { Link } from './links';
import { getTurnDurationS } from './turns';

/** What the directions need to know about some junctions, by OpenStreetMap node id. */
interface JunctionDetails {
  exitNumbers: Map<number, string>;
  roundaboutExitBearingsDeg: Map<number, number[]>;
}

/** Numbers the distinct values of `items` in order of appearance, and returns the number of each item. */
function indexDistinct<Item>(items: Item[]): { indexes: Uint32Array; indexByValue: Map<Item, number> } {
  const indexByValue = new Map<Item, number>();
  const indexes = items.map((item) => {
    const index = indexByValue.get(item) ?? indexByValue.size;
    indexByValue.set(item, index);
    return index;
  });
  return { indexes: new Uint32Array(indexes), indexByValue };
}

/** Returns how often each integer below `valueCount` occurs in `values`. */
function countValues(values: Uint32Array, valueCount: number): Uint32Array {
  const counts = new Uint32Array(valueCount);
  for (const value of values) counts[value]++;
  return counts;
}

/** Returns `[0, counts[0], counts[0] + counts[1], ...]`. */
function toOffsets(counts: ArrayLike<number>): Uint32Array {
  const offsets = new Uint32Array(counts.length + 1);
  for (let index = 0; index < counts.length; index++) offsets[index + 1] = offsets[index] + counts[index];
  return offsets;
}

function packTurns(edges: Edge[]): TurnTable {
  numberEdges(edges);
  const edgeFirstTurn = toOffsets(edges.map(({ nextEdges }) => nextEdges.length));
  const turnEdge = new Uint32Array(edgeFirstTurn[edges.length]);
  const turnDurationS = new Uint8Array(turnEdge.length);
  let turnIndex = 0;
  for (const from of edges) {
    for (const to of from.nextEdges) {
      turnEdge[turnIndex] = to.index;
      turnDurationS[turnIndex++] = getTurnDurationS(from, to);
    }
  }
  return { edgeFirstTurn, turnEdge, turnDurationS };
}

function reverseTurnTable({ edgeFirstTurn, turnEdge, turnDurationS }: TurnTable): TurnTable {
  const turnCounts = countValues(turnEdge, edgeFirstTurn.length - 1);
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
export function packGraph(edges: Edge[], junctionDetails: JunctionDetails): RoadGraph {
  const { indexes: edgeLink, indexByValue: linkIndexes } = indexDistinct(edges.map(({ link }) => link));
  const links = [...linkIndexes.keys()];
  const { indexes: linkRoad, indexByValue: roadIndexes } = indexDistinct(links.map(({ road }) => road));
  const { indexes: edgeEndJunction, indexByValue: junctionIndexes } = indexDistinct(edges.map(getEndNodeId));
  const points = links.flatMap((link) => link.points);
  const turns = packTurns(edges);

  function keyByJunction<Value>(valuesByNodeId: Map<number, Value>): Record<number, Value> {
    const entries = [...valuesByNodeId].filter(([nodeId]) => junctionIndexes.has(nodeId));
    return Object.fromEntries(entries.map(([nodeId, value]) => [junctionIndexes.get(nodeId), value]));
  }

  return {
    roads: [...roadIndexes.keys()],
    exitNumbers: keyByJunction(junctionDetails.exitNumbers),
    roundaboutExitBearingsDeg: keyByJunction(junctionDetails.roundaboutExitBearingsDeg),
    pointLat: new Float64Array(points.map(({ lat }) => lat)),
    pointLng: new Float64Array(points.map(({ lng }) => lng)),
    linkRoad,
    linkFirstPoint: toOffsets(links.map((link) => link.points.length)),
    linkFirstEdge: toOffsets(countValues(edgeLink, links.length)),
    linkCarriageway: new Uint8Array(links.length),
    linkIndex: buildLinkIndex(links),
    edgeLink,
    edgeIsReversed: new Uint8Array(edges.map(({ isReversed }) => Number(isReversed))),
    edgeEndJunction,
    edgeLengthM: new Float32Array(edges.map(({ link }) => link.lengthM)),
    edgeFreeFlowS: new Float32Array(edges.map(({ link }) => getTravelTimeS(link.lengthM, link.road.freeFlowKmh))),
    edgeZone: new Uint32Array(edges.map(({ link }) => link.zone)),
    edgeSegment: new Int32Array(edges.length).fill(NO_SEGMENT),
    edgeReachS: new Uint16Array(edges.length).fill(UNLIMITED_REACH_S),
    turns,
    reverseTurns: reverseTurnTable(turns),
  };
}
