import {formatTicketReference, HOUR_MS} from '@cartpenny/domain';
import {randomUUID} from 'node:crypto';
import {
  createTestApi,
  createTestCredit,
  createTestImage,
  createTestUser,
  createUploadForm,
  startTestServer,
  uploadTestImage,
  waitUntil,
} from '../../../../dev/testing';
import {requestTestPayout} from '../payouts/testing/requestTestPayout';
import {
  createTestTicket,
  createTicketBody,
  sendTestReply,
} from './testing/ticketFactories';

const NOT_FOUND = {status: 404};

let server, guest, agent;

beforeAll(async () => {
  server = await startTestServer();
  guest = createTestApi(server);
  agent = await createTestUser(server, {role: 'support'});
});
beforeEach(async () => {
  await server.database.deleteFrom('rateLimits').execute();
  await server.database.deleteFrom('tickets').execute();
});
afterAll(() => server.stop());

async function uploadGuestImage({request: {ticketToken}}) {
  const formData = createUploadForm(await createTestImage());
  return (await guest.media.uploadImage({formData, ticketToken})).key;
}

const canReadImage = (api, key, ticketToken?) =>
  api.media.getImage({params: {key}, ticketToken}).then(
    () => true,
    () => false,
  );

test.each([
  [9, false],
  [10, true],
  [2000, true],
  [2001, false],
])(
  'a message of %i characters between spaces is accepted: %s',
  async (length, isAccepted) => {
    const message = `  ${'x'.repeat(length)}\n`;
    const status = await createTestTicket(guest, {message}).then(
      () => 200,
      error => error.status,
    );
    expect(status).toBe(isAccepted ? 200 : 400);
  },
);

test('concurrent retries create one ticket and return one token', async () => {
  const body = createTicketBody();
  const responses = await Promise.all(
    [1, 2, 3].map(() => guest.tickets.createTicket({body})),
  );
  expect(responses).toEqual(Array(3).fill(responses[0]));
  expect(responses[0].ticket.messages).toHaveLength(1);
});

test("a known id does not yield another person's ticket or token", async () => {
  const user = await createTestUser(server);
  const [guestBody, userBody] = [createTicketBody(), createTicketBody()];
  await guest.tickets.createTicket({body: guestBody});
  await user.api.tickets.createTicket({body: userBody});
  for (const body of [
    {...guestBody, message: 'A different message'},
    userBody,
  ]) {
    await expect(guest.tickets.createTicket({body})).rejects.toMatchObject({
      code: 'ticket_id_reused',
    });
  }
});

test('a token opens only its own ticket and screenshot', async () => {
  const [ticket, otherTicket] = [
    await createTestTicket(guest),
    await createTestTicket(guest),
  ];
  const otherToken = otherTicket.request.ticketToken;
  const key = await uploadGuestImage(ticket);
  await guest.tickets.attachScreenshot({...ticket.request, body: {key}});

  expect(await canReadImage(guest, key, ticket.request.ticketToken)).toBe(true);
  expect(await canReadImage(agent.api, key)).toBe(true);
  expect(await canReadImage(guest, key, otherToken)).toBe(false);
  await expect(
    guest.tickets.getTicket({...ticket.request, ticketToken: otherToken}),
  ).rejects.toMatchObject(NOT_FOUND);
  for (const foreignKey of [key, await uploadTestImage(agent)]) {
    await expect(
      guest.tickets.attachScreenshot({
        ...otherTicket.request,
        body: {key: foreignKey},
      }),
    ).rejects.toMatchObject(NOT_FOUND);
  }
});

test('a claim moves the ticket and screenshot to the account and revokes the token', async () => {
  const ticket = await createTestTicket(guest);
  const {ticketToken} = ticket.request;
  const key = await uploadGuestImage(ticket);
  const [user, otherUser] = [
    await createTestUser(server),
    await createTestUser(server),
  ];
  for (const {api} of [user, user, otherUser]) {
    await api.tickets.claimTickets({body: {tokens: [ticketToken]}});
  }

  expect((await user.api.tickets.listTickets()).tickets).toMatchObject([
    {id: ticket.id},
  ]);
  expect((await otherUser.api.tickets.listTickets()).tickets).toEqual([]);
  expect(await canReadImage(user.api, key)).toBe(true);
  expect(await canReadImage(guest, key, ticketToken)).toBe(false);
  await expect(guest.tickets.getTicket(ticket.request)).rejects.toMatchObject(
    NOT_FOUND,
  );
});

