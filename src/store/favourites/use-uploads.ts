import { omit } from 'es-toolkit';
import { z } from 'zod';
import { serializeCalls } from '@/services/serialize-calls';
import type { Services } from '@/services/services';
import { createPersistedStore } from '../storage/persistence';
import { isMonitored } from './favourite-checks';
import { useFavourites } from './use-favourites';

/** What this phone has put on the server for the user whose Firebase session it holds. */
export const useUploads = createPersistedStore('uploads', {
  schemas: {
    userId: z.string().nullable(),
    /** By route id, the name and schedule as last confirmed, or an empty string while an upload is unconfirmed. */
    fingerprints: z.record(z.string(), z.string()),
    /** True from sign-out until the uploads are gone. The session is kept that long, and used for nothing else. */
    isSigningOut: z.boolean(),
  },
  initialState: { userId: null, fingerprints: {}, isSigningOut: false },
});

function setFingerprint(routeId: string, fingerprint: string): void {
  useUploads.setState(({ fingerprints }) => ({ fingerprints: { ...fingerprints, [routeId]: fingerprint } }));
}

/** Makes the server's copy match the monitored routes. After a failure, the next call continues where it stopped. */
export const syncUploads = serializeCalls(async ({ auth, routeUploads }: Services): Promise<void> => {
  const { userId, fingerprints, isSigningOut } = useUploads.getState();
  if (userId === null) return;
  const routes = isSigningOut ? [] : useFavourites.getState().routes.filter(isMonitored);

  for (const routeId of Object.keys(fingerprints)) {
    if (routes.some(({ id }) => id === routeId)) continue;
    setFingerprint(routeId, '');
    await routeUploads.removeRoute(userId, routeId);
    useUploads.setState((state) => ({ fingerprints: omit(state.fingerprints, [routeId]) }));
  }

  for (const { id, name, polyline, schedule } of routes) {
    const fingerprint = JSON.stringify([name, schedule]);
    if (fingerprints[id] === fingerprint) continue;
    setFingerprint(id, '');
    await routeUploads.uploadRoute(userId, id, { name, polyline, schedule });
    setFingerprint(id, fingerprint);
  }

  if (isSigningOut) {
    await auth.signOut();
    useUploads.setState(useUploads.getInitialState());
  }
});
