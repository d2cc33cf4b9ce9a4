import type * as Audio from 'expo-audio';
import type * as BackgroundTask from 'expo-background-task';
import type * as Location from 'expo-location';
import type * as Notifications from 'expo-notifications';
import type * as Speech from 'expo-speech';
import type * as TaskManager from 'expo-task-manager';
import type { AppState, Linking, Platform } from 'react-native';

/** The parts of the native libraries that the location, background, speech and notification services call. */
export interface NativeLibraries {
  AppState: Pick<typeof AppState, 'currentState'>;
  Audio: Pick<typeof Audio, 'setAudioModeAsync' | 'setIsAudioActiveAsync'>;
  BackgroundTask: Pick<typeof BackgroundTask, 'BackgroundTaskResult' | 'registerTaskAsync'>;
  Linking: Pick<typeof Linking, 'openSettings' | 'sendIntent'>;
  Location: Pick<
    typeof Location,
    | 'Accuracy'
    | 'ActivityType'
    | 'getBackgroundPermissionsAsync'
    | 'getForegroundPermissionsAsync'
    | 'hasServicesEnabledAsync'
    | 'requestBackgroundPermissionsAsync'
    | 'requestForegroundPermissionsAsync'
    | 'startGeofencingAsync'
    | 'startLocationUpdatesAsync'
    | 'watchHeadingAsync'
    | 'watchPositionAsync'
  >;
  Notifications: Pick<
    typeof Notifications,
    | 'addNotificationResponseReceivedListener'
    | 'AndroidImportance'
    | 'cancelScheduledNotificationAsync'
    | 'clearLastNotificationResponse'
    | 'getLastNotificationResponse'
    | 'getPermissionsAsync'
    | 'requestPermissionsAsync'
    | 'SchedulableTriggerInputTypes'
    | 'scheduleNotificationAsync'
    | 'setNotificationChannelAsync'
    | 'setNotificationHandler'
  >;
  Platform: Pick<typeof Platform, 'OS'>;
  Speech: Pick<typeof Speech, 'getAvailableVoicesAsync' | 'speak' | 'stop'>;
  TaskManager: Pick<
    typeof TaskManager,
    'defineTask' | 'getTaskOptionsAsync' | 'isTaskRegisteredAsync' | 'unregisterTaskAsync'
  >;
}
