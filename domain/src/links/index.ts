export * from './linkVerdict';
export {parseWebUrl, type WebUrl} from './webUrl';
