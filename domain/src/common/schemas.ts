import {z} from 'zod';

const SUPPORTED_YEAR_PATTERN = /^(19|2\d)\d\d-/;
const SUPPORTED_YEAR_MESSAGE = 'year must be between 1900 and 2999';

export const idSchema = z.uuid().toLowerCase();

/** An instant in UTC, as `Date.toISOString` writes it. */
export const instantSchema = z.iso
  .datetime()
  .regex(SUPPORTED_YEAR_PATTERN, SUPPORTED_YEAR_MESSAGE);

export const calendarDateSchema = z.iso
  .date()
  .regex(SUPPORTED_YEAR_PATTERN, SUPPORTED_YEAR_MESSAGE);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'That e-mail address is too long')
  .pipe(z.email('Enter an e-mail address, like name@example.com'));

export const emptyResponseSchema = z.object({});

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;
