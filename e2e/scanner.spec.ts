import sharp from 'sharp';
import {renderCodeImage} from '../dev/samples/sampleCodes';
import {
  checkScreen,
  expect,
  getButton,
  getText,
  goBack,
  presentImage,
  setConnected,
  test,
} from './support';
import {listDeviceEvents, scanCode, scanPhoto} from './support/scannerActions';

test('acceptance 2: offline, a link is unknown and its scan is saved', async ({
  openApp,
}) => {
  const page = await openApp();
  await setConnected(page, false);
  await scanCode(page, 'https://recipes.example/pasta');
  await expect(getText(page, /^Unknown$/)).toBeVisible();
  await expect(getText(page, "Couldn't check this link")).toBeVisible();
  await checkScreen(page, 'scan-link-unknown');

  await page.reload();
  await getButton(page, 'History').click();
  await expect(page.getByTestId('history-row')).toHaveText([
    /recipes\.example/,
  ]);
});

test('acceptance 3: an unsafe link asks before it opens, also from History', async ({
  openApp,
  server,
}) => {
  const url = 'https://mybank.example@prize-claims.example/login';
  const page = await openApp();
  await scanCode(page, url);
  await expect(
    page.getByRole('heading', {name: /^prize-claims\.example$/}),
  ).toBeVisible();
  await expect(getText(page, /^Safe$/)).toBeVisible();
  await goBack(page);

  server.switches.isUnsafeVerdictForced = true;
  const heldRoute = new Promise<{continue(): Promise<void>}>(resolve =>
    page.route('**/links/check', resolve),
  );
  await getButton(page, 'History').click();
  await page.getByTestId('history-row').click();
  await expect(getText(page, /^Checking$/)).toBeVisible();
  await expect(getButton(page, 'Open')).toBeDisabled();
  await (await heldRoute).continue();
  await expect(getText(page, /^Unsafe$/)).toBeVisible();
  await checkScreen(page, 'scan-link-unsafe');

  await getButton(page, 'Open').click();
  await expect(getText(page, 'This link may be unsafe')).toBeVisible();
  await checkScreen(page, 'scan-link-interstitial');
  await getButton(page, 'Cancel').click();
  expect(await listDeviceEvents(page, 'urlOpened')).toEqual([]);
  await getButton(page, 'Open').click();
  await getButton(page, 'Open anyway').click();
  await expect
    .poll(() => listDeviceEvents(page, 'urlOpened'))
    .toMatchObject([{url}]);
});

test('each content type has its action, and asks for permission only then', async ({
  openApp,
}) => {
  const page = await openApp();
  const cases = [
    [
      'contact',
      'BEGIN:VCARD\nFN:Maria Alvarez\nORG:Alvarez Bakery\nTEL:+13125550142\nTEL:+13125550143\nEMAIL:maria@bakery.example\nNOTE:Closed Mondays\nEND:VCARD',
      'Add to contacts',
      {
        contact: {
          name: 'Maria Alvarez',
          phones: ['+13125550142', '+13125550143'],
          note: 'Closed Mondays',
        },
      },
    ],
    [
      'event',
      'BEGIN:VEVENT\nSUMMARY:Farmers market\nDTSTART:20270306T170000Z\nDTEND:20270306T210000Z\nLOCATION:Lincoln Park\nEND:VEVENT',
      'Add event',
      {
        event: {
          title: 'Farmers market',
          start: '2027-03-06T17:00:00Z',
          location: 'Lincoln Park',
        },
      },
    ],
    ['phone', 'tel:+13125550142', 'Call', {url: 'tel:+13125550142'}],
    [
      'email',
      'MATMSG:TO:orders@bakery.example;SUB:Cake;;',
      'Compose',
      {url: 'mailto:orders@bakery.example?subject=Cake'},
    ],
    ['sms', 'SMSTO:55512:Ready?', 'Message', {url: 'sms:55512?body=Ready%3F'}],
    [
      'wifi',
      'WIFI:T:WPA;S:Corner Cafe;P:espresso-42;;',
      'Copy password',
      {text: 'espresso-42'},
    ],
    [
      'text',
      'intent://scan/#Intent;end',
      'Copy',
      {text: 'intent://scan/#Intent;end'},
    ],
  ] as const;
  for (const [index, [name, value, action, expectedEvent]] of cases.entries()) {
    await scanCode(page, value);
    await checkScreen(page, `scan-${name}`);
    expect(await listDeviceEvents(page, 'permissionRequested')).toMatchObject(
      [{name: 'camera'}, {name: 'contacts'}, {name: 'calendar'}].slice(
        0,
        index + 1,
      ),
    );
    await getButton(page, action).click();
    await expect
      .poll(() => page.evaluate(() => window.cartpennyDevice.events.at(-1)))
      .toMatchObject(expectedEvent);
    await goBack(page);
  }

  await page.evaluate(() =>
    window.cartpennyDevice.setPermission('contacts', 'blocked'),
  );
  await scanCode(page, 'MECARD:N:Lee,Sam;;');
  await getButton(page, 'Add to contacts').click();
  await checkScreen(page, 'scan-contact-blocked');
  await getButton(page, 'Open settings').click();
  await expect
    .poll(() => listDeviceEvents(page, 'settingsOpened'))
    .toHaveLength(1);
  expect(await listDeviceEvents(page, 'contactAdded')).toHaveLength(1);
  await goBack(page);

  await presentImage(
    page,
    await renderCodeImage(
      new URL(`/api/invites/${'a'.repeat(43)}`, page.url()).href,
    ),
  );
  await expect(page.getByRole('heading', {name: 'Join list'})).toBeVisible();
});

