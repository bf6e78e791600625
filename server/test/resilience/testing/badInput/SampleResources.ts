import {getCalendarDate} from '@cartpenny/domain';
import {randomUUID} from 'node:crypto';
import {
  createTestCredit,
  createTestOffer,
  createTestRetailer,
  uploadTestImage,
  type TestServer,
  type TestUser,
} from '../../../../../dev/testing';
import {
  createAddEdit,
  createTestList,
  sendEdits,
} from '../../../../src/modules/lists/testing/listFactories';
import {insertMedia} from '../../../../src/modules/media/mediaRepository';
import {updatePayout} from '../../../../src/modules/payouts/payoutRepository';
import {requestTestPayout} from '../../../../src/modules/payouts/testing/requestTestPayout';
import {
  finishTestExtraction,
  submitTestReceipt,
} from '../../../../src/modules/receipts/testing/submitTestReceipt';
import {createScanOperation} from '../../../../src/modules/scans/testing/createScanOperation';
import {createTestTicket} from '../../../../src/modules/tickets/testing/ticketFactories';

function memoizeResult<Result>(createResult: () => Result): () => Result {
  let result: Result | undefined;
  return () => (result ??= createResult());
}

/** Real resources of one shopper, each created on first use. */
export class SampleResources {
  constructor(
    readonly server: TestServer,
    readonly shopper: TestUser,
    readonly admin: TestUser,
  ) {}

  /** Writes a media row with no file, which is much quicker than an upload. */
  insertImage = async ({id: userId}: TestUser) => {
    const key = randomUUID();
    await insertMedia(this.server.database, {
      key,
      userId,
      ticketId: null,
      contentHash: key,
      width: 120,
      height: 160,
      createdAt: this.server.clock.now(),
    });
    return key;
  };

  getToday = () => getCalendarDate(this.server.clock.now(), 'UTC');

  /** One retailer serves a shopper's samples, because handlers read all retailers, or all offers of one. */
  getRetailerId = memoizeResult(async () => {
    const name = `Market ${this.shopper.id}`;
    const retailer = await this.server.database
      .selectFrom('retailers')
      .select('id')
      .where('name', '=', name)
      .executeTakeFirst();
    return (retailer ?? (await createTestRetailer(this.server, {name}))).id;
  });

  getOffer = memoizeResult(async () =>
    createTestOffer(this.server, {retailerIds: [await this.getRetailerId()]}),
  );

  /** The image already has an OCR result, so that using it enqueues no OCR job. */
  getImageKey = memoizeResult(async () => {
    const key = await this.insertImage(this.shopper);
    await finishTestExtraction(this.server, this.shopper, [key], {});
    return key;
  });

  getExportedImage = memoizeResult(async () => {
    const key = await uploadTestImage(this.shopper);
    const {records} = await this.shopper.api.accounts.exportAccount();
    const {url} = (records.media as {key: string; url: string}[]).find(
      image => image.key === key,
    )!;
    return {key, signature: new URL(url).searchParams.get('signature')!};
  });

  getReceipt = memoizeResult(async () =>
    submitTestReceipt(this.server, this.shopper, {
      offers: [await this.getOffer()],
      imageKeys: [await this.insertImage(this.shopper)],
    }),
  );

  /** The payout is unclaimed and needs staff, so that it can be canceled or settled. */
  getPayoutId = memoizeResult(async () => {
    await createTestCredit(this.server, this.shopper, 500);
    const {id} = await requestTestPayout(this.shopper, 500);
    await updatePayout(this.server.database, id, {
      providerStatus: 'UNCLAIMED',
      needsStaff: true,
      nextAttemptAt: null,
    });
    return id;
  });

  getList = memoizeResult(async () => {
    const listId = await createTestList(this.shopper, {members: [this.admin]});
    const edit = createAddEdit('Milk');
    await sendEdits(this.shopper, listId, [edit]);
    return {listId, itemId: edit.itemId};
  });

  getInviteToken = memoizeResult(async () => {
    const params = {listId: await createTestList(this.admin)};
    return (await this.admin.api.lists.createInvite({params})).token;
  });

  getScanId = memoizeResult(async () => {
    const operation = createScanOperation();
    await this.shopper.api.scans.applyOperations({
      body: {operations: [operation]},
    });
    return operation.scan.id;
  });

  getTicketId = memoizeResult(
    async () => (await createTestTicket(this.shopper.api)).id,
  );
}
