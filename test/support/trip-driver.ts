import type { Route } from '@darbak/core/api/route';
import { movePoint, toLatLng, type LatLng } from '@darbak/core/geo';
import { createPath, getBearingAt, getPointAt } from '@darbak/core/path';
import { createPinnedPlace } from '@darbak/core/places';
import { SECOND_MS } from '@darbak/core/time';
import { createGuidance, type Guidance, type GuidedRoute } from '@/lib/navigation/guidance';
import type { TripPlaces } from '@/lib/route/trip-draft';
import { startNavigation } from '@/store/navigation/navigation-session';
import { getActiveTrip } from '@/store/navigation/use-navigation';
import { WORK } from '@dev/simulators/commute';
import { simulateDrive } from '@dev/simulators/drive';
import { grantPermissions, installApp, type TestServices } from './test-services';

const WALKING_SPEED_MPS = 1.6;

/** Drives a trip with the screen locked, so that locations arrive through the background task. */
export class TripDriver {
  services: TestServices = installApp();
  readonly guidance: Guidance;

  constructor(
    private readonly route: Route,
    private readonly places: Omit<TripPlaces, 'origin'> = { destination: createPinnedPlace(WORK) },
  ) {
    this.guidance = createGuidance(route);
    grantPermissions(this.services);
  }

  async startTrip(position = this.getPoint(0)) {
    this.services.device.setForeground(true);
    this.services.location.setPosition(position);
    startNavigation(this.services, this.route, this.places.destination, this.places);
    await jest.advanceTimersByTimeAsync(0);
    this.services.device.setForeground(false);
  }

  getPoint(offsetM: number, sidewaysM = 0): LatLng {
    const { path } = this.guidance;
    return movePoint(getPointAt(path, offsetM), getBearingAt(path, offsetM) + 90, sidewaysM);
  }

  /** Sends one location a second at 15 m/s, `sidewaysM` to the right of the route. */
  async driveRoute(startM: number, endM = this.guidance.path.lengthM, sidewaysM = 0) {
    for (const fix of simulateDrive(this.guidance.path, { startM, endM })) {
      await this.sendLocation({ ...fix, ...this.getPoint(fix.trueOffsetM, sidewaysM) });
    }
  }

  /** Drives `leg` from its start, and stops `shortM` before its end. */
  async driveLeg(shortM = 0, leg: GuidedRoute = getActiveTrip()!.route) {
    const { path } = createGuidance(leg);
    for (const fix of simulateDrive(path, { endM: path.lengthM - shortM })) await this.sendLocation(fix);
  }

  async walkTo(point: LatLng) {
    const path = createPath([this.services.location.position, point]);
    for (const fix of simulateDrive(path, { getSpeedMps: () => WALKING_SPEED_MPS })) await this.sendLocation(fix);
  }

  waitInPlace(durationS: number) {
    return this.waitAt(toLatLng(this.services.location.position), durationS);
  }

  async waitAt(point: LatLng, durationS: number) {
    for (let second = 0; second < durationS; second++) await this.sendLocation(point);
  }

  /** The requests for a new route, without the reviews of the current one. */
  listRerouteRequests() {
    return this.services.api.listRequests('route').filter(({ preferredPolyline }) => !preferredPolyline);
  }

  private async sendLocation(position: LatLng) {
    await jest.advanceTimersByTimeAsync(SECOND_MS);
    this.services.location.setPosition(position);
    await jest.advanceTimersByTimeAsync(0);
  }
}
