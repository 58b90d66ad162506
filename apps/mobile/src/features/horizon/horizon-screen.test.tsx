import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { SAVE_ERROR } from '../../../test/constants';
import { renderApp, setAppState } from '../../../test/render-app';
import {
  advanceTime,
  fillField,
  flushUpdates,
  pressButton,
  pressTab,
} from '../../../test/user-actions';
import { findProfile } from '../../infrastructure/database/profile-repository';

const LIFESPAN = 'Lifespan to plan for';
const CLOCK_PATTERN = /^\d\d:\d\d:\d\d$/;
const AGE_30_OF_60 = { birthDate: '1997-01-12', lifespanYears: 60 };
const AGE_87_OF_85 = { birthDate: '1940-01-12', lifespanYears: 85 };

const getChart = (name) => screen.getByRole('img', { name });
const querySheetTitle = () => screen.queryByRole('heading', { name: 'Your horizon' });

function openHorizon(profile = {}, options = {}) {
  return renderApp({
    url: '/horizon',
    now: '2027-01-12T12:00:00Z',
    journal: { profile },
    ...options,
  });
}

async function submitForm(birthDate, lifespanText) {
  await pressButton(/^Birth date/);
  fillField('Birth date picker', birthDate);
  fillField(LIFESPAN, lifespanText);
  await pressButton('Show my horizon');
}

async function editLifespan(lifespanText) {
  await pressButton('Change');
  fillField(LIFESPAN, lifespanText);
}

