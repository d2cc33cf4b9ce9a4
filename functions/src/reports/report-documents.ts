import type { Report } from '@darbak/core/api/reports';
import type { CollectionReference, Timestamp } from 'firebase-admin/firestore';
import type { Context } from '../context';
import type { Contributor } from '../http/caller';

export interface ReportDocument extends Omit<Report, 'createdAt' | 'expiresAt'> {
  createdAt: Timestamp;
  expiresAt: Timestamp;
}

/** The server-only record of who wrote a report. It outlives a withdrawn report, so a late retry cannot restore it. */
interface AuthorDocument extends Contributor {
  expiresAt: Timestamp;
}

/** The scope of the hashes in `reportAuthors`. */
export const AUTHOR_HASH_SCOPE = 'reportAuthor';

export function getReportsCollection({ firestore }: Context): CollectionReference<ReportDocument> {
  return firestore.collection('reports') as CollectionReference<ReportDocument>;
}

export function getAuthorsCollection({ firestore }: Context): CollectionReference<AuthorDocument> {
  return firestore.collection('reportAuthors') as CollectionReference<AuthorDocument>;
}

export function toReport({ createdAt, expiresAt, ...fields }: ReportDocument): Report {
  return { ...fields, createdAt: createdAt.toDate().toISOString(), expiresAt: expiresAt.toDate().toISOString() };
}
