import { isSameEdge, type Edge, type Turn } from './edges';
import type { Link } from './links';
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
  const copiesByLink = new Map<Link, Edge[]>();
  const previousEdgeByCopy = new Map<Edge, Edge>();
  const listCopies = (link: Link): Edge[] => copiesByLink.get(link) ?? [];

  function findOrCreateCopy(previous: Edge, via: Edge): Edge | undefined {
    const turn = previous.turns.find(({ edge }) => isSameEdge(edge, via));
    if (!turn || previousEdgeByCopy.get(turn.edge) === previous) return turn?.edge;
    const copy = { ...turn.edge };
    previous.turns = previous.turns.map((other) => (other === turn ? { ...turn, edge: copy } : other));
    previousEdgeByCopy.set(copy, previous);
    copiesByLink.set(copy.link, [...listCopies(copy.link), copy]);
    return copy;
  }

  for (const rule of rules) {
    const [from, ...laterEdges] = rule.sequence;
    for (const start of [from, ...listCopies(from.link).filter((copy) => isSameEdge(copy, from))]) {
      let current: Edge | undefined = start;
      for (const via of laterEdges.slice(0, -1)) current = current && findOrCreateCopy(current, via);
      if (current) current.turns = getRuledTurns(current.turns, rule);
    }
  }
  return edges.flatMap((edge, index) => {
    const isLastOfLink = edge.link !== edges[index + 1]?.link;
    return isLastOfLink && copiesByLink.has(edge.link) ? [edge, ...listCopies(edge.link)] : edge;
  });
}
