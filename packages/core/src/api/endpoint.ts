import { z } from 'zod';

/** Doha. Google restricts access to its Dammam region. */
export const FUNCTIONS_REGION = 'me-central1';
export const GUEST_ID_HEADER = 'X-Guest-Id';
export const SERVER_TIME_HEADER = 'x-server-time';

/** The contract of one HTTP function. The server and the app both validate against it. */
export interface Endpoint<Request extends z.ZodType = z.ZodType, Response extends z.ZodType = z.ZodType> {
  name: string;
  method: 'GET' | 'POST';
  /** When false, the app sends neither a token nor a guest id. */
  requiresIdentity: boolean;
  requestSchema: Request;
  responseSchema: Response;
}

export const ERROR_STATUSES = {
  invalid_request: 400,
  unauthenticated: 401,
  recent_login_required: 401,
  not_author: 403,
  own_report: 403,
  not_found: 404,
  dataset_changed: 404,
  method_not_allowed: 405,
  id_conflict: 409,
  already_voted: 409,
  report_expired: 410,
  request_too_large: 413,
  outside_cities: 422,
  unconnected_cities: 422,
  no_road_nearby: 422,
  already_there: 422,
  trip_too_long: 422,
  unmatched_polyline: 422,
  shortened_link: 422,
  link_without_location: 422,
  short_address: 422,
  ambiguous_location: 422,
  rate_limited: 429,
  internal: 500,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export const refusalSchema = z.object({
  error: z.string(),
  code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]),
  /** Present when the limit is that of the network address, which the caller may share with others. */
  scope: z.literal('address').optional(),
  /** The index in the request's `stops` of the stop that was refused. */
  stopIndex: z.int().optional(),
});

const EARLIEST_TIME_MS = Date.UTC(2000, 0);
const LATEST_TIME_MS = Date.UTC(2100, 0);

export const isoTimeSchema = z.iso
  .datetime({ offset: true })
  .refine(
    (time) => Date.parse(time) >= EARLIEST_TIME_MS && Date.parse(time) < LATEST_TIME_MS,
    'must be in the years 2000 to 2099',
  );

export const headingSchema = z.number().min(0).max(360);
export const emptySchema = z.object({});
