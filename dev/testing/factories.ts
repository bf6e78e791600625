import {
  calculateCheckDigit,
  createApiClient,
  DAY_MS,
  type ApiClient,
  type Offer,
  type Retailer,
  type StaffRole,
} from '@cartpenny/domain';
import axios from 'axios';
import type {Insertable} from 'kysely';
import {randomUUID} from 'node:crypto';
import sharp from 'sharp';
import type {Tables} from '../../server/src/database/schema';
import {createSession} from '../../server/src/modules/auth/sessionService';
import type {StoredUser} from '../../server/src/modules/auth/userRepository';
import {
  findOrCreateUser,
  setStaffRole,
  updateProfile,
} from '../../server/src/modules/auth/userService';
import {buildOfferFields} from '../seed/offerFactory';
import type {DevServer} from '../server/startDevServer';

let sequenceNumber = 0;

export interface TestUser extends StoredUser {
  token: string;
  api: ApiClient;
}

/** Returns a client that is signed in with `token`, or a guest's client. */
export function createTestApi(
  server: {url: string},
  token?: string,
): ApiClient {
  return createApiClient(
    axios.create({
      baseURL: server.url,
      proxy: false,
      headers: token ? {Authorization: `Bearer ${token}`} : {},
    }),
  );
}

interface TestUserOptions {
  email?: string;
  displayName?: string;
  region?: string;
  role?: StaffRole;
}

/** Creates a signed-in user. Repeating `email` adds a session to the same account. */
export async function createTestUser(
  server: DevServer,
  {
    email = `shopper${++sequenceNumber}@example.com`,
    displayName,
    region,
    role,
  }: TestUserOptions = {},
): Promise<TestUser> {
  const {context} = server;
  const user = await updateProfile(
    context,
    await findOrCreateUser(context, email, region),
    {displayName},
  );
  const staffRoles =
    (role && (await setStaffRole(context, email, role, true))) ??
    user.staffRoles;
  const token = await createSession(context, user.id);
  return {...user, staffRoles, token, api: createTestApi(server, token)};
}

export function createTestGtin(): string {
  const digits = `0085${String(++sequenceNumber).padStart(9, '0')}`;
  return digits + calculateCheckDigit(digits);
}

export function createTestRetailer(
  {context}: DevServer,
  overrides: Partial<Insertable<Tables['retailers']>> = {},
): Promise<Retailer> {
  return context.database
    .insertInto('retailers')
    .values({name: `Market ${++sequenceNumber}`, regions: ['US'], ...overrides})
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Creates a current 150-cent US cash-back offer, and a retailer for it unless `retailerIds` is given. */
export async function createTestOffer(
  server: DevServer,
  overrides: Partial<Insertable<Tables['offers']>> = {},
): Promise<Offer> {
  const nowMs = server.clock.now().getTime();
  return server.context.database
    .insertInto('offers')
    .values({
      ...buildOfferFields({cashBack: overrides.cashBack ?? true}),
      productBarcodes: [createTestGtin()],
      retailerIds: overrides.retailerIds ?? [
        (await createTestRetailer(server)).id,
      ],
      startsAt: new Date(nowMs - 30 * DAY_MS),
      endsAt: new Date(nowMs + 30 * DAY_MS),
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function activateTestOffers(
  {clock}: DevServer,
  user: TestUser,
  offers: Pick<Offer, 'id'>[],
): Promise<void> {
  const operations = offers.map(offer => ({
    id: randomUUID(),
    offerId: offer.id,
    activatedAt: clock.now().toISOString(),
  }));
  const {results} = await user.api.offers.activateOffers({body: {operations}});
  const refusal = results.find(({error}) => error)?.error;
  if (refusal) {
    throw new Error(refusal.message);
  }
}

/** Returns a small blank JPEG that differs from every earlier one. */
export function createTestImage(): Promise<Buffer> {
  return sharp({
    create: {width: 120, height: 160, channels: 3, background: 'white'},
  })
    .withExif({IFD0: {ImageDescription: `image ${++sequenceNumber}`}})
    .jpeg()
    .toBuffer();
}

export function createUploadForm(
  bytes: Uint8Array | string,
  fileName: string = 'photo.jpg',
): FormData {
  const formData = new FormData();
  formData.append(
    'file',
    new Blob([typeof bytes === 'string' ? bytes : new Uint8Array(bytes)]),
    fileName,
  );
  return formData;
}

/** Uploads `image`, or a blank one, and returns its key. */
export async function uploadTestImage(
  user: TestUser,
  image?: Buffer,
): Promise<string> {
  const {key} = await user.api.media.uploadImage({
    formData: createUploadForm(image ?? (await createTestImage())),
  });
  return key;
}
