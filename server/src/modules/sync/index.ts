export {readFeedPage, type FeedSource} from './feedService';
export {createSyncHandlers} from './syncRoutes';
