import BackgroundFetch from 'react-native-background-fetch';
import type {BackgroundFetchService} from '../system';

const MIN_INTERVAL_MINUTES = 15;

export const backgroundFetch: BackgroundFetchService = {
  registerHandler(handleFetch) {
    async function runTask(taskId: string): Promise<void> {
      try {
        await handleFetch();
      } finally {
        BackgroundFetch.finish(taskId);
      }
    }

    // Android calls this one while the app has no activity, in the same JavaScript runtime.
    BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
      timeout ? BackgroundFetch.finish(taskId) : runTask(taskId),
    );
    BackgroundFetch.configure(
      {
        minimumFetchInterval: MIN_INTERVAL_MINUTES,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      },
      runTask,
      taskId => BackgroundFetch.finish(taskId),
    )
      // iOS rejects if the user has turned Background App Refresh off.
      .catch(() => {});
  },
};
