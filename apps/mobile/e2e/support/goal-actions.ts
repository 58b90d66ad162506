import { expect } from '@playwright/test';

const TOUCH_STEP_COUNT = 12;

/** A touch that ends while moving starts a fling, during which Chromium suppresses the next tap. */
const RELEASE_DELAY_MS = 150;

/** From Today. With `newGoalTitle` the journal must have no active goal. */
export async function addAction(app, text, newGoalTitle) {
  await app.tapButton('Add an action');
  await app.fillField('What will you do today?', text);
  if (newGoalTitle) await app.fillField('Name a new goal', newGoalTitle);
  await app.tapButton('Add action');
  await expect(app.getText('New action')).toBeHidden();
}

/** Drags by touch from the centre of `locator`, and returns a function that ends the touch. */
export async function startTouchDrag(locator, { deltaX = 0, deltaY = 0 }) {
  await locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await locator.hover({ trial: true });
  const page = locator.page();
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const box = await locator.boundingBox();
  const getPoint = (progress) => ({
    x: box.x + box.width / 2 + deltaX * progress,
    y: box.y + box.height / 2 + deltaY * progress,
  });

  await dispatchTouch('touchStart', [getPoint(0)]);
  for (let step = 1; step <= TOUCH_STEP_COUNT; step += 1) {
    await dispatchTouch('touchMove', [getPoint(step / TOUCH_STEP_COUNT)]);
  }
  return () => dispatchTouch('touchEnd', []);
}

export async function swipeLeft(locator) {
  const endTouch = await startTouchDrag(locator, { deltaX: -170 });
  await locator.page().waitForTimeout(RELEASE_DELAY_MS);
  await endTouch();
}
