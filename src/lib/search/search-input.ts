import { MAX_QUERY_LENGTH, MAX_TEXT_QUERY_LENGTH, MIN_QUERY_LENGTH } from '@darbak/core/api/search';
import type { LatLng } from '@darbak/core/geo';
import {
  findRefusedLine,
  parseMessage,
  type ParsedMessage,
  type RefusedLine,
  type UnreadLine,
} from '@darbak/core/locations/message';
import { getSearchText } from '@darbak/core/locations/message-text';
import { isGeoUrl } from './incoming-urls';

/** What the text of the search field is. Only a `query` is ever sent to the server. */
export type SearchInput =
  | { type: 'text'; query: string | undefined; unreadLinks: UnreadLine[] }
  | { type: 'locations'; message: ParsedMessage }
  | { type: 'refused'; line: RefusedLine }
  | { type: 'tooLong'; maxLength: number };

export function parseSearchInput(text: string, origin: LatLng): SearchInput {
  if (text.length > MAX_QUERY_LENGTH) return { type: 'tooLong', maxLength: MAX_QUERY_LENGTH };
  const message = parseMessage(text, origin);
  if (message.locations.length > 0) return { type: 'locations', message };
  const line = findRefusedLine(message);
  if (line) return { type: 'refused', line };

  const query = getSearchText(text);
  if (query.length > MAX_TEXT_QUERY_LENGTH) return { type: 'tooLong', maxLength: MAX_TEXT_QUERY_LENGTH };
  const unreadLinks = message.unreadLines.filter(({ url }) => url !== undefined);
  return { type: 'text', query: query.length >= MIN_QUERY_LENGTH ? query : undefined, unreadLinks };
}

/** Returns the field's text for `sharedText`. Contacts and calendars request a search as `geo:0,0?q=<address>`. */
export function getFieldText(sharedText: string, origin: LatLng): string {
  const input = isGeoUrl(sharedText) ? parseSearchInput(sharedText.replaceAll(' ', '%20'), origin) : null;
  return (input?.type === 'refused' && input.line.label) || sharedText;
}
