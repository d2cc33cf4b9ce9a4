import { migrateInstructionV1, type Instruction } from '@darbak/core/api/instructions';
import type { LatLng } from '@darbak/core/geo';
import { createPath } from '@darbak/core/path';
import { encodePolyline } from '@darbak/core/polyline';
import { SECOND_MS } from '@darbak/core/time';
import { z } from 'zod';
import { createGuidance, type Guidance, type GuidedRoute } from '@/lib/navigation/guidance';
import type { NavigationEvent, NavigationUpdate } from '@/lib/navigation/navigation-state';
import { applyLocation, applyTick, createNavigationState, TICK_INTERVAL_MS } from '@/lib/navigation/state-machine';
import { parseJsonFile, pointSchema } from './json-file';

/** A speed that is missing, null or negative is unknown. */
const fixSchema = z
  .tuple([z.number(), z.number(), z.number(), z.number().nullish()])
  .transform(([timeS, lat, lng, speedMps]) => ({
    timeS,
    lat,
    lng,
    speedMps: typeof speedMps === 'number' && speedMps >= 0 ? speedMps : null,
  }));

const driveSchema = z.object({
  points: z.array(pointSchema).min(2),
  fixes: z.array(fixSchema).min(1),
  maneuverOffsetsM: z
    .array(z.number().min(0))
    .refine(
      (offsetsM) => offsetsM.every((offsetM, index) => offsetM >= (offsetsM[index - 1] ?? 0)),
      'must be in ascending order',
    )
    .default([]),
});
export type Drive = z.infer<typeof driveSchema>;

interface DriveReplay {
  rerouteTimesS: number[];
  arrivalTimeS: number | null;
  /** When guidance first moved past each of `maneuverOffsetsM`, or null when it never did. */
  maneuverTimesS: (number | null)[];
}

type TimedEvent = NavigationEvent & { timeS: number };

/** Drive files give no accuracy, so every location counts as usable. */
const ASSUMED_ACCURACY_M = 10;
/** The route has no tunnel, so later ticks in a gap between locations change nothing. */
const MAX_TICKED_GAP_MS = 60 * SECOND_MS;

export function parseDrive(text: string): Drive {
  return parseJsonFile(driveSchema, text);
}

/** Returns a route along `points` without traffic, with a turn at each of `maneuverOffsetsM`. */
export function createPlainRoute(points: LatLng[], maneuverOffsetsM: number[] = []): GuidedRoute {
  const { lengthM } = createPath(points);
  const offsetsM = [0, ...maneuverOffsetsM.map((offsetM) => Math.min(offsetM, lengthM)), lengthM];
  function createInstruction(maneuver: Instruction['maneuver'], index: number): Instruction {
    const offsetM = offsetsM[index];
    return migrateInstructionV1({
      maneuver,
      text: '',
      spokenText: '',
      offsetM,
      distanceM: (offsetsM[index + 1] ?? lengthM) - offsetM,
    });
  }
  return {
    polyline: encodePolyline(points),
    lengthM,
    instructions: (['depart', ...maneuverOffsetsM.map(() => 'turn-left' as const), 'arrive'] as const).map(
      createInstruction,
    ),
    spans: [{ endM: lengthM, level: 'green', durationS: 0, segmentId: null, speedLimitKmh: null, isTunnel: false }],
  };
}

/** Applies each location, and the ticks between locations, as the navigation session does. */
function listEvents(guidance: Guidance, fixes: Drive['fixes']): TimedEvent[] {
  const events: TimedEvent[] = [];
  let state = createNavigationState(guidance, 0);
  function recordUpdate(update: NavigationUpdate, timeS: number): void {
    state = update.state;
    events.push(...update.events.map((event) => ({ ...event, timeS })));
  }

  let monotonicMs = 0;
  let previousTimeS = fixes[0].timeS;
  for (const { timeS, ...fix } of fixes) {
    // A time that goes back says nothing about the interval, so the usual one is assumed.
    const gapMs = timeS < previousTimeS ? TICK_INTERVAL_MS : Math.round((timeS - previousTimeS) * SECOND_MS);
    for (let tickMs = TICK_INTERVAL_MS; tickMs < Math.min(gapMs, MAX_TICKED_GAP_MS); tickMs += TICK_INTERVAL_MS) {
      recordUpdate(applyTick(guidance, state, monotonicMs + tickMs), previousTimeS + tickMs / SECOND_MS);
    }
    monotonicMs += gapMs;
    previousTimeS = timeS;
    recordUpdate(
      applyLocation(guidance, state, { ...fix, timeMs: monotonicMs, accuracyM: ASSUMED_ACCURACY_M, headingDeg: null }),
      timeS,
    );
  }
  return events;
}

export function replayDrive({ points, fixes, maneuverOffsetsM }: Drive): DriveReplay {
  const events = listEvents(createGuidance(createPlainRoute(points, maneuverOffsetsM)), fixes);
  const passEvents = events.filter((event) => event.type === 'maneuverPassed');
  return {
    rerouteTimesS: events.filter(({ type }) => type === 'offRoute').map(({ timeS }) => timeS),
    arrivalTimeS: events.find(({ type }) => type === 'arrived')?.timeS ?? null,
    maneuverTimesS: maneuverOffsetsM.map(
      (_, index) => passEvents.find(({ instructionIndex }) => instructionIndex === index + 1)?.timeS ?? null,
    ),
  };
}
