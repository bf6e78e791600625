import {renderCodeImage} from '../dev/samples/sampleCodes';
import {
  expect,
  getButton,
  goBack,
  openTab,
  presentImage,
  test,
} from './support';
import {listDeviceEvents} from './support/scannerActions';

test('the library opens from another camera, and the Scan tab then decodes and shares a code', async ({
  openApp,
}) => {
  const page = await openApp();
  await page.getByRole('switch', {name: 'Flashlight'}).waitFor();
  await openTab(page, 'More');
  await getButton(page, /^Support/).click();
  await getButton(page, 'New ticket').click();
  await getButton(page, 'Add screenshot').click();
  await getButton(page, 'Camera').click();
  await expect(getButton(page, 'Take photo')).toBeEnabled();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Library').click();
  await (await fileChooser).setFiles([]);
  await goBack(page);
  await goBack(page);

  await openTab(page, 'Scan');
  await presentImage(page, await renderCodeImage('MEMBER-20417788'));
  await getButton(page, 'Share').click();
  await getButton(page, 'Share as text').click();
  await expect.poll(() => listDeviceEvents(page, 'textShared')).toHaveLength(1);
});
