import {AxeBuilder} from '@axe-core/playwright';
import {expect, test, type Page} from '@playwright/test';
import path from 'node:path';
import {PROJECT_DIRECTORY} from '../../dev/server/devEnvironment';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/screenshots');
const PHONE_VIEWPORTS = [
  {width: 320, height: 640},
  {width: 390, height: 844},
];
const THEME_TRANSITION_MS = 350;

async function expectAccessible(page: Page, name: string): Promise<void> {
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .options({resultTypes: ['violations']})
    .analyze();
  const seriousViolations = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(
        ({html, failureSummary}) =>
          `${id}: ${html.slice(0, 300)} ${failureSummary}`,
      ),
    );
  expect.soft(seriousViolations, `accessibility of ${name}`).toEqual([]);
}

/**
 * Marks a state of a screen. `npm run screenshots` audits it with axe and
 * captures it in both themes, and at both phone widths; other runs skip it.
 */
export async function checkScreen(page: Page, name: string): Promise<void> {
  if (test.info().project.name !== 'screenshots') {
    return;
  }
  const originalViewport = page.viewportSize()!;
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({colorScheme});
    for (const viewport of originalViewport.width > 900
      ? [originalViewport]
      : PHONE_VIEWPORTS) {
      await page.setViewportSize(viewport);
      await page.waitForTimeout(THEME_TRANSITION_MS);
      await page.screenshot({
        path: path.join(
          OUTPUT_DIRECTORY,
          `${name}-${colorScheme}-${viewport.width}.png`,
        ),
      });
    }
    await expectAccessible(page, `${name} (${colorScheme})`);
  }
  await page.setViewportSize(originalViewport);
}
