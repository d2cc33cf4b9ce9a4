import { z } from 'zod';
import { createPersistedStore } from '../storage/persistence';

/** The Firebase session that this phone holds. The record keeps the key that it had in version 1. */
export const useSession = createPersistedStore('uploads', {
  schemas: {
    userId: z.string().nullable(),
    /** True from sign-out until the uploads are gone. The session is kept that long, but no function receives it. */
    isSigningOut: z.boolean(),
    /** When `deleteAccount` was sent, while its outcome is unknown. */
    deletionSentAtMs: z.number().nullable(),
    /** The routes that version 1 uploaded from this phone. Their documents have no `phoneId`. */
    version1RouteIds: z.array(z.string()),
    /** Why the last session ended, unless the user signed out. */
    notice: z.enum(['sessionEnded', 'accountDeleted']).nullable(),
  },
  initialState: { userId: null, isSigningOut: false, deletionSentAtMs: null, version1RouteIds: [], notice: null },
  migrations: [({ fingerprints, ...state }) => ({ ...state, version1RouteIds: Object.keys(fingerprints ?? {}) })],
});

export function setSessionUserId(userId: string | null): void {
  const { userId: previousUserId, isSigningOut, deletionSentAtMs } = useSession.getState();
  if (userId === previousUserId) return;
  const cause = deletionSentAtMs === null ? 'sessionEnded' : 'accountDeleted';
  const notice = userId === null && !isSigningOut ? cause : null;
  useSession.setState({ ...useSession.getInitialState(), userId, notice });
}

export function markSigningOut(): void {
  useSession.setState({ isSigningOut: true });
}

export function setDeletionSentAt(deletionSentAtMs: number | null): void {
  useSession.setState({ deletionSentAtMs });
}

export function dismissSessionNotice(): void {
  useSession.setState({ notice: null });
}
