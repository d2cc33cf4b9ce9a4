import { toLatLng, type LatLng } from '@darbak/core/geo';
import { createPath, projectOntoPath, slicePath } from '@darbak/core/path';
import { getRoutingPoint } from '@darbak/core/places';
import { decodePolyline, encodePolyline } from '@darbak/core/polyline';
import { getLocalDay, HOUR_MS } from '@darbak/core/time';
import { isEqual } from 'es-toolkit';
import { toRequestStop } from '../route/planned-stop';
import type { TripDraft, TripTiming } from '../route/trip-draft';
import { hasSameItinerary } from './patterns';
import { getScheduledTimeMs, isScheduledOn } from './schedule';
import type { DeparturePattern } from './smart-alert-types';
import type { UpcomingDeparture } from './upcoming-departures';

/** The usual path runs between grid points, so this much of each end can be a detour from the exact ends. */
const ROUNDED_END_LENGTH_M = 1500;
/** Exceeds the distance by which rounding moves a trip's end. */
const MAX_TRAIL_GAP_M = 500;
/** An alert comes at most this long before its scheduled time, which may therefore lie after midnight. */
const MAX_ALERT_LEAD_MS = 3 * HOUR_MS;

/**
 * Returns the path that the alerts of `pattern` describe, or undefined when the user has not driven it. The rounded
 * ends can lie on other roads than the real ones.
 */
export function getPreviewPolyline(pattern: DeparturePattern, hasAlternative: boolean): string | undefined {
  const { selectedPolyline, usualPolyline, trails } = pattern;
  if (selectedPolyline !== null) return selectedPolyline;
  if (usualPolyline === null) return undefined;
  const path = createPath(decodePolyline(usualPolyline));
  const isOnPath = (point: LatLng): boolean => projectOntoPath(path, point).distanceM <= MAX_TRAIL_GAP_M;
  if (!hasAlternative && !trails.some((trail) => trail.every(isOnPath))) return undefined;
  const endLengthM = Math.min(ROUNDED_END_LENGTH_M, path.lengthM / 3);
  return encodePolyline(slicePath(path, endLengthM, path.lengthM - endLengthM));
}

export function getDepartureTiming({ pattern, scheduledAtMs }: UpcomingDeparture): TripTiming {
  return { timeKind: pattern.timeKind, timeMs: scheduledAtMs };
}

/** Returns the time of a reminder, or of the trip whose alert was tapped at `nowMs`. Undefined means leaving now. */
export function getTripTiming(pattern: DeparturePattern, nowMs: number): TripTiming | undefined {
  const { timeKind, reminderDay } = pattern;
  const localDays = reminderDay === null ? [nowMs, nowMs + MAX_ALERT_LEAD_MS].map(getLocalDay) : [reminderDay];
  return localDays
    .filter((localDay) => isScheduledOn(pattern, localDay))
    .map((localDay) => ({ timeKind, timeMs: getScheduledTimeMs(pattern, localDay) }))
    .find(({ timeMs }) => timeMs > nowMs);
}

/** Returns the first of `departures` that has the places of `draft`, and its time if it has one. */
export function findDraftDeparture(departures: UpcomingDeparture[], draft: TripDraft): UpcomingDeparture | undefined {
  const { origin, stops = [], destination, timing } = draft;
  if (!origin) return undefined;
  const itinerary = {
    from: getRoutingPoint(origin),
    stops: stops.map(toRequestStop),
    to: getRoutingPoint(destination),
  };
  return departures.find(
    (departure) =>
      hasSameItinerary(departure, itinerary) && (!timing || isEqual(timing, getDepartureTiming(departure))),
  );
}

/** False for a trip that only resembles that of `departure`, such as a favourite route on another path. */
export function isOwnDraft({ pattern, from, to }: UpcomingDeparture, draft: TripDraft): boolean {
  const { origin, destination, preferredPolyline, selectsRecommended = false } = draft;
  const hasSameEnds = origin !== null && isEqual([origin, destination].map(getRoutingPoint), [from, to].map(toLatLng));
  return hasSameEnds && preferredPolyline === getPreviewPolyline(pattern, selectsRecommended);
}
