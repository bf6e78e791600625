import {formatCents} from '@cartpenny/domain';
import {parse} from 'csv-parse/sync';
import {sumBy} from 'es-toolkit';
import {readFile} from 'node:fs/promises';
import {seedDatabase} from '../dev/seed/seedDatabase';
import {checkScreen, expect, getButton, selectSection, test} from './support';

async function downloadRows(page, expectedName) {
  const downloadEvent = page.waitForEvent('download');
  await getButton(page, 'Download CSV').click();
  const download = await downloadEvent;
  expect(download.suggestedFilename()).toMatch(expectedName);
  return parse(await readFile(await download.path()), {
    bom: true,
    columns: true,
  });
}

test('the seeded history fills the reports, whose files agree with their pages', async ({
  server,
  openBackOffice,
}) => {
  test.slow();
  await seedDatabase(server.context);
  const page = await openBackOffice('admin');
  const expectFigure = (name, dollars) =>
    expect(
      page.getByRole('region', {name, exact: true}).getByRole('paragraph'),
    ).toHaveText(formatCents(Math.round(dollars * 100)));
  const sumCost = rows => sumBy(rows, row => Number(row['Cost (USD)']));

  await selectSection(page, 'Finance');
  await page.getByRole('table', {name: 'By day'}).waitFor();
  await checkScreen(page, 'backoffice-finance');
  await getButton(page, 'Month').click();
  await page.getByRole('table', {name: 'By month'}).waitFor();
  await page.reload();
  const months = await downloadRows(page, /^finance-by-month-/);
  expect(months).toHaveLength(12);
  await expectFigure('Liability now', months.at(-1)['Closing (USD)']);
  await page.getByLabel('From').fill('2999-01-01');
  await expect(page.getByRole('alert')).toContainText('must not be after');

  await selectSection(page, 'Brand reports');
  await page.getByRole('table', {name: 'By brand'}).waitFor();
  await page.getByRole('combobox', {name: 'Period'}).click();
  await page.getByRole('option', {name: 'Last month'}).click();
  const [brandRow] = await downloadRows(page, /^redemptions-by-brand-/);
  await checkScreen(page, 'backoffice-brand-report');
  await page
    .getByRole('link', {name: brandRow.Brand, exact: true})
    .press('Enter');
  await expectFigure('Cost', sumCost([brandRow]));
  await getButton(page, 'Day').click();
  await page.getByRole('heading', {name: 'Cost by day'}).waitFor();
  await checkScreen(page, 'backoffice-brand-days');

  await selectSection(page, 'Statements');
  await page.getByText('Choose a brand').waitFor();
  await page.getByRole('combobox', {name: 'Brand'}).fill(brandRow.Brand);
  await page.keyboard.press('Enter');
  await expectFigure('Cost', sumCost([brandRow]));
  await expectFigure(
    'Cost',
    sumCost(await downloadRows(page, /^statement-.+-\d{4}-\d\d\.csv$/)),
  );
  await checkScreen(page, 'backoffice-brand-statement');

  await selectSection(page, 'Shoppers');
  await page.getByRole('table', {name: 'Shoppers'}).waitFor();
  await checkScreen(page, 'backoffice-shopper-search');
  await page.getByRole('searchbox').fill('Dalton, Rick');
  await expect(page.getByRole('row', {name: /example.com/})).toHaveCount(2);
  await page.getByRole('link', {name: 'rick.dalton+deals'}).click();
  await page.getByRole('table', {name: 'Ledger'}).waitFor();
  await checkScreen(page, 'backoffice-shopper-record');
  await page.goBack();
  await expect(page.getByRole('searchbox')).toHaveValue('Dalton, Rick');

  await selectSection(page, 'Audit log');
  await expect(page.getByRole('row', {name: /Report: download/})).toHaveCount(
    3,
  );
  await checkScreen(page, 'backoffice-audit');
});
