import { getActiveTrip } from '@/store/navigation/use-navigation';
import { movePoint, toLatLng } from '@darbak/core/geo';
import { getBearingAt, getPointAt } from '@darbak/core/path';
import { SECOND_MS } from '@darbak/core/time';
import type { FakeLocation } from '../location.fake';

const DRIVING_SPEED_MPS = 17;
const OFF_ROUTE_DISTANCE_M = 70;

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

  /** Puts the car `offsetM` along the active route, and `sidewaysM` to the right of it. */
  moveAlongRoute(offsetM: number, sidewaysM: number): void {
    const path = getActiveTrip()?.guidance.path;
    if (!path) return;
    const headingDeg = getBearingAt(path, offsetM);
    const point = movePoint(getPointAt(path, offsetM), headingDeg + 90, sidewaysM);
    this.sendPosition({ ...point, headingDeg, speedMps: DRIVING_SPEED_MPS });
  }

  /** With `leavesRoute`, the car drives beside the route until a new one arrives. */
  startDriving(speedFactor: number, leavesRoute = false): void {
    const routeToLeave = leavesRoute ? getActiveTrip()?.route : undefined;
    let drivenRoute: typeof routeToLeave;
    let offsetM = 0;
    clearInterval(this.driveTimer);
    this.driveTimer = setInterval(() => {
      const trip = getActiveTrip();
      if (!trip || trip.state.status === 'arrived') return this.stopDriving();
      offsetM = (trip.route === drivenRoute ? offsetM : trip.state.offsetM) + DRIVING_SPEED_MPS;
      drivenRoute = trip.route;
      this.moveAlongRoute(offsetM, trip.route === routeToLeave ? OFF_ROUTE_DISTANCE_M : 0);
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
