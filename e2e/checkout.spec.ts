import type {Page} from '@playwright/test';
import {
  activateTestOffers,
  createTestOffer,
  createTestRetailer,
  createTestUser,
} from '../dev/testing';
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
import {scanCode, scanPhoto} from './support/scannerActions';

function isBrightnessMaximized(page: Page): Promise<boolean> {
  return page.evaluate(
    () => window.cartpennyDevice.getState().isBrightnessMaximized,
  );
}

test("checkout pages through a store's card and coupon codes, offline and at full brightness", async ({
  server,
  openApp,
}) => {
  const retailer = await createTestRetailer(server, {name: 'Harvest Lane'});
  const otherRetailer = await createTestRetailer(server, {name: 'Bluecrate'});
  const user = await createTestUser(server);
  await activateTestOffers(server, user, [
    await createTestOffer(server, {
      retailerIds: [retailer.id],
      cashBack: false,
      couponCode: 'YOGURT150',
    }),
    await createTestOffer(server, {retailerIds: [retailer.id]}),
    await createTestOffer(server, {
      retailerIds: [otherRetailer.id],
      cashBack: false,
    }),
  ]);
  const page = await openApp({email: user.email});
  await openTab(page, 'Scan');
  await scanCode(page, 'MEMBER-20417788', 'code128');
  await getButton(page, /^Save as a loyalty card/).click();
  await page.getByRole('textbox', {name: 'Name'}).fill('Harvest Club');
  await getButton(page, 'Store: None').click();
  await page.getByRole('radio', {name: 'Harvest Lane'}).click();
  await checkScreen(page, 'card-label');
  await getButton(page, 'Save').click();
  await page.getByRole('heading', {name: 'Harvest Club'}).waitFor();
  await checkScreen(page, 'card-result');

  await setConnected(page, false);
  await page.reload();
  await getButton(page, /^Harvest Club/).click();
  await getButton(page, 'Show at checkout').click();
  await expect(getText(page, '1 of 2')).toBeVisible();
  await expect(getText(page, 'MEMBER-20417788')).toBeVisible();
  expect(await isBrightnessMaximized(page)).toBe(true);
  await checkScreen(page, 'checkout-card');

  await page.mouse.move(330, 600);
  await page.mouse.down();
  await page.mouse.move(100, 600, {steps: 6});
  await page.mouse.up();
  await expect(getText(page, '2 of 2')).toBeVisible();
  await checkScreen(page, 'checkout-coupon');
  await page.emulateMedia({colorScheme: 'dark'});
  await page.getByRole('img', {name: 'Code 128'}).waitFor();
  const screenshot = await page.screenshot();
  await getButton(page, 'Done').click();
  await expect.poll(() => isBrightnessMaximized(page)).toBe(false);

  await goBack(page);
  await scanPhoto(page, screenshot);
  await getButton(page, 'Share').waitFor();
  await expect(getText(page, 'YOGURT150')).toBeVisible();
});

test('a guest types a card in, and deletes it', async ({openApp}) => {
  const page = await openApp();
  await openTab(page, 'More');
  await getButton(page, /^Loyalty cards/).click();
  await getText(page, 'Nothing to show yet').waitFor();
  await checkScreen(page, 'checkout-empty');
  await getButton(page, 'Type in a card').click();
  await page.getByLabel('Card number').fill('4 12345 67890 3');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Choose a store or enter a name')).toBeVisible();
  await checkScreen(page, 'card-form');
  await page.getByLabel(/^Name/).fill('Corner Co-op');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('img', {name: 'UPC-A'})).toBeVisible();
  await checkScreen(page, 'checkout-typed');

  await getButton(page, /^Corner Co-op/).click();
  await getButton(page, 'Delete card').click();
  await expect(getText(page, 'Nothing to show yet')).toBeVisible();
});
