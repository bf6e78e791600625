export {exportUserLists} from './changeRepository';
export {exportEditedItems} from './editorRepository';
export {createInvitePages} from './invitePages';
export {listJobHandlers} from './listJobs';
export {prepareListsForAccountDeletion} from './listRepository';
export {listHandlers} from './listRoutes';
export type {ListTables} from './listTables';
