import {
  formatTicketReference,
  MAX_SHOPPER_RESULT_COUNT,
  MINUTE_MS,
} from '@cartpenny/domain';
import {omit, range} from 'es-toolkit';
import {randomUUID} from 'node:crypto';
import {
  createTestCredit,
  createTestImage,
  createTestOffer,
  createTestUser,
  startTestServer,
  uploadTestImage,
} from '../../../../dev/testing';
import {createPopulatedAccount} from '../accounts/testing/createPopulatedAccount';
import {requestTestPayout} from '../payouts/testing/requestTestPayout';
import {submitTestReceipt} from '../receipts/testing/submitTestReceipt';

let server, admin, agent;

beforeAll(async () => {
  server = await startTestServer();
  admin = await createTestUser(server, {role: 'admin'});
  agent = await createTestUser(server, {role: 'support'});
});
afterAll(() => server.stop());

const searchShoppers = search =>
  agent.api.shoppers.searchShoppers({query: {search}});
const findEmails = async search =>
  (await searchShoppers(search)).shoppers.map(({email}) => email);
const getRecord = ({id}, query = {}) =>
  agent.api.shoppers.getRecord({params: {shopperId: id}, query});

async function cashOut(user, destination) {
  await createTestCredit(server, user, 500);
  return requestTestPayout(user, 500, {destination});
}

describe('search', () => {
  const email = 'm.oneil_77@gmail.com';
  let user;

  beforeAll(async () => {
    user = await createTestUser(server, {
      email,
      displayName: 'María José O’Neil-Ávila',
    });
    await cashOut(user, '3125550142');
    await server.runJobs();
    await user.api.payouts.linkAccount({
      body: {method: 'paypal', destination: 'wallet@example.org'},
    });
  });

  test.each([
    ' M.ONEIL_77@gmail.com ',
    'm.one',
    'Maria <m.oneil_77@gmail.com>',
    'moneil_77+other@googlemail.com',
    '@gmail.com',
    'maria',
    'ÁVILA, maría',
    "jos o'neil",
    '+1 (312) 555-0142',
    'Wallet@example.org',
  ])('finds the shopper by "%s"', async search => {
    expect(await findEmails(search)).toEqual([email]);
  });

  test.each(['maria smith', '%', '_', '\\', 'm.oneil_77@example.com'])(
    'finds nobody by "%s"',
    async search => {
      expect(await findEmails(search)).toEqual([]);
    },
  );

  test('follows a change of name', async () => {
    await createTestUser(server, {email, displayName: '王 Wei'});
    expect(await findEmails('王')).toEqual([email]);
    expect(await findEmails('maria')).toEqual([]);
  });

  test('counts a deleted account that had the destination', async () => {
    await user.api.accounts.deleteAccount();
    expect(await searchShoppers('312.555.0142')).toEqual({
      shoppers: [],
      hasMore: false,
      deletedAccountCount: 1,
    });
  });

  test('says when there are more matches than it lists', async () => {
    for (const index of range(MAX_SHOPPER_RESULT_COUNT + 1)) {
      await createTestUser(server, {email: `common.name${index}@example.com`});
    }
    for (const search of ['common', '']) {
      const {shoppers, hasMore} = await searchShoppers(search);
      expect([shoppers.length, hasMore]).toEqual([
        MAX_SHOPPER_RESULT_COUNT,
        true,
      ]);
    }
  });
});

