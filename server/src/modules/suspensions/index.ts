export {
  deleteSuspension,
  findSuspension,
  hasSuspendedAccount,
  insertSuspension,
} from './suspensionRepository';
export {assertNotSuspended, isSuspended} from './suspensionService';
export type {SuspensionTables} from './suspensionTables';
