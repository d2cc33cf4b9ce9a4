import { weatherEndpoint, weatherSnapshotSchema, type WeatherSnapshot } from '@darbak/core/api/weather';
import type { CityId } from '@darbak/core/cities';
import { MINUTE_MS } from '@darbak/core/time';
import type { UseQueryOptions } from '@tanstack/react-query';
import type { Services } from '@/services/services';
import { readJson, writeJson } from '../storage/records';

const REFRESH_INTERVAL_MS = 10 * MINUTE_MS;

/** The climate tables are per city, so the app sends the city and keeps the user's coordinates to itself. */
export function getWeatherQuery({ api, storage }: Services, city: CityId): UseQueryOptions<WeatherSnapshot> {
  return {
    queryKey: ['weather', city],
    queryFn: async () => {
      const weather = await api.call(weatherEndpoint, { city });
      writeJson(storage.cache, `weather/${city}`, weather);
      return weather;
    },
    initialData: () => weatherSnapshotSchema.safeParse(readJson(storage.cache, `weather/${city}`)).data,
    initialDataUpdatedAt: 0,
    staleTime: REFRESH_INTERVAL_MS,
    refetchInterval: REFRESH_INTERVAL_MS,
  };
}
