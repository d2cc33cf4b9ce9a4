import { floorToMinute } from '@darbak/core/time';
import { getCityTraffic } from '@functions/traffic/city-traffic';
import { getExpectedWeather } from '@functions/weather/expected-weather';
import type { LocalApi, LocalHandlers } from '../local-api';
import { sampleDataset } from '../sample-dataset';

export function createTrafficHandlers(api: LocalApi): LocalHandlers {
  return {
    traffic: ({ city }) => getCityTraffic(sampleDataset, city, floorToMinute(api.getBackendNowMs()), api.observations),
    getTrafficGeometry: ({ city }) => sampleDataset.readGeometry(city),
    weather: ({ city }) => getExpectedWeather(city, api.getBackendNowMs()),
    submitSpeedSamples: ({ samples }) => ({ acceptedCount: samples.length }),
  };
}
