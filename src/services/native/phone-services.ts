import { t } from '@/i18n';
import type { Clock } from '../clock';
import type { Services } from '../services';
import { createBackgroundService } from './background';
import type { NativeLibraries } from './libraries';
import { createLocationService } from './location';
import { createNotificationService } from './notifications';
import { createSpeechService } from './speech';

export type PhoneServices = Pick<Services, 'background' | 'location' | 'notifications' | 'speech'>;

/** `libraries` is a parameter so that the preview and the tests run these same services. */
export function createPhoneServices(libraries: NativeLibraries, clock: Clock): PhoneServices {
  return {
    background: createBackgroundService(libraries, clock, {
      navigation: { notificationTitle: t('navigation.serviceTitle'), notificationBody: t('navigation.serviceNotice') },
      smartAlerts: { notificationTitle: t('smartAlerts.title'), notificationBody: t('smartAlerts.serviceNotice') },
    }),
    location: createLocationService(libraries),
    notifications: createNotificationService(libraries, clock, {
      favourites: t('settings.favouriteAlerts'),
      departures: t('smartAlerts.title'),
    }),
    speech: createSpeechService(libraries),
  };
}
