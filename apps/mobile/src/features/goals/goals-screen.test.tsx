import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { listVisibleActions } from '../../../test/action-helpers';
import { buildAction, buildDay, buildGoal, buildValue } from '../../../test/builders';
import { DAY_30, DAY_31, SAVE_ERROR } from '../../../test/constants';
import { renderApp } from '../../../test/render-app';
import { readActions } from '../../../test/test-database';
import {
  fillField,
  flushUpdates,
  pressButton,
  pressRadio,
  pressTab,
} from '../../../test/user-actions';
import { listDates } from '../../domain/dates/local-date';

const TITLE_LABEL = 'What do you want to achieve?';

const JOURNAL = {
  values: [buildValue('Health')],
  goals: [buildGoal('practice'), buildGoal('savings', { status: 'achieved' })],
  actions: [
    buildAction('Locked ticked', { date: DAY_31, done: true }),
    buildAction('Locked unfinished', { date: DAY_31 }),
    buildAction('Old ticked', { date: DAY_30, done: true }),
    buildAction('Old unfinished', { date: DAY_30 }),
    buildAction('Draw', { done: true }),
  ],
  days: [
    buildDay(DAY_31, { goalId: 'practice', evDone: 'no', workDone: 'Locked work' }),
    buildDay(DAY_30, { goalId: 'practice', workDone: 'Drew the plans', result: 'A signed fee' }),
  ],
};

const openGoals = (options) => renderApp({ url: '/goals', journal: JOURNAL, ...options });

async function openDetail(options) {
  const app = await openGoals(options);
  await pressButton('Goal practice');
  return app;
}

async function deleteGoal() {
  await pressButton('Delete');
  await pressButton('Delete goal');
}

describe('the list', () => {
  test('shows a new goal with its value, also when added from another segment', async () => {
    await openGoals();
    await pressTab('Dropped');
    await pressButton('Add a goal');
    fillField(TITLE_LABEL, 'Finish a race');
    await pressRadio('Health');
    await pressButton('Add goal');

    expect(screen.getByRole('button', { name: 'Finish a race' })).toHaveTextContent(/^Health/);
  });

  test('refuses a blank title', async () => {
    await openGoals({ journal: {} });
    await pressButton('Set a goal');
    fillField(TITLE_LABEL, '  ');
    await pressButton('Add goal');

    expect(screen.getByText('Name the goal.')).toBeVisible();
  });

  test('moves a goal to the segment of its new status', async () => {
    await openGoals();
    await pressButton('Edit goal: Goal practice');
    await pressRadio('Dropped');
    await pressButton('Save');
    expect(screen.queryByText('Goal practice')).toBeNull();
    await pressTab('Dropped');

    expect(screen.getByText('Goal practice')).toBeVisible();
  });

  test('keeps an edited title when the write fails', async () => {
    const app = await openGoals();
    await pressButton('Edit goal: Goal practice');
    fillField(TITLE_LABEL, 'Open a studio');
    app.database.failNextCommits(2);
    await pressButton('Save');

    expect(screen.getByText(SAVE_ERROR)).toBeVisible();
    expect(screen.getByLabelText(TITLE_LABEL)).toHaveDisplayValue('Open a studio');
  });
});

describe('a goal card', () => {
  test('leaves out past ticked actions and locked ones', async () => {
    await openGoals();

    expect(listVisibleActions()).toEqual(['Draw', 'Old unfinished']);
  });

  test('links to the unfinished actions that it leaves out', async () => {
    await openGoals({ isEntitled: true });
    await pressButton('1 earlier unfinished action');

    expect(listVisibleActions()).toEqual(['Old unfinished', 'Locked unfinished']);
  });

  test('adds an action that shows on Today', async () => {
    await openGoals();
    await pressButton('Add an action to Goal practice');
    fillField('What will you do today?', 'Call');
    await pressButton('Add action');
    await pressButton('Back');

    expect(listVisibleActions()).toEqual(['Draw', 'Call']);
  });

  test('moves an unfinished action to today', async () => {
    await openGoals();
    await pressButton('Move to today: Old unfinished');

    expect(screen.getByLabelText('Edit Old unfinished, Today')).toBeVisible();
  });

  test("edits an action's text and keeps its tick", async () => {
    await openGoals();
    await pressButton('Edit Draw, Today');
    fillField('Action', 'Draw the stair');
    await pressButton('Save');

    expect(screen.getByRole('checkbox', { name: 'Draw the stair' })).toBeChecked();
  });

  test('removes an action from its sheet and offers Undo', async () => {
    await openGoals();
    await pressButton('Edit Draw, Today');
    await pressButton('Remove action');

    expect(listVisibleActions()).toEqual(['Old unfinished']);
    expect(screen.getByRole('button', { name: 'Undo' })).toBeVisible();
  });
});

describe('the detail', () => {
  test('shows work completed apart from result achieved', async () => {
    await openDetail();

    expect(screen.getByRole('button', { name: `Outcome of ${DAY_30}` })).toHaveTextContent(
      /Work completedDrew the plansResult achievedA signed fee$/,
    );
  });

  test('opens a day', async () => {
    const app = await openDetail();
    await pressButton(`Outcome of ${DAY_30}`);

    expect(app.getPathname()).toBe(`/day/${DAY_30}`);
  });

  test('shows a free user only the date and status of day 31', async () => {
    await openDetail();

    expect(screen.getByRole('button', { name: /^12 Dec/ })).toHaveTextContent(
      '12 Dec 2026 · Not done',
    );
    expect(screen.getByRole('button', { name: '1 earlier day' })).toBeVisible();
  });

  test('shows a subscriber the text of day 31', async () => {
    await openDetail({ isEntitled: true });

    expect(screen.getByText('Locked work')).toBeVisible();
  });

  test.each([
    ['Ticked', ['Draw', 'Old ticked']],
    ['Unfinished', ['Old unfinished']],
  ])('only counts the actions of day 31 under %s', async (segment, expectedActions) => {
    await openDetail();
    await pressTab(segment);

    expect(listVisibleActions()).toEqual(expectedActions);
    expect(screen.getByRole('button', { name: '1 earlier action' })).toBeVisible();
  });

  test('loads a long history one page at a time', async () => {
    const dates = listDates({ start: '2026-01-01', end: '2026-12-31' });
    const days = dates.map((date) => buildDay(date, { goalId: 'practice' }));
    await openGoals({ url: '/goals/practice', journal: { ...JOURNAL, days } });
    const list = screen.UNSAFE_getByType(FlatList);
    fireEvent(list, 'endReached');
    await flushUpdates();

    expect(list.props.data).toEqual(days.slice(-100).reverse());
  });

  test('shows the not-found screen for an unknown id', async () => {
    await openGoals({ url: '/goals/unknown' });

    expect(screen.getByText('There is no such page')).toBeVisible();
  });
});

describe('deleting a goal', () => {
  test('warns with the number of actions and days', async () => {
    await openDetail();
    await pressButton('Delete');

    expect(screen.getByText(/its 5 actions.*the 2 days/)).toBeVisible();
  });

  test('deletes its actions and returns to a list without it', async () => {
    const app = await openDetail();
    await deleteGoal();

    expect(screen.getByText('What are you working toward?')).toBeVisible();
    expect(await readActions(app.database)).toEqual([]);
  });

  test('shows a failed write', async () => {
    const app = await openDetail();
    app.database.failNextCommits(2);
    await deleteGoal();

    expect(screen.getByText(SAVE_ERROR)).toBeVisible();
  });
});
