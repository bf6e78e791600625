export {renderOfferImage} from './illustrations/renderOfferImage';
export * from './retailers';
export * from './seedOffer';
