import { expect, test } from '../support/app-fixture';
import { captureState } from '../support/capture-state';
import { buildText } from '../support/sample-text';

async function addQuestion(app, text) {
  await app.tapButton('Add a question');
  await app.fillField('Question', text);
  await app.tapButton('Add question');
}

test('custom questions from empty', async ({ app, page }) => {
  await app.openPath('/custom-questions', { seed: 'empty', tier: 'plus' });
  await expect(app.getText('What else is worth asking?')).toBeVisible();
  await captureState(page, 'custom-questions-empty');
  await addQuestion(app, buildText(201));
  await captureState(page, 'custom-questions-add-invalid');
  await app.fillField('Question', buildText(200));
  await app.tapButton('Add question');
  await expect(app.getField('Question')).toBeHidden();
  await app.changeDevSettings({ areWritesFailing: true });
  await app.tapButton(/^Deactivate/);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState(page, 'custom-questions-longest-save-failed');
});

test('custom questions with the sample journal', async ({ app, page }) => {
  await app.openPath('/custom-questions', { seed: 'sample', tier: 'plus' });
  await app.tapButton(/^Add idea: Independence/);
  await app.tapButton(/^Add idea: Rationality/);
  await app.tapButton(/^Deactivate: Which fact/);
  await expect(app.getText('Inactive')).toBeVisible();
  await captureState(page, 'custom-questions');
  await app.tapButton(/^Edit: What did you enjoy/);
  await captureState(page, 'custom-questions-edit');
  await app.tapButton('Cancel');
  await app.tapButton(/^Delete: Where did you act/);
  await captureState(page, 'custom-questions-delete');
});

test('custom questions at the active limit', async ({ app, page }) => {
  await app.openPath('/custom-questions', { seed: 'empty', tier: 'plus' });
  for (let number = 1; number <= 10; number += 1) {
    await addQuestion(app, `What moved on project ${number}?`);
  }
  await app.tapButton('Add a question');
  await expect(app.getText('The evening is full')).toBeVisible();
  await captureState(page, 'custom-questions-limit');
});
