export {restoreJobHandlers} from './restoreJobs';
export {finishRestore} from './restoreService';
