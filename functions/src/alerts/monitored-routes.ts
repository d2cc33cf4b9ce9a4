import { MAX_FAVOURITE_ROUTES } from '@darbak/core/api/route';
import { monitoredRouteSchema, type MonitoredRoute } from '@darbak/core/route-alerts';
import { FieldPath, type Firestore, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/v2';
import { groupIntoMap } from '../group-into-map';

export interface UserRoutes {
  userId: string;
  routes: MonitoredRoute[];
}

const PAGE_SIZE = 100;
/** Sorts after every document id that the rules have ever allowed. */
const LAST_DOCUMENT_ID = '~';

/** A document of version 1 has no `phoneId`, and its id is the `routeId`. */
function parseRoutes(documents: QueryDocumentSnapshot[]): MonitoredRoute[] {
  return documents.slice(0, MAX_FAVOURITE_ROUTES).flatMap((document) => {
    const route = monitoredRouteSchema.safeParse({ routeId: document.id, phoneId: '', ...document.data() }).data;
    if (!route) logger.warn(`Skipped invalid document ${document.ref.path}`);
    return route ?? [];
  });
}

/**
 * Yields every user once, a page at a time. Version 1's rules allowed any number of documents, so the next page starts
 * at the next user instead of the next document.
 */
export async function* generateUserPages(firestore: Firestore): AsyncGenerator<UserRoutes[]> {
  const query = firestore.collectionGroup('favouriteRoutes').orderBy(FieldPath.documentId()).limit(PAGE_SIZE);
  let { docs } = await query.get();

  while (docs.length > 0) {
    const users = [...groupIntoMap(docs, ({ ref }) => ref.path.split('/')[1])];
    const [, lastDocuments] = users[users.length - 1];
    const mayContinueOnNextPage = docs.length === PAGE_SIZE && lastDocuments.length < MAX_FAVOURITE_ROUTES;
    if (mayContinueOnNextPage) users.pop();
    yield users.map(([userId, documents]) => ({ userId, routes: parseRoutes(documents) }));

    const [lastUserId] = users[users.length - 1];
    ({ docs } = await query.startAfter(firestore.doc(`users/${lastUserId}/favouriteRoutes/${LAST_DOCUMENT_ID}`)).get());
  }
}
