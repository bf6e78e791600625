import {checkScreen, expect, getButton, selectSection, test} from './support';

test('the sections open by keyboard from a bar of one row, and download on demand', async ({
  openBackOffice,
}) => {
  const page = await openBackOffice('admin');
  await page.setViewportSize({width: 1280, height: 720});
  await page.getByRole('heading', {name: 'Receipt queue'}).waitFor();
  expect(await page.getByRole('main').boundingBox()).toMatchObject({
    y: 56,
    width: 1280,
  });

  const chunkRequest = page.waitForRequest(/RetailersPage/);
  await getButton(page, 'Catalog').press('Enter');
  await expect(page.getByRole('menuitem', {name: 'Offers'})).toBeFocused();
  await checkScreen(page, 'backoffice-menu');
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');
  await chunkRequest;
  await page.getByRole('heading', {name: 'Retailers', exact: true}).waitFor();
  await expect(getButton(page, 'Catalog')).toBeFocused();

  await page.route(/StoresPage/, route => route.abort());
  await selectSection(page, 'Stores');
  await expect(page.getByRole('alert')).toContainText("couldn't be loaded");
  await page.unrouteAll();
  await getButton(page, 'Reload').click();
  await page.getByRole('heading', {name: 'Stores', exact: true}).waitFor();
});

test('a malformed link is explained in plain words', async ({
  server,
  openBackOffice,
}) => {
  const page = await openBackOffice('support');
  await page.goto(`${server.url}/backoffice/tickets/1234`);
  await expect(page.getByRole('alert')).toContainText("This link isn't valid");
});
