import {DAY_MS, MINUTE_MS} from '@cartpenny/domain';
import {
  createTestApi,
  createTestUser,
  startTestServer,
} from '../../../../dev/testing';
import {runPeriodicJob} from '../../jobs/testing/runPeriodicJob';
import {waitForBlockedQuery} from '../../../test/resilience/testing/userLock';
import {consumeCode, sendCode} from './signInCodeService';
import {updateUser} from './userRepository';
import {getAuthSubject, setStaffRole} from './userService';

let server;
let guest;

beforeAll(async () => {
  server = await startTestServer();
  guest = createTestApi(server);
});
afterAll(() => server.stop());

async function requestCode(email) {
  expect(await guest.auth.requestCode({body: {email}})).toEqual({});
  return server.mailbox.getLatestCode(email);
}

const verifyCode = (email, code, region) =>
  guest.auth.verifyCode({body: {email, code, region}});

function sendWrongCodes(email, code, attemptCount) {
  return Promise.allSettled(
    Array.from({length: attemptCount}, () =>
      verifyCode(email, code === '000000' ? '000001' : '000000'),
    ),
  );
}

test('addresses ignore case and spaces, and region applies to a new account only', async () => {
  const first = await verifyCode(
    'Dana.Reyes@Example.com',
    await requestCode(' DANA.reyes@example.com '),
    'ca',
  );
  expect(first.user).toMatchObject({
    email: 'dana.reyes@example.com',
    displayName: 'Dana Reyes',
    region: 'CA',
    isUS: false,
  });
  const second = await verifyCode(
    first.user.email,
    await requestCode(first.user.email),
    'US',
  );
  expect(
    await createTestApi(server, second.token).auth.getCurrentUser(),
  ).toEqual(first.user);
});

test('a code works for one of several concurrent requests', async () => {
  const code = await requestCode('once@example.com');
  const results = await Promise.allSettled(
    Array.from({length: 4}, () => verifyCode('once@example.com', code)),
  );
  expect(results.flatMap(({reason}) => reason?.code ?? [])).toEqual(
    Array(3).fill('invalid_code'),
  );
});

test('a code expires after 10 minutes', async () => {
  const [earlyCode, lateCode] = [
    await requestCode('early@example.com'),
    await requestCode('late@example.com'),
  ];
  await server.advanceClock(9 * MINUTE_MS);
  await verifyCode('early@example.com', earlyCode);
  await server.advanceClock(MINUTE_MS);
  await expect(verifyCode('late@example.com', lateCode)).rejects.toMatchObject({
    code: 'invalid_code',
  });
});

test.each([
  [4, {status: 'fulfilled'}],
  [5, {reason: {code: 'too_many_attempts'}}],
])(
  'after %i concurrent wrong attempts the right code gives %j',
  async (attemptCount, expectedResult) => {
    const email = `attempts${attemptCount}@example.com`;
    const code = await requestCode(email);
    await sendWrongCodes(email, code, attemptCount);
    expect(await Promise.allSettled([verifyCode(email, code)])).toMatchObject([
      expectedResult,
    ]);
  },
);

test('the attempt limit survives a resend and does not lock out another IP address', async () => {
  const email = 'limited@example.com';
  await sendWrongCodes(email, await requestCode(email), 5);
  await sendWrongCodes(email, await requestCode(email), 5);
  const code = await requestCode(email);
  await expect(verifyCode(email, code)).rejects.toMatchObject({
    status: 429,
    details: {retryAfterSeconds: expect.any(Number)},
  });
  await expect(
    consumeCode(
      server.context,
      {email, ipAddress: '192.0.2.7', purpose: 'sign-in'},
      code,
    ),
  ).resolves.toBeUndefined();
});

test('a request whose mail fails leaves the delivered code valid', async () => {
  const email = 'outage@example.com';
  const code = await requestCode(email);
  server.mailbox.isAvailable = false;
  await expect(requestCode(email)).rejects.toMatchObject({
    code: 'mail_unavailable',
  });
  server.mailbox.isAvailable = true;
  expect(await verifyCode(email, code)).toMatchObject({user: {email}});
});

