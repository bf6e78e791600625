import {HOUR_MS} from '@cartpenny/domain';
import type {Locator} from '@playwright/test';
import {createTestUser} from '../dev/testing';
import {createScanOperation} from '../server/src/modules/scans/testing/createScanOperation';
import {
  checkScreen,
  expect,
  getButton,
  getText,
  goBack,
  openTab,
  signIn,
  test,
} from './support';
import {scanCode} from './support/scannerActions';

async function deleteBySwipe(row: Locator) {
  await row.dragTo(row, {
    sourcePosition: {x: 250, y: 30},
    targetPosition: {x: 60, y: 30},
    steps: 8,
  });
  await getButton(row, 'Delete').click();
}

test("acceptance 5: a guest's 3 favorites appear on a second device after sign-in", async ({
  openApp,
  server,
}) => {
  const email = 'ana@example.com';
  const page = await openApp();
  for (const [value, format] of [
    ['WIFI:T:WPA;S:Corner Cafe;P:espresso-42;;', 'qr'],
    ['https://recipes.example/pasta', 'qr'],
    ['3017620422003', 'ean13'],
  ] as const) {
    await scanCode(page, value, format);
    await page.getByRole('checkbox', {name: 'Favorite'}).click();
    await expect(page.getByRole('checkbox', {name: 'Favorite'})).toBeChecked();
    await goBack(page);
  }
  await signIn(page, server, email);

  const secondPage = await openApp({email});
  await openTab(secondPage, 'Scan');
  await getButton(secondPage, 'History').click();
  await secondPage.getByRole('radio', {name: 'Favorites'}).click();
  await expect(secondPage.getByTestId('history-row')).toHaveText([
    /Nutella/,
    /recipes\.example/,
    /Corner Cafe/,
  ]);
  await checkScreen(secondPage, 'history-favorites');
});

test('History pages, searches, deletes with undo and clears', async ({
  openApp,
  server,
}) => {
  const {email, api} = await createTestUser(server);
  await api.products.getProduct({params: {barcode: '3017620422003'}});
  const scans = [
    {escapedValue: '3017620422003', format: 'ean13', isFavorite: true},
    {
      escapedValue: 'https://mybank.example.secure-login.prize-claims.example/',
      linkVerdict: 'unsafe',
    },
    {escapedValue: 'MECARD:N:Alvarez,María;;'},
    {
      escapedValue:
        'Whisk two eggs with a cup of buttermilk, then fold in the flour and rest for ten minutes',
    },
    ...Array.from({length: 50}, (_value, index) => ({
      escapedValue: `Locker ${index + 1}`,
    })),
  ] as const;
  const operations = scans.map((scan, index) =>
    createScanOperation({
      ...scan,
      scannedAt: new Date(Date.now() - index * 7 * HOUR_MS).toISOString(),
    }),
  );
  await api.scans.applyOperations({body: {operations}});
  const page = await openApp({email});
  await openTab(page, 'Scan');
  await getButton(page, 'History').click();
  const rows = page.getByTestId('history-row');
  await expect(rows.first()).toContainText('Nutella');
  await checkScreen(page, 'history-filled');

  await deleteBySwipe(rows.first());
  await expect(rows.first()).toContainText('prize-claims');
  await getButton(page, 'Undo').click();
  await expect(rows.first()).toContainText('Nutella');
  await rows.nth(2).getByRole('checkbox').click();
  await expect(rows.getByRole('checkbox', {checked: true})).toHaveCount(2);

  await expect(async () => {
    await rows.last().evaluate(row => row.scrollIntoView());
    expect(await rows.last().textContent()).toContain('Locker 50');
  }).toPass({intervals: [100]});

  await page.getByRole('searchbox').fill('maria');
  await expect(rows).toHaveText([/María Alvarez/]);
  await page.getByRole('searchbox').fill('zucchini');
  await expect(getText(page, 'No matches')).toBeVisible();
  await checkScreen(page, 'history-no-matches');
  await getButton(page, 'Clear search').click();

  await getButton(page, 'Clear all').click();
  await expect(getText(page, '54 scans, including 2 favorites')).toBeVisible();
  await checkScreen(page, 'history-clear');
  await getButton(page.getByRole('dialog'), 'Clear all').click();
  await expect(getText(page, 'No scans yet')).toBeVisible();
  await checkScreen(page, 'history-empty');
  await expect
    .poll(async () => (await api.scans.listChanges({query: {}})).scans)
    .toEqual([]);
});
