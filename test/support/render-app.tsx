import { fromPosition, type LatLng } from '@darbak/core/geo';
import { LineLayer, ShapeSource } from '@rnmapbox/maps';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import type { LineString } from 'geojson';
import { AppProviders } from '@/components/app-providers';
import { createMapService } from '@/services/native/map';
import { updatePreferences } from '@/store/settings/use-preferences';
import { HOME } from '@dev/simulators/commute';
import { toScreenPoint } from './mapbox/camera';
import { listNativeMaps } from './mapbox/native-map';
import { getPinCentre } from './mapbox/rendering';
import { installApp, restartApp, type TestServices } from './test-services';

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
  for (const stepMs of [durationMs, 0, 1, 1]) {
    await act(() => jest.advanceTimersByTimeAsync(stepMs));
    for (const map of listNativeMaps()) map.deliverEvents();
  }
}

/** Ends the app's process, waits for `closedMs`, and returns the services of the next launch. */
export async function relaunchApp(previous: TestServices, closedMs = 0) {
  screen.unmount();
  jest.setSystemTime(Date.now() + closedMs);
  const services = restartApp(previous);
  await renderApp(services);
  return services;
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

export function getTopMap() {
  return listNativeMaps().at(-1)!;
}

export function getCamera() {
  return getTopMap().camera;
}

/** Drags the topmost map to `centre`, and lets it come to rest. */
export async function panMap(centre: LatLng, zoom = getCamera().zoom) {
  const map = getTopMap();
  map.camera = { centre, zoom };
  map.reportCamera(true);
  await advanceTime(1000);
}

export async function tapMap(point: LatLng) {
  getTopMap().tapAt(toScreenPoint(getCamera(), point));
  await advanceTime();
}

/** Taps the topmost map where it draws a pin, or a part of a line that no other line shares. */
export async function pressFeature(sourceId: string, index = 0) {
  const map = getTopMap();
  const target = map.listSourceFeatures(sourceId)[index];
  const drawnFeatures = map.listDrawnFeatures();
  if (target.geometry.type === 'LineString') {
    const otherLines = drawnFeatures.filter(({ feature }) => feature !== target).map(({ feature }) => feature.geometry);
    const sharedPositions = new Set(otherLines.flatMap((line) => (line as LineString).coordinates.map(String)));
    const positions = target.geometry.coordinates.filter((position) => !sharedPositions.has(String(position)));
    return tapMap(fromPosition(positions[Math.floor(positions.length / 2)]));
  }
  const pin = drawnFeatures.find(({ feature }) => feature === target)!;
  map.tapAt(getPinCentre(map.camera, pin));
  await advanceTime();
}
