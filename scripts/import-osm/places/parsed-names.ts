import { memoize } from 'es-toolkit';
import { parseName, type ParsedName } from '@functions/search/name-words';
import { joinStems, tokenizeText } from '@functions/search/normalize';

const SERVICE_ROAD_STEMS = ['فرعي', 'خدمه', 'service'];

/** Several steps of the import read each name. `compilePlaces` clears the cache when it finishes. */
export const getParsedName = memoize((name: string): ParsedName => parseName(tokenizeText(name)));

export function getFullKey(name: string): string {
  return joinStems(getParsedName(name).words);
}

/** Returns a key that «طريق الملك فهد», «الملك فهد» and «طريق الملك فهد الفرعي» share, and likewise with «حي». */
export function getAddressKey(name: string): string {
  const { words, head } = getParsedName(name);
  const isAddressHead = head?.kinds[0] === 'street' || head?.kinds[0] === 'district';
  const coreWords = words.filter(
    ({ isHead, stem }) => !(isHead && isAddressHead) && !SERVICE_ROAD_STEMS.includes(stem),
  );
  return joinStems(coreWords.length > 0 ? coreWords : words);
}
