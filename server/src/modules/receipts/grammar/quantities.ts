import {parseCents} from './amounts';

export interface Quantity {
  /** 1 for a weight. */
  unitCount: number;
  /** The quantity times the unit price, or null if either is illegible. */
  expectedCents: number | null;
}

interface QuantitySplit {
  quantity: Quantity | null;
  remainder: string;
}

const PRICE = String.raw`\$? ?(?<price>\d{0,3}\.\d\d)`;
const WEIGHT_UNIT = String.raw`(?:[l1I|!]\s?[b6h]s?|kg|oz)\.?`;
/** OCR reads "@" as any round character, or drops it. */
const MISREAD_AT = '[@0869aeQGBO&#]';

const WEIGHT_PATTERN = new RegExp(
  String.raw`(?<![\d.])(?<weight>\d{0,2}\.\d{2,3}) ?(?:${WEIGHT_UNIT} ?(?:@|AT|${MISREAD_AT} |(?=.*/))|@(?=.*/ ?${WEIGHT_UNIT})) ?(?:1 ?${WEIGHT_UNIT} ?/? ?)?${PRICE}(?: ?(?:/|per)? ?${WEIGHT_UNIT})?`,
  'i',
);
const COUNT_PATTERN = new RegExp(
  String.raw`(?:^\W*(?:QTY:? ?)?(?<leadingCount>[1-9]\d?) ?(?:EA|QTY)? ?(?:@|AT|X|(?<=QTY ?)|${MISREAD_AT} |[aeQ]|(?=\$?[\d.]+ ?/?EA)(?<= ))|(?<=[ (])(?<count>[1-9]\d?) ?(?:EA|QTY)? ?(?:@|X(?= ?\$?[\d.]+ .*\.\d\d))) ?(?:(?<groupSize>[1-9]\d?) ?(?:/|F[O0]R|(?<=QTY.* )) ?)?${PRICE}(?: ?/? ?EA(?:CH)?)?(?: ?or ?(?<offerSize>[1-9]\d?) ?/ ?\$?(?<offerPrice>\d*\.\d\d))?\)?`,
  'i',
);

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
    },
    remainder: text.replace(match[0], ' ').replace(/ +/g, ' ').trim(),
  };
}

/** A count and a unit price in columns, or around an "@" that was lost. */
const COLUMN_QUANTITY_PATTERN =
  /(?:^| )(?<count>[1-9]\d?) (?:\W )?\$?(?<price>\d{0,3}\.\d\d)$/;

/** Finds a quantity without "@" at the end of `label`: "LIMES 3 0.50" before 1.50, or "3" before the unit price. */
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
    : {quantity: null, remainder: label};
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
