export {correctionHandlers} from './correctionRoutes';
