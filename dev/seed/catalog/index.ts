export {renderOfferImage} from './illustrations/renderOfferImage';
export type {SeedProduct} from './offers/offerDefinition';
export * from './retailers';
export * from './seedOffer';
