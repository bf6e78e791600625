import {z} from 'zod';
import {emailSchema} from '../common';

/** PayPal's limit for `receiver`. */
const MAX_DESTINATION_LENGTH = 127;

/** Contact apps wrap a copied number in invisible direction marks. */
const INVISIBLE_CHARACTER_PATTERN =
  /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const PHONE_SEPARATOR_PATTERN = /[\s()./\u2010-\u2015-]/g;
const US_PHONE_PATTERN = /^(?:\+?1)?([2-9]\d{2}[2-9]\d{6})$/;

/** Returns a lower-case e-mail address, the ten digits of a US phone number, or null. */
export function normalizePayoutDestination(input: string): string | null {
  const text = input.replace(INVISIBLE_CHARACTER_PATTERN, '');
  const destination = isEmailDestination(text)
    ? emailSchema.safeParse(text).data
    : US_PHONE_PATTERN.exec(text.replace(PHONE_SEPARATOR_PATTERN, ''))?.[1];
  return destination && destination.length <= MAX_DESTINATION_LENGTH
    ? destination
    : null;
}

export function isEmailDestination(destination: string): boolean {
  return destination.includes('@');
}

export function formatPayoutDestination(destination: string): string {
  return destination.replace(/^(\d{3})(\d{3})(\d{4})$/, '($1) $2-$3');
}

export const payoutDestinationSchema = z
  .string()
  .max(300)
  .transform(normalizePayoutDestination)
  .pipe(z.string('Enter an e-mail address or a 10-digit US mobile number'));
