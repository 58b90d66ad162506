import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { buildDay, buildValue } from '../../../test/builders';
import { DAY_30, DAY_31, SAVE_ERROR } from '../../../test/constants';
import { renderApp } from '../../../test/render-app';
import { fillField, flushUpdates, pressButton, pressRadio } from '../../../test/user-actions';
import { listDates } from '../../domain/dates/local-date';
import { findDayEntry } from '../../infrastructure/database/day-repository';

const JOURNAL = {
  values: [buildValue('Art'), buildValue('Craft'), buildValue('Reputation', { archived: true })],
  days: [
    buildDay('2026-11-02', { valueId: 'reputation' }),
    buildDay(DAY_31, { valueId: 'craft', evDone: 'no' }),
    buildDay(DAY_30, { valueId: 'craft' }),
    buildDay('2027-01-11', { valueId: 'craft', evDone: 'yes' }),
  ],
};

const openValues = (options) => renderApp({ url: '/values', journal: JOURNAL, ...options });
const getValueCards = () => screen.getAllByRole('button', { name: /served/ });

async function openCraft(options) {
  const app = await openValues(options);
  await pressButton('Craft');
  return app;
}

async function addValue(name) {
  await pressButton('Add a value');
  fillField('Name', name);
  await pressButton('Add value');
}

async function renameValue(name) {
  await pressButton('Rename');
  fillField('Name', name);
  await pressButton('Save');
}

async function deleteValue() {
  await pressButton('Delete');
  await pressButton('Delete value');
}

describe('the list', () => {
  test('shows active values by descending day count, locked days included', async () => {
    await openValues();
    const cards = getValueCards();

    expect(cards).toHaveLength(2);
    expect(cards[0]).toHaveTextContent(/^Craft.*3days$/);
    expect(cards[1]).toHaveTextContent(/^Art.*0days$/);
  });

  test('offers ideas for a first value', async () => {
    await openValues({ journal: {} });
    await pressButton('Name a value');
    await pressButton('Health');

    expect(screen.getByRole('button', { name: 'Not served yet' })).toHaveTextContent(/^Health/);
  });

  test('refuses the name of an active value', async () => {
    await openValues();
    await addValue(' craft');

    expect(screen.getByText('You already have a value called “Craft”.')).toBeVisible();
  });

  test('restores an archived value with its days when its name is added', async () => {
    await openValues();
    await addValue('reputation');

    expect(getValueCards()[1]).toHaveTextContent(/^Reputation.*1day$/);
  });

  test('keeps the typed name when adding fails', async () => {
    const app = await openValues();
    app.database.failNextCommits(2);
    await addValue('Music');

    expect(screen.getByText(SAVE_ERROR)).toBeVisible();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Music');
  });
});

describe('the detail', () => {
  test('shows the text of day 30 and only the date and status of day 31 to a free user', async () => {
    await openCraft();

    expect(screen.getByText(`Outcome of ${DAY_30}`)).toBeVisible();
    expect(screen.getByLabelText('12 December 2026 · Not done')).toHaveTextContent(
      '12 December 2026',
    );
    expect(screen.getByRole('button', { name: '1 earlier day' })).toBeVisible();
  });

  test('shows the text of day 31 to a subscriber', async () => {
    await openCraft({ isEntitled: true });

    expect(screen.getByText(`Outcome of ${DAY_31}`)).toBeVisible();
  });

  test('charts the days of each month', async () => {
    await openCraft();

    expect(screen.getByRole('img', { name: /November 0, December 2, January 1$/ })).toBeVisible();
  });

  test('loads a long history one page at a time', async () => {
    const dates = listDates({ start: '2026-01-01', end: '2026-12-31' });
    await openCraft({
      journal: { ...JOURNAL, days: dates.map((date) => buildDay(date, { valueId: 'craft' })) },
    });
    const list = screen.UNSAFE_getByType(FlatList);
    fireEvent(list, 'endReached');
    await flushUpdates();

    expect(list.props.data.map(({ date }) => date)).toEqual(dates.slice(-100).reverse());
  });

  test('shows the not-found screen for an unknown id', async () => {
    await openValues({ url: '/values/unknown' });

    expect(screen.getByText('There is no such page')).toBeVisible();
  });

  test.each([
    ['rename', () => renameValue('Making')],
    ['archive', () => pressButton('Archive')],
    ['delete', deleteValue],
  ])('shows a failure to %s', async (_action, changeValue) => {
    const app = await openCraft();
    app.database.failNextCommits(2);
    await changeValue();

    expect(screen.getByText(SAVE_ERROR)).toBeVisible();
  });
});

describe('renaming', () => {
  test.each(['Making', 'CRAFT'])('to %s shows in the list with the same count', async (name) => {
    await openCraft();
    await renameValue(name);
    await pressButton('Back');

    expect(screen.getByRole('button', { name })).toHaveTextContent(/3days$/);
  });

  test('refuses the name of an archived value', async () => {
    await openCraft();
    await renameValue('reputation');

    expect(
      screen.getByText('You already have an archived value called “Reputation”.'),
    ).toBeVisible();
  });
});

describe('archiving', () => {
  test('moves the value and its count under Archived', async () => {
    await openCraft();
    await pressButton('Archive');
    await pressButton('Back');
    await pressButton('Archived');

    expect(getValueCards()).toHaveLength(1);
    expect(screen.getByRole('button', { name: 'Craft' })).toHaveTextContent(/3 days$/);
  });

  test('is undone by Restore', async () => {
    await openValues();
    await pressButton('Archived');
    await pressButton('Reputation');
    await pressButton('Restore');
    await pressButton('Back');

    expect(getValueCards()).toHaveLength(3);
  });
});

describe('deleting', () => {
  test('warns with the number of days', async () => {
    await openCraft();
    await pressButton('Delete');

    expect(screen.getByText(/^It is removed from 3 days/)).toBeVisible();
  });

  test('returns to a list without the value', async () => {
    const app = await openCraft();
    await deleteValue();

    expect(app.getPathname()).toBe('/values');
    expect(screen.queryByText('Craft')).toBeNull();
  });

  test('leaves a draft that used the value able to save', async () => {
    const app = await renderApp({ url: '/morning', journal: JOURNAL });
    fillField('What will you finish today?', 'Send the drawings');
    await pressRadio('Craft');
    await app.restartApp('/values/craft');
    await deleteValue();
    await app.restartApp('/morning');
    await pressButton('Save');

    expect(await app.database.read((sql) => findDayEntry(sql, '2027-01-12'))).toMatchObject({
      outcome: 'Send the drawings',
      valueId: null,
    });
  });
});
