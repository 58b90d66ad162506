import { screen } from '@testing-library/react-native';

import { buildAction, buildGoal } from '../../../test/builders';
import { SAVE_ERROR, YESTERDAY } from '../../../test/constants';
import { openEvening, readEntry } from '../../../test/evening-helpers';
import { renderApp } from '../../../test/render-app';
import { listRerenderedFields } from '../../../test/rerendered-fields';
import { advanceTime, fillField, pressButton, pressRadio } from '../../../test/user-actions';

const OUTCOME_LABEL = 'What will you finish today?';
const GOALS = [buildGoal('practice'), buildGoal('award', { status: 'dropped' })];

describe("Morning's goal picker", () => {
  async function openPicker() {
    const app = await renderApp({ url: '/morning', journal: { goals: GOALS } });
    fillField(OUTCOME_LABEL, 'Send the drawings');
    await pressButton('Goal: Optional');
    return app;
  }

  async function addGoal(title) {
    fillField('Name a new goal', title);
    await pressButton('Add');
  }

  test('acceptance 2: picking a goal keeps the typed outcome', async () => {
    await openPicker();
    await pressRadio('Goal practice');

    expect(screen.getByLabelText('Goal: Goal practice')).toBeVisible();
    expect(screen.getByLabelText(OUTCOME_LABEL)).toHaveDisplayValue('Send the drawings');
  });

  test('creates and selects a goal', async () => {
    await openPicker();
    await addGoal('Finish a race');

    expect(screen.getByLabelText('Goal: Finish a race')).toBeVisible();
  });

  test('selects the active goal whose title is typed in another case', async () => {
    const app = await openPicker();
    await addGoal('GOAL PRACTICE');
    await pressButton('Save');

    expect(await readEntry(app)).toMatchObject({ goalId: 'practice' });
  });

  test('shows a failure to create the goal', async () => {
    const app = await openPicker();
    app.database.failNextCommits(2);
    await addGoal('Finish a race');

    expect(screen.getByText(SAVE_ERROR)).toBeVisible();
  });

  test('does not offer a dropped goal', async () => {
    await openPicker();

    expect(screen.queryByRole('radio', { name: 'Goal award' })).toBeNull();
  });

  test('clears the goal', async () => {
    await openPicker();
    await pressRadio('Goal practice');
    await pressButton('Goal: Goal practice');
    await pressButton('No goal');

    expect(screen.getByLabelText('Goal: Optional')).toBeVisible();
  });

  test('saves a draft whose goal was deleted', async () => {
    const app = await openPicker();
    await pressRadio('Goal practice');
    await app.restartApp('/goals/practice');
    await pressButton('Delete');
    await pressButton('Delete goal');
    await app.restartApp('/morning');
    await pressButton('Save');

    expect(await readEntry(app)).toMatchObject({ outcome: 'Send the drawings', goalId: null });
  });
});

describe("Evening's action chips", () => {
  const actions = [
    buildAction('Run', { done: true }),
    buildAction('Run', { id: 'second run', done: true }),
    buildAction('Call'),
    buildAction('Draw', { date: YESTERDAY, done: true }),
  ];
  const queryChips = () => screen.queryAllByRole('button', { name: /^Add to work completed/ });

  beforeEach(() => openEvening({ journal: { goals: GOALS, actions } }));

  test("offer each text of the day's ticked actions once", () => {
    expect(queryChips()).toHaveLength(1);
    expect(queryChips()[0]).toHaveTextContent('Run');
  });

  test('append a line to Work completed and then disappear', async () => {
    fillField('Work completed', 'Drew the plans');
    await pressButton('Add to work completed: Run');

    expect(screen.getByLabelText('Work completed')).toHaveProp('value', 'Drew the plans\nRun');
    expect(queryChips()).toEqual([]);
  });

  test('do not make a keystroke re-render another field', async () => {
    const rerenderedLabels = await listRerenderedFields(async () => {
      fillField('Work completed', 'Run');
      await advanceTime(400);
    });

    expect(rerenderedLabels).toEqual(['Work completed']);
  });
});

test("Evening's summary shows the goal's title", async () => {
  await openEvening({ day: { goalId: 'practice', evDone: 'yes' }, journal: { goals: GOALS } });

  expect(screen.getByText('Goal practice')).toBeVisible();
});
