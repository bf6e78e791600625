export {
  exportUserLists,
  prepareListsForAccountDeletion,
} from './accountDataService';
export {createInvitePages} from './invitePages';
export {listJobHandlers} from './listJobs';
export {listHandlers} from './listRoutes';
export type {ListTables} from './listTables';
