import {maxBy, sumBy} from 'es-toolkit';
import {distance} from 'fastest-levenshtein';
import type {KnownRetailer} from '../reading/receiptExtractor';
import type {ReceiptRow} from './receiptRow';
import {getTextKey} from './textSimilarity';

/** Slogans, programs and full names that identify a chain whose logo reads badly, by the key of its name. */
const PHRASES_BY_RETAILER = new Map([
  ['WALMART', ['SAVEMONEYLIVEBETTER']],
  ['TARGET', ['EXPECTMOREPAYLESS', 'REDCARD', 'INFORMTARGET']],
  ['COSTCO', ['COSTCOWHOLESALE']],
  ['CVS', ['EXTRACARE', 'CVSPHARMACY']],
  ['PUBLIX', ['WHERESHOPPINGISAPLEASURE']],
  ['WHOLEFOODS', ['WFMCOM']],
]);

interface RetailerMatch {
  name: string;
  /** The header, or a row such as "Thank you for shopping at", spells the name. */
  isCertain: boolean;
}

const HEADER_ROW_COUNT = 8;
const MIN_SCORE = 0.9;
const MIN_ALTERNATIVE_CONFIDENCE = 0.6;
const MIN_CERTAIN_MENTION_SCORE = 1.8;
/** A shorter name is also a common word, or one letter away from one. */
const MIN_FUZZY_LENGTH = 6;
const MIN_PARTIAL_LENGTH = 10;
const STREET_ADDRESS_PATTERN =
  /^\d+ .*\b(?:ST|STREET|RD|ROAD|AVE|AVENUE|BLVD|DR|DRIVE|WAY|HWY|PKWY|LN|LANE)\b/i;
const SELF_REFERENCE_PATTERN = /THANK|SHOPPING|WELCOME|WWW|\.COM/i;
const GENERIC_SUFFIX_PATTERN =
  /(?: (?:markets?|supermarkets?|wholesale|pharmacy|stores?|supercenter|inc\.?))+$/i;

/** Recognition confuses i and l, so keys do not distinguish them. */
function foldLookalikes(key: string): string {
  return key.replaceAll('L', 'I');
}

/** Returns the keys of every run of up to five words, since OCR splits and joins words freely. */
function listPhraseKeys(text: string): string[] {
  const words =
    foldLookalikes(text.toUpperCase())
      .replace(/(?<=[A-Z])0|0(?=[A-Z])/g, 'O')
      .match(/[A-Z]+|\d+/g) ?? [];
  return words.flatMap((_, start) =>
    words
      .slice(start, start + 5)
      .map((__, offset) => words.slice(start, start + offset + 1).join('')),
  );
}

function scorePhrase(phraseKey: string, nameKey: string): number {
  if (phraseKey === nameKey) {
    return 1;
  }
  if (nameKey.length < MIN_FUZZY_LENGTH) {
    return phraseKey.startsWith(nameKey) &&
      /^(?:FOODS?|MARKET|STORES?|COM)$/.test(phraseKey.slice(nameKey.length))
      ? 1
      : 0;
  }
  if (phraseKey.includes(nameKey)) {
    return 0.9;
  }
  const maxDistance = Math.floor(nameKey.length / 4);
  // A stylized logo gains letters. Only a long name is distinctive enough to find among them.
  const parts =
    nameKey.length >= MIN_PARTIAL_LENGTH
      ? [
          phraseKey,
          phraseKey.slice(0, nameKey.length),
          phraseKey.slice(-nameKey.length),
        ]
      : [phraseKey];
  return parts.some(
    part =>
      Math.abs(part.length - nameKey.length) <= maxDistance &&
      distance(part, nameKey) <= maxDistance,
  )
    ? 0.5
    : 0;
}

function listNameKeys({name, aliases}: KnownRetailer): string[] {
  const keys = [name, ...aliases]
    .flatMap(text => [
      text,
      text.replace(GENERIC_SUFFIX_PATTERN, ''),
      text.replace(/ and /i, ' '),
    ])
    .map(getTextKey);
  return [
    ...new Set(
      keys.flatMap(key => [key, ...(PHRASES_BY_RETAILER.get(key) ?? [])]),
    ),
  ]
    .filter(Boolean)
    .map(foldLookalikes);
}

/** Returns the retailer that the header or footer names. Priced rows are ignored, because stores sell other chains' brands and gift cards. */
export function findRetailer(
  readings: ReceiptRow[][],
  retailers: KnownRetailer[],
): RetailerMatch | null {
  const mentions = readings.flatMap(rows => {
    const firstPriceIndex = rows.findIndex(row => row.amountCents !== null);
    return rows.flatMap((row, index) => {
      if (
        (row.kind === 'description' && row.amountCents !== null) ||
        STREET_ADDRESS_PATTERN.test(row.text)
      ) {
        return [];
      }
      const isHeader =
        index <
          (firstPriceIndex < 0 ? HEADER_ROW_COUNT : firstPriceIndex - 1) ||
        index === 0;
      // A logo can span two rows.
      const nextRow = rows[index + 1];
      const text =
        isHeader && nextRow && !/\d/.test(nextRow.text)
          ? `${row.text} ${nextRow.text}`
          : row.text;
      // The crops of a stylized logo disagree, and the most probable one need not spell it.
      const alternativeTexts = isHeader
        ? row.boxes
            .flatMap(box => box.alternatives)
            .filter(({confidence}) => confidence >= MIN_ALTERNATIVE_CONFIDENCE)
            .map(alternative => alternative.text)
        : [];
      return [
        {
          phraseKeys: [text, ...alternativeTexts].flatMap(listPhraseKeys),
          weight: isHeader
            ? 2 + 2 / (1 + index)
            : SELF_REFERENCE_PATTERN.test(text)
              ? 2
              : 1,
        },
      ];
    });
  });
  const candidates = retailers.map(retailer => {
    const nameKeys = listNameKeys(retailer);
    const mentionScores = mentions.map(
      ({phraseKeys, weight}) =>
        // The length term makes "Giant Eagle" outrank "Giant".
        weight *
        Math.max(
          0,
          ...nameKeys.map(
            nameKey =>
              (1 + nameKey.length / 100) *
              Math.max(
                0,
                ...phraseKeys.map(phraseKey => scorePhrase(phraseKey, nameKey)),
              ),
          ),
        ),
    );
    return {
      name: retailer.name,
      score: sumBy(mentionScores, score => score),
      isCertain: mentionScores.some(
        (score, index) =>
          score >=
          Math.max(MIN_CERTAIN_MENTION_SCORE, 0.9 * mentions[index]!.weight),
      ),
    };
  });
  return (
    maxBy(
      candidates.filter(({score}) => score >= MIN_SCORE),
      ({score}) => score,
    ) ?? null
  );
}
