import { expect, test } from '../support/app-fixture';
import { tapChoice } from '../support/check-in-actions';

/** Thursday 7 January is missed, and Friday's evening is written at 00:20 on Saturday. */
// prettier-ignore
const WEEK = [
  { date: '2027-01-04', outcome: 'Draft the proposal', midday: 'Yes', done: 'Yes', obstacle: 'Yes', rule: 'Yes' },
  { date: '2027-01-05', outcome: 'Model the room', midday: 'No', done: 'Partly', obstacle: 'Yes', rule: 'No', avoided: 'The cost' },
  { date: '2027-01-06', outcome: 'Run eight kilometres', midday: 'Yes', done: 'Yes', obstacle: 'No' },
  { date: '2027-01-08', outcome: 'Call the surveyor', midday: 'Switched', done: 'No', obstacle: 'Yes', rule: 'No', avoided: 'The wall', eveningTime: '2027-01-09T00:20:00Z' },
  { date: '2027-01-09', outcome: 'Build the shelf', midday: 'Yes', done: 'Yes', obstacle: 'Yes', rule: 'Yes' },
  { date: '2027-01-10', outcome: 'Cook for my parents', midday: 'Yes', done: 'Yes', obstacle: 'Yes', rule: 'Yes' },
];

async function saveMorning(app, { date, outcome }) {
  await app.setTime(`${date}T08:00:00Z`);
  await app.tapButton('Set the outcome');
  await app.fillField('What will you finish today?', outcome);
  await app.fillField('What is likely to get in the way?', 'Email');
  await app.fillField('If', 'I open my inbox');
  await app.fillField('Then', 'I close it');
  await app.tapButton('Save');
  await expect(app.getControl('button', `Morning: ${outcome}`)).toBeVisible();
}

async function saveMidday(app, { date, midday }) {
  await app.setTime(`${date}T12:30:00Z`);
  await app.tapButton(/^Midday/);
  await app.tapRadio(midday);
  await app.tapButton('Save');
}

async function saveEvening(app, day) {
  await app.setTime(day.eveningTime ?? `${day.date}T21:00:00Z`);
  await app.tapButton('Close the day');
  await tapChoice(app, 'Did you finish it?', day.done);
  await app.tapButton('Next');
  await tapChoice(app, 'Did the obstacle appear?', day.obstacle);
  if (day.rule) await tapChoice(app, 'Did you follow your own rule?', day.rule);
  await app.tapButton('Next');
  await app.fillField('What did you avoid, or refuse to look at?', day.avoided ?? '');
  await app.tapButton('Save');
  await app.tapButton('Done');
}

test('a week of check-ins is read back with the right counts', async ({ app }) => {
  await app.openPath('/', { seed: 'empty', tier: 'plus', now: '2027-01-04T07:00:00Z' });
  await expect(app.getText('4 January')).toBeVisible();
  for (const day of WEEK) {
    await saveMorning(app, day);
    await saveMidday(app, day);
    await saveEvening(app, day);
  }
  await app.setTime('2027-01-11T08:00:00Z');
  await app.tapButton(/^Review last week/);

  for (const text of ['6 days written', 'Done 4', 'Partly done 1', 'Not done 1', 'No entry 1']) {
    await expect(app.getText(text)).toBeVisible();
  }
  for (const name of [
    'Obstacle appeared 5 of 6 days',
    'Rule followed 3 of 5 days',
    'What you avoided 2 answers',
  ]) {
    await expect(app.getControl('button', name)).toBeVisible();
  }
});
