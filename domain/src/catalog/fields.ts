import {z} from 'zod';
import {idSchema, isSupportedRegion, SUPPORTED_REGIONS} from '../common';

export const DATE_MESSAGE = 'Enter a date';
export const DATE_ORDER_MESSAGE = 'The last day cannot be before the first day';

/** Single-line text, with its whitespace collapsed. It is optional unless `requiredMessage` is given. */
export function createLineSchema(
  maxLength: number,
  requiredMessage?: string,
): z.ZodString {
  return z
    .string()
    .overwrite(text => text.normalize().replace(/\s+/g, ' ').trim())
    .min(requiredMessage ? 1 : 0, requiredMessage)
    .max(maxLength, `Use at most ${maxLength} characters`);
}

/** Returns the `when` of a rule across fields, which makes it run beside the errors of other fields. */
export function requireValidFields(
  ...fields: string[]
): (payload: z.core.ParsePayload) => boolean {
  return ({issues}) =>
    issues.every(
      ({path = []}) => path.length > 0 && !fields.includes(String(path[0])),
    );
}

/** The operator's id of an offer, or a store's number. Empty text removes it; an update without it keeps it. */
export const externalIdSchema = createLineSchema(200).nullish();

export const saveOptionFields = {
  /** Refuses, with 409 `confirmation_required`, a likely duplicate or the removal of a region that has stores. */
  shouldWarn: z.boolean().optional(),
};
export type SaveOptions = z.output<z.ZodObject<typeof saveOptionFields>>;

export const marketSchema = z
  .string()
  .refine(isSupportedRegion, `Choose ${SUPPORTED_REGIONS.join(' or ')}`);

export const marketsSchema = z
  .array(marketSchema)
  .overwrite(regions => [...new Set(regions)].sort())
  .min(1, 'Choose at least one region')
  .max(SUPPORTED_REGIONS.length);

export const retailerIdSchema = z
  .string()
  .min(1, 'Choose a retailer')
  .pipe(idSchema);

/** A typed number, with a decimal point or a decimal comma. */
export const numberTextSchema = z
  .string()
  .overwrite(text => text.trim().replace('\u2212', '-').replace(',', '.'))
  .regex(/^[-+]?(\d+(\.\d*)?|\.\d+)(e[-+]?\d\d?)?$/i, 'Enter a number')
  .transform(Number);

export function splitList(
  text: string,
  separator: RegExp = /[|;\r\n]/,
): string[] {
  return text
    .split(separator)
    .map(item => item.trim())
    .filter(Boolean);
}
