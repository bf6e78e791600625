import {US_ONLY_MESSAGE} from '@cartpenny/domain';
import {
  createTestCredit,
  createTestOffer,
  createTestUser,
  uploadTestImage,
} from '../dev/testing';
import {createPopulatedAccount} from '../server/src/modules/accounts/testing/createPopulatedAccount';
import {createTestList} from '../server/src/modules/lists/testing/listFactories';
import {requestTestPayout} from '../server/src/modules/payouts/testing/requestTestPayout';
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

async function createUserWithBalance(server) {
  const user = await createTestUser(server, {email: 'dana.reyes@example.com'});
  await createTestCredit(server, user, 1240);
  await createTestCredit(server, user, 150, 'pending');
  await createTestList(user, {
    name: 'Weekly groceries',
    members: [await createTestUser(server)],
  });
  await user.api.payouts.linkAccount({
    body: {method: 'paypal', destination: user.email},
  });
  server.payPal.outcome = 'unclaimed';
  await requestTestPayout(user, 500);
  return user;
}

test("a guest's settings survive a restart, and About shows both versions", async ({
  openApp,
}) => {
  const page = await openApp();
  await openTab(page, 'More');
  await checkScreen(page, 'more-guest');
  await getButton(page, /^About/).click();
  await expect(getText(page, /^\d+\.\d+\.\d+( \(\d+\))?$/)).toHaveCount(2);
  await expect(getButton(page, /^Open Food Facts/)).toBeVisible();
  await checkScreen(page, 'more-about');
  await goBack(page);

  await getButton(page, /^Settings/).click();
  const warningSwitch = page.getByRole('switch', {name: 'Safe-link warnings'});
  await warningSwitch.click();
  await checkScreen(page, 'more-settings');
  await page.getByRole('radio', {name: 'Dark'}).click();
  await page.reload();
  await openTab(page, 'More');
  await getButton(page, /^Settings/).click();
  await expect(warningSwitch).not.toBeChecked();
  await expect(page.getByRole('heading', {name: 'Theme'})).toHaveCSS(
    'color',
    'rgb(224, 224, 224)',
  );
});

test('a user changes their name and region, exports their data and signs out everywhere', async ({
  server,
  openApp,
}) => {
  const user = await createTestUser(server, {
    email: 'alexandria.montgomery-whitfield@example.com',
  });
  await createTestOffer(server, {
    title: 'Maple Ridge Syrup',
    regions: ['CA'],
    cashBack: false,
  });
  await uploadTestImage(user);
  const page = await openApp({email: user.email});
  await checkScreen(page, 'more-long-name');
  await getButton(page, /^Account/).click();
  await getButton(page, /^Name/).click();
  await page.getByRole('textbox', {name: 'Name'}).fill(' ');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a name');
  await page.getByRole('textbox', {name: 'Name'}).fill('Alex');
  await checkScreen(page, 'account-name');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Name Alex')).toBeVisible();

  await getButton(page, /^Payout account/).click();
  await page.getByRole('textbox').fill('alex@example.com');
  await checkScreen(page, 'account-payout');
  await goBack(page);
  await checkScreen(page, 'account-payout-discard');
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, /PayPal · alex@example.com/)).toBeVisible();

  await getButton(page, /^Region/).click();
  await checkScreen(page, 'account-region');
  for (const [query, expectedName] of [
    ['USA', 'United States'],
    ['u.s.', 'United States'],
    ['britain', 'United Kingdom'],
    ['canada', 'Canada'],
  ]) {
    await page.getByRole('searchbox').fill(query);
    await expect(page.getByRole('radio').first()).toContainText(expectedName);
  }
  await getText(page, /^Canada$/).click();
  await getButton(page, /^Payout account/).click();
  await getButton(page, 'Remove this account').click();
  await expect(getText(page, US_ONLY_MESSAGE)).toBeVisible();
  await goBack(page);
  await openTab(page, 'Offers');
  await expect(getText(page, 'Maple Ridge Syrup')).toBeVisible();

  await openTab(page, 'More');
  await getButton(page, /^Account/).click();
  await getButton(page, 'Export my data').click();
  await checkScreen(page, 'account-export');
  await getButton(page, 'Export').click();
  const sharedFile = await page.waitForFunction(
    () =>
      window.cartpennyDevice.events.find(({type}) => type === 'fileShared')
        ?.file,
  );
  const {records} = JSON.parse((await sharedFile.jsonValue()).content);
  expect(records.users).toMatchObject([{displayName: 'Alex', region: 'CA'}]);
  await expect(await page.request.get(records.media[0].url)).toBeOK();

  await getButton(page, 'Sign out everywhere').click();
  await getButton(page, 'Sign out').click();
  await expect(getText(page, /^Guest$/)).toBeVisible();
  await expect(user.api.auth.getCurrentUser()).rejects.toMatchObject({
    status: 401,
  });
});

