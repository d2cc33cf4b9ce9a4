import type { RegionId } from '@darbak/core/cities';
import { getTravelTimeS } from '@darbak/core/speed';
import { floorToMinute } from '@darbak/core/time';
import type { SegmentSpeed, SpeedSource } from '@darbak/core/traffic-level';
import { clamp } from 'es-toolkit';
import type { Dataset } from '../dataset/dataset';
import { getEdgeRoad, NO_SEGMENT, type RoadGraph } from '../dataset/road-graph';
import type { SegmentTable } from '../dataset/segment-table';
import { interpolateValues } from '../interpolate';
import { getDeviationWeight, getLiveWeight } from './forecast';
import { getIncidentEffect, type IncidentEffect } from './incident-effect';
import { NO_OBSERVATIONS, type LiveSpeed, type Observations } from './observations';
import { TypicalSpeeds } from './typical-speeds';

/** `currentSpeed` decides the level, and leaves out ordinary waits at junctions. Durations use `getRoadDurationS`. */
export interface RoadSpeed extends SegmentSpeed {
  source: SpeedSource;
  /** True when `source` is `live`, but the measurements are older than `LIVE_MAX_AGE_MS` at the model's time. */
  isForecast: boolean;
  hasUnconfirmedClosure: boolean;
  /** The factor on the road's free-flow travel time, at least 1. It excludes the graph's turn durations. */
  slowdown: number;
  /** The factor on the durations of the turns that leave the road's edges: below 1 where cars measured less. */
  turnFactor: number;
}

const MIN_SPEED_KMH = 3;
/** A forecast that is within this share of the typical speed is labelled typical. */
const MIN_LABELLED_DEVIATION = 0.1;

/** `turnDurationS` is the graph's duration of the turns that leave the edges, since a car waits before a junction. */
export function getRoadDurationS(speed: RoadSpeed, lengthM: number, turnDurationS: number): number {
  return getTravelTimeS(lengthM, speed.freeFlowSpeed) * speed.slowdown + turnDurationS * speed.turnFactor;
}

/** The time that congestion adds. Ordinary waits at signals are no part of it, because empty roads have them too. */
export function getRoadDelayS(speed: RoadSpeed, lengthM: number): number {
  return getTravelTimeS(lengthM, speed.currentSpeed) - getTravelTimeS(lengthM, speed.freeFlowSpeed);
}

function createRoadSpeed(freeFlowSpeed: number, speedKmh: number, effect: IncidentEffect): RoadSpeed {
  const currentSpeed = clamp(Math.round(speedKmh), MIN_SPEED_KMH, freeFlowSpeed);
  return {
    currentSpeed,
    freeFlowSpeed,
    closed: effect.closed,
    source: effect.closed || effect.speedFactor < 1 ? 'reported' : 'typical',
    isForecast: false,
    hasUnconfirmedClosure: effect.hasUnconfirmedClosure,
    slowdown: freeFlowSpeed / currentSpeed,
    turnFactor: 1,
  };
}

/** The speed of every road of one region at one time. The map, routes, favourites and smart alerts all read it. */
export class SpeedModel {
  /** The factor on the travel time of a street that has neither a traffic segment nor an incident. */
  readonly localSlowdown: number;
  private readonly typicalSpeeds: TypicalSpeeds;
  private typicalModel: SpeedModel | undefined;

  constructor(
    readonly segments: SegmentTable,
    readonly observations: Observations,
    private readonly region: RegionId,
    readonly timeMs: number,
    private readonly modelsByMinute = new Map<number, SpeedModel>(),
  ) {
    this.typicalSpeeds = new TypicalSpeeds(segments, region, timeMs, observations.profiles);
    this.localSlowdown = this.typicalSpeeds.localSlowdown;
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
  getTypicalModel(): SpeedModel {
    const { segments, observations, region, timeMs } = this;
    const { profiles } = observations;
    this.typicalModel ??= new SpeedModel(segments, { ...NO_OBSERVATIONS, profiles }, region, timeMs);
    return this.typicalModel;
  }

  getSegmentSpeed(segmentId: number): RoadSpeed {
    const { segments, observations, typicalSpeeds } = this;
    const index = segmentId - segments.firstSegmentId;
    const effect = getIncidentEffect(observations.incidentsBySegment.get(segmentId), this.timeMs);
    const liveSpeed = observations.liveSpeedsBySegment.get(segmentId);
    if (liveSpeed && !effect.closed) return this.getForecastSpeed(index, liveSpeed, effect);

    const speedKmh = typicalSpeeds.getSpeedKmh(index) * effect.speedFactor;
    const speed = createRoadSpeed(segments.freeFlowKmh[index], speedKmh, effect);
    return this.addExtraWait(speed, index, typicalSpeeds.getExtraWaitS(index));
  }

  getEdgeSpeed(graph: RoadGraph, edge: number): RoadSpeed {
    if (graph.edgeSegment[edge] !== NO_SEGMENT) return this.getSegmentSpeed(graph.edgeSegment[edge]);
    const { freeFlowKmh } = getEdgeRoad(graph, edge);
    const effect = getIncidentEffect(this.observations.incidentsByEdge.get(edge), this.timeMs);
    return createRoadSpeed(freeFlowKmh, (freeFlowKmh / this.localSlowdown) * effect.speedFactor, effect);
  }

  /** Applies what is left of the deviation from the typical traffic at the time of the measurement. */
  private getForecastSpeed(index: number, liveSpeed: LiveSpeed, effect: IncidentEffect): RoadSpeed {
    const ageMs = Math.max(0, this.timeMs - liveSpeed.corroboratedAtMs);
    const baseline = this.getModelAt(this.timeMs - ageMs).typicalSpeeds;
    const deviationWeight = getDeviationWeight(ageMs);
    const speedRatio = (Math.max(MIN_SPEED_KMH, liveSpeed.speedKmh) / baseline.getSpeedKmh(index)) ** deviationWeight;
    const liveWeight = getLiveWeight(ageMs);
    const isReportSlower = effect.speedFactor < Math.min(1, speedRatio);
    const speedFactor = isReportSlower ? interpolateValues(effect.speedFactor, speedRatio, liveWeight) : speedRatio;

    const speedKmh = this.typicalSpeeds.getSpeedKmh(index) * speedFactor;
    const speed = createRoadSpeed(this.segments.freeFlowKmh[index], speedKmh, effect);
    speed.isForecast = liveWeight === 0 && !isReportSlower && Math.abs(speedRatio - 1) > MIN_LABELLED_DEVIATION;
    if (liveWeight > 0 || speed.isForecast) speed.source = 'live';

    const baselineWaitS = baseline.getExtraWaitS(index);
    const waitDeviationS = (liveSpeed.extraWaitS ?? baselineWaitS) - baselineWaitS;
    return this.addExtraWait(speed, index, this.typicalSpeeds.getExtraWaitS(index) + waitDeviationS * deviationWeight);
  }

  /** Counts a junction's delay once: only the wait beyond the graph's turn durations is added to them. */
  private addExtraWait(speed: RoadSpeed, index: number, extraWaitS: number): RoadSpeed {
    const { lengthM, turnDurationS } = this.segments;
    if (extraWaitS > 0) speed.slowdown += extraWaitS / getTravelTimeS(lengthM[index], speed.freeFlowSpeed);
    if (extraWaitS < 0) speed.turnFactor = Math.max(0, 1 + extraWaitS / turnDurationS[index]);
    return speed;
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
