import {NUTELLA_BARCODE} from '../../../dev/fakes/fakeOpenFoodFacts';
import {
  createTestUser,
  startTestServer,
  uploadTestImage,
} from '../../../dev/testing';
import {withUnwritableMedia} from './testing/withUnwritableMedia';

let server;
let user;

beforeAll(async () => {
  server = await startTestServer();
  user = await createTestUser(server);
});
afterAll(() => server.stop());

test('code requests fail with mail_unavailable while SMTP is down, and use none of the quota', async () => {
  const {mailbox} = server;
  const {email, api} = user;

  mailbox.isAvailable = false;
  // More retries than the hourly limit, which must not lock the user out after the outage.
  for (let index = 0; index < 11; index++) {
    await expect(api.auth.requestCode({body: {email}})).rejects.toMatchObject({
      status: 503,
      code: 'mail_unavailable',
    });
  }

  mailbox.isAvailable = true;
  await api.auth.requestCode({body: {email}});
  await expect(
    api.auth.verifyCode({body: {email, code: mailbox.getLatestCode(email)}}),
  ).resolves.toMatchObject({user: {id: user.id}});
});

test('a product lookup gives a 503 while Open Food Facts is down, and the failure is not cached', async () => {
  const getProduct = () =>
    user.api.products.getProduct({params: {barcode: NUTELLA_BARCODE}});
  server.openFoodFacts.behavior = 'failing';
  await expect(getProduct()).rejects.toMatchObject({
    status: 503,
    code: 'product_lookup_failed',
  });
  server.openFoodFacts.behavior = 'normal';
  expect((await getProduct()).name).toBe('Nutella');
});

test('an upload gives a 503 while the media directory is unwritable, and works afterwards', async () => {
  const earlierKey = await uploadTestImage(user);
  await expect(
    withUnwritableMedia(server, () => uploadTestImage(user)),
  ).rejects.toMatchObject({
    status: 503,
    code: 'storage_unavailable',
    message: expect.stringContaining('MEDIA_DIRECTORY'),
  });
  const keys = [earlierKey, await uploadTestImage(user)];
  for (const key of keys) {
    const image = await user.api.media.getImage({params: {key}});
    expect(image.byteLength).toBeGreaterThan(0);
  }
  expect(
    await server.database.selectFrom('media').select('key').execute(),
  ).toHaveLength(2);
});
