import { pushMessageSchema } from '@darbak/core/route-alerts';
import { noop, orderBy, withTimeout } from 'es-toolkit';
import { onAuthStateChanged, type Auth } from 'firebase/auth';
import { deleteDoc, getDocsFromServer, onSnapshot, type Firestore, type QuerySnapshot } from 'firebase/firestore';
import { REQUEST_TIMEOUT_MS } from '../api-client';
import type { NotificationService } from '../notifications';
import type { PushListener, PushService } from '../push';
import { getInbox, parseDocument } from './documents';

const GUEST_TOKEN = 'local';

async function deliverMessages(userId: string, snapshot: QuerySnapshot, listener: PushListener): Promise<void> {
  const deliveries = snapshot.docChanges().flatMap(({ type, doc }) => {
    const message = parseDocument(pushMessageSchema, doc);
    return type === 'added' && message ? { message, reference: doc.ref } : [];
  });
  for (const { message, reference } of orderBy(deliveries, [(delivery) => delivery.message.createdAt], ['desc'])) {
    if (await listener(userId, message)) await withTimeout(() => deleteDoc(reference), REQUEST_TIMEOUT_MS);
  }
}

/** Push without a vendor: the server writes to the user's Firestore inbox, and the phone shows local notifications. */
export function createPushService(auth: Auth, firestore: Firestore, notifications: NotificationService): PushService {
  return {
    async register() {
      if ((await notifications.requestPermission()) !== 'granted') return null;
      return auth.currentUser ? getInbox(firestore, auth.currentUser.uid).path : GUEST_TOKEN;
    },

    onReceive(listener) {
      let stopInbox = noop;
      const stopAuth = onAuthStateChanged(auth, (user) => {
        stopInbox();
        if (!user) return;
        const onMessages = (snapshot: QuerySnapshot): void =>
          void deliverMessages(user.uid, snapshot, listener).catch(console.warn);
        stopInbox = onSnapshot(getInbox(firestore, user.uid), onMessages, console.warn);
      });
      return () => {
        stopAuth();
        stopInbox();
      };
    },

    async receivePending(listener) {
      await auth.authStateReady();
      const userId = auth.currentUser?.uid;
      if (userId) await deliverMessages(userId, await getDocsFromServer(getInbox(firestore, userId)), listener);
    },

    async send(userId, title, body, target = { type: 'favourites' }) {
      await auth.authStateReady();
      if (userId !== null && userId !== auth.currentUser?.uid) return;
      await notifications.scheduleNotification({ channel: 'favourites', title, body, target });
    },
  };
}
