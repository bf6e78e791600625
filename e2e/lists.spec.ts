import {DAY_MS} from '@cartpenny/domain';
import type {Locator, Page} from '@playwright/test';
import {createTestGtin, createTestOffer, createTestUser} from '../dev/testing';
import {
  createAddEdit,
  createTestList,
  sendEdits,
} from '../server/src/modules/lists/testing/listFactories';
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
import {
  addItems,
  createList,
  getEntryField,
  getItem,
  openItemForm,
} from './support/listActions';

const DANA_EMAIL = 'dana.reyes@example.com';
const SAM_EMAIL = 'sam.okafor@example.com';

async function expectItems(page: Page, expectedTexts: string[]) {
  await expect(
    page.getByRole('checkbox').filter({hasNotText: 'By aisle'}),
  ).toHaveText(expectedTexts.map(text => new RegExp(text)));
}

/** Accelerates from rest at one step per frame, since a gesture's distance counts only from its activation. */
async function dragBy(locator: Locator, deltaX: number, deltaY: number) {
  const page = locator.page();
  await locator.hover();
  const {x, y, width, height} = (await locator.boundingBox())!;
  const stepCount = 8;
  await page.mouse.down();
  for (let step = 1; step <= stepCount; step++) {
    const fraction = (step / stepCount) ** 3;
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.mouse.move(
      x + width / 2 + deltaX * fraction,
      y + height / 2 + deltaY * fraction,
    );
  }
  await page.mouse.up();
}

