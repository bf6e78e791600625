export {catalogJobHandlers} from './catalogJobs';
export {catalogHandlers} from './catalogRoutes';
export type {CatalogTables} from './catalogTables';
export {importCatalog} from './import/importCatalog';
