export {getAliasKey} from './matchDescription';
export {matchReceiptLines} from './matchReceiptLines';
export {
  MATCH_AMBIGUITIES,
  type ClaimableLine,
  type ClaimableOffer,
  type MatchAmbiguity,
  type OfferMatch,
} from './offerMatch';
