import { PLACE_KINDS, type PlaceKind } from '@darbak/core/place-kinds';
import { foldText, hasArabicLetter } from '@darbak/core/text';
import { isAddressKind } from '@functions/search/name-words';
import { getParsedName } from './parsed-names';

/** Kinds that say little, or that mappers choose for anything, so that a name is better evidence. */
const VAGUE_KINDS: PlaceKind[] = ['location', 'shop', 'office', 'attraction', 'government', 'market', 'supermarket'];
/** A name that begins like these is usually something else: «مطار ... تأجير», «محطة كهرباء», «مكتبة الملك فهد». */
const KINDS_NOT_FROM_NAME: PlaceKind[] = [
  'airport',
  'fuel',
  'bookshop',
  'university',
  'market',
  'toilets',
  'train',
  'metro',
  'bank',
];

/** Patterns over folded names. The first match decides. */
const MEDICAL_KINDS: [RegExp, PlaceKind][] = [
  [/صيدلي|pharmac/, 'pharmacy'],
  [/بيطر|veterin/, 'veterinary'],
  [/بصريات|نظارات|optic/, 'optician'],
  [/عيون|نفسي|ادمان|تاهيل|نقاهه|تجميل|\beye|psych|rehab/, 'clinic'],
  [/اسنان|dent(?:al|ist)/, 'dentist'],
  [/مختبر|\blab/, 'laboratory'],
  [/مستوصف|عياد|clinic/, 'clinic'],
  [/مستشفي|مدينه.* الطبيه|hospital|medical city/, 'hospital'],
];
const CAR_KINDS: [RegExp, PlaceKind][] = [
  [/بنشر|كفرات|اطارات|\bt[iy]res?\b|puncture/, 'tyres'],
  [/(?:مغسله|مغاسل|غسيل|تلميع).*سيار|car ?wash/, 'carWash'],
  [/فحص.* الدوري|فحص دوري|periodic.* inspection|mvpi/, 'carInspection'],
  [/تاجير.*سيار|rent.?a.?car|car rental/, 'carRental'],
  [/قطع (?:ال)?غيار|تشليح|(?:spare|auto) parts/, 'carParts'],
];
/** Rows of the kinds to correct, a pattern over folded names, and the right kind. */
const KIND_EXCEPTIONS: [PlaceKind[], RegExp, PlaceKind][] = [
  [['carRepair'], /مغسله|مغاسل|غسيل/, 'carWash'],
  [['carRepair'], /زيوت|اويل|\boil\b/, 'carService'],
  [['metro'], /قطار (?!المشاعر)|railway|train/, 'train'],
  [['park'], /كورنيش|واجهه.* البحريه|corniche|waterfront/, 'beach'],
  [['school'], /قياده|driving/, 'government'],
  [['bank'], /تحويل|money transfer|exchange/, 'exchange'],
  [['mall', 'market'], /^(?:شركه|موسسه|مطابخ|gate \d)|كماليات|تخفيض/, 'shop'],
];

function findKind(rules: [RegExp, PlaceKind][], text: string): PlaceKind | undefined {
  return rules.find(([pattern]) => pattern.test(text))?.[1];
}

/** Returns the kind that a name states with its first word in Arabic, or its last in English. */
function getStatedKind(name: string): PlaceKind | undefined {
  const { words, head } = getParsedName(name);
  const kind = words.at(hasArabicLetter(name) ? 0 : -1)?.isHead ? head?.kinds[0] : undefined;
  return kind && !isAddressKind(kind) && !KINDS_NOT_FROM_NAME.includes(kind) ? kind : undefined;
}

/** Corrects the kind that the tags give. Many dentists and clinics are tagged as hospitals, and tyre shops as shops. */
export function refineKind(taggedKind: PlaceKind, names: string[]): PlaceKind {
  if (names.length === 0) return taggedKind;
  const text = foldText(names.join(' '));
  const isVague = VAGUE_KINDS.includes(taggedKind);
  const carKind =
    (isVague || taggedKind === 'laundry' || PLACE_KINDS[taggedKind].baseKind === 'carService') &&
    findKind(CAR_KINDS, text);
  const kind = carKind || (isVague && getStatedKind(names[0])) || taggedKind;

  if (PLACE_KINDS[kind].category === 'hospital') {
    return (
      findKind(MEDICAL_KINDS, foldText(names[0])) ??
      findKind(MEDICAL_KINDS, text) ??
      (kind === 'hospital' ? 'clinic' : kind)
    );
  }
  return KIND_EXCEPTIONS.find(([kinds, pattern]) => kinds.includes(kind) && pattern.test(text))?.[2] ?? kind;
}
