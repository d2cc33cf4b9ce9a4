import { MINUTE_MS } from '@darbak/core/time';
import version1Records from '@test/support/records-v1.json';
import { installWithLearning, learnTrips, listMorningTrips, planWeek, wakeAppAt } from '@test/support/smart-alerts';
import { restartApp, type TestServices } from '@test/support/test-services';

const HISTORY = version1Records['learning/history'].state;
const ALERTS = version1Records['learning/alerts'].state.scheduledAlerts;

let services: TestServices;

/** Starts the app on a phone that holds version 1's records and its pending notifications. */
async function upgradeApp(patternEdits = {}, placeEdits = {}) {
  services = installWithLearning();
  const [pattern] = HISTORY.patterns;
  const places = HISTORY.places.map((place) => ({ ...place, ...placeEdits }));
  const state = { ...HISTORY, places, patterns: [{ ...pattern, ...patternEdits }] };
  services.records['learning/history'] = JSON.stringify({ version: 1, state });
  services.records['learning/tracker'] = JSON.stringify(version1Records['learning/tracker']);
  services.records['learning/alerts'] = JSON.stringify(version1Records['learning/alerts']);
  for (const { id, fireAtMs, text } of ALERTS) {
    const target = { type: 'departure' as const, patternId: pattern.id, hasAlternative: false };
    await services.notifications.scheduleNotification({
      id,
      fireAtMs,
      channel: 'departures',
      title: text,
      body: '',
      target,
    });
  }
  services = restartApp(services);
}

it('replaces each notification that version 1 scheduled', async () => {
  await upgradeApp();
  await services.background.wakeApp();
  expect(services.notifications.listPending()).toMatchObject(
    ALERTS.map(({ id, fireAtMs }) => ({ id, fireAtMs, body: expect.stringMatching(/^المتوقع/) })),
  );
});

it.each(['learned', 'edited'])('does not repeat the alert that version 1 showed for a %s pattern', async (origin) => {
  await upgradeApp({ origin });
  await wakeAppAt(services, ALERTS[0].fireAtMs + MINUTE_MS);
  expect(services.notifications.listDelivered()).toHaveLength(1);
});

it("keeps version 1's edits through further learning", async () => {
  const edits = { name: 'الدوام', origin: 'edited', minuteOfDay: 480, weekdays: [0, 1], isMuted: true };
  await upgradeApp(edits);
  jest.setSystemTime(ALERTS[4].fireAtMs + 900 * MINUTE_MS);
  learnTrips(services, planWeek(0));
  expect(listMorningTrips()).toMatchObject([{ pattern: edits, from: { id: HISTORY.places[0].id } }]);
});

it.each(['موقع على الخريطة', 'موقعي الحالي'])('replaces the placeholder name %s with coordinates', async (name) => {
  await upgradeApp({ origin: 'manual' }, { name, visits: 0 });
  expect(listMorningTrips()[0].from.name).toBe('موقع 24.7900، 46.7500');
});
