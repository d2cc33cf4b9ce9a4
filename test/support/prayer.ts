import type { Route } from '@darbak/core/api/route';
import type { Place } from '@darbak/core/api/search';
import { getDistanceM, type LatLng } from '@darbak/core/geo';
import { createPinnedPlace } from '@darbak/core/places';
import { encodePolyline } from '@darbak/core/polyline';
import { MINUTE_MS } from '@darbak/core/time';
import { sumBy } from 'es-toolkit';
import { createStop } from '@/lib/route/planned-stop';

interface LegPlan {
  place: Place;
  driveMinutes: number;
  stayMinutes?: number;
}

/** Parses `YYYY-MM-DD HH:mm` as Saudi time. */
export function parseLocalTime(text: string) {
  return Date.parse(`${text.replace(' ', 'T')}+03:00`);
}

/** Returns a trip of straight legs, each driven at a constant speed. */
export function createTimedTrip(departAt: string, origin: LatLng, plans: LegPlan[]) {
  const departAtMs = parseLocalTime(departAt);
  const points = [origin, ...plans.map(({ place }) => place)];
  const legs = plans.map(({ place, driveMinutes, stayMinutes = 0 }, index) => ({
    lengthM: getDistanceM(points[index], place),
    durationS: driveMinutes * 60,
    stayS: stayMinutes * 60,
  }));
  const spans = legs.map(({ durationS }, index) => ({
    durationS,
    endM: sumBy(legs.slice(0, index + 1), ({ lengthM }) => lengthM),
  }));
  const arrivalTimesMs = plans.map(({ driveMinutes }, index) => {
    const earlierMinutes = sumBy(plans.slice(0, index), (plan) => plan.driveMinutes + (plan.stayMinutes ?? 0));
    return departAtMs + (earlierMinutes + driveMinutes) * MINUTE_MS;
  });
  return {
    route: { polyline: encodePolyline(points), lengthM: spans.at(-1)!.endM, legs, spans } as unknown as Route,
    origin: { place: createPinnedPlace(origin), isCurrentPosition: true },
    stops: plans.slice(0, -1).map(({ place }) => createStop(place)),
    destination: plans.at(-1)!.place,
    departAtMs,
    arrivalTimesMs,
    arriveAtMs: arrivalTimesMs.at(-1)!,
    outlook: null,
  };
}
