import {DAY_MS, US_ONLY_MESSAGE} from '@cartpenny/domain';
import type {Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {seedOffers} from '../dev/seed/seedOffers';
import {seedStores} from '../dev/seed/seedStores';
import {createTestOffer, createTestRetailer} from '../dev/testing';
import {
  checkScreen,
  completeSignIn,
  expect,
  getButton,
  getText,
  goBack,
  openLink,
  openTab,
  setConnected,
  test,
} from './support';

async function expectOffers(page: Page, expectedTitles: string[]) {
  await expect(getButton(page, /^\$[\d.]+ (back|off)/)).toHaveText(
    expectedTitles.map(title => new RegExp(title)),
  );
}

test('acceptance 7: in Canada, a cash-back offer cannot be activated and says why', async ({
  server,
  openApp,
}) => {
  await createTestOffer(server, {regions: ['US', 'CA']});
  const usOffer = await createTestOffer(server, {
    title: 'Sunhollow Orange Juice',
  });
  const page = await openApp();
  await page.evaluate(() => window.cartpennyDevice.setRegion('DE'));
  await page.reload();
  await openTab(page, 'Offers');
  await expect(getText(page, 'Your region is Germany')).toBeVisible();
  await checkScreen(page, 'offers-unsupported');

  await getButton(page, 'Change region').click();
  await page.getByRole('radio', {name: 'Canada'}).click();
  await expectOffers(page, ['Greek Yogurt']);
  await getButton(page, /^\$1.50 back/).click();
  await expect(getButton(page, 'Activate')).toBeDisabled();
  await expect(getText(page, US_ONLY_MESSAGE)).toBeVisible();
  await checkScreen(page, 'offer-us-only');

  await openLink(page, `cartpenny://offers/${usOffer.id}`);
  await expect(page.getByRole('heading', {name: usOffer.title})).toBeVisible();
  await expect(getButton(page, 'Activate')).toBeDisabled();

  await openLink(page, `cartpenny://offers/${randomUUID()}`);
  await getButton(page, 'Browse offers').waitFor();
  await checkScreen(page, 'offer-missing');
  await getButton(page, 'Browse offers').click();
  await expectOffers(page, ['Greek Yogurt']);
});

test('the feed searches, filters and sorts', async ({server, openApp}) => {
  const addDays = (dayCount: number) =>
    new Date(server.clock.now().getTime() + dayCount * DAY_MS);
  const retailer = await createTestRetailer(server, {
    name: 'Pennywhistle Neighborhood Foods & Pharmacy',
  });
  await createTestOffer(server, {startsAt: addDays(-1)});
  await createTestOffer(server, {
    title: 'Jalapeño Kettle Chips',
    category: 'snacks',
    amountCents: 50,
    startsAt: addDays(-2),
    endsAt: addDays(1),
  });
  await createTestOffer(server, {
    title: 'Aged Cheddar',
    amountCents: 300,
    retailerIds: [retailer.id],
    endsAt: addDays(9),
  });
  const page = await openApp({email: 'dana@example.com'});
  await openTab(page, 'Offers');
  await expectOffers(page, ['Yogurt', 'Chips', 'Cheddar']);

  await getButton(page, /^Sort by/).click();
  await page.getByRole('radio', {name: 'Value'}).click();
  await expectOffers(page, ['Cheddar', 'Yogurt', 'Chips']);
  await getButton(page, /^Sort by/).click();
  await page.getByRole('radio', {name: 'Expiring'}).click();
  await expectOffers(page, ['Chips', 'Cheddar', 'Yogurt']);

  await page.getByRole('searchbox').fill('JALAPENO');
  await expectOffers(page, ['Chips']);
  await page.getByRole('searchbox').fill('cheese');
  await expectOffers(page, ['Cheddar']);
  await getButton(page, 'Clear search').click();
  await page.getByRole('radio', {name: 'Dairy & eggs'}).click();
  await expectOffers(page, ['Cheddar', 'Yogurt']);
  await getButton(page, /^Store:/).click();
  await checkScreen(page, 'offers-store-filter');
  await page.getByRole('radio', {name: retailer.name}).click();
  await expectOffers(page, ['Cheddar']);

  await page.getByRole('checkbox', {name: 'Activated'}).click();
  await expect(getText(page, 'Nothing activated yet')).toBeVisible();
  await checkScreen(page, 'offers-no-match');
  await getButton(page, 'Show all offers').click();
  await getButton(page, /^Activate Jalapeño/).click();
  await page.getByRole('checkbox', {name: 'Activated'}).click();
  await expectOffers(page, ['Chips']);
});

test('an activated offer leads to a receipt, and a coupon shows its code offline', async ({
  server,
  openApp,
}) => {
  await seedOffers(server.context);
  const page = await openApp();
  await openTab(page, 'Offers');
  await getButton(page, /^\$[\d.]+ back/)
    .first()
    .waitFor();
  await checkScreen(page, 'offers-feed');
  await getButton(page, /^\$[\d.]+ back/)
    .first()
    .click();
  await expect(getText(page, '48 hours after approval')).toBeVisible();
  await checkScreen(page, 'offer-detail');
  await getButton(page, 'Activate').click();
  await completeSignIn(page, server, 'dana@example.com');
  await expect(getButton(page, 'Add receipt')).toBeEnabled();
  await getText(page, 'Add your receipt').scrollIntoViewIfNeeded();
  await checkScreen(page, 'offer-activated');
  await goBack(page);

  const coupon = await createTestOffer(server, {
    title: 'Quillon Tea',
    cashBack: false,
  });
  await openLink(page, `cartpenny://offers/${coupon.id}`);
  await getButton(page, 'Activate').waitFor();
  await expect(getText(page, 'SAVE150')).toBeHidden();
  await getButton(page, 'Activate').click();
  await expect(getText(page, 'SAVE150')).toBeVisible();

  await setConnected(page, false);
  await page.reload();
  await openTab(page, 'Offers');
  await page.getByRole('checkbox', {name: 'Activated'}).click();
  await checkScreen(page, 'offers-offline');
  await getButton(page, /^\$1.50 off.*Quillon Tea/).click();
  await expect(getText(page, 'SAVE150')).toBeVisible();
  await expect(page.getByRole('img', {name: /Code 128/})).toBeVisible();
  await checkScreen(page, 'offer-coupon');
});

test('circulars compare prices and add a deal to a list, offline too', async ({
  server,
  openApp,
}) => {
  const page = await openApp();
  await openTab(page, 'Offers');
  await page.getByRole('tab', {name: 'Circulars'}).click();
  await expect(getText(page, 'No circulars this week')).toBeVisible();
  await checkScreen(page, 'circulars-empty');

  await seedOffers(server.context);
  await seedStores(server.context);
  await getButton(page, 'Check again').click();
  await getButton(page, /^Harvest Lane/).waitFor();
  await checkScreen(page, 'circulars');
  await getButton(page, /^Harvest Lane/).click();
  await expect(page.getByRole('heading', {name: 'Produce'})).toBeVisible();
  await checkScreen(page, 'circular');
  for (const name of [/^Bluecrate/, /^Marlowe/, /^Pennywhistle/]) {
    await goBack(page);
    await getButton(page, name).click();
    await expect(page.getByRole('heading', {name: 'Produce'})).toBeVisible();
  }
  await goBack(page);
  await page.getByRole('searchbox').fill('saffron');
  await expect(getText(page, 'Not on sale this week')).toBeVisible();
  await checkScreen(page, 'circulars-no-match');

  await setConnected(page, false);
  await page.reload();
  await openTab(page, 'Offers');
  await page.getByRole('tab', {name: 'Circulars'}).click();
  await page.getByRole('searchbox').fill('chicken');
  await expect(getText(page, 'Only saved circulars')).toBeVisible();
  const prices = getText(page, /^\$[\d.]+\/lb$/);
  await expect(getText(page, 'Lowest')).toHaveCount(1);
  const priceTexts = await prices.allTextContents();
  expect(priceTexts.length).toBeGreaterThan(2);
  expect(priceTexts).toEqual(priceTexts.toSorted());
  await checkScreen(page, 'circulars-search');

  await getButton(page, /^Add Boneless Chicken/)
    .first()
    .click();
  await getButton(page, /^Groceries/).click();
  await openTab(page, 'Lists');
  await getButton(page, /^Groceries/).click();
  await expect(
    page.getByRole('checkbox', {name: /Boneless Chicken Breast/}),
  ).toBeVisible();
  await getButton(page, /Coupons for this list/).click();
  await expect(getText(page, 'On sale this week')).toBeVisible();
  await checkScreen(page, 'lists-coupons-deals');
});
