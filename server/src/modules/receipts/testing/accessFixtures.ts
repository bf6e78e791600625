import {createUploadForm} from '../../../../../dev/testing';
import type {AccessFixtures} from '../../../http/testing/accessFixture';
import {submitTestReceipt} from './submitTestReceipt';

const createReceiptInput: AccessFixtures[string] = async (server, owner) => ({
  params: {receiptId: (await submitTestReceipt(server, owner)).id},
});

export const accessFixtures: AccessFixtures = {
  async getDocument(_server, owner) {
    const {id} = await owner.api.receipts.uploadDocument({
      formData: createUploadForm('Total $4.99'),
    });
    return {params: {documentId: id}, query: {}};
  },
  getReceipt: createReceiptInput,
  claimMissedOffers: createReceiptInput,
  withdrawReceipt: createReceiptInput,
  deleteReceipt: createReceiptInput,
  async correctReceipt(server, owner) {
    const receipt = await submitTestReceipt(server, owner);
    return {params: {receiptId: receipt.id}, body: receipt};
  },
};
