import type { ReportDraft } from '@darbak/core/api/reports';
import { getDistanceM, toLatLng } from '@darbak/core/geo';
import { getTravelHeadingDeg, type LocationFix } from '../location-fix';
import type { NavigationState } from '../navigation/navigation-state';

export type ReportLocation = Pick<ReportDraft, 'lat' | 'lng' | 'headingDeg'>;

/** The distance of 15 s at 120 km/h, which is enough time to choose a type. */
const MAX_DISTANCE_FROM_OPENING_M = 500;

/** While no location arrives, as in a tunnel, `fix` stays at the entrance and only `tripState` follows the car. */
export function getCarLocation(fix: LocationFix | null, tripState?: NavigationState): ReportLocation | null {
  if (tripState?.isEstimated) return { ...toLatLng(tripState.position), headingDeg: tripState.headingDeg };
  return fix && { ...toLatLng(fix), headingDeg: getTravelHeadingDeg(fix) };
}

/** Returns where the form was opened, which is nearest to the incident, unless the car has left that point behind. */
export function getReportLocation(opening: ReportLocation, current: ReportLocation | null): ReportLocation {
  return current && getDistanceM(opening, current) > MAX_DISTANCE_FROM_OPENING_M ? current : opening;
}
