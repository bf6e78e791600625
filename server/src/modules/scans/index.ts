export {scanHandlers} from './scanRoutes';
export type {ScanTables} from './scanTables';
export {recordRestoredRevisions} from './scanRepository';
