import { z } from 'zod';

const PLACE_CATEGORIES = ['restaurant', 'hospital', 'mosque', 'fuel', 'other'] as const;
export const placeCategorySchema = z.enum(PLACE_CATEGORIES);
export type PlaceCategory = z.infer<typeof placeCategorySchema>;

/** The values of a place's `kind` in a response. Released clients reject any other value, so this set is fixed. */
const BASE_KINDS = {
  restaurant: { category: 'restaurant', label: 'مطعم' },
  hospital: { category: 'hospital', label: 'مستشفى' },
  clinic: { category: 'hospital', label: 'مركز صحي' },
  mosque: { category: 'mosque', label: 'مسجد' },
  fuel: { category: 'fuel', label: 'محطة وقود' },
  pharmacy: { category: 'other', label: 'صيدلية' },
  cafe: { category: 'other', label: 'مقهى' },
  bakery: { category: 'other', label: 'مخبز وحلويات' },
  mall: { category: 'other', label: 'مركز تسوق' },
  grocery: { category: 'other', label: 'تموينات' },
  shop: { category: 'other', label: 'متجر' },
  university: { category: 'other', label: 'جامعة' },
  school: { category: 'other', label: 'مدرسة' },
  hotel: { category: 'other', label: 'فندق' },
  bank: { category: 'other', label: 'بنك' },
  atm: { category: 'other', label: 'صراف آلي' },
  park: { category: 'other', label: 'حديقة' },
  sport: { category: 'other', label: 'رياضة' },
  attraction: { category: 'other', label: 'مَعلَم' },
  airport: { category: 'other', label: 'مطار' },
  station: { category: 'other', label: 'محطة نقل' },
  parking: { category: 'other', label: 'مواقف' },
  carService: { category: 'other', label: 'خدمات سيارات' },
  government: { category: 'other', label: 'جهة حكومية' },
  office: { category: 'other', label: 'شركة' },
  street: { category: 'other', label: 'شارع' },
  district: { category: 'other', label: 'حي' },
  location: { category: 'other', label: 'موقع' },
} as const satisfies Record<string, { category: PlaceCategory; label: string }>;

type BaseKind = keyof typeof BASE_KINDS;

interface KindDefinition {
  category: PlaceCategory;
  label: string;
  baseKind?: BaseKind;
}

function createSubkind(baseKind: BaseKind, label: string): KindDefinition {
  return { category: BASE_KINDS[baseKind].category, label, baseKind };
}

const SUBKINDS = {
  dentist: createSubkind('clinic', 'عيادة أسنان'),
  laboratory: createSubkind('clinic', 'مختبر طبي'),
  veterinary: createSubkind('shop', 'عيادة بيطرية'),
  optician: createSubkind('shop', 'نظارات'),
  carWash: createSubkind('carService', 'مغسلة سيارات'),
  carRepair: createSubkind('carService', 'ورشة سيارات'),
  tyres: createSubkind('carService', 'بنشر وإطارات'),
  carParts: createSubkind('carService', 'قطع غيار'),
  carRental: createSubkind('carService', 'تأجير سيارات'),
  carDealer: createSubkind('carService', 'معرض سيارات'),
  carInspection: createSubkind('carService', 'فحص دوري'),
  charging: createSubkind('carService', 'شحن سيارات كهربائية'),
  police: createSubkind('government', 'شرطة ومرور'),
  fireStation: createSubkind('government', 'دفاع مدني'),
  post: createSubkind('government', 'بريد وشحن'),
  embassy: createSubkind('government', 'سفارة أو قنصلية'),
  terminal: createSubkind('airport', 'صالة مطار'),
  metro: createSubkind('station', 'محطة مترو'),
  train: createSubkind('station', 'محطة قطار'),
  bus: createSubkind('station', 'محطة حافلات'),
  supermarket: createSubkind('grocery', 'سوبرماركت'),
  market: createSubkind('mall', 'سوق'),
  laundry: createSubkind('shop', 'مغسلة ملابس'),
  barber: createSubkind('shop', 'حلاقة وتجميل'),
  bookshop: createSubkind('shop', 'مكتبة'),
  electronics: createSubkind('shop', 'جوالات وإلكترونيات'),
  exchange: createSubkind('bank', 'صرافة وتحويل'),
  kindergarten: createSubkind('school', 'روضة أطفال'),
  stadium: createSubkind('sport', 'ملعب'),
  gym: createSubkind('sport', 'نادٍ رياضي'),
  museum: createSubkind('attraction', 'متحف'),
  cinema: createSubkind('attraction', 'سينما'),
  themePark: createSubkind('attraction', 'ملاهٍ'),
  beach: createSubkind('attraction', 'شاطئ وكورنيش'),
  eventHall: createSubkind('attraction', 'قاعة مناسبات'),
  toilets: createSubkind('location', 'دورات مياه'),
  cemetery: createSubkind('location', 'مقبرة'),
  junction: createSubkind('location', 'تقاطع'),
  exit: createSubkind('location', 'مخرج'),
};

export type PlaceKind = BaseKind | keyof typeof SUBKINDS;

/** A kind is a subcategory with its own label and icon. Its label also names a place that has no name. */
export const PLACE_KINDS: Record<PlaceKind, KindDefinition> = { ...BASE_KINDS, ...SUBKINDS };
export const placeKindSchema = z.enum(Object.keys(PLACE_KINDS) as PlaceKind[]);

/** Returns the kind that selects the label and the icon of `place`. */
export function getDisplayKind(place: { kind: PlaceKind; subkind?: PlaceKind }): PlaceKind {
  return place.subkind ?? place.kind;
}
