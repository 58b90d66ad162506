import { expect, test } from '../support/app-fixture';
import { captureState } from '../support/capture-state';

test('onboarding', async ({ app, page }) => {
  await app.openPath('/');
  for (const cardNumber of [1, 2, 3]) {
    await expect(app.getControl('img', `Card ${cardNumber} of 3`)).toBeVisible();
    await captureState(page, `onboarding-card-${cardNumber}`);
    await app.tapButton('Continue');
  }
  await captureState(page, 'onboarding-setup');

  await app.tapButton(/^Birth date/);
  await page.getByLabel('Birth date picker').fill('1962-07-27');
  await app.tapButton(/^Birth date/);
  await app.fillField('Lifespan to plan for', '60');
  await app.tapButton('Start my journal');
  await captureState(page, 'onboarding-setup-error');
});
