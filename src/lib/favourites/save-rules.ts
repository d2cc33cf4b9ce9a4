import { MAX_FAVOURITE_ROUTES } from '@darbak/core/api/route';
import { getDistanceM, type LatLng } from '@darbak/core/geo';
import { createPath, getPointAt, projectOntoPath } from '@darbak/core/path';
import { decodePolyline } from '@darbak/core/polyline';
import { isEqual, range } from 'es-toolkit';
import type { StopDetails } from '../route/planned-stop';
import type { FavouritePlace, FavouriteRoute } from './favourite-types';

export type SaveResult = 'saved' | 'duplicate' | 'full';
export type RoutePlaces = Pick<FavouriteRoute, 'stops' | 'destination' | 'finalStop'>;

const MAX_FAVOURITE_PLACES = 50;
const DUPLICATE_DISTANCE_M = 50;
const PATH_SAMPLE_COUNT = 40;

function isSamePoint(first: LatLng, second: LatLng): boolean {
  return getDistanceM(first, second) <= DUPLICATE_DISTANCE_M;
}

function hasSamePlaces(first: RoutePlaces, second: RoutePlaces): boolean {
  return (
    isSamePoint(first.destination, second.destination) &&
    first.stops.length === second.stops.length &&
    first.stops.every(({ place }, index) => isSamePoint(place, second.stops[index].place))
  );
}

function listStopDetails({ stops, finalStop }: RoutePlaces): (StopDetails | undefined)[] {
  return [...stops.map(({ note, stayMinutes }) => ({ note, stayMinutes })), finalStop];
}

/** Returns the saved route that prevents saving another one with the same stops and destination, whatever their origins. */
export function findDuplicateRoute(routes: FavouriteRoute[], places: RoutePlaces): FavouriteRoute | undefined {
  return routes.find((route) => hasSamePlaces(route, places));
}

/** Returns the saved route between the same ends, which a trip with other stops may be an edit of. */
export function findRouteBetween(
  routes: FavouriteRoute[],
  origin: LatLng,
  destination: LatLng,
): FavouriteRoute | undefined {
  return routes.find((route) => isSamePoint(route.origin, origin) && isSamePoint(route.destination, destination));
}

/** True when `route` already has the notes and stays of `places`. */
export function hasSameStopDetails(route: FavouriteRoute, places: RoutePlaces): boolean {
  return isEqual(listStopDetails(route), listStopDetails(places));
}

/** True when `polyline` from `origin` is the trip that `route` holds, allowing for the scatter of a position. */
export function isSavedPath(route: FavouriteRoute, origin: LatLng, polyline: string): boolean {
  if (!isSamePoint(route.origin, origin)) return false;
  const [savedPath, path] = [route.polyline, polyline].map((line) => createPath(decodePolyline(line)));
  return range(PATH_SAMPLE_COUNT).every((index) => {
    const point = getPointAt(path, (path.lengthM * index) / PATH_SAMPLE_COUNT);
    return projectOntoPath(savedPath, point).distanceM <= DUPLICATE_DISTANCE_M;
  });
}

export function getRouteSaveResult(routes: FavouriteRoute[], places: RoutePlaces): SaveResult {
  if (findDuplicateRoute(routes, places)) return 'duplicate';
  return routes.length >= MAX_FAVOURITE_ROUTES ? 'full' : 'saved';
}

export function getPlaceSaveResult(places: FavouritePlace[], place: LatLng): SaveResult {
  if (places.some((savedPlace) => isSamePoint(savedPlace, place))) return 'duplicate';
  return places.length >= MAX_FAVOURITE_PLACES ? 'full' : 'saved';
}
