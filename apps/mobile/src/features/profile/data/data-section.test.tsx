import { readFileSync } from 'node:fs';

import { fireEvent, screen } from '@testing-library/react-native';

import { swipeAction } from '../../../../test/action-helpers';
import { buildDay, buildGoal, buildReview, buildValue } from '../../../../test/builders';
import { SAVE_ERROR } from '../../../../test/constants';
import { EXPORT_V1_TEXT, IMPORTED_SETTINGS } from '../../../../test/export-files';
import { renderApp, setAppState } from '../../../../test/render-app';
import { createTemporaryPath } from '../../../../test/temporary-path';
import { createTestDatabase } from '../../../../test/test-database';
import {
  advanceTime,
  fillField,
  goBack,
  pressButton,
  pressTab,
} from '../../../../test/user-actions';
import { findEntitlement } from '../../../infrastructure/database/entitlement-repository';
import {
  hasJournalRecords,
  readJournal,
} from '../../../infrastructure/database/journal-repository';

/** In lower case, so that it also matches the search columns. */
const MARKER = 'private-marker-7c1f';
const JOURNAL = {
  values: [buildValue('Craft')],
  goals: [buildGoal('library')],
  actions: [{ id: 'print', goalId: 'library', text: 'Print', date: '2027-01-12', done: false }],
  days: [buildDay('2026-12-12'), buildDay('2027-01-10', { avoided: `${MARKER} `.repeat(500) })],
  reviews: [buildReview('week', '2027-01-04', { done: MARKER })],
};

const openProfile = (options) => renderApp({ url: '/profile', journal: JOURNAL, ...options });
const listFormDrafts = (sql) => sql.getAll('SELECT * FROM form_drafts');

async function exportFile({ journalFiles }, buttonName = 'Export JSON') {
  await pressButton(buttonName);
  return JSON.parse(journalFiles.sharedFiles.at(-1).text);
}

async function chooseFile({ journalFiles }, content, buttonName = 'Import from an export') {
  journalFiles.pickedContent = content;
  await pressButton(buttonName);
  await pressButton('Choose a file');
}

async function importFixture(app) {
  await chooseFile(app, EXPORT_V1_TEXT);
  await pressButton('Replace journal');
}

async function deleteAllData() {
  await pressButton('Delete all data');
  fillField('Type DELETE to confirm', 'Delete ');
  await pressButton('Delete everything');
}

async function leaveMorningDraft() {
  await pressTab('Today');
  await pressButton('Set the outcome');
  fillField('What will you finish today?', MARKER);
  await goBack();
  await pressTab('Profile');
}

