import type { RegionId } from '@darbak/core/cities';
import { getTravelTimeS } from '@darbak/core/speed';
import { floorToMinute, MINUTE_MS } from '@darbak/core/time';
import type { SegmentSpeed, SpeedSource } from '@darbak/core/traffic-level';
import { clamp, once } from 'es-toolkit';
import type { Dataset } from '../dataset/dataset';
import { getEdgeRoad, NO_SEGMENT, type RoadGraph } from '../dataset/road-graph';
import type { SegmentTable } from '../dataset/segment-table';
import { interpolateValues } from '../interpolate';
import { NO_OBSERVATIONS, type Incident, type LiveSpeed, type Observations } from './observations';
import {
  getSlowdown,
  getTypicalCongestion,
  getUsualCongestion,
  LOCAL_STREET_LOAD,
  type Congestion,
} from './typical-congestion';

export interface RoadSpeed extends SegmentSpeed {
  source: SpeedSource;
  hasUnconfirmedClosure: boolean;
  /** The factor on the road's free-flow travel time, at least 1. It excludes the graph's turn durations. */
  slowdown: number;
  /** The factor on the durations of the turns that leave the road's edges: below 1 where cars measured less. */
  turnFactor: number;
}

/** `turnDurationS` is the graph's duration of the turns that leave the edges, since a car waits before a junction. */
export function getRoadDurationS(speed: RoadSpeed, lengthM: number, turnDurationS: number): number {
  return getTravelTimeS(lengthM, speed.freeFlowSpeed) * speed.slowdown + turnDurationS * speed.turnFactor;
}

/** The time that congestion adds. Ordinary waits at signals are no part of it, because empty roads have them too. */
export function getRoadDelayS(speed: RoadSpeed, lengthM: number): number {
  return getTravelTimeS(lengthM, speed.currentSpeed) - getTravelTimeS(lengthM, speed.freeFlowSpeed);
}

/** A live speed counts in full until the first age, then fades into the typical speed until the second. */
const LIVE_FULL_WEIGHT_AGE_MS = 5 * MINUTE_MS;
export const LIVE_MAX_AGE_MS = 15 * MINUTE_MS;
/** The share of its speed that a road keeps when a report is new. It recovers steadily until the report expires. */
const INCIDENT_SPEED_FACTORS = { accident: 0.3, jam: 0.35 };
const MIN_SPEED_KMH = 3;

function getLiveWeight({ corroboratedAtMs }: LiveSpeed, timeMs: number): number {
  return clamp((LIVE_MAX_AGE_MS - (timeMs - corroboratedAtMs)) / (LIVE_MAX_AGE_MS - LIVE_FULL_WEIGHT_AGE_MS), 0, 1);
}

function getIncidentSpeedFactor({ type, createdAtMs, expiresAtMs }: Incident, timeMs: number): number {
  if (type === 'closure') return 1;
  const elapsedFraction = Math.max(0, (timeMs - createdAtMs) / (expiresAtMs - createdAtMs));
  return interpolateValues(INCIDENT_SPEED_FACTORS[type], 1, elapsedFraction);
}

function applyIncidents(speed: RoadSpeed, incidents: Incident[], timeMs: number): RoadSpeed {
  const activeIncidents = incidents.filter(({ expiresAtMs }) => expiresAtMs > timeMs);
  const closures = activeIncidents.filter(({ type }) => type === 'closure');
  const closed = closures.some(({ isConfirmed }) => isConfirmed);
  const speedFactor = Math.min(1, ...activeIncidents.map((incident) => getIncidentSpeedFactor(incident, timeMs)));
  return {
    ...speed,
    currentSpeed: speed.currentSpeed * speedFactor,
    slowdown: speed.slowdown / speedFactor,
    closed,
    source: closed || speedFactor < 1 ? 'reported' : speed.source,
    hasUnconfirmedClosure: closures.length > 0 && !closed,
  };
}

/** The speed of every road of one region at one time. The map, routes, favourites and smart alerts all read it. */
export class SpeedModel {
  /** The factor on the travel time of a street that has neither a traffic segment nor an incident. */
  readonly localSlowdown: number;

