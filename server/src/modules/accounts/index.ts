export {accountHandlers} from './accountRoutes';
export {createDeletionPages} from './deletionPages';
