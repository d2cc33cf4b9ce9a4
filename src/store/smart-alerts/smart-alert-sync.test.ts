import { movePoint } from '@darbak/core/geo';
import { decodePolyline } from '@darbak/core/polyline';
import { ALL_WEEKDAYS, getTimeMs, HOUR_MS, MINUTE_MS } from '@darbak/core/time';
import { chunk, range } from 'es-toolkit';
import type { LocationFix } from '@/lib/location-fix';
import { createSchedule } from '@/lib/smart-alerts/schedule';
import {
  addStop,
  HOME,
  listWorkdays,
  planRoundTrips,
  simulateStay,
  simulateTrips,
  WORK,
} from '@dev/simulators/commute';
import { NIGHT_MS } from '@dev/times';
import { planCommute } from '@test/support/fixtures';
import { addTrip, installWithLearning, measureJam, SUNDAY, wakeAppAt } from '@test/support/smart-alerts';
import { restartApp, type TestServices } from '@test/support/test-services';
import { updatePreferences } from '../settings/use-preferences';
import { clearLearnedData } from './smart-alert-sync';
import { syncSmartAlertTracking } from './tracking';
import { updatePattern, useSmartAlerts } from './use-smart-alerts';

const DEPARTURE_MINUTE = 7 * 60 + 10;
const ALERT_MS = getTimeMs(SUNDAY, DEPARTURE_MINUTE - 15);
const UUID_PATTERN = /[\da-f-]{36}/g;
const COMMUTE = planCommute();
const TRIPS = planRoundTrips(listWorkdays(SUNDAY - 7, 7), decodePolyline(COMMUTE.polyline), DEPARTURE_MINUTE, 1000);
const PAST_WEEK = simulateTrips(TRIPS, getTimeMs(SUNDAY - 7, 0), NIGHT_MS);

let services: TestServices;

function listMorningAlerts() {
  jest.setSystemTime(ALERT_MS + 2 * HOUR_MS);
  return services.notifications.listDelivered();
}

beforeEach(async () => {
  services = installWithLearning();
  await services.background.deliverLocations('smartAlerts', PAST_WEEK);
});

describe('the alert', () => {
  it('fires 15 minutes before departure without a wake, worded as expected', () => {
    expect(listMorningAlerts()).toMatchObject([
      {
        fireAtMs: ALERT_MS,
        title: 'خروجك 7:10 ص: من البيت إلى العمل',
        body: expect.stringMatching(/^المتوقع حسب المعتاد/),
      },
    ]);
  });

  it('takes current conditions and an alternative from a wake shortly before', async () => {
    jest.setSystemTime(ALERT_MS - 5 * MINUTE_MS);
    measureJam(services, COMMUTE);
    await services.background.wakeApp();
    const body = expect.stringMatching(/طريقك المعتاد.* 6:50 ص: زحمة شديدة.*البديل عبر .*طريق.* يوفّر/);
    expect(listMorningAlerts()).toMatchObject([{ body, target: { hasAlternative: true } }]);
  });

  it('is not repeated by a later wake, even after a restart', async () => {
    services = restartApp(services);
    await wakeAppAt(services, ALERT_MS + MINUTE_MS);
    expect(listMorningAlerts()).toHaveLength(1);
  });

  it('is updated once by a jam that is measured 15 minutes before departure', async () => {
    jest.setSystemTime(ALERT_MS);
    measureJam(services, COMMUTE);
    for (const minutes of [0, 1, 6]) await wakeAppAt(services, ALERT_MS + minutes * MINUTE_MS);
    const [first, ...updates] = listMorningAlerts();
    expect(updates).toMatchObject([{ id: first.id, body: expect.stringMatching(/زحمة شديدة.*البديل عبر/) }]);
  });

  it('keeps the last estimate offline', async () => {
    const [scheduled] = services.notifications.listPending();
    services.device.setOnline(false);
    await wakeAppAt(services, ALERT_MS - 5 * MINUTE_MS);
    expect(listMorningAlerts()).toEqual([scheduled]);
  });

  it('does not fire after the user has left', async () => {
    jest.setSystemTime(ALERT_MS - MINUTE_MS);
    await services.background.deliverLocations(
      'smartAlerts',
      simulateStay(WORK, ALERT_MS - 20 * MINUTE_MS, Date.now()),
    );
    expect(listMorningAlerts()).toEqual([]);
  });

  it.each(['isMuted', 'isDeleted'])('does not fire for a pattern with %s', async (field) => {
    for (const { id } of useSmartAlerts.getState().patterns) updatePattern(id, { [field]: true });
    await services.background.wakeApp();
    expect(listMorningAlerts()).toEqual([]);
  });
});

