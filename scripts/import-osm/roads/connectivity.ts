import type { Edge } from './edges';

function findReachableEdges(start: Edge, listNeighbours: (edge: Edge) => Edge[], candidates: Set<Edge>): Set<Edge> {
  const reached = new Set([start]);
  // A Set's iterator also visits the members that are added during the loop.
  for (const edge of reached) {
    for (const neighbour of listNeighbours(edge)) if (candidates.has(neighbour)) reached.add(neighbour);
  }
  return reached;
}

/** Returns the largest set of edges that can all reach each other, and removes the turns that leave it. */
export function keepLargestComponent(edges: Edge[]): Edge[] {
  const previousEdges = new Map<Edge, Edge[]>(edges.map((edge) => [edge, []]));
  for (const edge of edges) for (const turn of edge.turns) previousEdges.get(turn.edge)?.push(edge);

  const unassigned = new Set(edges);
  let largest = new Set<Edge>();
  for (const start of unassigned) {
    if (unassigned.size <= largest.size) break;
    const successors = findReachableEdges(start, (edge) => edge.turns.map((turn) => turn.edge), unassigned);
    const component = findReachableEdges(start, (edge) => previousEdges.get(edge) ?? [], successors);
    for (const edge of component) unassigned.delete(edge);
    if (component.size > largest.size) largest = component;
  }

  for (const edge of largest) edge.turns = edge.turns.filter((turn) => largest.has(turn.edge));
  return edges.filter((edge) => largest.has(edge));
}
