import {createNetworkError, createTemporaryImage} from '../../dev/fakes/device';
import {
  createTestImage,
  createTestUser,
  startTestServer,
} from '../../dev/testing';
import {startTestApp} from '../../dev/testing/testApp';
import {sendTestReply} from '../../server/src/modules/tickets/testing/ticketFactories';
import {
  countTicketDrafts,
  getTicketDraftKey,
  TICKET_TASK_NAME,
} from './ticketStore';

const DRAFT_KEY = getTicketDraftKey({});
const TEXT = {contactEmail: 'sam@example.com', message: 'The scanner freezes.'};

let server, app;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  await server.database.deleteFrom('tickets').execute();
  await server.database.deleteFrom('rateLimits').execute();
  app = await startTestApp(server);
});
afterEach(() => app.stop());
afterAll(() => server.stop());

const getState = () => app.stores.tickets.getState();
const syncTickets = () => app.services.sync.runTask(TICKET_TASK_NAME);
const attachImage = async (bytes?) =>
  getState().setDraftScreenshot(
    DRAFT_KEY,
    createTemporaryImage(bytes ?? (await createTestImage())),
  );

function dropResponses(urlPattern) {
  app.device.http.interceptor = async (config, sendRequest) => {
    const response = await sendRequest();
    return urlPattern.test(config.url)
      ? Promise.reject(createNetworkError(config))
      : response;
  };
}

test('a lost response keeps the draft across a restart, and resending creates no duplicate', async () => {
  await attachImage();
  dropResponses(/^\/tickets$/);
  await expect(getState().sendTicket({}, TEXT)).rejects.toMatchObject({
    code: 'network_error',
  });
  await app.restart();
  expect(getState().draftsByKey[DRAFT_KEY]).toMatchObject(TEXT);
  await getState().sendTicket({}, TEXT);
  await syncTickets();

  dropResponses(/messages$/);
  await expect(
    getState().sendMessage(getState().tickets[0], 'Hello?'),
  ).rejects.toMatchObject({code: 'network_error'});
  await app.restart();
  await getState().sendMessage(getState().tickets[0], 'Hello?');

  expect(
    await server.database.selectFrom('tickets').selectAll().execute(),
  ).toHaveLength(1);
  expect(getState().tickets).toMatchObject([
    {
      attachmentKey: expect.any(String),
      messages: [{text: TEXT.message}, {text: 'Hello?'}],
    },
  ]);
  expect(getState().draftsByKey).toEqual({});
  expect(app.device.files.blobsByPath.size).toBe(0);
});

test("a guest's ticket, waiting screenshot and draft join the account and leave at sign-out", async () => {
  await attachImage();
  dropResponses(/^\/media$|claims$/);
  const ticketId = await getState().sendTicket({}, TEXT);
  await syncTickets();
  await attachImage();
  const user = await createTestUser(server);
  await app.signIn(user.email);
  await syncTickets();
  expect(await app.services.sync.countUnsentChanges()).toBe(1);

  app.device.http.interceptor = null;
  await syncTickets();
  expect((await user.api.tickets.listTickets()).tickets).toMatchObject([
    {id: ticketId, attachmentKey: expect.any(String)},
  ]);
  expect(getState().draftsByKey[DRAFT_KEY].screenshotPath).toContain(user.id);

  await app.stores.session.getState().signOut();
  expect([getState().tickets, getState().draftsByKey]).toEqual([[], {}]);
  expect(app.device.files.blobsByPath.size).toBe(0);
});

test('a refused screenshot leaves the ticket sent and can be replaced', async () => {
  await attachImage(Buffer.from('not an image'));
  const ticketId = await getState().sendTicket({}, TEXT);
  await syncTickets();
  expect(getState().tickets).toMatchObject([
    {screenshotErrorCode: 'unsupported_image'},
  ]);

  await getState().addScreenshot(
    ticketId,
    createTemporaryImage(await createTestImage()),
  );
  await syncTickets();
  expect(getState().tickets).toMatchObject([
    {screenshotErrorCode: null, attachmentKey: expect.any(String)},
  ]);
});

