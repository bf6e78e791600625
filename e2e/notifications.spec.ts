import {
  createTestCredit,
  createTestOffer,
  createTestUser,
} from '../dev/testing';
import {requestTestPayout} from '../server/src/modules/payouts/testing/requestTestPayout';
import {
  createTestTicket,
  sendTestReply,
} from '../server/src/modules/tickets/testing/ticketFactories';
import {
  checkScreen,
  expect,
  getButton,
  getText,
  openTab,
  pressNotification,
  test,
} from './support';

const getDeviceState = page =>
  page.evaluate(() => window.cartpennyDevice.getState());
const getPermission = async page =>
  (await getDeviceState(page)).permissions.notifications;

test('the first activation asks for permission, and each notification shows once and opens its screen', async ({
  server,
  openApp,
}) => {
  const offer = await createTestOffer(server);
  const user = await createTestUser(server);
  const admin = await createTestUser(server, {role: 'admin'});
  const page = await openApp({email: user.email});
  await openTab(page, 'Offers');
  expect(await getPermission(page)).toBe('requestable');
  await getButton(page, `Activate ${offer.title}`).click();
  await expect.poll(() => getPermission(page)).toBe('granted');

  const showAt = await page.waitForFunction(
    () => window.cartpennyDevice.getState().scheduledNotifications[0]?.showAt,
  );
  await page.evaluate(
    instant =>
      window.cartpennyDevice.setClockOffset(Date.parse(instant) - Date.now()),
    showAt,
  );
  await pressNotification(page, 'Your $1.50 offer expires tomorrow');
  await expect(getText(page, offer.terms)).toBeVisible();

  const ticket = await createTestTicket(user.api);
  await sendTestReply(admin, ticket.id, 'It clears tomorrow.');
  await pressNotification(page, 'Support replied');
  await expect(getText(page, 'It clears tomorrow.')).toBeVisible();

  await createTestCredit(server, user, 600);
  for (const [outcome, amountCents, title] of [
    ['refuse', 600, 'Cash out failed'],
    ['success', 500, 'Cash out sent'],
  ]) {
    server.payPal.outcome = outcome;
    await requestTestPayout(user, amountCents);
    await pressNotification(page, title);
    await expect(
      getText(page, `$${amountCents / 100}.00`).first(),
    ).toBeVisible();
  }
  const {events} = await getDeviceState(page);
  expect(events.filter(({type}) => type === 'notificationShown')).toHaveLength(
    4,
  );
});

test('a background fetch shows a support reply only while that kind is switched on', async ({
  server,
  openApp,
}) => {
  const user = await createTestUser(server);
  const agent = await createTestUser(server, {role: 'support'});
  const page = await openApp({email: user.email});
  await openTab(page, 'More');
  await getButton(page, /^Settings/).click();
  await getButton(page, 'Allow').click();
  const supportSwitch = page.getByRole('switch', {name: 'Support replies'});
  const ticket = await createTestTicket(user.api);

  async function fetchReplyInBackground(reply) {
    await page.evaluate(() => window.cartpennyDevice.setForeground(false));
    await sendTestReply(agent, ticket.id, reply);
    await page.evaluate(() => window.cartpennyDevice.runBackgroundFetch());
    const {displayedNotifications} = await getDeviceState(page);
    await page.evaluate(() => window.cartpennyDevice.setForeground(true));
    return displayedNotifications;
  }

  await supportSwitch.uncheck();
  await checkScreen(page, 'settings-notification-kinds');
  expect(await fetchReplyInBackground('We are checking.')).toEqual([]);
  await supportSwitch.check();
  expect(await fetchReplyInBackground('It clears tomorrow.')).toHaveLength(1);
});
