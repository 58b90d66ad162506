import { expect, test } from '../support/app-fixture';
import { chooseImportFile, downloadExport } from '../support/data-actions';

const LIST_NAMES = [
  'values',
  'goals',
  'actions',
  'days',
  'customQuestions',
  'customAnswers',
  'reviews',
];

async function readExport(app, page) {
  await app.tapTab('Profile');
  return JSON.parse((await downloadExport(app, page)).text);
}

async function deleteAllData(app) {
  await app.tapButton('Delete all data');
  await app.fillField('Type DELETE to confirm', 'delete');
  await app.tapButton('Delete everything');
  await expect(app.getControl('img', 'Card 1 of 3')).toBeVisible();
}

test('acceptance 10: the export is JSON with schemaVersion 1 and every entity array', async ({
  app,
  page,
}) => {
  await app.openPath('/profile', { seed: 'sample' });
  const { fileName, text } = await downloadExport(app, page);

  const file = JSON.parse(text);
  expect(fileName).toBe('firsthand-2027-01-12.json');
  expect(Object.keys(file)).toEqual(['schemaVersion', 'exportedAt', 'profile', ...LIST_NAMES]);
  expect(file.schemaVersion).toBe(1);
  for (const listName of LIST_NAMES) expect(file[listName].length).toBeGreaterThan(0);
});

test("acceptance 8: a free user's export includes the entry from 31 days ago", async ({
  app,
  page,
}) => {
  await app.openPath('/morning', { seed: 'empty' });
  await app.fillField('What will you finish today?', 'Draw the long section');
  await app.tapButton('Save');
  await expect(app.getControl('tab', 'Today')).toBeVisible();
  await app.setTime('2027-02-12T09:00:00Z');

  const { days } = await readExport(app, page);

  expect(days).toMatchObject([{ date: '2027-01-12', outcome: 'Draw the long section' }]);
});

test('acceptance 11: Delete all returns to onboarding and empties every list', async ({
  app,
  page,
}) => {
  await app.openPath('/', { seed: 'sample' });
  for (const tabName of ['Reviews', 'Learn', 'Horizon', 'Profile']) await app.tapTab(tabName);
  await deleteAllData(app);
  await app.tapButton('Skip');
  await app.tapButton('Start my journal');
  await expect(app.getControl('button', 'Set the outcome')).toBeVisible();

  const file = await readExport(app, page);

  for (const listName of LIST_NAMES) expect(file[listName]).toEqual([]);
});

test('an export imported in onboarding restores the whole journal', async ({ app, page }) => {
  await app.openPath('/', { seed: 'sample' });
  const firstFile = await readExport(app, page);
  await deleteAllData(app);

  await app.tapButton('Import a journal');
  await chooseImportFile(app, page, JSON.stringify(firstFile));
  await app.tapButton('Import journal');

  expect(await readExport(app, page)).toEqual({ ...firstFile, exportedAt: expect.any(String) });
});

test('an import from Profile replaces the journal and opens Today', async ({ app, page }) => {
  await app.openPath('/', { seed: 'sample' });
  const file = await readExport(app, page);
  file.days.push({ date: '2027-01-12', outcome: 'Lire 陰翳礼讃 📐', updatedAt: file.exportedAt });

  await app.tapButton('Import from an export');
  await chooseImportFile(app, page, JSON.stringify(file));
  await app.tapButton('Replace journal');
  await app.tapButton('Open Today');

  await expect(app.getText('Lire 陰翳礼讃 📐')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});
