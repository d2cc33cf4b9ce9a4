import type { Place } from '@darbak/core/api/search';
import type { LatLng } from '@darbak/core/geo';
import { findRefusedLine, parseMessage } from '@darbak/core/locations/message';
import { getSearchText } from '@darbak/core/locations/message-text';
import type { LocationProblem } from '@darbak/core/locations/reading';
import { applyAddress, createPinnedPlace } from '@darbak/core/places';
import { toWesternDigits } from '@darbak/core/text';
import type { Dataset } from '../dataset/dataset';
import { Refusal } from '../refusal';
import { getAddress } from './get-address';

export interface PastedPlace extends Place {
  /** True when the point has a caveat, such as being only the centre of a link's view. */
  isApproximate: boolean;
}

const REFUSAL_MESSAGES: Record<LocationProblem, string> = {
  shortened_link: 'query is a shortened link without coordinates',
  link_without_location: "query is a link without its place's or destination's coordinates",
  short_address: 'query is a national short address',
  ambiguous_location: 'query has an unpaired coordinate, or a short plus code without a supported city',
};

/** Every link, coordinate and code has one of these characters, and most typed queries have none. */
const LOCATION_CHARACTER = /[\d+/:?]/;
/** What the parser's work is proportional to. The limits admit a round of 20 links with their notes. */
const TOKEN_LIMITS = [
  { name: 'lines', pattern: /[\n\r\u2028]+/g, maxCount: 60 },
  {
    name: 'links and plus codes',
    pattern: /:\/\/|geo:|(?:^|\s)[\w.-]{1,80}\.[a-z]+[/?]|\b\w{4,8}\+\w{2,5}\b/gi,
    maxCount: 25,
  },
  { name: 'separators between digits', pattern: /\d[^\w%!]\d/g, maxCount: 75 },
  { name: 'words and parts of links', pattern: /[\s&/=]+/g, maxCount: 300 },
  { name: 'non-ASCII characters', pattern: /[\u0080-\uffff]/g, maxCount: 1000 },
  // Normalization expands each of these to as many as 18 characters.
  { name: 'word ligatures', pattern: /[\ufdf0-\ufdfd]/g, maxCount: 30 },
  { name: 'runs of percent escapes', pattern: /(?:%\w\w)+/g, maxCount: 150 },
];

function mayHaveLocation(query: string): boolean {
  return LOCATION_CHARACTER.test(toWesternDigits(query));
}

function requireBoundedWork(query: string): void {
  for (const { name, pattern, maxCount } of TOKEN_LIMITS) {
    if ((query.match(pattern)?.length ?? 0) > maxCount) {
      throw new Refusal('invalid_request', `query has over ${maxCount} ${name}`);
    }
  }
}

/** Returns every location in `query`, or none for ordinary text. Throws a `Refusal` for a location that cannot be read. */
export function findPastedPlaces(dataset: Dataset, query: string, origin: LatLng): PastedPlace[] {
  if (!mayHaveLocation(query)) return [];
  requireBoundedWork(toWesternDigits(query));

  const message = parseMessage(query, origin);
  const refusedLine = findRefusedLine(message);
  if (refusedLine) throw new Refusal(refusedLine.reason, REFUSAL_MESSAGES[refusedLine.reason]);
  return message.locations.map(({ point, caveat }) => ({
    ...applyAddress(createPinnedPlace(point), getAddress(dataset, point)),
    isApproximate: caveat !== undefined,
  }));
}

/** Returns the text to search for in a `query` that has no location. */
export function getTextQuery(query: string): string {
  return mayHaveLocation(query) ? getSearchText(query) : query;
}
