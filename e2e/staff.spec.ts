import {checkScreen, expect, getButton, selectSection, test} from './support';

test('an admin can give up the role only after granting it to someone else', async ({
  openBackOffice,
}) => {
  const page = await openBackOffice('admin');
  const ownRole = page.getByRole('checkbox', {
    name: 'Admin role of admin@example.com',
  });
  await selectSection(page, 'Staff');
  await expect(ownRole).toBeDisabled();

  await getButton(page, 'Add staff').press('Enter');
  await page
    .getByRole('textbox', {name: 'E-mail'})
    .fill('Lee.Park@example.com');
  await page.keyboard.press('Tab');
  await page.keyboard.press('ArrowUp');
  await checkScreen(page, 'backoffice-staff-grant');
  await page.keyboard.press('Enter');
  await expect(
    page.getByRole('checkbox', {name: 'Admin role of lee.park@example.com'}),
  ).toBeChecked();
  await checkScreen(page, 'backoffice-staff');

  await ownRole.press('Space');
  await expect(page.getByRole('dialog')).toContainText('This is your own role');
  await getButton(page, 'Revoke role').click();
  await expect(page.getByText('This account has no staff role')).toBeVisible();
});
