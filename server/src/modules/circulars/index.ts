export {circularHandlers} from './circularRoutes';
export type {CircularTables} from './circularTables';
