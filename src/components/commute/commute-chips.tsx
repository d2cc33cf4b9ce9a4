import { areConnected, CITIES } from '@darbak/core/cities';
import type { ReactNode } from 'react';
import { useLikelyTrip } from '@/hooks/commute/use-likely-trip';
import { useSettledPosition } from '@/hooks/device/use-settled-position';
import { useActiveCity } from '@/hooks/map/use-active-city';
import { openDestination } from '@/hooks/route/trip-links';
import { nameByRole } from '@/i18n/commute-text';
import { COMMUTE_ROLES, isAtPlace } from '@/lib/commute/commute-places';
import { useCommute } from '@/store/commute/use-commute';
import { Chip } from '../ui/chip';
import { ROLE_ICONS } from './role-icons';

/** Home and Work among the Map's chips, unless the user is there or the card already offers the trip. */
export function CommuteChips(): ReactNode {
  const places = useCommute();
  const position = useSettledPosition();
  const { centre } = CITIES[useActiveCity()];
  const trip = useLikelyTrip();
  const tripEnd = trip?.type === 'commute' ? trip.place : trip?.departure.to;

  return COMMUTE_ROLES.map((role) => {
    const place = places[role];
    if (!place || !areConnected(centre, place)) return null;
    if ([position, tripEnd].some((point) => point && isAtPlace(point, place))) return null;
    const destination = nameByRole(place, role);
    const openTrip = (): void => openDestination(destination);
    return <Chip key={role} label={destination.name} icon={ROLE_ICONS[role]} isFloating onPress={openTrip} />;
  });
}
