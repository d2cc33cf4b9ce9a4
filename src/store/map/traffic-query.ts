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

/** Speeds together with the geometry of their own dataset version. */
export interface CityTraffic {
  traffic: Traffic;
  geometry: TrafficGeometry;
  /** The same object for as long as the dataset version stays the same, so that the map receives it once. */
  features: FeatureCollection;
  receivedAtMs: number;
}

/** The geometry is a few hundred kilobytes, which a weak connection could never deliver within the usual timeout. */
const GEOMETRY_TIMEOUT_MS = 40_000;

const cachedTrafficSchema = z.object({ traffic: trafficSchema, receivedAtMs: z.number() });

function readCachedTraffic({ storage }: Services, city: CityId): CityTraffic | undefined {
  const cached = cachedTrafficSchema.safeParse(readJson(storage.cache, `traffic/${city}`)).data;
  const geometry = trafficGeometrySchema.safeParse(readJson(storage.cache, `geometry/${city}`)).data;
  if (!cached || geometry?.datasetVersion !== cached.traffic.datasetVersion) return undefined;
  return { ...cached, geometry, features: createTrafficFeatures(geometry) };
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
  const receivedAtMs = clock.getNowMs();
  writeJson(storage.cache, `traffic/${city}`, { traffic, receivedAtMs });
  return { ...roads, traffic, receivedAtMs };
}

export function getTrafficQuery(services: Services, city: CityId): UseQueryOptions<CityTraffic> {
  return {
    queryKey: ['traffic', city],
    queryFn: ({ client, queryKey }) => fetchTraffic(services, city, client.getQueryData(queryKey)),
    initialData: () => readCachedTraffic(services, city),
    initialDataUpdatedAt: 0,
    staleTime: TRAFFIC_REFRESH_INTERVAL_MS,
    refetchInterval: TRAFFIC_REFRESH_INTERVAL_MS,
    structuralSharing: false,
  };
}
