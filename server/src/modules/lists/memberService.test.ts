import {DAY_MS, MAX_LIST_MEMBER_COUNT, MINUTE_MS} from '@cartpenny/domain';
import {
  createTestApi,
  createTestUser,
  startTestServer,
} from '../../../../dev/testing';
import {addTestMember, createTestList} from './testing/listFactories';

let server;
let owner;
let member;
let listId;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  [owner, member] = [
    await createTestUser(server),
    await createTestUser(server),
  ];
  listId = await createTestList(owner);
});
afterAll(() => server.stop());

const createToken = async (user = owner) =>
  (await user.api.lists.createInvite({params: {listId}})).token;

const getOutcome = request =>
  request.then(
    () => 'ok',
    error => error.code,
  );

const joinList = (user, token) =>
  getOutcome(user.api.lists.joinList({body: {token}}));

const removeMember = (user, {id: userId}) =>
  getOutcome(user.api.lists.removeMember({params: {listId, userId}}));

async function fetchLandingPage(token) {
  const response = await fetch(
    `${server.url}/invites/${encodeURIComponent(token)}`,
  );
  return {status: response.status, html: await response.text()};
}

test('of several users who race for one invite, exactly one joins', async () => {
  const token = await createToken();
  const users = await Promise.all(
    Array.from({length: 4}, () => createTestUser(server)),
  );
  const outcomes = await Promise.all(users.map(user => joinList(user, token)));
  expect(outcomes.toSorted()).toEqual([
    'invite_used',
    'invite_used',
    'invite_used',
    'ok',
  ]);
  expect(await joinList(users[outcomes.indexOf('ok')], token)).toBe('ok');
  expect(
    await createTestApi(server).lists.previewInvite({params: {token}}),
  ).toEqual({status: 'used'});
  expect(await fetchLandingPage(token)).toEqual({
    status: 410,
    html: expect.stringContaining('already been used'),
  });
});

test("previews and a member's own visit leave an invite unused", async () => {
  const token = await createToken();
  expect((await fetchLandingPage(token)).html).toContain(
    `href="cartpenny://invites/${token}"`,
  );
  expect(await member.api.lists.previewInvite({params: {token}})).toMatchObject(
    {status: 'valid', listName: 'Groceries'},
  );
  expect(await owner.api.lists.previewInvite({params: {token}})).toEqual({
    status: 'member',
    listId,
  });
  expect([await joinList(owner, token), await joinList(member, token)]).toEqual(
    ['ok', 'ok'],
  );
});

test('an invite expires after 7 days', async () => {
  const tokens = [await createToken(), await createToken()];
  await server.advanceClock(7 * DAY_MS - MINUTE_MS);
  expect(await joinList(member, tokens[0])).toBe('ok');
  await server.advanceClock(MINUTE_MS);
  expect(await joinList(await createTestUser(server), tokens[1])).toBe(
    'invite_expired',
  );
  expect((await fetchLandingPage(tokens[1])).html).toContain('has expired');
});

test('HTML and line breaks in names stay text on the landing page', async () => {
  owner = await createTestUser(server, {displayName: '<img src=x>\r\n<i>Dana'});
  listId = await createTestList(owner, {
    name: '</title><script>a()</script>\r\n"B" & {{token}}',
  });
  const {html} = await fetchLandingPage(await createToken());
  expect(html).not.toMatch(/<script|<img|<i>/);
  expect(html).toContain(
    '&lt;script&gt;a()&lt;&#x2F;script&gt; &quot;B&quot; &amp; {{token}}',
  );
  expect(html).toContain('&lt;i&gt;Dana');
  expect(await fetchLandingPage('"><script>')).toEqual({
    status: 404,
    html: expect.not.stringContaining('script'),
  });
});

test('only the owner removes others, a member can leave, and the owner cannot', async () => {
  const otherMember = await createTestUser(server);
  await addTestMember(owner, listId, member);
  await addTestMember(member, listId, otherMember);
  expect(await removeMember(member, otherMember)).toBe('list_owner_only');
  expect(await removeMember(member, owner)).toBe('list_owner_only');
  expect(await removeMember(owner, owner)).toBe('list_owner_cannot_leave');
  expect(await removeMember(member, member)).toBe('ok');
  expect(await removeMember(owner, otherMember)).toBe('ok');
  expect((await owner.api.lists.listLists()).lists[0].members).toMatchObject([
    {userId: owner.id},
  ]);
});

test('a removed member cannot return with the used invite or one that they created', async () => {
  const usedToken = await createToken();
  await joinList(member, usedToken);
  const ownToken = await createToken(member);
  await removeMember(owner, member);
  expect([
    await joinList(member, usedToken),
    await joinList(member, ownToken),
  ]).toEqual(['invite_used', 'invite_invalid']);
});

test('a full list refuses a join and keeps the invite for later', async () => {
  const token = await createToken();
  const users = await Promise.all(
    Array.from({length: MAX_LIST_MEMBER_COUNT - 1}, () =>
      createTestUser(server),
    ),
  );
  await Promise.all(users.map(user => addTestMember(owner, listId, user)));
  expect([
    await joinList(member, token),
    await getOutcome(createToken()),
  ]).toEqual(['member_limit', 'member_limit']);
  await removeMember(owner, users[0]);
  expect(await joinList(member, token)).toBe('ok');
});

test('a removed member needs a link made after the removal, and an older one still admits others', async () => {
  await addTestMember(owner, listId, member);
  const token = await createToken();
  await removeMember(owner, member);
  expect(await member.api.lists.previewInvite({params: {token}})).toEqual({
    status: 'invalid',
  });
  expect([
    await joinList(member, token),
    await joinList(await createTestUser(server), token),
    await joinList(member, await createToken()),
  ]).toEqual(['invite_invalid', 'ok', 'ok']);
  expect((await member.api.lists.listLists()).departures).toEqual([]);
});

test('members see the open invites, and only the owner revokes those of others', async () => {
  await addTestMember(owner, listId, member);
  const tokens = [await createToken(), await createToken(member)];
  const listInvites = async () =>
    (await member.api.lists.listInvites({params: {listId}})).invites;
  const [memberInvite, ownerInvite] = await listInvites();
  const revokeInvite = (user, {id: inviteId}) =>
    getOutcome(user.api.lists.revokeInvite({params: {listId, inviteId}}));
  expect([
    await revokeInvite(member, ownerInvite),
    await revokeInvite(owner, memberInvite),
    await revokeInvite(owner, memberInvite),
    await joinList(await createTestUser(server), tokens[1]),
  ]).toEqual(['list_owner_only', 'ok', 'ok', 'invite_invalid']);
  expect(await listInvites()).toEqual([ownerInvite]);
});
