import { compact, memoize } from 'es-toolkit';
import type { Tags } from '../osm/elements';
import { getDisplayName } from '../osm/names';

/** Brackets, or a slash that is not between digits, separate two names of one road. */
const NAME_SEPARATOR = /[()\\]|(?<!\d)\/|\/(?!\d)/;

const REPLACEMENTS: [RegExp, string][] = [
  // Short vowels and the tatweel.
  [/[\u064b-\u0650\u0652\u0640]/g, ''],
  // A route number before the name, as in «طريق 15 - طريق الملك خالد».
  [/^(نفق )?طريق \d+ ?- ?(?=\S)/, ''],
  [/^(طريق|شارع) ?- ?/, '$1 '],
  [/^(?:road|route|expressway|hwy)[ -]+(\d+)$/i, 'طريق $1'],
  [/^(?:(\d+)(?:st|nd|rd|th)? street|(?:street|st)[ -]+(\d+))$/i, 'شارع $1$2'],
  // A description that a mapper entered as a name.
  [/^(exit|ramp|u.?turn|مخرج|دوران|يوتيرن)$/i, ''],
];

/** Memoized, because every piece of a road repeats its name. */
const cleanRoadName = memoize((name: string): string | null => {
  const [firstName = ''] = compact(name.split(NAME_SEPARATOR).map((part) => part.trim()));
  return REPLACEMENTS.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), firstName) || null;
});

/** Returns the one name that drivers read and hear. Search also indexes the names as they are tagged. */
export function parseRoadName(tags: Tags): string | null {
  return cleanRoadName(getDisplayName(tags) ?? '');
}
