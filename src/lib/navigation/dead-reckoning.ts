import { SECOND_MS } from '@darbak/core/time';
import { getSpanAt, type Guidance } from './guidance';
import type { RouteMatch } from './route-matching';

/** Outside a mapped tunnel, progress is estimated only for as long as an underpass takes. */
const MAX_UNDERPASS_DURATION_S = 12;
const TUNNEL_PROBE_STEP_M = 50;

/** Returns how far progress may be estimated: an underpass's length beyond `startM` or the end of a tunnel. */
function getEstimateLimitM(guidance: Guidance, startM: number, speedMps: number): number {
  const allowanceM = speedMps * MAX_UNDERPASS_DURATION_S;
  let limitM = startM + allowanceM;
  for (let offsetM = startM; offsetM <= Math.min(limitM, guidance.path.lengthM); offsetM += TUNNEL_PROBE_STEP_M) {
    if (getSpanAt(guidance, offsetM).isTunnel) limitM = offsetM + Math.max(allowanceM, TUNNEL_PROBE_STEP_M);
  }
  return Math.min(limitM, guidance.path.lengthM);
}

/** Extrapolates `match` to `nowMs` at its speed. */
export function estimateOffsetM(guidance: Guidance, match: RouteMatch, nowMs: number): number {
  if (!match.isMoving || match.speedMps === null) return match.offsetM;
  const offsetM = match.offsetM + (match.speedMps * (nowMs - match.timeMs)) / SECOND_MS;
  return Math.min(offsetM, getEstimateLimitM(guidance, match.offsetM, match.speedMps));
}
