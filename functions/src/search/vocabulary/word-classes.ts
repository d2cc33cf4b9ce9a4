import { createStemSet } from '../normalize';

/** Dropped from names and from queries. */
export const STOP_STEMS = createStemSet('بن ابن بنت و في من فرع of and in for bin ibn ben bint branch');

/** The word after one of these is a parent's name, which people usually leave out. */
export const PATRONYMIC_STEMS = createStemSet('بن ابن بنت bin ibn ben bint');

/** Dropped from queries: words of asking, and qualities that the map does not record. */
export const FILLER_WORDS = createStemSet(
  'أقرب قريب قريبة قريبين لي لنا جنبي حولي عندي هنا وين فين أين أبغى ابغا أبا بغيت ودي أريد عايز أحتاج محتاج أدور ابحث ' +
    'ودني وديني وصلني خذني دلني أروح روح اذهب أعبي عن إلى فيه مكان موقع موقعي لوكيشن الحين الآن لو سمحت ممكن ' +
    'مفتوح مفتوحة فاتح فاتحة مناوبة مناوب رخيص رخيصة أرخص أفضل أحسن كويس هادي رقم محل محلات ' +
    'وش ايش عطني أعطني ورني أقدر أشتري أحط ألقى ألاقي نبي نبغى نروح تكفى عوائل عائلي فخم فخمة راقي نظيف نظيفة حكومي خاص ' +
    'يا اخوي اخي طيب بس حلو حلوة يكون تكون فيها فيهم اللي شغال شغالة يفتح تفتح ودنا وصلنا نوصل أوصل أبغا ابغي بدي ' +
    'رايح رايحين باتجاه اتجاه بيتنا بيتي ساكن ' +
    'some any area entrance late can could you we going get ' +
    'nearest closest nearby me my to i want need find where is take go navigate directions please open now cheap best good no',
);

/** Titles and descriptions that distinguish little, so that a name matches almost as well without them. */
export const WEAK_STEMS = createStemSet(
  'ملك أمير أميرة إمام شيخ سماحة دكتور د مهندس خليفة سيدة أبو أبي مركز مجمع شركة مؤسسة محل محلات متجر مكتب مبنى وكالة منطقة محافظة ضاحية مخطط ' +
    'دولي دولية عام عامة فرعي سريع مكرمة منورة كبير تجاري شارع طريق حي ' +
    'king prince princess amir imam sheikh shaikh dr abu abi center centre complex company co shop store office ' +
    'international general expressway street st road rd district',
);

/** Words that say what or where a place is, so that a match of only these identifies nothing. */
export const DESCRIPTIVE_STEMS = createStemSet(
  'برج أبراج جسر كوبري كبري نفق دوار ميدان بوابة باب صالة قصر جبل وادي ميقات مقبرة وزارة هيئة إدارة مدينة قرية ساحة ' +
    'أطفال نساء بنات بنين جديد جديدة قديم قديمة شمال شمالي شمالية جنوب جنوبي جنوبية شرق شرقي شرقية غرب غربي غربية ' +
    'tower towers bridge tunnel roundabout square gate terminal palace mount valley ministry city village plaza ' +
    'kids children ladies new old north south east west',
);

/** Names that a large share of streets and mosques contain. */
export const COMMON_NAME_STEMS = createStemSet(
  'محمد عبدالله عبدالعزيز عبدالرحمن muhammad abdullah abdulaziz abdulrahman',
);
