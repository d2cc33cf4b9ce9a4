import type { LevelSpan, RouteConditions, RouteSpan } from '@darbak/core/api/route';
import { getTravelTimeS } from '@darbak/core/speed';
import { getRouteStatus, getTrafficLevel, type SpeedSource } from '@darbak/core/traffic-level';
import { round, sumBy } from 'es-toolkit';
import { getCoveredLengthsM, type EdgePath } from '../dataset/edge-path';
import { getEdgeRoad, getTurnDurationS, NO_SEGMENT, type RoadGraph } from '../dataset/road-graph';
import type { RoadSpeed, SpeedModel } from '../speed-model/speed-model';

/** Consecutive edges of a path that share one speed in any traffic. */
interface Stretch {
  edge: number;
  lengthM: number;
  turnDurationS: number;
}

/** A path is labelled live when at least this share of its length has measured speeds, or when it has a measured jam. */
const MIN_LIVE_LENGTH_SHARE = 0.3;

function listStretches(graph: RoadGraph, path: EdgePath): Stretch[] {
  const stretches: Stretch[] = [];
  getCoveredLengthsM(graph, path).forEach((lengthM, index) => {
    const edge = path.edges[index];
    const turnDurationS = index === 0 ? 0 : getTurnDurationS(graph, path.edges[index - 1], edge);
    const last = stretches.at(-1);
    const isSameSegment =
      last &&
      graph.edgeSegment[edge] !== NO_SEGMENT &&
      graph.edgeSegment[edge] === graph.edgeSegment[last.edge] &&
      getEdgeRoad(graph, edge) === getEdgeRoad(graph, last.edge);
    if (isSameSegment) {
      last.lengthM += lengthM;
      last.turnDurationS += turnDurationS;
    } else {
      stretches.push({ edge, lengthM, turnDurationS });
    }
  });
  return stretches;
}

/** Evaluates one path under any number of speed models. */
export class PathEvaluator {
  private readonly stretches: Stretch[];
  private readonly usualDurationS: number;

  constructor(
    private readonly graph: RoadGraph,
    path: EdgePath,
    usualSpeedModel: SpeedModel,
  ) {
    this.stretches = listStretches(graph, path);
    this.usualDurationS = this.getDurationS(this.getSpeeds(usualSpeedModel), 'currentSpeed');
  }

  getConditions(speedModel: SpeedModel): RouteConditions {
    const { usualDurationS } = this;
    const speeds = this.getSpeeds(speedModel);
    const getLengthM = (isIncluded: (speed: RoadSpeed) => boolean): number =>
      sumBy(this.stretches, ({ lengthM }, index) => (isIncluded(speeds[index]) ? lengthM : 0));

    const lengthM = Math.round(getLengthM(() => true));
    const durationS = this.getDurationS(speeds, 'currentSpeed');
    const delayS = durationS - this.getDurationS(speeds, 'freeFlowSpeed');
    const redLengthM = getLengthM((speed) => getTrafficLevel(speed) === 'red');
    const hasClosure = speeds.some(({ closed }) => closed);
    const status = getRouteStatus({ hasClosure, lengthM, redLengthM, delayS, usualDurationS });

    let source: SpeedSource = 'typical';
    if (getLengthM((speed) => speed.source === 'live') > lengthM * MIN_LIVE_LENGTH_SHARE) source = 'live';
    if (speeds.some((speed) => speed.source === 'live' && getTrafficLevel(speed) === 'red')) source = 'live';
    if (speeds.some((speed) => speed.source === 'reported')) source = 'reported';
    return { status, source, lengthM, durationS, delayS, usualDurationS };
  }

  listSpans(speedModel: SpeedModel): RouteSpan[] {
    const { graph } = this;
    const speeds = this.getSpeeds(speedModel);
    const spans: RouteSpan[] = [];
    let endM = 0;
    this.stretches.forEach(({ edge, lengthM, turnDurationS }, index) => {
      const { speedLimitKmh, isTunnel } = getEdgeRoad(graph, edge);
      const segmentId = graph.edgeSegment[edge] === NO_SEGMENT ? null : graph.edgeSegment[edge];
      const level = getTrafficLevel(speeds[index]);
      const last = spans.at(-1);
      const continuesLast =
        last?.segmentId === segmentId &&
        last.level === level &&
        last.speedLimitKmh === speedLimitKmh &&
        last.isTunnel === isTunnel;
      let durationS = getTravelTimeS(lengthM, speeds[index].currentSpeed) + turnDurationS;
      if (continuesLast) {
        durationS += last.durationS;
        spans.pop();
      }
      endM += lengthM;
      spans.push({ endM: Math.round(endM), level, durationS: round(durationS, 1), segmentId, speedLimitKmh, isTunnel });
    });
    return spans;
  }

  private getSpeeds(speedModel: SpeedModel): RoadSpeed[] {
    return this.stretches.map(({ edge }) => speedModel.getEdgeSpeed(this.graph, edge));
  }

  private getDurationS(speeds: RoadSpeed[], speedKey: 'currentSpeed' | 'freeFlowSpeed'): number {
    const getStretchDurationS = ({ lengthM, turnDurationS }: Stretch, index: number): number =>
      getTravelTimeS(lengthM, speeds[index][speedKey]) + turnDurationS;
    return Math.round(sumBy(this.stretches, getStretchDurationS));
  }
}

export function mergeLevelSpans(spans: LevelSpan[]): LevelSpan[] {
  return spans
    .filter(({ level }, index) => level !== spans[index + 1]?.level)
    .map(({ endM, level }) => ({ endM, level }));
}
