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
const MIN_TOUCH_SIZE = 48;
/** Omits the header's back link and the switch input, which the phone's system draws. */
const CONTROL_SELECTOR =
  ':is(button, textarea, input, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]):not(input[role=switch], [aria-hidden=true] *)';
/** The browser ignores `allowFontScaling` and `maxFontSizeMultiplier`, so this repeats them. The first match applies. */
const FONT_SCALES: [selector: string, scale: number][] = [
  // Icons, avatars, badges, chart labels and tabs.
  ['[aria-hidden=true], [role=img], [role=tab]', 1],
  // AppHeaderTitle.
  ['[aria-level="1"]', 1.3],
  ['*', 2],
];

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

async function expectTouchTargets(page: Page, name: string): Promise<void> {
  const smallTargets = await page
    .locator(CONTROL_SELECTOR)
    .filter({visible: true})
    .evaluateAll(
      (controls, minSize) =>
        controls.flatMap(control => {
          const {width, height} = control.getBoundingClientRect();
          return Math.round(Math.min(width, height)) < minSize
            ? `${control.ariaLabel ?? control.textContent}: ${width} x ${height}`
            : [];
        }),
      MIN_TOUCH_SIZE,
    );
  expect.soft(smallTargets, `touch targets of ${name}`).toEqual([]);
}

async function expectUnclippedPlaceholders(
  page: Page,
  name: string,
): Promise<void> {
  const clippedPlaceholders = await page
    .locator('input[placeholder]')
    .filter({visible: true})
    .evaluateAll((inputs: HTMLInputElement[]) =>
      inputs.flatMap(input => {
        const context = document.createElement('canvas').getContext('2d')!;
        context.font = getComputedStyle(input).font;
        const {width} = context.measureText(input.placeholder);
        return width > input.clientWidth ? input.placeholder : [];
      }),
    );
  expect
    .soft(clippedPlaceholders, `clipped placeholders of ${name}`)
    .toEqual([]);
}

/** Scales text as a phone's font setting does, which the browser has no equivalent of. */
async function captureLargeText(page: Page, name: string): Promise<void> {
  const animations = await page.evaluateHandle(
    scales =>
      [...document.querySelectorAll('[dir=auto], [dir=auto] span')]
        .map(element => {
          const {fontSize, lineHeight} = getComputedStyle(element);
          const [, scale] = scales.find(([selector]) =>
            element.closest(selector),
          )!;
          return {element, fontSize, lineHeight, scale};
        })
        .map(({element, fontSize, lineHeight, scale}) =>
          // An animation overrides the styles without changing what React owns.
          element.animate(
            {
              fontSize: `calc(${fontSize} * ${scale})`,
              ...(lineHeight !== 'normal' && {
                lineHeight: `calc(${lineHeight} * ${scale})`,
              }),
            },
            {fill: 'forwards'},
          ),
        ),
    FONT_SCALES,
  );
  await captureScreenshot(page, `${name}-large-text`);
  await expectUnclippedPlaceholders(page, name);
  await animations.evaluate(list =>
    list.forEach(animation => animation.cancel()),
  );
}

async function captureScreenshot(page: Page, fileName: string): Promise<void> {
  await page.waitForTimeout(THEME_TRANSITION_MS);
  await page.screenshot({path: path.join(OUTPUT_DIRECTORY, `${fileName}.png`)});
}

/**
 * Marks a state of a screen. `npm run screenshots` audits it with axe and
 * captures it in both themes. For the app, it also captures both phone widths
 * and 200% text, and measures touch targets and placeholders. Other runs skip it.
 */
export async function checkScreen(page: Page, name: string): Promise<void> {
  if (test.info().project.name !== 'screenshots') {
    return;
  }
  const originalViewport = page.viewportSize()!;
  const isPhone = originalViewport.width <= 900;
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({colorScheme});
    for (const viewport of isPhone ? PHONE_VIEWPORTS : [originalViewport]) {
      await page.setViewportSize(viewport);
      await captureScreenshot(page, `${name}-${colorScheme}-${viewport.width}`);
    }
    await expectAccessible(page, `${name} (${colorScheme})`);
  }
  if (isPhone) {
    await expectTouchTargets(page, name);
    await captureLargeText(page, name);
  }
  await page.setViewportSize(originalViewport);
}
