import { LineLayer, MapView, ShapeSource } from '@rnmapbox/maps';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppProviders } from '@/components/app-providers';
import { createMapService } from '@/services/native/map';
import { updatePreferences } from '@/store/settings/use-preferences';
import { HOME } from '@dev/simulators/commute';
import { installApp, type TestServices } from './test-services';

/** Returns the services of a guest at `HOME` who has finished onboarding and allowed location. */
export function installAsGuest(nowMs?: number) {
  const services = installApp(nowMs);
  services.location.access.foreground = 'granted';
  services.location.setPosition(HOME);
  updatePreferences({ hasOnboarded: true });
  return services;
}

export async function renderApp(services: TestServices, initialUrl = '/') {
  const nowMs = Date.now();
  services.map = createMapService('pk.test');
  renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  // renderRouter installs new fake timers, which start at the real time.
  jest.setSystemTime(nowMs);
  await advanceTime();
}

/** Lets timers, requests and the renders that they cause finish. */
export async function advanceTime(durationMs = 0) {
  for (const stepMs of [durationMs, 1, 1]) {
    await act(() => jest.advanceTimersByTimeAsync(stepMs));
    // A map mounts its children after its first layout.
    for (const map of screen.UNSAFE_queryAllByType(MapView)) {
      if (map.findAllByType(ShapeSource).length > 0) continue;
      fireEvent(map.children[0] as typeof map, 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } });
    }
  }
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name })[0]);
  await advanceTime();
}

export async function setSwitch(name: string, isOn: boolean) {
  fireEvent(screen.getByLabelText(name), 'valueChange', isOn);
  await advanceTime();
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(250);
}

export function getSourceProps(id: string) {
  return screen.UNSAFE_getAllByType(ShapeSource).findLast(({ props }) => props.id === id)!.props;
}

export function getLayerProps(id: string) {
  return screen.UNSAFE_getAllByType(LineLayer).findLast(({ props }) => props.id === id)!.props;
}

export async function pressFeature(sourceId: string, index = 0) {
  const { onPress, shape } = getSourceProps(sourceId);
  act(() => onPress({ features: [shape.features[index]] }));
  await advanceTime();
}
