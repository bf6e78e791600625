export {scanHandlers} from './scanRoutes';
export type {ScanTables} from './scanTables';
