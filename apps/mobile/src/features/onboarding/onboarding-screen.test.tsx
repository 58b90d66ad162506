import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { SAVE_ERROR } from '../../../test/constants';
import { renderApp } from '../../../test/render-app';
import { fillField, pressButton, waitForDoubleTapGuard } from '../../../test/user-actions';
import { findProfile } from '../../infrastructure/database/profile-repository';

const NAME = 'Your name';
const LIFESPAN = 'Lifespan to plan for';

async function openProfileSetup(options) {
  const app = await renderApp({ journal: null, ...options });
  await pressButton('Skip');
  await waitForDoubleTapGuard();
  return app;
}

async function pickBirthDate(date) {
  await pressButton(/^Birth date/);
  fillField('Birth date picker', date);
}

test('three cards lead to the optional profile', async () => {
  await renderApp({ journal: null });
  for (const cardNumber of [1, 2, 3]) {
    expect(screen.getByRole('img', { name: `Card ${cardNumber} of 3` })).toBeVisible();
    await pressButton('Continue');
  }

  expect(screen.getByRole('heading', { name: 'About you' })).toBeVisible();
});

test('skipping the cards still shows where writing stays and the free history limit', async () => {
  await openProfileSetup();

  expect(screen.getByText(/stays on this phone.*last 30 days/)).toBeVisible();
});

test('a deep link on a fresh install opens onboarding', async () => {
  const app = await renderApp({ journal: null, url: '/morning' });

  expect(app.getPathname()).toBe('/onboarding');
});

test('skipping everything creates the default profile', async () => {
  const app = await openProfileSetup();
  await pressButton('Skip');

  expect(await app.database.read(findProfile)).toMatchObject({
    name: null,
    birthDate: null,
    lifespanYears: 85,
    mentorEnabled: false,
    reminders: { morning: null, evening: null },
  });
});

test('the name, birth date and lifespan are saved as entered', async () => {
  const app = await openProfileSetup({ timeZone: 'Pacific/Auckland' });
  fillField(NAME, ' Architect ');
  await pickBirthDate('1962-07-27');
  await pressButton('One year more');
  await pressButton('Start my journal');

  expect(await app.database.read(findProfile)).toMatchObject({
    name: 'Architect',
    birthDate: '1962-07-27',
    lifespanYears: 86,
  });
});

test('the birth date picker runs from 1900 to today', async () => {
  await openProfileSetup();
  await pressButton(/^Birth date/);

  expect(screen.getByLabelText('Birth date picker').props).toMatchObject({
    minimumDate: '1900-01-01',
    maximumDate: '2027-01-12',
  });
});

test('a lifespan that has been reached is explained and not saved', async () => {
  const app = await openProfileSetup();
  await pickBirthDate('1962-07-27');
  fillField(LIFESPAN, '64');
  await pressButton('Start my journal');

  expect(screen.getByText('You are 64. Choose a lifespan from 65 to 120.')).toBeVisible();
  expect(await app.database.read(findProfile)).toBeNull();
});

test('a failed save is shown and keeps the name', async () => {
  const app = await openProfileSetup();
  fillField(NAME, 'Architect');
  app.database.failNextCommits(2);
  await pressButton('Start my journal');

  expect(screen.getByText(SAVE_ERROR)).toBeVisible();
  expect(screen.getByLabelText(NAME)).toHaveDisplayValue('Architect');
});

test('onboarding cannot be opened again once it has finished', async () => {
  const app = await openProfileSetup();
  await pressButton('Start my journal');
  await app.restartApp('/onboarding');

  expect(screen.getByRole('heading', { name: '12 January' })).toBeVisible();
});

if (Platform.OS === 'android') {
  test('the back button returns to the last card and keeps the typed name', async () => {
    await openProfileSetup();
    fillField(NAME, 'Architect');
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await pressButton('Continue');

    expect(screen.getByLabelText(NAME)).toHaveDisplayValue('Architect');
  });
}
