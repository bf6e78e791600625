import type {BackgroundFetchService} from '../../../src/device';

export interface FakeBackgroundFetchService extends BackgroundFetchService {
  /** Runs the registered handler, as the system does. */
  runFetch(): Promise<void>;
}

export function createFakeBackgroundFetchService(): FakeBackgroundFetchService {
  let handler: (() => Promise<void>) | undefined;
  return {
    registerHandler(handleFetch) {
      handler = handleFetch;
    },
    async runFetch() {
      if (!handler) {
        throw new Error('runFetch requires a registered handler');
      }
      await handler();
    },
  };
}
