export {findAisle} from './findAisle';
export type {ParsedItem} from './itemCount';
export {getItemKey} from './itemKey';
export * from './itemMatcher';
export * from './offerMatcher';
export {parseItemEntry} from './parseItemEntry';
export {suggestItems} from './suggestItems';
export {AISLES, type Aisle, type AisleId} from './taxonomy/aisleList';
