import { createGuidance, getSpanAt, type Guidance } from '@/lib/navigation/guidance';
import { measureSpeed, type SpeedMeasurement } from '@/lib/navigation/speed-sampler';
import type { Route, RouteSpan } from '@darbak/core/api/route';
import type { SpeedSample } from '@darbak/core/api/traffic';
import { KMH_PER_MPS } from '@darbak/core/speed';
import { SECOND_MS } from '@darbak/core/time';

/** A car on a route, which measures its speeds with the app's own sampler. */
export class SimulatedCar {
  private readonly guidance: Guidance;
  private measurement: SpeedMeasurement | null = null;

  constructor(
    route: Route,
    private offsetM: number,
  ) {
    this.guidance = createGuidance(route);
  }

  hasArrived(): boolean {
    return this.offsetM >= this.guidance.path.lengthM;
  }

  /** Drives from `startMs` to `endMs` and returns the samples that a phone would send. */
  driveBetween(startMs: number, endMs: number, getSpeedKmh: (span: RouteSpan) => number): SpeedSample[] {
    const samples: SpeedSample[] = [];
    for (let timeMs = startMs + SECOND_MS; timeMs <= endMs && !this.hasArrived(); timeMs += SECOND_MS) {
      this.offsetM += getSpeedKmh(getSpanAt(this.guidance, this.offsetM)) / KMH_PER_MPS;
      const progress = { offsetM: this.offsetM, travelledM: this.offsetM, timeMs };
      const { measurement, sample } = measureSpeed(this.guidance, this.measurement, progress);
      this.measurement = measurement;
      if (sample) samples.push(sample);
    }
    return samples;
  }
}
