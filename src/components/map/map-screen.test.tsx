import { CITIES } from '@darbak/core/cities';
import { HOUR_MS, MINUTE_MS } from '@darbak/core/time';
import { ShapeSource } from '@rnmapbox/maps';
import { delay } from 'es-toolkit';
import { act, screen } from 'expo-router/testing-library';
import { useFavourites } from '@/store/favourites/use-favourites';
import { queryClient } from '@/store/query-client';
import { RUSH_HOUR_MS } from '@dev/times';
import {
  advanceTime,
  getLayerProps,
  getSourceProps,
  installAsGuest,
  pressControl,
  pressFeature,
  renderApp,
} from '@test/support/render-app';
import { sampleDataset } from '@test/support/sample-dataset';
import { restartApp, saveMonitoredRoute, type TestServices } from '@test/support/test-services';

let services: TestServices;
beforeEach(() => void (services = installAsGuest(RUSH_HOUR_MS)));

const countRequests = (name: string) => services.api.listRequests(name).length;

function delayTraffic(delayMs: number) {
  const { traffic } = services.api.handlers;
  services.api.handlers.traffic = (request) =>
    delay(request.city === 'riyadh' ? delayMs : 0).then(() => traffic(request));
}

async function relaunchApp() {
  screen.unmount();
  services = restartApp(services);
  await renderApp(services);
}

describe('refreshing', () => {
  beforeEach(() => renderApp(services));

  it('requests traffic every 60 s, weather every 600 s and the geometry once', async () => {
    await advanceTime(10 * MINUTE_MS + 1000);
    expect(['traffic', 'weather', 'getTrafficGeometry'].map(countRequests)).toEqual([11, 2, 1]);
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
    await pressFeature('traffic');
    await advanceTime(MINUTE_MS);
    expect(screen.getByText(sampleDataset.readGeometry('riyadh').names[0])).toBeOnTheScreen();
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

  it('keeps the colours and says "outdated" after the first failure', async () => {
    const { filter } = getLayerProps('traffic-red');
    services.api.isServerUp = false;
    await advanceTime(MINUTE_MS);
    expect(screen.getByText('بيانات غير محدّثة')).toBeOnTheScreen();
    expect(getLayerProps('traffic-red').filter).toEqual(filter);
  });

  it('turns unknown five minutes after the last success, and recovers with the server', async () => {
    services.api.isServerUp = false;
    await advanceTime(5 * MINUTE_MS + 5000);
    expect(screen.getByText(/حالة الطرق غير معروفة/)).toBeOnTheScreen();
    services.api.isServerUp = true;
    await advanceTime(MINUTE_MS);
    expect(screen.getByText('آخر تحديث 5:36 م · حسب المعتاد')).toBeOnTheScreen();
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

describe('the cache', () => {
  it('is drawn at an offline launch', async () => {
    await renderApp(services);
    services.device.isOnline = false;
    await relaunchApp();
    expect(screen.getByText(/آخر تحديث 5:30 م/)).toBeOnTheScreen();
    expect(screen.getByText('18° الرياض')).toBeOnTheScreen();
  });

  it('is replaced when it is corrupt, and user data stays', async () => {
    saveMonitoredRoute(services);
    await renderApp(services);
    services.records['cache/geometry/riyadh'] = '{"polyl';
    await relaunchApp();
    expect([countRequests('getTrafficGeometry'), useFavourites.getState().routes.length]).toEqual([2, 1]);
  });
});

it.each([
  [{ foreground: 'blocked' }, 'الموقع متوقف – اختر مدينة'],
  [{ isPrecise: false }, /موقعك تقريبي/],
  [{ areServicesEnabled: false }, /خدمات الموقع متوقفة/],
])('shows a banner for the location access %j', async (access, message) => {
  Object.assign(services.location.access, access);
  await renderApp(services);
  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('shows the default city to a user outside the five cities', async () => {
  services.location.setPosition({ lat: 18.2, lng: 42.5 });
  await renderApp(services);
  expect(screen.getByText('أنت خارج المدن المدعومة')).toBeOnTheScreen();
  expect(services.api.listRequests('traffic')).toEqual([{ city: 'riyadh' }]);
});
