import {randomUUID} from 'node:crypto';
import {createTestUser} from '../dev/testing';
import {createPopulatedAccount} from '../server/src/modules/accounts/testing/createPopulatedAccount';
import {setStaffRole} from '../server/src/modules/auth';
import {createTestTicket} from '../server/src/modules/tickets/testing/ticketFactories';
import {
  checkScreen,
  expect,
  getButton,
  getText,
  goBack,
  openTab,
  signIn,
  test,
} from './support';

/** Makes the back office refetch now instead of at its next interval. */
const refocusTab = page =>
  page.evaluate(() => window.dispatchEvent(new Event('visibilitychange')));

test("Sign out everywhere closes another phone's open History, and its guest activity joins only by consent", async ({
  server,
  openApp,
}) => {
  const {user} = await createPopulatedAccount(server, 'zephyrine');
  const page = await openApp({email: user.email});
  await openTab(page, 'Scan');
  await getButton(page, 'History').click();
  await getText(page, 'zephyrine scan').first().waitFor();

  await user.api.auth.signOutEverywhere();
  await expect(getText(page, 'signed out on all devices')).toBeVisible();
  await expect(page.locator('body')).not.toContainText(/zephyrine/i);
  await checkScreen(page, 'more-revoked');

  await getButton(page, /^Support/).click();
  await getButton(page, 'New ticket').click();
  await page
    .getByRole('textbox', {name: 'Message'})
    .fill('Why am I signed out?');
  await goBack(page);
  await goBack(page);
  await signIn(page, server, user.email);
  await checkScreen(page, 'sign-in-guest-data');
  await getButton(page, 'Add').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, /^Support/).click();
  await goBack(page);
  await getButton(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('1 message to support');
});

test('an open inbox refuses to close over an unseen message, and drops a deleted ticket and a revoked role', async ({
  server,
  openBackOffice,
}) => {
  const user = await createTestUser(server, {displayName: 'Dana Reyes'});
  const {request} = await createTestTicket(user.api);
  await createTestTicket(
    (await createTestUser(server, {displayName: 'Sam Ortiz'})).api,
  );
  const page = await openBackOffice('support');
  await page.getByRole('link', {name: /Dana Reyes/}).click();
  await page.route('**/status', async route => {
    await user.api.tickets.addMessage({
      ...request,
      body: {id: randomUUID(), message: 'Still missing!'},
    });
    await route.continue();
  });
  await getButton(page, 'Close ticket').click();
  await expect(page.getByText('This ticket has just changed')).toBeVisible();
  await expect(page.getByRole('log')).toContainText('Still missing!');
  await expect(getButton(page, 'Open (2)')).toBeVisible();

  await user.api.accounts.deleteAccount();
  await refocusTab(page);
  await expect(page.getByText('has been deleted')).toBeVisible();
  await expect(page.locator('body')).not.toContainText(/Dana|Still missing/);
  await checkScreen(page, 'inbox-deleted');

  await page.getByRole('link', {name: /Sam Ortiz/}).click();
  await page.getByRole('log').waitFor();
  await setStaffRole(server.context, 'support@example.com', 'support', false);
  await refocusTab(page);
  await expect(page.getByText('no staff role')).toBeVisible();
  await expect(page.locator('body')).not.toContainText(
    /Sam Ortiz|reach the server/,
  );
});
