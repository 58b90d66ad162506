import { expect, test } from '../support/app-fixture';
import { waitForAnimations } from '../support/wait-for-animations';

const OWN_QUESTION = 'What did you learn?';
const IDEA_QUESTION = 'Which fact changed your mind?';

test('added and reordered questions are kept after a restart', async ({ app, page }) => {
  await app.openPath('/custom-questions', { seed: 'empty', tier: 'plus' });
  await app.tapButton('Write a question');
  await app.fillField('Question', OWN_QUESTION);
  await app.tapButton('Add question');
  await expect(page.getByRole('dialog')).toBeHidden();
  // A tap on a row that is still moving lands beside it.
  await waitForAnimations(page);
  await app.tapButton(/^Add idea: Rationality/);
  await app.tapButton(`Move up: ${IDEA_QUESTION}`);

  const questionRows = app.getControl('button', /^Edit:/);
  await expect(questionRows).toContainText([IDEA_QUESTION, OWN_QUESTION]);
  await page.reload();
  await expect(questionRows).toContainText([IDEA_QUESTION, OWN_QUESTION]);
});
