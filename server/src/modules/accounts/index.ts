export {accountHandlers} from './accountRoutes';
export {createDeletionPages} from './deletionPages';
export {deleteAccount} from './deletionService';
