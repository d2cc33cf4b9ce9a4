import { isSameEdge, type Edge } from './edges';
import type { Link } from './links';

/** A rule about the last turn of a sequence of edges, for drivers who followed the whole sequence. */
export interface TurnRule {
  kind: 'prohibited' | 'mandatory' | 'medianUTurn';
  sequence: Edge[];
}

/** `edge` is the last but one of the rule's sequence, or a copy of it. */
function applyRule(edge: Edge, { kind, sequence }: TurnRule): void {
  const target = sequence[sequence.length - 1];
  if (kind === 'prohibited') edge.nextEdges = edge.nextEdges.filter((next) => !isSameEdge(next, target));
  if (kind === 'mandatory') edge.nextEdges = edge.nextEdges.filter((next) => isSameEdge(next, target));
  if (kind === 'medianUTurn') edge.medianUTurnEdges = [...edge.medianUTurnEdges, target];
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
    const next = previous.nextEdges.find((edge) => isSameEdge(edge, via));
    if (!next || previousEdgeByCopy.get(next) === previous) return next;
    const copy = { ...next };
    previous.nextEdges = previous.nextEdges.map((edge) => (edge === next ? copy : edge));
    previousEdgeByCopy.set(copy, previous);
    copiesByLink.set(copy.link, [...listCopies(copy.link), copy]);
    return copy;
  }

  for (const rule of rules) {
    const [from, ...laterEdges] = rule.sequence;
    for (const start of [from, ...listCopies(from.link).filter((copy) => isSameEdge(copy, from))]) {
      let current: Edge | undefined = start;
      for (const via of laterEdges.slice(0, -1)) current = current && findOrCreateCopy(current, via);
      if (current) applyRule(current, rule);
    }
  }
  return edges.flatMap((edge, index) => {
    const isLastOfLink = edge.link !== edges[index + 1]?.link;
    return isLastOfLink && copiesByLink.has(edge.link) ? [edge, ...listCopies(edge.link)] : edge;
  });
}
