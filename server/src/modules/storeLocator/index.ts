export {storeLocatorHandlers} from './storeLocatorRoutes';
export type {StoreLocatorTables} from './storeLocatorTables';
