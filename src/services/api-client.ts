import {
  GUEST_ID_HEADER,
  refusalSchema,
  SERVER_TIME_HEADER,
  type Endpoint,
  type ErrorCode,
} from '@darbak/core/api/endpoint';
import { AxiosError, create, isAxiosError, type AxiosResponse } from 'axios';
import type { z } from 'zod';
import type { Clock } from './clock';
import type { Unsubscribe } from './device';
import { ServerClock } from './server-clock';

export const REQUEST_TIMEOUT_MS = 8000;

type Credentials = { idToken: string } | { guestId: string };

/** `unreachable` covers no network, a timeout, and an answer that is not the API's. */
export type ApiErrorCode = ErrorCode | 'unreachable';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string = code,
    readonly scope?: 'address',
    readonly stopIndex?: number,
  ) {
    super(message);
  }
}

export interface CallOptions {
  credentials?: Credentials;
  timeoutMs?: number;
  signal?: AbortSignal;
}

export interface ApiClient {
  /** Rejects with an `ApiError`. A read that times out is sent once more. */
  call<Request extends z.ZodType, Response extends z.ZodType>(
    endpoint: Endpoint<Request, Response>,
    request: z.input<Request>,
    options?: CallOptions,
  ): Promise<z.output<Response>>;
  /** The device's time, corrected by the server's latest answer. */
  getServerNowMs(): number;
  /** The server's time on its latest answer to this process, which does not depend on the device's clock. */
  getLatestReplyMs(): number | null;
  /** Calls `listener` when an answer shows that `getServerNowMs` was wrong by a minute or more. */
  watchServerClock(listener: () => void): Unsubscribe;
}

export function getErrorCode(error: unknown): ApiErrorCode {
  return error instanceof ApiError ? error.code : 'unreachable';
}

/** True when the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  return ['unreachable', 'internal'].includes(getErrorCode(error));
}

function isTimeout(error: unknown): boolean {
  return isAxiosError(error) && error.code === AxiosError.ETIMEDOUT;
}

function getCredentialHeaders(credentials: Credentials): Record<string, string> {
  return 'idToken' in credentials
    ? { Authorization: `Bearer ${credentials.idToken}` }
    : { [GUEST_ID_HEADER]: credentials.guestId };
}

export function createApiClient(baseUrl: string, clock: Clock): ApiClient {
  // The system's HTTP cache expires entries by the phone's date, so it would repeat one answer after the date is set back.
  const http = create({
    baseURL: baseUrl,
    headers: { 'Cache-Control': 'no-cache' },
    transitional: { clarifyTimeoutError: true },
  });
  const serverClock = new ServerClock(clock);

  function readServerTime(response: AxiosResponse | undefined): void {
    const serverMs = Date.parse(response?.headers[SERVER_TIME_HEADER]);
    if (Number.isFinite(serverMs)) serverClock.synchronize(serverMs);
  }

  return {
    getServerNowMs: () => serverClock.getNowMs(),
    getLatestReplyMs: () => serverClock.getLatestReplyMs(),
    watchServerClock: (listener) => serverClock.watchCorrections(listener),

    async call({ name, method, requiresIdentity, responseSchema }, request, options = {}) {
      const { credentials, signal, timeoutMs = REQUEST_TIMEOUT_MS } = options;
      const sendRequest = (): Promise<AxiosResponse> =>
        http.request({
          url: name,
          method,
          ...(method === 'GET' ? { params: request } : { data: request }),
          headers: requiresIdentity && credentials ? getCredentialHeaders(credentials) : {},
          timeout: timeoutMs,
          signal,
        });
      try {
        const response = await sendRequest().catch((error: unknown) => {
          // A function that has scaled to zero can take longer than timeoutMs to start. Only writes need an identity.
          if (isTimeout(error) && !requiresIdentity) return sendRequest();
          throw error;
        });
        readServerTime(response);
        return responseSchema.parse(response.data);
      } catch (error) {
        const response = isAxiosError(error) ? error.response : undefined;
        readServerTime(response);
        const refusal = refusalSchema.safeParse(response?.data).data;
        throw new ApiError(
          refusal?.code ?? 'unreachable',
          `${name}: ${refusal?.error ?? error}`,
          refusal?.scope,
          refusal?.stopIndex,
        );
      }
    },
  };
}
