import type {ReceiptLine} from '@cartpenny/domain';
import {parseCents} from './amounts';

export interface Quantity {
  /** 1 for a weight. */
  unitCount: number;
  /** The quantity times the unit price, or null if either is illegible. */
  expectedCents: number | null;
  weight?: ReceiptLine['weight'];
}

interface QuantitySplit {
  quantity: Quantity | null;
  remainder: string;
}

const PRICE = String.raw`\$? ?(?<price>\d{0,3}\.\d\d)`;
const WEIGHT_UNIT = String.raw`(?:[l1I|!]\s?[b6h]s?|kg|oz)\.?`;
/** OCR reads "@" as any round character, or drops it. */
const MISREAD_AT = '[@0869aeQGBO&#]';

/** The "1/" or "1 lb /" before a unit price, whose slash can be read as 7. */
const PER_UNIT = String.raw`1 ?(?:${WEIGHT_UNIT} ?/?|/|7(?= )) ?`;

const WEIGHT_PATTERN = new RegExp(
  String.raw`(?<![\d.])(?<weight>\d{0,2}\.\d{2,3})(?: ?\([\d.]+\))? ?(?:${WEIGHT_UNIT}(?: NET)? ?(?:@|AT|X|${MISREAD_AT} |(?=.*/))|@(?=.*/ ?${WEIGHT_UNIT})) ?(?:${PER_UNIT})?${PRICE}(?: ?(?:/|per)? ?${WEIGHT_UNIT})?`,
  'i',
);
const COUNT_PATTERN = new RegExp(
  String.raw`(?:^\W*(?:QTY:? ?)?(?<leadingCount>[1-9]\d?)(?:\.0(?= ?@))? ?(?:EA\.?|QTY)? ?(?:@|AT|X|(?<=QTY ?|EA\. ?)|${MISREAD_AT} |[aeQ]|(?=\$?[\d.]+ ?/?EA)(?<= ))|(?<=[ (])(?<count>[1-9]\d?) ?(?:EA|QTY)? ?(?:@|X(?= ?\$?[\d.]+ .*\.\d\d))) ?(?:(?<groupSize>[1-9]\d?) ?(?:/|F[O0]R|7 |(?<=QTY.* )) ?)?${PRICE}(?: ?/? ?EA(?:CH)?)?(?: ?or ?(?<offerSize>[1-9]\d?) ?/ ?\$?(?<offerPrice>\d*\.\d\d))?\)?`,
  'i',
);

export function parseWeight(
  valueText: string,
  unitText: string,
): Quantity['weight'] {
  const value = Number(valueText);
  const unit = /kg/i.test(unitText) ? 'kg' : /oz/i.test(unitText) ? 'oz' : 'lb';
  return value > 0 ? {value, unit} : undefined;
}

/** Finds "2 @ 1.34", "1 @ 2 FOR 1.50" or "1.52 lb @ 0.59 /lb", and returns the text around it. */
export function splitQuantity(text: string): QuantitySplit {
  const match = WEIGHT_PATTERN.exec(text) ?? COUNT_PATTERN.exec(text);
  if (!match) {
    return {quantity: null, remainder: text};
  }
  const {weight, leadingCount, count, groupSize, price, offerSize, offerPrice} =
    match.groups!;
  const unitCount = Number(leadingCount ?? count ?? 1);
  const unitCents =
    parseCents(offerPrice ?? price!) / Number(offerSize ?? groupSize ?? 1);
  return {
    quantity: {
      unitCount,
      expectedCents: Math.round(unitCents * Number(weight ?? unitCount)),
      weight: weight ? parseWeight(weight, match[0]) : undefined,
    },
    remainder: text.replace(match[0], ' ').replace(/ +/g, ' ').trim(),
  };
}

/** A count and a unit price in columns, or around an "@" that was lost. */
const COLUMN_QUANTITY_PATTERN =
  /(?:^| )(?<count>[1-9]\d?) (?:\W )?\$?(?<price>\d{0,3}\.\d\d)$/;

/** A count or weight column, a description and a unit price. */
const LEADING_QUANTITY_PATTERN =
  /^(?:(?<weight>\d{0,2}\.\d{2,3})|(?<count>[1-9]\d?)) (?<description>.*[a-z].*) \$?(?<price>\d{0,3}\.\d\d)$/i;

function splitLeadingQuantity(
  label: string,
  amountCents: number,
): QuantitySplit {
  const {weight, count, description, price} =
    LEADING_QUANTITY_PATTERN.exec(label)?.groups ?? {};
  const quantity = {
    unitCount: Number(count ?? 1),
    expectedCents: Math.round(
      Number(weight ?? count) * parseCents(price ?? ''),
    ),
    weight: weight ? parseWeight(weight, 'lb') : undefined,
  };
  return description && agreesWithQuantity(quantity, amountCents)
    ? {quantity, remainder: description}
    : {quantity: null, remainder: label};
}

/** Finds a quantity without "@" in `label`: "LIMES 3 0.50" or "3 LIMES 0.50" before 1.50, or "3" before the unit price. */
export function splitUnmarkedQuantity(
  label: string,
  amountCents: number,
): QuantitySplit {
  if (/^[2-9]$/.test(label)) {
    const unitCount = Number(label);
    return {
      quantity: {unitCount, expectedCents: unitCount * amountCents},
      remainder: '',
    };
  }
  const match = COLUMN_QUANTITY_PATTERN.exec(label);
  const unitCount = Number(match?.groups!.count);
  return match && unitCount * parseCents(match.groups!.price!) === amountCents
    ? {
        quantity: {unitCount, expectedCents: amountCents},
        remainder: label.slice(0, match.index),
      }
    : splitLeadingQuantity(label, amountCents);
}

/** Tests for a label that only qualifies a price: "was 4.09 now", or a quantity too garbled to parse. */
export function isPriceDetail(label: string): boolean {
  const words = label.replace(
    /each|qty|for|was|now|net|per|lbs?|ea|[1I]b/gi,
    ' ',
  );
  return (
    /\d\.\d|\.\d\d|@|\d ?(?:[l1I]b\b|qty)/.test(label) &&
    !/[a-z]{3}|\d{6}/i.test(words)
  );
}

/** Registers round a weighed or multi-buy price either way. */
export function agreesWithQuantity(
  {expectedCents}: Quantity,
  amountCents: number,
): boolean {
  return expectedCents !== null && Math.abs(expectedCents - amountCents) <= 1;
}
