import type { PlaceKind } from '@darbak/core/place-kinds';
import { refineKind } from './refine-kind';

it.each<[string, PlaceKind, PlaceKind]>([
  ['مستشفى الحياة', 'hospital', 'hospital'],
  ['مدينة الملك فهد الطبية', 'hospital', 'hospital'],
  ['مستشفى الحياة', 'clinic', 'hospital'],
  ['مجمع الابتسامة لطب الأسنان', 'hospital', 'dentist'],
  ['Smile Dental Clinics', 'hospital', 'dentist'],
  ['مستوصف الحياة', 'hospital', 'clinic'],
  ['مستشفى العيون', 'hospital', 'clinic'],
  ['المدخل الرئيسي', 'hospital', 'clinic'],
  ['بنشر الأمانة', 'carRepair', 'tyres'],
  ['مغسلة النور للسيارات', 'laundry', 'carWash'],
  ['مدرسة تعليم القيادة', 'school', 'government'],
  ['صيدلية النور', 'shop', 'pharmacy'],
  ['مسجد المستشفى', 'mosque', 'mosque'],
  ['محطة كهرباء', 'office', 'office'],
])('classifies "%s", tagged as %s, as %s', (name, taggedKind, expected) => {
  expect(refineKind(taggedKind, [name])).toBe(expected);
});
