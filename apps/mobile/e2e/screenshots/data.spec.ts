import { expect, test } from '../support/app-fixture';
import { captureState } from '../support/capture-state';
import { chooseImportFile, downloadExport } from '../support/data-actions';

test('import', async ({ app, page }) => {
  await app.openPath('/profile', { seed: 'sample' });
  const { text } = await downloadExport(app, page);
  await app.tapButton('Import from an export');
  await expect(app.getControl('button', 'Choose a file')).toBeVisible();
  await captureState(page, 'import-start');

  await chooseImportFile(app, page, text.replace('"date":"2027-01-11"', '"date":"2027-02-31"'));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState(page, 'import-rejected');

  await chooseImportFile(app, page, text);
  await expect(app.getControl('button', 'Replace journal')).toBeVisible();
  await captureState(page, 'import-confirm');

  await app.changeDevSettings({ areWritesFailing: true });
  await app.tapButton('Replace journal');
  await captureState(page, 'import-error');

  await app.changeDevSettings({ areWritesFailing: false });
  await app.tapButton('Replace journal');
  await expect(app.getControl('button', 'Open Today')).toBeVisible();
  await captureState(page, 'import-finished');
});

test('import progress', async ({ app, page }) => {
  await app.openPath('/profile', { seed: 'sample' });
  const { text } = await downloadExport(app, page);
  await app.tapButton('Import from an export');
  await chooseImportFile(app, page, text);
  // Withholds the first insert of days from the SQLite worker, which stops the import part-way.
  await page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message) {
      if (!JSON.stringify(message).includes('INSERT INTO days')) postMessage.call(this, message);
    };
  });
  await app.tapButton('Replace journal');
  await expect(app.getControl('progressbar', 'Import progress')).toContainText(/[1-9]\d%/);
  await captureState(page, 'import-progress');
});

test('Delete all', async ({ app, page }) => {
  await app.openPath('/profile', { seed: 'sample' });
  await app.getControl('button', 'Delete all data').scrollIntoViewIfNeeded();
  await captureState(page, 'data-section');

  await app.tapButton('Delete all data');
  await captureState(page, 'delete-all');

  await app.changeDevSettings({ areWritesFailing: true });
  await app.fillField('Type DELETE to confirm', 'DELETE');
  await app.tapButton('Delete everything');
  await captureState(page, 'delete-all-error');
});
