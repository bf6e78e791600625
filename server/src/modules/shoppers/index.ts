export {shopperHandlers} from './shopperRoutes';
export type {ShopperTables} from './shopperTables';