test('a record has every section but no lists or scans, and each of its ids finds it', async () => {
  const {user} = await createPopulatedAccount(server, 'zephyrine');
  await server.runJobs();
  const record = await getRecord(user);
  const activity = await user.api.rewards.listEntries({query: {}});
  const expectRows = (...rows) =>
    expect.arrayContaining(rows.map(row => expect.objectContaining(row)));
  expect(record).toMatchObject({
    balance: await user.api.rewards.getBalance(),
    entries: {rows: activity.entries.map(entry => omit(entry, ['payout']))},
    receipts: {
      rows: expectRows(
        {rejectReason: 'zephyrine reason'},
        {creditedCents: 1200},
      ),
    },
    activations: {
      rows: expectRows({creditCount: 0}, {amountCents: 1200, creditCount: 1}),
    },
    payouts: {rows: [{destination: 'zephyrine.paypal@example.com'}]},
    tickets: {rows: [{excerpt: 'zephyrine question'}]},
    notes: {rows: [{text: 'zephyrine note'}]},
    relatedAccounts: [],
  });
  expect(JSON.stringify(record)).not.toMatch(
    /zephyrine (list|item|scan)|subject|fingerprint/i,
  );

  const {entries, receipts, payouts, tickets} = record;
  for (const id of [
    user.id.toUpperCase(),
    ...[entries, receipts, payouts, tickets].map(({rows}) => rows[0].id),
    formatTicketReference(tickets.rows[0].id),
    payouts.rows[0].externalId,
    payouts.rows[0].senderItemId,
  ]) {
    expect([id, await findEmails(id)]).toEqual([id, [user.email]]);
  }
});

test('the pages of a section list each row once', async () => {
  const user = await createTestUser(server);
  for (const amountCents of range(1, 13)) {
    await createTestCredit(server, user, amountCents);
  }
  const pages = await Promise.all(
    range(3).map(entriesPage => getRecord(user, {entriesPage})),
  );
  expect(
    pages.flatMap(({entries}) =>
      entries.rows.map(({amountCents}) => amountCents),
    ),
  ).toEqual(range(1, 13).reverse());
});

test('a visit and a repeated note are each audited once', async () => {
  const user = await createTestUser(server);
  const request = {
    params: {shopperId: user.id},
    body: {id: randomUUID(), text: 'Called back'},
  };
  await getRecord(user);
  await Promise.all([
    agent.api.shoppers.addNote(request),
    agent.api.shoppers.addNote(request),
  ]);
  expect((await getRecord(user)).notes.rows).toMatchObject([
    {text: 'Called back', authorEmail: agent.email},
  ]);
  await server.advanceClock(6 * MINUTE_MS);
  await getRecord(user);

  expect(
    (await admin.api.audit.searchEntries({query: {search: user.email}}))
      .entries,
  ).toMatchObject(
    ['shopper.view', 'shopper.add_note', 'shopper.view'].map(action => ({
      action,
      staffEmail: agent.email,
      subjectEmail: user.email,
    })),
  );
});

test('accounts are related by destination, mailbox, image and purchase, but not by an equal total', async () => {
  const users = [];
  for (const name of [
    'ring.leader',
    'ringleader+2',
    'payee',
    'copier',
    'buyer',
    'stranger',
  ]) {
    users.push(await createTestUser(server, {email: `${name}@gmail.com`}));
  }
  const [user, alias, payee, copier, buyer, stranger] = users;
  const offers = [await createTestOffer(server, {maxPerUser: 5})];
  const image = await createTestImage();
  for (const sender of [user, copier]) {
    await submitTestReceipt(server, sender, {
      offers,
      imageKeys: [await uploadTestImage(sender, image)],
    });
  }
  for (const [sender, purchaseTime, transactionNumber] of [
    [user, '10:15', '4411'],
    [buyer, '10:15', '4411'],
    [stranger, '18:40', '9020'],
  ]) {
    await submitTestReceipt(server, sender, {
      offers,
      totalCents: 999,
      extraction: {purchaseTime, transactionNumber},
    });
  }
  await cashOut(user, 'shared@example.com');
  await cashOut(payee, 'Shared@example.com');
  const getRelations = async shopper =>
    Object.fromEntries(
      (await getRecord(shopper)).relatedAccounts.map(account => [
        account.email ?? account.userId,
        account.relations,
      ]),
    );

  expect(await getRelations(user)).toEqual({
    [payee.email]: ['destination'],
    [alias.email]: ['mailbox'],
    [copier.email]: ['image'],
    [buyer.email]: ['purchase'],
  });
  expect(await getRelations(copier)).toEqual({[user.email]: ['image']});

  await payee.api.accounts.deleteAccount();
  await copier.api.accounts.deleteAccount();
  expect(await getRelations(user)).toMatchObject({
    [payee.id]: ['destination'],
    null: ['image'],
  });
});
