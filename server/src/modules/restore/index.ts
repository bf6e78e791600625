export {invalidateClientState} from './restoreService';
