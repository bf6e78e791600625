import {NUTELLA_BARCODE} from '../dev/fakes/fakeOpenFoodFacts';
import {
  checkScreen,
  expect,
  getButton,
  getText,
  goBack,
  openTab,
  setConnected,
  test,
} from './support';
import {listDeviceEvents, scanCode} from './support/scannerActions';

test('History and Last scan flag allergens, also of a product scanned offline', async ({
  openApp,
}) => {
  const page = await openApp();
  await openTab(page, 'More');
  await getButton(page, /^Settings/).click();
  await getButton(page, /^Allergen alerts/).click();
  await getText(page, /^Tree nuts$/).click();
  await goBack(page);
  await goBack(page);
  await openTab(page, 'Scan');
  await scanCode(page, '036000291452', 'upc_a');
  await goBack(page);
  await setConnected(page, false);
  await scanCode(page, NUTELLA_BARCODE, 'ean13');
  await goBack(page);
  await expect(getButton(page, /Last scan/)).toContainText(
    'No data on tree nuts',
  );
  await setConnected(page, true);
  await expect(getButton(page, /Last scan/)).toContainText(
    /Nutella.*Contains tree nuts.*Open Food Facts/,
  );
  await checkScreen(page, 'codes-last-scan');

  await getButton(page, 'History').click();
  const rows = page.getByTestId('history-row');
  await expect(rows).toHaveText([/Contains tree nuts/, /No data on tree nuts/]);
  await checkScreen(page, 'codes-history-allergens');
  await rows.first().click();
  const nutrients = page.getByRole('group', {name: 'Less is better'});
  await expect(nutrients).toContainText(/Sugars.*High56\.3\sg/);
  await page
    .getByRole('group', {name: 'More is better'})
    .scrollIntoViewIfNeeded();
  await checkScreen(page, 'codes-nutrients');
});

test('a product link, a bare address, a location and an authenticator key show what they open', async ({
  openApp,
  server,
}) => {
  const page = await openApp();
  const productUrl = `https://brand.example/01/0${NUTELLA_BARCODE}`;
  const keyUrl = 'otpauth://totp/Fern%20Bank:ana@example.com?secret=JBSWY3DP';
  for (const [name, value, text, action, url] of [
    ['product-link', productUrl, /^Nutella$/, 'Open', productUrl],
    [
      'bare-link',
      'example.com/menu',
      /^Safe$/,
      'Open',
      'https://example.com/menu',
    ],
    [
      'location',
      'geo:41.92,-87.63?q=Market',
      /^41\.92,-87\.63$/,
      'Open map',
      'geo:41.92,-87.63?q=Market',
    ],
    ['authenticator', keyUrl, /^Fern Bank$/, 'Open authenticator', keyUrl],
  ] as const) {
    await scanCode(page, value);
    await expect(getText(page, text)).toBeVisible();
    await expect(getButton(page, action)).toBeEnabled();
    await checkScreen(page, `codes-${name}`);
    await getButton(page, action).click();
    await expect
      .poll(async () => (await listDeviceEvents(page, 'urlOpened')).at(-1))
      .toMatchObject({url});
    await goBack(page);
  }

  server.switches.isUnsafeVerdictForced = true;
  await scanCode(page, 'https://news.example/2026/01/12345670');
  await expect(getText(page, 'No product data for this code')).toBeVisible();
  await getButton(page, 'Open').click();
  await expect(getText(page, 'This link may be unsafe')).toBeVisible();
});

test("a double tap adds each of a code's events once, with its schedule", async ({
  openApp,
}) => {
  const page = await openApp();
  await scanCode(
    page,
    ['FREQ=WEEKLY;BYDAY=SA;COUNT=8', 'FREQ=MONTHLY;BYMONTHDAY=6,20']
      .map(
        rule =>
          `BEGIN:VEVENT\nSUMMARY:Market\nDTSTART;TZID=Eastern Standard Time:20270306T120000\nRRULE:${rule}\nURL:https://market.example/\nEND:VEVENT`,
      )
      .join('\n'),
  );
  await expect(getText(page, 'Every week on Saturday, 8 times')).toBeVisible();
  await getButton(page, 'Add event').dblclick();
  await expect(getButton(page, 'Added')).toBeDisabled();
  expect(await listDeviceEvents(page, 'calendarEventAdded')).toMatchObject([
    {
      event: {
        start: '2027-03-06T17:00:00Z',
        url: 'https://market.example/',
        recurrence: {count: 8},
      },
    },
  ]);
  await checkScreen(page, 'codes-event-added');
  await getButton(page, 'Next').click();
  await expect(getText(page, "You'll get its first date")).toBeVisible();
  await expect(getButton(page, 'Add event')).toBeEnabled();
  await checkScreen(page, 'codes-event-custom');
});