describe('export', () => {
  test('acceptance 10: the export is JSON with schemaVersion 1 and every entity array', async () => {
    const app = await openProfile({ journal: {} });

    expect(await exportFile(app)).toEqual({
      schemaVersion: 1,
      exportedAt: expect.stringMatching(/^2027-01-12T09:00/),
      profile: expect.objectContaining({ name: null, lifespanYears: 85 }),
      values: [],
      goals: [],
      actions: [],
      days: [],
      customQuestions: [],
      customAnswers: [],
      reviews: [],
    });
  });

  test("acceptance 8: a free user's export includes the entry from 31 days ago", async () => {
    const app = await openProfile();

    expect((await exportFile(app)).days).toContainEqual(buildDay('2026-12-12'));
  });

  test('a file that cannot be written is reported', async () => {
    const { journalFiles } = await openProfile();
    journalFiles.isWriteFailing = true;
    await pressButton('Export JSON');

    expect(screen.getByRole('alert', { name: /^Couldn't export/ })).toBeOnTheScreen();
  });

  test('a double tap shares one file', async () => {
    const { journalFiles } = await openProfile();
    fireEvent.press(screen.getByRole('button', { name: 'Export JSON' }));
    await pressButton(/^Export JSON/);

    expect(journalFiles.sharedFiles).toHaveLength(1);
  });
});

describe('import', () => {
  test('onboarding opens Today on the imported journal, without reminders or the mentor', async () => {
    const app = await renderApp({ journal: null });
    await chooseFile(app, EXPORT_V1_TEXT, 'Import a journal');
    await pressButton('Import journal');

    expect(screen.getByRole('button', { name: /Send the competition boards/ })).toBeOnTheScreen();
    expect((await app.database.read(readJournal)).profile).toMatchObject(IMPORTED_SETTINGS);
  });

  test('it shows the counts, warns and offers an export before it replaces anything', async () => {
    const app = await openProfile();
    await chooseFile(app, EXPORT_V1_TEXT);

    expect(screen.getByLabelText('Reviews in the export: 2')).toBeOnTheScreen();
    expect(screen.getByText(/including 2 entries, 1 value, 1 goal and 1 review/)).toBeOnTheScreen();
    expect(await exportFile(app, 'Export first')).toMatchObject(JOURNAL);
  });

  test("a truncated file is explained, and the picker's copy is deleted", async () => {
    const app = await openProfile();
    await chooseFile(app, EXPORT_V1_TEXT.slice(0, 900));

    expect(screen.getByRole('alert', { name: /incomplete or damaged/ })).toBeOnTheScreen();
    expect(app.journalFiles.cachedFileNames.size).toBe(0);
  });

  test('a cancelled picker shows no error', async () => {
    await chooseFile(await openProfile(), null);

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
  });

  test('a failed write is shown and keeps the old journal', async () => {
    const app = await openProfile();
    app.database.failNextCommits(2);
    await importFixture(app);

    expect(screen.getByRole('alert', { name: SAVE_ERROR })).toBeOnTheScreen();
    expect(await app.database.read(readJournal)).toMatchObject(JOURNAL);
  });

  test('Today shows the new journal, without an Undo from the old one', async () => {
    const app = await openProfile({ url: '/' });
    await swipeAction('print');
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
    await pressTab('Profile');
    await importFixture(app);
    await pressButton('Open Today');

    expect(screen.getByRole('button', { name: /Send the competition boards/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

describe('Delete all', () => {
  test('acceptance 11: it returns to onboarding and empties every list', async () => {
    const app = await openProfile();
    await deleteAllData();

    expect(app.getPathname()).toBe('/onboarding');
    expect(await app.database.read(hasJournalRecords)).toBe(false);
  });

  test('it stays disabled until the whole word is typed', async () => {
    await openProfile();
    await pressButton('Delete all data');
    fillField('Type DELETE to confirm', 'DELET');

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });

  test('no text remains in the bytes of the database file or its WAL', async () => {
    const filePath = createTemporaryPath('journal.db');
    const checkForMarker = () =>
      [filePath, `${filePath}-wal`].map((path) => readFileSync(path).includes(MARKER));
    const { database } = await openProfile({
      services: { database: createTestDatabase(filePath) },
    });
    await database.checkpoint();
    await leaveMorningDraft();
    expect(checkForMarker()).toEqual([true, true]);

    await deleteAllData();

    expect(checkForMarker()).toEqual([false, false]);
  });

  test('it deletes export files', async () => {
    const app = await openProfile();
    await exportFile(app);
    await deleteAllData();

    expect(app.journalFiles.cachedFileNames.size).toBe(0);
  });

  test('it cancels reminders', async () => {
    const profile = { reminders: { morning: '07:00', evening: null } };
    const { reminders } = await openProfile({ journal: { profile } });
    expect(reminders.schedule.morning).toBe('07:00');

    await deleteAllData();

    expect(reminders.schedule.morning).toBeNull();
  });

  test('it clears the widgets', async () => {
    const { widgets } = await openProfile();
    await deleteAllData();
    await advanceTime(1000);

    expect(widgets.snapshots.at(-1)).toBeNull();
  });

  test('cancelling after a failure that followed the commit shows onboarding', async () => {
    const app = await openProfile();
    app.database.vacuum = () => Promise.reject(new Error('disk I/O error'));
    await deleteAllData();
    await pressButton('Cancel');

    expect(app.getPathname()).toBe('/onboarding');
  });

  test('a purchase survives it', async () => {
    const { database } = await openProfile({ isEntitled: true });
    await deleteAllData();

    expect(await database.read(findEntitlement)).toMatchObject({ active: true });
  });

  test('a failure is shown and can be retried', async () => {
    const app = await openProfile();
    app.database.failNextCommits(2);
    await deleteAllData();
    expect(screen.getByRole('alert', { name: SAVE_ERROR })).toBeOnTheScreen();

    await pressButton('Delete everything');

    expect(app.getPathname()).toBe('/onboarding');
  });
});

test.each([
  ['an import', importFixture],
  ['Delete all', deleteAllData],
])('a draft that was waiting to be written is not written after %s', async (_name, replaceData) => {
  const app = await openProfile();
  app.database.failNextCommits(Infinity);
  await leaveMorningDraft();
  app.database.failNextCommits(0);

  await replaceData(app);
  await setAppState('background');

  expect(await app.database.read(listFormDrafts)).toEqual([]);
});
