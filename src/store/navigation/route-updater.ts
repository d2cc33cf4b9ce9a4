import {
  routeEndpoint,
  type Carriageway,
  type Route,
  type RouteRequest,
  type RouteResponse,
} from '@darbak/core/api/route';
import { slicePath } from '@darbak/core/path';
import { getRoutingPoint } from '@darbak/core/places';
import { decodePolyline, encodePolyline } from '@darbak/core/polyline';
import { MINUTE_MS, SECOND_MS } from '@darbak/core/time';
import { isEqual } from 'es-toolkit';
import { t } from '@/i18n';
import { getEndPoint, updateRemainingSpans } from '@/lib/navigation/guidance';
import { isGuiding } from '@/lib/navigation/navigation-state';
import { switchRoute } from '@/lib/navigation/state-machine';
import { createLegGuidance } from '@/lib/navigation/stop-departure';
import { isParked } from '@/lib/navigation/stop-visit';
import { assignLegs, listSameAddressStops, type NumberedStop, type RemainingStop } from '@/lib/navigation/trip-stops';
import { findFasterRoute } from '@/lib/route/faster-route';
import { toRequestStop } from '@/lib/route/planned-stop';
import type { Services } from '@/services/services';
import { showToast } from '../ui/use-toast';
import type { ReportWatcher } from './report-watcher';
import { getActiveTrip, updateTrip, type ActiveTrip } from './use-navigation';
import { speakText } from './voice';

interface RouteReply {
  /** The trip as it is when the reply arrives. */
  trip: ActiveTrip;
  /** Null when the request failed. */
  response: RouteResponse | null;
}

const REROUTE_RETRY_MS = 10 * SECOND_MS;
const REVIEW_INTERVAL_MS = MINUTE_MS;
/** Nearer to the end of a leg than this, no other route can save anything. */
const MIN_REMAINING_M = 300;
/** A review ends at the stop after this many, so that a long round is not sent and planned again each minute. */
const MAX_REVIEWED_STOP_COUNT = 3;

/** A reviewed route can end before the destination. The stops beyond it keep their legs. */
function mergeStops({ state }: ActiveTrip, updatedStops: RemainingStop[]): RemainingStop[] {
  return [...updatedStops, ...state.stops.slice(updatedStops.length)];
}

/** `plannedAtMs` is the monotonic time at which the driver was at the start of `route`, which leads through `stops`. */
export function adoptRoute(
  trip: ActiveTrip,
  route: Route,
  plannedAtMs: number,
  stops: NumberedStop[] = trip.state.stops,
): void {
  const { firstLeg, stops: updatedStops } = assignLegs(route, stops);
  const state = { ...switchRoute(trip.state, plannedAtMs), stops: mergeStops(trip, updatedStops) };
  const guidance = createLegGuidance(firstLeg, state, trip.destination);
  updateTrip({ route: firstLeg, guidance, state, detour: null, hasRerouteFailed: false, needsDirectRoute: false });
}

/** `route` leads from `state.stops[stopIndex]`, where the car stands, through `stops`. */
function adoptOnwardRoute({ state }: ActiveTrip, route: Route, stopIndex: number, stops: NumberedStop[]): void {
  const { firstLeg, stops: laterStops } = assignLegs(route, stops);
  const reachedStops = [...state.stops.slice(0, stopIndex), { ...state.stops[stopIndex], onwardLeg: firstLeg }];
  updateTrip({ state: { ...state, stops: [...reachedStops, ...laterStops] } });
}

function createRequest({ destination, state }: ActiveTrip, stops: NumberedStop[] = state.stops): RouteRequest {
  return {
    origin: state.position,
    headingDeg: state.headingDeg,
    speedMps: state.speedMps ?? undefined,
    stops: stops.map(toRequestStop),
    destination: getRoutingPoint(destination),
  };
}

function getReviewFields({ guidance: { path }, state, destination }: ActiveTrip): Partial<RouteRequest> {
  const stops = state.stops.slice(0, MAX_REVIEWED_STOP_COUNT);
  const onwardPoints = stops.flatMap(({ onwardLeg }) => decodePolyline(onwardLeg.polyline).slice(1));
  return {
    stops: stops.map(toRequestStop),
    destination: getRoutingPoint(state.stops.at(stops.length)?.place ?? destination),
    preferredPolyline: encodePolyline([...slicePath(path, state.offsetM, path.lengthM), ...onwardPoints]),
  };
}

function isOnSameLeg(earlier: ActiveTrip, { destination, state }: ActiveTrip): boolean {
  const hasSameStops = state.pastStops === earlier.state.pastStops && state.stops.length === earlier.state.stops.length;
  return destination === earlier.destination && hasSameStops && isGuiding(state) === isGuiding(earlier.state);
}

/** Makes one trip's route requests. Guidance continues on the loaded route when one fails. */
export class RouteUpdater {
  private pendingRequest: RouteRequest | null = null;
  private pendingInsertion: { stops: NumberedStop[]; result: Promise<void> } | null = null;
  private requestedAtMs: number;
  private hasReportedClosure = false;

  constructor(
    private readonly services: Services,
    private readonly reportWatcher: ReportWatcher,
  ) {
    this.requestedAtMs = services.clock.getMonotonicMs();
  }

