import { expect, test } from '../support/app-fixture';

const OUTCOME_LABEL = 'What will you finish today?';

test('acceptance 1: a first morning with a new value shows on Today and in Values', async ({
  app,
  page,
}) => {
  await app.openPath('/');
  await app.tapButton('Skip');
  await app.tapButton('Start my journal');
  await app.tapButton('Set the outcome');
  await app.fillField(OUTCOME_LABEL, 'Send the drawings');
  await app.tapButton('Name a value');
  await app.fillField('Name a new value', 'Craft');
  await app.tapButton('Add');
  await app.tapButton('Save');

  const outcomeCard = app.getControl('button', 'Morning · Serves Craft: Send the drawings');
  await expect(outcomeCard).toBeVisible();
  await page.reload();
  await expect(outcomeCard).toBeVisible();
  await app.tapButton(/^Values/);
  await expect(app.getControl('button', 'Craft Last served today 1 day')).toBeVisible();
});

test('an unsaved outcome is restored after a restart', async ({ app, page }) => {
  await app.openPath('/morning', { seed: 'empty' });
  await app.fillField(OUTCOME_LABEL, 'Send the');
  await app.tapButton('Close');
  // The reopened form's read is queued behind the draft's write.
  await app.tapButton('Set the outcome');
  await expect(app.getText('Draft restored.')).toBeVisible();
  await page.reload();

  await expect(app.getField(OUTCOME_LABEL)).toHaveValue('Send the');
});
