import type {Clock} from '@cartpenny/domain';
import type {Environment} from '../../server/src/config';
import {startHttpServer} from '../../server/src/http/startHttpServer';
import {startFakeMailbox, type FakeMailbox} from '../fakes/fakeMailbox';
import {FakeOpenFoodFacts} from '../fakes/fakeOpenFoodFacts';
import {FAKE_PAYPAL_CREDENTIALS, FakePayPal} from '../fakes/fakePayPal';

export interface FakeServices {
  mailbox: FakeMailbox;
  payPal: FakePayPal;
  openFoodFacts: FakeOpenFoodFacts;
  /** The variables that point the server's real clients at these fakes. */
  environment: Environment;
  stop(): Promise<void>;
}

export async function startFakeServices(clock?: Clock): Promise<FakeServices> {
  const payPal = new FakePayPal(clock);
  const openFoodFacts = new FakeOpenFoodFacts();
  const [mailbox, payPalServer, openFoodFactsServer] = await Promise.all([
    startFakeMailbox(),
    startHttpServer(payPal.app),
    startHttpServer(openFoodFacts.app),
  ]);
  return {
    mailbox,
    payPal,
    openFoodFacts,
    environment: {
      SMTP_URL: mailbox.smtpUrl,
      PAYPAL_URL: payPalServer.url,
      PAYPAL_CLIENT_ID: FAKE_PAYPAL_CREDENTIALS.clientId,
      PAYPAL_CLIENT_SECRET: FAKE_PAYPAL_CREDENTIALS.clientSecret,
      OPEN_FOOD_FACTS_URL: openFoodFactsServer.url,
    },
    async stop() {
      await Promise.all([
        mailbox.stop(),
        payPalServer.stop(),
        openFoodFactsServer.stop(),
      ]);
    },
  };
}
