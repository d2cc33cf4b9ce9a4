/**
 * Sentences and chat spellings, each with the plain query that it stands for. A pattern matches whole words of folded
 * text, and the rows apply in order. Names on the map are never rewritten. The table is model-written.
 */
export const QUERY_REWRITES: [pattern: string, replacement: string][] = [
  ['how (?:(?:do|can) i|to) (?:get|go|reach)|(?:drive|way|route) to|show me|looking for|drive.?thr(?:u|ough)', ''],
  ['(?:ال)?(?:طريق|مسار|اتجاهات) الي|(?:(?:علي|في) |ب)?طريقي|(?:علي|في) (?:الطريق|الخط)$|on (?:my|the) way', ''],
  ['درايف ثرو|طلبات سياره', ''],
  ['[ان]تغد[اي]|[ان]تعش[اي]|[ان]فطر|[ان]تسحر|ناكل|سحور|جيعان|(?:i am |im )?hungry|(?:places? to|can i) eat', 'مطعم'],
  ['[ان]تقهو[اي]|[ان]شرب قهوه', 'مقهي'],
  ['[ان]?سحب (?:فلوس|كاش|نقدي)|withdraw (?:cash|money)|cash ?point', 'صراف'],
  ['(?:ال)?بنزين (?:خلص|خلصان|قضي)|خلص (?:ال)?بنزين|[ان]فلل(?: السياره)?|refuel', 'بنزين'],
  ['(?:سيارتي|السياره) (?:خربانه|خربت|تعطلت|عطلانه|متعطله)|اصلح (?:سيارتي|السياره)', 'ورشه'],
  ['(?:(?:الكفر|كفري|سيارتي|السياره) )?(?:مبنشره?|بنشرت)|flat t[iy]re', 'بنشر'],
  ['(?:can i|where to) park|(?:اوقف|اركن) (?:سيارتي|السياره)', 'مواقف'],
  ['(?<=(?:^|اروح |ودني |علي |عند |جنب ))البحر$', 'الكورنيش'],
  ['اكزت|اكسيت|اكزيت', 'مخرج'],
  ['t([1-5])', 'terminal $1'],
  // Urdu and Indonesian join a mosque to its name with a particle.
  ['masjid(?:[ -][ei]|il|ul)', 'masjid'],
  ['هوتل', 'فندق'],
  ['هسبتال|rumah sakit', 'مستشفي'],
  // Chat Arabic writes ع as 3 and ح as 7.
  ['([a-z]*)3(?!rd)([a-z]{2,})', '$1a$2'],
  ['([a-z]*)7(?!th)([a-z]{2,})', '$1h$2'],
];
