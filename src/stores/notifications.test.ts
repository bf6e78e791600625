import {HOUR_MS} from '@cartpenny/domain';
import {
  createTestOffer,
  createTestUser,
  startTestServer,
  waitUntil,
} from '../../dev/testing';
import {startTestApp} from '../../dev/testing/testApp';
import {
  createTestTicket,
  sendTestReply,
} from '../../server/src/modules/tickets/testing/ticketFactories';
import {waitForMacrotask} from '../utils/waitForMacrotask';
import {
  setNotificationKindEnabled,
  setNotificationsEnabled,
} from './notifications';

let server, agent, user, app;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  agent = await createTestUser(server, {role: 'support'});
  user = await createTestUser(server);
  app = await startTestApp(server, {email: user.email});
});
afterEach(() => app.stop());
afterAll(() => server.stop());

const listShownUrls = () =>
  app.device.notifications.shownMessages.map(({url}) => url);
const setEnabled = areEnabled =>
  setNotificationsEnabled(
    {services: app.services, settings: app.stores.settings},
    areEnabled,
  );

async function answerNewTicket() {
  const {id} = await createTestTicket(user.api);
  await sendTestReply(agent, id);
  return `cartpenny://tickets/${id}`;
}

async function deliverNewReply() {
  const url = await answerNewTicket();
  await app.device.push.pollFeed();
  await waitForMacrotask();
  return url;
}

async function activateNewOffer() {
  const offer = await createTestOffer(server);
  await app.stores.offers.getState().activateOffers([offer]);
  await app.services.sync.runAllTasks();
  return offer;
}

test('a message shows once across a restart and a new sign-in, and starts a sync', async () => {
  app.device.permissions.setStatus('notifications', 'granted');
  await app.services.sync.runAllTasks();
  const expectedUrls = [await deliverNewReply()];
  await waitUntil(
    () => app.stores.tickets.getState().tickets[0]?.unreadReplyId,
  );
  await app.restart();
  expectedUrls.push(await deliverNewReply());

  await app.stores.session.getState().signOut();
  expect(app.device.push.isRegistered).toBe(false);
  await answerNewTicket();
  await app.signIn(user.email);
  expectedUrls.push(await deliverNewReply());
  expect(listShownUrls()).toEqual(expectedUrls);
});

test('the setting suppresses messages and reminders, and restores only the reminders', async () => {
  await activateNewOffer();
  await setEnabled(false);
  expect(app.device.notifications.scheduledMessages).toEqual([]);
  await deliverNewReply();

  await setEnabled(true);
  const expectedUrl = await deliverNewReply();
  expect(listShownUrls()).toEqual([expectedUrl]);
  expect(app.device.notifications.scheduledMessages).toHaveLength(1);
});

test('permission is requested at the first activation, and not again after a dismissal', async () => {
  app.device.permissions.setPromptResult('notifications', 'requestable');
  await app.services.sync.runAllTasks();
  expect(app.device.permissions.requestedNames).toEqual([]);
  await activateNewOffer();
  await app.restart();
  await activateNewOffer();
  expect(app.device.permissions.requestedNames).toEqual(['notifications']);
});

test("another user's sign-in after a session expiry cancels the reminders and empties the tray", async () => {
  await activateNewOffer();
  await deliverNewReply();
  const [{id}] = app.device.notifications.shownMessages;
  await server.database.deleteFrom('sessions').execute();
  await app.services.sync.runAllTasks();
  expect(app.device.push.isRegistered).toBe(false);
  expect(app.device.notifications.scheduledMessages).toHaveLength(1);

  await app.signIn('other@example.com');
  await app.services.sync.runAllTasks();
  expect(app.device.notifications.scheduledMessages).toEqual([]);
  expect(() => app.device.notifications.pressNotification(id)).toThrow(
    'No notification',
  );
});

test.each([
  ['an activation', activateNewOffer],
  ['an open ticket', () => createTestTicket(user.api)],
])(
  'a second phone asks for permission once when the account has %s',
  async (_subject, createSubject) => {
    await createSubject();
    app.stop();
    app = await startTestApp(server, {email: user.email});
    await app.services.sync.runAllTasks();
    expect(app.device.permissions.requestedNames).toEqual(['notifications']);
  },
);

test("a phone's first message asks for permission and then shows", async () => {
  await app.services.sync.runAllTasks();
  const expectedUrl = await deliverNewReply();
  expect(listShownUrls()).toEqual([expectedUrl]);
});

test('US reminders stop in Canada and resume in the US', async () => {
  await activateNewOffer();
  for (const [region, expectedCount] of [
    ['CA', 0],
    ['US', 1],
  ]) {
    expect(app.device.notifications.scheduledMessages).not.toHaveLength(
      expectedCount,
    );
    await app.stores.session.getState().changeRegion(region);
    await waitUntil(
      () => app.device.notifications.scheduledMessages.length === expectedCount,
    );
  }
});

test('an expiry reminder shows once', async () => {
  const offer = await activateNewOffer();
  await server.setTime(app.device.notifications.scheduledMessages[0].showAt);
  for (let launchIndex = 0; launchIndex < 2; launchIndex++) {
    await server.advanceClock(HOUR_MS);
    await app.restart();
    await app.services.sync.runAllTasks();
    app.device.notifications.showDueNotifications();
  }
  expect(listShownUrls()).toEqual([`cartpenny://offers/${offer.id}`]);
});

test('switching offer reminders off cancels them across a restart, and leaves other kinds on', async () => {
  await activateNewOffer();
  expect(app.device.notifications.scheduledMessages).toHaveLength(1);
  await setNotificationKindEnabled(
    {services: app.services, settings: app.stores.settings},
    'offers',
    false,
  );
  await app.restart();
  await app.services.sync.runAllTasks();
  expect(app.device.notifications.scheduledMessages).toEqual([]);
  const expectedUrl = await deliverNewReply();
  expect(listShownUrls()).toEqual([expectedUrl]);
});
