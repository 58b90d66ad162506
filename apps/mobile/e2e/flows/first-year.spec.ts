import { expect, test } from '../support/app-fixture';
import { tapChoice } from '../support/check-in-actions';
import { chooseImportFile, downloadExport } from '../support/data-actions';

const OUTCOME_LABEL = 'What will you finish today?';
const SEARCH_LABEL = 'Search your words';
const FIRST_OUTCOME = 'Visit the quarry';
const LAPSE_TIME = '2028-02-12T09:00:00Z';

async function completeOnboarding(app) {
  await app.openPath('/', { now: '2027-01-04T07:30:00Z' });
  for (const cardNumber of [1, 2, 3]) {
    await expect(app.getControl('img', `Card ${cardNumber} of 3`)).toBeVisible();
    await app.tapButton('Continue');
  }
  await app.fillField('Your name', 'Zoë');
  await app.tapButton('Start my journal');
  await expect(app.getText('4 January')).toBeVisible();
}

async function saveFirstMorning(app) {
  await app.tapButton('Set the outcome');
  await app.fillField(OUTCOME_LABEL, FIRST_OUTCOME);
  await app.tapButton('Name a value');
  await app.fillField('Name a new value', 'Craft');
  await app.tapButton('Add');
  await app.tapButton('Save');
  await expect(app.getControl('button', `Morning · Serves Craft: ${FIRST_OUTCOME}`)).toBeVisible();
}

async function saveMorning(app, date, outcome) {
  await app.setTime(`${date}T08:00:00Z`);
  await app.tapButton('Set the outcome');
  await app.fillField(OUTCOME_LABEL, outcome);
  await app.tapRadio('Craft');
  await app.fillField('What is likely to get in the way?', 'Email');
  await app.fillField('If', 'I open my inbox');
  await app.fillField('Then', 'I close it');
  await app.tapButton('Save');
  await expect(app.getControl('button', `Morning · Serves Craft: ${outcome}`)).toBeVisible();
}

async function completeWeeklyReview(app) {
  await app.setTime('2027-01-11T08:00:00Z');
  await app.tapButton(/^Review last week/);
  await expect(app.getText('3 days written')).toBeVisible();
  await app.tapButton('Fill from my days');
  await app.tapRadio(/^Done · Mon/);
  await app.tapButton('Add 1 outcome');
  await app.fillField('First outcome', 'Book the survey');
  await app.fillField('Second outcome', 'Run three times');
  await app.fillField('Third outcome', 'Send the invoice');
  await app.tapButton('Complete review');
  await app.tapButton('Done');
  await expect(app.getText('11 January')).toBeVisible();
  await expect(app.getText('Review last week')).toBeHidden();
}

async function expectLockOnDay31(app) {
  await app.setTime('2027-02-03T08:00:00Z');
  await expect(app.getText('3 February')).toBeVisible();
  await app.tapButton('History');
  await app.tapButton('Previous month');
  await expect(app.getText(FIRST_OUTCOME)).toBeVisible();

  await app.setTime('2027-02-04T07:00:00Z');
  await expect(app.getText('1 locked day in January')).toBeVisible();
  await expect(app.getText(FIRST_OUTCOME)).toBeHidden();
}

async function purchaseFromLockedDay(app) {
  await app.tapButton(/ 4 January/);
  await app.tapButton('Start free trial');
  await expect(app.getControl('heading', '4 January')).toBeVisible();
  await expect(app.getText(FIRST_OUTCOME)).toBeVisible();
  await app.tapButton('Back');
  await expect(app.getText('January 2027')).toBeVisible();
  await app.tapButton('Back');
}

async function saveEvening(app) {
  await app.setTime('2027-02-04T21:00:00Z');
  await app.tapButton('Close the day');
  await tapChoice(app, 'Did you finish it?', 'Partly');
  await app.tapButton('Next');
  await tapChoice(app, 'Did the obstacle appear?', 'Yes');
  await tapChoice(app, 'Did you follow your own rule?', 'No');
  await app.tapButton('Next');
  await app.fillField('What did you avoid, or refuse to look at?', 'The cost of the stone');
  await app.tapButton('Save');
  await expect(app.getText('Day closed.')).toBeVisible();
  await app.tapButton('Done');
}

