import {createTestOffer, createTestUser} from '../dev/testing';
import {
  checkScreen,
  completeSignIn,
  expect,
  getButton,
  getText,
  goBack,
  openTab,
  setConnected,
  test,
} from './support';

test('a guest who activates an offer signs in, and the activation continues', async ({
  server,
  openApp,
}) => {
  await createTestOffer(server);
  const page = await openApp();
  await openTab(page, 'Offers');
  await getButton(page, 'Activate Meadowbell Greek Yogurt').click();

  await page.getByRole('textbox', {name: 'E-mail'}).fill('dana@');
  await getButton(page, 'Send code').click();
  await expect(page.getByRole('alert')).toHaveText(
    'Enter an e-mail address, like name@example.com',
  );
  await checkScreen(page, 'sign-in-email');

  await page.getByRole('textbox', {name: 'E-mail'}).fill(' Dana@Example.com ');
  await getButton(page, 'Send code').click();
  const codeField = page.getByRole('textbox', {name: '6-digit code'});
  await codeField.waitFor();
  const code = server.mailbox.getLatestCode('dana@example.com');
  await codeField.fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText(
    'That code is wrong or has expired',
  );
  await checkScreen(page, 'sign-in-code');

  await codeField.fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect
    .poll(() => server.database.selectFrom('activations').selectAll().execute())
    .toHaveLength(1);
  await expect(
    getButton(page, 'Activate Meadowbell Greek Yogurt'),
  ).toBeHidden();

  await page.reload();
  await openTab(page, 'More');
  await expect(getButton(page, 'Sign out')).toBeVisible();
});

test('an unreachable server leaves the guest working', async ({
  server,
  openApp,
}) => {
  await createTestOffer(server);
  const page = await openApp();
  await openTab(page, 'Offers');
  await getButton(page, 'Activate Meadowbell Greek Yogurt').click();
  await setConnected(page, false);
  await page.getByRole('textbox', {name: 'E-mail'}).fill('dana@example.com');
  await getButton(page, 'Send code').click();
  await expect(page.getByRole('alert')).toContainText("Can't reach Cartpenny");

  await goBack(page);
  await expect(getText(page, "You're offline")).toBeVisible();
  await expect(
    getButton(page, 'Activate Meadowbell Greek Yogurt'),
  ).toBeEnabled();
  await checkScreen(page, 'offers-offline-guest');
});

test('a revoked session keeps a queued activation until the user signs in again', async ({
  server,
  openApp,
}) => {
  await createTestOffer(server);
  const user = await createTestUser(server);
  const page = await openApp({email: user.email});
  await openTab(page, 'Offers');
  await getButton(page, 'Activate Meadowbell Greek Yogurt').waitFor();
  await setConnected(page, false);
  await getButton(page, 'Activate Meadowbell Greek Yogurt').click();
  await expect(getText(page, /^Waiting$/)).toBeVisible();

  await user.api.auth.signOutEverywhere();
  await setConnected(page, true);
  await getText(page, 'signed out on all devices').waitFor();
  await getButton(page, 'Sign in').click();
  await completeSignIn(page, server, user.email);
  await expect
    .poll(() =>
      server.database.selectFrom('activations').select('userId').execute(),
    )
    .toEqual([{userId: user.id}]);
});

test("Sign In and About link to the operator's privacy policy and terms", async ({
  server,
  openApp,
}) => {
  const urls = {
    PRIVACY_POLICY_URL: 'https://cartpenny.example/privacy',
    TERMS_URL: 'https://cartpenny.example/terms',
  };
  Object.assign(server.context.config, urls);
  const page = await openApp();
  await openTab(page, 'More');
  await getButton(page, 'Sign in').click();
  await getButton(page, 'Privacy policy').click();
  await checkScreen(page, 'sign-in-legal');
  await goBack(page);
  await getButton(page, /^About/).click();
  await getButton(page, 'Terms of service').click();
  await checkScreen(page, 'more-about-legal');
  await expect
    .poll(() =>
      page.evaluate(() =>
        window.cartpennyDevice.events
          .filter(({type}) => type === 'urlOpened')
          .map(({url}) => url),
      ),
    )
    .toEqual(Object.values(urls));
});
