export {reportHandlers} from './reportRoutes';
export type {ReportTables} from './reportTables';
