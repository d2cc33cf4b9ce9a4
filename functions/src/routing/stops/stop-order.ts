import type { StopOrderRequest, StopOrderResponse } from '@darbak/core/api/route-stops';
import { isEqual, range } from 'es-toolkit';
import { createItinerary } from '../itinerary';
import { borrowSearchBuffers } from '../path-search/search-buffers';
import { planLegs } from '../plan-legs';
import type { RegionState } from '../region-state';
import { createTimedPath } from '../timed-path';
import { buildDurationMatrix } from './duration-matrix';
import { findShortTour } from './order-solver';

export function getStopOrder(state: RegionState, request: StopOrderRequest): StopOrderResponse {
  const { graph, timeMs, getNetwork } = state;
  const itinerary = createItinerary(graph, request);
  const givenOrder = range(request.stops.length);

  return borrowSearchBuffers(graph, (buffers) => {
    /** Unlike the matrix, this counts the direction in which each stop is left, and the traffic of each leg's time. */
    function getRouteDurationS(stopOrder: number[]): number {
      const stops = stopOrder.map((index) => itinerary.waypoints[index]);
      const ordered = { ...itinerary, waypoints: [...stops, ...itinerary.waypoints.slice(stops.length)] };
      return createTimedPath(state, ordered, planLegs(ordered, timeMs, getNetwork, buffers)).durationS;
    }

    const tour = findShortTour(buildDurationMatrix(getNetwork(timeMs), itinerary, buffers));
    const order = tour.slice(1, -1).map((node) => node - 1);
    const givenOrderDurationS = getRouteDurationS(givenOrder);
    const durationS = isEqual(order, givenOrder) ? givenOrderDurationS : getRouteDurationS(order);
    return durationS < givenOrderDurationS
      ? { order, durationS, givenOrderDurationS }
      : { order: givenOrder, durationS: givenOrderDurationS, givenOrderDurationS };
  });
}
