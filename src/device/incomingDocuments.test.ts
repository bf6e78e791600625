import {
  createFakeDevice,
  createTemporaryDocument,
} from '../../dev/fakes/device';
import {waitForMacrotask} from '../utils/waitForMacrotask';

const ORDER = createTemporaryDocument('%PDF-1.7', 'Order.PDF');

test('a document that precedes the first subscriber is delivered once', async () => {
  const {incomingDocuments} = createFakeDevice();
  const listener = jest.fn();
  incomingDocuments.receiveDocuments([ORDER]);
  for (let mountIndex = 0; mountIndex < 2; mountIndex++) {
    const unsubscribe = incomingDocuments.subscribe(listener);
    await waitForMacrotask();
    unsubscribe();
  }
  expect(listener.mock.calls).toEqual([
    [[{...ORDER, mimeType: 'application/pdf', byteSize: 8}]],
  ]);
});

test('a document that is taken while its subscriber leaves waits for the next one', async () => {
  const {incomingDocuments} = createFakeDevice();
  const [firstListener, secondListener] = [jest.fn(), jest.fn()];
  const unsubscribe = incomingDocuments.subscribe(firstListener);
  incomingDocuments.receiveDocuments([ORDER]);
  unsubscribe();
  await waitForMacrotask();
  incomingDocuments.subscribe(secondListener);
  await waitForMacrotask();
  expect(firstListener).not.toHaveBeenCalled();
  expect(secondListener.mock.calls).toEqual([[[ORDER]]]);
});
