import type { Place } from '@darbak/core/api/search';
import { getRoutingPoint, isPinnedPlace } from '@darbak/core/places';
import { applyRoleName } from '@/i18n/commute-text';
import { findCommuteRole, findRoleAt } from '@/lib/commute/commute-places';
import { createPickedPlace } from '@/lib/smart-alerts/manual-trip';
import type { LearnedPlace } from '@/lib/smart-alerts/smart-alert-types';
import type { Services } from '@/services/services';
import { useCommute } from '../commute/use-commute';

/** Returns `place` as the end of a trip. One that is Home or Work follows that address from now on. */
export function createTripEnd({ device }: Services, place: Place): LearnedPlace {
  const addresses = useCommute.getState();
  const role = findCommuteRole(addresses, place) ?? (isPinnedPlace(place) ? findRoleAt(addresses, place) : undefined);
  const { name } = applyRoleName(place, addresses);
  return createPickedPlace(device.createId(), { ...getRoutingPoint(place), name }, role ?? null);
}
