import { expect, test } from '../support/app-fixture';
import { captureState } from '../support/capture-state';

test('not found', async ({ app, page }) => {
  await app.openPath('/no/such/page', { seed: 'empty' });
  await expect(app.getText('There is no such page')).toBeVisible();
  await captureState(page, 'not-found');
});

test('storage error', async ({ app, page, context }) => {
  // In the browser only one tab at a time can open the database.
  const lockingPage = await context.newPage();
  await lockingPage.goto('/?seed=empty');
  await expect(lockingPage.getByRole('button', { name: 'Set the outcome' })).toBeVisible();

  await page.bringToFront();
  await app.openPath('/');
  await expect(app.getText('Your journal could not be opened')).toBeVisible();
  await captureState(page, 'storage-error');
});
