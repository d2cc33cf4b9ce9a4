import { migrateInstructionV1 } from '@darbak/core/api/instructions';
import type { LatLng } from '@darbak/core/geo';
import { createPath } from '@darbak/core/path';
import { encodePolyline } from '@darbak/core/polyline';
import { SECOND_MS } from '@darbak/core/time';
import { z } from 'zod';
import { createGuidance, type GuidedRoute } from '@/lib/navigation/guidance';
import { applyLocation, createNavigationState } from '@/lib/navigation/state-machine';

const driveSchema = z.object({
  points: z.array(z.tuple([z.number(), z.number()]).transform(([lat, lng]) => ({ lat, lng }))).min(2),
  fixes: z
    .array(z.tuple([z.number(), z.number(), z.number()]).transform(([timeS, lat, lng]) => ({ timeS, lat, lng })))
    .min(1),
});
export type Drive = z.infer<typeof driveSchema>;

/** Drive files give no accuracy, so every location counts as a good one. */
const ASSUMED_ACCURACY_M = 10;

export function parseDrive(text: string): Drive {
  const result = driveSchema.safeParse(JSON.parse(text));
  if (result.success) return result.data;
  throw new Error(`${result.error.issues[0].path.join('.')}: ${result.error.issues[0].message}`);
}

/** Returns a route along `points` that has no turns and no traffic. */
export function createPlainRoute(points: LatLng[]): GuidedRoute {
  const { lengthM } = createPath(points);
  return {
    polyline: encodePolyline(points),
    lengthM,
    instructions: [
      migrateInstructionV1({ maneuver: 'depart', text: '', spokenText: '', offsetM: 0, distanceM: lengthM }),
      migrateInstructionV1({ maneuver: 'arrive', text: '', spokenText: '', offsetM: lengthM, distanceM: 0 }),
    ],
    spans: [{ endM: lengthM, level: 'green', durationS: 0, segmentId: null, speedLimitKmh: null, isTunnel: false }],
  };
}

export function replayDrive({ points, fixes }: Drive): { rerouteTimesS: number[]; arrivalTimeS: number | null } {
  const guidance = createGuidance(createPlainRoute(points));
  let state = createNavigationState(guidance, fixes[0].timeS * SECOND_MS);
  const rerouteTimesS: number[] = [];
  for (const { timeS, lat, lng } of fixes) {
    const fix = {
      lat,
      lng,
      timeMs: timeS * SECOND_MS,
      accuracyM: ASSUMED_ACCURACY_M,
      speedMps: null,
      headingDeg: null,
    };
    const update = applyLocation(guidance, state, fix);
    state = update.state;
    if (update.events.some(({ type }) => type === 'offRoute')) rerouteTimesS.push(timeS);
    if (state.status === 'arrived') return { rerouteTimesS, arrivalTimeS: timeS };
  }
  return { rerouteTimesS, arrivalTimeS: null };
}
