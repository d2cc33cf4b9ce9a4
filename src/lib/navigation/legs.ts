import type { Instruction } from '@darbak/core/api/instructions';
import { routeSchema, type Route, type RouteLeg, type RouteSpan } from '@darbak/core/api/route';
import { spellDigits } from '@darbak/core/arabic-numbers';
import { phraseArrival } from '@darbak/core/arrival-text';
import { getDistanceM, type LatLng } from '@darbak/core/geo';
import { createPath, findFloorIndex, type Path } from '@darbak/core/path';
import { decodePolyline, encodePolyline } from '@darbak/core/polyline';
import { minBy, range, sumBy } from 'es-toolkit';
import { z } from 'zod';

export const legSchema = routeSchema
  .pick({
    polyline: true,
    lengthM: true,
    durationS: true,
    instructions: true,
    spans: true,
    destinationGapM: true,
    datasetVersion: true,
  })
  .extend({
    /** True when it leads through a stop that has been removed. */
    isIndirect: z.boolean().optional(),
  });
/** The route to one stop or to the destination. Its offsets are from its own start. */
export type Leg = z.infer<typeof legSchema>;

/** The polyline is rounded, so a leg's length along it differs from `lengthM` by less than this. */
const MAX_LENGTH_ERROR_M = 200;
const GAP_ERROR_WEIGHT = 5;

function shiftInstructions(instructions: Instruction[], shiftM: number): Instruction[] {
  return instructions.map((instruction) => ({
    ...instruction,
    offsetM: instruction.offsetM + shiftM,
    roadNameChanges: instruction.roadNameChanges.map((change) => ({ ...change, offsetM: change.offsetM + shiftM })),
  }));
}

function shiftSpans(spans: RouteSpan[], shiftM: number): RouteSpan[] {
  return spans.map((span) => ({ ...span, endM: span.endM + shiftM }));
}

/** Returns the index of the point of `path` that best fits both the leg's length and its gap to `stop`. */
function findEndIndex({ points, offsetsM }: Path, startIndex: number, leg: RouteLeg, stop: LatLng): number {
  const expectedM = offsetsM[startIndex] + leg.lengthM;
  const firstIndex = Math.max(startIndex, findFloorIndex(offsetsM, expectedM - MAX_LENGTH_ERROR_M));
  const lastIndex = findFloorIndex(offsetsM, expectedM + MAX_LENGTH_ERROR_M);
  const getErrorM = (index: number): number =>
    Math.abs(offsetsM[index] - expectedM) +
    GAP_ERROR_WEIGHT * Math.abs(getDistanceM(points[index], stop) - (leg.stopGapM ?? 0));
  return minBy(range(firstIndex, lastIndex + 1), getErrorM) ?? startIndex;
}

/** `stopPoints[index]` is the point that was requested for the end of `route.legs[index]`. */
export function splitIntoLegs(route: Route, stopPoints: LatLng[]): Leg[] {
  const { legs, instructions, datasetVersion } = route;
  if (legs.length === 1) return [route];
  const path = createPath(decodePolyline(route.polyline));
  const departureIndexes = instructions.flatMap(({ type }, index) => (type === 'depart' ? index : []));

  let endIndex = 0;
  return legs.map((leg, index) => {
    const startIndex = endIndex;
    const isLast = index === legs.length - 1;
    endIndex = isLast ? path.points.length - 1 : findEndIndex(path, startIndex, leg, stopPoints[index]);
    const startM = sumBy(legs.slice(0, index), ({ lengthM }) => lengthM);
    const spans = shiftSpans(route.spans, -startM).filter(({ endM }) => endM > 0 && endM <= leg.lengthM);
    return {
      polyline: encodePolyline(path.points.slice(startIndex, endIndex + 1)),
      lengthM: leg.lengthM,
      durationS: leg.durationS,
      instructions: shiftInstructions(
        instructions.slice(departureIndexes[index], departureIndexes[index + 1]),
        -startM,
      ),
      spans: spans.length > 0 ? spans : [{ ...route.spans[0], endM: 0, durationS: 0, segmentId: null }],
      destinationGapM: leg.stopGapM ?? route.destinationGapM,
      datasetVersion,
    };
  });
}

/** Returns one leg that drives through the stop between `first` and `second`. */
export function joinLegs(first: Leg, second: Leg): Leg {
  return {
    ...second,
    isIndirect: true,
    polyline: encodePolyline([first, second].flatMap(({ polyline }) => decodePolyline(polyline))),
    lengthM: first.lengthM + second.lengthM,
    durationS: first.durationS + second.durationS,
    instructions: [...first.instructions.slice(0, -1), ...shiftInstructions(second.instructions, first.lengthM)],
    // The two legs can come from different datasets, so only the segment ids of `second` are kept.
    spans: [...first.spans.map((span) => ({ ...span, segmentId: null })), ...shiftSpans(second.spans, first.lengthM)],
  };
}

/** Returns a leg without length at the end of `leg`. */
export function createEmptyLeg({ polyline, instructions, spans, destinationGapM, datasetVersion }: Leg): Leg {
  const end = decodePolyline(polyline).at(-1)!;
  const arrival = { ...instructions[instructions.length - 1], offsetM: 0, roadNameChanges: [] };
  return {
    polyline: encodePolyline([end, end]),
    lengthM: 0,
    durationS: 0,
    instructions: [{ ...arrival, type: 'depart' }, arrival],
    spans: [{ ...spans[0], endM: 0, durationS: 0, segmentId: null }],
    destinationGapM,
    datasetVersion,
  };
}

/** The server numbers the stops of each request from 1, so the last instruction is rewritten for `stopName`. */
export function setStopInstruction(leg: Leg, stopName: string): Leg {
  const arrival = leg.instructions[leg.instructions.length - 1];
  const text = phraseArrival(stopName, arrival.modifier, leg.destinationGapM);
  const instruction: Instruction = { ...arrival, type: 'stop', text, spokenText: spellDigits(text) };
  return { ...leg, instructions: [...leg.instructions.slice(0, -1), instruction] };
}
