import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import {renderCodeImage} from '../dev/samples/sampleCodes';
import {
  test as appTest,
  checkScreen,
  expect,
  getButton,
  getText,
  goBack,
  openTab,
} from './support';

const FRAME_WIDTH = 540;
const FRAME_HEIGHT = 960;

/** Returns a one-frame YUV4MPEG2 video, which Chromium loops. */
async function renderVideo(image: Buffer) {
  const luma = await sharp({
    create: {
      width: FRAME_WIDTH,
      height: FRAME_HEIGHT,
      channels: 3,
      background: 'gray',
    },
  })
    .composite([{input: image}])
    .extractChannel(0)
    .raw()
    .toBuffer();
  return Buffer.concat([
    Buffer.from(
      `YUV4MPEG2 W${FRAME_WIDTH} H${FRAME_HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`,
    ),
    luma,
    Buffer.alloc(luma.length / 2, 128),
  ]);
}

const test = appTest.extend({
  launchOptions: [
    async ({launchOptions}, provide) => {
      const directory = await mkdtemp(path.join(tmpdir(), 'cartpenny-camera-'));
      const videoPath = path.join(directory, 'code.y4m');
      await writeFile(
        videoPath,
        await renderVideo(
          await renderCodeImage('https://recipes.example/pasta'),
        ),
      );
      await provide({
        ...launchOptions,
        args: [
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${videoPath}`,
        ],
      });
      await rm(directory, {recursive: true});
    },
    {scope: 'worker'},
  ],
});

test('acceptance 1: a QR code in the camera stream gives a badge and one history entry', async ({
  openApp,
}) => {
  const page = await openApp({permissions: ['camera']});
  await expect(
    page.getByRole('heading', {name: 'recipes.example'}),
  ).toBeVisible();
  await expect(getText(page, /^Safe$/)).toBeVisible();
  await checkScreen(page, 'scan-link-safe');
  const video = page.locator('video');
  await expect(video).toHaveCount(0);

  // The code is still in view when the camera restarts.
  await goBack(page);
  await page.waitForFunction(
    () => document.querySelector('video')?.currentTime! > 1,
  );
  await page.getByRole('switch', {name: 'Flashlight'}).check();
  await checkScreen(page, 'scan-camera');

  await page.evaluate(() => window.cartpennyDevice.setForeground(false));
  await expect(video).toHaveCount(0);
  await page.evaluate(() => window.cartpennyDevice.setForeground(true));
  await expect(video).toHaveCount(1);
  await openTab(page, 'More');
  await expect(video).toHaveCount(0);

  await openTab(page, 'Scan');
  await getButton(page, 'History').click();
  await expect(page.getByTestId('history-row')).toHaveText([
    /recipes\.example/,
  ]);
});
