export {getAliasKey} from './lineText';
export {matchReceiptLines} from './matchReceiptLines';
export {
  MATCH_AMBIGUITIES,
  type ClaimableLine,
  type ClaimableOffer,
  type MatchAmbiguity,
  type OfferMatch,
} from './offerMatch';
