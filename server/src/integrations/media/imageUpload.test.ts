import {MAX_IMAGE_BYTE_SIZE} from '@cartpenny/domain';
import {readFile} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import {
  createTestUser,
  startTestServer,
  uploadTestImage,
} from '../../../../dev/testing';

const RED_CORNER_SVG = Buffer.from(
  '<svg xmlns="http://www.w3.org/2000/svg" width="96" height="64"><path d="M0 0h96v64H0z" fill="#fff"/><path d="M0 0h48v32H0z" fill="red"/></svg>',
);

let server;
let user;
let reviewer;

beforeAll(async () => {
  server = await startTestServer();
  user = await createTestUser(server);
  reviewer = await createTestUser(server, {role: 'reviewer'});
});
afterAll(() => server.stop());

const readFixture = name => readFile(path.join(__dirname, 'fixtures', name));
const encodeImage = format => sharp(RED_CORNER_SVG).toFormat(format).toBuffer();
const padImage = async byteSize =>
  Buffer.concat([await encodeImage('jpeg')], byteSize);

async function describeStoredImage(uploadedBytes) {
  const image = sharp(
    await reviewer.api.media.getImage({
      params: {key: await uploadTestImage(user, uploadedBytes)},
    }),
  );
  const {format, width, height, exif} = await image.metadata();
  const [red, green] = await image.raw().toBuffer();
  return {format, width, height, exif, isCornerRed: red > 200 && green < 60};
}

const UPRIGHT_JPEG = {
  format: 'jpeg',
  width: 96,
  height: 64,
  exif: undefined,
  isCornerRed: true,
};

test.each([
  ['JPEG', () => encodeImage('jpeg')],
  ['PNG', () => encodeImage('png')],
  ['WebP', () => encodeImage('webp')],
  ['HEIC', () => readFixture('red-corner.heic')],
  ['a file of exactly 10 MB', () => padImage(MAX_IMAGE_BYTE_SIZE)],
])('%s is accepted whatever its file name', async (_name, createBytes) => {
  expect(await describeStoredImage(await createBytes())).toEqual(UPRIGHT_JPEG);
});

// As on an iPhone, the tiles overhang the image, which is rotated by 90°. The first tile is red.
test.each([
  ['tiled-rotated.heic', 150, 200, 64],
  ['tiled-48mp.heic', 3061, 4082, 259],
])('%s is stored upright at %ix%i', async (name, width, height, tileSize) => {
  const key = await uploadTestImage(user, await readFixture(name));
  const {data, info} = await sharp(
    await server.context.mediaStorage.readImage(key),
  )
    .raw()
    .toBuffer({resolveWithObject: true});
  expect(info).toMatchObject({width, height});
  const isRed = (x, y) => {
    const [red, green] = data.subarray(3 * (y * width + x));
    return red - green > 150;
  };
  expect([
    isRed(width - tileSize + 4, tileSize - 4),
    isRed(width - tileSize - 4, tileSize - 4),
    isRed(width - tileSize + 4, tileSize + 4),
  ]).toEqual([true, false, false]);
});

test.each([
  [1, 0],
  [3, 180],
  [6, 270],
  [8, 90],
])(
  'EXIF orientation %i is upright for the reviewer, with no EXIF data',
  async (orientation, angle) => {
    const photo = await sharp(await encodeImage('png'))
      .rotate(angle)
      .withMetadata({orientation})
      .jpeg()
      .toBuffer();
    expect(await describeStoredImage(photo)).toEqual(UPRIGHT_JPEG);
  },
);

test.each([
  ['text', 'unsupported_image', async () => Buffer.from('not an image')],
  ['an empty file', 'unsupported_image', async () => Buffer.alloc(0)],
  ['an SVG', 'unsupported_image', async () => RED_CORNER_SVG],
  [
    'a truncated JPEG',
    'corrupt_image',
    async () =>
      (await sharp(RED_CORNER_SVG).resize(960).jpeg().toBuffer()).subarray(
        0,
        1500,
      ),
  ],
  ['an 11 MB file', 'file_too_large', () => padImage(11 * 1024 * 1024)],
  [
    'a damaged HEIC',
    'corrupt_image',
    async () => (await readFixture('tiled-48mp.heic')).fill(0, 8500),
  ],
  [
    'a 56 megapixel image that decodes only as a whole',
    'too_many_pixels',
    () =>
      sharp({
        create: {width: 8000, height: 7000, channels: 3, background: 'white'},
      })
        .jpeg({progressive: true})
        .toBuffer(),
  ],
  [
    'a 64 megapixel image',
    'too_many_pixels',
    () =>
      sharp({
        create: {width: 8000, height: 8000, channels: 3, background: 'white'},
      })
        .jpeg({optimiseCoding: false})
        .toBuffer(),
  ],
])('%s is refused with %s', async (_name, code, createBytes) => {
  await expect(
    uploadTestImage(user, await createBytes()),
  ).rejects.toMatchObject({code});
});