test("after A signs out and B signs in, no screen shows anything of A's", async ({
  server,
  openApp,
}) => {
  const {user} = await createPopulatedAccount(server, 'zephyrine');
  const page = await openApp({email: user.email});
  const visitScreens = async expectText => {
    await openTab(page, 'Lists');
    await expectText('zephyrine list', 'No lists yet');
    await openTab(page, 'Rewards');
    await expectText('$7.00', '$0.00');
    await openTab(page, 'Scan');
    await getButton(page, 'History').click();
    await expectText('zephyrine scan', 'No scans yet');
    await goBack(page);
    await openTab(page, 'More');
    await getButton(page, /^Support/).click();
    await expectText('zephyrine question', 'How can we help?');
    await goBack(page);
  };
  await visitScreens(text => expect(getText(page, text).first()).toBeVisible());

  await getButton(page, 'Sign out').click();
  await checkScreen(page, 'more-sign-out');
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await expect(getButton(page, 'Sign out')).toHaveCount(0);
  await signIn(page, server, 'sam@example.com');
  await visitScreens(async (text, emptyStateText) => {
    await expect(getText(page, emptyStateText).first()).toBeVisible();
    // Unlike getText, this includes the mounted screens behind the current one.
    await expect(page.getByText(text)).toHaveCount(0);
  });
  await expect(page.locator('body')).not.toContainText(/zephyrine/i);
});

test('a region change that ends after Back closes no other screen', async ({
  openApp,
}) => {
  const page = await openApp({email: 'sam@example.com'});
  await getButton(page, /^Account/).click();
  await getButton(page, /^Region/).click();
  const heldRoute = new Promise(resolve =>
    page.route('**/api/me', route =>
      route.request().method() === 'PATCH' ? resolve(route) : route.continue(),
    ),
  );
  await getText(page, /^Canada$/).click();
  await goBack(page);
  await (await heldRoute).continue();
  await page.unrouteAll();
  await expect(getButton(page, 'Region Canada')).toBeVisible();
  await getButton(page, /^Name/).click();
  await page.getByRole('textbox', {name: 'Name'}).fill('Alex');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Name Alex')).toBeVisible();
});

test('deletion in the app first names the balance and the shared lists', async ({
  server,
  openApp,
}) => {
  const user = await createUserWithBalance(server);
  const page = await openApp({email: user.email});
  await checkScreen(page, 'more-signed-in');
  await getButton(page, /^Account/).click();
  await expect(getButton(page, /^Payout account/)).toContainText(user.email);
  await checkScreen(page, 'account');
  await getButton(page, 'Delete account').click();
  for (const text of [
    "You'll forfeit $8.90",
    'Weekly groceries (1 other member)',
    '$5.00 is on its way',
  ]) {
    await expect(getText(page, text)).toBeVisible();
  }
  await checkScreen(page, 'account-delete');
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete').click();
  await expect(getText(page, 'Your account has been deleted.')).toBeVisible();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect(user.api.auth.getCurrentUser()).rejects.toMatchObject({
    status: 401,
  });
});

test('deletion on the web page needs the e-mailed code and signs the phone out', async ({
  server,
  openApp,
  openPage,
}) => {
  const user = await createUserWithBalance(server);
  const phone = await openApp({email: user.email});
  const page = await openPage(`${server.url}/delete-account`, {
    viewport: {width: 390, height: 844},
  });
  await page.getByLabel('E-mail').fill(user.email);
  await checkScreen(page, 'account-web-email');
  await getButton(page, 'Send code').click();
  await page.getByLabel('6-digit code').fill('12');
  await getButton(page, 'Continue').click();
  await expect(page.getByRole('alert')).toContainText('That code is wrong');
  await checkScreen(page, 'account-web-code');
  await page
    .getByLabel('6-digit code')
    .fill(server.mailbox.getLatestCode(user.email));
  await getButton(page, 'Continue').click();
  await expect(page.getByText("You'll forfeit $8.90")).toBeVisible();
  await checkScreen(page, 'account-web-warning');
  await getButton(page, 'Delete my account').click();
  await expect(page.getByRole('heading')).toHaveText('Account deleted');
  await checkScreen(page, 'account-web-deleted');

  await expect(getText(phone, 'Your account has been deleted')).toBeVisible();
  await expect(getButton(phone, 'Sign in')).toHaveCount(1);
  await checkScreen(phone, 'more-deleted');
});
