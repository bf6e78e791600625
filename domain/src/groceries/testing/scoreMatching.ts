import {createOfferMatcher, type MatchableOffer} from '../offerMatcher';

export interface MatchingCases {
  offers: MatchableOffer[];
  queries: {
    text: string;
    expectedOfferIds: string[];
    acceptableOfferIds: string[];
  }[];
}

/** Returns the micro-averaged F1 and one line per error. Acceptable offers count neither way. */
export function scoreMatching({offers, queries}: MatchingCases): {
  f1: number;
  errors: string[];
} {
  const matcher = createOfferMatcher(offers);
  const errors: string[] = [];
  let truePositiveCount = 0;
  for (const {text, expectedOfferIds, acceptableOfferIds} of queries) {
    const actualIds = matcher.findOfferIds(text);
    for (const {id, title} of offers) {
      const isExpected = expectedOfferIds.includes(id);
      const isFound = actualIds.includes(id);
      if (isExpected && isFound) {
        truePositiveCount++;
      } else if (isExpected || (isFound && !acceptableOfferIds.includes(id))) {
        errors.push(
          `false ${isFound ? 'positive' : 'negative'}: "${text}", "${title}"`,
        );
      }
    }
  }
  return {
    f1: (2 * truePositiveCount) / (2 * truePositiveCount + errors.length),
    errors,
  };
}
