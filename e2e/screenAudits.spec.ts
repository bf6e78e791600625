import {expect, test} from '@playwright/test';
import {
  listAxeViolations,
  listClippedPlaceholders,
  listSmallTouchTargets,
} from './support/screenAudits';

test('the audits report an unnamed control, faint text, a small target and a clipped placeholder', async ({
  page,
}) => {
  await page.setContent(`
    <html lang="en"><title>Faults</title>
    <button style="width: 20px; height: 20px"></button>
    <p style="color: #ddd">Faint text</p>
    <input placeholder="A long placeholder" style="width: 48px; height: 48px">`);
  expect(await listAxeViolations(page, ['color-contrast'])).toEqual([
    expect.stringMatching(/^color-contrast/),
  ]);
  expect(await listAxeViolations(page)).toEqual([
    expect.stringMatching(/^button-name/),
    expect.stringMatching(/^color-contrast/),
  ]);
  expect(await listSmallTouchTargets(page)).toEqual([': 20 x 20']);
  expect(await listClippedPlaceholders(page)).toEqual(['A long placeholder']);
});
