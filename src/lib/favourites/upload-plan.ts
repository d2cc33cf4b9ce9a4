import { MAX_FAVOURITE_ROUTES } from '@darbak/core/api/route';
import { monitoredRouteSchema } from '@darbak/core/route-alerts';
import { difference, isEqual, partition, range } from 'es-toolkit';
import { z } from 'zod';

export const uploadedRouteSchema = monitoredRouteSchema.extend({ expiresAt: z.string() });
export type UploadedRoute = z.infer<typeof uploadedRouteSchema>;

export interface RouteDocument {
  documentId: string;
  /** Undefined for a document of version 1, whose `documentId` is its route's id. */
  route: UploadedRoute | undefined;
}

export interface UploadPlan {
  uploads: { documentId: string; route: UploadedRoute }[];
  removedDocumentIds: string[];
  /** True when the account's last route is removed. Its alert state and inbox are then removed too. */
  removesAlerts: boolean;
}

/** firestore.rules limits the number of routes by allowing only these document ids. */
const SLOT_IDS = range(MAX_FAVOURITE_ROUTES).map(String);

/**
 * Returns the writes that replace the documents for which `isOwn` is true by `routes`. A route is left out when the
 * other documents leave it no room.
 */
export function planUploads(
  documents: RouteDocument[],
  isOwn: (document: RouteDocument) => boolean,
  routes: UploadedRoute[],
): UploadPlan {
  const listIds = (items: RouteDocument[]): string[] => items.map(({ documentId }) => documentId);
  const [ownDocuments, otherDocuments] = partition(documents, isOwn);
  const currentDocuments = ownDocuments.filter((document) => routes.some((route) => isEqual(route, document.route)));
  const keptIds = listIds([...otherDocuments, ...currentDocuments]);

  const freeSlotIds = difference(SLOT_IDS, keptIds);
  const uploads = routes
    .filter((route) => !currentDocuments.some((document) => document.route?.routeId === route.routeId))
    .slice(0, freeSlotIds.length)
    .map((route, index) => ({ documentId: freeSlotIds[index], route }));

  const removedDocumentIds = difference(listIds(ownDocuments), [...keptIds, ...listIds(uploads)]);
  const removesAlerts = documents.length > 0 && keptIds.length + uploads.length === 0;
  return { uploads, removedDocumentIds, removesAlerts };
}
