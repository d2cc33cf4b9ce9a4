import { z } from 'zod';

/** What a tap on a notification opens. It holds ids only, because the system stores it unencrypted. */
export const notificationTargetSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('favourites') }),
  z.object({ type: z.literal('favouriteRoute'), routeId: z.string() }),
  z.object({ type: z.literal('departure'), patternId: z.string(), hasAlternative: z.boolean() }),
]);
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;
