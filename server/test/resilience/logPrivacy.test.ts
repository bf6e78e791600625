import {sql} from 'kysely';
import {NUTELLA_BARCODE} from '../../../dev/fakes/fakeOpenFoodFacts';
import {
  createTestApi,
  createTestCredit,
  createTestUser,
  uploadTestImage,
  waitUntil,
} from '../../../dev/testing';
import {createTestList} from '../../src/modules/lists/testing/listFactories';
import {requestTestPayout} from '../../src/modules/payouts/testing/requestTestPayout';
import {createScanOperation} from '../../src/modules/scans/testing/createScanOperation';
import {
  createTestTicket,
  sendTestReply,
} from '../../src/modules/tickets/testing/ticketFactories';
import {connectUser} from './testing/connectUser';
import {setUpCluster} from './testing/setUpCluster';
import {withUnwritableMedia} from './testing/withUnwritableMedia';

const MARKER = 'confidential';
const EMAIL = `${MARKER}@example.com`;
const SCANNED_URL = `https://${MARKER}.example/path`;
const PHONE_NUMBER = '4155550134';
const LATITUDE = 41.878113;

const cluster = setUpCluster();

async function expectStatus(request, status) {
  await expect(request).rejects.toMatchObject({status});
}

/** Makes `operation` on the table fail with a PostgreSQL error that quotes the whole row. */
function installFailingTrigger(operation, tableName) {
  return sql
    .raw(
      `create or replace function raise_row() returns trigger language plpgsql
        as $$ begin raise exception 'row: %', new using detail = new::text; end $$;
      create trigger raise_row before ${operation} on ${tableName} for each row execute function raise_row()`,
    )
    .execute(cluster.server.database);
}

test('debug logs hold no tokens, codes, addresses, scans or locations, even after failures', async () => {
  const {server} = cluster;
  const {mailbox, payPal, openFoodFacts, environment} = server;
  const serverProcess = await cluster.startProcess({LOG_LEVEL: 'debug'});
  const {url, outputLines} = serverProcess;
  const waitForLog = pattern =>
    waitUntil(() => outputLines.some(line => pattern.test(line)));
  const guestApi = createTestApi(serverProcess);

  await guestApi.auth.requestCode({body: {email: EMAIL}});
  const code = mailbox.getLatestCode(EMAIL);
  const session = await guestApi.auth.verifyCode({body: {email: EMAIL, code}});
  await expectStatus(
    guestApi.auth.verifyCode({body: {email: EMAIL, code}}),
    400,
  );
  const user = connectUser(
    {...session.user, token: session.token},
    serverProcess,
  );
  const invite = await user.api.lists.createInvite({
    params: {listId: await createTestList(user, {name: MARKER})},
  });
  await guestApi.lists.previewInvite({params: invite});
  await fetch(`${url}/invites/${invite.token}`);
  await fetch(`${url}/invites/${invite.token}%`);
  await fetch(`${url}/unknown/${invite.token}?email=${EMAIL}`);
  await fetch(`${url}/auth/code`, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: `{"email": ${EMAIL}}`,
  });
  await guestApi.links.checkLink({body: {url: SCANNED_URL}});
  await guestApi.storeLocator.listStores({query: {lat: LATITUDE, lng: -87.6}});
  const saveScan = () =>
    user.api.scans.applyOperations({
      body: {operations: [createScanOperation({escapedValue: SCANNED_URL})]},
    });
  await saveScan();
  const ticket = await createTestTicket(guestApi, {contactEmail: EMAIL});

  mailbox.isAvailable = false;
  await expectStatus(guestApi.auth.requestCode({body: {email: EMAIL}}), 503);
  await sendTestReply(
    await createTestUser(server, {role: 'support'}),
    ticket.id,
  );
  await waitForLog(/mail_ticket_reply.+"job failed"/);
  openFoodFacts.behavior = 'failing';
  await expectStatus(
    guestApi.products.getProduct({params: {barcode: NUTELLA_BARCODE}}),
    503,
  );
  await expectStatus(
    withUnwritableMedia(server, () => uploadTestImage(user)),
    503,
  );
  await installFailingTrigger('insert', 'scans');
  await expectStatus(saveScan(), 500);
  await createTestCredit(server, user, 1000);
  payPal.outcome = 'pay_and_lose_reply';
  await requestTestPayout(user, 500, {
    method: 'venmo',
    destination: PHONE_NUMBER,
  });
  await waitForLog(/PayPal did not confirm payout/);
  await requestTestPayout(user, 500, {destination: EMAIL});
  await installFailingTrigger('update', 'payouts');
  await waitForLog(/process_payout.+"job failed"/);
  await serverProcess.stop();

  const secrets = [
    MARKER,
    PHONE_NUMBER,
    NUTELLA_BARCODE,
    String(LATITUDE),
    session.token,
    invite.token,
    ticket.request.ticketToken,
    environment.HMAC_SECRET,
    environment.PAYPAL_CLIENT_SECRET,
    ...payPal.accessTokens,
  ];
  // Six digits also occur by chance inside times, process ids and UUIDs.
  const codePattern = new RegExp(`(?<!"pid":)\\b${code}\\b`);
  expect(
    outputLines.filter(
      line =>
        codePattern.test(line) || secrets.some(secret => line.includes(secret)),
    ),
  ).toEqual([]);
  expect(outputLines.map(line => JSON.parse(line).error?.code)).toEqual(
    expect.arrayContaining([
      'mail_unavailable',
      'product_lookup_failed',
      'storage_unavailable',
      'P0001',
    ]),
  );
});
