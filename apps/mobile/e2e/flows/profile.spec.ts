import { expect, test } from '../support/app-fixture';

test('the name and the avatar survive a restart', async ({ app, page }) => {
  await app.openPath('/profile', { seed: 'empty' });
  await app.tapButton('Edit profile');
  await app.fillField('Your name', 'Architect');
  await app.tapRadio('Compass');
  await app.tapButton('Save');
  await expect(app.getControl('heading', 'Architect')).toBeVisible();
  await page.reload();
  await app.tapButton('Edit profile');

  await expect(app.getField('Your name')).toHaveValue('Architect');
  await expect(app.getControl('radio', 'Compass')).toBeChecked();
});

test('a reminder and its time survive a restart', async ({ app, page }) => {
  const timeButton = app.getControl('button', /^Morning reminder: Every day at 0?6:45/);
  await app.openPath('/profile', { seed: 'empty' });
  await app.getControl('switch', 'Morning reminder').tap();
  await app.tapButton(/^Morning reminder: /);
  await page.getByLabel('Morning reminder picker').fill('06:45');
  await expect(timeButton).toBeVisible();
  await page.reload();

  await expect(app.getControl('switch', 'Morning reminder')).toBeChecked();
  await expect(timeButton).toBeVisible();
});
