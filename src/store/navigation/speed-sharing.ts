import { MAX_SAMPLES_PER_BATCH, submitSpeedSamplesEndpoint, type SpeedSample } from '@darbak/core/api/traffic';
import { MINUTE_MS } from '@darbak/core/time';
import { noop } from 'es-toolkit';
import { measureSpeed, type SpeedMeasurement } from '@/lib/navigation/speed-sampler';
import type { Services } from '@/services/services';
import { callWithIdentity } from '../account/credentials';
import { usePreferences } from '../settings/use-preferences';
import type { ActiveTrip } from './use-navigation';

/** Measures one trip's speeds and sends them once a minute, while the user agrees to it. */
export class SpeedSharing {
  private measurement: SpeedMeasurement | null = null;
  private measuredRoute: ActiveTrip['route'] | null = null;
  private samples: SpeedSample[] = [];
  private sentAtMs = 0;

  constructor(private readonly services: Services) {}

  recordProgress({ route, guidance, state }: ActiveTrip): void {
    const isAllowed = usePreferences.getState().sharesSpeeds === true;
    const isMeasurable = isAllowed && state.deviatedAtMs === null && !state.isEstimated;
    if (!isMeasurable || route !== this.measuredRoute) this.measurement = null;
    if (!isAllowed) this.samples = [];
    if (!isMeasurable) return;

    const timeMs = this.services.api.getServerNowMs() - (this.services.clock.getMonotonicMs() - state.match.timeMs);
    const { measurement, sample } = measureSpeed(guidance, this.measurement, { ...state, timeMs });
    this.measurement = measurement;
    this.measuredRoute = route;
    if (sample) this.samples.push(sample);
    if (this.samples.length > 0 && timeMs - this.sentAtMs >= MINUTE_MS) this.sendSamples(route.datasetVersion, timeMs);
  }

  /** A batch that fails is dropped, because it would be too old to matter by the time it got through. */
  private sendSamples(datasetVersion: string, nowMs: number): void {
    const samples = this.samples.slice(-MAX_SAMPLES_PER_BATCH);
    this.samples = [];
    this.sentAtMs = nowMs;
    callWithIdentity(this.services, submitSpeedSamplesEndpoint, { datasetVersion, samples }).catch(noop);
  }
}
