import { expect, test } from '../support/app-fixture';
import { captureState } from '../support/capture-state';
import { submitHorizonForm } from '../support/horizon-actions';

test('horizon from empty', async ({ app, page }) => {
  await app.openPath('/horizon', { seed: 'empty' });
  await expect(app.getText('How much time are you planning for?')).toBeVisible();
  await captureState(page, 'horizon-form');
  await submitHorizonForm({ app, page }, '1962-07-27', '60');
  await captureState(page, 'horizon-form-error');
  await submitHorizonForm({ app, page }, '2027-01-12', '120');
  await expect(app.getText('Planning to 120')).toBeVisible();
  await captureState(page, 'horizon-longest');
});

test('horizon with the sample journal', async ({ app, page }) => {
  await app.openPath('/horizon', { seed: 'sample' });
  await expect(app.getText('18,202')).toBeVisible();
  await captureState(page, 'horizon');
  await app.tapTab('Years');
  await app.tapButton('Change');
  await captureState(page, 'horizon-change');
  await app.changeDevSettings({ areWritesFailing: true });
  await app.tapButton('One year more');
  await app.tapButton('Save');
  await expect(app.getText("Couldn't save — try again")).toBeVisible();
  await captureState(page, 'horizon-save-error');
});

test('horizon at its end', async ({ app, page }) => {
  await app.openPath('/horizon', { seed: 'empty' });
  await submitHorizonForm({ app, page }, '1962-07-27', '65');
  await app.tapTab('Weeks');
  await captureState(page, 'horizon-last-percent');
  await app.setTime('2027-08-01T09:00:00Z');
  await expect(app.getText('Beyond your chosen horizon')).toBeVisible();
  await captureState(page, 'horizon-beyond');
});
