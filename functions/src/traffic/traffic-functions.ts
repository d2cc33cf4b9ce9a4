import { trafficEndpoint, trafficGeometryEndpoint, type Traffic } from '@darbak/core/api/traffic';
import { CITIES, type CityId } from '@darbak/core/cities';
import { floorToMinute, MINUTE_MS, SECOND_MS } from '@darbak/core/time';
import { memoize } from 'es-toolkit';
import type { HttpsFunction } from 'firebase-functions/v2/https';
import type { Context } from '../context';
import { createHttpFunction } from '../http/http-function';
import { JsonReply } from '../http/json-reply';
import { requireDatasetVersion } from '../refusal';
import type { Observations } from '../speed-model/observations';
import { getCityTraffic } from './city-traffic';
import { ObservationCache } from './observation-cache';

interface CachedReply {
  minuteMs: number;
  observations: Observations;
  reply: JsonReply<Traffic>;
}

/** Returns a function that computes a city's reply once per minute and read, however many clients ask. */
export function createTrafficReader(context: Context): (city: CityId) => Promise<JsonReply<Traffic>> {
  const observationCache = new ObservationCache(context);
  const cachedReplies = new Map<CityId, CachedReply>();

  return async (city) => {
    const minuteMs = floorToMinute(context.getNowMs());
    const observations = await observationCache.getObservations(CITIES[city].region);
    const cached = cachedReplies.get(city);
    if (cached?.minuteMs === minuteMs && cached.observations === observations) return cached.reply;

    const reply = new JsonReply(getCityTraffic(context.getDataset(), city, minuteMs, observations), () => {
      const remainingS = Math.floor((minuteMs + MINUTE_MS - context.getNowMs()) / SECOND_MS);
      return `public, max-age=${Math.max(0, remainingS)}`;
    });
    cachedReplies.set(city, { minuteMs, observations, reply });
    return reply;
  };
}

function createTrafficFunction(context: Context): HttpsFunction {
  const getReply = createTrafficReader(context);
  return createHttpFunction(context, trafficEndpoint, { memory: '1GiB' }, ({ city }) => getReply(city));
}

function createTrafficGeometryFunction(context: Context): HttpsFunction {
  const getReply = memoize(
    (city: CityId) =>
      new JsonReply(context.getDataset().readGeometry(city), () => 'public, max-age=31536000, immutable'),
  );
  return createHttpFunction(context, trafficGeometryEndpoint, {}, ({ city, datasetVersion }) => {
    requireDatasetVersion(context.getDataset(), datasetVersion);
    return getReply(city);
  });
}

export function createTrafficFunctions(context: Context): Record<string, HttpsFunction> {
  return { traffic: createTrafficFunction(context), getTrafficGeometry: createTrafficGeometryFunction(context) };
}
