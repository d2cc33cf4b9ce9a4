import { ERROR_STATUSES, FUNCTIONS_REGION, SERVER_TIME_HEADER, type Endpoint } from '@darbak/core/api/endpoint';
import { toIsoString } from '@darbak/core/time';
import { logger } from 'firebase-functions/v2';
import { onRequest, type HttpsFunction, type HttpsOptions, type Request } from 'firebase-functions/v2/https';
import type { z } from 'zod';
import type { Context } from '../context';
import { Refusal } from '../refusal';
import { JsonReply } from './json-reply';

type Reply<Body> = Body | JsonReply<Body>;
type Handler<Input, Body> = (input: Input, request: Request) => Reply<Body> | Promise<Reply<Body>>;

const MAX_BODY_BYTES = 512 * 1024;
/**
 * The instance counts of every HTTP function. A new project's quota can refuse a `maxInstances` above 10.
 * A `minInstances` of 1 removes cold starts, and is billed for each function while idle.
 */
const INSTANCE_COUNTS = { minInstances: 0, maxInstances: 10 };
const DEFAULT_OPTIONS: HttpsOptions = {
  region: FUNCTIONS_REGION,
  invoker: 'public',
  memory: '256MiB',
  cpu: 1,
  timeoutSeconds: 30,
};

function parseRequest<Input extends z.ZodType>(endpoint: Endpoint<Input>, request: Request): z.output<Input> {
  if (request.method !== endpoint.method) {
    throw new Refusal('method_not_allowed', `${endpoint.name} takes ${endpoint.method}, not ${request.method}`);
  }
  if (request.rawBody?.length > MAX_BODY_BYTES) {
    throw new Refusal(
      'request_too_large',
      `The body has ${request.rawBody.length} bytes; the limit is ${MAX_BODY_BYTES}`,
    );
  }
  const result = endpoint.requestSchema.safeParse(request.method === 'GET' ? request.query : request.body);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new Refusal('invalid_request', `${path.join('.') || 'body'}: ${message}`);
}

function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  logger.error(error);
  return new Refusal('internal', 'The server failed to handle the request');
}

/** Serves `endpoint`: validates the request, runs `handler`, and turns a `Refusal` into `{error, code}`. */
export function createHttpFunction<Input extends z.ZodType, Output extends z.ZodType>(
  context: Context,
  endpoint: Endpoint<Input, Output>,
  options: Omit<HttpsOptions, keyof typeof INSTANCE_COUNTS>,
  handler: Handler<z.output<Input>, z.input<Output>>,
): HttpsFunction {
  return onRequest({ ...DEFAULT_OPTIONS, ...options, ...INSTANCE_COUNTS }, async (request, response) => {
    response.set(SERVER_TIME_HEADER, toIsoString(context.getNowMs()));
    response.set('Access-Control-Expose-Headers', SERVER_TIME_HEADER);
    try {
      const reply = await handler(parseRequest(endpoint, request), request);
      (reply instanceof JsonReply ? reply : new JsonReply(reply)).sendTo(request, response);
    } catch (error) {
      const { code, message, scope, stopIndex } = toRefusal(error);
      response
        .status(ERROR_STATUSES[code])
        .set('Cache-Control', 'no-store')
        .json({ error: message, code, scope, stopIndex });
    }
  });
}
