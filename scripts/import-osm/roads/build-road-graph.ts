import type { RoadGraph } from '@functions/dataset/road-graph';
import type { RegionElements, TaggedNode } from '../osm/elements';
import { getDisplayName } from '../osm/names';
import { keepLargestComponent } from './connectivity';
import { createEdges } from './edges';
import { buildLinks } from './links';
import { packGraph } from './pack-graph';
import { parseRestrictions } from './restrictions';
import { isBlockingNode } from './road-tags';
import { applyTurnRules, type TurnRule } from './turn-rules';
import { connectEdges, listMedianUTurns } from './turns';

function getExitNumbers(nodes: TaggedNode[]): Map<number, string> {
  const exitNumbers = new Map<number, string>();
  for (const { id, tags } of nodes) {
    const exitNumber = tags.highway === 'motorway_junction' && getDisplayName(tags, 'ref');
    if (exitNumber) exitNumbers.set(id, exitNumber);
  }
  return exitNumbers;
}

export function buildRoadGraph({ nodes, ways, restrictions }: RegionElements): RoadGraph {
  const signalNodeIds = new Set(nodes.filter(({ tags }) => tags.highway === 'traffic_signals').map(({ id }) => id));
  const blockedNodeIds = new Set(nodes.filter(({ tags }) => isBlockingNode(tags)).map(({ id }) => id));

  const edges = buildLinks(ways, [...signalNodeIds, ...blockedNodeIds]).flatMap(createEdges);
  connectEdges(edges, signalNodeIds, blockedNodeIds);

  const uTurnRules = edges.flatMap(listMedianUTurns).map((sequence): TurnRule => ({ kind: 'medianUTurn', sequence }));
  const ruledEdges = applyTurnRules(edges, [...parseRestrictions(restrictions, edges), ...uTurnRules]);
  return packGraph(keepLargestComponent(ruledEdges), getExitNumbers(nodes));
}
