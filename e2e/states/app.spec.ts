import {checkScreen, getButton, getText, openTab, test} from '../support';

test('a failed launch offers Retry', async ({openApp}) => {
  const settingsKey = 'cartpenny:default:settings:settings';
  const page = await openApp();
  await page.evaluate(key => localStorage.setItem(key, '{'), settingsKey);
  await page.reload();
  await getButton(page, 'Retry').waitFor();
  await checkScreen(page, 'launch-failed');

  await page.evaluate(key => localStorage.removeItem(key), settingsKey);
  await getButton(page, 'Retry').click();
  await openTab(page, 'More');
});

test('the image chooser opens a camera that can fail', async ({openApp}) => {
  const page = await openApp();
  await openTab(page, 'More');
  await getButton(page, /^Support/).click();
  await getButton(page, 'New ticket').click();
  await getButton(page, 'Add screenshot').click();
  await getButton(page, 'Camera').click();
  await getButton(page, 'Take photo').click();
  await getText(page, "The camera isn't responding").waitFor();
  await checkScreen(page, 'photo-camera-failed');
});
