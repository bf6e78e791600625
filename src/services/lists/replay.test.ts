import {MAX_OPERATION_BATCH_SIZE} from '@cartpenny/domain';
import {createNetworkError} from '../../../dev/fakes/device';
import {startTestServer} from '../../../dev/testing';
import {
  addTexts,
  createSharedList,
  createTexts,
  getTexts,
  startSignedInApp,
  stopApps,
  syncApps,
} from './testing/listApps';

const ITEM_TEXTS = createTexts('Item', MAX_OPERATION_BATCH_SIZE + 2);

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterEach(stopApps);
afterAll(() => server.stop());

/** Sends two batches, checks the stored list, and returns the item count of each response. */
async function replayTwoBatches(handleSecondRequest = (_app, _config) => {}) {
  const app = await startSignedInApp(server);
  const listId = await createSharedList([app]);
  const itemCounts = [];
  let requestCount = 0;
  app.device.http.interceptor = async (config, sendRequest) => {
    if (config.url !== '/lists/operations') {
      return sendRequest();
    }
    if (++requestCount === 2) {
      handleSecondRequest(app, config);
    }
    const response = await sendRequest();
    itemCounts.push(JSON.parse(response.data).changes[0].items.length);
    return response;
  };
  await addTexts(app, listId, ITEM_TEXTS);
  await syncApps(app);
  expect(await app.services.outbox.countEntries()).toEqual({
    waitingCount: 0,
    refusedCount: 0,
  });
  app.device.network.setConnected(false);
  await app.restart();
  expect(getTexts(app, listId)).toEqual(ITEM_TEXTS);
  return itemCounts;
}

test('a long queue is sent in full batches, and each response has only the items of its batch', async () => {
  expect(await replayTwoBatches()).toEqual([MAX_OPERATION_BATCH_SIZE, 2]);
});

test('an acknowledged batch is saved although the next request fails', async () => {
  const itemCounts = await replayTwoBatches((_app, config) => {
    throw createNetworkError(config);
  });
  expect(itemCounts).toEqual([MAX_OPERATION_BATCH_SIZE, 2]);
});

test('a batch whose response cannot be saved is sent again', async () => {
  const itemCounts = await replayTwoBatches(({device: {sql}}) => {
    const {executeStatement} = sql;
    sql.executeStatement = (text, parameters) => {
      if (!text.includes('INTO list_items')) {
        return executeStatement(text, parameters);
      }
      sql.executeStatement = executeStatement;
      return Promise.reject(new Error('disk is full'));
    };
  });
  expect(itemCounts).toEqual([MAX_OPERATION_BATCH_SIZE, 2, 2]);
});
