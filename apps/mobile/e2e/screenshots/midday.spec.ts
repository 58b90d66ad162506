import { expect, test } from '../support/app-fixture';
import { captureState } from '../support/capture-state';
import { buildText } from '../support/sample-text';

const LAUNCH_OPTIONS = { now: '2027-01-12T12:30:00Z', seed: 'empty', tier: 'plus' };

async function setOutcome(app, outcome) {
  await app.tapButton('Set the outcome');
  await app.fillField('What will you finish today?', outcome);
  await app.fillField('If', 'I reopen the stair detail');
  await app.fillField('Then', 'I send what I have');
  await app.tapButton('Save');
  await expect(app.getText('This morning you chose')).toBeVisible();
}

test('midday before and after the outcome is set', async ({ app, page }) => {
  await app.openPath('/midday', LAUNCH_OPTIONS);
  await expect(app.getField('Note')).toBeVisible();
  await captureState(page, 'midday-no-outcome');
  await setOutcome(app, 'Send the library drawings to the client');
  await app.tapButton('Save');
  await captureState(page, 'midday-invalid');
  await app.tapRadio('Switched');
  await captureState(page, 'midday');
});

test('midday with the longest text', async ({ app, page }) => {
  await app.openPath('/midday', LAUNCH_OPTIONS);
  await setOutcome(app, buildText(200));
  await app.tapRadio('No');
  await captureState(page, 'midday-longest');
  await app.fillField('Note', buildText(10_001));
  await app.tapButton('Save');
  await app.getText(/^Keep this to/).scrollIntoViewIfNeeded();
  await captureState(page, 'midday-note-too-long');
});

test('midday of a past day', async ({ app, page }) => {
  await app.openPath('/midday?date=2027-01-11', { ...LAUNCH_OPTIONS, seed: 'sample' });
  await app.fillField('Note', 'Two sheets left to check.');
  await captureState(page, 'midday-past-day');

  await page.reload();
  await expect(app.getText('Draft restored.')).toBeVisible();
  await app.changeDevSettings({ areWritesFailing: true });
  await page.getByRole('radio', { checked: false }).first().tap();
  await app.tapButton('Save');
  await expect(app.getText("Couldn't save — try again")).toBeVisible();
  await captureState(page, 'midday-restored-save-failed');
});
