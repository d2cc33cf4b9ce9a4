import { tokenizeText } from '../normalize';

/** Translations, inflections and spellings that no general rule relates. Rows are separated by commas. */
const NAME_WORDS =
  'ملك king malik, أمير prince amir, أميرة princess, مملكة kingdom, دكتور د dr, أبو أبي أبا abu abi, ابن بن ibn bin, ' +
  'برج أبراج tower towers, مركز سنتر center centre, قصر palace, قلعة حصن fort fortress castle, جبل mount mountain jabal, ' +
  'غار cave, وادي valley wadi, جزيرة island, جسر كوبري كبري bridge causeway, نفق أنفاق tunnel, دوار ميدان roundabout square, ' +
  'بوابة باب gate, صالة ترمنال تيرمنال terminal, مدينة سيتي city, قرية village, نافورة fountain, ميناء port, ' +
  'ميقات miqat meeqat, مصحف قرآن quran, مطبعة طباعة printing, شهداء martyrs, بئر بير bir well, ' +
  'مقبرة مقابر cemetery, مكتبة library, وزارة ministry, محكمة court, أمانة بلدية municipality, إمارة emirate, جوازات passports, ' +
  'معهد institute, مصنع factory, منتجع resort, مجمع complex compound كمباوند, بارك park, مياه ماء water, ساعة clock, ' +
  'مطار airport, جامعة university, مستشفى hospital, مسجد جامع mosque masjid, سوق أسواق حراج souq souk market, قطار train, ' +
  'مول mall, فندق hotel, مطعم restaurant, صيدلية pharmacy, مدرسة مدارس school, حديقة garden, بنك مصرف bank, كافيه cafe, ' +
  'كورنيش corniche, شاطئ beach, نبوي prophet prophets, دائري ring, سريع expressway, قديم قديمة old, جديد جديدة new, دولي دولية international, وطني وطنية national, ' +
  'سعودي سعودية saudi, طبي طبية medical, تخصصي specialist specialized, عسكري عسكرية military, صناعية industrial, ' +
  'إسلامي إسلامية islamic, مركزي مركزية central, عام عامة general, عيون eye, أطفال children, ولادة maternity, ' +
  'صحة health, تعليم education, داخلية interior, خارجية foreign, مالية finance, عدل justice, تجارة commerce, ' +
  'شمال شمالي شمالية north northern n, جنوب جنوبي جنوبية south southern s, ' +
  'شرق شرقي شرقية east eastern e, غرب غربي غربية west western w, ' +
  '1 أول أولى واحد first one, 2 ثاني ثانية اثنين second two, 3 ثالث ثالثة ثلاثة third three, 4 رابع رابعة أربعة fourth four, ' +
  '5 خامس خامسة خمسة fifth five, 6 سادس ستة six, 7 سابع سبعة seven, 8 ثامن ثمانية eight, 9 تاسع تسعة nine, 10 عاشر عشرة ten, ' +
  '11 احدعش حدعش, 12 اثنعش اطنعش, 13 ثلطعش ثلاثطعش, 14 اربعطعش, 15 خمسطعش, 16 سطعش ستطعش, 17 سبعطعش, 18 ثمنطعش, ' +
  '20 عشرين, 30 ثلاثين, 40 أربعين, 50 خمسين, 60 ستين, 70 سبعين, 80 ثمانين, ' +
  'مكة mecca makkah, أمريكا أمريكية american usa us, بريطانيا بريطانية british uk, مصر مصرية egypt egyptian, ' +
  'هند هندية india indian, باكستان باكستانية pakistan, فلبين فلبينية philippines philippine, فرنسا فرنسية france french, ' +
  'ألمانيا ألمانية ألماني germany german, تركيا تركية turkey, صين صينية china, إمارات إماراتية uae emirates, ' +
  'كويت كويتية kuwait, أردن أردنية jordan, سودان سودانية sudan, يمن يمنية yemen, إندونيسيا إندونيسية indonesia';

/** Dishes and cuisines. Each row includes the values of the map's `cuisine` tag. */
const FOOD_WORDS =
  'برجر برغر برقر همبرجر burger burgers, بيتزا pizza, شاورما شاورمة shawarma, مندي mandi, كبسة kabsa, بخاري bukhari, ' +
  'بروست بروستد broast broasted, دجاج chicken, مشويات مشاوي grill kebab barbecue, سمك أسماك seafood fish, فلافل طعمية falafel, ' +
  'مطبق, معصوب, مظبي, حنيذ, مضغوط, جريش, برياني biryani, كنافة kunafa, ستيك steak, باستا pasta, ' +
  'فول فوال, فطائر فطاير معجنات, سوشي sushi, عصير عصيرات عصائر juice, شاي شاهي tea, دونات donut donuts, ' +
  'هندي indian, صيني chinese, إيطالي italian, لبناني lebanese, باكستاني pakistani, يمني yemeni, ياباني japanese, ' +
  'سوري syrian, أفغاني afghan, تايلندي thai, مكسيكي mexican';

/** What other places sell or do. Each row includes the values of the map's `shop` tag. */
const PRODUCT_WORDS =
  'عطور عطورات perfume perfumes perfumery, ذهب مجوهرات jewelry gold, أثاث مفروشات furniture, ملابس أزياء clothes, ' +
  'أحذية shoes, ورد florist flowers, هدايا gift gifts, ألعاب toys, خياط خياطة tailor, ملحمة لحوم جزار butcher, ' +
  'خضار خضروات فواكه greengrocer, مشغل تجميل كوافير beauty, مرور traffic, ممشى walkway, سطحة ونش towing';

function parseRows(rows: string): string[][] {
  return rows.split(',').map((row) => tokenizeText(row).map(({ stem }) => stem));
}

const FOOD_ROWS = parseRows(FOOD_WORDS);
const PRODUCT_ROWS = [...FOOD_ROWS, ...parseRows(PRODUCT_WORDS)];
export const FOOD_STEMS = new Set(FOOD_ROWS.flat());
export const PRODUCT_STEMS = new Set(PRODUCT_ROWS.flat());

const SYNONYMS_BY_STEM = new Map<string, string[]>();
for (const row of [...parseRows(NAME_WORDS), ...PRODUCT_ROWS]) {
  for (const stem of row) SYNONYMS_BY_STEM.set(stem, [...listSynonyms(stem), ...row.filter((other) => other !== stem)]);
}

export function listSynonyms(stem: string): string[] {
  return SYNONYMS_BY_STEM.get(stem) ?? [];
}