test('a server without legal addresses reports none', async () => {
  expect(await guest.auth.getLegalLinks()).toEqual({
    privacyPolicyUrl: null,
    termsUrl: null,
  });
});

test('a deletion code does not sign in', async () => {
  const email = 'purpose@example.com';
  await sendCode(server.context, {
    email,
    ipAddress: '192.0.2.7',
    purpose: 'account deletion',
  });
  await expect(
    verifyCode(email, server.mailbox.getLatestCode(email)),
  ).rejects.toMatchObject({code: 'invalid_code'});
});

test('codes and tokens are not stored in clear text', async () => {
  const code = await requestCode('stored@example.com');
  expect(
    JSON.stringify(
      await server.database.selectFrom('signInCodes').selectAll().execute(),
    ),
  ).not.toMatch(new RegExp(`${code}|stored@`));
  const {token} = await verifyCode('stored@example.com', code);
  expect(
    JSON.stringify(
      await server.database.selectFrom('sessions').selectAll().execute(),
    ),
  ).not.toContain(token);
});

test('a profile update cannot set isUS or staff roles', async () => {
  const user = await createTestUser(server);
  expect(
    await user.api.auth.updateCurrentUser({
      body: {region: 'FR', isUS: true, staffRoles: ['admin']},
    }),
  ).toMatchObject({isUS: false, staffRoles: []});
});

test('signing out revokes one session, and signing out everywhere revokes all', async () => {
  const [first, second, third] = [
    await createTestUser(server, {email: 'many@example.com'}),
    await createTestUser(server, {email: 'many@example.com'}),
    await createTestUser(server, {email: 'many@example.com'}),
  ];
  await first.api.auth.signOut();
  await expect(first.api.auth.getCurrentUser()).rejects.toMatchObject({
    status: 401,
  });
  await second.api.auth.signOutEverywhere();
  await expect(third.api.auth.getCurrentUser()).rejects.toMatchObject({
    status: 401,
  });
});

test('a session expires only when unused for 90 days', async () => {
  const [activeUser, idleUser] = [
    await createTestUser(server),
    await createTestUser(server),
  ];
  for (let periodIndex = 0; periodIndex < 2; periodIndex++) {
    await server.advanceClock(60 * DAY_MS);
    await activeUser.api.auth.getCurrentUser();
  }
  await expect(idleUser.api.auth.getCurrentUser()).rejects.toMatchObject({
    status: 401,
  });
});

test('the clean-up job deletes only expired codes and sessions', async () => {
  await createTestUser(server);
  await requestCode('expired@example.com');
  await server.advanceClock(91 * DAY_MS);
  const user = await createTestUser(server);
  const code = await requestCode(user.email);

  await runPeriodicJob(server.context, 'delete_expired_credentials');
  expect(
    await server.database.selectFrom('sessions').select('userId').execute(),
  ).toEqual([{userId: user.id}]);
  expect(
    await server.database.selectFrom('signInCodes').selectAll().execute(),
  ).toHaveLength(1);
  await verifyCode(user.email, code);
});

test("an operator's new staff account receives its auth subject at sign-in", async () => {
  const email = 'new.reviewer@example.com';
  await setStaffRole(server.context, email, 'reviewer', true);
  expect(await createTestUser(server, {email})).toMatchObject({
    staffRoles: ['reviewer'],
    authSubject: getAuthSubject(server.context, email),
  });
});

test('a role change does not restore a concurrently revoked role', async () => {
  const {id, email} = await createTestUser(server, {role: 'admin'});
  const transaction = await server.database.startTransaction().execute();
  await updateUser(transaction, id, {staffRoles: []});
  const roleChange = setStaffRole(server.context, email, 'support', false);
  await waitForBlockedQuery(server);
  await transaction.commit().execute();
  expect(await roleChange).toEqual([]);
});
