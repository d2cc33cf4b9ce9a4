import type { ReportDraft } from '@darbak/core/api/reports';
import { getDistanceM, toLatLng } from '@darbak/core/geo';
import { getTravelHeadingDeg, type LocationFix } from '../location-fix';

export type ReportLocation = Pick<ReportDraft, 'lat' | 'lng' | 'headingDeg'>;

/** The distance of 15 s at 120 km/h, which is enough time to choose a type. */
const MAX_DISTANCE_FROM_OPENING_M = 500;

/** Returns where the form was opened, which is nearest to the incident, unless the car has left that point behind. */
export function getReportLocation(openingFix: LocationFix, currentFix: LocationFix | null): ReportLocation {
  const hasLeft = currentFix !== null && getDistanceM(openingFix, currentFix) > MAX_DISTANCE_FROM_OPENING_M;
  const fix = hasLeft ? currentFix : openingFix;
  return { ...toLatLng(fix), headingDeg: getTravelHeadingDeg(fix) };
}
