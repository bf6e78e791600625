import {randomUUID} from 'node:crypto';
import {
  createTestApi,
  createTestCredit,
  createTestImage,
  createTestOffer,
  createTestUser,
  createUploadForm,
  uploadTestImage,
  type TestServer,
  type TestUser,
} from '../../../../../dev/testing';
import {createCreditEntry} from '../../ledger/testing/createCreditEntry';
import {
  createAddEdit,
  createTestList,
  sendEdits,
} from '../../lists/testing/listFactories';
import {requestTestPayout} from '../../payouts/testing/requestTestPayout';
import {
  createTestLine,
  submitTestReceipt,
} from '../../receipts/testing/submitTestReceipt';
import {createPreferenceEdit} from '../../preferences/testing/createPreferenceEdit';
import {decideTestReceipt} from '../../reviews/testing/decideTestReceipt';
import {
  createTestTicket,
  sendTestReply,
} from '../../tickets/testing/ticketFactories';

function createFavoriteScan(server: TestServer, user: TestUser, text: string) {
  const scannedAt = server.clock.now().toISOString();
  const scan = {
    id: randomUUID(),
    escapedValue: text,
    format: 'qr' as const,
    linkVerdict: null,
    isFavorite: true,
    favoriteChangedAt: scannedAt,
    scannedAt,
  };
  return user.api.scans.applyOperations({
    body: {operations: [{id: randomUUID(), type: 'create', scan}]},
  });
}

/** Creates an account that has used every feature. Its address, name and texts all contain `marker`. */
export async function createPopulatedAccount(
  server: TestServer,
  marker: string,
) {
  const user = await createTestUser(server, {
    email: `${marker}@example.com`,
    displayName: `${marker} name`,
  });
  await (await createTestUser(server, {email: user.email})).api.auth.signOut();
  const member = await createTestUser(server);
  const admin = await createTestUser(server, {role: 'admin'});

  const listId = await createTestList(user, {
    name: `${marker} list`,
    itemTexts: [`${marker} item`],
    members: [member],
  });
  await user.api.lists.createInvite({params: {listId}});
  const joinedListId = await createTestList(member, {members: [user]});
  await sendEdits(user, joinedListId, [createAddEdit('Milk')]);
  const formerListId = await createTestList(member, {members: [user]});
  await sendEdits(user, formerListId, [createAddEdit('Eggs')]);
  await user.api.lists.removeMember({
    params: {listId: formerListId, userId: user.id},
  });
  await createFavoriteScan(server, user, `${marker} scan`);
  await user.api.preferences.applyOperations({
    body: {operations: [createPreferenceEdit()]},
  });

  await createTestCredit(server, user, 1200);
  await createTestCredit(server, user, 150, 'pending');
  const receipt = await submitTestReceipt(server, user, {
    offers: [await createTestOffer(server)],
    extraction: {lines: [createTestLine({description: `${marker} purchase`})]},
  });
  await decideTestReceipt(server, admin, receipt.id, {
    rejectReason: `${marker} reason`,
  });
  await uploadTestImage(user);
  const payout = await requestTestPayout(user, 500, {
    destination: `${marker}.paypal@example.com`,
  });
  await user.api.payouts.linkAccount({
    body: {method: 'paypal', destination: user.email},
  });
  await admin.api.corrections.reverseCredit({
    params: {entryId: await createCreditEntry(server, user, 100)},
    body: {reason: `${marker} correction`},
  });

  for (const [api, link] of [
    [user.api, {receiptId: receipt.id, payoutId: payout.id}],
    [createTestApi(server), {}],
  ] as const) {
    const {id, request} = await createTestTicket(api, {
      ...link,
      contactEmail: user.email,
      message: `${marker} question`,
    });
    const {key} = await api.media.uploadImage({
      formData: createUploadForm(await createTestImage()),
      ticketToken: request.ticketToken,
    });
    await api.tickets.attachScreenshot({...request, body: {key}});
    await sendTestReply(admin, id, `${marker} answer`);
  }
  await admin.api.shoppers.addNote({
    params: {shopperId: user.id},
    body: {id: randomUUID(), text: `${marker} note`},
  });
  await user.api.auth.requestCode({body: {email: user.email}});
  return {user, member, payout};
}
