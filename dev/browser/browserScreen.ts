import {createScreenService} from '../../src/device/screen';

let lockRequest: Promise<WakeLockSentinel | null> | undefined;

/** The browser refuses a wake lock to a hidden or insecure page, whose screen then sleeps as usual. */
export const browserScreen = createScreenService(isAwake => {
  void lockRequest?.then(lock => lock?.release());
  lockRequest = isAwake
    ? navigator.wakeLock?.request('screen').catch(() => null)
    : undefined;
});
