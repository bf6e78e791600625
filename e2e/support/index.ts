export {expect} from '@playwright/test';
export * from './actions';
export * from './backOfficeActions';
export * from './checkLoadStates';
export * from './checkScreen';
export * from './fixtures';
