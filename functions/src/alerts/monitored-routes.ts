import { MAX_FAVOURITE_ROUTES } from '@darbak/core/api/route';
import { monitoredRouteSchema, type MonitoredRoute } from '@darbak/core/route-alerts';
import { FieldPath, type Firestore, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/v2';

export interface UserRoutes {
  userId: string;
  routes: (MonitoredRoute & { id: string })[];
}

const PAGE_SIZE = 500;

/** Yields every user's routes, a page at a time. A user whose routes span two pages is yielded once, with the later. */
export async function* generateUserPages(firestore: Firestore): AsyncGenerator<UserRoutes[]> {
  const query = firestore.collectionGroup('favouriteRoutes').orderBy(FieldPath.documentId()).limit(PAGE_SIZE);
  let users: UserRoutes[] = [];
  let documents: QueryDocumentSnapshot[] = (await query.get()).docs;

  while (documents.length > 0) {
    for (const document of documents) {
      const [, userId] = document.ref.path.split('/');
      if (users.at(-1)?.userId !== userId) users.push({ userId, routes: [] });
      const { routes } = users[users.length - 1];
      const route = monitoredRouteSchema.safeParse(document.data()).data;
      if (!route) logger.warn(`Skipped invalid document ${document.ref.path}`);
      else if (routes.length < MAX_FAVOURITE_ROUTES) routes.push({ ...route, id: document.id });
    }
    yield users.slice(0, -1);
    users = users.slice(-1);
    documents = (await query.startAfter(documents.at(-1)).get()).docs;
  }
  yield users;
}
