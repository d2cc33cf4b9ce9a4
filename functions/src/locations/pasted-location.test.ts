import { CITIES } from '@darbak/core/cities';
import { getDistanceM } from '@darbak/core/geo';
import fc from 'fast-check';
import { parsePastedLocation } from './pasted-location';

const { centre } = CITIES.riyadh;

it.each([
  '24.7136, 46.6753',
  '24.7136 46.6753',
  '46.6753,24.7136',
  '٢٤٫٧١٣٦، ٤٦٫٦٧٥٣',
  '24,7136 46,6753',
  `24°42'49.0"N 46°40'31.1"E`,
  'geo:24.7136,46.6753?z=17',
  'geo:0,0?q=24.7136,46.6753(البيت)',
  'هذا موقعي https://maps.google.com/?q=24.7136%2C46.6753 لا تتأخر',
  'https://www.google.com/maps/@24.7136,46.6753,17z',
  'https://www.google.com/maps/place/X/@24.9,46.9,17z/data=!3m1!8m2!3d24.7136!4d46.6753',
  'https://maps.apple.com/?ll=24.7136,46.6753',
  'https://waze.com/ul?ll=24.7136%2C46.6753&navigate=yes',
  'https://www.openstreetmap.org/#map=17/24.7136/46.6753',
  '7HP8PM7G+C4',
  'PM7G+C4 الرياض',
  'pm7g+c4 Riyadh',
])('reads the location in %s', (text) => {
  expect(getDistanceM(parsePastedLocation(text, CITIES.jeddah.centre)!, centre)).toBeLessThan(15);
});

it.each([
  ['https://maps.app.goo.gl/x7Kq2', 'shortened_link'],
  ['https://www.google.com/maps/place/Kingdom+Centre', 'link_without_location'],
  ['RRRD2929', 'short_address'],
])('refuses %s with %s', (text, code) => {
  expect(() => parsePastedLocation(text, centre)).toThrow(expect.objectContaining({ code }));
});

it.each(['شارع 30', 'مخرج 5 و 6', 'C++ academy'])('returns null for the ordinary text %s', (text) => {
  expect(parsePastedLocation(text, centre)).toBeNull();
});

it('reads a link whatever Arabic text surrounds it', () => {
  const text = fc.stringMatching(/^[ء-ي .:!؟\n]{0,80}$/);
  const property = fc.property(text, text, (before, after) => {
    expect(parsePastedLocation(`${before}https://maps.google.com/?q=24.7136,46.6753${after}`, centre)).toEqual(centre);
  });
  fc.assert(property, { seed: 1 });
});
