import { mapValues } from 'es-toolkit';
import version1Records from '@test/support/records-v1.json';
import { installApp, restartApp } from '@test/support/test-services';
import { useFavourites } from './use-favourites';
import { openLearning, useLearning, useVisitTracker } from './use-learning';
import { usePreferences } from './use-preferences';
import { useRecentPlaces } from './use-recent-places';
import { useReportQueue } from './use-report-queue';
import { useUploads } from './use-uploads';

// The fixture is what version 1 wrote to users' phones, so it never changes.
it.each([
  ['user/preferences', usePreferences],
  ['user/favourites', useFavourites],
  ['user/recent-places', useRecentPlaces],
  ['user/report-queue', useReportQueue],
  ['user/uploads', useUploads],
  ['learning/history', useLearning],
  ['learning/tracker', useVisitTracker],
] as const)('opens %s of version 1 whole', async (key, store) => {
  const services = installApp();
  Object.assign(
    services.records,
    mapValues(version1Records, (record) => JSON.stringify(record)),
  );
  await openLearning(restartApp(services));
  expect(store.getState()).toEqual(version1Records[key].state);
});
