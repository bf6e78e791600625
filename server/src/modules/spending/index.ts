export {spendingHandlers} from './spendingRoutes';