describe('scheduling', () => {
  it('covers the departures of seven days', () => {
    expect(services.notifications.listPending()).toHaveLength(10);
  });

  it('pauses while the user is out of town', async () => {
    jest.setSystemTime(NIGHT_MS + HOUR_MS);
    await services.background.deliverLocations(
      'smartAlerts',
      simulateStay(movePoint(HOME, 90, 300_000), NIGHT_MS, Date.now()),
    );
    expect(services.notifications.listPending()).toEqual([]);
  });

  it("stays under iOS's limit of 64 pending notifications", async () => {
    for (const minuteOfDay of range(540, 1440, 60)) addTrip(services, createSchedule(ALL_WEEKDAYS, minuteOfDay));
    services.device.setOnline(false);
    await services.background.wakeApp();
    expect(services.notifications.listPending()).toHaveLength(60);
  });
});

describe('privacy', () => {
  it('sends only grid points and quarter hours, without an identity', async () => {
    services = installWithLearning();
    const schoolRuns = TRIPS.flatMap((trip) => addStop(trip, 12));
    await services.background.deliverLocations('smartAlerts', simulateTrips(schoolRuns, PAST_WEEK[0].timeMs, NIGHT_MS));
    expect(services.api.calls.filter(({ request }) => request.stops)).toHaveLength(10);
    for (const { name, credentials, request } of services.api.calls) {
      const { origin, destination, stops = [], departAt, preferredPolyline, ...otherFields } = request;
      const gridSteps = [origin, ...stops, destination].flatMap(({ lat, lng }) => [lat / 0.0045, lng / 0.005]);
      const steps = [...gridSteps, Date.parse(departAt) / (15 * MINUTE_MS)];
      expect({ name, credentials, otherFields }).toEqual({ name: 'route', otherFields: {} });
      expect(steps).toEqual(steps.map((step) => expect.closeTo(Math.round(step), 6)));
    }
  });

  it('stores nothing learned outside the encrypted instance', () => {
    const keys = Object.keys(services.records).filter((key) => services.records[key].includes('"lat"'));
    expect(keys.sort()).toEqual(['learning/history', 'learning/tracker']);
  });

  it('removes every record and pending alert on clearLearnedData', async () => {
    await clearLearnedData(services);
    const records = Object.keys(services.records).filter((key) => key.startsWith('learning/'));
    expect([...records, ...services.notifications.listPending()]).toEqual([]);
  });

  it.each([
    ['learning is turned off', () => updatePreferences({ smartAlerts: false })],
    ['the permission is revoked', () => (services.location.access.background = 'blocked')],
  ])('stops location updates when %s', async (_, disableLearning) => {
    await syncSmartAlertTracking(services);
    expect(services.background.activeTracking).toEqual(new Set(['smartAlerts']));
    disableLearning();
    await syncSmartAlertTracking(services);
    expect(services.background.activeTracking).toEqual(new Set());
  });
});

it('learns the same when the app is killed between any two batches', async () => {
  async function learnOffline(batches: LocationFix[][]) {
    services = installWithLearning();
    services.notifications.permission = 'blocked';
    services.device.setOnline(false);
    for (const batch of batches) await restartApp(services).background.deliverLocations('smartAlerts', batch);
    return JSON.parse(services.records['learning/history'].replace(UUID_PATTERN, ''));
  }
  expect(await learnOffline(chunk(PAST_WEEK, 7))).toEqual(await learnOffline([PAST_WEEK]));
});
