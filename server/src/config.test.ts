import {configSchema, parseEnvironment} from './config';

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/cartpenny',
  PUBLIC_URL: 'https://cartpenny.example/',
  HMAC_SECRET: '9f86d081884c7d659a2feaa0c55ad015a3bf4f1b2b0b822c',
  MEDIA_DIRECTORY: 'media',
  SMTP_URL: 'smtps://smtp.example.com',
  MAIL_FROM: 'hello@cartpenny.example',
  PAYPAL_URL: 'http://127.0.0.1:4000',
  PAYPAL_CLIENT_ID: 'id',
  PAYPAL_CLIENT_SECRET: 'secret',
};

test('defaults listen on loopback and trust only a proxy there', () => {
  expect(
    parseEnvironment(configSchema, {...VALID_ENVIRONMENT, PORT: ''}),
  ).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    TRUSTED_PROXIES: ['loopback'],
    PUBLIC_URL: 'https://cartpenny.example',
  });
});

test.each([
  ...Object.keys(VALID_ENVIRONMENT).map(name => [name, '']),
  ['HMAC_SECRET', 'short'],
  ['HMAC_SECRET', 'ab'.repeat(32)],
  ['PUBLIC_URL', 'http://cartpenny.example'],
  ['PAYPAL_URL', 'paypal'],
  ['TRUSTED_PROXIES', 'true'],
  ['PORT', '70000'],
  ['BLOCKLIST_PATH', 'missing.txt'],
])('%s=%j is refused by name', (name, value) => {
  expect(() =>
    parseEnvironment(configSchema, {...VALID_ENVIRONMENT, [name]: value}),
  ).toThrow(`Invalid configuration. ${name}`);
});
