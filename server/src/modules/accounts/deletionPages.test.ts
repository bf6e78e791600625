import {HOUR_MS} from '@cartpenny/domain';
import {
  createTestApi,
  createTestUser,
  startTestServer,
} from '../../../../dev/testing';
import {createTestTicket} from '../tickets/testing/ticketFactories';

let server, user;

beforeAll(async () => {
  server = await startTestServer();
  user = await createTestUser(server);
});
afterAll(() => server.stop());

async function submitForm(fields) {
  const response = await fetch(`${server.url}/delete-account`, {
    method: 'POST',
    body: new URLSearchParams(fields),
  });
  return {status: response.status, html: await response.text()};
}

const submitLatestCode = email =>
  submitForm({step: 'code', email, code: server.mailbox.getLatestCode(email)});

test('the first step does not reveal whether an account exists', async () => {
  const pages = [];
  for (const email of [user.email, 'unknown@example.com']) {
    pages.push(
      (await submitForm({step: 'email', email})).html.replaceAll(email, ''),
    );
  }
  expect(pages[0]).toBe(pages[1]);
});

test('an invalid address is shown again as text', async () => {
  const {status, html} = await submitForm({step: 'email', email: '"><b>x</b>'});
  expect(status).toBe(400);
  expect(html).toContain('value="&quot;&gt;&lt;b&gt;');
});

test('a sign-in code does not authorize deletion', async () => {
  await user.api.auth.requestCode({body: {email: user.email}});
  expect(await submitLatestCode(user.email)).toEqual({
    status: 400,
    html: expect.stringContaining('That code is wrong or has expired.'),
  });
});

test('an altered or expired confirmation deletes nothing', async () => {
  const otherUser = await createTestUser(server);
  await submitForm({step: 'email', email: user.email});
  const [, token] = /name="token" value="(.+?)"/.exec(
    (await submitLatestCode(user.email)).html,
  );
  const confirmDeletion = async value =>
    (await submitForm({step: 'confirmation', token: value})).status;

  expect(await confirmDeletion(token.replace(user.id, otherUser.id))).toBe(400);
  expect(await confirmDeletion('')).toBe(400);
  await server.advanceClock(HOUR_MS);
  expect(await confirmDeletion(token)).toBe(400);
  for (const {api, id} of [user, otherUser]) {
    expect(await api.auth.getCurrentUser()).toMatchObject({id});
  }
});

test("a guest's code erases the tickets sent with that address", async () => {
  const guest = createTestApi(server);
  const {contactEmail: email, request} = await createTestTicket(guest);
  await submitForm({step: 'email', email});
  expect((await submitLatestCode(email)).html).toContain('No account found');
  await expect(guest.tickets.getTicket(request)).rejects.toMatchObject({
    status: 404,
  });
});
