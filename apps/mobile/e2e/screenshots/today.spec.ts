import { expect, test } from '../support/app-fixture';
import { captureState } from '../support/capture-state';
import { saveSuggestedMorning } from '../support/check-in-actions';
import { buildText } from '../support/sample-text';

test('today on the first day', async ({ app, page }) => {
  await app.openPath('/', { seed: 'empty' });
  await expect(app.getText('Set the outcome')).toBeVisible();
  await captureState(page, 'today-first-day');
  await app.tapButton('Set the outcome');
  await app.fillField('What will you finish today?', buildText(200));
  await app.fillField('If', buildText(500));
  await app.fillField('Then', buildText(500));
  await app.tapButton('Save');
  await expect(app.getText('12 January')).toBeVisible();
  await captureState(page, 'today-longest');
});

test('today for a subscriber', async ({ app, page }) => {
  await app.openPath('/', { seed: 'sample', tier: 'plus', now: '2027-01-12T12:30:00Z' });
  await saveSuggestedMorning(app);
  await app.tapButton(/^Midday/);
  await app.tapRadio('Yes');
  await app.tapButton('Save');
  await expect(app.getText('On it')).toBeVisible();
  await captureState(page, 'today-midday');
  await app.setTime('2027-01-12T21:00:00Z');
  await app.tapButton('Close the day');
  await app.tapRadio('Partly');
  await app.tapButton('Close');
  await expect(app.getText('Draft kept')).toBeVisible();
  await captureState(page, 'today-evening');
  await app.setTime('2027-01-13T08:00:00Z');
  await expect(app.getText('Finish yesterday’s evening')).toBeVisible();
  await captureState(page, 'today-unfinished-yesterday');
});

test('today with the starter in progress', async ({ app, page }) => {
  await app.openPath('/collection/thirty-day-starter', { seed: 'empty' });
  await app.tapButton('Start with Why Philosophy');
  await app.tapButton('Back');
  await expect(app.getText('1 of 30 read')).toBeVisible();
  await app.openPath('/', { now: '2027-01-13T09:00:00Z' });
  await app.getControl('button', /^Today’s concept/).scrollIntoViewIfNeeded();
  await captureState(page, 'today-starter');
});
