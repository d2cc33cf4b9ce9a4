import { CITIES, findCity, type RegionId } from '@darbak/core/cities';
import type { LatLng } from '@darbak/core/geo';
import { encodePolyline } from '@darbak/core/polyline';
import { SECOND_MS } from '@darbak/core/time';
import { getTrafficLevel, type RouteStatus, type TrafficLevel } from '@darbak/core/traffic-level';
import { compact, sortBy, uniq } from 'es-toolkit';
import { createGuidance, type Guidance } from '@/lib/navigation/guidance';
import type { Dataset } from '@functions/dataset/dataset';
import { snapToRoad } from '@functions/dataset/snapping';
import { applyUploads, type LiveTraffic } from '@functions/live-speeds/live-traffic';
import { filterPlausibleSamples } from '@functions/live-speeds/plausibility';
import { evaluatePolyline } from '@functions/routing/evaluate-polyline';
import { matchPolyline } from '@functions/routing/match-polyline';
import { PathEvaluator } from '@functions/routing/path-conditions';
import { createRegionState, type RegionState } from '@functions/routing/region-state';
import { NO_OBSERVATIONS } from '@functions/speed-model/observations';
import { TypicalSpeeds } from '@functions/speed-model/typical-speeds';
import type { Fleet } from './fleet-file';
import { listProbeBatches } from './fleet-probe';
import { createPlainRoute } from './replay-drive';

/** A trip or a checkpoint that is not on the dataset's roads has null, or the status `unknown`. */
export interface FleetReplay {
  durationsS: (number | null)[];
  statuses: RouteStatus[];
  levels: (TrafficLevel | null)[];
}

interface ReplayEvent {
  timeMs: number;
  run(): void | Promise<void>;
}

const ASSUMED_ACCURACY_M = 10;
const MAX_CHECKPOINT_DISTANCE_M = 50;

function getFleetRegion({ probes, trips, checkpoints }: Fleet): RegionId {
  const points = [...[...probes, ...trips].flatMap((car) => car.points), ...checkpoints];
  const regions = uniq(compact(points.map((point) => findCity(point))).map((city) => CITIES[city].region));
  if (regions.length === 1) return regions[0];
  throw new Error(`The [lat, lng] points must lie in one supported region, but lie in ${regions.length}.`);
}

function createProbeGuidance({ graph, speedModel }: RegionState, points: LatLng[]): Guidance | null {
  const legs = matchPolyline(graph, points);
  if (!legs) return null;
  const spans = new PathEvaluator(graph, legs).listSpans(speedModel);
  return createGuidance({ ...createPlainRoute(points), spans });
}

/** Runs each probe through the phone's navigation and sampler, and each upload, `latencyMs` later, through the server. */
export async function replayFleet(dataset: Dataset, fleet: Fleet, latencyMs = 0): Promise<FleetReplay> {
  const region = getFleetRegion(fleet);
  const segments = dataset.getSegments(region);
  const traffic: LiveTraffic = { history: new Map(), liveSpeeds: new Map() };
  const replay: FleetReplay = { durationsS: [], statuses: [], levels: [] };
  const getTimeMs = (timeS: number): number => Date.parse(fleet.startsAt) + timeS * SECOND_MS;
  const getState = (timeS: number): RegionState =>
    createRegionState(dataset, region, getTimeMs(timeS), {
      ...NO_OBSERVATIONS,
      liveSpeedsBySegment: traffic.liveSpeeds,
    });

  const uploads = fleet.probes.flatMap(({ points, fixes }, index): ReplayEvent[] => {
    const guidance = createProbeGuidance(getState(0), points);
    if (!guidance || fixes.length === 0) return [];
    const contributor = { identityHash: String(index), addressHash: String(index) };
    const locations = fixes.map((fix) => ({ ...fix, timeMs: getTimeMs(fix.timeS), accuracyM: ASSUMED_ACCURACY_M }));
    return listProbeBatches(guidance, locations).map(({ sentAtMs, samples }) => ({
      timeMs: sentAtMs + latencyMs,
      run() {
        const upload = { contributor, samples: filterPlausibleSamples(segments, samples, sentAtMs) };
        applyUploads(traffic, [upload], new TypicalSpeeds(segments, region, sentAtMs, new Map()), sentAtMs);
      },
    }));
  });

  const trips = fleet.trips.map(({ departS, points }, index): ReplayEvent => ({
    timeMs: getTimeMs(departS),
    async run() {
      const evaluation = await evaluatePolyline(encodePolyline(points), async () => getState(departS));
      replay.statuses[index] = evaluation.status;
      replay.durationsS[index] = evaluation.status === 'unknown' ? null : evaluation.durationS;
    },
  }));

  const checkpoints = fleet.checkpoints.map((checkpoint, index): ReplayEvent => ({
    timeMs: getTimeMs(checkpoint.timeS),
    run() {
      const { graph, speedModel } = getState(checkpoint.timeS);
      const [position] = snapToRoad(graph, checkpoint, MAX_CHECKPOINT_DISTANCE_M, checkpoint.headingDeg);
      replay.levels[index] = position ? getTrafficLevel(speedModel.getEdgeSpeed(graph, position.edge)) : null;
    },
  }));

  // The sort is stable, so a query does not see an upload of its own millisecond.
  for (const event of sortBy([...trips, ...checkpoints, ...uploads], ['timeMs'])) await event.run();
  return replay;
}
