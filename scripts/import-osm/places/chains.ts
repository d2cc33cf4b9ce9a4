import { PLACE_KINDS, type PlaceKind } from '@darbak/core/place-kinds';
import { hasArabicLetter } from '@darbak/core/text';
import { uniq } from 'es-toolkit';
import { PROMINENCE, type PlaceRecord } from '@functions/dataset/place-files';
import { groupIntoMap } from '@functions/group-into-map';
import { joinStems } from '@functions/search/normalize';
import { CHAINS } from './gazetteer/chains';
import { parseNames } from './gazetteer/city-gazetteer';
import { getParsedName } from './parsed-names';

/** The map gives a chain's branches these kinds in place of the right one. */
const MISTAGGED_KINDS: PlaceKind[] = ['shop', 'mall', 'market', 'location', 'office', 'supermarket', 'electronics'];
const FAMILIES: Partial<Record<PlaceKind, PlaceKind>> = {
  cafe: 'restaurant',
  bakery: 'restaurant',
  atm: 'bank',
  clinic: 'hospital',
};

function getCoreKey(name: string): string {
  return `${joinStems(getParsedName(name).words.filter(({ isHead }) => !isHead))} `;
}

function getFamily(kind: PlaceKind): PlaceKind {
  return FAMILIES[kind] ?? PLACE_KINDS[kind].baseKind ?? kind;
}

const SPELLINGS_BY_FIRST_STEM = groupIntoMap(
  Object.entries(CHAINS).flatMap(([kind, rows]) =>
    rows.map(parseNames).flatMap(({ mapNames, allNames }) =>
      mapNames.map((name) => ({
        kind: kind as PlaceKind,
        names: allNames,
        key: getCoreKey(name),
        hasHead: getParsedName(name).head !== null,
      })),
    ),
  ),
  ({ key }) => key.split(' ')[0],
);

/** Gives a branch of a chain the chain's kind and all of its spellings, so that every branch matches alike. */
export function identifyChain(place: PlaceRecord): PlaceRecord {
  for (const name of place.names) {
    const key = getCoreKey(name);
    const { head } = getParsedName(name);
    const chain = SPELLINGS_BY_FIRST_STEM.get(key.split(' ')[0])?.find((spelling) => {
      const isSameFamily = getFamily(place.kind) === getFamily(spelling.kind);
      if (isSameFamily && getFamily(place.kind) !== 'shop') {
        return spelling.hasHead ? key === spelling.key : key.startsWith(spelling.key);
      }
      const isHeadCompatible = head ? [...head.kinds, ...head.relatedKinds].includes(spelling.kind) : !spelling.hasHead;
      return key === spelling.key && isHeadCompatible && (isSameFamily || MISTAGGED_KINDS.includes(place.kind));
    });
    if (!chain) continue;
    const displayName = hasArabicLetter(place.names[0]) || key !== chain.key ? place.names[0] : chain.names[0];
    const names = uniq([displayName, ...place.names, ...chain.names]);
    // A bank's ATM is no bank, and a hospital group's clinic is no hospital.
    const keepsKind = place.kind === 'atm' || (place.kind === 'clinic' && (head !== null || hasArabicLetter(name)));
    return { ...place, names, kind: keepsKind ? place.kind : chain.kind, prominence: PROMINENCE.chain };
  }
  return place;
}
