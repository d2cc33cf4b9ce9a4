import { createGuidance, getEndPoint } from '@/lib/navigation/guidance';
import type { Leg } from '@/lib/navigation/legs';
import { getDepartureLeg } from '@/lib/navigation/trip-stops';
import { getActiveTrip, type ActiveTrip } from '@/store/navigation/use-navigation';
import { movePoint, toLatLng } from '@darbak/core/geo';
import { getBearingAt, getPointAt } from '@darbak/core/path';
import { SECOND_MS } from '@darbak/core/time';
import type { FakeLocation } from '../location.fake';

const DRIVING_SPEED_MPS = 17;
const OFF_ROUTE_DISTANCE_M = 70;
/** In real time, whatever the speed factor. */
const STOP_PAUSE_S = 4;

function getDrivenLeg({ route, state }: ActiveTrip): Leg {
  return state.visit ? getDepartureLeg(state.stops) : route;
}

/** Moves the simulated phone along the active trip's route. */
export class PreviewCar {
  hasSignal = true;
  private driveTimer: ReturnType<typeof setInterval> | undefined;

  constructor(private readonly location: FakeLocation) {
    // During a trip, a stationary phone sends a location every second too.
    setInterval(
      () => getActiveTrip() && !location.position.speedMps && this.sendPosition(location.position),
      SECOND_MS,
    );
  }

  setSignal(hasSignal: boolean): void {
    this.hasSignal = hasSignal;
  }

  /** Puts the car `offsetM` along the leg that it drives next, and `sidewaysM` to the right of it. */
  moveAlongRoute(offsetM: number, sidewaysM: number): void {
    const trip = getActiveTrip();
    if (!trip) return;
    const { path } = createGuidance(getDrivenLeg(trip));
    const headingDeg = getBearingAt(path, offsetM);
    const point = movePoint(getPointAt(path, offsetM), headingDeg + 90, sidewaysM);
    this.sendPosition({ ...point, headingDeg, speedMps: DRIVING_SPEED_MPS });
  }

  /** With `leavesRoute`, the car drives beside the route until a new one arrives. It pauses at each stop. */
  startDriving(speedFactor: number, leavesRoute = false): void {
    const routeToLeave = leavesRoute ? getActiveTrip()?.route : undefined;
    let drivenLeg: Leg | undefined;
    let offsetM = 0;
    let pausedS = 0;
    clearInterval(this.driveTimer);
    this.driveTimer = setInterval(() => {
      const trip = getActiveTrip();
      if (!trip || trip.state.status === 'arrived') return this.stopDriving();
      const isAtStop = trip.state.status === 'atStop';
      pausedS = isAtStop ? pausedS + 1 / speedFactor : 0;
      if (isAtStop && pausedS <= STOP_PAUSE_S) return this.sendPosition(getEndPoint(trip.guidance));

      const leg = getDrivenLeg(trip);
      // The last stop of a round has no onward leg.
      if (isAtStop && leg.lengthM === 0) return this.stopDriving();
      if (leg !== drivenLeg) offsetM = isAtStop ? 0 : trip.state.offsetM;
      offsetM += DRIVING_SPEED_MPS;
      drivenLeg = leg;
      this.moveAlongRoute(offsetM, leg === routeToLeave ? OFF_ROUTE_DISTANCE_M : 0);
    }, SECOND_MS / speedFactor);
  }

  stopDriving(): void {
    clearInterval(this.driveTimer);
    this.sendPosition(toLatLng(this.location.position));
  }

  private sendPosition(position: FakeLocation['position']): void {
    if (this.hasSignal) this.location.setPosition(position);
    else this.location.position = position;
  }
}
