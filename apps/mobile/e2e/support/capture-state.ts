import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { waitForAnimations } from './wait-for-animations';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const MIN_TOUCH_TARGET = 44;
const LAYOUT_DELAY_MS = 150;

/** The default viewport is last, so the test continues in it. */
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 430, height: 932 },
  { width: 390, height: 844 },
];

/** Saves `screenshots/<name>/<theme>-<width>.png` for the page as it stands, and checks its accessibility. */
export async function captureState(page, name) {
  await waitForAnimations(page);
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, name, `${colorScheme}-${viewport.width}.png`),
      });
      expect
        .soft(await listSmallTouchTargets(page), `${name} at ${viewport.width}: touch targets`)
        .toEqual([]);
    }
    expect.soft(await listAxeViolations(page), `${name} in ${colorScheme}: axe`).toEqual([]);
  }
}

async function listAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    // This rule asks for a tab stop so that a desktop keyboard can scroll; phones scroll any region.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

function listSmallTouchTargets(page) {
  const controls = ['button', 'link', 'radio', 'checkbox', 'switch', 'tab', 'textbox']
    .map((role) => page.getByRole(role))
    .reduce((combined, locator) => combined.or(locator));
  return controls.evaluateAll(
    (elements, minSize) =>
      elements
        .filter((element) => element.offsetWidth < minSize || element.offsetHeight < minSize)
        .map((element) => element.ariaLabel ?? element.textContent),
    MIN_TOUCH_TARGET,
  );
}
