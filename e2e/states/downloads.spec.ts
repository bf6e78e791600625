import {randomUUID} from 'node:crypto';
import {createTestUser} from '../../dev/testing';
import {
  checkLoadStates,
  checkScreen,
  completeSignIn,
  DATA_URL_PATTERN,
  getButton,
  getText,
  openLink,
  openTab,
  reinstallApp,
  signIn,
  test,
} from '../support';

test('each screen that downloads shows a spinner and then Retry', async ({
  server,
  openApp,
}) => {
  const page = await openApp();
  await page.route(DATA_URL_PATTERN, route => route.abort());
  await reinstallApp(page);
  await signIn(page, server, 'dana.reyes@example.com');

  for (const [name, path] of Object.entries({
    offers: 'offers',
    rewards: 'rewards',
    offer: `offers/${randomUUID()}`,
    receipt: `receipts/${randomUUID()}`,
    payout: `payouts/${randomUUID()}`,
    ticket: `tickets/${randomUUID()}`,
    list: `lists/${randomUUID()}`,
    invite: `invites/${'a'.repeat(43)}`,
  })) {
    await checkLoadStates(page, name, async () => {
      await openTab(page, 'More');
      await openLink(page, `cartpenny://${path}`);
    });
  }
  await checkLoadStates(page, 'circulars', async () => {
    await openTab(page, 'Offers');
    await page.getByRole('tab', {name: 'Circulars'}).click();
  });
  await checkLoadStates(page, 'stores', async () => {
    await openTab(page, 'Offers');
    await page.getByRole('tab', {name: 'Stores'}).click();
    await getButton(page, 'Find stores near me').click();
  });
  await checkLoadStates(page, 'support', async () => {
    await openTab(page, 'More');
    await getButton(page, /^Support/).click();
  });
  for (const [name, title] of Object.entries({
    'account-payout': /^Payout account/,
    'account-delete': /^Delete account/,
  })) {
    await checkLoadStates(page, name, async () => {
      await openTab(page, 'More');
      await getButton(page, /^Account/).click();
      await getButton(page, title).click();
    });
  }
});

test('the back office signs in, and its queue shows a spinner and then Retry', async ({
  server,
  openPage,
}) => {
  const {email} = await createTestUser(server, {role: 'reviewer'});
  const page = await openPage(`${server.url}/backoffice/`, {
    viewport: {width: 1440, height: 900},
  });
  await getButton(page, 'Send code').click();
  await getText(page, 'Enter an e-mail address').waitFor();
  await checkScreen(page, 'backoffice-sign-in');
  await completeSignIn(page, server, email);
  await checkLoadStates(page, 'review', () =>
    page.getByRole('heading', {name: 'Receipt queue'}).waitFor(),
  );
});
