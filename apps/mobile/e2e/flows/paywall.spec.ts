import { expect, test } from '../support/app-fixture';

const LOCKED_PATH = '/morning?date=2026-11-03';
const OUTCOME_LABEL = 'What did you set out to finish?';

test('a purchase continues to the locked day, which stays open offline 10 days later', async ({
  app,
}) => {
  await app.openPath(LOCKED_PATH, { seed: 'empty' });
  await expect(app.getText('Firsthand Plus')).toBeVisible();
  await app.tapButton('Restore');
  await expect(app.getText('No purchases found')).toBeVisible();
  await app.tapRadio('Monthly, $5.99 a month');
  await app.tapButton('Subscribe');
  await app.fillField(OUTCOME_LABEL, 'Send the drawings');
  await app.tapButton('Save');
  await expect(app.getControl('tab', 'Today')).toBeVisible();

  await app.changeDevSettings({ isStoreReachable: false });
  await app.openPath(LOCKED_PATH, { now: '2027-01-22T09:00:00Z' });
  await expect(app.getField(OUTCOME_LABEL)).toHaveValue('Send the drawings');
});

test('a pending purchase continues when the store approves it', async ({ app }) => {
  await app.openPath(LOCKED_PATH, { seed: 'empty' });
  await app.changeDevSettings({ nextPurchaseResult: 'pending' });
  await app.tapButton('Start free trial');
  await expect(app.getText(/^Waiting for approval/)).toBeVisible();

  await app.changeDevSettings({ ownedPlan: 'year' });
  await expect(app.getField(OUTCOME_LABEL)).toBeVisible();
});

test('acceptance 3: Evening opens the paywall for a free user', async ({ app }) => {
  await app.openPath('/', { seed: 'empty' });
  await app.tapButton(/^Evening/);

  await expect(app.getText('Firsthand Plus')).toBeVisible();
});
