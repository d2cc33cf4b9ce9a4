import '@rnmapbox/maps/setup-jest';
import 'react-native-gesture-handler/jestSetup';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { NativeModules } from 'react-native';
import type { SortableGridProps } from 'react-native-sortables';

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

// The library needs more of Reanimated than the mock that expo-router's test renderer installs. Browser tests drag.
jest.mock('react-native-sortables', () => {
  const { Fragment } = jest.requireActual('react');
  return {
    Grid: ({ data, renderItem }: SortableGridProps<{ key: string }>) =>
      data.map((item, index) => <Fragment key={item.key}>{renderItem({ item, index })}</Fragment>),
    Handle: Fragment,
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
