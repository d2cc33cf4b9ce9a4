import { floorToMinute } from '@darbak/core/time';
import { useEffect } from 'react';
import type { TripDraft } from '@/lib/route/trip-draft';
import { TIME_STEP_MS } from '@/lib/smart-alerts/estimates';
import { findDraftDeparture, isOwnDraft } from '@/lib/smart-alerts/trip-preview';
import type { UpcomingDeparture } from '@/lib/smart-alerts/upcoming-departures';
import { updatePattern } from '@/store/smart-alerts/use-smart-alerts';
import type { RoutePlan } from '../route/use-route-plan';
import { useUpcomingDepartures } from './use-next-departure';

/** Further apart, two departures also differ in their typical traffic. */
const MAX_DEPARTURE_GAP_MS = 2 * TIME_STEP_MS;

/** Returns null unless `plan` and the departure's estimate describe the same path at about the same time. */
function measureRoundingOffsetS({ estimate }: UpcomingDeparture, draft: TripDraft, plan: RoutePlan): number | null {
  if (plan.status !== 'found' || !estimate?.comparison) return null;
  const route = plan.routes[plan.preferredIndex ?? 0];
  const isUsualPath = plan.preferredIndex !== null || (!draft.preferredPolyline && estimate.source === 'typical');
  const gapMs = Math.abs(Date.parse(route.departAt) - estimate.departAtMs);
  return isUsualPath && gapMs <= MAX_DEPARTURE_GAP_MS
    ? route.usualDurationS - estimate.comparison.usualDurationS
    : null;
}

/**
 * Returns the regular trip or reminder that Route Preview shows. Only this screen requests a trip's exact ends, so it
 * also stores the pattern's `roundingOffsetS`.
 */
export function usePreviewedDeparture(draft: TripDraft, plan: RoutePlan, nowMs: number): UpcomingDeparture | undefined {
  const departure = findDraftDeparture(useUpcomingDepartures(floorToMinute(nowMs)), draft);
  const patternId = departure?.pattern.id;
  const roundingOffsetS =
    departure && isOwnDraft(departure, draft) ? measureRoundingOffsetS(departure, draft, plan) : null;
  useEffect(() => {
    if (patternId !== undefined && roundingOffsetS !== null) updatePattern(patternId, { roundingOffsetS });
  }, [patternId, roundingOffsetS]);
  return departure;
}
