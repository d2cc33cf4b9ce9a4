import type { RoadGraph } from '@functions/dataset/road-graph';
import type { RegionElements, TaggedNode } from '../osm/elements';
import { getDisplayName } from '../osm/names';
import { applyAccessZones } from './access-zones';
import { findAirsideWays } from './airside';
import { markCarriageways } from './carriageways';
import { createEdges } from './edges';
import { buildLinks } from './links';
import { parseNodeControls } from './node-controls';
import { packGraph } from './pack-graph';
import { parseRestrictions } from './restrictions';
import { getRoundaboutExitBearings } from './roundabout-exits';
import { applyTurnRules, type TurnRule } from './turn-rules';
import { listTurnarounds } from './turnarounds';
import { connectEdges, listMedianUTurns } from './turns';
import { markUntaggedRoundabouts } from './untagged-roundabouts';

function getExitNumbers(nodes: TaggedNode[]): Map<number, string> {
  const exitNumbers = new Map<number, string>();
  for (const { id, tags } of nodes) {
    const exitNumber = tags.highway === 'motorway_junction' && getDisplayName(tags, 'ref');
    if (exitNumber) exitNumbers.set(id, exitNumber);
  }
  return exitNumbers;
}

export function buildRoadGraph({ nodes, ways, restrictions }: RegionElements): RoadGraph {
  const controls = parseNodeControls(nodes);
  const airsideWays = findAirsideWays(ways, controls);
  const landsideWays = ways.filter((way) => !airsideWays.has(way));

  const mappedLinks = buildLinks(landsideWays, controls.keys());
  const links = mappedLinks.concat(listTurnarounds(mappedLinks));
  const edges = links.flatMap(createEdges);
  markUntaggedRoundabouts(edges);
  connectEdges(edges, controls);

  const uTurnRules = edges.flatMap(listMedianUTurns).map((sequence): TurnRule => ({ kind: 'medianUTurn', sequence }));
  const ruledEdges = applyTurnRules(edges, [...parseRestrictions(restrictions, edges), ...uTurnRules]);
  const graph = packGraph(applyAccessZones(ruledEdges), {
    exitNumbers: getExitNumbers(nodes),
    roundaboutExitBearingsDeg: getRoundaboutExitBearings(links, ways),
  });
  return { ...graph, linkCarriageway: markCarriageways(graph) };
}
