import { getForwardedAddress } from './client-address';

const getAddress = (header: string) => getForwardedAddress({ headers: { 'x-forwarded-for': header } });

it('ignores the entries that the client sent', () => {
  expect(getAddress('198.51.100.1, 203.0.113.7')).toBe('203.0.113.7');
});

it('treats one IPv6 /64 network as one address', () => {
  expect(getAddress('2001:db8:1:2::1')).toBe(getAddress('2001:db8:1:2:ffff::9'));
});
