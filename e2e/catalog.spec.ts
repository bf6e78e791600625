import {addCalendarDays, getCalendarDate} from '@cartpenny/domain';
import {expect, type Locator, type Page} from '@playwright/test';
import {renderOfferImage, SEED_OFFERS} from '../dev/seed/catalog';
import {renderRetailerLogo} from '../dev/seed/catalog/illustrations/renderRetailerLogo';
import {seedOffers} from '../dev/seed/seedOffers';
import {seedStores} from '../dev/seed/seedStores';
import {createTestCredit, createTestUser} from '../dev/testing';
import {
  checkScreen,
  getButton,
  getText,
  openTab,
  selectSection,
  test,
} from './support';

const YOGURT = SEED_OFFERS.find(({title}) => title.includes('Greek Yogurt'))!;

async function openSection(page: Page, name: string) {
  await selectSection(page, name);
  await page.getByRole('heading', {name, exact: true}).waitFor();
  await expect(page.getByRole('progressbar')).toBeHidden();
}

async function fillFields(dialog: Locator, values: Record<string, string>) {
  for (const [name, value] of Object.entries(values)) {
    await dialog.getByRole('textbox', {name, exact: true}).fill(value);
  }
}

async function selectOption(dialog: Locator, name: string, option: string) {
  await dialog.getByRole('combobox', {name, exact: true}).click();
  await dialog.page().getByRole('option', {name: option}).click();
}

async function submitDialog(dialog: Locator, buttonName = 'Save') {
  await getButton(dialog, buttonName).click();
  await expect(dialog).toBeHidden();
}

async function chooseFile(
  page: Page,
  buttonName: string,
  name: string,
  buffer: Buffer,
) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (
    await fileChooser
  ).setFiles({name, buffer, mimeType: 'application/octet-stream'});
}

function chooseCsv(page: Page, name: string, lines: string[]) {
  return chooseFile(page, 'Choose file', name, Buffer.from(lines.join('\r\n')));
}

