import { memoize } from 'es-toolkit';
import { NO_SEGMENT, type RoadGraph } from '../../dataset/road-graph';
import type { RoadSpeed, SpeedModel } from '../../speed-model/speed-model';
import { getBaseCosts } from './base-costs';

const UNCONFIRMED_CLOSURE_PENALTY_S = 600;
/** More than any detour, but finite, so that a trip which starts or ends on a closed road still has a route. */
export const CLOSURE_PENALTY_S = 20_000;
const OFF_PATH_COST_FACTOR = 3;

const getLinkCountsBySegment = memoize(({ edgeSegment, linkFirstEdge }: RoadGraph): Map<number, number> => {
  const linkCounts = new Map<number, number>();
  for (let link = 0; link < linkFirstEdge.length - 1; link++) {
    for (let edge = linkFirstEdge[link]; edge < linkFirstEdge[link + 1]; edge++) {
      const segmentId = edgeSegment[edge];
      const isFirstOfLink = segmentId !== NO_SEGMENT && edgeSegment.indexOf(segmentId, linkFirstEdge[link]) === edge;
      if (isFirstOfLink) linkCounts.set(segmentId, (linkCounts.get(segmentId) ?? 0) + 1);
    }
  }
  return linkCounts;
});

/** The cost of each edge at one time. A segment's speed is read on first use, so a new minute rebuilds nothing. */
export class EdgeCosts {
  protected readonly baseCostsS: Float32Array;
  private readonly edgeSegment: Int32Array;
  private readonly incidentsByEdge: Map<number, unknown>;
  private readonly localSlowdown: number;
  private readonly firstSegmentId: number;
  /** 0 until the segment's speed has been read. */
  private readonly segmentSlowdowns: Float32Array;
  private readonly segmentPenaltiesS: Float32Array;

  constructor(
    private readonly graph: RoadGraph,
    private readonly speedModel: SpeedModel,
  ) {
    const segmentCount = getLinkCountsBySegment(graph).size;
    this.baseCostsS = getBaseCosts(graph).edgeCostsS;
    this.edgeSegment = graph.edgeSegment;
    this.incidentsByEdge = speedModel.observations.incidentsByEdge;
    this.localSlowdown = speedModel.localSlowdown;
    this.firstSegmentId = speedModel.segments.firstSegmentId;
    this.segmentSlowdowns = new Float32Array(segmentCount);
    this.segmentPenaltiesS = new Float32Array(segmentCount);
  }

  getDurationS(edge: number): number {
    return this.graph.edgeFreeFlowS[edge] * this.speedModel.getEdgeSpeed(this.graph, edge).slowdown;
  }

  /** Returns what a search minimizes: the edge's duration plus its penalties. */
  getCostS(edge: number): number {
    const segmentId = this.edgeSegment[edge];
    if (segmentId === NO_SEGMENT) {
      return this.incidentsByEdge.has(edge) ? this.getReportedCostS(edge) : this.baseCostsS[edge] * this.localSlowdown;
    }
    const index = segmentId - this.firstSegmentId;
    if (this.segmentSlowdowns[index] === 0) this.readSegment(edge, index);
    return this.baseCostsS[edge] * this.segmentSlowdowns[index] + this.segmentPenaltiesS[index];
  }

  private getReportedCostS(edge: number): number {
    const speed = this.speedModel.getEdgeSpeed(this.graph, edge);
    return this.baseCostsS[edge] * speed.slowdown + this.getClosurePenaltyS(edge, speed);
  }

  private readSegment(edge: number, index: number): void {
    const speed = this.speedModel.getEdgeSpeed(this.graph, edge);
    this.segmentSlowdowns[index] = speed.slowdown;
    this.segmentPenaltiesS[index] = this.getClosurePenaltyS(edge, speed);
  }

  /** The links of a segment share the penalty of one unconfirmed closure. */
  private getClosurePenaltyS(edge: number, { closed, hasUnconfirmedClosure }: RoadSpeed): number {
    if (closed) return CLOSURE_PENALTY_S;
    if (!hasUnconfirmedClosure) return 0;
    return UNCONFIRMED_CLOSURE_PENALTY_S / (getLinkCountsBySegment(this.graph).get(this.graph.edgeSegment[edge]) ?? 1);
  }
}

/** Makes a search follow `preferredEdges` whatever their traffic, and join and leave them by a short way. */
export class PreferredEdgeCosts extends EdgeCosts {
  constructor(
    graph: RoadGraph,
    speedModel: SpeedModel,
    private readonly preferredEdges: Set<number>,
  ) {
    super(graph, speedModel);
  }

  override getCostS(edge: number): number {
    return this.preferredEdges.has(edge) ? this.baseCostsS[edge] : super.getCostS(edge) * OFF_PATH_COST_FACTOR;
  }
}
