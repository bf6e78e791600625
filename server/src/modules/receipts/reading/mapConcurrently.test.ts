import fc from 'fast-check';
import {mapConcurrently} from './mapConcurrently';

test('yields in input order and bounds the pending calls, for any completion order', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.scheduler(),
      fc.array(fc.integer()),
      fc.integer({min: 1, max: 4}),
      async (scheduler, inputs, concurrency) => {
        const outputs = [];
        let pendingCount = 0;
        async function echoInput(input) {
          expect(++pendingCount).toBeLessThanOrEqual(concurrency);
          await scheduler.schedule(Promise.resolve());
          pendingCount--;
          return input;
        }
        async function collectOutputs() {
          for await (const output of mapConcurrently(
            inputs,
            concurrency,
            echoInput,
          )) {
            outputs.push(output);
          }
        }
        await scheduler.waitFor(collectOutputs());
        expect(outputs).toEqual(inputs);
      },
    ),
    {seed: 1, numRuns: 50},
  );
});

test('starts no call after the consumer stops', async () => {
  const resolvers = [];
  const outputs = mapConcurrently(
    [1, 2, 3, 4, 5],
    2,
    () => new Promise(resolve => resolvers.push(resolve)),
  );
  const firstOutput = outputs.next();
  resolvers[0]();
  await firstOutput;
  await outputs.return(undefined);
  resolvers.forEach(resolve => resolve());
  await new Promise(setImmediate);
  expect(resolvers).toHaveLength(3);
});

test('rejects with the error of a failed call', async () => {
  await expect(
    mapConcurrently([1, 2], 2, () =>
      Promise.reject(new Error('closed')),
    ).next(),
  ).rejects.toThrow('closed');
});
