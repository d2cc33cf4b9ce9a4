import type { Request } from 'firebase-functions/v2/https';
import ipaddr from 'ipaddr.js';

/** One subscriber gets a whole /64 IPv6 network, so only its first 8 bytes tell subscribers apart. */
const NETWORK_PREFIX_BYTES = 8;

/** Google appends the client's address to X-Forwarded-For. Earlier entries come from the client and may be forged. */
export function getForwardedAddress(request: Pick<Request, 'headers'>): string {
  const address = String(request.headers['x-forwarded-for']).split(',').at(-1) ?? '';
  return ipaddr.process(address.trim()).toByteArray().slice(0, NETWORK_PREFIX_BYTES).join('.');
}
