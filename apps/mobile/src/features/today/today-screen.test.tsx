import { screen } from '@testing-library/react-native';

import { buildDay, buildGoal, buildReview } from '../../../test/builders';
import { TODAY, YESTERDAY } from '../../../test/constants';
import { renderApp } from '../../../test/render-app';
import { pressButton, pressElement, pressRadio } from '../../../test/user-actions';

const FINISH_LINK = 'Finish yesterday’s evening';

const queryButton = (name) => screen.queryByRole('button', { name });

function openToday({ time = '09:00', days = [], isEntitled = true } = {}) {
  return renderApp({ now: `${TODAY}T${time}:00Z`, isEntitled, journal: { days } });
}

describe('for a free user', () => {
  test('acceptance 3: Evening opens the paywall', async () => {
    const app = await openToday({ isEntitled: false });
    await pressButton('Evening · Look at the day · Needs Plus');

    expect(app.getPathname()).toBe('/paywall');
  });

  test('a purchase continues to the card that was tapped', async () => {
    const app = await openToday({ isEntitled: false });
    await pressButton(/^Evening/);
    await pressButton('Start free trial');

    expect(app.getPathname()).toBe('/evening');
  });

  test('the hero does not offer to close the day', async () => {
    await openToday({ time: '21:00', isEntitled: false });

    expect(queryButton('Close the day')).toBeNull();
  });
});

describe('check-in cards', () => {
  test('show the saved answers', async () => {
    await openToday({ days: [buildDay(TODAY, { middayStatus: 'yes', evDone: 'partly' })] });

    expect(queryButton('Midday · On it')).toBeVisible();
    expect(queryButton('Evening · Partly done')).toBeVisible();
  });

  test('say when a draft is kept', async () => {
    await openToday();
    await pressButton(/^Evening/);
    await pressRadio('Yes');
    await pressButton('Close');

    expect(queryButton('Evening · Draft kept')).toBeVisible();
  });

  test("show yesterday's evening after midnight", async () => {
    await openToday({ time: '00:20', days: [buildDay(YESTERDAY, { evDone: 'yes' })] });

    expect(queryButton('Evening · Mon · Done')).toBeVisible();
  });
});

describe('"Close the day"', () => {
  test('appears at 17:00', async () => {
    await openToday({ time: '17:00', days: [buildDay(TODAY)] });

    expect(queryButton('Close the day')).toBeVisible();
  });

  test('is gone once the evening is saved', async () => {
    await openToday({ time: '21:00', days: [buildDay(TODAY, { evDone: 'no' })] });

    expect(queryButton('Close the day')).toBeNull();
  });
});

describe('the link to finish yesterday', () => {
  test("opens yesterday's evening", async () => {
    await openToday({ days: [buildDay(YESTERDAY)] });
    await pressButton(FINISH_LINK);

    expect(screen.getByText(`Outcome of ${YESTERDAY}`)).toBeVisible();
  });

  test('stays dismissed after a restart', async () => {
    const app = await openToday({ days: [buildDay(YESTERDAY)] });
    await pressButton('Dismiss yesterday’s evening');
    await app.restartApp();

    expect(queryButton(FINISH_LINK)).toBeNull();
  });

  test.each([
    ['yesterday had no outcome', { days: [] }],
    ['yesterday is closed', { days: [buildDay(YESTERDAY, { avoided: 'The call' })] }],
    ['the user is free', { days: [buildDay(YESTERDAY)], isEntitled: false }],
    ['Evening itself opens for yesterday', { days: [buildDay(YESTERDAY)], time: '00:20' }],
  ])('is absent when %s', async (_condition, options) => {
    await openToday(options);

    expect(queryButton(FINISH_LINK)).toBeNull();
  });
});

describe('the pending review row', () => {
  const days = [buildDay('2027-01-06')];

  test("opens last week's review", async () => {
    const app = await renderApp({ journal: { days } });
    await pressButton(/Review last week/);

    expect(app.getPathname()).toBe('/review/week/2027-01-04');
  });

  test('is absent once that review is complete', async () => {
    await renderApp({ journal: { days, reviews: [buildReview('week', '2027-01-04')] } });

    expect(queryButton(/Review last week/)).toBeNull();
  });
});

test.each(['Search', 'History'])('the %s button opens History', async (name) => {
  const app = await openToday();
  await pressButton(name);

  expect(app.getPathname()).toBe('/history');
});

describe('an overdue action', () => {
  function openWithOverdueAction(goalStatus) {
    const action = {
      id: 'call',
      goalId: 'practice',
      text: 'Call',
      date: '2027-01-08',
      done: false,
    };
    return renderApp({
      journal: { goals: [buildGoal('practice', { status: goalStatus })], actions: [action] },
    });
  }

  test('moves to today when it is ticked', async () => {
    await openWithOverdueAction('active');
    await pressButton(/Unfinished, last 7 days/);
    await pressElement(screen.getByRole('checkbox', { name: 'Call' }));

    expect(screen.getByRole('checkbox', { name: 'Call' })).toBeChecked();
  });

  test('is not offered once its goal is dropped', async () => {
    await openWithOverdueAction('dropped');

    expect(queryButton(/Unfinished, last 7 days/)).toBeNull();
  });
});
