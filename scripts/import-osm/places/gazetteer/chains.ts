import type { PlaceKind } from '@darbak/core/place-kinds';

/** The spellings of each chain, with its display name first. The table is model-written. */
// prettier-ignore
export const CHAINS: Partial<Record<PlaceKind, string[]>> = {
  restaurant: [
    'البيك, Albaik, Al Beik', 'ماكدونالدز, ماكدونالد, مكدونالدز, ماكدونلدز, McDonalds, Mc Donalds, Macdonalds, McDonald | ماك',
    'كنتاكي, دجاج كنتاكي, KFC, Kentucky', 'هرفي, Herfy, Herfi', 'كودو, Kudu', 'الطازج, Al Tazaj',
    'الرومانسية, Al Romansiah', 'شاورمر, Shawarmer', 'هارديز, Hardees',
    'برجر كنج, برغر كينغ, برجر كينج, برقر كنق, برغر كنغ, Burger King', 'بيتزا هت, Pizza Hut',
    'دومينوز بيتزا, دومينوز, Dominos, Dominos Pizza', 'مايسترو بيتزا, مايسترو, Maestro, Maestro Pizza',
    'صب واي, صبواي, Subway', 'بابا جونز, Papa Johns', 'ليتل سيزرز, Little Caesars', 'ماما نورة, Mama Noura',
    'هامبرغيني, Hamburgini', 'تكساس تشيكن, دجاج تكساس, Texas Chicken', 'بوبايز, Popeyes', 'تشيليز, Chilis',
    'أبل بيز, Applebees', 'شيك شاك, Shake Shack', 'فايف جايز, Five Guys',
  ],
  cafe: [
    'ستاربكس, ستار بكس, ستاربوكس, Starbucks', 'دانكن, دنكن, دانكن دونتس, دانكن دونات, Dunkin, Dunkin Donuts',
    'بارنز, بارن كافيه, Barns, Barnies', 'تيم هورتنز, تيم هورتونز, Tim Hortons', 'كوستا, Costa',
    'باسكن روبنز, باسكن روبينز, Baskin Robbins', 'دكتور كيف, د كيف, Dr Cafe', 'هاف مليون, Half Million',
    'كرسبي كريم, Krispy Kreme', 'جافا تايم, Java Time',
  ],
  bakery: ['سعد الدين, Saadeddin'],
  supermarket: [
    'بنده, باندا, بندا, هايبر بنده, هايبربنده, Panda, HyperPanda', 'أسواق العثيم, العثيم, عبدالله العثيم, Othaim, Abdullah Al Othaim',
    'الدانوب, Danube', 'أسواق التميمي, التميمي, Tamimi', 'كارفور, Carrefour', 'لولو, Lulu',
    'بن داود, بن داوود, BinDawood, Bin Dawood', 'نستو, Nesto', 'أسواق المزرعة, Farm Superstores', 'السدحان, Sadhan',
    'مانويل, Manuel', 'أسواق الراية, Al Raya',
  ],
  pharmacy: ['صيدلية النهدي, النهدي, Nahdi', 'صيدلية الدواء, الدواء, Al Dawaa', 'وايتس, Whites'],
  hospital: [
    'مستشفى الدكتور سليمان الحبيب, د سليمان الحبيب, سليمان الحبيب, الحبيب, Al Habib, Dr Sulaiman Al Habib',
    'مستشفى المواساة, المواساة, Mouwasat, Mwasaat', 'مستشفى الحمادي, الحمادي, Hammadi', 'مستشفى المانع, المانع, Almana',
  ],
  bank: [
    'مصرف الراجحي, الراجحي, Al Rajhi', 'البنك الأهلي, الأهلي, Al Ahli, SNB, NCB, National Commercial Bank, Saudi National Bank',
    'مصرف الإنماء, الإنماء, Alinma', 'بنك الرياض, Riyad Bank, Riyadh Bank', 'بنك البلاد, Bank Albilad',
    'بنك ساب, ساب, البنك السعودي الأول, SABB, SAB', 'البنك العربي, ANB, Arab National Bank', 'بنك الجزيرة, Bank AlJazira',
    'البنك السعودي الفرنسي, البنك الفرنسي, Banque Saudi Fransi, BSF',
  ],
  fuel: ['الدريس, Aldrees', 'ساسكو, Sasco', 'محطة نفط, Naft', 'محطة بترومين, بترومين, Petromin'],
  carService: ['بترومين, Petromin'],
  carRental: ['بدجت, Budget', 'ذيب, Theeb', 'يلو, الوفاق, Yelo', 'أفيس, Avis', 'هيرتز, Hertz', 'هانكو, Hanco'],
  carDealer: ['تويوتا, Toyota', 'هيونداي, هونداي, Hyundai', 'نيسان, Nissan'],
  bookshop: ['مكتبة جرير, جرير, Jarir'],
  electronics: ['إكسترا, Extra'],
  shop: [
    'إيكيا, IKEA', 'ساكو, SACO', 'سنتربوينت, سنتر بوينت, Centrepoint, Centerpoint, Centre Point, Center Point',
    'اس تي سي, الاتصالات السعودية, STC', 'موبايلي, Mobily', 'زين, Zain', 'هوم سنتر, Home Centre',
  ],
  hotel: [
    'هيلتون, Hilton', 'ماريوت, Marriott', 'شيراتون, شراتون, Sheraton', 'موفنبيك, موفمبيك, Movenpick', 'نوفوتيل, Novotel',
    'هوليداي إن, هوليدي إن, Holiday Inn', 'إنتركونتيننتال, انتركونتننتال, InterContinental', 'راديسون, Radisson',
    'كراون بلازا, Crowne Plaza', 'لو ميريديان, ميريديان, مريديان, Le Meridien', 'رمادا, Ramada', 'إيبيس, Ibis',
  ],
  post: ['سمسا, SMSA', 'أرامكس, Aramex', 'البريد السعودي, سبل, Saudi Post, SPL', 'دي اتش ال, DHL'],
  gym: ['وقت اللياقة, فتنس تايم, Fitness Time', 'بودي ماسترز, Body Masters'],
};
