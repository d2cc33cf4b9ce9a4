import { cityIdSchema } from '@darbak/core/cities';
import { z } from 'zod';
import { createPersistedStore } from '../storage/persistence';

const locationProblemSchema = z.enum(['locationOff', 'servicesOff', 'approximateLocation', 'outsideCities']);
export type LocationProblem = z.infer<typeof locationProblemSchema>;

export const useMapPreferences = createPersistedStore('map', {
  schemas: {
    /** The last city that the user was in, picked outside all cities, or picked in answer to the location banner. */
    recentCity: cityIdSchema.nullable(),
    /** The problem whose banner stays closed until location works again. */
    dismissedProblem: locationProblemSchema.nullable(),
  },
  initialState: { recentCity: null, dismissedProblem: null },
});