test("a ticket links only to the user's own receipt and payout", async () => {
  const [user, otherUser] = [
    await createTestUser(server),
    await createTestUser(server),
  ];
  const receiptId = await createTestCredit(server, user, 700);
  const {id: payoutId} = await requestTestPayout(user, 600);
  for (const link of [{receiptId}, {payoutId}]) {
    await expect(createTestTicket(otherUser.api, link)).rejects.toMatchObject(
      NOT_FOUND,
    );
    await expect(createTestTicket(guest, link)).rejects.toMatchObject({
      status: 401,
    });
  }
  const {request} = await createTestTicket(user.api, {receiptId, payoutId});
  expect(await agent.api.tickets.getStaffTicket(request)).toMatchObject({
    receiptId,
    payout: {id: payoutId, amountCents: 600},
    account: {email: user.email},
  });
});

test("a guest's text is never mailed, and spellings of one address share a limit", async () => {
  const contactEmail = 'third.party@example.com';
  const ticket = await createTestTicket(guest, {
    contactEmail,
    message: 'Buy my advertised product',
  });
  for (const tag of ['a', 'b', 'c', 'd']) {
    await createTestTicket(guest, {
      contactEmail: `thirdparty+${tag}@example.com`,
    });
  }
  await expect(createTestTicket(guest, {contactEmail})).rejects.toMatchObject({
    status: 429,
  });
  await server.runJobs();
  expect(server.mailbox.listMessages(contactEmail)).toEqual([]);

  await sendTestReply(agent, ticket.id);
  await server.runJobs();
  const messages = server.mailbox.listMessages(contactEmail);
  expect(messages).toHaveLength(1);
  expect(JSON.stringify(messages)).not.toContain('advertised');
});

test('one IP address opens ten tickets an hour, and can still retry one', async () => {
  const bodies = Array.from({length: 10}, () => createTicketBody());
  await Promise.all(bodies.map(body => guest.tickets.createTicket({body})));
  await expect(createTestTicket(guest)).rejects.toMatchObject({status: 429});
  expect(await createTestTicket(guest, bodies[0])).toMatchObject({
    id: bodies[0].id,
  });
});

test('a repeated reply reaches the app, the feed and the mailbox once, as text, after an SMTP outage', async () => {
  const user = await createTestUser(server, {
    displayName: '<b>Dana</b>\r\nBcc: x@example.com',
  });
  const ticket = await createTestTicket(user.api);
  const message =
    '<a href="x">Fixed</a> & done\n\nBcc: x@example.com\n.\nThanks';
  const request = {...ticket.request, body: {id: randomUUID(), message}};
  await Promise.all([1, 2].map(() => agent.api.tickets.replyToTicket(request)));
  server.mailbox.isAvailable = false;
  await server.runJobs();
  server.mailbox.isAvailable = true;
  // runJobs can resolve while the failed job is still locked, and a locked job is not rescheduled.
  await waitUntil(async () => {
    await server.advanceClock(HOUR_MS);
    await server.runJobs();
    return server.mailbox.listMessages(ticket.contactEmail).length > 0;
  });

  expect(server.mailbox.listMessages(ticket.contactEmail)).toMatchObject([
    {text: expect.stringContaining(message)},
  ]);
  expect(server.mailbox.listMessages('x@example.com')).toEqual([]);
  expect(await user.api.tickets.getTicket(ticket.request)).toMatchObject({
    status: 'answered',
    messages: [{author: 'shopper'}, {author: 'support', text: message}],
  });
  expect(await user.api.notifications.readFeed({query: {}})).toMatchObject({
    messages: [{url: `cartpenny://tickets/${ticket.id}`}],
  });
});

