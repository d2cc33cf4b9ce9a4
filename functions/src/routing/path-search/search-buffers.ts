import type { RoadGraph } from '../../dataset/road-graph';
import { SearchTree } from './search-tree';

/** All the memory that a search writes. A search stays valid until its buffers are passed to another. */
export interface SearchBuffers {
  forwardTree: SearchTree;
  backwardTree: SearchTree;
  approachTree: SearchTree;
  /** 1 for an edge that is searched whatever its reach. */
  unprunedFlags: Uint8Array;
  plateauDurationsS: Float32Array;
  linkPathMasks: Uint8Array;
}

const idleBuffersByGraph = new WeakMap<RoadGraph, SearchBuffers>();

export function createSearchBuffers(graph: RoadGraph): SearchBuffers {
  const edgeCount = graph.edgeLink.length;
  return {
    forwardTree: new SearchTree(edgeCount),
    backwardTree: new SearchTree(edgeCount),
    approachTree: new SearchTree(edgeCount),
    unprunedFlags: new Uint8Array(edgeCount),
    plateauDurationsS: new Float32Array(edgeCount),
    linkPathMasks: new Uint8Array(graph.linkRoad.length),
  };
}

/** Lends buffers that nothing else uses until `runSearches`, which must be synchronous, returns. */
export function borrowSearchBuffers<Result>(graph: RoadGraph, runSearches: (buffers: SearchBuffers) => Result): Result {
  const buffers = idleBuffersByGraph.get(graph) ?? createSearchBuffers(graph);
  idleBuffersByGraph.delete(graph);
  try {
    return runSearches(buffers);
  } finally {
    idleBuffersByGraph.set(graph, buffers);
  }
}
