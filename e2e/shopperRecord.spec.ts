import {
  createTestCredit,
  createTestOffer,
  createTestUser,
} from '../dev/testing';
import {checkLedgerInvariants} from '../server/src/modules/ledger';
import {requestTestPayout} from '../server/src/modules/payouts/testing/requestTestPayout';
import {submitTestReceipt} from '../server/src/modules/receipts/testing/submitTestReceipt';
import {createTestTicket} from '../server/src/modules/tickets/testing/ticketFactories';
import {waitForSentPayout} from '../server/test/resilience/testing/waitForSentPayout';
import {
  checkScreen,
  expect,
  getButton,
  getText,
  goBack,
  openTab,
  selectSection,
  test,
} from './support';
import {submitCashOut} from './support/rewardActions';

test('acceptance 15: a second account is held for a shared destination, investigated, reversed and suspended', async ({
  server,
  openApp,
  openBackOffice,
}) => {
  const owner = await createTestUser(server, {email: 'dana.reyes@example.com'});
  await createTestCredit(server, owner, 1250);
  await waitForSentPayout(owner, await requestTestPayout(owner, 1250));
  const user = await createTestUser(server, {
    email: 'dana.reyes+2@example.com',
  });
  await createTestCredit(server, user, 725);
  const app = await openApp({email: user.email});
  await openTab(app, 'Rewards');
  await submitCashOut(app, owner.email);
  await expect(
    app.getByRole('heading', {name: 'On hold', exact: true}),
  ).toBeVisible();
  await goBack(app);

  const page = await openBackOffice('admin');
  const getSection = name => page.getByRole('region', {name});
  await selectSection(page, 'Payouts');
  await page
    .getByRole('row', {name: /Destination used by another account/})
    .getByRole('link', {name: user.email})
    .click();
  await expect(getSection('Related accounts')).toContainText(
    `${owner.email}Same payout destination and mailbox`,
  );
  await page.getByLabel('New note').fill('Second account of one person.');
  await getButton(page, 'Add note').press('Enter');
  await expect(page.getByRole('article')).toContainText(
    'Second account of one person.',
  );

  await getButton(page, /^Reverse \$7\.25 for/).press('Enter');
  await expect(page.getByRole('dialog')).toContainText('will owe $7.25');
  await page.keyboard.insertText(
    'This offer was claimed from another account.',
  );
  await checkScreen(page, 'backoffice-shopper-reversal');
  await page.keyboard.press('Enter');
  await expect(getSection('Owed')).toContainText('-$7.25');
  await getButton(page, 'Suspend').press('Enter');
  await page.getByLabel('Reason').fill('One person may have one account.');
  await page.keyboard.press('Enter');
  await getButton(page, 'Restore').waitFor();
  await checkScreen(page, 'backoffice-shopper-suspended');
  await expect(
    app.getByRole('heading', {name: 'Cash back is suspended'}),
  ).toBeVisible();
  await expect(
    getText(app, /One person may have one account/).first(),
  ).toBeVisible();

  await getSection('Payouts').getByRole('link').click();
  await getButton(page, /^Review: /).click();
  await getButton(page, 'Refuse').click();
  await page.getByLabel('Reason').fill('This cash back was reversed.');
  await getButton(page, 'Refuse payout').click();
  await page
    .getByRole('row', {name: /Refused/})
    .getByRole('link')
    .click();
  await expect(
    getSection('Available balance').getByRole('paragraph'),
  ).toHaveText('$0.00');
  await page.getByRole('link', {name: 'Audit log'}).click();
  await expect(page.getByRole('row', {name: /admin@example.com/})).toHaveText([
    /Payout: refuse/,
    /Shopper: suspend/,
    /Credit: reverse.*\$7\.25/,
    /Shopper: add note/,
    /Shopper: view/,
  ]);
  expect(server.payPal.sumPaidCents()).toBe(1250);
  expect(
    (await checkLedgerInvariants(server.database)).flatMap(
      ({violatingIds}) => violatingIds,
    ),
  ).toEqual([]);
});

test('a ticket and the review page lead to the record, where goodwill is given once and an account is restored', async ({
  server,
  openBackOffice,
}) => {
  const user = await createTestUser(server, {displayName: 'Sam Okafor'});
  await createTestTicket(user.api);
  await submitTestReceipt(server, user, {
    offers: [await createTestOffer(server)],
  });
  const page = await openBackOffice('admin');
  const popupEvent = page.waitForEvent('popup');
  await page.getByRole('link', {name: user.email}).click();
  const popup = await popupEvent;
  await expect(popup.getByRole('heading', {name: 'Sam Okafor'})).toBeVisible();
  await popup.close();

  await selectSection(page, 'Tickets');
  await page.getByText('My cash back has not arrived.').click();
  await page.getByRole('link', {name: user.email, exact: true}).click();
  await getButton(page, 'Give goodwill').click();
  await page.getByLabel('Amount').fill('$2.5');
  await page.getByLabel('Reason').fill('Sorry for the wait.');
  await checkScreen(page, 'backoffice-shopper-goodwill');
  await page.route(
    /goodwill-credits/,
    route => route.fetch().then(() => route.abort()),
    {times: 1},
  );
  await page.keyboard.press('Enter');
  await page.getByText("Can't reach the server").waitFor();
  await getButton(page, 'Give credit').click();
  await expect(page.getByRole('row', {name: /Goodwill credit/})).toHaveText([
    /\$2\.50/,
  ]);

  await getButton(page, 'Suspend').click();
  await page.getByLabel('Reason').fill('We are checking your receipts.');
  await page.keyboard.press('Enter');
  await getButton(page, 'Restore').click();
  await getButton(page, 'Restore account').click();
  await expect(getButton(page, 'Suspend')).toBeFocused();
});
