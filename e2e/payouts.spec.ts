import {DAY_MS} from '@cartpenny/domain';
import {randomUUID} from 'node:crypto';
import {createTestCredit, createTestUser} from '../dev/testing';
import {requestTestPayout} from '../server/src/modules/payouts/testing/requestTestPayout';
import {
  checkScreen,
  disableReadBatching,
  completeSignIn,
  expect,
  getButton,
  getText,
  goBack,
  openLink,
  openTab,
  selectSection,
  setConnected,
  test,
} from './support';
import {scrollToTop, submitCashOut} from './support/rewardActions';

async function openRewards({server, openApp}, availableCents) {
  const user = await createTestUser(server, {email: 'dana.reyes@example.com'});
  await createTestCredit(server, user, availableCents);
  await createTestCredit(server, user, 150, 'pending');
  const page = await openApp({email: user.email});
  await openTab(page, 'Rewards');
  return page;
}

test('acceptance 10: an available balance of 400 disables Cash out and shows the minimum', async ({
  server,
  openApp,
}) => {
  const page = await openRewards({server, openApp}, 400);
  await expect(
    page.getByRole('group', {name: 'Available $4.00'}),
  ).toBeVisible();
  await expect(getButton(page, 'Cash out')).toBeDisabled();
  await getButton(page, 'Cash out').click({force: true});
  await expect(getText(page, 'Minimum 5.00')).toBeVisible();
  await expect(page.getByRole('textbox', {name: 'Amount'})).toBeHidden();
  await checkScreen(page, 'rewards-below-minimum');

  await setConnected(page, false);
  await page.reload();
  await openTab(page, 'Rewards');
  await expect(
    page.getByRole('group', {name: 'Available $4.00'}),
  ).toBeVisible();
  await checkScreen(page, 'rewards-offline');
});

test('acceptance 11: a refused payout fails and restores the available balance', async ({
  server,
  openApp,
}) => {
  server.payPal.outcome = 'refuse';
  const page = await openRewards({server, openApp}, 725);
  await submitCashOut(page, 'dana@example.com');
  await expect(page.getByRole('heading', {name: 'Failed'})).toBeVisible();
  await checkScreen(page, 'payout-failed');

  await goBack(page);
  await expect(getButton(page, /To PayPal.*Failed/)).toBeVisible();
  await expect(
    page.getByRole('group', {name: 'Available $7.25'}),
  ).toBeVisible();
  expect(server.payPal.sumPaidCents()).toBe(0);
});

test('a Venmo cash-out validates its fields, repeats the destination and is remembered', async ({
  server,
  openApp,
}) => {
  const page = await openRewards({server, openApp}, 1250);
  await getButton(page, 'Cash out').click();
  const destinationField = page.getByRole('textbox', {
    name: 'E-mail or mobile number',
  });
  const amountField = page.getByRole('textbox', {name: 'Amount'});
  await page.getByRole('radio', {name: 'Venmo'}).click();
  await destinationField.fill('555-0142');
  await amountField.fill('13');
  await getButton(page, 'Cash out').click();
  await expect(page.getByRole('alert')).toHaveText([
    /10-digit US mobile number/,
    /more than your available balance/,
  ]);
  await checkScreen(page, 'cash-out-errors');

  await destinationField.fill('+1 312.555.0142');
  await amountField.fill('$5.5');
  await getButton(page, 'Cash out').click();
  await expect(page.getByRole('dialog', {name: 'Send $5.50?'})).toContainText(
    'Venmo account: (312) 555-0142',
  );
  await checkScreen(page, 'cash-out-confirmation');
  await getButton(page, 'Confirm').click();
  await expect(page.getByRole('heading', {name: 'Sent'})).toBeVisible();
  expect(server.payPal.sumPaidCents('3125550142')).toBe(550);

  await goBack(page);
  await expect(
    page.getByRole('group', {name: 'Available $7.00'}),
  ).toBeVisible();
  await checkScreen(page, 'rewards-balance');
  await scrollToTop(getButton(page, /To Venmo.*Sent/));
  await checkScreen(page, 'rewards-activity');
  await getButton(page, 'Cash out').click();
  await expect(destinationField).toHaveValue('(312) 555-0142');
  await expect(page.getByRole('radio', {name: 'Venmo'})).toBeChecked();
  await page.getByRole('radio', {name: 'PayPal'}).click();
  await expect(destinationField).toHaveValue('');
  await page.getByRole('radio', {name: 'Venmo'}).click();
  await expect(destinationField).toHaveValue('(312) 555-0142');
});

test('a cash-out whose reply is lost is shown once a refresh finds it, and the next one is new', async ({
  server,
  openApp,
}) => {
  const page = await openRewards({server, openApp}, 1000);
  const cashOutFiveDollars = async () => {
    await getButton(page, 'Cash out').click();
    await page
      .getByRole('textbox', {name: 'E-mail or mobile number'})
      .fill('dana@example.com');
    await page.getByRole('textbox', {name: 'Amount'}).fill('5');
    await getButton(page, 'Cash out').click();
    await getButton(page, 'Confirm').click();
  };
  await getText(page, 'Ready to cash out').waitFor();
  await disableReadBatching(page);
  await page.route('**/api/rewards/entries*', route => route.abort());
  await page.route('**/api/payouts', route =>
    route.fetch().then(() => route.abort()),
  );
  await cashOutFiveDollars();
  await expect(page.getByRole('alert')).toContainText("can't tell yet");
  await checkScreen(page, 'cash-out-unconfirmed');

  await setConnected(page, false);
  await page.unrouteAll();
  await setConnected(page, true);
  await expect(page.getByRole('heading', {name: 'Sent'})).toBeVisible();
  await goBack(page);
  await cashOutFiveDollars();
  await expect.poll(() => server.payPal.sumPaidCents()).toBe(1000);
});

