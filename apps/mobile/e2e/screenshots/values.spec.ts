import { expect, test } from '../support/app-fixture';
import { captureState } from '../support/capture-state';
import { buildText } from '../support/sample-text';

test('values from empty', async ({ app, page }) => {
  await app.openPath('/values', { seed: 'empty' });
  await expect(app.getText('What do you act for?')).toBeVisible();
  await captureState(page, 'values-empty');
  await app.tapButton('Name a value');
  await captureState(page, 'values-add');
  await app.fillField('Name', buildText(60));
  await app.tapButton('Add value');
  await app.tapButton(/Not served yet/);
  await captureState(page, 'value-detail-empty-longest');
});

test('values with the sample journal', async ({ app, page }) => {
  await app.openPath('/values', { seed: 'sample' });
  await app.tapButton(/^Archived/);
  await captureState(page, 'values');
  await app.tapButton(/^Craft/);
  await captureState(page, 'value-detail');
  await app.getControl('button', /earlier days/).scrollIntoViewIfNeeded();
  await captureState(page, 'value-detail-locked');
  await app.tapButton('Delete');
  await captureState(page, 'value-delete');
});
