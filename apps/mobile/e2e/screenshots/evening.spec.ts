import { expect, test } from '../support/app-fixture';
import { captureState } from '../support/capture-state';
import { saveSuggestedMorning, tapChoice } from '../support/check-in-actions';
import { buildText } from '../support/sample-text';

const AVOIDED_QUESTION = 'What did you avoid, or refuse to look at?';

test('evening after a full morning', async ({ app, page }) => {
  await app.openPath('/', { seed: 'sample', tier: 'plus', now: '2027-01-12T21:00:00Z' });
  await saveSuggestedMorning(app);
  await app.tapButton('Close the day');
  await app.tapRadio('Partly');
  await app.fillField('Work completed', 'Finished the plans and both sections.');
  await captureState(page, 'evening-outcome');
  await app.fillField('Result achieved', 'Nine of eleven sheets are ready to send.');
  await app.tapButton('Next');
  await tapChoice(app, 'Did the obstacle appear?', 'Yes');
  await tapChoice(app, 'Did you follow your own rule?', 'No');
  await captureState(page, 'evening-obstacle');
  await app.tapButton('Next');
  await app.fillField(AVOIDED_QUESTION, 'The stair is fine. Once I send the set, they can say no.');
  await captureState(page, 'evening-avoided');
  await app.tapButton('Next');
  await captureState(page, 'evening-custom-questions');
  await app.tapButton('Save');
  await expect(app.getText('Last 14 days')).toBeVisible();
  await captureState(page, 'evening-summary');
  await app.getControl('button', /^Custom questions/).scrollIntoViewIfNeeded();
  await captureState(page, 'evening-summary-end');
});

test('evening without a morning, after midnight', async ({ app, page }) => {
  await app.openPath('/evening', { seed: 'empty', tier: 'plus', now: '2027-01-13T00:20:00Z' });
  await expect(app.getText('No outcome set')).toBeVisible();
  await captureState(page, 'evening-no-morning');
  await app.tapRadio('No');
  await app.tapButton('Next');
  await captureState(page, 'evening-no-rule');
  await page.reload();
  await expect(app.getText('Draft restored.')).toBeVisible();
  await app.changeDevSettings({ areWritesFailing: true });
  await app.tapButton('Save');
  await captureState(page, 'evening-restored-save-failed');
  await app.changeDevSettings({ areWritesFailing: false });
  await app.tapButton('Save');
  await expect(app.getText('Last 14 days')).toBeVisible();
  await captureState(page, 'evening-summary-first');
});

test('a past evening with the longest text, switched at midday', async ({ app, page }) => {
  await app.openPath('/morning?date=2027-01-05', { seed: 'empty', tier: 'plus' });
  await app.fillField('What did you set out to finish?', buildText(200));
  await app.tapButton('Save');
  await expect(app.getText('12 January')).toBeVisible();
  await app.openPath('/midday?date=2027-01-05');
  await app.tapRadio('Switched');
  await app.fillField('Note', 'The builder rang about a leak and I went to site.');
  await app.tapButton('Save');
  await expect(app.getText('12 January')).toBeVisible();
  await app.openPath('/evening?date=2027-01-05');
  await app.tapRadio('No');
  await captureState(page, 'evening-past-switched');
  await app.tapTab('Avoided');
  await app.fillField(AVOIDED_QUESTION, buildText(10_001));
  await app.tapButton('Save');
  await app.getText('Kept on this phone as you type.').scrollIntoViewIfNeeded();
  await captureState(page, 'evening-too-long');
  await app.fillField(AVOIDED_QUESTION, buildText(10_000));
  await app.tapButton('Save');
  await expect(app.getText('Day closed.')).toBeVisible();
  await captureState(page, 'evening-summary-longest');
});
