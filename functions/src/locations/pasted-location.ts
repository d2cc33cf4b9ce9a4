import type { Place } from '@darbak/core/api/search';
import type { LatLng } from '@darbak/core/geo';
import { findRefusedLine, parseMessage } from '@darbak/core/locations/message';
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
/** A line break, a link, or a separator inside a number or a plus code. The parser's work is proportional to their count. */
const LOCATION_TOKEN = /[\n\r\u2028]+|:\/\/|geo:|\+|\d[^\w%!]\d/gi;
const MAX_LOCATION_TOKEN_COUNT = 200;

/** Returns every location in `query`, or none for ordinary text. Throws a `Refusal` for a location that cannot be read. */
export function findPastedPlaces(dataset: Dataset, query: string, origin: LatLng): PastedPlace[] {
  const text = toWesternDigits(query);
  if (!LOCATION_CHARACTER.test(text)) return [];
  if ((text.match(LOCATION_TOKEN)?.length ?? 0) > MAX_LOCATION_TOKEN_COUNT) {
    throw new Refusal('invalid_request', `query has over ${MAX_LOCATION_TOKEN_COUNT} lines, links, numbers and codes`);
  }

  const message = parseMessage(query, origin);
  const refusedLine = findRefusedLine(message);
  if (refusedLine) throw new Refusal(refusedLine.reason, REFUSAL_MESSAGES[refusedLine.reason]);
  return message.locations.map(({ point, caveat }) => ({
    ...applyAddress(createPinnedPlace(point), getAddress(dataset, point)),
    isApproximate: caveat !== undefined,
  }));
}
