import {formatSenderItemId, systemClock} from '@cartpenny/domain';
import Ajv from 'ajv';
import axios from 'axios';
import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {FAKE_PAYPAL_CREDENTIALS, FakePayPal} from '../../dev/fakes/fakePayPal';
import {startHttpServer} from '../../server/src/http/startHttpServer';
import {
  buildPayoutBody,
  PayPalClient,
  type PayoutOrder,
} from '../../server/src/integrations/payPal/payPalClient';

const ORDERS: PayoutOrder[] = (['paypal', 'venmo'] as const).flatMap(method =>
  ['dana@example.com', '3125550142'].map(destination => ({
    senderItemId: formatSenderItemId(
      {id: randomUUID(), userId: randomUUID()},
      999_999,
    ),
    method,
    destination,
    amountCents: 123_405,
  })),
);

/** Checks the client's requests and the fake's replies against PayPal's OpenAPI document. */
export async function runEvaluation(dataDirectory: string): Promise<boolean> {
  const {components} = JSON.parse(
    await readFile(
      path.join(dataDirectory, 'paypal/payments_payouts_batch_v1.json'),
      'utf8',
    ),
  );
  const ajv = new Ajv({strict: false, validateFormats: false}).addSchema(
    {components},
    'paypal',
  );
  const payPal = new FakePayPal();
  const server = await startHttpServer(payPal.app);
  const {clientId, clientSecret} = FAKE_PAYPAL_CREDENTIALS;
  const client = new PayPalClient(
    {
      PAYPAL_URL: server.url,
      PAYPAL_CLIENT_ID: clientId,
      PAYPAL_CLIENT_SECRET: clientSecret,
      PAYPAL_TIMEOUT_MS: 5000,
    },
    systemClock,
  );

  const messages: [schemaName: string, body: unknown][] = [];
  for (const order of ORDERS) {
    await client.sendPayout(order);
    const {data: batch} = await axios.get(
      `${server.url}/v1/payments/payouts/${payPal.batches.at(-1)?.batchId}`,
      {
        headers: {Authorization: `Bearer ${[...payPal.accessTokens][0]}`},
      },
    );
    messages.push(
      ['create_payout_request', buildPayoutBody(order)],
      ['payout_batch', batch],
    );
  }
  await server.stop();

  const errors = messages.flatMap(([schemaName, body]) =>
    ajv.validate(`paypal#/components/schemas/${schemaName}`, body)
      ? []
      : `${schemaName}: ${ajv.errorsText()}`,
  );
  errors.forEach(error => console.log(error));
  console.log(
    `${messages.length - errors.length} of ${messages.length} requests and replies match PayPal's schemas`,
  );
  return errors.length === 0;
}
