import '@rnmapbox/maps/setup-jest';
import 'react-native-gesture-handler/jestSetup';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { NativeModules } from 'react-native';

// The library's mock never reports a dismissal, which the app waits for before it unmounts a sheet.
jest.mock('@lodev09/react-native-true-sheet', () => {
  const mock = jest.requireActual('@lodev09/react-native-true-sheet/mock');
  class TrueSheet extends mock.TrueSheet {
    dismiss = async () => this.props.onDidDismiss();
  }
  return { ...mock, TrueSheet };
});

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

// expo-router's test renderer installs Reanimated's mock, which lacks these parts that react-native-sortables uses.
jest.mock('react-native-reanimated/mock', () => {
  const mock = jest.requireActual('react-native-reanimated/mock');
  return {
    ...mock,
    LayoutAnimationConfig: ({ children }: { children: unknown }) => children,
    isSharedValue: (value: { value?: unknown } | undefined) => value?.value !== undefined,
    isWorkletFunction: () => false,
    makeMutable: mock.useSharedValue,
    useFrameCallback: () => ({ setActive: jest.fn() }),
  };
});

// Mapbox's mock lags behind its native modules in these two.
NativeModules.RNMBXModule.EventTypes.CameraChanged = 'camerachanged';
NativeModules.RNMBXModule.setAccessToken.mockResolvedValue('');

// The preset poses as Expo Go, which the app never runs in.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

// Each screen test leaves about 300 MB of garbage, and Jest reports a leak when a worker takes over 500 ms to release it.
afterAll(() => {
  setFlagsFromString('--expose-gc');
  runInNewContext('gc')();
});