test('a shopper who moves to Canada is not told that the balance is ready', async ({
  server,
  openApp,
}) => {
  const user = await createTestUser(server);
  await createTestCredit(server, user, 725);
  await user.api.auth.updateCurrentUser({body: {region: 'CA'}});
  const page = await openApp({email: user.email});
  await openTab(page, 'Rewards');
  await expect(getButton(page, 'Cash out')).toBeDisabled();
  await expect(getText(page, 'Ready to cash out')).toBeHidden();
  await checkScreen(page, 'rewards-canada-balance');
});

test('a shopper cancels an unclaimed payout, and Cash out again offers the restored balance', async ({
  server,
  openApp,
}) => {
  server.payPal.outcome = 'unclaimed';
  const page = await openRewards({server, openApp}, 725);
  await submitCashOut(page, 'dana@example.com');
  await expect(page.getByRole('heading', {name: 'Unclaimed'})).toBeVisible();
  await checkScreen(page, 'payout-unclaimed');
  await getButton(page, 'Cancel cash out').click();
  // Delays the balance, so that the form opens on the cached $0.00.
  const amountField = page.getByRole('textbox', {name: 'Amount'});
  await disableReadBatching(page);
  await page.route('**/api/rewards', route =>
    amountField.waitFor().then(() => route.continue()),
  );
  await getButton(page, 'Cancel it').click();
  await expect(page.getByRole('heading', {name: 'Canceled'})).toBeVisible();

  await getButton(page, 'Cash out again').click();

  await expect(amountField).toHaveValue('7.25');
  await page.unrouteAll({behavior: 'wait'});
  await goBack(page);
  await expect(getButton(page, /To PayPal.*Canceled/)).toBeVisible();
});

test('a payout that is opened offline reloads after reconnection', async ({
  server,
  openApp,
}) => {
  server.payPal.outcome = 'unclaimed';
  const page = await openRewards({server, openApp}, 500);
  await submitCashOut(page, 'dana@example.com');
  await page.getByRole('heading', {name: 'Unclaimed'}).waitFor();
  await goBack(page);
  const payoutRow = getButton(page, /To PayPal.*Unclaimed/);
  await payoutRow.waitFor();
  await setConnected(page, false);
  await payoutRow.click();
  const offlineBanner = getText(page, 'This status may be out of date');
  await expect(offlineBanner).toBeVisible();
  await checkScreen(page, 'payout-offline');

  server.payPal.batches[0].itemStatus = 'SUCCESS';
  await server.advanceClock(DAY_MS);
  await setConnected(page, true);

  await expect(page.getByRole('heading', {name: 'Sent'})).toBeVisible();
  await expect(offlineBanner).toBeHidden();
  await checkScreen(page, 'payout-sent');
});

test('an admin settles a payout that PayPal blocked', async ({
  server,
  openBackOffice,
}) => {
  const user = await createTestUser(server);
  await createTestCredit(server, user, 900);
  server.payPal.outcome = 'unclaimed';
  const {id: payoutId} = await requestTestPayout(user, 900);
  await expect
    .poll(() => user.api.payouts.getPayout({params: {payoutId}}))
    .toMatchObject({isUnclaimed: true});
  server.payPal.batches[0].itemStatus = 'BLOCKED';
  await server.advanceClock(DAY_MS);
  await expect
    .poll(() => user.api.payouts.getPayout({params: {payoutId}}))
    .toMatchObject({isUnclaimed: false});

  const page = await openBackOffice('admin');
  await selectSection(page, 'Payouts');
  await getButton(page, /^Review: /).click();
  await getButton(page, 'Settle').click();
  await page.getByRole('combobox', {name: "PayPal's result"}).click();
  await page.getByRole('option', {name: 'Not paid'}).click();
  await page.getByLabel('PayPal transaction or case id').fill('PP-CASE-1042');
  await checkScreen(page, 'backoffice-payout-settlement');
  await getButton(page, 'Record result').click();
  await expect(page.getByRole('row', {name: /Failed.*Blocked/})).toBeVisible();
  expect(await user.api.rewards.getBalance()).toMatchObject({
    availableCents: 900,
  });
});

test('a guest is asked to sign in by Rewards and by private links, and a shopper in Canada sees the US limit', async ({
  server,
  openApp,
}) => {
  const page = await openApp();
  await openTab(page, 'Rewards');
  await expect(getButton(page, 'Sign in to start earning')).toBeVisible();
  await checkScreen(page, 'rewards-guest');

  for (const subject of ['list', 'receipt', 'ticket']) {
    await openLink(page, `cartpenny://${subject}s/${randomUUID()}`);
    await expect(getText(page, `Sign in to see this ${subject}`)).toBeVisible();
    await checkScreen(page, `${subject}-link-guest`);
    await goBack(page);
  }
  await openLink(page, `cartpenny://payouts/${randomUUID()}`);
  await getButton(page, 'Sign in').waitFor();
  await checkScreen(page, 'payout-link-guest');
  await getButton(page, 'Sign in').click();
  const {email} = await createTestUser(server, {region: 'CA'});
  await completeSignIn(page, server, email);
  await expect(getText(page, "Couldn't find this cash out")).toBeVisible();
  await checkScreen(page, 'payout-not-found');
  await getButton(page, 'Go back').click();

  await expect(
    getText(page, 'Cash back is available in the United States only'),
  ).toBeVisible();
  await expect(getButton(page, 'Add receipt')).toBeHidden();
  await expect(getButton(page, 'Change region')).toBeVisible();
  await checkScreen(page, 'rewards-canada');
});
