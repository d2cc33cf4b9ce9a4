import type { LevelSpan, RouteConditions, RouteIncident, RouteLeg, RouteSpan } from '@darbak/core/api/route';
import { getStatedExtraMinutes } from '@darbak/core/conditions-text';
import { SECOND_MS } from '@darbak/core/time';
import { getRouteStatus, getTrafficLevel, type SpeedSource } from '@darbak/core/traffic-level';
import { memoize, round, sum, sumBy } from 'es-toolkit';
import type { EdgePath } from '../dataset/edge-path';
import { getEdgeRoad, NO_SEGMENT, type RoadGraph } from '../dataset/road-graph';
import { getRoadName } from '../directions/road-names';
import type { Incident } from '../speed-model/observations';
import { getRoadDelayS, getRoadDurationS, type RoadSpeed, type SpeedModel } from '../speed-model/speed-model';
import { listStretches, type Stretch } from './stretches';

/** One stretch at the time when the car reaches it. */
interface Traversal {
  stretch: Stretch;
  speed: RoadSpeed;
  durationS: number;
  timeMs: number;
}

/** A path is labelled live when at least this share of its length has measured speeds, or when it has a measured jam. */
const MIN_LIVE_LENGTH_SHARE = 0.3;
/** Speeds are read at the multiple of this interval after the departure that is nearest to the car's time. */
const FORECAST_STEP_S = 120;
const PARALLEL_ROADS = { main: 'service', service: 'main' } as const;
const SEVERITIES = { jam: 0, accident: 2, closure: 4 };
const NO_INCIDENTS: Incident[] = [];

function getSeverity({ type, isConfirmed }: RouteIncident): number {
  return SEVERITIES[type] + Number(isConfirmed);
}

function sumDurationsS(traversals: Traversal[]): number {
  return Math.round(traversals.reduce((totalS, { durationS }) => totalS + durationS, 0));
}

/** Without a report, only measurements can make a duration unusual, however little of the path they cover. */
function getSource(traversals: Traversal[], lengthM: number, isUnusual: boolean): SpeedSource {
  if (traversals.some(({ speed }) => speed.source === 'reported')) return 'reported';
  const live = traversals.filter(({ speed }) => speed.source === 'live');
  const hasLiveJam = live.some(({ speed }) => getTrafficLevel(speed) === 'red');
  const liveLengthM = sumBy(live, ({ stretch }) => stretch.lengthM);
  return isUnusual || hasLiveJam || liveLengthM > lengthM * MIN_LIVE_LENGTH_SHARE ? 'live' : 'typical';
}

/** Evaluates the legs of one route for any departure. Each method takes the speed model of the time of departure. */
export class PathEvaluator {
  private readonly stretches: Stretch[];
  private readonly listTraversals = memoize((speedModel: SpeedModel) => this.driveStretches(speedModel));

  /** `staysS` holds the time spent at the end of each leg. */
  constructor(
    private readonly graph: RoadGraph,
    legs: EdgePath[],
    private readonly staysS: number[] = [],
  ) {
    this.stretches = listStretches(graph, legs);
  }

  /** Returns the driving time. */
  getDurationS(speedModel: SpeedModel): number {
    return sumDurationsS(this.listTraversals(speedModel));
  }

  getArrivalMs(speedModel: SpeedModel): number {
    return speedModel.timeMs + (this.getDurationS(speedModel) + sum(this.staysS)) * SECOND_MS;
  }

  getConditions(speedModel: SpeedModel): RouteConditions {
    const traversals = this.listTraversals(speedModel);
    let exactLengthM = 0;
    let exactDelayS = 0;
    let redLengthM = 0;
    let hasClosure = false;
    for (const { stretch, speed } of traversals) {
      exactLengthM += stretch.lengthM;
      exactDelayS += getRoadDelayS(speed, stretch.lengthM);
      hasClosure ||= speed.closed;
      if (getTrafficLevel(speed) === 'red') redLengthM += stretch.lengthM;
    }

    const lengthM = Math.round(exactLengthM);
    const delayS = Math.round(exactDelayS);
    const durationS = sumDurationsS(traversals);
    const isObserved = this.isObserved(speedModel);
    const usualDurationS = isObserved ? this.getDurationS(speedModel.getTypicalModel()) : durationS;
    const status = getRouteStatus({ hasClosure, lengthM, redLengthM, delayS, usualDurationS });
    const source = getSource(traversals, lengthM, getStatedExtraMinutes(durationS, usualDurationS) !== 0);
    const conditions: RouteConditions = { status, source, lengthM, durationS, delayS, usualDurationS };
    if (source === 'live' && !this.hasRecentMeasurement(speedModel)) conditions.isForecast = true;
    const incident = isObserved && this.findWorstIncident(speedModel);
    if (incident) conditions.incident = incident;
    return conditions;
  }

  /** Counts the edges that have a closure report, confirmed or not. */
  countClosures(speedModel: SpeedModel): number {
    return sumBy(this.listTraversals(speedModel), ({ stretch, speed }) =>
      speed.closed || speed.hasUnconfirmedClosure ? stretch.edgeCount : 0,
    );
  }

