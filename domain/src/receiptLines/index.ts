export {getAliasKey} from './lineText';
export {matchReceiptLines, matchReceiptLinesInSteps} from './matchReceiptLines';
export {
  MATCH_AMBIGUITIES,
  type ClaimableLine,
  type ClaimableOffer,
  type MatchAmbiguity,
  type OfferMatch,
} from './offerMatch';
export {prepareLineReading} from './readReceiptLine';
