import sharp from 'sharp';
import {createTestCredit, createTestUser} from '../dev/testing';
import {createTestList} from '../server/src/modules/lists/testing/listFactories';
import {requestTestPayout} from '../server/src/modules/payouts/testing/requestTestPayout';
import {
  checkScreen,
  expect,
  getButton,
  getText,
  goBack,
  openLink,
  openTab,
  setConnected,
  signIn,
  test,
} from './support';

const getField = (page, name) => page.getByRole('textbox', {name});

async function openTicketList(page) {
  await openTab(page, 'More');
  await getButton(page, /^Support/).click();
}

test('acceptance 12: an 8-character ticket shows a validation error and is not sent', async ({
  server,
  openApp,
}) => {
  const page = await openApp();
  const postedUrls = [];
  page.on(
    'request',
    request => request.method() === 'POST' && postedUrls.push(request.url()),
  );
  await openTicketList(page);
  await expect(getText(page, 'How can we help?')).toBeVisible();
  await checkScreen(page, 'support-empty');
  await getButton(page, 'New ticket').click();
  await getField(page, 'Contact e-mail').fill('sam@example.com');
  await getField(page, 'Message').fill('Help me!');
  await getButton(page, 'Send ticket').click();

  await expect(page.getByRole('alert')).toContainText('at least 10 characters');
  await checkScreen(page, 'support-form-invalid');
  expect(postedUrls).toEqual([]);
  expect(
    await server.database.selectFrom('tickets').select('id').execute(),
  ).toEqual([]);
});

test("a guest sends a ticket after a failed try, reads the agent's reply and keeps it at sign-in", async ({
  server,
  openApp,
  openBackOffice,
}) => {
  const message = 'The scanner shows a black screen after I turn on the torch.';
  const reply =
    'Sorry about that, Sam! Does it still happen after you restart the app?';
  const page = await openApp();
  await openTicketList(page);
  await getButton(page, 'New ticket').click();
  await getField(page, 'Contact e-mail').fill('sam@example.com');
  await getField(page, 'Message').fill(message);
  await getButton(page, 'Add screenshot').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Library').click();
  await (
    await fileChooser
  ).setFiles({
    name: 'screenshot.png',
    mimeType: 'image/png',
    buffer: await sharp('src/assets/logo.svg')
      .resize(390, 844, {fit: 'contain'})
      .png()
      .toBuffer(),
  });
  await getButton(page, 'Photo 1').waitFor();
  await setConnected(page, false);
  await getButton(page, 'Send ticket').click();
  await expect(page.getByRole('alert')).toContainText('Your draft is saved');
  await checkScreen(page, 'support-form-failed');

  await goBack(page);
  await setConnected(page, true);
  await getButton(page, 'New ticket').click();
  await expect(getField(page, 'Message')).toHaveValue(message);
  await getButton(page, 'Send ticket').click();
  await expect(getText(page, 'We have your message')).toBeVisible();
  await getButton(page, 'Photo 1').waitFor();
  await checkScreen(page, 'support-ticket-open');
  await goBack(page);
  await goBack(page);

  const inbox = await openBackOffice('support');
  await inbox.getByRole('searchbox').fill('torch');
  await inbox.getByRole('link', {name: /sam@example.com/}).click();
  await expect(
    inbox.getByRole('img', {name: 'Screenshot', exact: true}),
  ).toHaveJSProperty('naturalWidth', 390);
  await getField(inbox, 'Reply').fill(reply);
  await inbox.reload();
  await getButton(inbox, 'Send reply').click();
  await expect(inbox.getByRole('log')).toContainText(reply);
  await getButton(inbox, 'Answered (1)').click();
  await checkScreen(inbox, 'inbox-guest');
  await expect
    .poll(() => server.mailbox.listMessages('sam@example.com')[0]?.text)
    .toContain(reply);

  await page.reload();
  await openTab(page, 'More');
  await getButton(page, 'Support 1 new reply').click();
  await checkScreen(page, 'support-list');
  await getButton(page, /New reply/).click();
  await expect(getText(page, reply)).toBeVisible();
  await getField(page, 'Reply').fill('That fixed it, thanks.');
  await getButton(page, 'Send').click();
  await expect(getField(page, 'Reply')).toHaveValue('');
  await checkScreen(page, 'support-conversation');

  await inbox.reload();
  await expect(inbox.getByRole('log')).toContainText('That fixed it, thanks.');
  await getButton(inbox, 'Close ticket').click();
  await expect(getButton(inbox, 'Closed (1)')).toBeVisible();
  await getButton(inbox, 'Reopen ticket').click();
  await expect(getButton(inbox, 'Open (1)')).toBeVisible();

  await goBack(page);
  await goBack(page);
  const user = await createTestUser(server);
  await signIn(page, server, user.email);
  await expect
    .poll(async () => (await user.api.tickets.listTickets()).tickets)
    .toHaveLength(1);
});

test('a ticket links its payout, and markup stays text in the inbox, the invite page and e-mail', async ({
  server,
  openApp,
  openBackOffice,
}) => {
  const displayName = '<u>Dana</u>\nBcc: eve@example.com';
  const message = '<u>Where</u> is my money?\n\nIt was <em>due</em> & is late.';
  const user = await createTestUser(server, {displayName});
  await createTestCredit(server, user, 1250);
  const payout = await requestTestPayout(user, 1250);
  const page = await openApp({email: user.email});
  await openLink(page, `cartpenny://payouts/${payout.id}`);
  await getButton(page, /^Get help/).click();
  await expect(getField(page, 'Contact e-mail')).toHaveValue(user.email);
  await getField(page, 'Message').fill(message);
  await checkScreen(page, 'support-form-linked');
  await getButton(page, 'Send ticket').click();
  await expect(getButton(page, 'View cash out')).toBeVisible();

  const inbox = await openBackOffice('support');
  await inbox.getByRole('link', {name: /<u>Dana<\/u>/}).click();
  await expect(inbox.getByText('Payout of $12.50')).toBeVisible();
  expect(await inbox.getByRole('log').innerText()).toContain(message);
  await expect(inbox.locator('u, em')).toHaveCount(0);
  await checkScreen(inbox, 'inbox-payout');
  const reply = `Hello ${displayName}\n${message}`;
  await getField(inbox, 'Reply').fill(reply);
  await getField(inbox, 'Reply').press('Control+Enter');
  await expect
    .poll(() => server.mailbox.listMessages(user.email)[0]?.text)
    .toContain(reply);
  expect(server.mailbox.listMessages('eve@example.com')).toEqual([]);

  const listId = await createTestList(user);
  const {token} = await user.api.lists.createInvite({params: {listId}});
  await inbox.goto(`${server.url}/invites/${token}`);
  await expect(inbox.getByRole('main')).toContainText(displayName);
  await expect(inbox.locator('u')).toHaveCount(0);
});