  /** Rounds the running totals, so that the legs add up to the route's length and duration. */
  listLegs(speedModel: SpeedModel): RouteLeg[] {
    const ends = [{ lengthM: 0, durationS: 0 }];
    for (const { stretch, durationS } of this.listTraversals(speedModel)) {
      const end = (ends[stretch.legIndex + 1] ??= { ...ends[stretch.legIndex] });
      end.lengthM += stretch.lengthM;
      end.durationS += durationS;
    }
    return ends.slice(1).map(({ lengthM, durationS }, index) => ({
      lengthM: Math.round(lengthM) - Math.round(ends[index].lengthM),
      durationS: Math.round(durationS) - Math.round(ends[index].durationS),
    }));
  }

  /** No span continues through a stop. */
  listSpans(speedModel: SpeedModel): RouteSpan[] {
    const { graph, stretches } = this;
    const spans: RouteSpan[] = [];
    let endM = 0;
    this.listTraversals(speedModel).forEach(({ stretch, speed, durationS }, index) => {
      const { speedLimitKmh, isTunnel } = getEdgeRoad(graph, stretch.edge);
      const segmentId = graph.edgeSegment[stretch.edge] === NO_SEGMENT ? null : graph.edgeSegment[stretch.edge];
      const level = getTrafficLevel(speed);
      const parallelRoad = stretch.carriageway && PARALLEL_ROADS[stretch.carriageway];
      const last = spans.at(-1);
      const continuesLast =
        last?.segmentId === segmentId &&
        last.level === level &&
        last.speedLimitKmh === speedLimitKmh &&
        last.isTunnel === isTunnel &&
        last.parallelRoad === parallelRoad &&
        stretches[index - 1].legIndex === stretch.legIndex;
      endM += stretch.lengthM;
      if (continuesLast) {
        last.endM = Math.round(endM);
        last.durationS += durationS;
      } else {
        spans.push({ endM: Math.round(endM), level, durationS, segmentId, speedLimitKmh, isTunnel, parallelRoad });
      }
    });
    for (const span of spans) span.durationS = round(span.durationS, 1);
    return spans;
  }

  private listIncidents({ observations }: SpeedModel, edge: number): Incident[] {
    const segmentId = this.graph.edgeSegment[edge];
    const { incidentsByEdge, incidentsBySegment } = observations;
    return (segmentId === NO_SEGMENT ? incidentsByEdge.get(edge) : incidentsBySegment.get(segmentId)) ?? NO_INCIDENTS;
  }

  /** False when no report or measurement applies to the path, which therefore has typical speeds. */
  private isObserved(speedModel: SpeedModel): boolean {
    const { liveSpeedsBySegment } = speedModel.observations;
    return this.stretches.some(
      ({ edge }) =>
        liveSpeedsBySegment.has(this.graph.edgeSegment[edge]) || this.listIncidents(speedModel, edge).length > 0,
    );
  }

  private findWorstIncident(speedModel: SpeedModel): RouteIncident | undefined {
    let worst: RouteIncident | undefined;
    for (const { stretch, timeMs } of this.listTraversals(speedModel)) {
      for (const { type, isConfirmed, expiresAtMs } of this.listIncidents(speedModel, stretch.edge)) {
        const roadName = getRoadName(getEdgeRoad(this.graph, stretch.edge))?.label ?? null;
        const incident = { type, isConfirmed, roadName };
        if (expiresAtMs > timeMs && (!worst || getSeverity(incident) > getSeverity(worst))) worst = incident;
      }
    }
    return worst;
  }

  private hasRecentMeasurement(speedModel: SpeedModel): boolean {
    return this.stretches.some(({ edge }) => {
      const { source, isForecast } = speedModel.getEdgeSpeed(this.graph, edge);
      return source === 'live' && !isForecast;
    });
  }

  private driveStretches(departureModel: SpeedModel): Traversal[] {
    let speedModel = departureModel;
    let modelOffsetS = 0;
    let elapsedS = 0;
    let legIndex = 0;
    return this.stretches.map((stretch) => {
      if (stretch.legIndex > legIndex) elapsedS += this.staysS[legIndex++] ?? 0;
      if (elapsedS > modelOffsetS + FORECAST_STEP_S / 2) {
        modelOffsetS = Math.round(elapsedS / FORECAST_STEP_S) * FORECAST_STEP_S;
        speedModel = departureModel.getModelAt(departureModel.timeMs + modelOffsetS * SECOND_MS);
      }
      const speed = speedModel.getEdgeSpeed(this.graph, stretch.edge);
      const durationS = getRoadDurationS(speed, stretch.lengthM, stretch.turnDurationS);
      elapsedS += durationS;
      return { stretch, speed, durationS, timeMs: speedModel.timeMs };
    });
  }
}

export function mergeLevelSpans(spans: LevelSpan[]): LevelSpan[] {
  return spans
    .filter(({ level }, index) => level !== spans[index + 1]?.level)
    .map(({ endM, level }) => ({ endM, level }));
}
