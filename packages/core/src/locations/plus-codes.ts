import { decode, expand } from 'pluscodes';
import { CITIES, CITY_IDS, findCity, findNearestCity, type CityId } from '../cities';
import { latLngSchema, type LatLng } from '../geo';
import { foldText } from '../text';
import { getMatchSpan, type Finding, type Reading } from './reading';

type Locality = CityId | 'unsupported';

const DIGIT = '[2-9CFGHJMPQRVWX]';
export const PLUS_CODE_PATTERN = String.raw`(?<![a-z0-9])((?:${DIGIT}{2}){2,4}\+${DIGIT}{2})(${DIGIT}{0,3})(?![a-z0-9])`;
const PLUS_CODE = new RegExp(PLUS_CODE_PATTERN, 'gi');
const FULL_CODE_LENGTH = 11;
/** A town that is named farther from a code than this is not part of its address. */
const MAX_ADDRESS_LENGTH = 200;

/** In the spelling of `foldText`. A short code repeats every degree, so a code from another town must be recognized. */
const LOCALITY_NAMES: Record<Locality, string> = {
  riyadh: 'الرياض|الدرعيه|riyadh?|diriyah',
  jeddah: 'جده|j[ei]ddah?',
  dammam: 'الدمام|الخبر|الظهران|القطيف|سيهات|dammam|khobar|dhahran|qatif|saihat',
  mecca: 'مكه(?: المكرمه)?|mecca|makkah(?: al.mukarramah?)?',
  medina: 'المدينه(?: المنوره)?|m[ae]dinah?(?: al.munawwarah?)?',
  unsupported: [
    'الطايف|الخرج|ابها|تبوك|بريده|عنيزه|حايل|جازان|جيزان|نجران|الباحه|ينبع|رابغ|ثول|العلا|الجبيل|الاحسا|الهفوف|المبرز',
    'بقيق|خميس مشيط|حفر الباطن|سكاكا|عرعر|المجمعه|المزاحميه|الزلفي|الدوادمي|القنفذه|بيشه|الرس|الخفجي|راس تنوره',
    'دبي|ابو ?ظبي|الدوحه|المنامه|الكويت|البحرين|مسقط|القاهره',
    'taif|kharj|abha|tabuk|bura[iy]dah|una[iy]zah|hail|j[ai]zan|najran|bahah?|yanbu|rabigh|thuwal|al.?ula|jubail|ahsa',
    'hofuf|mubarraz|abqaiq|khamis mushait|hafar al.batin|sakaka|arar|majmaah|muzahimiyah|zulfi|dawadmi|qunfudhah',
    'bisha|rass|khafji|ras tanura|dubai|abu dhabi|doha|manama|kuwait|bahrain|muscat|cairo',
  ].join('|'),
};

/** Beside one of these words, a town's name is part of the name of a road, a district or a province. */
const WORDS_BEFORE = 'طريق|شارع|منطقه|اماره|حي|بنك';
const WORDS_AFTER = 'road|rd|street|st|highway|hwy|branch|province|region|bank|al.mu[a-z]+|الصناعيه|الجامعيه';

const LOCALITY_PATTERNS = [...CITY_IDS, 'unsupported' as const].map((locality) => ({
  locality,
  pattern: new RegExp(
    `(?<![a-zء-ي]|(?:${WORDS_BEFORE}) )ب?(?:${LOCALITY_NAMES[locality]})(?![a-zء-ي]| (?:${WORDS_AFTER})(?![a-z]))`,
    'g',
  ),
}));

/** An address runs from the specific to the general, so the last town that it names is its locality. */
function findLocality(address: string): Locality | undefined {
  const text = foldText(address);
  const mentions = LOCALITY_PATTERNS.flatMap(({ locality, pattern }) =>
    [...text.matchAll(pattern)].map(({ index }) => ({ locality, index })),
  );
  return mentions.sort((first, second) => second.index - first.index)[0]?.locality;
}

/** `expand` miscounts the omitted digits of a code that has `gridDigits`, so those are appended afterwards. */
function decodeNear(pairCode: string, gridDigits: string, { lat, lng }: LatLng): LatLng | null {
  const fullCode = expand(pairCode, { latitude: lat, longitude: lng });
  const area = fullCode === null ? null : decode(fullCode + gridDigits);
  return latLngSchema.safeParse({ lat: area?.latitude, lng: area?.longitude }).data ?? null;
}

function readPlusCode(pairCode: string, gridDigits: string, locality: Locality | undefined, origin: LatLng): Reading {
  const isFull = pairCode.length === FULL_CODE_LENGTH;
  const namedCity = locality === 'unsupported' ? undefined : locality;
  const point = decodeNear(pairCode, gridDigits, CITIES[namedCity ?? findNearestCity(origin)].centre);
  if (point && (isFull || namedCity)) return { point };
  if (point && locality === undefined && findCity(point)) return { point, caveat: 'assumedCity' };
  return { problem: 'ambiguous_location' };
}

/** A short code is relative to the town named after it, or else before it, or else to the city nearest to `origin`. */
export function findPlusCodes(line: string, origin: LatLng): Finding[] {
  const matches = [...line.matchAll(PLUS_CODE)];
  return matches.flatMap((match, index) => {
    const [code, pairCode, gridDigits] = match.map((text) => text.toUpperCase());
    const locality =
      findLocality(line.slice(match.index, matches[index + 1]?.index).slice(0, MAX_ADDRESS_LENGTH)) ??
      findLocality(line.slice(matches[index - 1]?.index, match.index).slice(-MAX_ADDRESS_LENGTH));
    const isArithmetic = !/[A-Z]/.test(code) && locality === undefined;
    return isArithmetic ? [] : { ...readPlusCode(pairCode, gridDigits, locality, origin), ...getMatchSpan(match) };
  });
}
