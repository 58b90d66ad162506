import { expect, test } from '../support/app-fixture';

const WEEK_DATES = ['04', '05', '06', '07', '08', '09', '10'].map((day) => `2027-01-${day}`);

async function completeReview(app) {
  await app.tapButton('Complete review');
  await app.tapButton('Done');
}

test('acceptance 7: the weekly review lists seven days and saves two outcomes as a draft', async ({
  app,
  page,
}) => {
  await app.openPath('/', { seed: 'empty', now: '2027-01-04T08:00:00Z' });
  for (const date of WEEK_DATES) {
    await app.setTime(`${date}T09:00:00Z`);
    await app.tapButton('Set the outcome');
    await app.fillField('What will you finish today?', `Outcome of ${date}`);
    await app.tapButton('Save');
    await expect(app.getControl('button', `Morning: Outcome of ${date}`)).toBeVisible();
  }

  await app.setTime('2027-01-11T09:00:00Z');
  await app.tapTab('Reviews');
  await app.tapButton('Start the review');
  for (const date of WEEK_DATES) await expect(app.getText(`Outcome of ${date}`)).toBeVisible();
  await app.fillField('First outcome', 'Book the survey');
  await app.fillField('Second outcome', 'Run three times');
  await expect(app.getControl('button', 'Complete review')).toBeHidden();
  await app.tapButton('Save draft');
  await expect(app.getText('Weekly review · Draft')).toBeVisible();

  await page.reload();
  await app.tapButton('Continue the review');
  await expect(app.getField('Second outcome')).toHaveValue('Run three times');
});

test('a weekly, a monthly and an annual review survive a restart', async ({ app, page }) => {
  await app.openPath('/reviews', { seed: 'sample' });
  await app.tapButton('Start the review');
  await app.tapButton('Fill from my days');
  await app.tapButton(/^Add \d outcomes$/);
  await expect(app.getField('What got done?')).toHaveValue(/\w/);
  await app.tapRadio('The plan');
  await app.fillField('First outcome', 'Issue the tender');
  await app.fillField('Second outcome', 'Run three times');
  await app.fillField('Third outcome', 'Ring my sister');
  await completeReview(app);

  await app.tapButton(/^Monthly · December 2026/);
  await app.fillField('What will you drop?', 'Unpaid sketches');
  await app.fillField('Next month’s strategy', 'Draw before email');
  await completeReview(app);

  await app.tapButton(/^Annual · 2026/);
  await app.tapButton(/^Monthly reviews/);
  await expect(app.getText('Draw before email')).toBeVisible();
  await app.fillField('Next year’s strategy', 'Only public buildings');
  await completeReview(app);

  await expect(app.getText('This week · In progress')).toBeVisible();
  await page.reload();
  for (const [rowName, expectedText] of [
    [/^Weekly · 4–10 January/, 'Issue the tender'],
    [/^Monthly · December 2026/, 'Unpaid sketches'],
    [/^Annual · 2026/, 'Only public buildings'],
  ]) {
    await app.tapButton(rowName);
    await expect(app.getText(expectedText)).toBeVisible();
    await app.tapButton('Done');
  }
});

test('editing a complete review opens at its questions', async ({ app }) => {
  await app.openPath('/review/month/2026-11-01', { seed: 'sample', tier: 'plus' });
  await app.tapButton('Edit');

  await expect(app.getField('What got done?')).toBeInViewport();
});
