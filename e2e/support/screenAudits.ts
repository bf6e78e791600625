import {AxeBuilder} from '@axe-core/playwright';
import type {Page} from '@playwright/test';

const MIN_TOUCH_SIZE = 48;
/** Omits the header's back link and the switch input, which the phone's system draws. */
const CONTROL_SELECTOR =
  ':is(button, textarea, input, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]):not(input[role=switch], [aria-hidden=true] *)';

/** Lists the serious and critical violations of `ruleIds`, or of axe's default rules. */
export async function listAxeViolations(
  page: Page,
  ruleIds?: string[],
): Promise<string[]> {
  // The builder otherwise evaluates axe's megabyte of source on each call.
  const isAxeLoaded = await page.evaluate(() => 'axe' in window);
  const {violations} = await new AxeBuilder({
    page,
    axeSource: isAxeLoaded ? ';' : undefined,
  })
    .setLegacyMode()
    .options({resultTypes: ['violations'], ...(ruleIds && {runOnly: ruleIds})})
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(
        ({html, failureSummary}) =>
          `${id}: ${html.slice(0, 300)} ${failureSummary}`,
      ),
    );
}

export function listSmallTouchTargets(page: Page): Promise<string[]> {
  return page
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
}

export function listClippedPlaceholders(page: Page): Promise<string[]> {
  return page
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
}