async function completeAnnualReview(app) {
  await app.setTime('2027-12-31T18:00:00Z');
  await app.tapTab('Reviews');
  await app.tapButton(/^Annual · 2027/);
  await expect(app.getText('4 days written')).toBeVisible();
  await app.tapButton(/^What you avoided/);
  await expect(app.getText('The cost of the stone')).toBeVisible();
  await app.fillField('Next year’s strategy', 'Only public buildings');
  await app.tapButton('Complete review');
  await app.tapButton('Done');
}

async function expectLocksAfterLapse(app) {
  await app.changeDevSettings({ ownedPlan: null });
  await app.setTime(LAPSE_TIME);
  await expect(app.getControl('button', /^Annual · 2027.*Locked$/)).toBeVisible();
  await app.tapTab('Today');
  await expect(app.getControl('button', /^Evening.*Needs Plus$/)).toBeVisible();
  await expect(app.getText('Craft, 4 days')).toBeVisible();
  await app.tapButton('Search');
  await app.fillField(SEARCH_LABEL, 'quarry');
  await expect(app.getText('Nothing found')).toBeVisible();
  await app.tapButton('Back');
}

async function exportJournal(app, page) {
  await app.tapTab('Profile');
  return (await downloadExport(app, page)).text;
}

// Each test has its own browser context, so the second starts as a new phone with only the file.
test.describe.serial('a new user', () => {
  let exportText;

  test('keeps every record through a free month, a year of Plus and a lapse', async ({
    app,
    page,
  }) => {
    test.slow();
    await test.step('onboarding', () => completeOnboarding(app));
    await test.step('a free first month', async () => {
      await saveFirstMorning(app);
      await saveMorning(app, '2027-01-05', 'Draw the long section');
      await saveMorning(app, '2027-01-07', 'Call the surveyor');
      await completeWeeklyReview(app);
    });
    await test.step('day 31', () => expectLockOnDay31(app));
    await test.step('a purchase', () => purchaseFromLockedDay(app));
    await test.step('a day with an evening', async () => {
      await saveMorning(app, '2027-02-04', 'Price the stair');
      await saveEvening(app);
    });
    await test.step('the end of the year', () => completeAnnualReview(app));
    await test.step('a lapse', () => expectLocksAfterLapse(app));

    exportText = await exportJournal(app, page);

    expect(JSON.parse(exportText)).toMatchObject({
      profile: { name: 'Zoë' },
      values: [{ name: 'Craft' }],
      days: [
        { date: '2027-01-04', outcome: FIRST_OUTCOME },
        { date: '2027-01-05', outcome: 'Draw the long section' },
        { date: '2027-01-07', outcome: 'Call the surveyor' },
        { date: '2027-02-04', outcome: 'Price the stair', avoided: 'The cost of the stone' },
      ],
      reviews: [
        { kind: 'week', status: 'complete', done: FIRST_OUTCOME },
        { kind: 'year', status: 'complete', strategy: 'Only public buildings' },
      ],
    });
  });

  test('moves the whole journal to a new phone from onboarding', async ({ app, page }) => {
    await app.openPath('/', { now: LAPSE_TIME });
    await app.tapButton('Import a journal');
    await chooseImportFile(app, page, exportText);
    await app.tapButton('Import journal');
    await expect(app.getControl('button', /^Evening.*Needs Plus$/)).toBeVisible();

    await app.tapButton('Search');
    await app.fillField(SEARCH_LABEL, 'quarry');
    await app.tapButton('See Plus');
    await app.tapRadio(/^Monthly/);
    await app.tapButton('Subscribe');
    await expect(app.getText('2 results')).toBeVisible();
    await app.tapButton('Back');

    expect(JSON.parse(await exportJournal(app, page))).toEqual({
      ...JSON.parse(exportText),
      exportedAt: expect.any(String),
    });
  });
});
