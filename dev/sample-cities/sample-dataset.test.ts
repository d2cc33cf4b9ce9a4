import { CITIES, CITY_IDS, type CityId } from '@darbak/core/cities';
import { planRoutes } from '@functions/routing/plan-routes';
import { createRegionState } from '@functions/routing/region-state';
import { sampleDataset } from '@test/support/sample-dataset';
import { memoize } from 'es-toolkit';
import { Random } from '../random';
import { createRandomTrips } from '../simulators/random-trips';
import { RUSH_HOUR_MS } from '../times';

const listRoutes = memoize((city: CityId) => {
  const state = createRegionState(sampleDataset, CITIES[city].region, RUSH_HOUR_MS);
  return createRandomTrips(sampleDataset, city, 60, new Random(city)).map((trip) => planRoutes(state, trip).routes[0]);
});

describe.each(CITY_IDS)('random trips in sample %s', (city) => {
  it('include roundabouts, exits and service roads', () => {
    const types = listRoutes(city).flatMap(({ instructions }) => instructions.map(({ type }) => type));
    expect(types).toEqual(expect.arrayContaining(['roundabout', 'exit', 'service-road', 'main-road']));
  });

  it('include spans with a parallelRoad on either side', () => {
    const parallelRoads = listRoutes(city).flatMap(({ spans }) => spans.map(({ parallelRoad }) => parallelRoad));
    expect(parallelRoads).toEqual(expect.arrayContaining(['main', 'service']));
  });
});
