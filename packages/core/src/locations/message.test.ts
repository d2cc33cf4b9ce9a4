import { CITIES } from '../cities';
import { findRefusedLine, parseMessage } from './message';

const parseLines = (...lines: string[]) => parseMessage(lines.join('\n'), CITIES.riyadh.centre);
const listNotes = (...lines: string[]) => parseLines(...lines).locations.map(({ note }) => note);

it('returns the locations in the order of the message', () => {
  const { locations } = parseLines('geo:24.8001,46.7001', '24.6001, 46.6001 geo:24.7001,46.5001');
  expect(locations.map(({ point }) => point.lat)).toEqual([24.8001, 24.6001, 24.7001]);
});

it.each([
  ['١- أبو فهد، شقة ٣: geo:24.8001,46.7001', 'أبو فهد، شقة ٣'],
  ['24.8001, 46.7001 - اتصل قبل الوصول', 'اتصل قبل الوصول'],
  ['سارة (geo:24.8001,46.7001) الباب الخلفي', 'سارة الباب الخلفي'],
  ['[7/1/2027, 8:15 PM] خالد: geo:24.8001,46.7001', 'خالد'],
  ['geo:0,0?q=24.8001,46.7001(المستودع)', 'المستودع'],
  ['Lat: 24.8001 N Long: 46.7001 E', ''],
])('takes the note of %s', (line, note) => {
  expect(listNotes(line)).toEqual([note]);
});

it.each(['سارة 24.8001, 46.7001 خالد 24.6001, 46.6001', '24.8001, 46.7001 سارة 24.6001, 46.6001 خالد'])(
  'divides the text of %s between its locations',
  (line) => {
    expect(listNotes(line)).toEqual(['سارة', 'خالد']);
  },
);

it('separates two links without a space between them', () => {
  expect(listNotes('https://maps.google.com/?q=24.8,46.7,https://maps.google.com/?q=24.6,46.6')).toHaveLength(2);
});

it('lists each unread line with its reason', () => {
  const lines = ['طلبات اليوم', 'سارة https://maps.app.goo.gl/x7', 'RRRD2929', 'خالد 24.7123'];
  expect(parseLines(...lines, '', 'geo:24.8001,46.7001').unreadLines).toMatchObject([
    { text: lines[0], reason: 'no_location' },
    { text: lines[1], reason: 'shortened_link' },
    { text: lines[2], reason: 'short_address' },
    { text: lines[3], reason: 'ambiguous_location' },
  ]);
});

it('merges a link with the same coordinates on the next line', () => {
  expect(listNotes('البيت geo:24.80012,46.70012', '24.8001, 46.7001')).toEqual(['البيت']);
});

it('keeps two notes at one point as two locations', () => {
  expect(listNotes('شقة 1 geo:24.8001,46.7001', 'شقة 2 geo:24.8001,46.7001')).toEqual(['شقة 1', 'شقة 2']);
});

describe('findRefusedLine', () => {
  it.each(['rrrd2929', 'JEDA ٧٤٢٠', 'العنوان الوطني المختصر: RRRD2929، الرياض'])(
    'refuses the short address %s',
    (text) => {
      expect(findRefusedLine(parseLines(text))?.reason).toBe('short_address');
    },
  );

  it.each([
    ['مقهى الحي\nhttps://maps.app.goo.gl/x7', 'مقهى الحي'],
    ['مقهى الحي https://maps.app.goo.gl/x7', 'مقهى الحي'],
    ['الموقع: https://maps.app.goo.gl/x7', undefined],
  ])('labels %j with %s', (text, label) => {
    expect(findRefusedLine(parseLines(text))).toMatchObject({ reason: 'shortened_link', label });
  });

  it.each([
    'EXPO 2030',
    'GATE 1234',
    'RRRD2929 شارع العليا',
    'RRRD2929\nشارع العليا',
    'https://maps.app.goo.gl/x7\ngeo:24.8001,46.7001',
  ])('accepts %s', (text) => {
    expect(findRefusedLine(parseLines(text))).toBeUndefined();
  });
});
