import type {Page} from '@playwright/test';
import {NUTELLA_BARCODE} from '../../dev/fakes/fakeOpenFoodFacts';
import {renderCodeImage} from '../../dev/samples/sampleCodes';
import {createTestApi, createTestGtin, createTestUser} from '../../dev/testing';
import {
  checkLoadStates,
  checkScreen,
  expect,
  getButton,
  getText,
  goBack,
  openTab,
  presentImage,
  setConnected,
  signIn,
  test,
} from '../support';
import {scanCode} from '../support/scannerActions';

async function openHistory(page: Page): Promise<void> {
  await openTab(page, 'Scan');
  await getButton(page, 'History').click();
}

/** After the next write, every SQLite statement waits, because storing the database file never completes. */
function blockDatabase(): void {
  Object.defineProperty(IDBTransaction.prototype, 'oncomplete', {set() {}});
}

/** Renames, in the stored database file, a column that reading a scan needs and saving one does not. */
function corruptDatabaseWrites(): void {
  const {put} = IDBObjectStore.prototype;
  IDBObjectStore.prototype.put = function (bytes: Uint8Array, key) {
    const text =
      key === 'database' ? new TextDecoder('latin1').decode(bytes) : '';
    for (const {index} of text.matchAll(/product_json/g)) {
      bytes[index]!++;
    }
    return put.call(this, bytes, key);
  };
}

test("History waits for the account's first download, and works offline after it", async ({
  openApp,
  server,
}) => {
  const page = await openApp();
  await page.route('**/api/scans?*', route => route.abort());
  await signIn(page, server, 'dana.reyes@example.com');
  await checkLoadStates(page, 'history', () => openHistory(page));

  await page.unrouteAll();
  await page.reload();
  await openHistory(page);
  await getButton(page, 'Scan a code').click();
  await scanCode(page, NUTELLA_BARCODE, 'ean13');
  await page.getByRole('heading', {name: 'Nutella'}).waitFor();
  await goBack(page);
  await setConnected(page, false);
  await openHistory(page);
  await getText(page, 'Changes will sync later.').waitFor();
  await checkScreen(page, 'history-offline');
  await page.getByRole('radio', {name: 'Favorites'}).click();
  await getText(page, 'No favorites yet').waitFor();
  await checkScreen(page, 'history-no-favorites');
});

test('Scan Result and History show a slow and a failed SQLite read', async ({
  openApp,
}) => {
  const page = await openApp();
  await page.evaluate(corruptDatabaseWrites);
  await scanCode(page, 'Locker 12');
  await goBack(page);
  await openHistory(page);
  await page.evaluate(blockDatabase);
  await page.getByRole('checkbox', {name: 'Favorite'}).click();
  await page.getByTestId('history-row').click();
  await expect(page.getByLabel('Loading this scan')).toBeVisible();
  await checkScreen(page, 'scan-result-loading');

  await page.reload();
  await getButton(page, 'History').waitFor();
  await presentImage(page, await renderCodeImage('Locker 13'));
  await expect(getText(page, "Couldn't load this scan")).toBeVisible();
  await presentImage(page, null);
  await checkScreen(page, 'scan-result-load-failed');
  await goBack(page);
  await openHistory(page);
  await expect(getText(page, "Couldn't load your history")).toBeVisible();
  await checkScreen(page, 'history-read-failed');
});

test('Scan Result shows that another device deleted its scan', async ({
  openApp,
  server,
}) => {
  const {email, api} = await createTestUser(server);
  const page = await openApp({email});
  await openTab(page, 'Scan');
  const upload = page.waitForResponse('**/api/scans');
  await scanCode(page, 'Locker 12');
  await upload;
  await setConnected(page, false);
  const {revision} = await api.scans.listChanges({query: {}});
  await api.scans.applyOperations({
    body: {
      operations: [
        {id: crypto.randomUUID(), type: 'clear', throughRevision: revision},
      ],
    },
  });
  await setConnected(page, true);
  await expect(getText(page, 'This scan was deleted')).toBeVisible();
  await checkScreen(page, 'scan-result-deleted');
});

test('Product Detail shows a slow and a rate-limited lookup', async ({
  openApp,
  server,
}) => {
  const page = await openApp();
  await page.route('**/api/products/0*', () => {}, {times: 1});
  await scanCode(page, '036000291452', 'upc_a');
  await expect(page.getByLabel('Loading this product')).toBeVisible();
  await checkScreen(page, 'product-loading');
  await goBack(page);

  await Promise.allSettled(
    Array.from({length: 10}, () =>
      createTestApi(server).products.getProduct({
        params: {barcode: createTestGtin()},
      }),
    ),
  );
  await scanCode(page, NUTELLA_BARCODE, 'ean13');
  await expect(getText(page, 'This one needs a minute')).toBeVisible();
  await checkScreen(page, 'product-rate-limited');
});
