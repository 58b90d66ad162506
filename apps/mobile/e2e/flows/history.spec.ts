import { expect, test } from '../support/app-fixture';

const OUTCOME_LABEL = /^What .* finish/;
const SEARCH_LABEL = 'Search your words';

test('acceptance 8: an entry from 31 days ago is hidden behind the paywall', async ({ app }) => {
  await app.openPath('/history', { seed: 'empty', now: '2026-12-12T09:00:00Z' });
  await app.tapButton('Set today’s outcome');
  await app.fillField(OUTCOME_LABEL, 'Visit the quarry');
  await app.tapButton('Save');
  const dayRow = app.getControl('button', /^Sat 12 · Visit the quarry/);
  await expect(dayRow).toBeVisible();

  await app.setTime('2027-01-11T09:00:00Z');
  await expect(app.getControl('button', 'Next month')).toBeEnabled();
  await expect(dayRow).toBeVisible();

  await app.setTime('2027-01-12T09:00:00Z');
  await expect(app.getText('1 locked day in December')).toBeVisible();
  await expect(app.getText('Visit the quarry')).toHaveCount(0);

  await app.tapButton(/12 December/);
  await app.tapButton('Start free trial');
  await expect(app.getControl('heading', '12 December')).toBeVisible();
  await expect(app.getText('Visit the quarry')).toBeVisible();
});

test('a missed day can be filled in, found by search and deleted', async ({ app }) => {
  await app.openPath('/history', { seed: 'empty' });
  await app.tapButton(/ 9 January/);
  await app.tapButton('Add morning');
  await app.fillField(OUTCOME_LABEL, 'Price Zoë’s café at 100%');
  await app.tapButton('Save');
  await app.tapButton('Back');

  await app.fillField(SEARCH_LABEL, "ZOE'S 100%");
  await app.tapButton(/9 Jan 2027/);
  await app.tapButton('Delete this day');
  await app.tapButton('Delete day');
  await expect(app.getText('Nothing found')).toBeVisible();
});

test('the search field keeps its focus while results replace the calendar', async ({
  app,
  page,
}) => {
  await app.openPath('/history?focus=search', { seed: 'sample' });
  await expect(app.getField(SEARCH_LABEL)).toBeFocused();
  await page.keyboard.type('st');
  await expect(app.getText(/^\d+ results$/)).toBeVisible();
  await page.keyboard.type('air');
  await expect(app.getField(SEARCH_LABEL)).toHaveValue('stair');
});

test('Back leaves the day detail in one step after paging', async ({ app }) => {
  await app.openPath('/history', { seed: 'sample' });
  await app.tapButton(/^Mon 11/);
  await app.tapButton('Previous day');
  await app.tapButton('Previous day');
  await expect(app.getControl('heading', '9 January')).toBeVisible();
  await app.tapButton('Back');
  await expect(app.getText('January 2027')).toBeVisible();
});
