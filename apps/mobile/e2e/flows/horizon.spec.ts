import { expect, test } from '../support/app-fixture';
import { submitHorizonForm } from '../support/horizon-actions';

/** Each cell is one subpath, which starts with a move command. */
async function countDrawnCells(page) {
  const pathData = await page.getByTestId('filled-cells').getAttribute('d');
  return pathData.split('M').length - 1;
}

test.beforeEach(({ app }) =>
  app.openPath('/horizon', { seed: 'empty', now: '2027-01-12T12:00:00Z' }),
);

test('acceptance 5: age 30 of 60 shows 50%, 50 cells and about 219 days', async ({ app, page }) => {
  await submitHorizonForm({ app, page }, '1997-01-12', '60');

  await expect(app.getText('50%')).toBeVisible();
  await expect.poll(() => countDrawnCells(page)).toBe(50);
  await expect(page.getByRole('timer')).toHaveAccessibleName(/^51% arrives in 218 days, 22 hours/);
});

test('acceptance 6: age 40 with a lifespan of 40 is not saved', async ({ app, page }) => {
  await submitHorizonForm({ app, page }, '1987-01-12', '40');
  await expect(app.getText('Choose a lifespan from 50 to 120.')).toBeVisible();
  await app.openPath('/horizon');

  await expect(app.getControl('button', 'Birth date: Choose a date')).toBeVisible();
});

test('acceptance 6: at age 60 a lifespan of 60 is refused and 61 is saved', async ({
  app,
  page,
}) => {
  await submitHorizonForm({ app, page }, '1967-01-12', '60');
  await expect(app.getText('You are 60. Choose a lifespan from 61 to 120.')).toBeVisible();
  await app.tapButton('One year more');
  await app.tapButton('Show my horizon');
  await expect(app.getText('Planning to 61')).toBeVisible();
  await app.openPath('/horizon');

  await expect(app.getControl('img', 'Fourth quarter, 364 days left')).toBeVisible();
});

test('a cell fills when its percentage point arrives on the open screen', async ({ app, page }) => {
  await submitHorizonForm({ app, page }, '1997-01-12', '60');
  await expect(app.getText('50%')).toBeVisible();
  await page.clock.setSystemTime(new Date('2027-08-19T10:05:30Z'));

  await expect.poll(() => countDrawnCells(page)).toBe(51);
});

test('a changed lifespan redraws the grid', async ({ app, page }) => {
  await submitHorizonForm({ app, page }, '1997-01-12', '60');
  await app.tapButton('Change');
  await app.fillField('Lifespan to plan for', '120');
  await app.tapButton('Save');

  await expect.poll(() => countDrawnCells(page)).toBe(25);
});
