import {insertApprovedReceipt} from '../../../../dev/seed/insertApprovedReceipt';
import {
  activateTestOffers,
  createTestOffer,
  createTestUser,
  startTestServer,
} from '../../../../dev/testing';
import {getAuthSubject} from '../auth';
import {expectValidLedger} from '../ledger/testing/expectValidLedger';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => expectValidLedger(server));
afterAll(() => server.stop());

async function readRedeemedCount(email, offer) {
  const user = await createTestUser(server, {email});
  await activateTestOffers(server, user, [offer]);
  const {activations} = await user.api.offers.listActivations();
  return activations.find(({offerId}) => offerId === offer.id).redeemedCount;
}

test.each([
  [[1, 2, 3, 4, 5, 6].map(tag => `name+${tag}@example.com`), 1],
  [['ab@gmail.com', 'a.b@gmail.com', 'a.b+x@googlemail.com'], 1],
  [['cd@example.com', 'c.d@example.com', 'cd@example.org'], 3],
])(
  'concurrent credits of a once-only offer to %j pay %i',
  async (emails, expectedCount) => {
    const offer = await createTestOffer(server);
    const users = await Promise.all(
      emails.map(email => createTestUser(server, {email})),
    );
    const results = await Promise.allSettled(
      users.map((user, index) =>
        insertApprovedReceipt(server.context, {
          userId: user.id,
          retailerId: offer.retailerIds[0],
          totalCents: 1000 + index,
          approvedAt: server.clock.now(),
          offers: [offer],
        }),
      ),
    );
    expect(new Set(users.map(({id}) => id)).size).toBe(emails.length);
    expect(results.flatMap(({reason}) => reason?.message ?? [])).toEqual(
      Array(emails.length - expectedCount).fill(
        expect.stringContaining('limit_reached'),
      ),
    );
  },
);

test.each([
  ['e.f@gmail.com', 'e.f+new@gmail.com', 'ef@googlemail.com'],
  ['gone+1@example.com', 'gone+1@example.com', 'gone+2@example.com'],
  ['plain@example.com', 'plain+1@example.com', 'plain+2@example.com'],
])(
  'a count that a deleted %s left under its own address limits %s, and then %s',
  async (deletedEmail, ...emails) => {
    const offer = await createTestOffer(server);
    await server.database
      .insertInto('redemptions')
      .values({
        authSubject: getAuthSubject(server.context, deletedEmail),
        offerId: offer.id,
        redeemedCount: 1,
      })
      .execute();
    for (const email of emails) {
      expect(await readRedeemedCount(email, offer)).toBe(1);
    }
  },
);
