import {expect, test, type Page} from '@playwright/test';
import path from 'node:path';
import {PROJECT_DIRECTORY} from '../../dev/server/devEnvironment';
import {
  listAxeViolations,
  listClippedPlaceholders,
  listSmallTouchTargets,
} from './screenAudits';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/screenshots');
const PHONE_VIEWPORTS = [
  {width: 320, height: 640},
  {width: 390, height: 844},
];
const TRANSITION_DURATION_MS = 350;
const RENDER_TIMEOUT_MS = 1000;
/** The axe rules whose result depends on the theme. */
const COLOR_RULE_IDS = ['color-contrast', 'link-in-text-block'];
const SCREEN_NAME_PATTERN = new RegExp(process.env.SCREENS ?? '');
/** The browser ignores `allowFontScaling` and `maxFontSizeMultiplier`, so this repeats them. The first match applies. */
const FONT_SCALES: [selector: string, scale: number][] = [
  // Icons, avatars, badges, chart labels and tabs.
  ['[aria-hidden=true], [role=img], [role=tab]', 1],
  // AppHeaderTitle.
  ['[aria-level="1"]', 1.3],
  ['*', 2],
];

/** Resolves after two frames with no DOM change, finite animation or loading image, or after `RENDER_TIMEOUT_MS`. */
function waitForRender(page: Page): Promise<void> {
  return page.evaluate(async timeoutMs => {
    const deadline = performance.now() + timeoutMs;
    let idleFrameCount = 0;
    const observer = new MutationObserver(() => (idleFrameCount = 0));
    observer.observe(document, {
      attributes: true,
      characterData: true,
      childList: true,
      subtree: true,
    });
    while (idleFrameCount <= 2 && performance.now() < deadline) {
      await new Promise(resolve => requestAnimationFrame(resolve));
      const isAnimating = document
        .getAnimations()
        .some(
          ({playState, effect}) =>
            playState === 'running' &&
            effect?.getTiming().iterations !== Infinity,
        );
      const isLoading = [...document.images].some(
        ({complete, loading}) => !complete && loading !== 'lazy',
      );
      idleFrameCount = isAnimating || isLoading ? 0 : idleFrameCount + 1;
    }
    observer.disconnect();
  }, RENDER_TIMEOUT_MS);
}

/** A transition that starts during an audit gives false contrast and size results, so a failed audit is repeated once. */
async function expectNoViolations(
  page: Page,
  description: string,
  listViolations: (page: Page) => Promise<string[]>,
): Promise<void> {
  if ((await listViolations(page)).length > 0) {
    await page.waitForTimeout(TRANSITION_DURATION_MS);
    await waitForRender(page);
    expect.soft(await listViolations(page), description).toEqual([]);
  }
}

function isCaptureEnabled(): boolean {
  return test.info().project.name === 'screenshots';
}

/** Scales text as a phone's font setting does, which the browser has no equivalent of. */
async function checkLargeText(page: Page, name: string): Promise<void> {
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
  await expectNoViolations(
    page,
    `clipped placeholders of ${name}`,
    listClippedPlaceholders,
  );
  await animations.evaluate(list =>
    list.forEach(animation => animation.cancel()),
  );
}

async function captureScreenshot(page: Page, fileName: string): Promise<void> {
  await waitForRender(page);
  await page.screenshot({path: path.join(OUTPUT_DIRECTORY, `${fileName}.png`)});
}

/**
 * Marks a state of a screen. The `audit` project checks it with axe in both
 * themes and, for the app, measures touch targets. The `screenshots` project also
 * captures it: for the app, at both phone widths and at 200% text, where it measures
 * placeholders, whose width depends on the installed fonts.
 * The variable SCREENS, a regular expression, restricts both to matching names.
 */
export async function checkScreen(page: Page, name: string): Promise<void> {
  if (test.info().project.name === 'e2e' || !SCREEN_NAME_PATTERN.test(name)) {
    return;
  }
  const originalViewport = page.viewportSize()!;
  const isPhone = originalViewport.width <= 900;
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({colorScheme});
    if (isCaptureEnabled()) {
      for (const viewport of isPhone ? PHONE_VIEWPORTS : [originalViewport]) {
        await page.setViewportSize(viewport);
        await captureScreenshot(
          page,
          `${name}-${colorScheme}-${viewport.width}`,
        );
      }
      await page.setViewportSize(originalViewport);
    }
    await waitForRender(page);
    await expectNoViolations(
      page,
      `accessibility of ${name} (${colorScheme})`,
      () =>
        listAxeViolations(
          page,
          colorScheme === 'dark' ? COLOR_RULE_IDS : undefined,
        ),
    );
  }
  if (isPhone) {
    await expectNoViolations(
      page,
      `touch targets of ${name}`,
      listSmallTouchTargets,
    );
    if (isCaptureEnabled()) {
      await checkLargeText(page, name);
    }
  }
}
