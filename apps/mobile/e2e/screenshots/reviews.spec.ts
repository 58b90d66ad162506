import { expect, test } from '../support/app-fixture';
import { captureState } from '../support/capture-state';
import { buildText } from '../support/sample-text';

const scrollToTop = (locator) => locator.evaluate((element) => element.scrollIntoView());
const waitForCompletedReview = (app) => app.getControl('button', 'Edit').tap({ trial: true });

test('reviews in the first week', async ({ app, page }) => {
  await app.openPath('/reviews', { seed: 'empty' });
  await expect(app.getText('11–17 January')).toBeVisible();
  await captureState(page, 'reviews-empty');
  await app.tapButton('Set today’s outcome');
  await app.fillField('What will you finish today?', buildText(200));
  await app.tapButton('Save');
  await app.tapButton('Read the week so far');
  await captureState(page, 'review-in-progress-longest');
});

test('the list with the sample journal', async ({ app, page }) => {
  await app.openPath('/reviews', { seed: 'sample' });
  await expect(app.getText('4–10 January')).toBeVisible();
  await captureState(page, 'reviews');
  await scrollToTop(app.getText('Past'));
  await captureState(page, 'reviews-past-locked');
  await app.setTime('2027-01-26T09:00:00Z');
  await expect(app.getText('18–24 January')).toBeVisible();
  await app.tapButton(/^Earlier/);
  await scrollToTop(app.getText('Pending'));
  await captureState(page, 'reviews-earlier');
});

test('a weekly review', async ({ app, page }) => {
  await app.openPath('/review/week/2027-01-04', { seed: 'sample' });
  await expect(app.getField('What got done?')).toBeVisible();
  await captureState(page, 'review-week');
  await app.tapButton(/^You planned/);
  await app.tapButton(/^Rule followed/);
  await scrollToTop(app.getControl('button', /^You planned/));
  await captureState(page, 'review-week-details');
  await app.tapButton('Fill from my days');
  await captureState(page, 'review-fill');
  await app.tapButton(/^Add \d outcomes/);
  await app.tapRadio('Me');
  await app.fillField('First outcome', 'Book the structural survey');
  await app.fillField('Second outcome', 'Run three times');
  await scrollToTop(app.getText('What did not?'));
  await captureState(page, 'review-week-draft');
  await app.fillField('Third outcome', buildText(201));
  await app.tapButton('Complete review');
  await scrollToTop(app.getField('Third outcome'));
  await captureState(page, 'review-week-invalid');
  await app.fillField('Third outcome', 'Send the fee proposal');
  await app.tapButton('Complete review');
  await waitForCompletedReview(app);
  await captureState(page, 'review-week-complete');
  await app.tapButton('Delete');
  await app.changeDevSettings({ areWritesFailing: true });
  await app.tapButton('Delete review');
  await captureState(page, 'review-delete-failed');
});

test('the ticked actions of a weekly review', async ({ app, page }) => {
  await app.openPath('/review/week/2027-01-04', { seed: 'sample' });
  await app.tapButton(/^Actions ticked/);
  await expect(app.getText('Mon 4 Jan')).toBeVisible();
  await scrollToTop(app.getControl('button', /^Actions ticked/));
  await captureState(page, 'review-week-actions');
});

test('a weekly review with locked days', async ({ app, page }) => {
  await app.openPath('/review/week/2026-12-07', { seed: 'sample' });
  await scrollToTop(app.getText('The week as you wrote it'));
  await captureState(page, 'review-week-locked');
});

test('a monthly review on the free tier', async ({ app, page }) => {
  await app.openPath('/review/month/2026-12-01', { seed: 'sample' });
  await expect(app.getField('What got done?')).toBeVisible();
  await captureState(page, 'review-month');
  await app.tapButton(/^Weekly reviews/);
  await scrollToTop(app.getControl('button', /earlier days/));
  await captureState(page, 'review-month-locked');
  await app.fillField('Next month’s strategy', 'Draw first, answer later.');
  await app.changeDevSettings({ areWritesFailing: true });
  await app.tapButton('Complete review');
  await scrollToTop(app.getText('What will you drop?'));
  await captureState(page, 'review-month-save-failed');
});

test('an annual review with Plus', async ({ app, page }) => {
  await app.openPath('/review/year/2026-01-01', { seed: 'sample', tier: 'plus' });
  await expect(app.getControl('button', /^January/)).toBeVisible();
  await captureState(page, 'review-year');
  await app.tapButton(/^February/);
  await scrollToTop(app.getControl('button', /^January/));
  await captureState(page, 'review-year-days');
  await app.tapButton('Fill from my days');
  await captureState(page, 'review-year-fill');
  await app.tapButton('Cancel');
  await app.fillField('Next year’s strategy', buildText(10_000));
  await app.tapButton('Complete review');
  await waitForCompletedReview(app);
  await captureState(page, 'review-year-complete-longest');
});
