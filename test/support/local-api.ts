import type { Endpoint } from '@darbak/core/api/endpoint';
import { CITIES, findNearestCity, type RegionId } from '@darbak/core/cities';
import { floorToMinute } from '@darbak/core/time';
import { memoize } from 'es-toolkit';
import { ApiError, type ApiClient, type CallOptions } from '@/services/api-client';
import type { FakePhone } from '@dev/phone.fake';
import { Refusal } from '@functions/refusal';
import { evaluatePolyline } from '@functions/routing/evaluate-polyline';
import { getTripRegion, planRoutes } from '@functions/routing/plan-routes';
import { createRegionState } from '@functions/routing/region-state';
import { buildPlaceIndex } from '@functions/search/place-index';
import { searchPlaces } from '@functions/search/search-places';
import { getCityTraffic } from '@functions/traffic/city-traffic';
import { NO_OBSERVATIONS } from '@functions/traffic/observations';
import { getExpectedWeather } from '@functions/weather/expected-weather';
import { createReport } from './fixtures';
import { sampleDataset } from './sample-dataset';

const getPlaceIndex = memoize((region: RegionId) => buildPlaceIndex(sampleDataset.readPlaces(region)));

/** Answers reads with the server's own code on the sample dataset, and accepts every write. Tests replace `handlers`. */
export class LocalApi implements ApiClient {
  readonly calls: { name: string; request: any; credentials?: CallOptions['credentials'] }[] = [];
  observations = NO_OBSERVATIONS;
  isServerUp = true;
  serverClockOffsetMs = 0;

  readonly handlers: Record<string, (request: any) => unknown> = {
    traffic: ({ city }) => getCityTraffic(sampleDataset, city, floorToMinute(this.getServerNowMs()), this.observations),
    getTrafficGeometry: ({ city }) => sampleDataset.readGeometry(city),
    weather: ({ city }) => getExpectedWeather(city, this.getServerNowMs()),
    search: (request) => searchPlaces(getPlaceIndex(CITIES[findNearestCity(request)].region), request),
    route: (request) => planRoutes(this.createState(getTripRegion(request), request.departAt), request),
    getRouteStatuses: async ({ polylines }) => ({
      statuses: await Promise.all(
        polylines.map((line: string) => evaluatePolyline(line, async (region) => this.createState(region))),
      ),
    }),
    submitReport: (draft) => createReport({ ...draft, note: draft.note ?? null }),
    submitReportVote: () => ({}),
    deleteReport: () => ({}),
    deleteAccount: () => ({}),
    submitSpeedSamples: ({ samples }) => ({ acceptedCount: samples.length }),
  };

  constructor(private readonly phone: FakePhone) {}

  getServerNowMs = () => this.phone.clock.getNowMs() + this.serverClockOffsetMs;

  async call({ name, requestSchema }: Endpoint, request: unknown, options?: CallOptions): Promise<any> {
    this.calls.push({ name, request, credentials: options?.credentials });
    if (!this.phone.device.isOnline || !this.isServerUp) throw new ApiError('unreachable');
    try {
      return await this.handlers[name](requestSchema.parse(request));
    } catch (error) {
      throw error instanceof Refusal ? new ApiError(error.code) : error;
    }
  }

  private createState(region: RegionId, departAt?: string) {
    const timeMs = departAt ? Date.parse(departAt) : this.getServerNowMs();
    return createRegionState(sampleDataset, region, timeMs, this.observations);
  }

  listRequests(name: string) {
    return this.calls.filter((call) => call.name === name).map(({ request }) => request);
  }
}
