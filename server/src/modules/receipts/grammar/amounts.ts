const DIGITS_BY_LOOKALIKE: Record<string, string> = {
  O: '0',
  o: '0',
  C: '0',
  c: '0',
  D: '0',
  Q: '0',
  U: '0',
  I: '1',
  l: '1',
  S: '5',
  B: '8',
  Z: '2',
};

/** Tax flags, of which OCR reads O and B as digits, and words that follow a price. */
const SUFFIX = String.raw`(?:[ .]?(?:[A-Z*<>#+]{1,2}\d?|SALE|USD|TFA|[018])){0,2}(?: \d)?[^A-Z\d%]{0,3}`;
const TRAILING_AMOUNT_PATTERN = new RegExp(
  String.raw`(?<sign>(?<![A-Z\d-])- ?|\()?(?:\$ ?(?<innerSign>-)?)?(?<![\d.])(?<number>\d{0,4}\.\d\d)(?! ?(?:[O0]Z|LB|Z\b|L\b))(?<trailingSign> ?-| ?CR\b)?(?<suffix>${SUFFIX})$`,
  'i',
);

export function replaceDigitLookalikes(text: string): string {
  return text.replace(
    /[OoCcDQUIlSBZ]/g,
    letter => DIGITS_BY_LOOKALIKE[letter]!,
  );
}

/** Rewrites the amounts in a row as plain decimals, undoing the usual misreads. */
export function normalizeAmounts(text: string): string {
  return text
    .replace(/_/g, ' ')
    .replace(/(?<=^| )[.,](?=\d+\.\d\d)/g, '')
    .replace(/(?<=\d),(?=\d{3}\.\d\d)/g, '')
    .replace(/(?<=^|[ -])S(?=\d+[.,]\d\d)/g, '$')
    .replace(
      /(?<=\d) ?[.,]{1,2} (?=\d\d(?![\d.]))|(?<=\d)[.,]{1,2}(?=\d\d)/g,
      '.',
    )
    .replace(/(?<=(?:^|[ $])\d{1,3}) \.(?=\d\d)/g, '.')
    .replace(/(?<=\d\.\d) (?=\d(?: ?[A-Z])?$)/, '')
    .replace(
      /(?<=^|[ $])[\dOoIlB]{1,3}\.[\dOoCcDQIlSBZ]{2}(?![a-z\d]{2})/g,
      amount =>
        /\d.*\d|^0|\d\.[OCDQ]{2}/i.test(amount) && !/Z$/.test(amount)
          ? replaceDigitLookalikes(amount)
          : amount,
    );
}

export function parseCents(decimalText: string): number {
  return Math.round(Number(decimalText) * 100);
}

export interface TrailingAmount {
  label: string;
  /** Negative for "-1.00", "1.00-" and "(1.00)". */
  amountCents: number | null;
}

/** Splits normalized text into the amount that ends it, if any, and the label before that. */
export function splitTrailingAmount(text: string): TrailingAmount {
  const match = TRAILING_AMOUNT_PATTERN.exec(text);
  if (!match) {
    return {label: text, amountCents: null};
  }
  const {sign, innerSign, number, trailingSign, suffix} = match.groups!;
  const isNegative =
    Boolean(sign ?? innerSign ?? trailingSign) || /[A-Z]-$/.test(suffix!);
  const cents = parseCents(number!);
  return {
    label: text.slice(0, match.index).trim(),
    amountCents: isNegative ? 0 - cents : cents,
  };
}
