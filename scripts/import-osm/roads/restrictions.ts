import { groupIntoMap } from '@functions/group-into-map';
import type { OsmMember, OsmRelation } from '../osm/elements';
import { getEndNodeId, type Edge } from './edges';
import type { TurnRule } from './turn-rules';

const MAX_SEQUENCE_LENGTH = 12;

function listMemberIds({ members }: OsmRelation, type: OsmMember['type'], role: string): number[] {
  return members.filter((member) => member.type === type && member.role === role).map(({ ref }) => ref);
}

/** Returns every continuation of `sequence` that runs along `viaWayIds` and ends on one of `toWayIds`. */
function extendSequence(sequence: Edge[], viaWayIds: number[], toWayIds: number[]): Edge[][] {
  const hasPassedVia = viaWayIds.every((wayId) => sequence.some(({ link }) => link.wayId === wayId));
  return sequence[sequence.length - 1].nextEdges.flatMap((edge) => {
    if (hasPassedVia && toWayIds.includes(edge.link.wayId)) return [[...sequence, edge]];
    const isNewViaEdge = viaWayIds.includes(edge.link.wayId) && sequence.every(({ link }) => link !== edge.link);
    const canExtend = isNewViaEdge && sequence.length < MAX_SEQUENCE_LENGTH;
    return canExtend ? extendSequence([...sequence, edge], viaWayIds, toWayIds) : [];
  });
}

function parseRestriction(relation: OsmRelation, edgesByWay: Map<number, Edge[]>): TurnRule[] {
  const { tags } = relation;
  const restriction = tags['restriction:motorcar'] ?? tags.restriction;
  if (!restriction || tags.except?.includes('motorcar')) return [];

  const viaNodeIds = listMemberIds(relation, 'node', 'via');
  const viaWayIds = listMemberIds(relation, 'way', 'via');
  const toWayIds = listMemberIds(relation, 'way', 'to');
  const kind = restriction.startsWith('only_') ? 'mandatory' : 'prohibited';

  /** When "from" and "to" are one way, the restriction's value tells turning back from going on. */
  function matchesManeuver([from, next]: Edge[]): boolean {
    return from.link.wayId !== next.link.wayId || (from.link === next.link) === restriction?.endsWith('u_turn');
  }

  return listMemberIds(relation, 'way', 'from')
    .flatMap((wayId) => edgesByWay.get(wayId) ?? [])
    .filter((edge) => viaWayIds.length > 0 || viaNodeIds.includes(getEndNodeId(edge)))
    .flatMap((edge) => extendSequence([edge], viaWayIds, toWayIds))
    .filter(matchesManeuver)
    .map((sequence) => ({ kind, sequence }));
}

export function parseRestrictions(relations: OsmRelation[], edges: Edge[]): TurnRule[] {
  const fromWayIds = new Set(relations.flatMap((relation) => listMemberIds(relation, 'way', 'from')));
  const fromEdges = edges.filter(({ link }) => fromWayIds.has(link.wayId));
  const edgesByWay = groupIntoMap(fromEdges, ({ link }) => link.wayId);
  return relations.flatMap((relation) => parseRestriction(relation, edgesByWay));
}
