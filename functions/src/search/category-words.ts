import type { PlaceKind } from '@darbak/core/place-kinds';

/** The words, plurals and dialect forms that ask for kinds of place. Phrases are separated by commas. */
export const CATEGORY_WORDS: [PlaceKind[], string][] = [
  [['restaurant'], 'مطعم, مطاعم, أكل, وجبات سريعة, بوفيه, بوفية, restaurant, restaurants, food, fast food'],
  [['hospital', 'clinic'], 'مستشفى, مستشفيات, مشفى, طوارئ, hospital, hospitals, emergency'],
  [
    ['clinic', 'hospital'],
    'مستوصف, مستوصفات, عيادة, عيادات, مركز صحي, مراكز صحية, مجمع طبي, طبيب, clinic, clinics, doctor',
  ],
  [['mosque'], 'مسجد, مساجد, جامع, جوامع, مصلى, mosque, mosques, masjid'],
  [
    ['fuel'],
    'بنزين, وقود, ديزل, محطة, محطات, محطة وقود, محطات وقود, محطة بنزين, محطات بنزين, محروقات, ' +
      'fuel, gas, petrol, gas station, gas stations, petrol station, petrol pump, fuel station',
  ],
  [['pharmacy'], 'صيدلية, صيدليات, pharmacy, pharmacies, drugstore'],
  [['cafe'], 'مقهى, مقاهي, قهوة, كافيه, كافيهات, كوفي, كوفيهات, كوفي شوب, cafe, cafes, coffee, coffee shop'],
  [['bakery'], 'مخبز, مخابز, حلويات, bakery, bakeries, sweets'],
  [['mall'], 'مول, مولات, سوق, مركز تسوق, مجمع تجاري, mall, malls, shopping mall, shopping center'],
  [['grocery'], 'بقالة, بقالات, تموينات, سوبرماركت, سوبر ماركت, supermarket, supermarkets, grocery'],
  [['university'], 'جامعة, جامعات, كلية, كليات, university, universities, college'],
  [['school'], 'مدرسة, مدارس, school, schools'],
  [['hotel'], 'فندق, فنادق, شقق مفروشة, hotel, hotels'],
  [['bank'], 'بنك, بنوك, مصرف, مصارف, bank, banks'],
  [['atm', 'bank'], 'صراف, صرافة, صرافات, صراف آلي, atm'],
  [['park'], 'حديقة, حدائق, منتزه, متنزه, منتزهات, park, parks, garden'],
  [['sport'], 'نادي, نادي رياضي, جيم, ملعب, ملاعب, استاد, gym, stadium'],
  [['airport'], 'مطار, مطارات, airport'],
  [['station'], 'مترو, قطار, محطة مترو, محطة قطار, metro, metro station, train station'],
  [['parking'], 'موقف, مواقف, parking'],
  [['carService'], 'ورشة, ورش, بنشر, ميكانيكي, مغسلة سيارات, car repair, car wash, mechanic'],
  [['street'], 'شارع, طريق, street, st, road, rd'],
  [['district'], 'حي, district, neighbourhood, neighborhood'],
];

/** Words that do not narrow a search. */
export const FILLER_WORDS =
  'أقرب قريب قريبة مني لي جنبي حولي هنا وين فين أين أبغى ابغا أريد عن في من إلى و بن ابن بنت ' +
  'nearest closest near nearby me to in of and bin ibn bint';
