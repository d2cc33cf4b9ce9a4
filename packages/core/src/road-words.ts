import { foldText, hasArabicLetter } from './text';

const ROAD_WORDS = new Set(
  'شارع طريق طرق جسر كوبري كبري نفق دائري دوار ميدان جادة ممر مخرج كورنيش زقاق خط بولفار بوليفارد street st road rd tunnel'
    .split(' ')
    .flatMap((word) => [word, `ال${word}`].map(foldText)),
);

function listWords(name: string): string[] {
  return foldText(name).split(/[^\p{L}\d]+/u);
}

/** Returns the folded words of a road's `name`, without those for the kind of road. */
export function listOwnWords(name: string): string[] {
  return listWords(name).filter((word) => !ROAD_WORDS.has(word));
}

/** Prefixes `roadWord` to an Arabic or numeric `name` that has no word for the kind of road. */
export function addRoadWord(name: string, roadWord = 'شارع'): string {
  const hasRoadWord = listWords(name).some((word) => ROAD_WORDS.has(word));
  return !hasRoadWord && (hasArabicLetter(name) || /^\d+$/.test(name)) ? `${roadWord} ${name}` : name;
}
