import {
  createTestCredit,
  createTestImage,
  createTestUser,
} from '../../dev/testing';
import {
  checkLoadStates,
  checkScreen,
  disableReadBatching,
  getButton,
  getText,
  goBack,
  openTab,
  selectSection,
  setConnected,
  signIn,
  test,
} from '../support';
import {pickPhotos, submitCashOut} from '../support/rewardActions';

test("a month's receipts show a spinner and then Retry", async ({
  server,
  openApp,
}) => {
  const user = await createTestUser(server);
  await createTestCredit(server, user, 600);
  const page = await openApp({email: user.email});
  const monthColumn = getButton(page, /, 1 receipt$/);
  await openTab(page, 'Rewards');
  await monthColumn.waitFor();

  await checkLoadStates(page, 'receipts-month-sheet', async () => {
    await openTab(page, 'Rewards');
    await monthColumn.click();
  });
});

test("a new account's receipts fail to load, are empty, and gain a draft", async ({
  server,
  openApp,
}) => {
  const page = await openApp();
  await disableReadBatching(page);
  await page.route(/\/api\/receipts/, route => route.abort());
  await signIn(page, server, 'dana.reyes@example.com');
  await openTab(page, 'Rewards');
  await getText(page, "Couldn't load your receipts").waitFor();
  await checkScreen(page, 'rewards-sections-load-failed');

  await page.unrouteAll();
  await openTab(page, 'More');
  await openTab(page, 'Rewards');
  await getText(page, 'No receipts yet').waitFor();
  await checkScreen(page, 'rewards-empty');

  await page.route('**/receipts/prefill', () => {});
  await getButton(page, 'Add receipt').click();
  await pickPhotos(page, [await createTestImage()]);
  await getText(page, 'Reading your receipt').waitFor();
  await checkScreen(page, 'receipts-draft-reading');
  await goBack(page);
  await getButton(page, /Draft/).waitFor();
  await checkScreen(page, 'rewards-draft');
});

test('a cash-out fails offline, and is then processing', async ({
  server,
  openApp,
}) => {
  const user = await createTestUser(server);
  await createTestCredit(server, user, 600);
  server.payPal.outcome = 'hang';
  const page = await openApp({email: user.email});
  await openTab(page, 'Rewards');
  await getText(page, 'Ready to cash out').waitFor();
  await setConnected(page, false);
  await submitCashOut(page, user.email);
  await page.getByRole('alert').waitFor();
  await checkScreen(page, 'cash-out-offline');

  await setConnected(page, true);
  await getButton(page, 'Cash out').click();
  await getButton(page, 'Confirm').click();
  await page.getByRole('heading', {name: 'Processing'}).waitFor();
  await checkScreen(page, 'payout-processing');
});

test('the Payouts page is empty, then shows a spinner and then Retry', async ({
  openBackOffice,
}) => {
  const page = await openBackOffice('admin');
  await selectSection(page, 'Payouts');
  await page.getByText('No payouts yet').waitFor();
  await checkScreen(page, 'backoffice-payouts-empty');
  await checkLoadStates(page, 'backoffice-payouts', () =>
    page.getByRole('heading', {name: 'Payouts', exact: true}).waitFor(),
  );
});
