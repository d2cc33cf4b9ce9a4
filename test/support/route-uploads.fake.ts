import { noop, withTimeout } from 'es-toolkit';
import { uploadedRouteSchema, type UploadPlan } from '@/lib/favourites/upload-plan';
import { REQUEST_TIMEOUT_MS } from '@/services/api-client';
import type { RouteUploads } from '@/services/route-uploads';
import type { FakePhone } from '@dev/phone.fake';
import type { FakeAuth } from './auth.fake';

const SLOT_ID = /^1?\d$/;

/**
 * Applies firestore.rules. As in the Firebase SDK, a write made offline outlives its timeout, and lands when the
 * network returns unless the app has restarted.
 */
export class FakeRouteUploads implements RouteUploads {
  /** By `userId/documentId`. */
  readonly documents = new Map<string, any>();
  readonly alertStateUserIds = new Set<string>();

  constructor(
    private readonly phone: FakePhone,
    private readonly auth: FakeAuth,
  ) {}

  async listDocuments(userId: string) {
    if (!this.phone.device.isOnline) throw new Error('unavailable');
    this.requireOwner(userId);
    return [...this.documents]
      .filter(([path]) => path.startsWith(`${userId}/`))
      .map(([path, fields]) => ({ documentId: path.split('/')[1], route: uploadedRouteSchema.safeParse(fields).data }));
  }

  commitPlan(userId: string, plan: UploadPlan) {
    const write = this.waitForNetwork().then(() => this.applyPlan(userId, plan));
    write.catch(noop);
    return withTimeout(() => write, REQUEST_TIMEOUT_MS);
  }

  private waitForNetwork() {
    return new Promise<void>((resolve) => this.phone.device.watchNetwork((isOnline) => isOnline && resolve()));
  }

  private requireOwner(userId: string) {
    if (this.auth.currentUser?.uid !== userId) throw new Error('permission-denied');
  }

  private applyPlan(userId: string, { uploads, removedDocumentIds, removesAlerts }: UploadPlan) {
    this.requireOwner(userId);
    if (uploads.some(({ documentId }) => !SLOT_ID.test(documentId) || this.auth.deletedUserIds.has(userId))) {
      throw new Error('permission-denied');
    }
    for (const documentId of removedDocumentIds) this.documents.delete(`${userId}/${documentId}`);
    for (const { documentId, route } of uploads) this.documents.set(`${userId}/${documentId}`, route);
    if (removesAlerts) this.alertStateUserIds.delete(userId);
  }
}
