import {DAY_MS} from '@cartpenny/domain';
import {createTestOffer} from '../dev/testing';
import {checkScreen, expect, getButton, goBack, openTab, test} from './support';

test('Offers opens with the offers for list items and those that end soon', async ({
  server,
  openApp,
}) => {
  await createTestOffer(server);
  await createTestOffer(server, {
    title: 'Aged Cheddar',
    endsAt: new Date(server.clock.now().getTime() + 2 * DAY_MS),
  });
  const page = await openApp({email: 'dana@example.com'});
  const getSection = (name: string) => page.getByRole('group', {name});
  await openTab(page, 'Offers');
  await expect(getSection('Ending soon')).toContainText('Aged Cheddar');
  await expect(getSection('On your list')).toBeHidden();

  await openTab(page, 'Lists');
  await getButton(page, 'New list').first().click();
  await page.getByLabel('List name').fill('Groceries');
  await getButton(page, 'Create').click();
  await page.getByLabel('Add items').fill('yogurt');
  await page.keyboard.press('Enter');
  await goBack(page);
  await openTab(page, 'Offers');
  await getButton(getSection('On your list'), /Yogurt: activate$/).click();
  await expect(getSection('On your list')).toContainText('Activated');
  await checkScreen(page, 'offers-highlights');

  await page.getByRole('searchbox').fill('cheddar');
  await expect(getSection('On your list')).toBeHidden();
});
