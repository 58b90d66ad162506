import { expect, test } from '../support/app-fixture';
import { captureState } from '../support/capture-state';
import { buildText } from '../support/sample-text';

const OUTCOME_LABEL = /^What .* finish/;
const SEARCH_LABEL = 'Search your words';

test('history from empty', async ({ app, page }) => {
  await app.openPath('/history', { seed: 'empty' });
  await expect(app.getText('January 2027')).toBeVisible();
  await captureState(page, 'history-empty');
  await app.tapButton(/ 9 January/);
  await expect(app.getText('No entry')).toBeVisible();
  await captureState(page, 'day-empty');
  await app.tapButton('Add morning');
  await app.fillField(OUTCOME_LABEL, buildText(200));
  await app.tapButton('Save');
  await app.tapButton('Edit morning');
  await app.fillField(OUTCOME_LABEL, 'Send half');
  await app.tapButton('Close');
  await expect(app.getText('Unsaved draft')).toBeVisible();
  await captureState(page, 'day-longest-draft');
});

test('months of the sample journal', async ({ app, page }) => {
  await app.openPath('/history', { seed: 'sample' });
  await expect(app.getText('January 2027')).toBeVisible();
  await captureState(page, 'history');
  await app.tapButton(/go to a month/);
  await app.tapRadio('2026');
  await captureState(page, 'history-month-picker');
  await app.tapButton(/^September/);
  await expect(app.getText(/locked days in September/)).toBeVisible();
  await captureState(page, 'history-locked');
});

test('search in the sample journal', async ({ app, page }) => {
  await app.openPath('/history', { seed: 'sample' });
  await app.fillField(SEARCH_LABEL, 'draw');
  await expect(app.getText(/^\d+ results$/)).toBeVisible();
  await captureState(page, 'history-search');
  await app.fillField(SEARCH_LABEL, 'zeppelin');
  await expect(app.getText('Nothing found')).toBeVisible();
  await captureState(page, 'history-search-empty');
});

test('a day of the sample journal', async ({ app, page }) => {
  await app.openPath('/day/2027-01-11', { seed: 'sample' });
  await expect(app.getText('11 January')).toBeVisible();
  await captureState(page, 'day');
  await app.getControl('button', 'Delete this day').scrollIntoViewIfNeeded();
  await captureState(page, 'day-end');
  await app.changeDevSettings({ areWritesFailing: true });
  await app.tapButton('Delete this day');
  await app.tapButton('Delete day');
  await expect(app.getText("Couldn't save — try again")).toBeVisible();
  await captureState(page, 'day-delete-error');
});