test('a ticket that the server has erased leaves no waiting screenshot on the device', async () => {
  await attachImage();
  dropResponses(/^\/media$/);
  await getState().sendTicket({}, TEXT);
  await syncTickets();
  expect(app.device.files.blobsByPath.size).toBe(1);

  await server.database.deleteFrom('tickets').execute();
  await syncTickets();
  expect(getState().tickets).toEqual([]);
  expect(app.device.files.blobsByPath.size).toBe(0);
});

test('a guest is notified of a reply once', async () => {
  const ticketId = await getState().sendTicket({}, TEXT);
  await sendTestReply(
    await createTestUser(server, {role: 'support'}),
    ticketId,
  );
  await syncTickets();
  await app.restart();
  await syncTickets();
  expect(app.device.notifications.shownMessages).toMatchObject([
    {url: `cartpenny://tickets/${ticketId}`},
  ]);

  await getState().markReplyRead(ticketId, getState().tickets[0].unreadReplyId);
  await app.restart();
  expect(getState().tickets).toMatchObject([
    {status: 'answered', unreadReplyId: null},
  ]);
});

async function sendWithLostResponse() {
  dropResponses(/^\/tickets$/);
  await expect(getState().sendTicket({}, TEXT)).rejects.toMatchObject({
    code: 'network_error',
  });
}

test.each([
  ['guest', null],
  ['user', 'editor@example.com'],
])(
  "a %s's ticket that is edited after a lost response stays one ticket",
  async (_sender, email) => {
    if (email) {
      await app.signIn(email);
    }
    await sendWithLostResponse();
    await app.restart();
    await syncTickets();
    const editedText = {
      contactEmail: 'sam@example.org',
      message: 'The scanner freezes in the dark.',
    };
    await getState().saveDraftText(DRAFT_KEY, editedText);
    await getState().sendTicket({}, editedText);

    expect(
      await server.database
        .selectFrom('tickets')
        .select('contactEmail')
        .execute(),
    ).toEqual([{contactEmail: editedText.contactEmail}]);
    expect(getState().tickets).toMatchObject([
      {messages: [{text: TEXT.message}, {text: editedText.message}]},
    ]);
  },
);

test('a draft can be sent after the session of its lost attempt has expired', async () => {
  await app.signIn('expired@example.com');
  await syncTickets();
  await sendWithLostResponse();
  await server.database.deleteFrom('sessions').execute();
  app.device.http.interceptor = null;
  const id = await getState().sendTicket({}, TEXT);
  expect(getState().tickets).toMatchObject([{id, token: expect.any(String)}]);
});

test('a draft counts toward the sign-out warning until it is emptied', async () => {
  await getState().saveDraftText(DRAFT_KEY, TEXT);
  expect(countTicketDrafts(getState())).toBe(1);
  await getState().saveDraftText(DRAFT_KEY, {message: ' '});
  expect(countTicketDrafts(getState())).toBe(0);
});

test('a read reply stays read after a new sign-in, and when another device read it', async () => {
  const user = await createTestUser(server);
  const agent = await createTestUser(server, {role: 'support'});
  await app.signIn(user.email);
  const ticketId = await getState().sendTicket({}, TEXT);
  const fetchUnreadReplyId = async () => {
    await syncTickets();
    return getState().tickets[0].unreadReplyId;
  };
  await sendTestReply(agent, ticketId);
  await getState().markReplyRead(ticketId, await fetchUnreadReplyId());
  await app.stores.session.getState().signOut();
  await app.signIn(user.email);
  expect(await fetchUnreadReplyId()).toBeNull();

  await sendTestReply(agent, ticketId);
  await user.api.tickets.markReplyRead({
    params: {ticketId},
    body: {replyId: await fetchUnreadReplyId()},
  });
  expect(await fetchUnreadReplyId()).toBeNull();
});
