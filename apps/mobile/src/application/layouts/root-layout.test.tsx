import { screen } from '@testing-library/react-native';

import { buildDay } from '../../../test/builders';
import { openNodeSqlConnection } from '../../../test/node-sql-connection';
import { renderApp, setAppState } from '../../../test/render-app';
import { createSeededDatabase } from '../../../test/test-database';
import { advanceTime, fillField, pressButton } from '../../../test/user-actions';
import { createDatabase } from '../../infrastructure/database/database';
import { MIGRATIONS } from '../../infrastructure/database/migrations';

const OUTCOME = 'What will you finish today?';
const STORAGE_ERROR = 'Your journal could not be opened';

const getHeading = (name) => screen.getByRole('heading', { name });

async function changeTimeZoneInBackground({ clock }, timeZone) {
  await setAppState('background');
  clock.timeZone = timeZone;
  await setAppState('active');
}

describe('today', () => {
  test('changes at local midnight while the app is open', async () => {
    await renderApp({ now: '2027-01-13T04:59:30Z', timeZone: 'America/New_York' });
    expect(getHeading('12 January')).toBeVisible();
    await advanceTime(30_000);

    expect(getHeading('13 January')).toBeVisible();
  });

  test('changes on return from days in the background', async () => {
    await renderApp();
    await setAppState('background');
    jest.setSystemTime(new Date('2027-01-15T09:00:00Z'));
    await setAppState('active');

    expect(getHeading('15 January')).toBeVisible();
  });

  test('follows a time zone that changed in the background', async () => {
    const app = await renderApp({ now: '2027-06-10T23:00:00Z', timeZone: 'America/Los_Angeles' });
    await changeTimeZoneInBackground(app, 'Asia/Tokyo');

    expect(getHeading('11 June')).toBeVisible();
  });
});

describe('after a flight from Auckland to Honolulu', () => {
  test('a form that was open saves under its own date', async () => {
    const app = await renderApp({
      url: '/morning',
      now: '2027-06-20T20:00:00Z',
      timeZone: 'Pacific/Auckland',
    });
    fillField(OUTCOME, 'Send the drawings');
    await changeTimeZoneInBackground(app, 'Pacific/Honolulu');
    await pressButton('Save');
    jest.setSystemTime(new Date('2027-06-21T20:00:00Z'));
    await app.restartApp();

    expect(getHeading('21 June')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Morning: Send the drawings' })).toBeVisible();
  });
});

describe('the error screen', () => {
  // React logs each error that a boundary catches.
  beforeEach(() => jest.mocked(console.error).mockImplementation(() => undefined));

  const failReads = (database) =>
    jest.spyOn(database, 'read').mockRejectedValue(new Error('disk I/O error'));
  const launchOn = (database) => renderApp({ journal: null, services: { database } });

  test('is shown instead of onboarding for as long as the database cannot be opened', async () => {
    await launchOn(createDatabase(() => Promise.reject(new Error('file is not a database'))));
    await pressButton('Retry');

    expect(screen.getByText(STORAGE_ERROR)).toBeVisible();
  });

  test('asks for an update when the schema is newer', async () => {
    const database = createDatabase(async () => {
      const connection = await openNodeSqlConnection();
      await connection.runScript(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
      return connection;
    });
    await launchOn(database);

    expect(screen.getByText('This journal needs a newer Firsthand')).toBeVisible();
  });

  test('gives way to the journal when Retry succeeds', async () => {
    const database = await createSeededDatabase({ days: [buildDay('2027-01-12')] });
    const readSpy = failReads(database);
    await launchOn(database);
    readSpy.mockRestore();
    await pressButton('Retry');

    expect(screen.getByRole('button', { name: 'Morning: Outcome of 2027-01-12' })).toBeVisible();
  });

  test('keeps text that could not be stored before it appeared', async () => {
    const { database } = await renderApp({ url: '/morning' });
    database.failNextCommits(Infinity);
    fillField(OUTCOME, 'Send the drawings');
    await pressButton('Close');
    const readSpy = failReads(database);
    await pressButton('Set the outcome');
    readSpy.mockRestore();
    await pressButton('Retry');
    await pressButton('Set the outcome');

    expect(screen.getByLabelText(OUTCOME)).toHaveDisplayValue('Send the drawings');
  });
});

describe('an unknown link', () => {
  test('leads on to Today', async () => {
    await renderApp({ url: '/no/such/page' });
    await pressButton('Go to Today');

    expect(getHeading('12 January')).toBeVisible();
  });

  test('opens onboarding on a fresh install', async () => {
    await renderApp({ url: '/no/such/page', journal: null });

    expect(screen.getByRole('img', { name: 'Card 1 of 3' })).toBeVisible();
  });
});
