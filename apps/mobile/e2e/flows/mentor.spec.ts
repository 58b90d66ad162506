import { expect, test } from '../support/app-fixture';
import { openSummaryWithMentor } from '../support/mentor-actions';

const REPLY_LABEL = 'Mentor · Written by AI';

test.beforeEach(({ app }) => openSummaryWithMentor(app));

test('a reply travels through the server and is saved to the day', async ({ app, page }) => {
  await app.tapButton('Ask mentor');
  const pendingResponse = page.waitForResponse(
    (response) => response.request().method() === 'POST',
  );
  await app.tapButton('Send this day');
  const { reply } = await (await pendingResponse).json();
  await app.tapButton('Save to this day');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.reload();

  await expect(app.getText(reply)).toBeVisible();
});

test('acceptance 9: offline, the message shows and the day is unchanged', async ({ app, page }) => {
  await page.context().setOffline(true);
  await app.tapButton('Ask mentor');

  await expect(app.getText('Mentor needs a connection')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Close', exact: true }).tap();
  await expect(app.getText('Nine of eleven sheets are ready.')).toBeVisible();
  await expect(app.getText(REPLY_LABEL)).toBeHidden();
});

test('a failure of the AI service can be retried', async ({ app }) => {
  await app.changeDevSettings({ mentorBehavior: 'fail' });
  await app.tapButton('Ask mentor');
  await app.tapButton('Send this day');
  await expect(app.getText('The mentor did not answer')).toBeVisible();
  await app.changeDevSettings({ mentorBehavior: 'reply' });
  await app.tapButton('Try again');

  await expect(app.getText(REPLY_LABEL)).toBeVisible();
});
