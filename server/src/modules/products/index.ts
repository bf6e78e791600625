export {importProducts} from './importService';
export {productHandlers} from './productRoutes';
export {listCachedProducts} from './productService';
export type {ProductTables} from './productTables';
