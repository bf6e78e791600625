import {HOUR_MS} from '@cartpenny/domain';
import {parse} from 'csv-parse/sync';
import {range} from 'es-toolkit';
import {createTestUser, startTestServer} from '../../../../dev/testing';
import {
  createTestTicket,
  sendTestReply,
} from '../tickets/testing/ticketFactories';
import {recordAuditEntry} from './auditRepository';

let server, admin, agent;

beforeAll(async () => {
  server = await startTestServer({
    environment: {REPORTING_TIME_ZONE: 'America/New_York'},
  });
  admin = await createTestUser(server, {role: 'admin'});
  agent = await createTestUser(server, {role: 'support'});
  // Three entries in each hour from midnight of January 1 in New York.
  for (const index of range(120)) {
    await recordAuditEntry(server.database, {
      staffUserId: index % 4 === 0 ? agent.id : null,
      action: 'offer.update',
      subjectId: `subject-${index}`,
      createdAt: new Date(
        Date.parse('2020-01-01T05:00:00Z') + Math.floor(index / 3) * HOUR_MS,
      ),
    });
  }
});
afterAll(() => server.stop());

async function listEntries(query) {
  const {entries, nextCursor} = await admin.api.audit.searchEntries({query});
  return nextCursor
    ? [...entries, ...(await listEntries({...query, cursor: nextCursor}))]
    : entries;
}

test('the pages and the file list each entry once, newest first', async () => {
  const query = {action: 'offer.update'};
  const expectedIds = range(120).map(index => `subject-${119 - index}`);
  expect((await listEntries(query)).map(({subjectId}) => subjectId)).toEqual(
    expectedIds,
  );
  const file = Buffer.from(await admin.api.audit.downloadEntries({query}));
  expect(
    parse(file, {bom: true, columns: true}).map(row => row['Subject id']),
  ).toEqual(expectedIds);
  expect((await admin.api.audit.searchEntries({query})).actions).toEqual([
    'offer.update',
    'report.download',
    'staff.grant',
  ]);
});

test('filters combine, and dates are those of the reporting time zone', async () => {
  const day = {startDate: '2020-01-01', endDate: '2020-01-01'};
  expect(await listEntries(day)).toHaveLength(72);
  expect(await listEntries({...day, staffUserId: agent.id})).toHaveLength(18);
  expect(
    await listEntries({...day, search: agent.email.toUpperCase()}),
  ).toHaveLength(18);
  expect(await listEntries({search: 'subject-7'})).toHaveLength(1);
});

test("a shopper's address finds the actions on their tickets, and stays out of the log", async () => {
  const shopper = await createTestUser(server);
  const {id} = await createTestTicket(shopper.api);
  await sendTestReply(agent, id);
  const query = {search: shopper.email};
  expect(await listEntries(query)).toMatchObject([
    {action: 'ticket.reply', subjectId: id},
  ]);
  await admin.api.audit.downloadEntries({query});
  expect(
    JSON.stringify(await listEntries({action: 'report.download'})),
  ).not.toContain(shopper.email);
});
