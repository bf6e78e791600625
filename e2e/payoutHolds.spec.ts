import {randomUUID} from 'node:crypto';
import {createTestCredit, createTestUser} from '../dev/testing';
import {createCreditEntry} from '../server/src/modules/ledger/testing/createCreditEntry';
import {reconcilePayouts} from '../server/src/modules/payouts';
import {requestTestPayout} from '../server/src/modules/payouts/testing/requestTestPayout';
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
import {scrollToTop, submitCashOut} from './support/rewardActions';

test('an admin refuses one held cash-out, and releases another during a pause', async ({
  server,
  openApp,
  openBackOffice,
}) => {
  const owner = await createTestUser(server, {email: 'dana.reyes@example.com'});
  await createTestCredit(server, owner, 1250);
  await waitForSentPayout(owner, await requestTestPayout(owner, 1250));
  const user = await createTestUser(server, {email: 'sam.reyes@example.com'});
  await createTestCredit(server, user, 725);
  const app = await openApp({email: user.email});
  const expectStatus = name =>
    expect(app.getByRole('heading', {name, exact: true})).toBeVisible();
  await openTab(app, 'Rewards');
  await submitCashOut(app, owner.email);
  await expectStatus('On hold');
  await checkScreen(app, 'payout-held');

  const page = await openBackOffice('admin');
  await selectSection(page, 'Payouts');
  await getButton(page, /^Review: /).click();
  await expect(page.getByRole('dialog')).toContainText(
    `${owner.email}: 1 cash-out, $12.50 sent`,
  );
  await checkScreen(page, 'backoffice-payout-held');
  await getButton(page, 'Refuse').click();
  await page.getByLabel('Reason').fill('Please use your own PayPal account.');
  await checkScreen(page, 'backoffice-payout-refusal');
  await getButton(page, 'Refuse payout').click();
  await expect(
    getText(app, 'Please use your own PayPal account.').first(),
  ).toBeVisible();
  await expectStatus('Not sent');
  await checkScreen(app, 'payout-refused');

  await goBack(app);
  await submitCashOut(app, owner.email);
  await expectStatus('On hold');
  await reconcilePayouts(server.context, []);
  await page.getByLabel('Pause all payouts').click();
  await page.getByText('The database was restored').waitFor();
  await getButton(page, 'To review (1)').waitFor();
  await checkScreen(page, 'backoffice-payouts');
  await getButton(page, /^Review: /).click();
  await getButton(page, 'Release $7.25').click();
  await expect(page.getByRole('row', {name: /Delayed/})).toBeVisible();
  expect(server.payPal.sumPaidCents()).toBe(1250);
  await page.getByLabel('Pause all payouts').click();
  await expectStatus('Sent');

  await getButton(page, 'Change amount').click();
  await page.getByLabel('Hold amount').fill('$75');
  await checkScreen(page, 'backoffice-payout-hold-amount');
  await page.keyboard.press('Enter');
  await expect(page.getByText('over $75.00 in 24 hours')).toBeVisible();
  await getButton(page, 'Compare by hand').click();
  await checkScreen(page, 'backoffice-payout-reconciliation');
  await getButton(page, 'Every payout is listed').click();
  await expect(page.getByText('The database was restored')).toBeHidden();
  await page.getByRole('searchbox').fill(server.payPal.batches[0].batchId);
  await expect(page.getByRole('row', {name: /example.com/})).toHaveText([
    /\$12\.50/,
  ]);
});

test('a shopper sees a goodwill credit, a reversal with its debt, and a suspension', async ({
  server,
  openApp,
}) => {
  const {corrections} = (await createTestUser(server, {role: 'admin'})).api;
  const user = await createTestUser(server);
  const entryId = await createCreditEntry(server, user, 300);
  await createTestCredit(server, user, 425);
  await waitForSentPayout(user, await requestTestPayout(user, 725));
  const page = await openApp({email: user.email});
  await openTab(page, 'Rewards');

  const params = {shopperId: user.id};
  await corrections.grantGoodwill({
    params,
    body: {
      amountCents: 100,
      reason: 'Sorry that your receipt took so long.',
      idempotencyKey: randomUUID(),
    },
  });
  await corrections.reverseCredit({
    params: {entryId},
    body: {reason: 'This receipt was also sent from another account.'},
  });
  await expect(page.getByRole('group', {name: 'You owe $3.00'})).toBeVisible();
  await checkScreen(page, 'rewards-debt');
  await scrollToTop(getText(page, 'Credit from Cartpenny'));
  await expect(getButton(page, /Reversed.*another account/)).toBeVisible();
  await checkScreen(page, 'rewards-corrections');

  await corrections.suspendShopper({
    params,
    body: {
      reason: 'Several receipts were sent from other accounts too.',
      idempotencyKey: randomUUID(),
    },
  });
  await scrollToTop(
    page.getByRole('heading', {name: 'Cash back is suspended'}),
  );
  await expect(getButton(page, 'Add receipt')).toBeHidden();
  await checkScreen(page, 'rewards-suspended');
  await getButton(page, 'Contact support').click();
  await expect(page.getByRole('textbox').first()).toBeVisible();
});
