import express, {type Express} from 'express';
import {z} from 'zod';
import {createErrorHandler} from '../../server/src/http/errorHandler';
import {parseInput} from '../../server/src/http/parseInput';
import {PAYOUT_OUTCOMES} from '../fakes/fakePayPal';
import {listSampleCodes} from '../samples/sampleCodes';
import {listSampleOrders} from '../samples/sampleOrders';
import {listSampleReceipts} from '../samples/sampleReceipts';
import {TEST_LOGINS} from '../seed/testLogins';
import type {DevServer} from './startDevServer';

const clockChangeSchema = z.object({advanceMs: z.int().positive()});
const switchChangesSchema = z
  .object({
    payoutOutcome: z.enum(PAYOUT_OUTCOMES),
    isUnsafeVerdictForced: z.boolean(),
  })
  .partial();

/** The mailbox and the endpoints behind the dev console. */
export function createControlApp(server: DevServer): Express {
  const {mailbox, payPal, clock, switches} = server;
  const app = express().use(express.json());
  const getSwitches = (): object => ({
    ...switches,
    payoutOutcome: payPal.outcome,
    payoutOutcomes: PAYOUT_OUTCOMES,
  });

  app.get('/messages', (request, response) => {
    // An unescaped "+" in the address is decoded as a space.
    response.json(
      mailbox.listMessages(
        request.query.to?.toString().trim().replaceAll(' ', '+'),
      ),
    );
  });
  app.get('/logins', (_request, response) =>
    response.json({
      backOfficeUrl: `${server.url}/backoffice/`,
      logins: TEST_LOGINS,
    }),
  );
  app.get('/clock', (_request, response) =>
    response.json({offsetMs: clock.offsetMs}),
  );
  app.post('/clock', async (request, response) => {
    await server.advanceClock(
      parseInput(clockChangeSchema, request.body, 'body').advanceMs,
    );
    response.json({offsetMs: clock.offsetMs});
  });
  app.get('/switches', (_request, response) => response.json(getSwitches()));
  app.patch('/switches', (request, response) => {
    const changes = parseInput(switchChangesSchema, request.body, 'body');
    payPal.outcome = changes.payoutOutcome ?? payPal.outcome;
    switches.isUnsafeVerdictForced =
      changes.isUnsafeVerdictForced ?? switches.isUnsafeVerdictForced;
    response.json(getSwitches());
  });

  for (const [basePath, listSamples] of Object.entries({
    '/samples/codes': listSampleCodes,
    '/samples/orders': listSampleOrders,
    '/samples/receipts': listSampleReceipts,
  })) {
    app.get(basePath, (_request, response) => {
      response.json(
        listSamples(clock.now()).map(({label}, index) => ({
          label,
          imagePath: `${basePath}/${index}`,
        })),
      );
    });
    app.get(`${basePath}/:index`, async (request, response, next) => {
      const sample = listSamples(clock.now())[Number(request.params.index)];
      return sample
        ? response.type(sample.mimeType).send(await sample.renderImage())
        : next();
    });
  }
  return app.use(createErrorHandler(server.context.logger));
}
