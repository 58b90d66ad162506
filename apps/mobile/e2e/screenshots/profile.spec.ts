import { expect, test } from '../support/app-fixture';
import { captureState } from '../support/capture-state';
import { buildText } from '../support/sample-text';

const scrollToTop = (locator) => locator.evaluate((element) => element.scrollIntoView());

test('profile: empty, denied and failed', async ({ app, page }) => {
  const morningSwitch = app.getControl('switch', 'Morning reminder');
  await app.openPath('/profile', { seed: 'empty' });
  await expect(morningSwitch).toBeVisible();
  await captureState(page, 'profile-empty');

  await app.changeDevSettings({ isNotificationPermissionGranted: false });
  await morningSwitch.tap();
  await expect(app.getControl('button', 'Open Settings')).toBeVisible();
  await captureState(page, 'profile-permission-denied');

  await app.changeDevSettings({ isNotificationPermissionGranted: true, areWritesFailing: true });
  await morningSwitch.tap();
  await expect(app.getText("Couldn't save — try again")).toBeVisible();
  await captureState(page, 'profile-save-error');

  await scrollToTop(app.getText('Your direction'));
  await captureState(page, 'profile-free-plan');
});

test('profile: a subscriber, then a lapse', async ({ app, page }) => {
  await app.openPath('/profile', { seed: 'sample', tier: 'plus' });
  for (const name of ['Morning reminder', 'Evening reminder', 'Mentor']) {
    const control = app.getControl('switch', name);
    if (!(await control.isChecked())) await control.tap();
    await expect(control).toBeChecked();
  }
  await captureState(page, 'profile-sample');

  await app.changeDevSettings({ ownedPlan: null });
  await expect(app.getText('Paused without Plus')).toBeVisible();
  await captureState(page, 'profile-lapsed');

  await app.changeDevSettings({ isNotificationPermissionGranted: false });
  await app.setTime('2027-01-12T10:00:00Z');
  await expect(app.getText(/paused until notifications are allowed$/)).toBeVisible();
  await captureState(page, 'profile-permission-revoked');

  await app.changeDevSettings({ ownedPlan: 'year' });
  await app.tapButton('Restore purchases');
  await expect(app.getText('Purchase restored')).toBeVisible();
  await scrollToTop(app.getText('Your plan'));
  await captureState(page, 'profile-plus-plan');
});

test('profile: the avatars and the longest name', async ({ app, page }) => {
  await app.openPath('/profile', { seed: 'large' });
  await app.tapButton('Edit profile');
  await app.tapRadio('Bridge');
  await captureState(page, 'profile-avatars');

  await app.fillField('Your name', buildText(60));
  await app.tapButton('Save');
  await expect(app.getField('Your name')).toBeHidden();
  await captureState(page, 'profile-longest');
});

test('privacy', async ({ app, page }) => {
  await app.openPath('/privacy', { seed: 'empty' });
  await expect(app.getText('Backups')).toBeVisible();
  await captureState(page, 'privacy');
  await scrollToTop(app.getText('Crash reports'));
  await captureState(page, 'privacy-end');
});

test('the recovery screen', async ({ app, page }) => {
  await app.openPath('/profile', { seed: 'empty' });
  await expect(app.getText('Your atlas')).toBeVisible();
  // Formatting the reminder's time then throws during a render.
  await page.evaluate(() => {
    Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
      construct(DateTimeFormat, [locale, options]) {
        if (options?.hour && !options.day) throw new Error('Time formatting failed');
        return new DateTimeFormat(locale, options);
      },
    });
  });
  await app.getControl('switch', 'Morning reminder').tap();
  await expect(app.getText('Something went wrong')).toBeVisible();
  await captureState(page, 'crash-recovery');
});
