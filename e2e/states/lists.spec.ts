import {seedOffers} from '../../dev/seed/seedOffers';
import {seedStores} from '../../dev/seed/seedStores';
import {createTestOffer, createTestUser} from '../../dev/testing';
import {
  createAddEdit,
  createTestList,
  sendEdits,
} from '../../server/src/modules/lists/testing/listFactories';
import {
  checkLoadStates,
  checkScreen,
  getButton,
  getText,
  goBack,
  openTab,
  reinstallApp,
  test,
} from '../support';
import {addItems, createList, openList} from '../support/listActions';

test('Lists and Invite show a spinner and then Retry', async ({openApp}) => {
  const page = await openApp({email: 'dana.reyes@example.com'});
  await checkLoadStates(page, 'lists', () => openTab(page, 'Lists'));
  await createList(page, 'Groceries');
  await getButton(page, 'Share').waitFor();
  await checkLoadStates(page, 'lists-invite', async () => {
    await openList(page);
    await getButton(page, 'Share').click();
  });
});

test('a guest sees where lists are saved, and List Coupons shows a spinner and then Retry', async ({
  server,
  openApp,
}) => {
  await seedOffers(server.context);
  await seedStores(server.context);
  const page = await openApp();
  // The offer feed must not be saved.
  await page.route(/\/api\/(offers|sync)\//, route => route.abort());
  await reinstallApp(page);
  await openTab(page, 'More');
  await getButton(page, /^My stores/).click();
  await page.getByRole('checkbox', {name: 'Harvest Lane'}).click();
  await getButton(page, 'Done').click();
  await createList(page, 'Groceries');
  await addItems(page, 'chicken breast');
  await getButton(page, /^Coupons for this list \d+ sale/).waitFor();
  await goBack(page);
  await checkScreen(page, 'lists-guest');
  await openTab(page, 'More');
  await getButton(page, /^Sync/).click();
  await checkScreen(page, 'sync-guest');
  await checkLoadStates(page, 'lists-coupons', async () => {
    await openList(page);
    await getButton(page, /^Coupons for this list/).click();
  });
});

test('List Coupons is empty once a member deletes the matching item', async ({
  server,
  openApp,
}) => {
  await createTestOffer(server, {title: 'Meadowbell Whole Milk'});
  const user = await createTestUser(server);
  const listId = await createTestList(user);
  const addition = createAddEdit('Milk');
  await sendEdits(user, listId, [addition]);
  const page = await openApp({email: user.email});
  await openList(page);
  await getButton(page, /^Coupons for this list/).click();
  await sendEdits(user, listId, [
    {kind: 'deleteItem', itemId: addition.itemId},
  ]);
  await getText(page, 'No coupons for this list').waitFor();
  await checkScreen(page, 'lists-coupons-empty');
});
