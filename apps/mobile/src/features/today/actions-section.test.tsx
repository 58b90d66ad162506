import { act, fireEvent, screen } from '@testing-library/react-native';

import { getCheckbox, listVisibleActions, pressCheckbox } from '../../../test/action-helpers';
import { buildAction, buildGoal } from '../../../test/builders';
import { SAVE_ERROR } from '../../../test/constants';
import { renderApp } from '../../../test/render-app';
import { readActions } from '../../../test/test-database';
import {
  advanceTime,
  fillField,
  flushUpdates,
  goBack,
  pressButton,
  pressRadio,
} from '../../../test/user-actions';
import { findDayEntry } from '../../infrastructure/database/day-repository';
import { listGoals } from '../../infrastructure/database/goal-repository';

const ACTION_LABEL = 'What will you do today?';

function openToday(actions = [], options = {}) {
  const goals = [
    buildGoal('practice'),
    buildGoal('race'),
    buildGoal('award', { status: 'dropped' }),
  ];
  return renderApp({ journal: { goals, actions }, ...options });
}

async function typeNewAction(text) {
  await pressButton('Add an action');
  fillField(ACTION_LABEL, text);
}

describe('adding', () => {
  test('creates the first goal with its action', async () => {
    await renderApp();
    await typeNewAction(' Call the surveyor ');
    fillField('Name a new goal', 'Open my practice');
    await pressButton('Add action');

    expect(screen.getByLabelText('Edit Call the surveyor, Open my practice')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Goals' })).toHaveTextContent(/1 active$/);
  });

  test('appends the action under the selected goal', async () => {
    const app = await openToday([buildAction('Draw')]);
    await typeNewAction('Run');
    await pressRadio('Goal race');
    await pressButton('Add action');

    expect(await readActions(app.database)).toMatchObject([
      { text: 'Draw' },
      { text: 'Run', goalId: 'race', date: '2027-01-12', done: false },
    ]);
  });

  test('does not offer a dropped goal', async () => {
    await openToday();
    await pressButton('Add an action');

    expect(screen.queryByRole('radio', { name: 'Goal award' })).toBeNull();
  });

  test('explains each invalid field', async () => {
    await openToday();
    await typeNewAction('a'.repeat(201));
    await pressRadio('New goal');
    await pressButton('Add action');

    expect(screen.getByText('Keep this to 200 characters. It has 201.')).toBeVisible();
    expect(screen.getByText('Name the goal.')).toBeVisible();
  });

  test('keeps the text and creates no goal when the write fails', async () => {
    const app = await renderApp();
    await typeNewAction('Run');
    fillField('Name a new goal', 'Finish a race');
    app.database.failNextCommits(2);
    await pressButton('Add action');

    expect(screen.getByText(SAVE_ERROR)).toBeVisible();
    expect(screen.getByLabelText(ACTION_LABEL)).toHaveDisplayValue('Run');
    expect(await app.database.read(listGoals)).toEqual([]);
  });

  test('keeps a typed goal title after a tap outside the sheet', async () => {
    await renderApp();
    await pressButton('Add an action');
    fillField('Name a new goal', 'Finish a race');
    await pressButton('Close sheet');

    expect(screen.getByLabelText('Name a new goal')).toHaveDisplayValue('Finish a race');
  });

  test('saves under the opening date after midnight passes', async () => {
    const app = await openToday([], { now: '2027-01-12T23:59:00Z' });
    await typeNewAction('Run');
    await advanceTime(2 * 60_000);
    await pressButton('Add action');

    expect(await readActions(app.database)).toMatchObject([{ text: 'Run', date: '2027-01-12' }]);
  });
});

describe('ticking', () => {
  test('survives a restart', async () => {
    const app = await openToday([buildAction('Run')]);
    await pressCheckbox('Run');
    await app.restartApp();

    expect(getCheckbox('Run')).toBeChecked();
  });

  test('clears a ticked action', async () => {
    await openToday([buildAction('Run', { done: true })]);
    await pressCheckbox('Run');

    expect(getCheckbox('Run')).not.toBeChecked();
  });
});

describe('20 ticks queued behind a save and a long read', () => {
  async function tickDuringSave(failureCount) {
    const app = await openToday(
      Array.from({ length: 20 }, (_, index) => buildAction(`Step ${index}`)),
    );
    await pressButton('Set the outcome');
    fillField('What will you finish today?', 'Send the drawings');
    let finishRead;
    app.database.read(() => new Promise((resolve) => (finishRead = resolve)));
    await pressButton('Save');
    await goBack();
    app.database.read(async () => app.database.failNextCommits(failureCount));
    screen.getAllByRole('checkbox').forEach((checkbox) => fireEvent.press(checkbox));
    act(() => finishRead());
    await flushUpdates();
    return app;
  }

  test('are all stored with the save, and one failure is invisible', async () => {
    const app = await tickDuringSave(1);

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(20);
    expect(screen.queryByText(SAVE_ERROR)).toBeNull();
    expect(await app.database.read((sql) => findDayEntry(sql, '2027-01-12'))).toMatchObject({
      outcome: 'Send the drawings',
    });
  });

  test('show the error for a tick that fails twice, and the later ticks run', async () => {
    await tickDuringSave(2);

    expect(screen.getByText(SAVE_ERROR)).toBeVisible();
    expect(getCheckbox('Step 0')).not.toBeChecked();
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(19);
  });
});

describe('the unfinished row', () => {
  const ACTIONS = [
    buildAction('Day 8', { date: '2027-01-04' }),
    buildAction('Day 7', { date: '2027-01-05' }),
    buildAction('Ticked', { date: '2027-01-11', done: true }),
    buildAction('Day 1', { date: '2027-01-11' }),
  ];

  test('starts collapsed', async () => {
    await openToday(ACTIONS);

    expect(listVisibleActions()).toEqual([]);
  });

  test('expands to the unfinished actions of the last 7 days', async () => {
    await openToday(ACTIONS);
    await pressButton(/^Unfinished/);

    expect(listVisibleActions()).toEqual(['Day 1', 'Day 7']);
  });

  test("moves an action into today's list", async () => {
    await openToday(ACTIONS);
    await pressButton(/^Unfinished/);
    await pressButton('Move to today: Day 7');
    await pressButton(/^Unfinished/);

    expect(listVisibleActions()).toEqual(['Day 7']);
  });

  test("takes today's unfinished action at midnight", async () => {
    await openToday([buildAction('Run')], { now: '2027-01-12T23:59:00Z' });
    await advanceTime(60_000);

    expect(listVisibleActions()).toEqual([]);
    expect(screen.getByRole('button', { name: /^Unfinished/ })).toHaveTextContent(/1$/);
  });
});
