import { withTimeout } from 'es-toolkit';
import {
  collection,
  doc,
  getDocsFromServer,
  waitForPendingWrites,
  writeBatch,
  type CollectionReference,
  type Firestore,
} from 'firebase/firestore';
import { uploadedRouteSchema, type RouteDocument, type UploadPlan } from '@/lib/favourites/upload-plan';
import { REQUEST_TIMEOUT_MS } from '../api-client';
import type { RouteUploads } from '../route-uploads';
import { getInbox, parseDocument } from './documents';

export function createRouteUploads(firestore: Firestore): RouteUploads {
  const getRoutes = (userId: string): CollectionReference => collection(firestore, 'users', userId, 'favouriteRoutes');

  async function listDocuments(userId: string): Promise<RouteDocument[]> {
    // Even a query to the server includes pending writes, so an unsent deletion would appear to have landed.
    await waitForPendingWrites(firestore);
    const { docs } = await getDocsFromServer(getRoutes(userId));
    return docs.map((document) => ({ documentId: document.id, route: parseDocument(uploadedRouteSchema, document) }));
  }

  async function commitPlan(userId: string, { uploads, removedDocumentIds, removesAlerts }: UploadPlan): Promise<void> {
    const batch = writeBatch(firestore);
    for (const documentId of removedDocumentIds) batch.delete(doc(getRoutes(userId), documentId));
    for (const { documentId, route } of uploads) {
      batch.set(doc(getRoutes(userId), documentId), { ...route, expiresAt: new Date(route.expiresAt) });
    }
    if (removesAlerts) {
      batch.delete(doc(firestore, 'alertStates', userId));
      for (const { ref } of (await getDocsFromServer(getInbox(firestore, userId))).docs) batch.delete(ref);
    }
    await batch.commit();
  }

  return {
    listDocuments: (userId) => withTimeout(() => listDocuments(userId), REQUEST_TIMEOUT_MS),
    commitPlan: (userId, plan) => withTimeout(() => commitPlan(userId, plan), REQUEST_TIMEOUT_MS),
  };
}
