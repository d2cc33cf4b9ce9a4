import { withTimeout } from 'es-toolkit';
import { deleteDoc, doc, setDoc, type DocumentReference, type Firestore } from 'firebase/firestore';
import { REQUEST_TIMEOUT_MS } from '../api-client';
import type { RouteUploads } from '../route-uploads';

export function createRouteUploads(firestore: Firestore): RouteUploads {
  const getReference = (userId: string, routeId: string): DocumentReference =>
    doc(firestore, 'users', userId, 'favouriteRoutes', routeId);
  return {
    uploadRoute: (userId, routeId, route) =>
      withTimeout(() => setDoc(getReference(userId, routeId), route), REQUEST_TIMEOUT_MS),
    removeRoute: (userId, routeId) => withTimeout(() => deleteDoc(getReference(userId, routeId)), REQUEST_TIMEOUT_MS),
  };
}
