import type { Place } from '@darbak/core/api/search';
import { getDistanceM, type LatLng } from '@darbak/core/geo';
import { getRoutingPoint } from '@darbak/core/places';
import { minBy } from 'es-toolkit';
import type { LearnedPlace, SmartAlertHistory } from './smart-alert-types';

const NAMING_RADIUS_M = 150;

function findSavedName(savedPlaces: Place[], point: LatLng): string | undefined {
  const getGapM = (place: Place): number =>
    Math.min(getDistanceM(point, place), getDistanceM(point, getRoutingPoint(place)));
  const nearest = minBy(savedPlaces, getGapM);
  return nearest && getGapM(nearest) <= NAMING_RADIUS_M ? nearest.name : undefined;
}

function needsNumber({ name, savedName, label, isDeleted }: LearnedPlace): boolean {
  return name === null && savedName === undefined && label === 'other' && !isDeleted;
}

/** A place keeps its number for as long as it needs one. */
function numberPlaces(places: LearnedPlace[]): LearnedPlace[] {
  const usedNumbers = new Set(places.filter(needsNumber).map(({ number }) => number));
  return places.map((place) => {
    if (!needsNumber(place)) return { ...place, number: undefined };
    if (place.number !== undefined) return place;
    let number = 1;
    while (usedNumbers.has(number)) number += 1;
    usedNumbers.add(number);
    return { ...place, number };
  });
}

/** Gives each place and stop the name of one of `savedPlaces` at it, and numbers the places that remain unnamed. */
export function namePlaces(history: SmartAlertHistory, savedPlaces: Place[]): SmartAlertHistory {
  const addSavedName = <Point extends LatLng>(point: Point): Point => ({
    ...point,
    savedName: findSavedName(savedPlaces, point),
  });
  return {
    ...history,
    places: numberPlaces(history.places.map(addSavedName)),
    patterns: history.patterns.map((pattern) => ({ ...pattern, stops: pattern.stops.map(addSavedName) })),
  };
}