test('acceptance 6: an item that a new member adds appears on the owner’s device', async ({
  server,
  openApp,
  openPage,
}) => {
  const ownerPage = await openApp();
  await createList(ownerPage, 'Groceries');
  await addItems(ownerPage, 'Bread');
  await getButton(ownerPage, 'Share').click();
  await completeSignIn(ownerPage, server, DANA_EMAIL);
  const inviteUrl = (await getText(ownerPage, /\/invites\//).textContent())!;
  await checkScreen(ownerPage, 'lists-invite');

  const landingPage = await openPage(inviteUrl, {
    viewport: {width: 390, height: 844},
  });
  const appUrl = await landingPage
    .getByRole('link', {name: 'Open in Cartpenny'})
    .getAttribute('href');
  await checkScreen(landingPage, 'lists-landing');

  const memberPage = await openApp();
  await openLink(memberPage, appUrl!);
  await expect(getText(memberPage, /Dana Reyes invited you/)).toBeVisible();
  await checkScreen(memberPage, 'lists-join');
  await getButton(memberPage, 'Sign in to join').click();
  await completeSignIn(memberPage, server, SAM_EMAIL);
  await expect(getItem(memberPage, 'Bread')).toContainText('By Dana Reyes');
  await expect(getText(ownerPage, /Sam Okafor joined/)).toBeVisible();
  await goBack(ownerPage);

  await addItems(memberPage, 'Milk');
  await expect(getItem(ownerPage, 'Milk')).toContainText('By Sam Okafor', {
    timeout: 10_000,
  });

  await getButton(ownerPage, '2 members').click();
  await checkScreen(ownerPage, 'lists-members');
  await getButton(ownerPage, 'Remove Sam Okafor').click();
  await getButton(ownerPage, 'Remove').click();
  await expect(
    getText(memberPage, 'You were removed from Groceries'),
  ).toBeVisible();
  await checkScreen(memberPage, 'lists-removed');
  await getButton(memberPage, 'Go to your lists').click();
  await checkScreen(memberPage, 'lists-departure');
  await getButton(memberPage, 'Got it').click();
  await getButton(memberPage, 'Join a list').click();
  await checkScreen(memberPage, 'lists-join-form');
  await memberPage
    .getByRole('textbox', {name: 'Paste an invite link'})
    .fill(`Join my list: ${inviteUrl}.`);
  await getButton(memberPage, 'Continue').click();
  await expect(
    getText(memberPage, 'This invite has already been used'),
  ).toBeVisible();
  await checkScreen(memberPage, 'lists-join-used');
});

test('a guest adds, checks, reorders, edits and deletes items', async ({
  openApp,
}) => {
  const page = await openApp();
  await openTab(page, 'Lists');
  await checkScreen(page, 'lists-empty');
  await getButton(page, 'Create a list').click();
  await getButton(page, 'Create').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a name for the list');
  await checkScreen(page, 'lists-new');
  await page.getByRole('textbox', {name: 'List name'}).fill('Groceries');
  await getButton(page, 'Create').click();
  await expect(getEntryField(page)).toBeFocused();
  await checkScreen(page, 'lists-detail-empty');

  await addItems(page, 'two avocados, eggs and 2% milk');
  await getEntryField(page).fill('- bread\n- 2 cups water\n- mac and cheese');
  await getItem(page, 'water').click();
  await checkScreen(page, 'lists-paste');
  await getButton(page, 'Add 2 items').click();
  await expect(getEntryField(page)).toBeFocused();
  await addItems(page, 'Avocado');
  await expect(getItem(page, 'avocados')).toContainText('×3');
  await expect(getText(page, /Quantity is now 3/)).toBeVisible();
  await checkScreen(page, 'lists-detail-merged');
  await getEntryField(page).fill('3 banan');
  await checkScreen(page, 'lists-detail-suggestions');
  await getButton(page, /^Add bananas?$/i).click();
  await expect(getItem(page, 'banana')).toContainText('×3');

  await dragBy(getItem(page, 'banana'), -130, 0);
  await expect(getItem(page, 'banana')).not.toBeChecked();
  await getButton(page, 'Delete').click();
  await dragBy(page.getByLabel('Drag bread'), 0, -165);
  await expectItems(page, [
    'bread',
    'avocados',
    'eggs',
    '2% milk',
    'mac and cheese',
  ]);

  await openItemForm(page, '2% milk');
  await getButton(page, 'Move up').click();
  await getButton(page, 'Cancel').click();
  await openItemForm(page, 'eggs');
  await getButton(page, 'Increase quantity').click();
  await page.mouse.click(5, 5);
  await getButton(page, 'Keep editing').click();
  await page.getByRole('textbox', {name: 'Item name'}).fill('brown eggs');
  await getButton(page, 'Move up').click();
  await checkScreen(page, 'lists-item-form');
  await getButton(page, 'Save').click();
  await expect(getItem(page, 'brown eggs')).toContainText('×2');

  await getItem(page, 'bread').dblclick({delay: 40});
  const uncheckedTexts = [
    'brown eggs',
    'avocados',
    '2% milk',
    'mac and cheese',
  ];
  await expectItems(page, [...uncheckedTexts, 'bread']);
  await getButton(page, 'Clear checked').click();
  await expectItems(page, uncheckedTexts);
  await getButton(page, 'Undo').click();
  await getButton(page, 'Uncheck all').click();
  await expectItems(page, ['bread', ...uncheckedTexts]);

  await addItems(page, 'x'.repeat(121));
  await expect(getText(page, /up to 120 characters/)).toBeVisible();
  await expect(getEntryField(page)).toHaveValue('x'.repeat(121));

  await getButton(page, 'List options').click();
  await checkScreen(page, 'lists-menu');
  await getButton(page, 'Rename list').click();
  await page.getByRole('textbox', {name: 'List name'}).fill('Weekly shop');
  await getButton(page, 'Save').click();
  await goBack(page);
  await dragBy(getButton(page, /^Weekly shop, 5 items/), -130, 0);
  await getButton(page, 'Delete list').click();
  await getButton(page, 'Delete').click();
  await expect(getText(page, 'No lists yet')).toBeVisible();
});

test('a list finds its coupons offline, and Sync shows waiting and refused changes', async ({
  server,
  openApp,
}) => {
  const barcode = createTestGtin();
  await createTestOffer(server, {
    title: 'Meadowbell Whole Milk',
    amountCents: 75,
  });
  await createTestOffer(server, {
    title: 'Alpenrose Milk Chocolate Bar',
    brand: 'Alpenrose',
    category: 'snacks',
  });
  await createTestOffer(server, {productBarcodes: [barcode]});
  const dana = await createTestUser(server, {email: DANA_EMAIL});
  const sam = await createTestUser(server, {email: SAM_EMAIL});
  const listId = await createTestList(sam, {
    itemTexts: ['Bananas', 'Sourdough bread', 'Chicken thighs'],
    members: [dana],
  });
  const partyListId = await createTestList(sam, {
    name: 'Grandma Josephine’s 90th birthday picnic at the lake',
    itemTexts: ['Paper plates'],
    members: [
      dana,
      await createTestUser(server, {displayName: 'Lee'}),
      await createTestUser(server),
    ],
  });
  await createTestList(dana, {name: 'Pharmacy'});

  const page = await openApp({email: DANA_EMAIL});
  await openTab(page, 'Lists');
  await getButton(page, /^Pharmacy/).waitFor();
  await checkScreen(page, 'lists-filled');
  await getButton(page, 'Groceries, 3 items, 2 members').click();
  await addItems(
    page,
    'Milk, Spinach (the big tub of baby leaves if the bags look tired)',
  );
  await sendEdits(sam, listId, [
    createAddEdit('Sam’s favorite', {
      barcode,
      position: 9,
      quantity: 2,
      priceCents: 499,
    }),
  ]);
  await expect(getItem(page, 'Sam’s favorite')).toContainText('$1.50 coupon');

  // The totals have moved the rows since they were first measured.
  await dragBy(page.getByLabel('Drag Milk'), 0, -110);
  await expect(page.getByRole('checkbox').nth(2)).toContainText('Milk');
  await getItem(page, 'Bananas').click();
  await checkScreen(page, 'lists-detail');
  await page.getByRole('checkbox', {name: 'By aisle'}).click();
  await expect(page.getByRole('heading', {name: 'Dairy & eggs'})).toBeVisible();

  await setConnected(page, false);
  await checkScreen(page, 'lists-detail-aisles-offline');
  await getButton(page, /^Coupons for this list 2 coupons.*\$2\.25/).click();
  await expect(getText(page, 'For Milk')).toBeVisible();
  await expect(getText(page, /Milk Chocolate/)).toHaveCount(0);
  await checkScreen(page, 'lists-coupons');
  await getButton(page, 'Activate all').click();
  await expect(getText(page, 'Waiting')).toHaveCount(2);
  await openLink(page, `cartpenny://lists/${partyListId}`);
  await addItems(page, 'Lemonade');
  await checkScreen(page, 'lists-detail-long-name');

  await openLink(page, 'cartpenny://more');
  await getButton(page, /^Sync/).click();
  await expect(page.getByRole('group', {name: 'Waiting 3'})).toBeVisible();
  await checkScreen(page, 'sync-waiting');
  await sendEdits(sam, partyListId, [{kind: 'deleteList'}]);
  await setConnected(page, true);
  await expect(getText(page, /This list was deleted/)).toBeVisible();
  await checkScreen(page, 'sync-refused');
  await openLink(page, `cartpenny://lists/${listId}`);
  await getItem(page, 'Bananas').waitFor();
  await expect(getText(page, /couldn't be synced/)).toHaveCount(0);
  await openLink(page, 'cartpenny://lists');
  await getButton(page, 'Review').click();
  await getButton(page, /^Discard: Add “Lemonade”/).click();
  await expect(getText(page, 'Nothing is waiting')).toBeVisible();
  await checkScreen(page, 'sync-done');
  expect((await dana.api.offers.listActivations()).activations).toHaveLength(2);

  const {token} = await sam.api.lists.createInvite({params: {listId}});
  await openLink(page, `cartpenny://lists/${listId}`);
  await getButton(page, 'List options').click();
  await getButton(page, 'Leave list').click();
  await getButton(page, 'Leave').click();
  await expect(getButton(page, /^Pharmacy/)).toBeVisible();
  await expect(getButton(page, /^Groceries/)).toHaveCount(0);
  await server.advanceClock(7 * DAY_MS);
  await openLink(page, `cartpenny://invites/${token}`);
  await expect(getText(page, 'This invite has expired')).toBeVisible();
});
