import type { RouteDocument, UploadPlan } from '@/lib/favourites/upload-plan';

/** A registered user's monitored routes on the server. Both methods reject when the server does not answer in time. */
export interface RouteUploads {
  /** Returns the documents of all the account's phones, after this phone's earlier writes have landed. */
  listDocuments(userId: string): Promise<RouteDocument[]>;
  /** Atomic. After a rejection, the write may still land. */
  commitPlan(userId: string, plan: UploadPlan): Promise<void>;
}
