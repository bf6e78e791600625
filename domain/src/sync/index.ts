export * from './feedPage';
export {MAX_BATCHED_READ_COUNT} from './routes';
