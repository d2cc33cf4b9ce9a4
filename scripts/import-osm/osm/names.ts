import { hasArabicLetter, toPlainLine, toWesternDigits } from '@darbak/core/text';
import { compact, memoize, uniq } from 'es-toolkit';
import { getNameKey } from '@functions/search/normalize';
import type { OsmWay, Tags } from './elements';

const NAME_KEYS = ['name', 'brand', 'official_name', 'alt_name', 'short_name', 'loc_name', 'old_name', 'int_name'];
const LANGUAGE_SUFFIXES = [':ar', '', ':en'];
const LEADING_LATIN = /^[a-z][^\u0621-\u064a]*[a-z.)][\s\-–|/,،]+(?=[\u0621-\u064a])/i;
const TRAILING_LATIN = /[\s\-–|/,،(]+[a-z][^\u0621-\u064a]*$/i;
const ROAD_SUFFIX = /\s(street|st|road|rd)\.?$/i;
/** An id that an import left in place of a name, such as "road_16". */
const PLACEHOLDER_NAME = /^[a-z]+_\d+$/i;
/** A mapper's note after the name of an ordinary street, such as "use for Riyadh Bus". */
const BUS_ROUTE_NOTE = / \(?used? for \w+ bus\)?$/i;
const MIN_TRANSLATION_LENGTH = 6;

const listLanguageKeys = memoize((key: string) => LANGUAGE_SUFFIXES.map((suffix) => key + suffix));

/** Memoized, because every piece of a road repeats its names. */
const parseNameList = memoize((list: string): string[] =>
  compact(
    list
      .split(';')
      .map((value) => toWesternDigits(toPlainLine(value)).replace(PLACEHOLDER_NAME, '').replace(BUS_ROUTE_NOTE, '')),
  ),
);

function listValues(tags: Tags, key: string): string[] {
  const values: string[] = [];
  for (const languageKey of listLanguageKeys(key)) {
    const list = tags[languageKey];
    if (list) values.push(...parseNameList(list));
  }
  return values;
}

/** Removes the Latin half of a name written in both scripts. A short Latin part, such as a gate letter, stays. */
function removeTranslation(name: string): string {
  const arabicPart = name.replace(LEADING_LATIN, '').replace(TRAILING_LATIN, '');
  const isTranslation = name.length - arabicPart.length >= MIN_TRANSLATION_LENGTH && arabicPart.includes(' ');
  return isTranslation ? arabicPart : name;
}

/** Returns the value of `key`, in Arabic when any of its language variants is. */
export function getDisplayName(tags: Tags, key = 'name'): string | null {
  const values = listValues(tags, key);
  const arabicValue = values.find(hasArabicLetter);
  return arabicValue ? removeTranslation(arabicValue) : (values[0] ?? null);
}

/** Returns every name of an element, with its display name first. */
export function listNames(tags: Tags): string[] {
  const displayNames = compact([getDisplayName(tags), getDisplayName(tags, 'brand')]);
  const displayName = displayNames.find(hasArabicLetter) ?? displayNames[0];
  return uniq(compact([displayName, ...NAME_KEYS.flatMap((key) => listValues(tags, key))]));
}

/** Gives a road that is named only in Latin letters the Arabic name that another piece of the same road has. */
export function addMissingArabicNames(ways: OsmWay[]): OsmWay[] {
  const getLatinName = ({ tags }: OsmWay): string => (tags.highway && (tags['name:en'] ?? tags.name)) ?? '';
  const getLatinKey = (way: OsmWay): string => getNameKey(getLatinName(way).replace(ROAD_SUFFIX, ''));
  const hasArabicName = ({ tags }: OsmWay): boolean => hasArabicLetter(getDisplayName(tags) ?? '');
  const arabicNames = new Map(ways.filter(hasArabicName).map((way) => [getLatinKey(way), getDisplayName(way.tags)]));
  arabicNames.delete('');

  return ways.map((way) => {
    const arabicName = getLatinName(way) && !hasArabicName(way) && arabicNames.get(getLatinKey(way));
    return arabicName ? { ...way, tags: { ...way.tags, 'name:ar': arabicName } } : way;
  });
}
