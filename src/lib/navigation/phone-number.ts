import { toWesternDigits } from '@darbak/core/text';

/** A Saudi mobile or landline number. The groups are the character before it and the digits after its prefix. */
const SAUDI_NUMBER = /(^|[^\d+])(?:(?:\+|00)?966[ -]?0?|0)([15](?:[ -]?\d){8})(?!\d)/;

/** Returns the first phone number in `note` in international form, or null. */
export function findPhoneNumber(note: string): string | null {
  const match = SAUDI_NUMBER.exec(toWesternDigits(note));
  return match && `+966${match[2].replace(/\D/g, '')}`;
}

/** A line that is truncated inside a phone number shows what looks like another number. */
export function removePhoneNumbers(note: string): string {
  return toWesternDigits(note)
    .replace(new RegExp(SAUDI_NUMBER, 'g'), '$1')
    .replace(/\s+(?=[\s،,]|$)/g, '')
    .trim();
}
