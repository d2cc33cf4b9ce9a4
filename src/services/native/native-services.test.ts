import { NativeModules } from 'react-native';
import { createFirebaseServices } from '../firebase/firebase-services';
import { createNativeServices } from './native-services';

jest.mock('expo-audio', () => ({}));
jest.mock('expo-notifications', () => ({}));
jest.mock('./notifications');
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('../firebase/firebase-services');

const VARIABLES = {
  EXPO_PUBLIC_MAPBOX_TOKEN: 'pk.token',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
};

beforeEach(() => void Object.assign(process.env, VARIABLES));

it.each(Object.keys(VARIABLES))('names %s when it is blank', (name) => {
  Object.assign(process.env, { [name]: ' ' });
  expect(createNativeServices).toThrow(name);
});

it('connects to the configured project with a session that persists', () => {
  createNativeServices();
  const [backend, persistence] = jest.mocked(createFirebaseServices).mock.lastCall!;
  expect([backend, persistence.type]).toEqual([{ projectId: 'project', apiKey: 'key', appId: 'app' }, 'LOCAL']);
});

it("turns Mapbox's telemetry off", async () => {
  createNativeServices();
  await new Promise(setImmediate);
  expect(NativeModules.RNMBXModule.setTelemetryEnabled).toHaveBeenCalledWith(false);
});
