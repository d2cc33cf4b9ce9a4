import { union } from 'es-toolkit';
import { z } from 'zod';
import { COMMUTE_ROLES, commutePlaceSchema, type CommutePlace, type CommuteRole } from '@/lib/commute/commute-places';
import { createPersistedStore } from '../storage/persistence';

export const useCommute = createPersistedStore('commute', {
  schemas: {
    home: commutePlaceSchema.nullable(),
    work: commutePlaceSchema.nullable(),
    /** The roles that the user has set or declined. No place is suggested for them again. */
    decidedRoles: z.array(z.enum(COMMUTE_ROLES)),
    dismissedTripId: z.string().nullable(),
  },
  initialState: { home: null, work: null, decidedRoles: [], dismissedTripId: null },
});

export function setCommutePlace(role: CommuteRole, place: CommutePlace | null): void {
  useCommute.setState(({ decidedRoles }) => ({
    [role]: place && commutePlaceSchema.parse(place),
    decidedRoles: union(decidedRoles, [role]),
  }));
}

export function setDismissedTrip(dismissedTripId: string | null): void {
  useCommute.setState({ dismissedTripId });
}

export function declineSuggestion(role: CommuteRole): void {
  useCommute.setState(({ decidedRoles }) => ({ decidedRoles: union(decidedRoles, [role]) }));
}
