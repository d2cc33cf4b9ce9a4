import { mapValues } from 'es-toolkit';
import version1Records from '@test/support/records-v1.json';
import { installApp, restartApp } from '@test/support/test-services';
import { useFavourites } from '../favourites/use-favourites';
import { useUploads } from '../favourites/use-uploads';
import { useReportQueue } from '../reports/use-report-queue';
import { useRecentPlaces } from '../search/use-recent-places';
import { usePreferences } from '../settings/use-preferences';
import { useSmartAlerts, useVisitTracker } from '../smart-alerts/use-smart-alerts';

// The fixture is what version 1 wrote to users' phones, so it never changes.
it.each([
  ['user/favourites', useFavourites],
  ['user/recent-places', useRecentPlaces],
  ['user/report-queue', useReportQueue],
  ['user/uploads', useUploads],
  ['learning/history', useSmartAlerts],
  ['learning/tracker', useVisitTracker],
] as const)('opens %s of version 1 whole', async (key, store) => {
  const services = installApp();
  Object.assign(
    services.records,
    mapValues(version1Records, (record) => JSON.stringify(record)),
  );
  restartApp(services);
  expect(store.getState()).toMatchObject(version1Records[key].state);
});

it('opens user/preferences of version 1 with notifyDepartures renamed', () => {
  const services = installApp();
  const { notifyDepartures, ...state } = version1Records['user/preferences'].state;
  services.records['user/preferences'] = JSON.stringify(version1Records['user/preferences']);
  restartApp(services);
  expect(usePreferences.getState()).toMatchObject({ ...state, notifySmartAlerts: notifyDepartures });
});
