import {setImmediate} from 'node:timers/promises';
import {FairQueue} from './FairQueue';

test('subjects take turns within the limit, also after a task fails', async () => {
  const queue = new FairQueue(2);
  const startedSubjects = [];
  const runningCounts = [];
  let runningCount = 0;
  await Promise.allSettled(
    [...'aaabbc'].map(subject =>
      queue.runTask(subject, async () => {
        startedSubjects.push(subject);
        runningCounts.push(++runningCount);
        await setImmediate();
        runningCount--;
        throw new Error('task failed');
      }),
    ),
  );
  expect(startedSubjects.join('')).toBe('abcaba');
  expect(Math.max(...runningCounts)).toBe(2);
});
