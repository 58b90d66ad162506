import { expect, test } from '../support/app-fixture';
import { captureState } from '../support/capture-state';
import { buildText } from '../support/sample-text';

const OUTCOME_LABEL = 'What will you finish today?';

test('morning on the first day', async ({ app, page }) => {
  await app.openPath('/morning', { seed: 'empty' });
  await app.fillField('If', 'I open my inbox');
  await app.tapButton('Save');
  await captureState(page, 'morning-invalid');
  await app.tapButton('Name a value');
  await captureState(page, 'morning-value-picker-empty');
});

test('morning with the sample journal', async ({ app, page }) => {
  await app.openPath('/morning', { seed: 'sample' });
  await expect(app.getField(OUTCOME_LABEL)).toBeVisible();
  await captureState(page, 'morning-suggestions');
  await app.tapButton(/^Unfinished yesterday/);
  await app.tapButton('More');
  await captureState(page, 'morning-value-picker');

  await page.reload();
  await expect(app.getText('Draft restored.')).toBeVisible();
  await app.changeDevSettings({ areWritesFailing: true });
  await app.tapButton('Save');
  await captureState(page, 'morning-restored-save-failed');
  await app.fillField(OUTCOME_LABEL, buildText(201));
  await captureState(page, 'morning-longest');
});

test('morning with the question of a concept', async ({ app, page }) => {
  await app.openPath('/morning?conceptId=value', { seed: 'empty' });
  await expect(app.getText('To act on · Value')).toBeVisible();
  await captureState(page, 'morning-concept-question');
});
