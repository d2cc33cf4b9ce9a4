import { getReactNativePersistence } from 'firebase/auth';
import { t } from '@/i18n';
import { createApiClient } from '../api-client';
import { systemClock } from '../clock';
import { readConfig } from '../config';
import { createFirebaseServices, getFunctionsUrl } from '../firebase/firebase-services';
import type { Services } from '../services';
import { backgroundService } from './background';
import { deviceService } from './device';
import { locationService } from './location';
import { createMapService } from './map';
import { createNotificationService } from './notifications';
import { speechService } from './speech';
import { createSessionStorage, createStorageService } from './storage';

export function createNativeServices(): Services {
  const { backend, mapboxToken } = readConfig();
  const notifications = createNotificationService({
    favourites: t('settings.favouriteAlerts'),
    departures: t('smartAlerts.title'),
  });
  return {
    ...createFirebaseServices(backend, getReactNativePersistence(createSessionStorage()), notifications),
    api: createApiClient(getFunctionsUrl(backend), systemClock),
    background: backgroundService,
    clock: systemClock,
    device: deviceService,
    location: locationService,
    map: createMapService(mapboxToken),
    notifications,
    speech: speechService,
    storage: createStorageService(),
  };
}
