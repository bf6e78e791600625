export {findActivation, listActivations} from './activationRepository';
export {listActivatedOffers} from './activationService';
export {findOffers, isOfferImage, listRetailers} from './offerRepository';
export {offerHandlers} from './offerRoutes';
export type {OfferTables} from './offerTables';
export {assertRetailerExists, isRetailerMissing} from './retailerService';