test("staff actions are audited, and a shopper's message reopens a closed ticket once", async () => {
  const {id, request} = await createTestTicket(guest);
  await sendTestReply(agent, id);
  for (const status of ['closed', 'closed', 'open', 'closed']) {
    await agent.api.tickets.setTicketStatus({...request, body: {status}});
  }
  const messageRequest = {...request, body: {id: randomUUID(), message: 'Hi'}};
  await guest.tickets.addMessage(messageRequest);
  expect(await guest.tickets.addMessage(messageRequest)).toMatchObject({
    status: 'open',
    messages: [{}, {}, {text: 'Hi'}],
  });

  const entries = await server.database
    .selectFrom('auditEntries')
    .select(['action', 'staffUserId'])
    .where('subjectId', '=', id)
    .orderBy('id')
    .execute();
  expect(entries).toEqual(
    ['reply', 'close', 'reopen', 'close'].map(verb => ({
      action: `ticket.${verb}`,
      staffUserId: agent.id,
    })),
  );
});

test('the inbox filters by status and searches names, addresses, references and text', async () => {
  const user = await createTestUser(server, {displayName: 'Dana Reyes'});
  const first = await createTestTicket(user.api, {
    message: 'The Café offer didn’t pay 100%',
  });
  const second = await createTestTicket(guest, {
    contactEmail: 'sam@example.org',
  });
  const third = await createTestTicket(guest);
  await sendTestReply(agent, third.id, 'Refund issued');
  const findIds = async query =>
    (await agent.api.tickets.searchTickets({query})).tickets.map(({id}) => id);

  expect(await findIds({status: 'open'})).toEqual([first.id, second.id]);
  for (const [search, expectedIds] of [
    ["reyes CAFE didn't", [first.id]],
    ['%', [first.id]],
    ['Sam@Example.org', [second.id]],
    [formatTicketReference(second.id), [second.id]],
    ['refund', [third.id]],
    ['reyes refund', []],
  ]) {
    expect([search, await findIds({search})]).toEqual([search, expectedIds]);
  }
  expect(
    await agent.api.tickets.searchTickets({query: {status: 'closed'}}),
  ).toEqual({
    tickets: [],
    countByStatus: {open: 2, answered: 1, closed: 0},
  });
});

test('an agent can neither close nor answer over an unseen message, and can repeat a reply', async () => {
  const {request, revision} = await createTestTicket(guest);
  const {revision: latestRevision} = await guest.tickets.addMessage({
    ...request,
    body: {id: randomUUID(), message: 'Wait!'},
  });
  const replyId = randomUUID();
  const sendReply = seenRevision =>
    agent.api.tickets.replyToTicket({
      ...request,
      body: {id: replyId, message: 'Done', seenRevision},
    });
  const expectedError = {code: 'ticket_changed'};
  await expect(sendReply(revision)).rejects.toMatchObject(expectedError);
  await expect(
    agent.api.tickets.setTicketStatus({
      ...request,
      body: {status: 'closed', seenRevision: revision},
    }),
  ).rejects.toMatchObject(expectedError);
  expect(await guest.tickets.getTicket(request)).toMatchObject({
    status: 'open',
    messages: [{}, {}],
  });

  await sendReply(latestRevision);
  await sendReply(latestRevision);
  expect((await guest.tickets.getTicket(request)).messages).toHaveLength(3);
});

test("only the edit key amends a guest's ticket, once per text", async () => {
  const body = createTicketBody({editKey: randomUUID()});
  await guest.tickets.createTicket({body});
  const editedBody = {...body, message: 'A corrected message'};
  await expect(
    guest.tickets.createTicket({body: {...editedBody, editKey: randomUUID()}}),
  ).rejects.toMatchObject({code: 'ticket_id_reused'});
  const responses = await Promise.all(
    [1, 2].map(() => guest.tickets.createTicket({body: editedBody})),
  );
  for (const {ticket} of responses) {
    expect(ticket.messages).toMatchObject([
      {text: body.message},
      {text: editedBody.message},
    ]);
  }
});

test('a late report of an earlier reply does not make a later one unread', async () => {
  const {id, request} = await createTestTicket(guest);
  await sendTestReply(agent, id);
  await sendTestReply(agent, id);
  const [, firstReply, secondReply] = (await guest.tickets.getTicket(request))
    .messages;
  for (const replyId of [secondReply.id, firstReply.id, randomUUID()]) {
    expect(
      await guest.tickets.markReplyRead({...request, body: {replyId}}),
    ).toMatchObject({
      readReplyId: secondReply.id,
    });
  }
});
