import {randomUUID} from 'node:crypto';
import {createTestUser} from '../../dev/testing';
import {
  createTestTicket,
  sendTestReply,
} from '../../server/src/modules/tickets/testing/ticketFactories';
import {
  checkLoadStates,
  checkScreen,
  completeSignIn,
  getButton,
  getText,
  goBack,
  openLink,
  setConnected,
  test,
} from '../support';

test('the account screens while offline and after the session ends', async ({
  server,
  openApp,
}) => {
  const user = await createTestUser(server, {email: 'dana.reyes@example.com'});
  const page = await openApp({email: user.email});
  await getButton(page, /^Settings/).click();
  await getButton(page, /^Allergen alerts/).click();
  await getText(page, /^Milk$/).click();
  await goBack(page);
  await goBack(page);

  await setConnected(page, false);
  await getButton(page, /^About/).click();
  await getText(page, 'Unavailable').waitFor();
  await checkScreen(page, 'more-about-offline');
  await goBack(page);
  await getButton(page, /^Account/).click();
  await checkScreen(page, 'account-offline');
  await getButton(page, /^Region/).click();
  await checkScreen(page, 'account-region-offline');
  await goBack(page);

  await server.database.deleteFrom('sessions').execute();
  await setConnected(page, true);
  await getText(page, 'Sign in to see your account').waitFor();
  await checkScreen(page, 'account-expired');
  await goBack(page);
  await getText(page, 'Your session has ended').waitFor();
  await checkScreen(page, 'more-expired');
  await getButton(page, 'Sign in').click();
  await page.getByRole('textbox', {name: 'E-mail'}).fill('sam@example.com');
  await getButton(page, 'Send code').click();
  await getText(page, 'turns off the allergen alerts').waitFor();
  await checkScreen(page, 'sign-in-other-account');
});

test('tickets that are missing, closed or offline', async ({
  server,
  openApp,
}) => {
  const user = await createTestUser(server);
  const agent = await createTestUser(server, {role: 'support'});
  await createTestTicket(user.api, {
    message: 'Can I change my e-mail address?',
  });
  const {id, request} = await createTestTicket(user.api);
  await sendTestReply(agent, id, 'It cleared this morning.');
  await agent.api.tickets.setTicketStatus({
    ...request,
    body: {status: 'closed'},
  });
  const page = await openApp({email: user.email});
  await openLink(page, `cartpenny://tickets/${randomUUID()}`);
  await getText(page, 'Ticket not found').waitFor();
  await checkScreen(page, 'ticket-missing');

  await getButton(page, 'See your tickets').click();
  await setConnected(page, false);
  await checkScreen(page, 'support-offline');
  await getButton(page, /New reply/).click();
  await page.getByRole('textbox', {name: 'Reply'}).fill('Thank you!');
  await getButton(page, 'Send').click();
  await page.getByRole('alert').waitFor();
  await checkScreen(page, 'ticket-reply-failed');
});

test('the inbox while empty, offline, loading and failed', async ({
  openBackOffice,
}) => {
  const page = await openBackOffice('support');
  await page.getByText('No tickets').waitFor();
  await checkScreen(page, 'inbox-empty');
  await page.context().setOffline(true);
  await page.getByRole('alert').waitFor({timeout: 30_000});
  await checkScreen(page, 'inbox-offline');
  await page.context().setOffline(false);
  await checkLoadStates(page, 'inbox', () =>
    page.getByRole('heading', {name: 'Tickets', exact: true}).waitFor(),
  );
});

test('the back office for an account with no staff role', async ({
  server,
  openPage,
}) => {
  const page = await openPage(`${server.url}/backoffice/`, {
    viewport: {width: 1440, height: 900},
  });
  await completeSignIn(page, server, 'sam@example.com');
  await page.getByText('no staff role').waitFor();
  await checkScreen(page, 'backoffice-no-role');
});
