import { DAY_MS, HOUR_MS, MINUTE_MS } from '@darbak/core/time';
import { act, screen } from 'expo-router/testing-library';
import { ApiError } from '@/services/api-client';
import { RUSH_HOUR_MS } from '@dev/times';
import { listDrawnLevels, serveDividedRoad } from '@test/support/mapbox/traffic';
import version1Records from '@test/support/records-v1.json';
import { advanceTime, installAsGuest, pressControl, relaunchApp, renderApp } from '@test/support/render-app';
import { shiftPhoneClock, type TestServices } from '@test/support/test-services';

const COLOURED = ['green', 'red'] as const;
const UNKNOWN = ['unknown', 'unknown'];

let services: TestServices;

beforeEach(() => {
  services = installAsGuest(RUSH_HOUR_MS);
  serveDividedRoad(services, [...COLOURED]);
});

const queryWeatherChip = () => screen.queryByRole('button', { name: /^الطقس المتوقع/ });

/** The monotonic clock stands still while the phone sleeps. */
async function sleepPhone(durationMs: number) {
  act(() => services.device.setForeground(false));
  jest.setSystemTime(Date.now() + durationMs);
  act(() => services.device.setForeground(true));
  await advanceTime();
}

async function relaunchOffline(closedMs: number) {
  services.device.isOnline = false;
  services = await relaunchApp(services, closedMs);
}

describe('while the server is down', () => {
  beforeEach(async () => {
    await renderApp(services);
    services.api.isServerUp = false;
    await advanceTime(MINUTE_MS);
  });

  it('says "outdated" after the first failure', () => {
    expect(screen.getByText('بيانات غير محدّثة')).toBeOnTheScreen();
  });

  it('keeps the colours after the first failure', () => {
    expect(listDrawnLevels()).toEqual(COLOURED);
  });

  it('says "unknown" five minutes after the last success', async () => {
    await advanceTime(4 * MINUTE_MS + 5000);
    expect(screen.getByText(/حالة الطرق غير معروفة/)).toBeOnTheScreen();
  });

  it('restores the colours when the server recovers', async () => {
    await advanceTime(5 * MINUTE_MS);
    services.api.isServerUp = true;
    await advanceTime(MINUTE_MS);
    expect(listDrawnLevels()).toEqual(COLOURED);
  });
});

describe('while the first traffic request fails', () => {
  beforeEach(async () => {
    services.api.isServerUp = false;
    await renderApp(services);
  });

  it('draws the traffic within 5 s of a recovery', async () => {
    services.api.isServerUp = true;
    await advanceTime(5000);
    expect(listDrawnLevels()).toEqual(COLOURED);
  });

  it('returns to one request a minute after two retries', async () => {
    await advanceTime(1.5 * MINUTE_MS);
    expect(services.api.listRequests('traffic')).toHaveLength(4);
  });
});

describe('after the first weather request fails', () => {
  it('shows the weather after Retry', async () => {
    services.api.isServerUp = false;
    await renderApp(services);
    services.api.isServerUp = true;
    await pressControl('إعادة المحاولة');
    expect(queryWeatherChip()).toBeOnTheScreen();
  });

  it('shows the weather a minute later without a tap', async () => {
    const { handlers } = services.api;
    handlers.weather = jest.fn(handlers.weather).mockRejectedValueOnce(new ApiError('internal') as never);
    await renderApp(services);
    await advanceTime(MINUTE_MS);
    expect(queryWeatherChip()).toBeOnTheScreen();
  });
});

describe('an offline launch', () => {
  beforeEach(() => renderApp(services));

  it('draws the cached colours after a minute', async () => {
    await relaunchOffline(MINUTE_MS);
    expect(listDrawnLevels()).toEqual(COLOURED);
  });

  it('marks the weather as outdated after 60 hours', async () => {
    await relaunchOffline(60 * HOUR_MS);
    expect(screen.getByText('غير محدّث')).toBeOnTheScreen();
  });

  it('gives the date of the last update after 60 hours', async () => {
    await relaunchOffline(60 * HOUR_MS);
    expect(screen.getByText(/^آخر تحديث \d+ يناير، 5:30 م/)).toBeOnTheScreen();
  });

  it.each([/^آخر تحديث/, /^الطقس المتوقع/])("shows %s from version 1's cache", async (name) => {
    for (const [key, record] of Object.entries(version1Records)) {
      if (key.startsWith('cache/')) services.records[key] = JSON.stringify(record);
    }
    await relaunchOffline(MINUTE_MS);
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('does not revive the colours when a clock that was set back reaches their time', async () => {
    shiftPhoneClock(services, -HOUR_MS);
    await relaunchOffline(50 * MINUTE_MS);
    await advanceTime(11 * MINUTE_MS);
    expect(listDrawnLevels()).toEqual(UNKNOWN);
  });
});

describe.each([-3 * HOUR_MS, -4 * MINUTE_MS, 365 * DAY_MS])("after the phone's clock moves by %d ms", (offsetMs) => {
  beforeEach(async () => {
    await renderApp(services);
    shiftPhoneClock(services, offsetMs);
  });

  it('keeps the colours for four minutes offline', async () => {
    act(() => services.device.setOnline(false));
    await advanceTime(4 * MINUTE_MS);
    expect(listDrawnLevels()).toEqual(COLOURED);
  });

  it('turns unknown after five minutes offline', async () => {
    act(() => services.device.setOnline(false));
    await advanceTime(5 * MINUTE_MS + 5000);
    expect(listDrawnLevels()).toEqual(UNKNOWN);
  });

  it('counts sleep towards the five minutes', async () => {
    act(() => services.device.setOnline(false));
    await sleepPhone(6 * MINUTE_MS);
    expect(listDrawnLevels()).toEqual(UNKNOWN);
  });

  it('marks nothing as outdated while refreshes succeed', async () => {
    await advanceTime(10_000);
    expect(screen.queryAllByText(/غير محدّث/)).toHaveLength(0);
  });

  it("goes on refreshing, with the server's time", async () => {
    await advanceTime(2 * MINUTE_MS);
    expect(screen.getByText(/^آخر تحديث 5:32 م/)).toBeOnTheScreen();
  });

  it.each(['traffic', 'weather'])('requests overdue %s at once after sleep', async (name) => {
    await sleepPhone(11 * MINUTE_MS);
    expect(services.api.listRequests(name)).toHaveLength(2);
  });

  it.each([
    [MINUTE_MS, COLOURED],
    [6 * MINUTE_MS, UNKNOWN],
  ])('counts %d ms between two launches', async (closedMs, expected) => {
    await advanceTime(MINUTE_MS);
    await relaunchOffline(closedMs);
    expect(listDrawnLevels()).toEqual(expected);
  });
});
