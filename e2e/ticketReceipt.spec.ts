import {CLEARING_PERIOD_MS} from '@cartpenny/domain';
import {createTestOffer, createTestUser} from '../dev/testing';
import {submitTestReceipt} from '../server/src/modules/receipts/testing/submitTestReceipt';
import {decideTestReceipt} from '../server/src/modules/reviews/testing/decideTestReceipt';
import {
  checkScreen,
  expect,
  getButton,
  pressNotification,
  test,
} from './support';

test('a reviewer credits a rejected offer from its ticket once, and the shopper is notified', async ({
  server,
  openApp,
  openBackOffice,
}) => {
  const user = await createTestUser(server, {email: 'dana.reyes@example.com'});
  const page = await openApp({email: user.email});
  await page.evaluate(() =>
    window.cartpennyDevice.setPermission('notifications', 'granted'),
  );
  const receipt = await submitTestReceipt(server, user, {
    offers: [await createTestOffer(server)],
  });
  await decideTestReceipt(
    server,
    await createTestUser(server, {role: 'reviewer'}),
    receipt.id,
    {rejectReason: 'Too blurry'},
  );
  await pressNotification(page, `cartpenny://receipts/${receipt.id}`);
  await getButton(page, /^Get help/).click();
  await page
    .getByRole('textbox', {name: 'Message'})
    .fill('The yogurt is on the first line. Could you look again?');
  await getButton(page, 'Send ticket').click();
  await expect(getButton(page, 'View receipt')).toBeVisible();

  const inbox = await openBackOffice('reviewer');
  await inbox.getByRole('link', {name: 'Tickets'}).click();
  await inbox.getByRole('link', {name: /Dana Reyes/}).click();
  const reopenButton = getButton(inbox, 'Reopen and credit');
  await reopenButton.waitFor();
  await expect(inbox.getByRole('textbox', {name: 'Reply'})).toBeHidden();
  await checkScreen(inbox, 'inbox-receipt');
  await reopenButton.click();
  await getButton(inbox, 'Credit $1.50').click();
  await expect(inbox.getByRole('dialog')).toBeHidden();
  await expect(reopenButton).toBeHidden();
  const {tickets} = await user.api.tickets.listTickets();
  expect(await user.api.rewards.getBalance()).toMatchObject({
    pendingCents: 150,
  });
  expect(
    await server.database
      .selectFrom('auditEntries')
      .selectAll()
      .where('action', '=', 'receipt.reopen')
      .execute(),
  ).toMatchObject([
    {subjectId: receipt.id, details: {ticketId: tickets[0].id}},
  ]);

  await page.evaluate(() => window.cartpennyDevice.setForeground(false));
  await server.advanceClock(CLEARING_PERIOD_MS);
  await page.evaluate(() => window.cartpennyDevice.setForeground(true));
  await pressNotification(page, 'cartpenny://rewards');
  await expect(
    page.getByRole('tab', {name: 'Rewards', selected: true}),
  ).toBeVisible();
});
