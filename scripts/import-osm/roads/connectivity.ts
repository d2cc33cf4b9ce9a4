import type { Edge } from './edges';

const UNASSIGNED = -1;

/**
 * Returns the id of each edge's strongly connected component, by `Edge.index`. An id is the index of one member. This
 * is Tarjan's algorithm with an explicit stack, because a road graph is too deep for recursion.
 */
export function findComponents(edges: Edge[], isTurnAllowed: (from: Edge, to: Edge) => boolean): Int32Array {
  const componentIds = new Int32Array(edges.length).fill(UNASSIGNED);
  const visitOrders = new Int32Array(edges.length).fill(UNASSIGNED);
  const lowLinks = new Int32Array(edges.length);
  const nextTurnIndexes = new Uint8Array(edges.length);
  const unassignedStack: number[] = [];
  const searchStack: number[] = [];
  let visitCount = 0;

  function startVisit(index: number): void {
    visitOrders[index] = lowLinks[index] = visitCount++;
    unassignedStack.push(index);
    searchStack.push(index);
  }

  function finishVisit(index: number): void {
    searchStack.pop();
    if (lowLinks[index] === visitOrders[index]) {
      for (const member of unassignedStack.splice(unassignedStack.lastIndexOf(index))) componentIds[member] = index;
    } else {
      const parent = searchStack[searchStack.length - 1];
      lowLinks[parent] = Math.min(lowLinks[parent], lowLinks[index]);
    }
  }

  for (let root = 0; root < edges.length; root++) {
    if (visitOrders[root] === UNASSIGNED) startVisit(root);
    while (searchStack.length > 0) {
      const edge = edges[searchStack[searchStack.length - 1]];
      if (nextTurnIndexes[edge.index] === edge.nextEdges.length) {
        finishVisit(edge.index);
        continue;
      }
      const next = edge.nextEdges[nextTurnIndexes[edge.index]++];
      if (componentIds[next.index] !== UNASSIGNED || !isTurnAllowed(edge, next)) continue;
      if (visitOrders[next.index] === UNASSIGNED) startVisit(next.index);
      else lowLinks[edge.index] = Math.min(lowLinks[edge.index], visitOrders[next.index]);
    }
  }
  return componentIds;
}

/** Returns the id of the component that has the most edges. */
export function findLargestComponent(componentIds: Int32Array): number {
  const sizes = new Uint32Array(componentIds.length);
  for (const id of componentIds) sizes[id]++;
  return sizes.reduce((largestId, size, id) => (size > sizes[largestId] ? id : largestId), 0);
}
