import type { SpeedSample } from '@darbak/core/api/traffic';
import type { LocationFix } from '@/lib/location-fix';
import type { Guidance } from '@/lib/navigation/guidance';
import { SpeedSampler } from '@/lib/navigation/speed-sampler';
import { applyLocation, createNavigationState } from '@/lib/navigation/state-machine';

export interface ProbeBatch {
  sentAtMs: number;
  samples: SpeedSample[];
}

/** Returns what a phone uploads while it navigates by `guidance` and receives `fixes`. */
export function listProbeBatches(guidance: Guidance, fixes: LocationFix[]): ProbeBatch[] {
  const sampler = new SpeedSampler();
  let state = createNavigationState(guidance, fixes[0].timeMs);
  return fixes.flatMap((fix) => {
    state = applyLocation(guidance, state, fix).state;
    if (state.status === 'arrived') return [];
    sampler.recordProgress(guidance, state);
    const samples = sampler.takeBatch(fix.timeMs);
    return samples.length > 0 ? { sentAtMs: fix.timeMs, samples } : [];
  });
}
