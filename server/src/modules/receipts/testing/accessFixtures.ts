import type {AccessFixtures} from '../../../http/testing/accessFixture';
import {submitTestReceipt} from './submitTestReceipt';

export const accessFixtures: AccessFixtures = {
  getReceipt: async (server, owner) => ({
    params: {receiptId: (await submitTestReceipt(server, owner)).id},
  }),
};
