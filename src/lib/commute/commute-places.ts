import { placeSchema } from '@darbak/core/api/search';
import { z } from 'zod';

export const COMMUTE_ROLES = ['home', 'work'] as const;
export type CommuteRole = (typeof COMMUTE_ROLES)[number];

export const commutePlaceSchema = placeSchema.extend({
  /** True for a copy of a learned place, whose exact position is sent only when the user opens or starts a trip. */
  isLearned: z.boolean(),
});
export type CommutePlace = z.infer<typeof commutePlaceSchema>;

export type CommutePlaces = Record<CommuteRole, CommutePlace | null>;
