import { screen } from '@testing-library/react-native';

import { buildDay } from '../../../test/builders';
import { TODAY, YESTERDAY } from '../../../test/constants';
import { EVENING, MORNING, openEvening, readEntry } from '../../../test/evening-helpers';
import { advanceTime, fillField, pressButton, pressRadio } from '../../../test/user-actions';

const AFTER_MIDNIGHT = { now: `${TODAY}T00:20:00Z`, journal: { days: [buildDay(YESTERDAY)] } };

describe('summary', () => {
  test('opens after saving', async () => {
    await openEvening();
    await pressRadio('Yes');
    await pressButton('Save');

    expect(screen.getByText('Done · Craft')).toBeVisible();
  });

  test('reads back the whole day when a saved evening is reopened', async () => {
    await openEvening({ day: { ...EVENING, middayStatus: 'no', middayNote: 'Stuck in email' } });

    const expectedTexts = [
      'Partly done · Craft',
      MORNING.outcome,
      'Not on it at midday',
      'Stuck in email',
      EVENING.workDone,
      EVENING.result,
      'Obstacle came',
      MORNING.obstacle,
      'Rule not followed',
      MORNING.ifThen,
      EVENING.avoided,
    ];
    for (const text of expectedTexts) expect(screen.getByText(text)).toBeVisible();
  });

  test('counts the last 14 days and no earlier one', async () => {
    const days = ['2026-12-29', '2026-12-30', TODAY].map((date) =>
      buildDay(date, { evDone: 'yes' }),
    );
    await openEvening({ journal: { days } });

    expect(screen.getByText('You finished on 2 of 2 recorded days.')).toBeVisible();
  });

  test('says that an unfinished outcome will be offered again', async () => {
    await openEvening({ day: EVENING });

    expect(screen.getByText('Tomorrow’s check-in will offer this again.')).toBeVisible();
  });

  test('leads to the custom questions editor', async () => {
    const app = await openEvening({ day: EVENING });
    await pressButton(/Custom questions/);

    expect(app.getPathname()).toBe('/custom-questions');
  });

  test('quotes a morning that was edited after the evening, with the same answers', async () => {
    await openEvening({ url: '/morning', day: EVENING });
    fillField('What will you finish today?', 'Send nine sheets');
    await pressButton('Save');
    await pressButton(/^Evening/);

    expect(screen.getByText('Send nine sheets')).toBeVisible();
    expect(screen.getByText('Partly done · Craft')).toBeVisible();
  });
});

describe('editing a saved evening', () => {
  test('changes one answer and keeps the others', async () => {
    const app = await openEvening({ day: EVENING });
    await pressButton('Edit');
    await pressRadio('Yes');
    await pressButton('Save');

    expect(await readEntry(app)).toMatchObject({ ...EVENING, evDone: 'yes' });
  });

  test("opens the form directly from the day's detail", async () => {
    await openEvening({ url: `/day/${TODAY}`, day: EVENING });
    await pressButton('Edit evening');

    expect(screen.getByRole('radio', { name: 'Partly' })).toBeChecked();
  });

  test('offers unsaved changes from the summary', async () => {
    const app = await openEvening({ day: EVENING });
    await pressButton('Edit');
    fillField('Result achieved', 'Ten sheets');
    await app.restartApp('/evening');
    await pressButton('Continue');

    expect(screen.getByLabelText('Result achieved')).toHaveDisplayValue('Ten sheets');
  });
});

describe('date', () => {
  test('a past day is saved under its own date', async () => {
    const app = await openEvening({ url: '/evening?date=2027-01-05' });
    await pressRadio('Yes');
    await pressButton('Save');

    expect(await readEntry(app, '2027-01-05')).toMatchObject({ evDone: 'yes' });
    expect(await readEntry(app, TODAY)).toMatchObject({ evDone: null });
  });

  test('at 00:20 without an entry today it opens for yesterday and says so', async () => {
    await openEvening(AFTER_MIDNIGHT);

    expect(screen.getByText('It’s past midnight. This is for Monday.')).toBeVisible();
    expect(screen.getByText(`Outcome of ${YESTERDAY}`)).toBeVisible();
  });

  test('Change moves it to today', async () => {
    const app = await openEvening(AFTER_MIDNIGHT);
    await pressButton('Change to Tuesday');
    await pressRadio('No');
    await pressButton('Save');

    expect(await readEntry(app, TODAY)).toMatchObject({ evDone: 'no' });
  });

  test("changing there and back keeps yesterday's text", async () => {
    await openEvening(AFTER_MIDNIGHT);
    fillField('Work completed', 'Drew all day');
    await pressButton('Change to Tuesday');
    await pressButton('Change to Monday');

    expect(screen.getByLabelText('Work completed')).toHaveDisplayValue('Drew all day');
  });

  test('typing across midnight saves under the date on which it opened', async () => {
    const app = await openEvening({ now: '2027-03-09T23:58:00Z' });
    fillField('Work completed', 'Drew all day');
    await advanceTime(4 * 60_000);
    await pressButton('Save');

    expect(await readEntry(app, '2027-03-09')).toMatchObject({ workDone: 'Drew all day' });
    expect(await readEntry(app, '2027-03-10')).toBeNull();
  });
});
