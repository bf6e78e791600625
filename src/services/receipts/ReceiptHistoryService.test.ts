import {createTestUser, startTestServer, waitUntil} from '../../../dev/testing';
import {startTestApp} from '../../../dev/testing/testApp';
import {
  createTestLine,
  submitTestReceipt,
} from '../../../server/src/modules/receipts/testing/submitTestReceipt';

let server, apps;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(async () => {
  await Promise.all(apps.map(app => app.stop()));
  await server.stop();
});

test("a correction and a deletion reach the shopper's other phone, where deleting again succeeds", async () => {
  const user = await createTestUser(server);
  const receipt = await submitTestReceipt(server, user, {
    totalCents: 542_000,
    extraction: {lines: [createTestLine()]},
  });
  apps = [
    await startTestApp(server, {email: user.email}),
    await startTestApp(server, {email: user.email}),
  ];
  const [history, otherHistory] = apps.map(app => app.services.receiptHistory);
  const [getState, getOtherState] = apps.map(
    app => app.stores.receipts.getState,
  );
  await otherHistory.refreshReceipt(receipt.id);

  await history.correctReceipt(receipt.id, {...receipt, totalCents: 5420});
  await waitUntil(() => getState().spendingMonths?.[0].totalCents === 5420);
  await apps[1].services.sync.runAllTasks();
  expect(getOtherState()).toMatchObject({
    receiptList: {receipts: [{totalCents: 5420}]},
    spendingMonths: [{totalCents: 5420}],
    purchasedLines: [{unitCents: 499}],
  });

  await apps[0].services.media.getImageUri(receipt.imageKeys[0]);
  expect(apps[0].device.files.blobsByPath.size).toBe(1);
  await history.deleteReceipt(receipt.id);
  expect(apps[0].device.files.blobsByPath.size).toBe(0);
  await expect(otherHistory.refreshReceipt(receipt.id)).rejects.toMatchObject({
    code: 'not_found',
  });
  expect(getOtherState().receiptsById).toEqual({});
  await otherHistory.deleteReceipt(receipt.id);
  await waitUntil(() =>
    [getState(), getOtherState()].every(
      ({receiptList, spendingMonths, purchasedLines}) =>
        receiptList.receipts.length +
          spendingMonths.length +
          purchasedLines.length ===
        0,
    ),
  );
});
