import { submitSpeedSamplesEndpoint } from '@darbak/core/api/traffic';
import { noop } from 'es-toolkit';
import { SpeedSampler } from '@/lib/navigation/speed-sampler';
import { isParked } from '@/lib/navigation/stop-visit';
import { getPastStopDistanceM } from '@/lib/navigation/trip-stops';
import type { Services } from '@/services/services';
import { callWithIdentity } from '../account/credentials';
import { usePreferences } from '../settings/use-preferences';
import type { ActiveTrip } from './use-navigation';

/** Measures one trip's travel times and sends them once a minute, while the user agrees to it. */
export class SpeedSharing {
  /** Segment ids are valid in one dataset only. */
  private sampling: { sampler: SpeedSampler; datasetVersion: string } | null = null;

  constructor(private readonly services: Services) {}

  recordProgress({
    route: { datasetVersion },
    guidance,
    state,
  }: Pick<ActiveTrip, 'route' | 'guidance' | 'state'>): void {
    // A wait at a stop is not a travel time.
    if (usePreferences.getState().sharesSpeeds !== true || isParked(state)) {
      this.sampling = null;
      return;
    }
    if (this.sampling?.datasetVersion !== datasetVersion) {
      this.sampling = { sampler: new SpeedSampler(), datasetVersion };
    }

    const { sampler } = this.sampling;
    const nowMs = this.services.clock.getMonotonicMs();
    // The sampler hides the start and the end of what it is given. Each leg has its own end, and each stop is a start.
    const stopDistanceM = getPastStopDistanceM(state.pastStops, state.position);
    sampler.recordProgress(guidance, { ...state, travelledM: Math.min(state.travelledM, stopDistanceM) });
    const samples = sampler.takeBatch(nowMs, this.services.api.getServerNowMs() - nowMs);
    if (samples.length === 0) return;
    // A batch that fails is dropped, because it would be too old to matter by the time it got through.
    callWithIdentity(this.services, submitSpeedSamplesEndpoint, { datasetVersion, samples }).catch(noop);
  }
}
