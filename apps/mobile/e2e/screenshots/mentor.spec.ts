import { expect, test } from '../support/app-fixture';
import { captureState } from '../support/capture-state';
import { openSummaryWithMentor } from '../support/mentor-actions';

test('mentor', async ({ app, page }) => {
  await openSummaryWithMentor(app);
  await app.tapButton('Ask mentor');
  await expect(app.getText('Ask the mentor')).toBeVisible();
  await captureState(page, 'mentor-consent');

  await page.context().setOffline(true);
  await app.tapButton('Send this day');
  await captureState(page, 'mentor-offline');
  await page.context().setOffline(false);

  await app.changeDevSettings({ mentorBehavior: 'hang' });
  await app.tapButton('Try again');
  await captureState(page, 'mentor-waiting');
  await page.clock.fastForward(30_000);
  await expect(app.getText('The mentor did not answer')).toBeVisible();
  await captureState(page, 'mentor-failed');

  await app.changeDevSettings({ mentorBehavior: 'reply' });
  await app.tapButton('Try again');
  await expect(app.getText('Save to this day')).toBeVisible();
  await captureState(page, 'mentor-reply');
  await app.tapButton('Save to this day');
  await captureState(page, 'mentor-saved');
  await app.openPath('/day/2027-01-12', { now: '2027-01-12T21:30:00Z' });
  await app.getControl('button', 'Delete this reply').scrollIntoViewIfNeeded();
  await captureState(page, 'day-mentor-reply');
});
