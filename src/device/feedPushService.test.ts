import {createFakeDevice} from '../../dev/fakes/device';
import {createFeedPushService} from './feedPushService';

const message = {
  id: '1',
  title: 'Approved',
  body: '$1.50',
  url: 'cartpenny://rewards',
};

function registerFeed() {
  const {network, lifecycle} = createFakeDevice();
  const push = createFeedPushService(network, lifecycle);
  const reads = [];
  const listener = jest.fn();
  push.onMessage(listener);
  const unregister = push.register({
    readMessages: signal =>
      new Promise((resolve, reject) => reads.push({signal, resolve, reject})),
  });
  return {network, lifecycle, reads, listener, unregister};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('delivers messages and reads again', async () => {
  const {reads, listener} = registerFeed();
  reads[0].resolve([message]);
  await jest.advanceTimersByTimeAsync(0);
  expect(listener.mock.calls).toEqual([[message]]);
  expect(reads).toHaveLength(2);
});

test('reads only while in the foreground and connected', () => {
  const {network, lifecycle, reads} = registerFeed();
  lifecycle.setForeground(false);
  expect(reads[0].signal.aborted).toBe(true);
  network.setConnected(false);
  lifecycle.setForeground(true);
  expect(reads).toHaveLength(1);
  network.setConnected(true);
  expect(reads).toHaveLength(2);
});

test('doubles the retry delay after each failure', async () => {
  const {reads} = registerFeed();
  for (const [index, delayMs] of [1000, 2000, 4000].entries()) {
    reads[index].reject(new Error('unreachable'));
    await jest.advanceTimersByTimeAsync(delayMs - 1);
    expect(reads).toHaveLength(index + 1);
    await jest.advanceTimersByTimeAsync(1);
  }
  expect(reads).toHaveLength(4);
});

test('drops a response that arrives after unregistering', async () => {
  const {reads, listener, unregister} = registerFeed();
  unregister();
  reads[0].resolve([message]);
  await jest.advanceTimersByTimeAsync(0);
  expect(listener).not.toHaveBeenCalled();
  expect(reads).toHaveLength(1);
});
