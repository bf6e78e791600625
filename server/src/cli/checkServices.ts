import {emailSchema, systemClock} from '@cartpenny/domain';
import {InvalidArgumentError, type Command} from 'commander';
import {configSchema, parseEnvironment} from '../config';
import {Mailer} from '../integrations/mailer';
import {OpenFoodFactsClient} from '../integrations/openFoodFacts/openFoodFactsClient';
import {PayPalClient} from '../integrations/payPal/payPalClient';
import {
  createPayPalChecks,
  isPayPalTestUrl,
  type ServiceCheck,
} from '../integrations/payPal/sandboxChecks';

/** Nutella, the product of Open Food Facts' own API examples. */
const SAMPLE_GTIN = '03017620422003';

const serviceConfigSchema = configSchema.pick({
  SMTP_URL: true,
  MAIL_FROM: true,
  OPEN_FOOD_FACTS_URL: true,
  PAYPAL_URL: true,
  PAYPAL_CLIENT_ID: true,
  PAYPAL_CLIENT_SECRET: true,
  PAYPAL_TIMEOUT_MS: true,
});

function parseAddress(text: string): string {
  const address = emailSchema.safeParse(text).data;
  if (!address) {
    throw new InvalidArgumentError('It must be an e-mail address.');
  }
  return address;
}

/** Runs one service's checks. Each depends on those before it, so a failure ends the sequence. */
async function runChecks(checks: ServiceCheck[]): Promise<void> {
  for (const {name, isOptional, run} of checks) {
    try {
      console.log(`ok      ${name}: ${await run()}`);
    } catch (error) {
      console.log(
        `${isOptional ? 'warning' : 'FAILED '} ${name}: ${(error as Error).message}`,
      );
      if (!isOptional) {
        process.exitCode = 1;
        return;
      }
    }
  }
}

async function checkServices(options: {
  to?: string;
  receiver?: string;
}): Promise<void> {
  const config = parseEnvironment(serviceConfigSchema, process.env);
  await runChecks([
    {
      name: 'send an e-mail',
      async run() {
        const to = options.to ?? config.MAIL_FROM;
        await new Mailer(config.SMTP_URL, config.MAIL_FROM).sendMail({
          to,
          subject: 'Cartpenny service check',
          text: 'Cartpenny can send e-mail with these settings.',
        });
        return `accepted for ${to}`;
      },
    },
  ]);
  await runChecks([
    {
      name: 'read a product',
      async run() {
        const reply = await new OpenFoodFactsClient(config).fetchProduct(
          SAMPLE_GTIN,
        );
        if (reply.status !== 'found') {
          throw new Error(
            `product ${SAMPLE_GTIN} returned ${'reason' in reply ? reply.reason : reply.status}`,
          );
        }
        return reply.facts.name ?? SAMPLE_GTIN;
      },
    },
  ]);
  if (isPayPalTestUrl(config.PAYPAL_URL)) {
    await runChecks(
      createPayPalChecks(
        new PayPalClient(config, systemClock),
        options.receiver,
      ),
    );
  } else {
    console.log(
      'skipped PayPal: PAYPAL_URL is not a sandbox or loopback address, so a payout would move real money',
    );
  }
}

export function registerCheckServices(program: Command): void {
  program
    .command('check-services')
    .description(
      'send an e-mail, read a product and try a sandbox payout; exits with 1 on a failure',
    )
    .option(
      '--to <address>',
      'who receives the e-mail (default: MAIL_FROM)',
      parseAddress,
    )
    .option(
      '--receiver <address>',
      'also pay this PayPal sandbox account',
      parseAddress,
    )
    .action(checkServices);
}
