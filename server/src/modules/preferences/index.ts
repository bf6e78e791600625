export {preferenceHandlers} from './preferenceRoutes';
export type {PreferenceTables} from './preferenceTables';
