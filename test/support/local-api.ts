import type { Endpoint } from '@darbak/core/api/endpoint';
import { ApiError, type ApiClient, type CallOptions } from '@/services/api-client';
import { ServerClock } from '@/services/server-clock';
import type { FakePhone } from '@dev/phone.fake';
import { Refusal } from '@functions/refusal';
import { NO_OBSERVATIONS } from '@functions/speed-model/observations';
import { createLocationHandlers } from './local-handlers/locations';
import { createRoutingHandlers } from './local-handlers/routing';
import { createSearchHandlers } from './local-handlers/search';
import { createTrafficHandlers } from './local-handlers/traffic';

export type LocalHandlers = Record<string, (request: any, credentials?: CallOptions['credentials']) => unknown>;

/** Answers reads with the server's own code on the sample dataset, and accepts every write. Tests replace `handlers`. */
export class LocalApi implements ApiClient {
  readonly calls: { name: string; request: any; credentials?: CallOptions['credentials'] }[] = [];
  observations = NO_OBSERVATIONS;
  isServerUp = true;
  /** The server's time minus the phone's. The app learns it only from a reply. */
  serverClockOffsetMs = 0;
  private serverClock: ServerClock;

  readonly handlers: LocalHandlers = {
    ...createLocationHandlers(),
    ...createRoutingHandlers(this),
    ...createSearchHandlers(),
    ...createTrafficHandlers(this),
  };

  constructor(private readonly phone: FakePhone) {
    this.serverClock = new ServerClock(phone.clock);
  }

  getBackendNowMs = () => this.phone.clock.getNowMs() + this.serverClockOffsetMs;
  getServerNowMs = () => this.serverClock.getNowMs();
  getLatestReplyMs = () => this.serverClock.getLatestReplyMs();
  watchServerClock = (listener: () => void) => this.serverClock.watchCorrections(listener);

  resetServerClock() {
    this.serverClock = new ServerClock(this.phone.clock);
  }

  async call({ name, requestSchema }: Endpoint, request: unknown, options?: CallOptions): Promise<any> {
    this.calls.push({ name, request, credentials: options?.credentials });
    if (!this.phone.device.isOnline || !this.isServerUp) throw new ApiError('unreachable');
    try {
      return await this.handlers[name](requestSchema.parse(request), options?.credentials);
    } catch (error) {
      throw error instanceof Refusal ? new ApiError(error.code, error.message, error.scope, error.stopIndex) : error;
    } finally {
      this.serverClock.synchronize(this.getBackendNowMs());
    }
  }

  listRequests(name: string) {
    return this.calls.filter((call) => call.name === name).map(({ request }) => request);
  }
}
