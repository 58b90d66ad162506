import { expect, test } from '../support/app-fixture';
import { captureState } from '../support/capture-state';

/** Longer than any test. */
const STORE_DELAY_MS = 600_000;

/** Each is [state name, dev settings at launch, text that the state shows]. */
const LAUNCH_STATES = [
  ['plans', {}, 'Start free trial'],
  ['no-trial', { isTrialOffered: false }, 'Subscribe'],
  ['loading', { storeDelayMs: STORE_DELAY_MS }, 'Loading plans…'],
  ['unavailable', { isStoreReachable: false }, 'Retry'],
  ['suspended', { inactiveSubscription: 'month' }, 'Manage subscription'],
];

/** Each is [state name, dev settings, button to tap, text that the state shows]. */
const RESULT_STATES = [
  ['purchasing', { storeDelayMs: STORE_DELAY_MS }, 'Start free trial', /^Waiting for the store/],
  ['pending', { nextPurchaseResult: 'pending' }, 'Start free trial', /^Waiting for approval/],
  ['failed', { nextPurchaseResult: 'failed' }, 'Start free trial', /^Purchase failed/],
  ['already-owned', { nextPurchaseResult: 'alreadyOwned' }, 'Start free trial', /^You already own/],
  ['restore-empty', {}, 'Restore', 'No purchases found'],
  ['restore-failed', { isStoreReachable: false }, 'Restore', /^Couldn't restore/],
];

for (const [stateName, settings, expectedText] of LAUNCH_STATES) {
  test(`paywall: ${stateName}`, async ({ app, page }) => {
    await app.openPath('/paywall', { seed: 'empty' });
    await expect(app.getText('Firsthand Plus')).toBeVisible();
    await app.changeDevSettings(settings);
    await page.reload();
    await expect(app.getText(expectedText)).toBeVisible();
    await captureState(page, `paywall-${stateName}`);
  });
}

for (const [stateName, settings, buttonName, expectedText] of RESULT_STATES) {
  test(`paywall: ${stateName}`, async ({ app, page }) => {
    await app.openPath('/paywall', { seed: 'empty' });
    await expect(app.getText('Start free trial')).toBeVisible();
    await app.changeDevSettings(settings);
    await app.tapButton(buttonName);
    await expect(app.getText(expectedText)).toBeVisible();
    await captureState(page, `paywall-${stateName}`);
  });
}

test('paywall: a subscriber buys lifetime', async ({ app, page }) => {
  await app.openPath('/paywall', { seed: 'empty', tier: 'plus' });
  await expect(app.getText('Change to Monthly')).toBeVisible();
  await captureState(page, 'paywall-change-plan');
  await app.tapRadio(/^Lifetime/);
  await app.tapButton('Buy Lifetime');
  await expect(app.getText('Purchase complete')).toBeVisible();
  await captureState(page, 'paywall-cancel-subscription');
});
