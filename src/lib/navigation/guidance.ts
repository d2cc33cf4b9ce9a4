import type { Route, RouteSpan } from '@darbak/core/api/route';
import type { LatLng } from '@darbak/core/geo';
import { createPath, findFloorIndex, type Path } from '@darbak/core/path';
import { decodePolyline } from '@darbak/core/polyline';
import { listTunnels, mentionTunnel, type Tunnel } from './tunnels';

export type GuidedRoute = Pick<Route, 'polyline' | 'lengthM' | 'instructions' | 'spans'>;

/** A route prepared for lookups by distance, each of which takes logarithmic time. */
export interface Guidance extends Pick<Route, 'instructions' | 'spans'> {
  path: Path;
  destination: LatLng;
  instructionOffsetsM: number[];
  /** Where each maneuver is complete, such as a roundabout's exit. */
  instructionEndsM: number[];
  tunnels: Tunnel[];
  spanStartsM: number[];
  /** The duration of everything after each span. */
  laterDurationsS: number[];
}

function indexSpans(spans: RouteSpan[]): Pick<Guidance, 'spans' | 'spanStartsM' | 'laterDurationsS'> {
  const laterDurationsS = spans.map(() => 0);
  for (let index = spans.length - 2; index >= 0; index--) {
    laterDurationsS[index] = laterDurationsS[index + 1] + spans[index + 1].durationS;
  }
  return { spans, spanStartsM: spans.map((_, index) => spans[index - 1]?.endM ?? 0), laterDurationsS };
}

/** Stretches `spans` to run from `startM` to `endM`. */
function fitSpans(spans: RouteSpan[], startM: number, endM: number): RouteSpan[] {
  const scale = (endM - startM) / Math.max(1, spans[spans.length - 1].endM);
  return spans.map((span) => ({ ...span, endM: startM + span.endM * scale }));
}

export function createGuidance(route: GuidedRoute, destination?: LatLng): Guidance {
  const points = decodePolyline(route.polyline);
  const distinctPoints = points.filter(
    ({ lat, lng }, index) => lat !== points[index - 1]?.lat || lng !== points[index - 1]?.lng,
  );
  // A route whose ends snap to the same point has no length.
  const path = createPath(distinctPoints.length > 1 ? distinctPoints : [points[0], points[0]]);
  // The polyline is rounded, so its length differs a little from the route's.
  const scale = path.lengthM / Math.max(1, route.lengthM);
  const instructionOffsetsM = route.instructions.map(({ offsetM }) => offsetM * scale);
  const spans = fitSpans(route.spans, 0, path.lengthM);
  const tunnels = listTunnels(spans);
  return {
    path,
    destination: destination ?? points[points.length - 1],
    instructions: route.instructions.map((instruction, index) =>
      mentionTunnel(instruction, instructionOffsetsM[index], tunnels),
    ),
    instructionOffsetsM,
    instructionEndsM: route.instructions.map(({ offsetM, lengthM = 0 }) => (offsetM + lengthM) * scale),
    tunnels,
    ...indexSpans(spans),
  };
}

/** Replaces the traffic on the part of the route from `startM` with `spans`. */
export function updateRemainingSpans(guidance: Guidance, startM: number, spans: RouteSpan[]): Guidance {
  const travelledSpan: RouteSpan = { ...spans[0], endM: startM, durationS: 0, segmentId: null };
  return { ...guidance, ...indexSpans([travelledSpan, ...fitSpans(spans, startM, guidance.path.lengthM)]) };
}

export function getEndPoint({ path: { points } }: Guidance): LatLng {
  return points[points.length - 1];
}

export function getSpanAt(guidance: Guidance, offsetM: number): RouteSpan {
  return guidance.spans[findFloorIndex(guidance.spanStartsM, offsetM)];
}

export function hasTunnelBetween({ tunnels }: Guidance, startM: number, endM: number): boolean {
  return tunnels.some((tunnel) => tunnel.startM <= endM && tunnel.endM >= startM);
}

export function getRemainingDurationS({ spans, spanStartsM, laterDurationsS }: Guidance, offsetM: number): number {
  const index = findFloorIndex(spanStartsM, offsetM);
  const { endM, durationS } = spans[index];
  return (durationS * Math.max(0, endM - offsetM)) / Math.max(1, endM - spanStartsM[index]) + laterDurationsS[index];
}

/** Returns the index of the first maneuver that is not complete at `offsetM`. */
export function getNextInstructionIndex({ instructionEndsM }: Guidance, offsetM: number): number {
  return Math.min(findFloorIndex(instructionEndsM, offsetM) + 1, instructionEndsM.length - 1);
}

/** Returns the distance to the start of the maneuver at `index`, or to its end once it has begun. */
export function getManeuverDistanceM(guidance: Guidance, index: number, offsetM: number): number {
  const distanceM = guidance.instructionOffsetsM[index] - offsetM;
  return distanceM >= 0 ? distanceM : Math.max(0, guidance.instructionEndsM[index] - offsetM);
}
