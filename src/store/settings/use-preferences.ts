import { cityIdSchema } from '@darbak/core/cities';
import { z } from 'zod';
import { THEME_PREFERENCES } from '@/services/device';
import { createPersistedStore } from '../storage/persistence';

export const usePreferences = createPersistedStore('preferences', {
  schemas: {
    hasOnboarded: z.boolean(),
    defaultCity: cityIdSchema,
    theme: z.enum(THEME_PREFERENCES),
    notifyFavourites: z.boolean(),
    notifySmartAlerts: z.boolean(),
    /** True while learning is on. */
    smartAlerts: z.boolean(),
    isVoiceEnabled: z.boolean(),
    showsPrayerTimes: z.boolean(),
    /** Null until the user has been asked. */
    sharesSpeeds: z.boolean().nullable(),
    hasSeenVoiceNotice: z.boolean(),
    hasSeenBackgroundOffer: z.boolean(),
    hasSeenExactAlarmOffer: z.boolean(),
    guestId: z.string(),
    userId: z.string().nullable(),
    email: z.string().nullable(),
    pushToken: z.string().nullable(),
  },
  initialState: {
    hasOnboarded: false,
    defaultCity: 'riyadh',
    theme: 'system',
    notifyFavourites: true,
    notifySmartAlerts: true,
    smartAlerts: false,
    isVoiceEnabled: true,
    showsPrayerTimes: true,
    sharesSpeeds: null,
    hasSeenVoiceNotice: false,
    hasSeenBackgroundOffer: false,
    hasSeenExactAlarmOffer: false,
    guestId: '',
    userId: null,
    email: null,
    pushToken: null,
  },
  migrations: [({ notifyDepartures = true, ...state }) => ({ ...state, notifySmartAlerts: notifyDepartures })],
});

export function updatePreferences(changes: Partial<ReturnType<typeof usePreferences.getState>>): void {
  usePreferences.setState(changes);
}
