import { sha256 } from 'js-sha256';
import { z } from 'zod';
import { alertScheduleSchema } from './alert-policy';
import { isoTimeSchema } from './api/endpoint';
import { routeConditionsSchema } from './api/route';
import { describeConditions } from './conditions-text';
import { formatDuration } from './duration-text';
import { polylineSchema } from './polyline';
import { encodedStaysSchema } from './stays';
import { isolateBidi } from './text';
import { MINUTE_MS } from './time';
import { TRAFFIC_LEVEL_LABELS, trafficLevelSchema } from './traffic-level';

export const MAX_NAME_LENGTH = 80;
export const MAX_ALERT_AGE_MS = 30 * MINUTE_MS;

/** What a registered user uploads for each route with notify on. firestore.rules allows these and `expiresAt`. */
export const monitoredRouteSchema = z.object({
  routeId: z.string(),
  /** Distinguishes the phones of one account, each of which has its own favourites. */
  phoneId: z.string(),
  name: z.string().min(1).max(MAX_NAME_LENGTH),
  polyline: polylineSchema,
  stays: encodedStaysSchema.optional(),
  schedule: alertScheduleSchema.nullable(),
});
export type MonitoredRoute = z.infer<typeof monitoredRouteSchema>;

/** Differs for each account on one phone, and does not reveal `guestId`. */
export function getPhoneId(guestId: string, userId: string): string {
  return sha256(`phone/${guestId}/${userId}`);
}

export const routeChangeSchema = z.object({
  routeId: z.string(),
  name: z.string(),
  status: trafficLevelSchema,
  delayS: z.number(),
  /** The two durations are missing from a message that version 1 wrote. */
  durationS: z.number().optional(),
  usualDurationS: z.number().optional(),
  /** The total of the stays at the route's stops, which neither duration includes. */
  stayS: z.number().optional(),
  /** True when typical speeds alone explain the status. */
  isExpected: z.boolean(),
  isForecast: z.boolean().optional(),
  incident: routeConditionsSchema.shape.incident,
});
export type RouteChange = z.infer<typeof routeChangeSchema>;

export const pushMessageSchema = z.object({
  title: z.string(),
  body: z.string(),
  /** The routes for the phone to check. */
  changes: z.array(routeChangeSchema),
  createdAt: isoTimeSchema,
});
export type PushMessage = z.infer<typeof pushMessageSchema>;

function describeChange(change: RouteChange): string {
  const { status, durationS, usualDurationS, stayS = 0, isExpected, isForecast } = change;
  const label = `${TRAFFIC_LEVEL_LABELS[status]} ${isExpected || isForecast ? 'متوقعة' : 'الآن'}`;
  const conditions = describeConditions({ ...change, durationS: durationS ?? 0, usualDurationS: usualDurationS ?? 0 });
  if (status === 'grey') return `${conditions}. افتح المسار لترى البديل.`;
  return durationS === undefined ? label : `${label}. ${formatDuration(durationS + stayS)}، ${conditions}`;
}

/** Routes that worsen in the same check share one notification. */
export function composeRouteAlert(changes: RouteChange[]): { title: string; body: string } {
  if (changes.length === 1) return { title: isolateBidi(changes[0].name), body: describeChange(changes[0]) };
  const lines = changes.map((change) => `${isolateBidi(change.name)}: ${describeChange(change)}`);
  return { title: 'تغيّرت حالة مساراتك المفضلة', body: lines.join('\n') };
}
