import {
  trafficEndpoint,
  trafficGeometryEndpoint,
  trafficGeometrySchema,
  trafficSchema,
  type Traffic,
  type TrafficGeometry,
} from '@darbak/core/api/traffic';
import type { CityId } from '@darbak/core/cities';
import type { UseQueryOptions } from '@tanstack/react-query';
import type { FeatureCollection } from 'geojson';
import { z } from 'zod';
import { TRAFFIC_REFRESH_INTERVAL_MS } from '@/lib/map/freshness';
import { createTrafficFeatures } from '@/lib/map/traffic-features';
import type { Services } from '@/services/services';
import { readJson, writeJson } from '../storage/records';
import { getPollingOptions, type Polled } from './polling';
import { getUptimeMs, toUptimeMs } from './uptime';

/** Speeds together with the geometry of their own dataset version. */
export interface CityTraffic extends Polled {
  traffic: Traffic;
  geometry: TrafficGeometry;
  /** The same object for as long as the dataset version stays the same, so that the map receives it once. */
  features: FeatureCollection;
}

/** The geometry is a few hundred kilobytes, which a weak connection could never deliver within the usual timeout. */
const GEOMETRY_TIMEOUT_MS = 40_000;

const cachedTrafficSchema = z.object({ traffic: trafficSchema, receivedAtMs: z.number() });

function readCachedTraffic({ clock, storage }: Services, city: CityId): CityTraffic | undefined {
  const cached = cachedTrafficSchema.safeParse(readJson(storage.cache, `traffic/${city}`)).data;
  const geometry = trafficGeometrySchema.safeParse(readJson(storage.cache, `geometry/${city}`)).data;
  if (!cached || geometry?.datasetVersion !== cached.traffic.datasetVersion) return undefined;
  const receivedAtUptimeMs = toUptimeMs(clock, cached.receivedAtMs);
  return { traffic: cached.traffic, geometry, features: createTrafficFeatures(geometry), receivedAtUptimeMs };
}

export async function fetchTraffic(
  { api, clock, storage }: Services,
  city: CityId,
  previous?: CityTraffic,
): Promise<CityTraffic> {
  const traffic = await api.call(trafficEndpoint, { city });
  const { datasetVersion } = traffic;
  let roads: Pick<CityTraffic, 'geometry' | 'features'> | undefined = previous;
  if (roads?.geometry.datasetVersion !== datasetVersion) {
    const geometry = await api.call(
      trafficGeometryEndpoint,
      { city, datasetVersion },
      { timeoutMs: GEOMETRY_TIMEOUT_MS },
    );
    writeJson(storage.cache, `geometry/${city}`, geometry);
    roads = { geometry, features: createTrafficFeatures(geometry) };
  }
  writeJson(storage.cache, `traffic/${city}`, { traffic, receivedAtMs: clock.getNowMs() });
  return { ...roads, traffic, receivedAtUptimeMs: getUptimeMs(clock) };
}

export function getTrafficQuery(services: Services, city: CityId): UseQueryOptions<CityTraffic> {
  return {
    ...getPollingOptions<CityTraffic>(services.clock, TRAFFIC_REFRESH_INTERVAL_MS),
    queryKey: ['traffic', city],
    queryFn: ({ client, queryKey }) => fetchTraffic(services, city, client.getQueryData(queryKey)),
    initialData: () => readCachedTraffic(services, city),
    structuralSharing: false,
  };
}
