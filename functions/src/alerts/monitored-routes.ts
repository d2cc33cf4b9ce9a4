import { MAX_FAVOURITE_ROUTES } from '@darbak/core/api/route';
import { monitoredRouteSchema, type MonitoredRoute } from '@darbak/core/route-alerts';
import { partition } from 'es-toolkit';
import { FieldPath, type Firestore, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/v2';
import { groupIntoMap } from '../group-into-map';

export interface UserRoutes {
  userId: string;
  routes: MonitoredRoute[];
  /** The documents of version 1 beyond `MAX_FAVOURITE_ROUTES`, which the rules cannot refuse. */
  surplusDocuments: QueryDocumentSnapshot[];
}

const PAGE_SIZE = 100;
/** Sorts after every document id that the rules have ever allowed. */
const LAST_DOCUMENT_ID = '~';

/** A document of version 1 has no `phoneId`, and its id is the `routeId`. */
function parseRoutes(documents: QueryDocumentSnapshot[]): MonitoredRoute[] {
  return documents.flatMap((document) => {
    const route = monitoredRouteSchema.safeParse({ routeId: document.id, phoneId: '', ...document.data() }).data;
    if (!route) logger.warn(`Skipped invalid document ${document.ref.path}`);
    return route ?? [];
  });
}

function selectRoutes(userId: string, documents: QueryDocumentSnapshot[]): UserRoutes {
  const numberedFirst = partition(documents, (document) => document.get('phoneId') !== undefined).flat();
  const routes = parseRoutes(numberedFirst.slice(0, MAX_FAVOURITE_ROUTES));
  return { userId, routes, surplusDocuments: numberedFirst.slice(MAX_FAVOURITE_ROUTES) };
}

/**
 * Yields every user once, a page at a time. A user can have any number of version 1 documents, so the next page
 * starts at the next user instead of the next document.
 */
export async function* generateUserPages(firestore: Firestore): AsyncGenerator<UserRoutes[]> {
  const query = firestore.collectionGroup('favouriteRoutes').orderBy(FieldPath.documentId()).limit(PAGE_SIZE);
  let { docs } = await query.get();

  while (docs.length > 0) {
    const users = [...groupIntoMap(docs, ({ ref }) => ref.path.split('/')[1])];
    const [, lastDocuments] = users[users.length - 1];
    const mayContinueOnNextPage = docs.length === PAGE_SIZE && lastDocuments.length <= MAX_FAVOURITE_ROUTES;
    if (mayContinueOnNextPage) users.pop();
    yield users.map(([userId, documents]) => selectRoutes(userId, documents));

    const [lastUserId] = users[users.length - 1];
    ({ docs } = await query.startAfter(firestore.doc(`users/${lastUserId}/favouriteRoutes/${LAST_DOCUMENT_ID}`)).get());
  }
}
