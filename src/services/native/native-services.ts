import * as Audio from 'expo-audio';
import * as BackgroundTask from 'expo-background-task';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import * as Speech from 'expo-speech';
import * as TaskManager from 'expo-task-manager';
import { getReactNativePersistence } from 'firebase/auth';
import { AppState, Linking, Platform } from 'react-native';
import { createApiClient } from '../api-client';
import { systemClock } from '../clock';
import { readConfig } from '../config';
import { createFirebaseServices, getFunctionsUrl } from '../firebase/firebase-services';
import type { Services } from '../services';
import { deviceService } from './device';
import { createMapService } from './map';
import { createPhoneServices } from './phone-services';
import { sharingService } from './sharing';
import { createSessionStorage, createStorageService } from './storage';

export function createNativeServices(): Services {
  const { backend, mapboxToken } = readConfig();
  const phoneServices = createPhoneServices(
    { AppState, Audio, BackgroundTask, Linking, Location, Notifications, Platform, Speech, TaskManager },
    systemClock,
  );
  return {
    ...phoneServices,
    ...createFirebaseServices(backend, getReactNativePersistence(createSessionStorage()), phoneServices.notifications),
    api: createApiClient(getFunctionsUrl(backend), systemClock),
    clock: systemClock,
    device: deviceService,
    map: createMapService(mapboxToken),
    sharing: sharingService,
    storage: createStorageService(),
  };
}
