import { encodePolyline } from '@darbak/core/polyline';
import { MINUTE_MS } from '@darbak/core/time';
import { TRAFFIC_LEVELS } from '@darbak/core/traffic-level';
import { act } from 'expo-router/testing-library';
import { NativeModules } from 'react-native';
import { updatePreferences } from '@/store/settings/use-preferences';
import { THEMES } from '@/tamagui.config';
import { HOME, WORK } from '@dev/simulators/commute';
import { listDrawnLevels, serveDividedRoad } from '@test/support/mapbox/traffic';
import {
  advanceTime,
  getLayerProps,
  getTopMap,
  installAsGuest,
  pressControl,
  renderApp,
} from '@test/support/render-app';

const setFeatureState = jest.spyOn(NativeModules.RNMBXMapViewModule, 'setFeatureState');
let road: ReturnType<typeof serveDividedRoad>;

beforeEach(async () => {
  const services = installAsGuest();
  road = serveDividedRoad(services, ['green', 'orange', 'red', 'red']);
  await renderApp(services);
  setFeatureState.mockClear();
});

async function refreshTo(levels: typeof road.levels) {
  road.levels = levels;
  await advanceTime(MINUTE_MS);
}

async function switchToDarkMode() {
  act(() => updatePreferences({ theme: 'dark' }));
  await advanceTime();
}

const listLayerProps = () => TRAFFIC_LEVELS.map((level) => getLayerProps(`traffic-${level}`));

describe('a refresh', () => {
  it('draws every change from one level to another', async () => {
    road.datasetVersion = 'sixteen segments';
    await refreshTo(TRAFFIC_LEVELS.flatMap((level) => TRAFFIC_LEVELS.map(() => level)));
    await refreshTo(TRAFFIC_LEVELS.flatMap(() => TRAFFIC_LEVELS));
    expect(listDrawnLevels()).toEqual(road.levels);
  });

  it('changes no layer', async () => {
    const expected = listLayerProps();
    await refreshTo(['red', 'orange', 'green', 'red']);
    expect(listLayerProps()).toEqual(expected);
  });

  it('makes one native call for each changed segment', async () => {
    await refreshTo(['red', 'orange', 'green', 'red']);
    await refreshTo(['red', 'orange', 'green', 'orange']);
    expect(setFeatureState.mock.calls.map(([, featureId]) => featureId)).toEqual(['0', '2', '3']);
  });

  it('resends the filters in place of 1,000 native calls', async () => {
    road.datasetVersion = 'a thousand segments';
    await refreshTo(Array(1000).fill('green'));
    await refreshTo(Array(1000).fill('red'));
    expect(listDrawnLevels()).toEqual(road.levels);
    expect(setFeatureState).not.toHaveBeenCalled();
  });

  it('corrects a feature state and keeps the styles when it resends the filters', async () => {
    road.datasetVersion = 'a thousand segments';
    await refreshTo(Array(1000).fill('green'));
    await refreshTo(['orange', ...Array(999).fill('green')]);
    const { style } = getLayerProps('traffic-red');
    await refreshTo(Array(1000).fill('red'));
    expect(listDrawnLevels()).toEqual(road.levels);
    expect(getLayerProps('traffic-red').style).toEqual(style);
  });

  it('draws a closed side street grey', async () => {
    road.closedStreets = [encodePolyline([HOME, WORK])];
    await advanceTime(MINUTE_MS);
    const street = getTopMap()
      .listDrawnFeatures()
      .find(({ layerId }) => layerId === 'closed-streets-grey');
    expect(street?.getStyleValue('lineColor')).toBe(THEMES.light.grey);
  });

  it('draws a change whose native call fails', async () => {
    setFeatureState.mockRejectedValueOnce(new Error('failed to set feature state'));
    await refreshTo(['red', 'orange', 'green', 'red']);
    expect(listDrawnLevels()).toEqual(road.levels);
  });
});

describe('refreshed colours', () => {
  beforeEach(() => refreshTo(['red', 'green', 'orange', 'grey']));

  it('survive a style reload', async () => {
    await switchToDarkMode();
    expect(listDrawnLevels()).toEqual(road.levels);
  });

  it('go on changing after a style reload', async () => {
    await switchToDarkMode();
    await refreshTo(['green', 'orange', 'red', 'red']);
    expect(listDrawnLevels()).toEqual(road.levels);
  });

  it("do not carry over to another city's segments", async () => {
    road.levels = ['green', 'green', 'green', 'orange'];
    await pressControl(/^تغيير المدينة/);
    await pressControl('جدة', 'radio');
    expect(listDrawnLevels()).toEqual(road.levels);
  });

  it("do not carry over to a new dataset's segments", async () => {
    road.datasetVersion = 'second';
    await refreshTo(['green', 'green', 'green', 'orange']);
    expect(listDrawnLevels()).toEqual(road.levels);
  });
});
