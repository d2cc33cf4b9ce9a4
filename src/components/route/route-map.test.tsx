import { fromPosition } from '@darbak/core/geo';
import { createPinnedPlace } from '@darbak/core/places';
import { act } from 'expo-router/testing-library';
import { openDestination } from '@/hooks/route/trip-links';
import { WORK } from '@dev/simulators/commute';
import { RUSH_HOUR_MS } from '@dev/times';
import { advanceTime, getSourceProps, installAsGuest, renderApp, tapMap } from '@test/support/render-app';

it('keeps the selected route after a tap on a road that an alternative shares', async () => {
  await renderApp(installAsGuest(RUSH_HOUR_MS));
  act(() => void openDestination(createPinnedPlace(WORK)));
  await advanceTime();
  const expected = getSourceProps('route').shape.geometry;
  const [alternative] = getSourceProps('alternatives').shape.features;
  await tapMap(fromPosition(alternative.geometry.coordinates[0]));
  expect(getSourceProps('route').shape.geometry).toEqual(expected);
});
