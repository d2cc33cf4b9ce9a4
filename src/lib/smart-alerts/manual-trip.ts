import type { LatLng } from '@darbak/core/geo';
import { updateById } from '../update-by-id';
import { updatePatterns } from './pattern-learning';
import { createPattern } from './patterns';
import {
  NEW_ENTRY,
  type DeparturePattern,
  type LearnedPlace,
  type SmartAlertHistory,
  type TripSchedule,
} from './smart-alert-types';

/** Route requests round both ends to a 500 m grid, so nearer places could fall on one point. */
export const MIN_TRIP_DISTANCE_M = 750;

export function createPickedPlace(
  id: string,
  { lat, lng, name }: LatLng & Pick<LearnedPlace, 'name'>,
  role: LearnedPlace['role'],
): LearnedPlace {
  return {
    ...NEW_ENTRY,
    id,
    lat,
    lng,
    name,
    label: role ?? 'other',
    role,
    vacatedAtMs: 0,
    visits: 0,
    isApproximate: false,
    isPicked: true,
    confirmed: true,
  };
}

export function createManualPattern(id: string, [from, to]: LearnedPlace[], schedule: TripSchedule): DeparturePattern {
  return {
    ...createPattern({ id, fromPlaceId: from.id, toPlaceId: to.id }, schedule),
    origin: 'manual',
    confirmed: true,
  };
}

/** Returns the patterns with `pattern` added. It replaces a learned pattern of the same trip and takes its trails. */
export function addManualPattern(
  history: SmartAlertHistory,
  pattern: DeparturePattern,
  createId: () => string,
): DeparturePattern[] {
  const patterns = updatePatterns({ ...history, patterns: [...history.patterns, pattern] }, [], createId);
  const inactiveIds = patterns.filter(({ isActive }) => !isActive).map(({ id }) => id);
  const replaced = history.patterns.find(({ id, isActive }) => isActive && inactiveIds.includes(id));
  const hasRoutine = patterns.some(({ id, samples }) => id === pattern.id && samples > 0);
  return replaced && hasRoutine ? updateById(patterns, pattern.id, { trails: replaced.trails }) : patterns;
}
