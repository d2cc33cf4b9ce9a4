import { z } from 'zod';
import { cityIdSchema } from '../cities';
import { latLngSchema } from '../geo';
import { placeCategorySchema, placeKindSchema } from '../place-kinds';
import type { Endpoint } from './endpoint';

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 500;
export const SEARCH_RADIUS_M = 50_000;
export const SEARCH_PAGE_SIZE = 20;
export const MAX_SEARCH_OFFSET = 10_000;

const searchRequestSchema = latLngSchema
  .extend({
    query: z.string().max(MAX_QUERY_LENGTH).trim().min(MIN_QUERY_LENGTH).optional(),
    category: placeCategorySchema.optional(),
    offset: z.int().min(0).max(MAX_SEARCH_OFFSET).optional(),
  })
  .refine(({ query, category }) => query !== undefined || category !== undefined, 'query or category is required');
export type SearchRequest = z.infer<typeof searchRequestSchema>;

export const placeSchema = latLngSchema.extend({
  providerId: z.string(),
  name: z.string(),
  category: placeCategorySchema,
  kind: placeKindSchema,
  district: z.string().nullable(),
  /** Where routes to a large place end. Null when that is the place's own position. */
  accessPoint: latLngSchema.nullable(),
});
export type Place = z.infer<typeof placeSchema>;

const searchResultSchema = placeSchema.extend({ distanceM: z.number() });
export type SearchResult = z.infer<typeof searchResultSchema>;

const searchResponseSchema = z.object({
  results: z.array(searchResultSchema),
  bestMatch: searchResultSchema.nullable(),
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
