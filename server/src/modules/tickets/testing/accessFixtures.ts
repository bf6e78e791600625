import {randomUUID} from 'node:crypto';
import {uploadTestImage} from '../../../../../dev/testing';
import type {AccessFixtures} from '../../../http/testing/accessFixture';
import {createTestTicket} from './ticketFactories';

const createTicketRequest: AccessFixtures[string] = async (_server, owner) =>
  (await createTestTicket(owner.api)).request;

export const accessFixtures: AccessFixtures = {
  getTicket: createTicketRequest,
  addMessage: async (server, owner) => ({
    ...(await createTicketRequest(server, owner)),
    body: {id: randomUUID(), message: 'Any news?'},
  }),
  markReplyRead: async (server, owner) => ({
    ...(await createTicketRequest(server, owner)),
    body: {replyId: randomUUID()},
  }),
  attachScreenshot: async (server, owner) => ({
    ...(await createTicketRequest(server, owner)),
    body: {key: await uploadTestImage(owner)},
  }),
};
