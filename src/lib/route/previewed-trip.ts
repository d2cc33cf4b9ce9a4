import type { Route } from '@darbak/core/api/route';
import type { Place } from '@darbak/core/api/search';
import type { PlannedStop, StopDetails } from './planned-stop';
import type { TripTimes } from './trip-times';

/** From this distance between the end of the road and a stop or the destination, the user is told. */
export const MIN_NOTED_GAP_M = 150;

export interface TripOrigin {
  place: Place;
  isCurrentPosition: boolean;
  headingDeg?: number;
  speedMps?: number;
}

/** A draft with its selected route. It leaves out the stops that cannot be reached. */
export interface PreviewedTrip extends TripTimes {
  route: Route;
  origin: TripOrigin;
  /** `stops[index]` is the end of `route.legs[index]`. */
  stops: PlannedStop[];
  destination: Place;
  finalStop?: StopDetails;
}
