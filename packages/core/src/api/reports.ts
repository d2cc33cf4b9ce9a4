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
  /** The time since the observation. Unlike `observedAt`, it does not need a correct clock. */
  ageS: z.number().min(0).optional(),
});
export type ReportDraft = z.infer<typeof reportDraftSchema>;

export const reportSchema = latLngSchema.extend({
  id: z.string(),
  type: reportTypeSchema,
  note: z.string().nullable(),
  city: cityIdSchema,
  roadName: z.string().nullable(),
  /** True for a report that is too far from every road to affect one. Absent in reports from version 1. */
  isOffRoad: z.boolean().optional(),
  /** The author's direction of travel, which selects the carriageway. Null when it is unknown. */
  headingDeg: headingSchema.nullable(),
  authorId: z.string(),
  confirmCount: z.int(),
  dismissCount: z.int(),
  createdAt: isoTimeSchema,
  expiresAt: isoTimeSchema,
});
export type Report = z.infer<typeof reportSchema>;

/** Returns the one direction of travel that `report` affects, or null when it affects both directions of its road. */
export function getAffectedHeadingDeg({ type, headingDeg }: Pick<Report, 'type' | 'headingDeg'>): number | null {
  return type === 'closure' ? null : headingDeg;
}

export function isDisputed({ confirmCount, dismissCount }: Report): boolean {
  return dismissCount > confirmCount;
}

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
  /** `report` is null when the vote has ended it. */
  responseSchema: z.object({ report: reportSchema.nullable() }),
} satisfies Endpoint;

export const deleteReportEndpoint = {
  name: 'deleteReport',
  method: 'POST',
  requiresIdentity: true,
  requestSchema: z.object({
    reportId: z.guid(),
    /** True when the report's submission is unconfirmed, and so may still arrive. */
    isPending: z.boolean().optional(),
  }),
  responseSchema: emptySchema,
} satisfies Endpoint;
