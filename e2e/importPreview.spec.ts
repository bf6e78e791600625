import {addCalendarDays, getCalendarDate} from '@cartpenny/domain';
import type {Page} from '@playwright/test';
import type {Row} from 'write-excel-file/universal';
import {createTestRetailer} from '../dev/testing';
import {createTestWorkbook} from '../server/src/modules/catalog/testing/createTestWorkbook';
import {
  checkScreen,
  expect,
  getButton,
  getText,
  openTab,
  selectSection,
  test,
} from './support';

async function checkWorkbook(page: Page, rows: Row[]) {
  await page.locator('input[type=file]').setInputFiles({
    name: 'spring-offers.xlsx',
    mimeType: 'application/octet-stream',
    buffer: await createTestWorkbook({
      Offers: [
        ['Spring offers'],
        ['Title', 'Category', 'Amount', 'Retailers', 'Start date', 'End date'],
        ...rows,
      ],
    }),
  });
  await getButton(page, 'Check without saving').click();
}

test('acceptance 16: an admin previews a workbook, corrects it and imports it again with no duplicate', async ({
  server,
  openBackOffice,
  openApp,
}) => {
  await createTestRetailer(server, {name: 'Harvest Lane'});
  await createTestRetailer(server, {name: 'Marché Northpine', regions: ['CA']});
  const today = getCalendarDate(server.clock.now(), 'UTC');
  const getDay = (offset: number) => new Date(addCalendarDays(today, offset));
  const period = [getDay(-2), getDay(20)];
  const coffeeRow = [
    'Café Roast Coffee, 12 oz',
    'Beverages',
    2,
    'Harvest Lane',
    ...period,
  ];
  const admin = await openBackOffice('admin');
  const saveButton = getButton(admin, 'Save these changes');
  await selectSection(admin, 'Import');
  await admin.getByRole('tab', {name: 'Offers'}).last().click();

  await checkWorkbook(admin, [
    [
      'Honeycrisp apples',
      'Fruit',
      {value: 0.2, format: '0%'},
      'Harvest Ln',
      getDay(-2),
      '2/30/2027',
    ],
  ]);
  await expect(
    admin.getByRole('table', {name: 'Problems'}).getByRole('row'),
  ).toContainText([
    'Enter one of Produce',
    '20%Enter an amount',
    'No retailer is named',
    'That day does not exist',
  ]);
  await checkScreen(admin, 'import-row-errors');

  await checkWorkbook(admin, [
    ['Honeycrisp apples', 'Produce', 0.5, 'Harvest Lane', ...period],
    ['Greek Yogurt, 32 oz', 'Dairy', 1.5, 'Harvest Lane', ...period],
    ['Toasted Oat Cerael', 'Pantry', 1, 'Harvest Lane', ...period],
    ['Tortilla Chips', 'Snacks', 0.75, 'Harvest Lane', ...period],
    coffeeRow,
  ]);
  await expect(admin.getByRole('table', {name: 'New'})).toContainText(
    'Café Roast Coffee',
  );
  await checkScreen(admin, 'import-new-rows');
  await saveButton.click();
  await expect(admin.getByText('Imported: 5 new')).toBeVisible();

  await checkWorkbook(admin, [
    [
      'Honeycrisp Apples',
      'Produce',
      0.5,
      'Harvest Lane',
      getDay(-3),
      getDay(20),
    ],
    [
      'Greek Yogurt, 32 oz',
      'Dairy',
      1.75,
      'Harvest Lane | Marché Northpine',
      ...period,
    ],
    ['Toasted Oat Cereal', 'Pantry', 1, 'Harvest Lane', ...period],
    ['Tortilla Chips, 11 oz', 'Snacks', 0.75, 'Harvest Lane', ...period],
    coffeeRow,
    coffeeRow,
  ]);
  await expect(
    admin.getByText('0 new, 2 changed, 1 unchanged, 2 to decide'),
  ).toBeVisible();
  await expect(saveButton).toBeDisabled();
  await getButton(
    admin.getByRole('group', {name: 'Choice for row 5'}),
    'Update existing',
  ).click();
  await checkScreen(admin, 'import-duplicates');
  await getButton(
    admin.getByRole('group', {name: 'All 2 likely duplicates'}),
    'Update existing',
  ).click();
  await admin.getByRole('tab', {name: 'Changed (2)'}).click();
  await expect(admin.getByRole('table', {name: 'Changed'})).toContainText(
    'Amount: $1.50 → $1.75',
  );
  await checkScreen(admin, 'import-changes');
  await admin.getByRole('tab', {name: 'Ignored (1)'}).click();
  await expect(admin.getByRole('table', {name: 'Ignored'})).toContainText(
    'Same as an earlier row',
  );
  await saveButton.click();
  await expect(
    admin.getByText('Imported: 0 new, 4 changed, 1 unchanged'),
  ).toBeVisible();

  expect(
    await server.database.selectFrom('offers').select('id').execute(),
  ).toHaveLength(5);
  const shopper = await openApp();
  await openTab(shopper, 'Offers');
  await expect(getText(shopper, /honeycrisp/i)).toHaveText([
    'Honeycrisp Apples',
  ]);
  await expect(getText(shopper, /toasted oat/i)).toHaveText([
    'Toasted Oat Cereal',
  ]);
});
