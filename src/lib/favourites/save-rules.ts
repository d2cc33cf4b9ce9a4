import { getDistanceM, type LatLng } from '@darbak/core/geo';

export type SaveResult = 'saved' | 'duplicate' | 'full';

export const MAX_FAVOURITE_PLACES = 50;
const DUPLICATE_DISTANCE_M = 50;

export function getSaveResult(destination: LatLng, savedDestinations: LatLng[], maxCount: number): SaveResult {
  if (savedDestinations.some((saved) => getDistanceM(saved, destination) <= DUPLICATE_DISTANCE_M)) return 'duplicate';
  return savedDestinations.length >= maxCount ? 'full' : 'saved';
}
