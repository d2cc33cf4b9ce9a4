import { pushMessageSchema } from '@darbak/core/route-alerts';
import { noop } from 'es-toolkit';
import { onAuthStateChanged, type Auth } from 'firebase/auth';
import {
  collection,
  deleteDoc,
  getDocsFromServer,
  onSnapshot,
  type CollectionReference,
  type Firestore,
  type QuerySnapshot,
} from 'firebase/firestore';
import type { NotificationService } from '../notifications';
import type { PushListener, PushService } from '../push';
import { parseDocument } from './documents';

const GUEST_TOKEN = 'local';

async function deliverMessages(userId: string, snapshot: QuerySnapshot, listener: PushListener): Promise<void> {
  for (const { type, doc } of snapshot.docChanges()) {
    if (type !== 'added') continue;
    const message = parseDocument(pushMessageSchema, doc);
    if (message) await listener(userId, message);
    await deleteDoc(doc.ref);
  }
}

/** Push without a vendor: the server writes to the user's Firestore inbox, and the phone shows local notifications. */
export function createPushService(auth: Auth, firestore: Firestore, notifications: NotificationService): PushService {
  const getInbox = (userId: string): CollectionReference => collection(firestore, 'users', userId, 'alerts');
  return {
    async register() {
      if ((await notifications.requestPermission()) !== 'granted') return null;
      return auth.currentUser ? getInbox(auth.currentUser.uid).path : GUEST_TOKEN;
    },

    onReceive(listener) {
      let stopInbox = noop;
      const stopAuth = onAuthStateChanged(auth, (user) => {
        stopInbox();
        if (!user) return;
        const onMessages = (snapshot: QuerySnapshot): void =>
          void deliverMessages(user.uid, snapshot, listener).catch(console.warn);
        stopInbox = onSnapshot(getInbox(user.uid), onMessages, console.warn);
      });
      return () => {
        stopAuth();
        stopInbox();
      };
    },

    async receivePending(listener) {
      await auth.authStateReady();
      const userId = auth.currentUser?.uid;
      if (userId) await deliverMessages(userId, await getDocsFromServer(getInbox(userId)), listener);
    },

    async send(userId, title, body, target = { type: 'favourites' }) {
      await auth.authStateReady();
      if (userId !== null && userId !== auth.currentUser?.uid) return;
      await notifications.scheduleNotification({ channel: 'favourites', title, body, target });
    },
  };
}
