import {EventEmitter} from 'node:events';
import {startWatchdog} from './watchdog';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [['worker:getJob:empty', 39, 'worker:getJob:error', 39], 0],
  [['worker:getJob:empty', 41], 1],
  [['job:start', 41], 1],
  [['job:start', 'job:start', 3600], 0],
  [['job:start', 'job:start', 3610, 'job:complete', 39], 0],
  [['job:start', 'job:start', 3610, 'job:complete', 41], 1],
  [['job:start', 'pool:gracefulShutdown', 3600], 0],
  [['pool:gracefulShutdown', 41], 1],
  [['pool:gracefulShutdown', 'pool:create', 'job:start', 41], 1],
])('events and seconds %j report %i stalls', (steps, expectedCount) => {
  const events = new EventEmitter();
  const onStall = jest.fn();
  startWatchdog(
    events,
    {STATEMENT_TIMEOUT_MS: 15_000, WORKER_CONCURRENCY: 2},
    onStall,
  );
  for (const step of steps) {
    if (typeof step === 'number') {
      jest.advanceTimersByTime(step * 1000);
    } else {
      events.emit(step);
    }
  }
  expect(onStall).toHaveBeenCalledTimes(expectedCount);
});
