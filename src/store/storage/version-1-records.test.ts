import { mapValues } from 'es-toolkit';
import version1Records from '@test/support/records-v1.json';
import { installApp, restartApp, type TestServices } from '@test/support/test-services';
import { useFavourites } from '../favourites/use-favourites';
import { useSavedTrip } from '../navigation/use-navigation';
import { useReportQueue } from '../reports/use-report-queue';
import { useReports } from '../reports/use-reports';
import { useRecentPlaces } from '../search/use-recent-places';
import { usePreferences } from '../settings/use-preferences';
import { useScheduledAlerts, useSmartAlerts, useVisitTracker } from '../smart-alerts/use-smart-alerts';

let services: TestServices;

// The fixture is what version 1 wrote to users' phones, so it never changes.
beforeEach(() => {
  services = installApp();
  services.auth.currentUser = { uid: 'driver', email: 'driver' };
  Object.assign(
    services.records,
    mapValues(version1Records, (record) => JSON.stringify(record)),
  );
  services = restartApp(services);
});

it.each([
  ['user/favourites', useFavourites],
  ['user/recent-places', useRecentPlaces],
  ['user/report-queue', useReportQueue],
  ['user/saved-trip', useSavedTrip],
  ['cache/reports', useReports],
  ['learning/alerts', useScheduledAlerts],
  ['learning/history', useSmartAlerts],
  ['learning/tracker', useVisitTracker],
] as const)('opens %s of version 1 whole', (key, store) => {
  expect(store.getState()).toMatchObject(version1Records[key].state);
});

it('opens user/preferences of version 1 whole', () => {
  const { notifyDepartures, ...state } = version1Records['user/preferences'].state;
  expect(usePreferences.getState()).toMatchObject({ ...state, notifySmartAlerts: notifyDepartures });
});

it('keeps smart alerts off when version 1 had notifyDepartures off', () => {
  services.records['user/preferences'] = JSON.stringify({ version: 1, state: { notifyDepartures: false } });
  restartApp(services);
  expect(usePreferences.getState().notifySmartAlerts).toBe(false);
});

it('finds no record of version 1 damaged', () => {
  expect(Object.keys(services.records).filter((key) => key.includes('.unreadable'))).toEqual([]);
});
