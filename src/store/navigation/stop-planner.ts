import { routeEndpoint, type Route } from '@darbak/core/api/route';
import type { Place } from '@darbak/core/api/search';
import { isEqual, minBy } from 'es-toolkit';
import { listUnreachedStops } from '@/lib/navigation/guided-trip';
import { insertStop, listInsertionOrders } from '@/lib/navigation/stop-insertion';
import { createRouteRequest, getCarPosition } from '@/lib/navigation/trip-requests';
import { assignLegs, getStopKey, numberedStopSchema, type NumberedStop } from '@/lib/navigation/trip-stops';
import { createStop, type PlannedStop } from '@/lib/route/planned-stop';
import { ApiError } from '@/services/api-client';
import type { Services } from '@/services/services';
import { adoptLegs, hasSameStops } from './route-adoption';
import { getActiveTrip, type ActiveTrip } from './use-navigation';
import { announceNotice, getStopsAddedText } from './voice';

/** A failed request through added stops. `stop` is the one that the server refused, if any. */
export class StopRequestError extends Error {
  constructor(
    readonly code: ApiError['code'],
    readonly stop: NumberedStop | undefined,
  ) {
    super(`The route request failed with code ${code}`);
  }
}

export class StopsChangedError extends Error {}

/** Adds and reorders the stops of one trip. Each method rejects with the trip unchanged. */
export class StopPlanner {
  private pendingChange: { orders: NumberedStop[][]; result: Promise<void> } | null = null;

  constructor(private readonly services: Services) {}

  /** Numbers each of `plannedStops` that `trip` does not have yet, and inserts it where it adds the least time. */
  async addStops(trip: ActiveTrip, plannedStops: PlannedStop[]): Promise<void> {
    const { stops, pastStops } = trip.state;
    const numbers = [...stops, ...pastStops.map(({ stop }) => stop)].map(({ number }) => number ?? 0);
    const addedStops = plannedStops
      .filter(
        ({ place, note }) => !stops.some((stop) => stop.place.providerId === place.providerId && stop.note === note),
      )
      .map((stop, index) => ({ ...stop, number: Math.max(0, ...numbers) + index + 1, isAdded: true }));
    if (addedStops.length > 0) await this.insertStops(trip, addedStops);
  }

  /** Inserts `addedStops`, which may be past ones, where they add the least time. */
  insertStops(trip: ActiveTrip, addedStops: NumberedStop[]): Promise<void> {
    const itinerary = {
      origin: getCarPosition(trip),
      stops: listUnreachedStops(trip.state),
      destination: trip.isRound ? null : trip.destination,
    };
    return this.changeStops(trip, listInsertionOrders(itinerary, addedStops), addedStops);
  }

  /** `legIndex` counts from the leg being driven. */
  addPlaceOnLeg(trip: ActiveTrip, place: Place, legIndex: number): Promise<void> {
    const stop = { ...createStop(place), number: null };
    return this.changeStops(trip, [insertStop(listUnreachedStops(trip.state), legIndex, stop)], [stop]);
  }

  /** Makes `stop`, which may be a past one, the first of those that the car has not reached. */
  moveStopFirst(trip: ActiveTrip, stop: NumberedStop): Promise<void> {
    const otherStops = listUnreachedStops(trip.state).filter((other) => getStopKey(other) !== getStopKey(stop));
    return this.changeStops(trip, [[stop, ...otherStops]], [stop]);
  }

  /** A repeated call with the same `orders`, as from a double tap, shares the pending result. */
  private changeStops(trip: ActiveTrip, orders: NumberedStop[][], addedStops: NumberedStop[]): Promise<void> {
    if (this.pendingChange && isEqual(this.pendingChange.orders, orders)) return this.pendingChange.result;
    const result = this.adoptFastestOrder(trip, orders)
      .then((stops) => announceNotice(this.services, getStopsAddedText(addedStops, stops)))
      .finally(() => (this.pendingChange = null));
    this.pendingChange = { orders, result };
    return result;
  }

  private async adoptFastestOrder(earlier: ActiveTrip, orders: NumberedStop[][]): Promise<NumberedStop[]> {
    const plannedAtMs = this.services.clock.getMonotonicMs();
    const candidates = await Promise.all(
      orders.map(async (stops) => ({ stops, route: await this.requestRoute(earlier, stops) })),
    );
    const trip = getActiveTrip();
    if (!trip || !hasSameStops(earlier, trip)) {
      throw new StopsChangedError('The stops changed while the route was being requested');
    }

    const { route, stops } = minBy(candidates, (candidate) => candidate.route.durationS)!;
    const pastStops = trip.state.pastStops.filter(({ stop }) => !stops.map(getStopKey).includes(getStopKey(stop)));
    const legs = assignLegs(
      route,
      stops.map((stop) => numberedStopSchema.parse(stop)),
    );
    adoptLegs({ ...trip, state: { ...trip.state, pastStops } }, legs, plannedAtMs);
    return stops;
  }

  private async requestRoute(trip: ActiveTrip, stops: NumberedStop[]): Promise<Route> {
    try {
      return (await this.services.api.call(routeEndpoint, createRouteRequest(trip, stops))).routes[0];
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      // The server gives no `stopIndex` for the request's destination, which in a round is the last stop.
      const stopIndex = error.stopIndex ?? (trip.isRound ? stops.length - 1 : stops.length);
      throw new StopRequestError(error.code, stops.at(stopIndex));
    }
  }
}
