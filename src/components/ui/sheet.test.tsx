import { TrueSheet } from '@lodev09/react-native-true-sheet';
import { act, screen } from 'expo-router/testing-library';
import { advanceTime, installAsGuest, pressControl, renderApp } from '@test/support/render-app';
import type { TestServices } from '@test/support/test-services';

let services: TestServices;

/** iOS ignores `dismiss` while a sheet is being presented, and after a pushed screen has hidden it. */
function ignoreNextDismissal() {
  jest.spyOn(screen.UNSAFE_getByType(TrueSheet).instance, 'dismiss').mockResolvedValueOnce(undefined);
}

beforeEach(async () => {
  services = installAsGuest();
  await renderApp(services, '/settings');
  await pressControl(/^المظهر/);
});

it('dismisses a sheet that was closed during its presentation', async () => {
  ignoreNextDismissal();
  await pressControl('إغلاق');
  act(() => screen.UNSAFE_getByType(TrueSheet).props.onDidPresent?.());
  await advanceTime();
  expect(screen.UNSAFE_queryByType(TrueSheet)).toBeNull();
});

it('removes a sheet when another screen opens', async () => {
  ignoreNextDismissal();
  act(() => services.sharing.receiveText('24.7136, 46.6753'));
  await advanceTime();
  expect(screen.UNSAFE_queryByType(TrueSheet)).toBeNull();
});
