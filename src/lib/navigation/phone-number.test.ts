import { findPhoneNumber, removePhoneNumbers } from './phone-number';

it.each([
  ['سعد 0541112233', '+966541112233'],
  ['سعد +966 54 111 2233، الدور 2', '+966541112233'],
  ['٠٥٤١١١٢٢٣٣', '+966541112233'],
  ['مكتب 00966-13-834-5678', '+966138345678'],
  ['طلب 4412، 145 ريال', null],
  ['شحنة 770541112233', null],
])('findPhoneNumber reads «%s» as %s', (note, expected) => {
  expect(findPhoneNumber(note)).toBe(expected);
});

it('removePhoneNumbers keeps the rest of a note', () => {
  expect(removePhoneNumbers('أبو خالد 055 123 4567، الدور 2')).toBe('أبو خالد، الدور 2');
});
