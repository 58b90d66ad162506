import { expect, test } from '../support/app-fixture';

test('the starter resumes a week later and leads to Morning', async ({ app, page }) => {
  await app.openPath('/learn', { seed: 'empty' });
  await app.tapTab('Collections');
  await app.tapButton(/^The First Thirty Days/);
  await app.tapButton('Start with Why Philosophy');
  await app.tapButton('Back');
  await expect(app.getText('Today’s concept is read. Tomorrow: Value.')).toBeVisible();

  await app.openPath('/collection/thirty-day-starter', { now: '2027-01-19T09:00:00Z' });
  await app.tapButton('Continue with Value');
  await expect(app.getText('Thirty days · Day 2')).toBeVisible();
  await app.tapButton('Take it into today');
  await expect(app.getField('What will you finish today?')).toBeVisible();
  await expect(page).toHaveURL('/morning?conceptId=value');
});
