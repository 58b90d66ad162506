import { expect, test } from '../support/app-fixture';
import { captureState } from '../support/capture-state';
import { saveSuggestedMorning } from '../support/check-in-actions';
import { addAction, startTouchDrag, swipeLeft } from '../support/goal-actions';
import { buildText } from '../support/sample-text';

test('goals from empty', async ({ app, page }) => {
  await app.openPath('/goals', { seed: 'empty' });
  await expect(app.getText('Set a goal')).toBeVisible();
  await captureState(page, 'goals-empty');
  await app.tapButton('Back');
  await app.tapButton('Add an action');
  await app.tapButton('Add action');
  await captureState(page, 'action-add-invalid');
  await app.tapButton('Cancel');
  await addAction(app, buildText(200), buildText(200));
  await app.tapButton(/^Goals/);
  await captureState(page, 'goals-longest');
  await app.tapButton(buildText(200));
  await captureState(page, 'goal-detail-empty-longest');
});

test('goals with the sample journal', async ({ app, page }) => {
  await app.openPath('/', { seed: 'sample' });
  await app.tapButton('Add an action');
  await captureState(page, 'action-add');
  await app.tapButton('Cancel');
  await addAction(app, 'Call the surveyor');
  await app.getControl('checkbox', 'Call the surveyor').tap();
  await app.tapButton(/^Goals/);
  await captureState(page, 'goals');
  await app.tapButton('Edit Call the surveyor, Today');
  await captureState(page, 'action-edit');
  await app.tapButton('Cancel');
  await app.tapButton('Edit goal: Open my own practice');
  await captureState(page, 'goal-edit');
  await app.tapButton('Cancel');
  await app.tapButton('Craft Open my own practice');
  await captureState(page, 'goal-detail');
  await app.tapTab('Ticked');
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await app.getControl('button', /earlier actions/).scrollIntoViewIfNeeded({ timeout: 500 });
    await expect(app.getText(/1[34] Dec$/).last()).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
  await captureState(page, 'goal-detail-locked');
});

test('actions on Today and in the check-ins', async ({ app, page }) => {
  await app.openPath('/', { seed: 'sample', tier: 'plus' });
  await saveSuggestedMorning(app);
  await addAction(app, 'Call the surveyor');
  await addAction(app, 'Print the site plan');
  await app.getControl('checkbox', 'Call the surveyor').tap();
  await app.tapButton(/^Morning/);
  await app.tapButton(/^Goal:/);
  await captureState(page, 'morning-goal-picker');
  await app.tapRadio('Open my own practice');
  await app.tapButton('Save');
  await app.tapButton(/^Evening/);
  await captureState(page, 'evening-action-chips');
  await app.tapButton('Close');

  await app.tapButton(/^Unfinished/);
  await swipeLeft(app.getText('Print the site plan'));
  await expect(app.getText('Action removed')).toBeVisible();
  await app.changeDevSettings({ areWritesFailing: true });
  await app.tapButton('Undo');
  await expect(app.getText('Dismiss')).toBeVisible();
  // A browser keeps the touched control in its pressed state, which would dim the row's text.
  await startTouchDrag(app.getControl('checkbox', 'Call the surveyor'), { deltaX: -110 });
  await captureState(page, 'today-swipe-and-failed-undo');
});
