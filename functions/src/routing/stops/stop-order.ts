import type { StopOrderRequest, StopOrderResponse } from '@darbak/core/api/route-stops';
import { range } from 'es-toolkit';
import { createItinerary } from '../itinerary';
import { borrowSearchBuffers } from '../path-search/search-buffers';
import { planLegs } from '../plan-legs';
import type { RegionState } from '../region-state';
import { createTimedPath } from '../timed-path';
import { buildDurationMatrix } from './duration-matrix';
import { findShortTour } from './order-solver';

/** Returns a square matrix of the origin, the stops and the end. Without a destination, reaching the end takes 0 s. */
export function toTourMatrix(durationsS: number[][], hasDestination: boolean): number[][] {
  const rows = durationsS.map((row) => (hasDestination ? [0, ...row] : [0, ...row, 0]));
  return hasDestination ? rows : [...rows, rows[0].map(() => 0)];
}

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

    const durationsS = buildDurationMatrix(getNetwork(timeMs), itinerary, buffers);
    const tour = findShortTour(toTourMatrix(durationsS, request.destination !== undefined));
    const order = tour.slice(1, -1).map((node) => node - 1);
    const [durationS, givenOrderDurationS] = [order, givenOrder].map(getRouteDurationS);
    return durationS < givenOrderDurationS
      ? { order, durationS, givenOrderDurationS }
      : { order: givenOrder, durationS: givenOrderDurationS, givenOrderDurationS };
  });
}