describe('without a birth date', () => {
  test('acceptance 5: age 30 of 60 shows 50%, 50 cells and about 219 days', async () => {
    await openHorizon();
    await submitForm('1997-01-12', '60');

    expect(screen.getByText('50%')).toBeVisible();
    expect(getChart('50 of 100 cells filled')).toBeVisible();
    expect(screen.getByRole('timer')).toHaveAccessibleName(
      '51% arrives in 218 days, 22 hours, 5 minutes',
    );
  });

  test.each([
    ['40', '1987-01-12', 'Choose a lifespan from 50 to 120.'],
    ['60', '1967-01-12', 'You are 60. Choose a lifespan from 61 to 120.'],
  ])(
    'acceptance 6: a lifespan equal to the age %s is not saved',
    async (lifespanText, birthDate, expectedMessage) => {
      const app = await openHorizon();
      await submitForm(birthDate, lifespanText);

      expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
      expect(await app.database.read(findProfile)).toMatchObject({
        birthDate: null,
        lifespanYears: 85,
      });
    },
  );

  test('acceptance 6: age 60 with a lifespan of 61 is saved', async () => {
    await openHorizon();
    await submitForm('1967-01-12', '61');

    expect(getChart('Fourth quarter, 364 days left')).toBeVisible();
  });

  test.each([
    ['2027-01-19T10:59:00Z', 'Planning to 50'],
    ['2027-01-19T11:00:00Z', 'You are 50. Choose a lifespan from 51 to 120.'],
  ])('the age changes at local midnight: %s in Auckland gives "%s"', async (now, expectedText) => {
    await openHorizon({}, { now, timeZone: 'Pacific/Auckland' });
    await submitForm('1977-01-20', '50');

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('the form requires a birth date', async () => {
    await openHorizon();
    await pressButton('Show my horizon');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose your birth date.');
  });

  test('a failed save is shown and keeps the birth date', async () => {
    const app = await openHorizon();
    app.database.failNextCommits(2);
    await submitForm('1962-07-27', '90');

    expect(screen.getByText(SAVE_ERROR)).toBeVisible();
    expect(screen.getByText('27 July 1962')).toBeVisible();
  });

  test('a birth date saved in Auckland is unchanged in Honolulu', async () => {
    const app = await openHorizon({}, { timeZone: 'Pacific/Auckland' });
    await submitForm('1962-07-27', '90');
    app.clock.timeZone = 'Pacific/Honolulu';
    await app.restartApp('/horizon');
    await pressButton('Change');

    expect(screen.getByText('27 July 1962')).toBeVisible();
  });
});

describe('the figures', () => {
  test('are labelled a planning estimate', async () => {
    await openHorizon(AGE_30_OF_60);

    expect(screen.getByText(/planning estimate/)).toBeVisible();
  });

  test.each([
    ['Weeks', 'Third quarter, 1,565 weeks left'],
    ['Years', 'Third quarter, 30 years left'],
  ])('can be shown in %s', async (tabName, expectedName) => {
    await openHorizon(AGE_30_OF_60);
    await pressTab(tabName);

    expect(getChart(expectedName)).toBeVisible();
  });

  test('advance together when a percentage point arrives', async () => {
    await openHorizon(AGE_30_OF_60, { now: '2027-01-12T06:35:59Z' });
    expect(screen.getByText('49.99%')).toBeVisible();
    await advanceTime(1000);

    expect(screen.getByText('50%')).toBeVisible();
    expect(getChart(/^Third quarter/)).toBeVisible();
    expect(getChart('50 of 100 cells filled')).toBeVisible();
    expect(screen.getByRole('timer')).toHaveAccessibleName(/^51% arrives in 219 days/);
  });

  test('lose a day at local midnight', async () => {
    await openHorizon(AGE_30_OF_60, { now: '2057-01-09T14:59:59Z', timeZone: 'Asia/Tokyo' });
    expect(getChart('Fourth quarter, 2 days left')).toBeVisible();
    await advanceTime(1000);

    expect(getChart('Fourth quarter, 1 day left')).toBeVisible();
  });

  test('follow a change of time zone', async () => {
    const app = await openHorizon(AGE_30_OF_60);
    app.clock.timeZone = 'Pacific/Honolulu';
    await setAppState('active');

    expect(screen.getByRole('timer')).toHaveAccessibleName(
      '50% arrives in 0 days, 4 hours, 36 minutes',
    );
  });

  test('become "Beyond your chosen horizon" with a full grid when 100% arrives', async () => {
    await openHorizon(AGE_30_OF_60, { now: '2057-01-11T13:11:59Z' });
    expect(screen.getByText('00:00:01')).toBeVisible();
    await advanceTime(1000);

    expect(screen.getByText('Beyond your chosen horizon')).toBeVisible();
    expect(getChart('100 of 100 cells filled')).toBeVisible();
    expect(screen.queryByRole('timer')).toBeNull();
  });
});

describe('the countdown', () => {
  test('is the only text that renders when a second passes', async () => {
    await openHorizon(AGE_30_OF_60);
    const texts = screen.UNSAFE_root.findAllByType('Text');
    const propsBefore = texts.map((text) => text.props);
    await advanceTime(1000);

    const renderedTexts = texts.filter((text, index) => text.props !== propsBefore[index]);
    expect(renderedTexts.map((text) => text.props.children)).toEqual([
      '51% arrives in',
      '218 days',
      '22:05:31',
    ]);
  });

  test('stops while another tab is focused', async () => {
    await openHorizon(AGE_30_OF_60);
    await pressTab('Today');
    await advanceTime(10_000);

    expect(screen.getByText(CLOCK_PATTERN, { includeHiddenElements: true })).toHaveTextContent(
      '22:05:32',
    );
  });

  test('is current as soon as the tab is focused again', async () => {
    await openHorizon(AGE_30_OF_60);
    await pressTab('Today');
    await advanceTime(10_000);
    act(() => router.navigate('/horizon'));
    await flushUpdates();

    expect(screen.getByText(CLOCK_PATTERN)).toHaveTextContent('22:05:22');
  });
});

describe('the Change sheet', () => {
  test('saves a lifespan and updates the figures', async () => {
    await openHorizon(AGE_30_OF_60);
    await editLifespan('120');
    await pressButton('Save');

    expect(querySheetTitle()).toBeNull();
    expect(screen.getByText('25%')).toBeVisible();
  });

  test('accepts an unchanged lifespan that has been reached', async () => {
    await openHorizon(AGE_87_OF_85);
    await pressButton('Change');
    await pressButton('Save');

    expect(querySheetTitle()).toBeNull();
  });

  test('validates a changed lifespan', async () => {
    await openHorizon(AGE_87_OF_85);
    await editLifespan('86');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/^You are 87/);
  });

  test('returns to the form when the birth date is cleared', async () => {
    await openHorizon(AGE_30_OF_60);
    await pressButton('Change');
    await pressButton('Clear birth date');
    await pressButton('Save');

    expect(querySheetTitle()).toBeNull();
    expect(screen.getByRole('button', { name: 'Show my horizon' })).toBeVisible();
  });

  test('keeps an edit after a tap outside', async () => {
    await openHorizon(AGE_30_OF_60);
    await editLifespan('90');
    await pressButton('Close sheet');

    expect(screen.getByLabelText(LIFESPAN)).toHaveDisplayValue('90');
  });

  test('discards an edit on Cancel', async () => {
    await openHorizon(AGE_30_OF_60);
    await editLifespan('90');
    await pressButton('Cancel');

    expect(querySheetTitle()).toBeNull();
    expect(screen.getByText('Planning to 60')).toBeVisible();
  });

  test('shows a failed save and keeps the edit', async () => {
    const app = await openHorizon(AGE_30_OF_60);
    await editLifespan('90');
    app.database.failNextCommits(2);
    await pressButton('Save');

    expect(screen.getByText(SAVE_ERROR)).toBeVisible();
    expect(screen.getByLabelText(LIFESPAN)).toHaveDisplayValue('90');
  });
});
