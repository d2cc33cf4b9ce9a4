import { CITY_IDS, type CityId } from '@darbak/core/cities';
import { maxBy } from 'es-toolkit';
import { getNameKey } from './normalize';

const CITY_NAMES: Record<CityId, string[]> = {
  riyadh: ['الرياض', 'riyadh', 'riyad'],
  jeddah: ['جدة', 'jeddah', 'jiddah', 'jedda'],
  dammam: ['الدمام', 'الخبر', 'الظهران', 'dammam', 'khobar', 'dhahran'],
  mecca: ['مكة', 'مكة المكرمة', 'mecca', 'makkah'],
  medina: ['المدينة المنورة', 'medina', 'madinah'],
};

const CITY_LANDMARKS: Record<CityId, string[]> = {
  riyadh: ['برج المملكة', 'مركز المملكة', 'مطار الملك خالد', 'kingdom centre', 'kingdom tower'],
  jeddah: ['نافورة الملك فهد', 'مطار الملك عبد العزيز', 'king fahd fountain'],
  dammam: ['إثراء', 'مطار الملك فهد', 'ithra'],
  mecca: ['الحرم', 'المسجد الحرام', 'الكعبة', 'haram', 'kaaba', 'kabah', 'grand mosque'],
  medina: ['المسجد النبوي', 'الحرم النبوي', 'الحرم المدني', 'nabawi', 'prophets mosque'],
};

/** «المدينة» also means "the city", so it names Medina only at the end of a query. */
const MEDINA_SHORT_KEY = getNameKey('المدينة');

const MENTIONS = CITY_IDS.flatMap((city) =>
  [...CITY_NAMES[city], ...CITY_LANDMARKS[city]].map((phrase) => ({ city, key: getNameKey(phrase) })),
);

export const CITY_NAME_STEMS = new Set(
  Object.values(CITY_NAMES)
    .flat()
    .flatMap((name) => getNameKey(name).split(' ')),
);

/** Returns the city that `text` names, directly or by its best-known landmark. */
export function findMentionedCity(text: string): CityId | null {
  const paddedKey = ` ${getNameKey(text)} `;
  const mentions = MENTIONS.filter(({ key }) => paddedKey.includes(` ${key} `));
  const longestMention = maxBy(mentions, ({ key }) => key.length);
  return longestMention?.city ?? (paddedKey.endsWith(` ${MEDINA_SHORT_KEY} `) ? 'medina' : null);
}