test('an admin fills an empty catalog, and a shopper sees all of it', async ({
  server,
  openBackOffice,
  openApp,
}) => {
  const admin = await openBackOffice('admin');
  const dialog = admin.getByRole('dialog');

  await openSection(admin, 'Retailers');
  await checkScreen(admin, 'catalog-empty');
  await getButton(admin, 'New retailer').click();
  await fillFields(dialog, {Name: "Marlowe's", 'Other names': 'MRLW Foods'});
  await admin.keyboard.press('Escape');
  await checkScreen(admin, 'catalog-discard');
  await getButton(admin, 'Keep editing').click();
  await submitDialog(dialog);

  await openSection(admin, 'Offers');
  await getButton(admin, 'New offer').click();
  await fillFields(dialog, {Barcodes: '3.6E+10'});
  await getButton(dialog, 'Save').click();
  await expect(dialog).toContainText('rounded the barcode 3.6E+10');
  await checkScreen(admin, 'catalog-offer-errors');
  await fillFields(dialog, {
    Title: YOGURT.title,
    Brand: 'Meadowbell',
    Barcodes: '36000291452',
    Amount: '1.5',
    Budget: '5,000',
  });
  await selectOption(dialog, 'Category', 'Dairy & eggs');
  await selectOption(dialog, 'Retailers', "Marlowe's");
  await chooseFile(
    admin,
    'Add image',
    'yogurt.jpg',
    await renderOfferImage(YOGURT),
  );
  const preview = dialog.getByRole('region', {name: 'Preview'});
  await expect(preview).toContainText('$1.50 back');
  await expect(preview.locator('img')).toBeVisible();
  await submitDialog(dialog);

  await openSection(admin, 'Import');
  await admin.getByRole('tab', {name: 'Stores'}).click();
  await chooseCsv(admin, 'snap-retailers.csv', [
    '\ufeffRecord_ID,Store_Name,Store_Street_Address,City,State,Zip_Code,Latitude,Longitude',
    '1,MARLOWES  206,9616 W Pico Blvd,Los Angeles,CA,90035,34.0551,-118.3972',
    '2,Corner Liquor,1 Main St,Los Angeles,CA,90035,34.05,-118.38',
  ]);
  await getButton(admin, 'Import').click();
  await expect(
    admin.getByText('1 row skipped: unknown retailer.'),
  ).toBeVisible();

  const today = getCalendarDate(server.clock.now(), 'UTC');
  const circularLines = [
    'Retailer;Title;Price;Start date;End date',
    `MRLW Foods;Honeycrisp apples;$1.99/lb;${addCalendarDays(today, -2)};${addCalendarDays(today, 4)}`,
  ];
  await admin.getByRole('tab', {name: 'Circulars'}).click();
  const download = admin.waitForEvent('download');
  await admin.getByRole('link', {name: 'Download template'}).click();
  expect((await download).suggestedFilename()).toBe('circulars.csv');
  await chooseCsv(admin, 'weekly-deals.csv', [
    ...circularLines,
    `Marlowes;Limes;4 for $1;${today};soon`,
  ]);
  await getButton(admin, 'Check without saving').click();
  await expect(admin.getByRole('row', {name: '3 End date soon'})).toBeVisible();
  await checkScreen(admin, 'catalog-import-problems');
  await chooseCsv(admin, 'weekly-deals.csv', circularLines);
  await getButton(admin, 'Import').click();
  await expect(getButton(admin, /weekly-deals.*Imported/)).toBeVisible();

  const shopper = await openApp();
  await openTab(shopper, 'Offers');
  await expect(getText(shopper, YOGURT.title)).toBeVisible();
  await expect(shopper.locator('img[src*="/offers/images/"]')).toHaveJSProperty(
    'naturalWidth',
    480,
  );
  await shopper.getByRole('tab', {name: 'Stores'}).click();
  const zipField = shopper.getByRole('textbox', {name: 'ZIP or postal code'});
  await zipField.fill('90035');
  await zipField.press('Enter');
  await expect(getButton(shopper, /^MARLOWES 206/).last()).toBeVisible();
  await shopper.getByRole('tab', {name: 'Circulars'}).click();
  await getButton(shopper, /^Marlowe's/).click();
  await expect(getText(shopper, '$1.99/lb').first()).toBeVisible();
});

test('an admin searches, edits, ends and deletes records', async ({
  server,
  openBackOffice,
}) => {
  await seedOffers(server.context);
  await seedStores(server.context);
  await createTestCredit(server, await createTestUser(server), 275);
  const admin = await openBackOffice('admin');
  const dialog = admin.getByRole('dialog');
  const searchField = admin.getByRole('searchbox');
  const firstRow = admin.getByRole('row').nth(1);

  await openSection(admin, 'Offers');
  await expect(firstRow.getByRole('cell')).toContainText([
    'Live',
    /^1$/,
    /^1$/,
    '$2.75',
  ]);
  await checkScreen(admin, 'catalog-offers');
  await getButton(admin, 'Go to next page').click();
  await expect(admin.getByRole('row')).toHaveCount(SEED_OFFERS.length - 48);
  await searchField.fill('yogurt 32');
  await expect(admin.getByRole('row')).toHaveCount(2);
  await getButton(admin, `End ${YOGURT.title}`).click();
  await checkScreen(admin, 'catalog-offer-end');
  await submitDialog(dialog, 'End');
  await getButton(admin, `Edit ${YOGURT.title}`).click();
  await fillFields(dialog, {Amount: '2'});
  await checkScreen(admin, 'catalog-offer-edit');
  await getButton(dialog, 'Remove receipt line 1').click();
  await getButton(dialog, 'Add receipt line').click();
  await admin.keyboard.type('MDWBL GREEK');
  await checkScreen(admin, 'catalog-offer-receipt-lines');
  await submitDialog(dialog);
  await expect(firstRow).toContainText(/\$2\.00.*Ended/);

  await openSection(admin, 'Retailers');
  await checkScreen(admin, 'catalog-retailers');
  await getButton(admin, 'New retailer').click();
  await fillFields(dialog, {Name: 'Marlowes'});
  await getButton(dialog, 'Save').click();
  await expect(dialog).toContainText("already names the retailer Marlowe's");
  await fillFields(dialog, {Name: 'Quince Corner', 'Brand color': '#96650A'});
  await chooseFile(
    admin,
    'Add logo',
    'logo.jpg',
    await renderRetailerLogo('berries', '#96650A'),
  );
  await expect(dialog.locator('img')).toBeVisible();
  await checkScreen(admin, 'catalog-retailer-new');
  await submitDialog(dialog);

  await openSection(admin, 'Stores');
  await checkScreen(admin, 'catalog-stores');
  await getButton(admin, 'New store').click();
  await selectOption(dialog, 'Retailer', 'Quince Corner');
  await fillFields(dialog, {
    Name: 'Quince Allston',
    'ZIP or postal code': '2134',
    Latitude: '42.35',
    Longitude: '-71.13',
  });
  await checkScreen(admin, 'catalog-store-new');
  await submitDialog(dialog);
  await searchField.fill('quince 02134');
  await expect(firstRow).toContainText('Quince Allston');
  await getButton(admin, 'Delete Quince Allston').click();
  await submitDialog(dialog, 'Delete');
  await expect(admin.getByText('No stores match')).toBeVisible();

  await openSection(admin, 'Circulars');
  await getButton(admin, 'New deal').click();
  await selectOption(dialog, 'Retailer', 'Quince Corner');
  await fillFields(dialog, {Product: 'Rib roast', Price: '12.5'});
  await checkScreen(admin, 'catalog-deal-new');
  await submitDialog(dialog);
  await searchField.fill('quince');
  await expect(firstRow).toContainText('$12.50');
  await getButton(admin, 'New deal').click();
  await selectOption(dialog, 'Retailer', 'Quince Corner');
  await fillFields(dialog, {Product: 'Rib Roast', Price: '11'});
  await getButton(dialog, 'Save').click();
  await expect(admin.getByText('This looks like “Rib roast”')).toBeVisible();
  await checkScreen(admin, 'catalog-duplicate-warning');
  await getButton(admin, 'Save anyway').click();
  await expect(admin.getByRole('row')).toHaveCount(3);
});
