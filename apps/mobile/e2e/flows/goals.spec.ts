import { expect, test } from '../support/app-fixture';
import { addAction, startTouchDrag, swipeLeft } from '../support/goal-actions';

test('acceptance 2: picking a goal keeps the typed outcome', async ({ app }) => {
  await app.openPath('/morning', { seed: 'sample' });
  await app.fillField('What will you finish today?', 'Send the drawings');
  await app.tapButton('Goal: Optional');
  await app.tapRadio('Open my own practice');

  await expect(app.getControl('button', 'Goal: Open my own practice')).toBeVisible();
  await expect(app.getField('What will you finish today?')).toHaveValue('Send the drawings');
});

test.describe("today's actions", () => {
  test.beforeEach(async ({ app }) => {
    await app.openPath('/', { seed: 'empty' });
    await addAction(app, 'Run five kilometres', 'Finish a half marathon');
    await addAction(app, 'Stretch');
  });

  test('acceptance 4: Undo returns a swiped action, and without Undo it is gone after a restart', async ({
    app,
    page,
  }) => {
    const action = app.getText('Run five kilometres');
    await swipeLeft(action);
    await expect(action).toBeHidden();
    await app.tapButton('Undo');
    await expect(page.getByRole('checkbox').first()).toHaveAccessibleName('Run five kilometres');

    await swipeLeft(action);
    await expect(app.getText('Action removed')).toBeVisible();
    await expect(app.getText('Action removed')).toBeHidden();
    await page.reload();
    await expect(page.getByRole('checkbox')).toHaveAccessibleName('Stretch');
  });

  test('a row whose removal fails expands again and can be ticked', async ({ app }) => {
    await app.changeDevSettings({ areWritesFailing: true });
    await swipeLeft(app.getText('Stretch'));
    await expect(app.getText("Couldn't save — try again")).toBeVisible();
    await app.changeDevSettings({ areWritesFailing: false });
    await app.getControl('checkbox', 'Stretch').tap();

    await expect(app.getControl('checkbox', 'Stretch')).toBeChecked();
  });

  test('a vertical drag on a row scrolls the page', async ({ app, page }) => {
    await page.setViewportSize({ width: 390, height: 600 });
    const endTouch = await startTouchDrag(app.getText('Run five kilometres'), { deltaY: 290 });
    await endTouch();

    await expect(app.getText('What will you finish today?')).toBeInViewport();
  });
});