  /** Retries a failed recalculation, and reviews the rest of the route each minute and after each new closure. */
  async updateWhenDue(trip: ActiveTrip): Promise<void> {
    const { guidance, state } = trip;
    if (this.pendingRequest || state.status === 'atStop') return;
    const elapsedMs = this.services.clock.getMonotonicMs() - this.requestedAtMs;
    if (state.status === 'offRoute' || trip.needsDirectRoute) {
      if (elapsedMs >= REROUTE_RETRY_MS) await this.recalculateRoute(trip);
    } else if (
      state.deviatedAtMs === null &&
      !state.isEstimated &&
      !isParked(state) &&
      guidance.path.lengthM - state.offsetM > MIN_REMAINING_M
    ) {
      const hasNewReports = this.reportWatcher.takeNewClosure(trip);
      if (hasNewReports || elapsedMs >= REVIEW_INTERVAL_MS) await this.reviewRoute(trip, hasNewReports);
    }
  }

  /** A failure is spoken only off the route, and only the first of consecutive ones. */
  async recalculateRoute(earlier: ActiveTrip): Promise<void> {
    const reply = await this.requestRoutes(earlier);
    if (reply?.response) {
      adoptRoute(reply.trip, reply.response.routes[0], this.requestedAtMs);
    } else if (reply?.trip.state.status === 'offRoute' && !reply.trip.hasRerouteFailed) {
      updateTrip({ hasRerouteFailed: true });
      void speakText(this.services, t('navigation.rerouteFailed'), 'turn');
    }
  }

  async switchCarriageway(earlier: ActiveTrip, originRoad: Carriageway): Promise<void> {
    const reply = await this.requestRoutes(earlier, { originRoad });
    if (reply?.response) adoptRoute(reply.trip, reply.response.routes[0], this.requestedAtMs);
    else if (reply) showToast(t('navigation.switchFailed'));
  }

  /** A repeated call for the same `stops`, as from a double tap, shares the pending result. */
  insertNextStops(trip: ActiveTrip, stops: NumberedStop[]): Promise<void> {
    if (this.pendingInsertion && isEqual(this.pendingInsertion.stops, stops)) return this.pendingInsertion.result;
    const result = this.requestInsertion(trip, stops).finally(() => (this.pendingInsertion = null));
    this.pendingInsertion = { stops, result };
    return result;
  }

  /** Unlike the automatic requests, this one stays valid through a recalculation, and its failure is thrown. */
  private async requestInsertion(earlier: ActiveTrip, addedStops: NumberedStop[]): Promise<void> {
    const { state, guidance } = earlier;
    const reachedCount = state.visit ? 1 + listSameAddressStops(state.stops).length : 0;
    const stops = [...addedStops, ...state.stops.slice(reachedCount)];
    // At a stop, the phone may have been carried away from the car.
    const origin = state.visit ? getEndPoint(guidance) : state.position;
    const plannedAtMs = this.services.clock.getMonotonicMs();
    const { routes } = await this.services.api.call(routeEndpoint, { ...createRequest(earlier, stops), origin });
    const trip = getActiveTrip();
    if (!trip || !isOnSameLeg(earlier, trip)) throw new Error('The leg ended while the route was being requested');

    const pastStops = trip.state.pastStops.filter(({ stop }) => !addedStops.includes(stop));
    const updatedTrip = { ...trip, state: { ...trip.state, pastStops } };
    if (reachedCount > 0) adoptOnwardRoute(updatedTrip, routes[0], reachedCount - 1, stops);
    else adoptRoute(updatedTrip, routes[0], plannedAtMs, stops);
  }

  /** Returns null when the reply is obsolete: a later request was made, or the trip's route or status has changed. */
  private async requestRoutes(earlier: ActiveTrip, fields?: Partial<RouteRequest>): Promise<RouteReply | null> {
    const request = { ...createRequest(earlier), ...fields };
    this.pendingRequest = request;
    this.requestedAtMs = this.services.clock.getMonotonicMs();
    const response = await this.services.api.call(routeEndpoint, request).catch(() => null);
    if (this.pendingRequest !== request) return null;
    this.pendingRequest = null;
    const trip = getActiveTrip();
    return trip?.route === earlier.route && trip.state.status === earlier.state.status ? { trip, response } : null;
  }

  private async reviewRoute(earlier: ActiveTrip, hasNewReports: boolean): Promise<void> {
    const closures = this.reportWatcher.listClosuresAhead(earlier);
    const reply = await this.requestRoutes(earlier, { ...getReviewFields(earlier), hasNewReports });
    if (!reply?.response || reply.response.preferredIndex === null) return;

    const { trip } = reply;
    const { routes, preferredIndex } = reply.response;
    const current = routes[preferredIndex];
    this.reportWatcher.setCrossingClosures(current.closureCount === 0 ? closures : []);
    if (routes[0].closureCount < current.closureCount) {
      adoptRoute(trip, routes[0], this.requestedAtMs);
      return this.announceNotice(t('navigation.closureAvoided'));
    }
    if (current.closureCount > 0 && !this.hasReportedClosure) this.announceNotice(t('navigation.closureUnavoidable'));
    this.hasReportedClosure = current.closureCount > 0;

    const faster = findFasterRoute(routes, current);
    if (faster && !trip.detour) void speakText(this.services, t('navigation.detourFound'), 'notice');
    const { firstLeg, stops } = assignLegs(current, trip.state.stops);
    updateTrip({
      guidance: updateRemainingSpans(trip.guidance, earlier.state.offsetM, firstLeg.spans),
      state: { ...trip.state, stops: mergeStops(trip, stops) },
      detour: faster && { ...faster, plannedAtMs: this.requestedAtMs, isDeclined: trip.detour?.isDeclined ?? false },
    });
  }

  private announceNotice(text: string): void {
    showToast(text);
    void speakText(this.services, text, 'notice');
  }
}
