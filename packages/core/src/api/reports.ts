import { sha256 } from 'js-sha256';
import { z } from 'zod';
import { cityIdSchema } from '../cities';
import { latLngSchema } from '../geo';
import { countCharacters, toPlainLine } from '../text';
import { HOUR_MS } from '../time';
import { emptySchema, headingSchema, isoTimeSchema, type Endpoint } from './endpoint';

export const REPORT_TYPES = ['accident', 'jam', 'closure'] as const;
const reportTypeSchema = z.enum(REPORT_TYPES);
export type ReportType = z.infer<typeof reportTypeSchema>;

export const REPORT_LIFETIMES_MS: Record<ReportType, number> = {
  jam: HOUR_MS,
  accident: 2 * HOUR_MS,
  closure: 6 * HOUR_MS,
};
export const MAX_NOTE_LENGTH = 140;
export const MAX_REPORTS_PER_HOUR = 5;
/** The largest `limit` that firestore.rules accepts in a query on `reports`. */
export const MAX_REPORTS_PER_QUERY = 500;

export const noteSchema = z
  .string()
  .transform(toPlainLine)
  .refine((note) => countCharacters(note) <= MAX_NOTE_LENGTH, `must have at most ${MAX_NOTE_LENGTH} characters`);

export const reportDraftSchema = latLngSchema.extend({
  id: z.guid(),
  type: reportTypeSchema,
  note: noteSchema.nullish(),
  headingDeg: headingSchema.optional(),
  observedAt: isoTimeSchema.optional(),
});
export type ReportDraft = z.infer<typeof reportDraftSchema>;

export const reportSchema = latLngSchema.extend({
  id: z.string(),
  type: reportTypeSchema,
  note: z.string().nullable(),
  city: cityIdSchema,
  roadName: z.string().nullable(),
  /** The direction of travel that the report affects; null for both. */
  headingDeg: headingSchema.nullable(),
  authorId: z.string(),
  confirmCount: z.int(),
  dismissCount: z.int(),
  createdAt: isoTimeSchema,
  expiresAt: isoTimeSchema,
});
export type Report = z.infer<typeof reportSchema>;

const reportVoteSchema = z.enum(['confirm', 'dismiss']);
export type ReportVote = z.infer<typeof reportVoteSchema>;

/** The prefix keeps a guest from posing as a user by sending that user's uid. */
export type Identity = `user:${string}` | `guest:${string}`;

/** The author can recognise this id, and nobody else can link two reports by it. */
export function getAuthorId(identity: Identity, reportId: string): string {
  return sha256(`${identity}/${reportId}`);
}

export const submitReportEndpoint = {
  name: 'submitReport',
  method: 'POST',
  requiresIdentity: true,
  requestSchema: reportDraftSchema,
  responseSchema: reportSchema,
} satisfies Endpoint;

export const submitReportVoteEndpoint = {
  name: 'submitReportVote',
  method: 'POST',
  requiresIdentity: true,
  requestSchema: z.object({ reportId: z.guid(), vote: reportVoteSchema }),
  responseSchema: emptySchema,
} satisfies Endpoint;

export const deleteReportEndpoint = {
  name: 'deleteReport',
  method: 'POST',
  requiresIdentity: true,
  requestSchema: z.object({ reportId: z.guid() }),
  responseSchema: emptySchema,
} satisfies Endpoint;
