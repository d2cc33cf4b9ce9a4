import { CITIES } from '@darbak/core/cities';
import { HOUR_MS, MINUTE_MS } from '@darbak/core/time';
import { ShapeSource } from '@rnmapbox/maps';
import { delay } from 'es-toolkit';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { useFavourites } from '@/store/favourites/use-favourites';
import { queryClient } from '@/store/query-client';
import { RUSH_HOUR_MS } from '@dev/times';
import {
  advanceTime,
  getLayerProps,
  getSourceProps,
  getTopMap,
  installAsGuest,
  pressControl,
  relaunchApp,
  renderApp,
  tapMap,
} from '@test/support/render-app';
import { sampleDataset } from '@test/support/sample-dataset';
import { saveMonitoredRoute, type TestServices } from '@test/support/test-services';

let services: TestServices;
beforeEach(() => void (services = installAsGuest(RUSH_HOUR_MS)));

const countRequests = (name: string) => services.api.listRequests(name).length;

function delayTraffic(delayMs: number) {
  const { traffic } = services.api.handlers;
  services.api.handlers.traffic = (request) =>
    delay(request.city === 'riyadh' ? delayMs : 0).then(() => traffic(request));
}

describe('refreshing', () => {
  beforeEach(() => renderApp(services));

  it.each([
    ['traffic', 11],
    ['weather', 2],
    ['getTrafficGeometry', 1],
  ])('in ten minutes, calls %s %d times', async (name, expected) => {
    await advanceTime(10 * MINUTE_MS + 1000);
    expect(countRequests(name)).toBe(expected);
  });

  it('does not pass the geometry to the map again', async () => {
    const renderSource = jest.spyOn(ShapeSource.prototype, 'render');
    await advanceTime(2 * MINUTE_MS);
    expect(renderSource.mock.contexts.map(({ props }) => props.id)).not.toContain('traffic');
  });

  it('skips a tick while a request is running', async () => {
    delayTraffic(90_000);
    await advanceTime(140_000);
    expect(countRequests('traffic')).toBe(2);
  });

  it.each([
    ['in the background', async () => act(() => services.device.setForeground(false))],
    ['on another tab', () => pressControl('الإعدادات', 'tab')],
  ])('pauses %s', async (_, leaveMap) => {
    await leaveMap();
    await advanceTime(20 * MINUTE_MS);
    expect(['traffic', 'weather'].map(countRequests)).toEqual([1, 1]);
  });

  it.each(['setForeground', 'setOnline'] as const)('fetches overdue data at once after %s(true)', async (setState) => {
    act(() => services.device[setState](false));
    await advanceTime(3.5 * MINUTE_MS);
    act(() => services.device[setState](true));
    await advanceTime();
    expect(screen.getByText(/آخر تحديث 5:33 م/)).toBeOnTheScreen();
  });

  it("leaves a segment's sheet open", async () => {
    await tapMap(CITIES.riyadh.centre);
    await advanceTime(MINUTE_MS);
    expect(screen.getByText('السرعة دون زحمة')).toBeOnTheScreen();
  });

  it('discards a late response for the previous city', async () => {
    delayTraffic(5000);
    await advanceTime(MINUTE_MS);
    await pressControl(/^تغيير المدينة/);
    await pressControl(CITIES.jeddah.name, 'radio');
    await advanceTime(5000);
    expect(getSourceProps('traffic').shape.features).toHaveLength(sampleDataset.manifest.cities.jeddah.segmentCount);
  });

  it("does not draw a new dataset's speeds until its geometry has arrived", async () => {
    const { handlers } = services.api;
    const { filter } = getLayerProps('traffic-red');
    const newTraffic = { ...(handlers.traffic({ city: 'riyadh' }) as object), datasetVersion: 'new', speeds: [3] };
    Object.assign(handlers, { traffic: () => newTraffic, getTrafficGeometry: () => delay(HOUR_MS) });
    await advanceTime(MINUTE_MS);
    expect(services.api.listRequests('getTrafficGeometry')[1]).toMatchObject({ datasetVersion: 'new' });
    expect(getLayerProps('traffic-red').filter).toEqual(filter);
  });

  it('holds no more timers, listeners, queries or records after eight hours', async () => {
    const countResources = () => [
      jest.getTimerCount(),
      services.location.watchers.count,
      services.reportFeed.subscribers.count,
      queryClient.getQueryCache().getAll().length,
      Object.keys(services.records).length,
    ];
    await advanceTime(HOUR_MS + 1000);
    const expected = countResources();
    await advanceTime(8 * HOUR_MS);
    expect(countResources()).toEqual(expected);
  });
});

describe('a corrupt cache', () => {
  beforeEach(async () => {
    saveMonitoredRoute(services);
    await renderApp(services);
    services.records['cache/geometry/riyadh'] = '{"polyl';
    services = await relaunchApp(services);
  });

  it('is downloaded again', () => {
    expect(countRequests('getTrafficGeometry')).toBe(2);
  });

  it('leaves user data alone', () => {
    expect(useFavourites.getState().routes).toHaveLength(1);
  });
});

describe('the layout', () => {
  beforeEach(() => renderApp(services));

  it('names the city once', () => {
    expect(screen.getAllByText(/الرياض/)).toHaveLength(1);
  });

  it('shows the legend only after a tap on the traffic status', async () => {
    expect(screen.queryByText('زحمة متوسطة')).toBeNull();
    await pressControl(/آخر تحديث/);
    expect(screen.getByText('زحمة متوسطة')).toBeOnTheScreen();
  });

  it("moves Mapbox's logo up when the card grows", () => {
    const getLogoBottom = () => getTopMap().view.props.logoPosition.bottom;
    const previousBottom = getLogoBottom();
    fireEvent(screen.getByTestId('map-card'), 'layout', { nativeEvent: { layout: { height: 116 } } });
    expect(getLogoBottom()).toBe(previousBottom + 72);
  });
});

it('warns of the crowds that the colours omit in Mecca before the Friday prayer', async () => {
  services = installAsGuest(Date.parse('2027-01-15T11:30+03:00'));
  services.location.setPosition(CITIES.mecca.centre);
  await renderApp(services);
  expect(screen.getByText('لا يشمل زحام الحرم')).toBeOnTheScreen();
});

it.each([
  ['ttt', 'حسب المعتاد'],
  ['trt', 'حسب المعتاد والبلاغات'],
  ['trf', 'المعتاد مع قياسات سابقة'],
  ['rfl', 'المعتاد مع بيانات مباشرة'],
])('describes the sources "%s" as «%s»', async (sources, expected) => {
  const { traffic } = services.api.handlers;
  services.api.handlers.traffic = (request) => ({ ...(traffic(request) as object), sources });
  await renderApp(services);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});
