import type { PlaceKind } from '@darbak/core/place-kinds';

/**
 * The words, plurals and dialect forms that ask for `kinds`, separated by commas. Beside a name, a phrase also accepts
 * `relatedKinds`, because people and the map classify places differently. The table is model-written.
 */
type KindPhraseRow = [kinds: PlaceKind[], phrases: string, relatedKinds?: PlaceKind[]];

// prettier-ignore
export const KIND_PHRASES: KindPhraseRow[] = [
  [['fuel'], 'بنزين, بانزين, وقود, ديزل, محروقات, بنزينة, محطة وقود, محطات وقود, محطة بنزين, محطات بنزين, محطة محروقات, ' +
    'محطة ديزل, محطة بترول, شيشة بنزين, بنزين 91, بنزين 95, ' +
    'fuel, gas, petrol, diesel, gasoline, gas station, gas stations, petrol station, petrol pump, petrol bunk, fuel station, filling station'],
  [['fuel'], 'محطة, محطات', ['metro', 'train', 'bus', 'station']],
  [['charging'], 'شاحن, شاحن سيارات, شحن سيارات, محطة شحن, شاحن كهربائي, شحن كهربائي, شحن سيارات كهربائية, شاحن سيارة كهربائية, ' +
    'شاحن سيارات كهربائية, ev charger, ev charging, charging station'],
  [['parking'], 'موقف, مواقف, موقف سيارات, مواقف سيارات, موقف سيارة, حجز سيارات, باركنج, باركنق, باركينج, أوقف, أركن, parking, car park, car parking, parking lot'],
  [['tyres'], 'بنشر, بنشري, بناشر, كفر, كفرات, إطارات, إطارات سيارات, تغيير كفرات, ترصيص, tyres, tyre, tires, tire, tyre shop, tire shop, tire repair, tyre repair, puncture', ['carRepair']],
  [['carRepair'], 'ورشة, ورش, ورشة سيارات, ورش سيارات, ميكانيكي, ميكانيكي سيارات, ميكانيكا, كهربائي سيارات, صيانة سيارات, تصليح سيارات, ' +
    'إصلاح سيارات, سمكري, سمكرة, كراج, car repair, auto repair, car service, car workshop, mechanic, workshop, garage', ['tyres', 'carDealer', 'carService']],
  [['carService', 'tyres', 'carRepair'], 'تغيير زيت, غيار زيت, زيت سيارات, زيوت, بطارية سيارة, بطاريات, oil change'],
  [['carWash'], 'مغسلة سيارات, مغاسل سيارات, مغسلة سيارة, غسيل سيارات, غسيل سيارة, أغسل سيارتي, أغسل السيارة, تلميع سيارات, car wash, carwash', ['carRepair']],
  [['carParts'], 'قطع غيار, قطع غيار سيارات, تشليح, زينة سيارات, spare parts, auto parts, car parts', ['carRepair', 'carDealer']],
  [['carRental'], 'تأجير سيارات, تأجير سيارة, إيجار سيارات, مكتب تأجير, car rental, rent a car, rent car, car hire'],
  [['carDealer'], 'معرض سيارات, معارض سيارات, وكالة سيارات, car dealer, car showroom', ['carRepair']],
  [['carInspection'], 'فحص دوري, فحص سيارات, فحص دوري للسيارات, فحص فني, vehicle inspection, mvpi'],
  [['restaurant'], 'مطعم, مطاعم, أكل, وجبات سريعة, بوفيه, كافتيريا, فطور, غداء, عشاء, جوعان, restaurant, restaurants, food, fast food, breakfast, lunch, dinner', ['cafe', 'bakery']],
  [['cafe'], 'مقهى, مقاهي, قهوة, قهاوي, كافيه, كافي, كفي, كافيهات, كوفي, كوفيهات, كوفي شوب, قهوة مختصة, cafe, cafes, coffee, coffee shop, coffee place', ['restaurant', 'bakery']],
  [['bakery'], 'مخبز, مخابز, خبز, فرن, أفران, حلويات, bakery, bakeries, sweets', ['cafe', 'restaurant']],
  [['hospital'], 'مستشفى, مستشفيات, مشفى, hospital, hospitals', ['clinic']],
  [['hospital'], 'طوارئ, طوارئ مستشفى, مستشفى طوارئ, قسم طوارئ, إسعاف, emergency, emergency room, er'],
  [['clinic'], 'مستوصف, مستوصفات, عيادة, عيادات, مركز صحي, مراكز صحية, مجمع طبي, مركز طبي, مجمع عيادات, طبيب, clinic, clinics, polyclinic, doctor, health center', ['hospital', 'dentist']],
  [['dentist'], 'أسنان, طبيب أسنان, دكتور أسنان, طب أسنان, عيادة أسنان, عيادات أسنان, مستوصف أسنان, مستشفى أسنان, dentist, dental, dental clinic', ['clinic']],
  [['laboratory'], 'مختبر, مختبرات, مختبر طبي, تحاليل, مختبر تحاليل, medical lab', ['clinic']],
  [['veterinary'], 'بيطري, بيطرية, طبيب بيطري, عيادة بيطرية, vet, veterinary'],
  [['pharmacy'], 'صيدلية, صيدليات, صيدلي, أدوية, pharmacy, pharmacies, drugstore, chemist'],
  [['optician'], 'نظارات, بصريات, optician, optics, optical', ['shop']],
  [['mosque'], 'مسجد, مساجد, جامع, جوامع, مصلى, مصلى نساء, أصلي, صلاة, mosque, mosques, masjid, masjed, prayer room'],
  [['toilets'], 'حمام, حمامات, دورة مياه, دورات مياه, toilet, toilets, restroom, washroom, bathroom, wc', ['fuel']],
  [['mall'], 'مول, مولات, مركز تسوق, مجمع تجاري, مركز تجاري, mall, malls, shopping, shopping mall, shopping center', ['market']],
  [['market', 'mall'], 'سوق, حراج, souq, souk, market', ['supermarket', 'grocery']],
  [['supermarket', 'market', 'mall'], 'أسواق, markets', ['grocery']],
  [['supermarket'], 'سوبرماركت, سوبر ماركت, هايبر, هايبرماركت, هايبر ماركت, supermarket, supermarkets, super market, hyper, hypermarket, hyper market', ['grocery', 'mall']],
  [['grocery', 'supermarket'], 'بقالة, بقالات, تموينات, دكان, ماركت, ميني ماركت, مقاضي, grocery, groceries, grocery store, grocery shop, baqala, mini market, convenience store'],
  [['laundry'], 'مغسلة ملابس, مغاسل ملابس, غسيل ملابس, laundry, dry cleaning, dry cleaner'],
  [['laundry', 'carWash'], 'مغسلة, مغاسل'],
  [['barber'], 'حلاق, حلاقين, حلاقة, صالون, صالون حلاقة, حلاق رجالي, barber, barbershop, barber shop, haircut, salon', ['shop']],
  [['bookshop'], 'مكتبة, مكتبات, قرطاسية, bookstore, book store, bookshop, stationery', ['electronics', 'shop']],
  [['electronics'], 'جوالات, جوال, إلكترونيات, كمبيوتر, صيانة جوالات, electronics, mobile shop, phone shop', ['shop']],
  [['bank'], 'بنك, بنوك, مصرف, مصارف, bank, banks', ['atm']],
  [['atm', 'bank'], 'صراف, صرافة, صرافات, صراف آلي, مكينة صراف, atm, cash machine'],
  [['exchange'], 'صرف عملات, صرافة عملات, تحويل عملات, تحويل أموال, حوالات, money exchange, currency exchange, money transfer', ['bank']],
  [['university'], 'جامعة, جامعات, كلية, كليات, university, universities, college'],
  [['school'], 'مدرسة, مدارس, school, schools', ['kindergarten']],
  [['kindergarten'], 'روضة أطفال, رياض أطفال, حضانة, kindergarten, nursery', ['school']],
  [['hotel'], 'فندق, فنادق, أوتيل, شقق, شقق مفروشة, شقق فندقية, شقق مخدومة, hotel, hotels'],
  [['park'], 'حديقة, حدائق, حدايق, منتزه, متنزه, منتزهات, park, parks, garden, playground', ['attraction']],
  [['beach'], 'شاطئ, شواطئ, كورنيش, beach, corniche', ['park']],
  [['themePark'], 'ملاهي, مدينة ألعاب, مدينة ملاهي, theme park, amusement park', ['attraction']],
  [['museum'], 'متحف, متاحف, museum, museums', ['attraction']],
  [['cinema'], 'سينما, سينمات, cinema, cinemas, movie theater'],
  [['eventHall'], 'قاعة أفراح, قاعات أفراح, قصر أفراح, صالة أفراح, قاعة مناسبات, قاعة احتفالات, wedding hall'],
  [['gym'], 'جيم, نادي رياضي, صالة رياضية, نادي لياقة, gym', ['sport']],
  [['sport', 'gym'], 'نادي, نوادي, أندية, club', ['stadium']],
  [['stadium', 'sport'], 'ملعب, ملاعب'],
  [['stadium'], 'استاد, ستاد, stadium', ['sport']],
  [['police'], 'شرطة, مركز شرطة, قسم شرطة, مخفر, police, police station', ['government']],
  [['fireStation'], 'دفاع مدني, مركز دفاع مدني, مطافي, إطفاء, fire station, civil defense'],
  [['post'], 'بريد, مكتب بريد, post, post office'],
  [['embassy'], 'سفارة, قنصلية, embassy, consulate'],
  [['airport'], 'مطار, مطارات, airport', ['terminal']],
  [['metro'], 'مترو, ميترو, محطة مترو, محطات مترو, metro, metro station', ['train', 'station']],
  [['train'], 'قطار, محطة قطار, محطة قطارات, train, train station, railway station', ['metro', 'station']],
  [['bus'], 'باص, باصات, حافلات, محطة باص, محطة باصات, محطة حافلات, موقف باصات, موقف حافلات, bus, bus station, bus stop', ['station']],
  [['metro', 'train', 'bus', 'station'], 'station', ['fuel']],
  [['street'], 'شارع, ش, طريق, street, st, road, rd, highway, hwy, avenue, ave'],
  [['district'], 'حي, حارة, district, dist, neighbourhood, neighborhood'],
  [['exit'], 'مخرج, exit'],
];
