import { SECOND_MS } from '@darbak/core/time';
import type { Guidance } from './guidance';
import type { RouteMatch } from './route-matching';

/** Outside a mapped tunnel, progress is estimated only for as long as an underpass takes. */
const MAX_UNDERPASS_DURATION_S = 12;
/** A phone may not regain its signal between two tunnels that are this close. */
const MAX_TUNNEL_GAP_M = 500;
/** After this time, a car that has slowed down may be far behind the estimate. */
const MAX_RELIABLE_DURATION_S = 5;

/** Returns the offset that lies an underpass's length beyond `startM`, or beyond the tunnels that follow it. */
function getTunnelLimitM({ tunnels }: Guidance, startM: number, speedMps: number): number {
  const allowanceM = speedMps * MAX_UNDERPASS_DURATION_S;
  let endM = startM;
  let maxGapM = allowanceM;
  for (const tunnel of tunnels) {
    if (tunnel.endM < startM || tunnel.startM > endM + maxGapM) continue;
    endM = tunnel.endM;
    maxGapM = Math.max(allowanceM, MAX_TUNNEL_GAP_M);
  }
  return endM + allowanceM;
}

/** Returns the index of the first maneuver that only a location can confirm. A merge needs no decision. */
export function findUnconfirmedIndex(
  { instructions, instructionEndsM }: Guidance,
  { offsetM, speedMps }: RouteMatch,
): number {
  const reliableM = offsetM + (speedMps ?? 0) * MAX_RELIABLE_DURATION_S;
  return instructions.findIndex(
    ({ type }, index) => index === instructions.length - 1 || (instructionEndsM[index] > reliableM && type !== 'merge'),
  );
}

/** Extrapolates `match` to `nowMs` at its speed, up to the first maneuver that only a location can confirm. */
export function estimateOffsetM(guidance: Guidance, match: RouteMatch, nowMs: number): number {
  const speedMps = match.speedMps ?? 0;
  return Math.min(
    match.offsetM + (speedMps * (nowMs - match.timeMs)) / SECOND_MS,
    getTunnelLimitM(guidance, match.offsetM, speedMps),
    Math.max(match.offsetM, guidance.instructionOffsetsM[findUnconfirmedIndex(guidance, match)]),
  );
}
