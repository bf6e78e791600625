import {runInSlices} from './runInSlices';

test('other tasks run between slices, and an abort stops the remaining steps', async () => {
  const controller = new AbortController();
  const events = [];
  function* recordSteps() {
    for (const name of ['first', 'second', 'third']) {
      events.push(name);
      setTimeout(() =>
        name === 'first' ? events.push('timer') : controller.abort(),
      );
      yield;
    }
    return 'result';
  }
  expect(
    await runInSlices(recordSteps(), {sliceMs: 0, signal: controller.signal}),
  ).toBeUndefined();
  expect(events).toEqual(['first', 'timer', 'second']);
  expect(await runInSlices(recordSteps())).toBe('result');
});