  constructor(
    readonly segments: SegmentTable,
    readonly observations: Observations,
    private readonly region: RegionId,
    readonly timeMs: number,
    private readonly modelsByMinute = new Map<number, SpeedModel>(),
    private readonly congestion: Congestion = getTypicalCongestion(region, timeMs),
  ) {
    this.localSlowdown = getSlowdown(congestion, LOCAL_STREET_LOAD, LOCAL_STREET_LOAD);
  }

  /** Returns the forecast from the same observations for the minute of `timeMs`. Each minute is created once. */
  getModelAt(timeMs: number): SpeedModel {
    const minuteMs = floorToMinute(timeMs);
    let model = this.modelsByMinute.get(minuteMs);
    if (!model) {
      model = new SpeedModel(this.segments, this.observations, this.region, minuteMs, this.modelsByMinute);
      this.modelsByMinute.set(minuteMs, model);
    }
    return model;
  }

  /** Returns the model of the same time without reports and live speeds. It keeps the learned typical speeds. */
  readonly getTypicalModel = once(
    (): SpeedModel => new SpeedModel(this.segments, NO_OBSERVATIONS, this.region, this.timeMs),
  );

  /** Returns every segment's `slowdown`, indexed by `segmentId - segments.firstSegmentId`. */
  listSegmentSlowdowns(): Float32Array {
    return this.segments.lat.map((_, index) => this.getSegmentSpeed(this.segments.firstSegmentId + index).slowdown);
  }

  /** Measurements take precedence over reports, except over a confirmed closure. */
  getSegmentSpeed(segmentId: number): RoadSpeed {
    const { segments, observations } = this;
    const index = segmentId - segments.firstSegmentId;
    const slowdown = getSlowdown(this.congestion, segments.morningLoad[index], segments.eveningLoad[index]);
    const incidents = observations.incidentsBySegment.get(segmentId);
    const speed = this.getReportedSpeed(segments.freeFlowKmh[index], slowdown, incidents);

    const liveSpeed = observations.liveSpeedsBySegment.get(segmentId);
    const liveWeight = liveSpeed && !speed.closed ? getLiveWeight(liveSpeed, this.timeMs) : 0;
    if (liveSpeed && liveWeight > 0) {
      speed.currentSpeed = interpolateValues(speed.currentSpeed, liveSpeed.speedKmh, liveWeight);
      speed.source = 'live';
    }
    speed.currentSpeed = clamp(Math.round(speed.currentSpeed), MIN_SPEED_KMH, speed.freeFlowSpeed);
    speed.slowdown = speed.freeFlowSpeed / speed.currentSpeed;
    return speed;
  }

  getEdgeSpeed(graph: RoadGraph, edge: number): RoadSpeed {
    if (graph.edgeSegment[edge] !== NO_SEGMENT) return this.getSegmentSpeed(graph.edgeSegment[edge]);
    const incidents = this.observations.incidentsByEdge.get(edge);
    return this.getReportedSpeed(getEdgeRoad(graph, edge).freeFlowKmh, this.localSlowdown, incidents);
  }

  private getReportedSpeed(freeFlowSpeed: number, slowdown: number, incidents: Incident[] | undefined): RoadSpeed {
    const typicalSpeed: RoadSpeed = {
      currentSpeed: freeFlowSpeed / slowdown,
      freeFlowSpeed,
      slowdown,
      turnFactor: 1,
      closed: false,
      source: 'typical',
      hasUnconfirmedClosure: false,
    };
    return incidents ? applyIncidents(typicalSpeed, incidents, this.timeMs) : typicalSpeed;
  }
}

export function createSpeedModel(
  dataset: Dataset,
  region: RegionId,
  timeMs: number,
  observations: Observations = NO_OBSERVATIONS,
): SpeedModel {
  return new SpeedModel(dataset.getSegments(region), observations, region, timeMs);
}

export function createUsualSpeedModel(dataset: Dataset, region: RegionId): SpeedModel {
  return new SpeedModel(dataset.getSegments(region), NO_OBSERVATIONS, region, 0, new Map(), getUsualCongestion(region));
}
