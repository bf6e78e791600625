import {z} from 'zod';
import {hasVisibleText, normalizeGtin, type CodeFormat} from '../common';
import {scanLabelSchema, scanNameSchema, type ScanLabel} from '../scans';

/** A longer Code 128 has bars too thin to scan on a narrow phone. */
const MAX_CARD_NUMBER_LENGTH = 32;
const CARD_NUMBER_PATTERN = /^[\w .$/+%#*-]+$/;

export const CARD_FORMATS = [
  'code128',
  'upc_a',
  'ean13',
  'code39',
  'itf',
  'codabar',
  'qr',
  'pdf417',
  'aztec',
] as const satisfies CodeFormat[];
type CardFormat = (typeof CARD_FORMATS)[number];

interface FormatRule {
  isEncodable(number: string): boolean;
  /** Completes "This barcode type needs …". */
  requirement: string;
}

function createGtinRule(digitCount: number): FormatRule {
  return {
    isEncodable: number =>
      number.length === digitCount && normalizeGtin(number) !== null,
    requirement: `all ${digitCount} digits, exactly as printed`,
  };
}

function createPatternRule(pattern: RegExp, requirement: string): FormatRule {
  return {isEncodable: number => pattern.test(number), requirement};
}

/** A format without a rule encodes every card number. */
const RULES_BY_FORMAT: Partial<Record<CardFormat, FormatRule>> = {
  upc_a: createGtinRule(12),
  ean13: createGtinRule(13),
  code39: createPatternRule(/^[\dA-Z .$/+%-]+$/, 'capital letters and digits'),
  itf: createPatternRule(/^(\d\d)+$/, 'an even number of digits'),
  codabar: createPatternRule(/^(\d+|[A-D]\d+[A-D])$/, 'digits only'),
};

/** Removes the spaces and hyphens that only group printed digits. */
function normalizeCardNumber(text: string): string {
  return /^[\d\s-]+$/.test(text) ? text.replace(/\D/g, '') : text.trim();
}

function inferCardFormat(number: string): CardFormat {
  return (
    (['upc_a', 'ean13'] as const).find(format =>
      RULES_BY_FORMAT[format]!.isEncodable(number),
    ) ?? 'code128'
  );
}

/** Without a name or a retailer, the form removes the label. */
export const labelFormSchema = scanLabelSchema.extend({
  name: scanNameSchema.transform(name => (hasVisibleText(name) ? name : null)),
});

export const cardFormSchema = labelFormSchema
  .extend({
    number: z
      .string()
      .overwrite(normalizeCardNumber)
      .min(1, 'Enter the number under the barcode')
      .max(
        MAX_CARD_NUMBER_LENGTH,
        `Use ${MAX_CARD_NUMBER_LENGTH} characters or fewer`,
      )
      .regex(CARD_NUMBER_PATTERN, 'Use only letters and digits'),
    /** Null infers the format from the number. */
    format: z.enum(CARD_FORMATS).nullable(),
  })
  .refine(({name, retailerId}) => name ?? retailerId, {
    path: ['name'],
    error: 'Choose a store or enter a name',
  })
  .superRefine(({number, format}, context) => {
    const rule = format && RULES_BY_FORMAT[format];
    if (rule && !rule.isEncodable(number)) {
      context.addIssue({
        code: 'custom',
        path: ['number'],
        message: `This barcode type needs ${rule.requirement}`,
      });
    }
  })
  .transform(({number, format, ...label}) => ({
    code: {rawValue: number, format: format ?? inferCardFormat(number)},
    label,
  }));

/** True for a favorite that has a retailer, or that has a name and is a number of no known product. */
export function isLoyaltyCard(
  scan: ScanLabel & {isFavorite: boolean; rawValue: string; product: unknown},
): boolean {
  return (
    scan.isFavorite &&
    (scan.retailerId !== null ||
      (scan.name !== null &&
        !scan.product &&
        CARD_NUMBER_PATTERN.test(scan.rawValue)))
  );
}
