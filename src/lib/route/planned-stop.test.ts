import { formatNote, parseStayMinutes } from './planned-stop';

it.each([
  ['15', 15],
  [' ١٥ ', 15],
  ['\u200f۱۵', 15],
  ['', 0],
  ['720', 720],
  ['721', null],
  ['-5', null],
  ['2.5', null],
  ['ربع ساعة', null],
])('reads the stay %j as %j', (text, expected) => {
  expect(parseStayMinutes(text)).toBe(expected);
});

it.each([
  ['خالد +966 54 111 2233', 'خالد \u2066+966\u00a054\u00a0111\u00a02233\u2069'],
  ['نورة ٠٥٠ ٩٨٧ ٦٥٤٣', 'نورة \u2066050\u00a0987\u00a06543\u2069'],
  ['Villa 055-123-4567', '\u2068Villa \u2066055-123-4567\u2069\u2069'],
  ['بوابة 2 - سارة', 'بوابة 2 - سارة'],
])('displays the note %j as %j', (note, expected) => {
  expect(formatNote(note)).toBe(expected);
});
