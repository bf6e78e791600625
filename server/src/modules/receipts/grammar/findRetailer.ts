import {maxBy, partition, sum, sumBy} from 'es-toolkit';
import {distance} from 'fastest-levenshtein';
import type {KnownRetailer} from '../reading/receiptExtractor';
import type {ReceiptRow} from './receiptRow';
import {foldLookalikes, listRetailerKeys} from './retailerKeys';
import {getTextKey} from './textSimilarity';

/** A row that can name the retailer. */
interface Mention {
  phraseKeys: string[];
  /** The key of the whole row, if it is in the header. */
  logoKey: string;
  isHeader: boolean;
  weight: number;
}

const MAX_REPEAT_SCORE = 0.5;
const HEADER_ROW_COUNT = 8;
const MIN_SCORE = 0.9;
const MIN_ALTERNATIVE_CONFIDENCE = 0.6;
/** The score of a part of a name, which is below that of any whole name. */
const PARTIAL_NAME_SCORE = 0.9;
/** A shorter name is also a common word, or one letter away from one. */
const MIN_FUZZY_LENGTH = 6;
const MIN_PARTIAL_LENGTH = 10;
const STREET_ADDRESS_PATTERN =
  /^\d+ .*\b(?:ST|STREET|RD|ROAD|AVE|AVENUE|BLVD|DR|DRIVE|WAY|HWY|PKWY|LN|LANE)\b/i;
const SELF_REFERENCE_PATTERN = /THANK|SHOPPING|WELCOME|WWW|\.COM/i;
/** What a web address adds to a short name, with L folded to I. */
const NAME_AFFIXES_PATTERN =
  /^(?:WWW)?(?:MY|SHOP|TEII|TAIKTO)? (?:FOODS?|MARKETS?|STORES?|IISTENS|SURVEY|FEEDBACK|COM)*$/;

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
    return Number(NAME_AFFIXES_PATTERN.test(phraseKey.replace(nameKey, ' ')));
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
  const fuzzyScore = nameKey.length >= MIN_PARTIAL_LENGTH ? 0.7 : 0.5;
  return parts.some(
    part =>
      Math.abs(part.length - nameKey.length) <= maxDistance &&
      distance(part, nameKey) <= maxDistance,
  )
    ? fuzzyScore
    : 0;
}

/** Returns the retailer that the header or footer names. Priced rows are ignored, because stores sell other chains' brands and gift cards. */
export function findRetailer(
  readings: ReceiptRow[][],
  retailers: KnownRetailer[],
): string | null {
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
          logoKey: isHeader ? foldLookalikes(getTextKey(row.text)) : '',
          isHeader,
          weight: isHeader
            ? 2 + 2 / (1 + index)
            : SELF_REFERENCE_PATTERN.test(text)
              ? 2
              : 1,
        },
      ];
    });
  });
  const [headerMentions, footerMentions] = partition(
    mentions,
    ({isHeader}) => isHeader,
  );
  const candidates = retailers.map(retailer => {
    const {nameKeys, shortKeys, contextKeys} = listRetailerKeys(retailer);
    const scoreMention = ({phraseKeys, logoKey, weight}: Mention): number => {
      const hasPartialName =
        shortKeys.includes(logoKey) ||
        phraseKeys.some(key => contextKeys.has(key));
      // The length term makes "Giant Eagle" outrank "Giant".
      const nameScores = nameKeys.map(
        nameKey =>
          (1 + nameKey.length / 100) *
          Math.max(
            0,
            ...phraseKeys.map(phraseKey => scorePhrase(phraseKey, nameKey)),
          ),
      );
      return (
        weight *
        Math.max(hasPartialName ? PARTIAL_NAME_SCORE : 0, ...nameScores)
      );
    };
    const footerScores = footerMentions.map(scoreMention);
    // A banner's footer names its parent chain again and again, so repeats count less.
    const footerScore = Math.min(
      sum(footerScores),
      readings.length * (Math.max(0, ...footerScores) + MAX_REPEAT_SCORE),
    );
    return {
      name: retailer.name,
      score: sumBy(headerMentions, scoreMention) + footerScore,
    };
  });
  const best = maxBy(candidates, ({score}) => score);
  return best && best.score >= MIN_SCORE ? best.name : null;
}
