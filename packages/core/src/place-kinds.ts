import { z } from 'zod';

export const PLACE_CATEGORIES = ['restaurant', 'hospital', 'mosque', 'fuel', 'other'] as const;
export const placeCategorySchema = z.enum(PLACE_CATEGORIES);
export type PlaceCategory = z.infer<typeof placeCategorySchema>;

/** A kind is a subcategory with its own label and icon. Its label also names a place that has no name. */
export const PLACE_KINDS = {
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

export type PlaceKind = keyof typeof PLACE_KINDS;
export const placeKindSchema = z.enum(Object.keys(PLACE_KINDS) as PlaceKind[]);
