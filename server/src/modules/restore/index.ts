export {finishRestore} from './restoreService';
