import { z } from 'zod';
import { cityIdSchema } from '../cities';
import { latLngSchema } from '../geo';
import { placeCategorySchema, placeKindSchema } from '../place-kinds';
import type { Endpoint } from './endpoint';

export const MIN_QUERY_LENGTH = 2;
/** Admits a pasted message with a long map link. */
export const MAX_QUERY_LENGTH = 20_000;
/** The limit for a query that contains no link or coordinates. */
export const MAX_TEXT_QUERY_LENGTH = 500;
export const SEARCH_RADIUS_M = 50_000;
export const SEARCH_PAGE_SIZE = 20;
export const MAX_SEARCH_OFFSET = 10_000;

const searchRequestSchema = latLngSchema
  .extend({
    query: z.string().max(MAX_QUERY_LENGTH).trim().min(MIN_QUERY_LENGTH).optional(),
    category: placeCategorySchema.optional(),
    /** Asks for the well-known destinations of the nearest city, in place of `query` and `category`. */
    landmarks: z.literal(true).optional(),
    offset: z.int().min(0).max(MAX_SEARCH_OFFSET).optional(),
  })
  .refine(
    ({ query, category, landmarks }) => (query ?? category ?? landmarks) !== undefined,
    'query or category is required',
  );
export type SearchRequest = z.infer<typeof searchRequestSchema>;

const basePlaceSchema = latLngSchema.extend({
  providerId: z.string(),
  name: z.string(),
  category: placeCategorySchema,
  kind: placeKindSchema,
  /** A finer kind than `kind`. A value from a later release is read as absent. */
  subkind: placeKindSchema.optional().catch(undefined),
  /** The nearest named street. Absent in places that version 1 stored. */
  street: z.string().nullish(),
  district: z.string().nullable(),
  /** Where routes to a large place end. Null when that is the place's own position. */
  accessPoint: latLngSchema.nullable(),
});

export const placeSchema = basePlaceSchema.extend({
  /** The passenger terminals of an airport that has several. */
  terminals: z.array(basePlaceSchema).optional(),
});
export type Place = z.infer<typeof placeSchema>;

const searchResultSchema = placeSchema.extend({ distanceM: z.number() });
export type SearchResult = z.infer<typeof searchResultSchema>;

const searchResponseSchema = z.object({
  results: z.array(searchResultSchema),
  /** The place that the query names, unless it is `results[0]`. It can lie in a connected city, beyond the radius. */
  bestMatch: searchResultSchema.nullable(),
  /** True when the rows match only part of the query, or a corrected spelling of it. */
  isApproximate: z.boolean().default(false),
  /** Another city that the query names. */
  suggestedCity: cityIdSchema.nullable(),
  /** The `offset` of the next page, or null on the last page. */
  nextOffset: z.int().nullable(),
});
export type SearchResponse = z.infer<typeof searchResponseSchema>;

export const searchEndpoint = {
  name: 'search',
  method: 'POST',
  requiresIdentity: false,
  requestSchema: searchRequestSchema,
  responseSchema: searchResponseSchema,
} satisfies Endpoint;
