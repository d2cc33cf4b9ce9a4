import { CITIES } from '../cities';
import { findRefusedLine, parseMessage } from './message';
import { getSearchText } from './message-text';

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
  ['07/01/2027, 20:15 - خالد: geo:24.8001,46.7001', 'خالد'],
  ['٧\u200f/١\u200f/٢٠٢٧، ٨:١٥\u202fم - خالد: geo:24.8001,46.7001', 'خالد'],
  ['[7/1/2027, 8:15 PM] أمي: Location: geo:24.8001,46.7001', 'أمي'],
  ['https://maps.apple.com/?ll=24.8001,46.7001&q=Dropped%20Pin', ''],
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

it.each(['24.8001,\u200b46.7001', '24.8001,\u00a0\u206046.7001', '٢٤٬٨٠٠١ ٤٦٬٧٠٠١', '24．8001，46．7001'])(
  'reads the separators of %j',
  (line) => {
    expect(parseLines(line).locations).toMatchObject([{ point: { lat: 24.8001, lng: 46.7001 } }]);
  },
);

it('drops the sender that every line of a chat has', () => {
  const lines = ['[9:00 ص, 17/01/2027] المكتب: سارة geo:24.8,46.7', '[9:01 ص, 17/01/2027] المكتب: خالد geo:24.6,46.6'];
  expect(listNotes(...lines)).toEqual(['سارة', 'خالد']);
});

describe('a message with several lines for each location', () => {
  it.each([
    ['empty lines', ['محمد', 'geo:24.8001,46.7001', 'شقة 5', '', 'سارة', '24.6001, 46.6001']],
    ['list numbers', ['1- محمد', 'geo:24.8001,46.7001', 'شقة 5', '٢) سارة', '24.6001, 46.6001']],
    ['CRLF line ends', ['محمد\r', 'geo:24.8001,46.7001\r', 'شقة 5\r', '\r', 'سارة\r', '24.6001, 46.6001']],
  ])('takes the notes of blocks with %s', (_, lines) => {
    expect(parseLines(...lines)).toMatchObject({
      locations: [{ note: 'محمد، شقة 5' }, { note: 'سارة' }],
      unreadLines: [],
    });
  });

  it.each([
    [['محمد', 'geo:24.8001,46.7001', 'سارة', 'geo:24.6001,46.6001']],
    [['geo:24.8001,46.7001', 'محمد', 'geo:24.6001,46.6001', 'سارة']],
  ])('pairs the alternating lines %j', (lines) => {
    expect(listNotes(...lines)).toEqual(['محمد', 'سارة']);
  });

  it('leaves a line unread between locations that have their own notes', () => {
    const lines = ['محمد geo:24.8001,46.7001', 'خالد حي النرجس', 'سارة geo:24.6001,46.6001', 'فهد حي الملقا'];
    expect(parseLines(...lines).unreadLines).toHaveLength(2);
  });

  it('lists a block without a location as one unread line', () => {
    const lines = ['1- geo:24.8001,46.7001', '2- خالد', 'حي النرجس', '3- سارة', 'https://maps.app.goo.gl/x7'];
    expect(parseLines(...lines).unreadLines).toMatchObject([
      { text: '2- خالد، حي النرجس', reason: 'no_location' },
      { text: '3- سارة، https://maps.app.goo.gl/x7', reason: 'shortened_link', url: 'https://maps.app.goo.gl/x7' },
    ]);
  });
});

it.each([
  ['شارع العليا https://maps.app.goo.gl/x7 الورود', 'شارع العليا الورود'],
  ['شارع العليا\r\nالورود\r\nhttps://maps.app.goo.gl/x7', 'شارع العليا، الورود'],
  ['[7/1/2027, 8:15 PM] أبو خالد: شارع العليا', 'شارع العليا'],
  ['7-Eleven', '7-Eleven'],
])('searches %j as %s', (text, expected) => {
  expect(getSearchText(text)).toBe(expected);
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
    ['انا في الطريق https://maps.app.goo.gl/x7', 'انا في الطريق'],
  ])('labels %j with %s', (text, label) => {
    expect(findRefusedLine(parseLines(text))).toMatchObject({ reason: 'shortened_link', label });
  });

  it.each([
    'EXPO 2030',
    'GATE 1234',
    'RRRD2929 شارع العليا',
    'RRRD2929\nشارع العليا',
    'شارع العليا، الورود https://maps.app.goo.gl/x7',
    'Coffee House\nOlaya St, Riyadh\nhttps://maps.app.goo.gl/x7',
    'https://maps.app.goo.gl/x7\ngeo:24.8001,46.7001',
  ])('accepts %s', (text) => {
    expect(findRefusedLine(parseLines(text))).toBeUndefined();
  });
});