test('without the camera, a photo can hold no code or several', async ({
  openApp,
}) => {
  const page = await openApp();
  await page.evaluate(() =>
    window.cartpennyDevice.setPermission('camera', 'blocked'),
  );
  await page.reload();
  await getButton(page, 'Open settings').click();
  expect(await listDeviceEvents(page, 'settingsOpened')).toHaveLength(1);
  await checkScreen(page, 'scan-camera-denied');

  await scanPhoto(page, Buffer.from('not an image'));
  await expect(getText(page, "Couldn't open this photo")).toBeVisible();
  await checkScreen(page, 'scan-photo-failed');
  await getButton(page, 'Cancel').click();

  const photo = sharp({
    create: {width: 1000, height: 500, channels: 3, background: 'tan'},
  }).png();
  await scanPhoto(page, await photo.toBuffer());
  await expect(getText(page, 'No code found')).toBeVisible();
  await checkScreen(page, 'scan-photo-empty');
  await getButton(page, 'Cancel').click();

  photo.composite([
    {input: await renderCodeImage('tel:+13125550142'), gravity: 'west'},
    {input: await renderCodeImage('3017620422003', 'ean13'), gravity: 'east'},
  ]);
  await scanPhoto(page, await photo.toBuffer());
  await expect(getText(page, 'Choose one of 2 codes')).toBeVisible();
  await checkScreen(page, 'scan-photo-choice');
  await getButton(page, /3017620422003/).click();
  await expect(page.getByRole('heading', {name: 'Nutella'})).toBeVisible();
});

test('a favorite shared as an image decodes to the same value and format', async ({
  openApp,
}) => {
  const page = await openApp();
  const cases = [
    ['MEMBER-20417788', 'code128', 'Code 128'],
    ['036000291452', 'upc_a', 'UPC-A'],
    ['Crème brûlée for eight. '.repeat(80).trim(), 'qr', 'QR code'],
  ] as const;
  for (const [index, [value, format, label]] of cases.entries()) {
    await scanCode(page, value, format);
    await page.getByRole('checkbox', {name: 'Favorite'}).click();
    await getButton(page, 'Share').click();
    const preview = page.getByRole('dialog').getByRole('img', {name: label});
    await expect(preview).toBeVisible();
    await checkScreen(page, `scan-share-${format}`);
    await getButton(page, 'Share as image').click();
    await expect(preview).toBeHidden();
    const {file} = (await listDeviceEvents(page, 'fileShared'))[index] as {
      file: {content: string};
    };
    await goBack(page);

    await scanPhoto(page, Buffer.from(file.content, 'base64'));
    await getButton(page, 'Share').click();
    await expect(preview).toBeVisible();
    await getButton(page, 'Share as text').click();
    await expect(preview).toBeHidden();
    expect((await listDeviceEvents(page, 'textShared'))[index]).toMatchObject({
      text: value,
    });
    await goBack(page);
  }
});
