import {DAY_MS, getDayEndInstant, getDayStartInstant} from '@cartpenny/domain';
import {seedOffers} from '../dev/seed/seedOffers';
import {
  activateTestOffers,
  createTestOffer,
  createTestUser,
} from '../dev/testing';
import {submitTestReceipt} from '../server/src/modules/receipts/testing/submitTestReceipt';
import {
  checkScreen,
  expect,
  getButton,
  getText,
  goBack,
  openLink,
  openTab,
  selectSection,
  setConnected,
  test,
} from './support';

test('ended offers say what still counts, and change at midnight', async ({
  server,
  openApp,
}) => {
  await server.setTime('2027-03-10T18:00:00Z');
  const admin = await createTestUser(server, {role: 'admin'});
  const shopper = await createTestUser(server);
  const endedOffers = [
    await createTestOffer(server),
    await createTestOffer(server, {title: 'Quillon Tea', cashBack: false}),
  ];
  await createTestOffer(server, {
    title: 'Aged Cheddar',
    reviewMode: 'automatic',
    startsAt: getDayStartInstant('2027-01-01'),
    endsAt: getDayEndInstant('2027-03-11'),
  });
  const scheduledOffer = await createTestOffer(server, {
    title: 'Sunhollow Orange Juice',
    startsAt: getDayStartInstant('2027-03-11'),
  });
  await activateTestOffers(server, shopper, endedOffers);
  for (const {id} of endedOffers) {
    await admin.api.catalog.endOffer({params: {id}});
  }
  const page = await openApp({email: shopper.email});
  const cards = getButton(page, /^\$1.50 (back|off)/);
  await openTab(page, 'Offers');

  await cards.filter({hasText: 'Cheddar'}).click();
  await expect(getText(page, 'Usually seconds')).toBeVisible();
  await getButton(page, 'Activate').dblclick({delay: 100});
  await expect(getButton(page, 'Add receipt')).toBeVisible();
  await expect(getText(page, 'Usually seconds')).toBeVisible();
  await checkScreen(page, 'offer-automatic');
  await goBack(page);
  await cards.filter({hasText: 'Tea'}).click();
  await expect(getText(page, 'SAVE150')).toBeVisible();
  await checkScreen(page, 'offer-ended-coupon');
  await goBack(page);
  await openLink(page, `cartpenny://offers/${scheduledOffer.id}`);
  await expect(getText(page, 'Starts tomorrow')).toBeVisible();
  await expect(getButton(page, 'Activate')).toBeDisabled();
  await checkScreen(page, 'offer-scheduled');

  await server.advanceClock(DAY_MS);
  await page.evaluate(() => window.cartpennyDevice.syncClock());
  await expect(getButton(page, 'Activate')).toBeEnabled();
  await goBack(page);
  await page.getByRole('checkbox', {name: 'Activated'}).click();
  await expect(cards).toHaveText([
    /Cheddar.*Expires today/,
    /Expired Mar 10/,
    /Expired Mar 10/,
  ]);
  await expect(getText(page, 'purchases made through Mar 10')).toBeVisible();
  await checkScreen(page, 'offers-ended');
});

test('a refused offline activation says why until it is dismissed', async ({
  server,
  openApp,
}) => {
  const offer = await createTestOffer(server, {maxActivationCount: 1});
  await createTestOffer(server, {title: 'Aged Cheddar'});
  const page = await openApp({email: 'dana@example.com'});
  await openTab(page, 'Offers');
  const activateButton = getButton(page, `Activate ${offer.title}`);
  await activateButton.waitFor();
  await setConnected(page, false);
  await activateButton.click();
  await activateTestOffers(server, await createTestUser(server), [offer]);
  await setConnected(page, true);
  const messages = getText(page, /Couldn't activate .* the last ones/);
  await expect(messages).toHaveCount(2);
  await page.reload();
  await openTab(page, 'Offers');
  await expect(messages).toHaveCount(1);
  await checkScreen(page, 'offers-refused');
  await getButton(page, 'Dismiss').click();
  await expect(messages).toHaveCount(0);
});

test('the offer form requires a budget or "No limit", and shows its use', async ({
  server,
  openBackOffice,
}) => {
  await seedOffers(server.context);
  const offer = await createTestOffer(server, {budgetCents: 180});
  await submitTestReceipt(server, await createTestUser(server), {
    offers: [offer],
  });
  const page = await openBackOffice('admin');
  const dialog = page.getByRole('dialog');
  const row = page.getByRole('row').nth(1);
  await selectSection(page, 'Offers');
  await expect(row).toContainText('83% of $1.80');
  await checkScreen(page, 'catalog-budgets');
  await getButton(page, `Edit ${offer.title}`).click();
  await expect(dialog).toContainText('1 shopper keeps the earlier version');
  await dialog.getByRole('textbox', {name: 'Budget'}).clear();
  await getButton(dialog, 'Save').click();
  await expect(dialog).toContainText('Enter a budget');
  await checkScreen(page, 'catalog-budget-missing');
  await dialog.getByRole('checkbox', {name: 'No limit'}).check();
  await dialog.getByRole('combobox', {name: 'Review mode'}).click();
  await page.getByRole('option', {name: 'Automatic'}).click();
  await getButton(dialog, 'Save').click();
  await expect(row).toContainText(/Automatic.*No limit/);
});
