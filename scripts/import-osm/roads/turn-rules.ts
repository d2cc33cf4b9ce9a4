import { groupIntoMap } from '@functions/group-into-map';
import { isSameEdge, type Edge, type Turn } from './edges';
import { MEDIAN_U_TURN_S } from './turns';

/** A rule about the last turn of a sequence of edges, for drivers who followed the whole sequence. */
export interface TurnRule {
  kind: 'prohibited' | 'mandatory' | 'medianUTurn';
  sequence: Edge[];
}

function getRuledTurns(turns: Turn[], { kind, sequence }: TurnRule): Turn[] {
  const isTarget = (turn: Turn): boolean => isSameEdge(turn.edge, sequence[sequence.length - 1]);
  switch (kind) {
    case 'prohibited':
      return turns.filter((turn) => !isTarget(turn));
    case 'mandatory':
      return turns.filter(isTarget);
    case 'medianUTurn':
      return turns.map((turn) => (isTarget(turn) ? { ...turn, durationS: turn.durationS + MEDIAN_U_TURN_S } : turn));
  }
}

/**
 * Applies `rules` and returns `edges` with the copies that this needed, still ordered by link. Each edge in the middle
 * of a sequence is replaced by a copy that only the previous edge leads to, so other traffic is not affected.
 */
export function applyTurnRules(edges: Edge[], rules: TurnRule[]): Edge[] {
  const edgesByLink = groupIntoMap(edges, (edge) => edge.link);
  const previousEdgeByCopy = new Map<Edge, Edge>();

  function findOrCreateCopy(previous: Edge, via: Edge): Edge | undefined {
    const turn = previous.turns.find(({ edge }) => isSameEdge(edge, via));
    if (!turn || previousEdgeByCopy.get(turn.edge) === previous) return turn?.edge;
    const copy = { ...turn.edge };
    previous.turns = previous.turns.map((other) => (other === turn ? { ...turn, edge: copy } : other));
    previousEdgeByCopy.set(copy, previous);
    edgesByLink.get(copy.link)?.push(copy);
    return copy;
  }

  for (const rule of rules) {
    const [from, ...laterEdges] = rule.sequence;
    for (const start of (edgesByLink.get(from.link) ?? []).filter((edge) => isSameEdge(edge, from))) {
      let current: Edge | undefined = start;
      for (const via of laterEdges.slice(0, -1)) current = current && findOrCreateCopy(current, via);
      if (current) current.turns = getRuledTurns(current.turns, rule);
    }
  }
  return [...edgesByLink.values()].flat();
}
