import { weatherEndpoint, weatherSnapshotSchema, type WeatherSnapshot } from '@darbak/core/api/weather';
import type { CityId } from '@darbak/core/cities';
import { MINUTE_MS } from '@darbak/core/time';
import type { UseQueryOptions } from '@tanstack/react-query';
import { z } from 'zod';
import type { Services } from '@/services/services';
import { getPollingOptions, type Polled } from '../map/polling';
import { getUptimeMs, toUptimeMs } from '../map/uptime';
import { readJson, writeJson } from '../storage/records';

type CityWeather = WeatherSnapshot & Polled;

export const WEATHER_REFRESH_INTERVAL_MS = 10 * MINUTE_MS;

/** Version 1 stored no `receivedAtMs`. */
const cachedWeatherSchema = weatherSnapshotSchema.extend({ receivedAtMs: z.number().optional() });

function readCachedWeather({ clock, storage }: Services, city: CityId): CityWeather | undefined {
  const cached = cachedWeatherSchema.safeParse(readJson(storage.cache, `weather/${city}`)).data;
  if (!cached) return undefined;
  return { ...cached, receivedAtUptimeMs: toUptimeMs(clock, cached.receivedAtMs ?? Date.parse(cached.fetchedAt)) };
}

/** The climate tables are per city, so the app sends the city and keeps the user's coordinates to itself. */
async function fetchWeather({ api, clock, storage }: Services, city: CityId): Promise<CityWeather> {
  const weather = await api.call(weatherEndpoint, { city });
  writeJson(storage.cache, `weather/${city}`, { ...weather, receivedAtMs: clock.getNowMs() });
  return { ...weather, receivedAtUptimeMs: getUptimeMs(clock) };
}

export function getWeatherQuery(services: Services, city: CityId): UseQueryOptions<CityWeather> {
  return {
    ...getPollingOptions<CityWeather>(services.clock, WEATHER_REFRESH_INTERVAL_MS),
    queryKey: ['weather', city],
    queryFn: () => fetchWeather(services, city),
    initialData: () => readCachedWeather(services, city),
  };
}
