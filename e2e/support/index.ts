export {expect} from '@playwright/test';
export * from './actions';
export * from './checkLoadStates';
export * from './checkScreen';
export * from './fixtures';
