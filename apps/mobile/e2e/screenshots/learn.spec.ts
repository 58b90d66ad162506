import { expect, test } from '../support/app-fixture';
import { captureState } from '../support/capture-state';

const scrollToTop = (locator) => locator.evaluate((element) => element.scrollIntoView());

test('concept list and search', async ({ app, page }) => {
  await app.openPath('/learn', { seed: 'empty' });
  await expect(app.getText('The virtues')).toBeVisible();
  await captureState(page, 'learn-concepts');
  await app.fillField('Search 86 concepts', 'value');
  await captureState(page, 'learn-search');
  await app.fillField('Search 86 concepts', 'zzzz');
  await captureState(page, 'learn-search-empty');
});

test('the twelve collection covers', async ({ app, page }) => {
  await app.openPath('/learn', { seed: 'empty' });
  await app.tapTab('Collections');
  await captureState(page, 'learn-collections');
  await scrollToTop(app.getControl('button', /^Clear Thinking/));
  await captureState(page, 'learn-collections-middle');
  await scrollToTop(app.getControl('button', /^Love and Friendship/));
  await captureState(page, 'learn-collections-end');
});

test('locked comparisons and quotes', async ({ app, page }) => {
  await app.openPath('/learn', { seed: 'empty' });
  await app.tapTab('Comparisons');
  await captureState(page, 'learn-comparisons-locked');
  await app.tapTab('Quotes');
  await app.tapRadio('Aristotle');
  await captureState(page, 'learn-quotes');
});

test('the starter', async ({ app, page }) => {
  await app.openPath('/collection/thirty-day-starter', { seed: 'empty' });
  await expect(app.getText('30 concepts')).toBeVisible();
  await captureState(page, 'collection');
  await app.tapButton('Start with Why Philosophy');
  await captureState(page, 'concept');
  await app.tapButton('Back');
  await scrollToTop(app.getText('1 of 30 read'));
  await captureState(page, 'collection-read-today');
});

test('the longest question and a failed write', async ({ app, page }) => {
  await app.openPath('/concept/art', { seed: 'empty' });
  await scrollToTop(app.getText('A question to act on'));
  await captureState(page, 'concept-question-longest');
  await app.changeDevSettings({ areWritesFailing: true });
  await app.tapButton(/^Next concept/i);
  await expect(app.getControl('button', 'Mark as read')).toBeVisible();
  await captureState(page, 'concept-save-error');
});

test('a comparison', async ({ app, page }) => {
  await app.openPath('/comparison/stoicism', { seed: 'empty', tier: 'plus' });
  await expect(app.getText('Comparison 4 of 19')).toBeVisible();
  await captureState(page, 'comparison');
  await scrollToTop(app.getText('Where the two disagree'));
  await captureState(page, 'comparison-disagreements');
  await scrollToTop(app.getText('How the ideas hold together'));
  await captureState(page, 'comparison-notes');
});

test('unlocked comparisons and the framework', async ({ app, page }) => {
  await app.openPath('/learn', { seed: 'empty', tier: 'plus' });
  await app.tapTab('Comparisons');
  await captureState(page, 'learn-comparisons');
  await app.tapButton(/^Three Ways/);
  await captureState(page, 'framework');
});
