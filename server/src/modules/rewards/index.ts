export {rewardHandlers} from './rewardRoutes';
