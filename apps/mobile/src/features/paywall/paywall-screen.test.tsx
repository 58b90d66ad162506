import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { changeStoreState, createBillingWithState } from '../../../test/billing-state';
import { renderApp } from '../../../test/render-app';
import {
  advanceTime,
  flushUpdates,
  goBack,
  pressButton,
  pressElement,
  pressRadio,
} from '../../../test/user-actions';
import { getPaywallPath } from '../../application/navigation';

const LOCKED_PATH = '/morning?date=2026-11-01';
const STORE_DELAY_MS = 1000;

const openPaywall = (storeState = {}, url = LOCKED_PATH) =>
  renderApp({ url, services: { billing: createBillingWithState(storeState) } });
const openAsSubscriber = () => renderApp({ url: '/paywall', isEntitled: true });

describe('plans', () => {
  test("show the store's prices, with the yearly trial selected and its terms", async () => {
    await openPaywall();

    expect(screen.getByRole('radio', { name: 'Yearly, 7 days free, $39.99 a year' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Monthly, $5.99 a month' })).toBeVisible();
    expect(screen.getByRole('radio', { name: 'Lifetime, $99.99 once' })).toBeVisible();
    expect(
      screen.getByText(/^7 days free, then \$39.99 a year. Renews until you cancel/),
    ).toBeVisible();
  });

  test('promise no trial when the store offers none', async () => {
    await openPaywall({ isTrialOffered: false });

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeVisible();
    expect(screen.queryByText(/days free|trial/)).toBeNull();
  });

  test('are loading until the store answers', async () => {
    await openPaywall({ storeDelayMs: STORE_DELAY_MS });
    expect(screen.getByText('Loading plans…')).toBeVisible();

    await advanceTime(STORE_DELAY_MS);
    expect(screen.getAllByRole('radio')).toHaveLength(3);
  });

  test('can be retried when the store is unreachable', async () => {
    const app = await openPaywall({ isStoreReachable: false });
    expect(screen.getByText("Couldn't load the plans")).toBeVisible();

    await changeStoreState(app, { isStoreReachable: true });
    await pressButton('Retry');
    expect(screen.getAllByRole('radio')).toHaveLength(3);
  });

  test('are unavailable when the store returns no product', async () => {
    const billing = { ...createBillingWithState({}), getProducts: async () => [] };
    await renderApp({ url: '/paywall', services: { billing } });

    expect(screen.getByText("Couldn't load the plans")).toBeVisible();
  });
});

describe('a purchase', () => {
  test('replaces the paywall with the screen that was tapped', async () => {
    const app = await openPaywall();
    await pressButton('Start free trial');
    expect(app.getPathname()).toBe('/morning');
    expect(screen.getByText(/1 Nov/)).toBeVisible();

    await goBack();
    expect(app.getPathname()).toBe('/');
  });

  test.each([undefined, 'https://example.com'])(
    'closes the paywall when next is %s',
    async (next) => {
      const app = await openPaywall({}, getPaywallPath(next));
      await pressButton('Start free trial');

      expect(app.getPathname()).toBe('/');
    },
  );

  test('buys the selected plan once on a double tap', async () => {
    const app = await openPaywall();
    const purchaseSpy = jest.spyOn(app.billing, 'purchase');
    await pressRadio(/^Monthly/);
    const button = screen.getByRole('button', { name: 'Subscribe' });
    fireEvent.press(button);
    fireEvent.press(button);
    await flushUpdates();

    expect(purchaseSpy.mock.calls).toEqual([['firsthand_plus_monthly']]);
  });

  test('in progress disables the plans and ignores Restore', async () => {
    const app = await openPaywall();
    await changeStoreState(app, { storeDelayMs: STORE_DELAY_MS });
    await pressButton('Start free trial');
    await pressButton('Restore');

    expect(screen.getByText('Waiting for the store…')).toBeVisible();
    expect(screen.getByRole('radio', { name: /^Monthly/ })).toBeDisabled();
  });

  test('that is cancelled shows no message', async () => {
    await openPaywall({ nextPurchaseResult: 'cancelled' });
    const textCount = screen.getAllByText(/./).length;
    await pressButton('Start free trial');

    expect(screen.getAllByText(/./)).toHaveLength(textCount);
    expect(screen.getByRole('button', { name: 'Start free trial' })).toBeEnabled();
  });

  test('that fails says so and can be tried again', async () => {
    const app = await openPaywall({ nextPurchaseResult: 'failed' });
    await pressButton('Start free trial');
    expect(screen.getByRole('alert')).toHaveTextContent('Purchase failed — try again');

    await changeStoreState(app, { nextPurchaseResult: 'purchased' });
    await pressButton('Start free trial');
    expect(app.getPathname()).toBe('/morning');
  });

  test('that is pending continues once it is approved', async () => {
    const app = await openPaywall({ nextPurchaseResult: 'pending' });
    await pressButton('Start free trial');
    expect(screen.getByText(/^Waiting for approval/)).toBeVisible();

    await changeStoreState(app, { ownedPlan: 'year' });
    expect(app.getPathname()).toBe('/morning');
  });

  test('of a plan already owned says so before continuing', async () => {
    const app = await openPaywall({ nextPurchaseResult: 'alreadyOwned' });
    await pressButton('Start free trial');
    expect(screen.getByText('You already own Plus. You were not charged again.')).toBeVisible();

    await pressButton('Continue');
    expect(app.getPathname()).toBe('/morning');
  });

  test('is not called failed when only the refresh after it fails', async () => {
    const app = await openPaywall();
    jest.spyOn(app.billing, 'getEntitlement').mockRejectedValue(new Error('disconnected'));
    await pressButton('Start free trial');

    expect(screen.getByText(/^The store took your purchase/)).toBeVisible();
  });
});

describe('restore', () => {
  test('continues to the screen that was tapped', async () => {
    const app = await openPaywall({ ownedPlan: 'month', isStoreReachable: false });
    await changeStoreState(app, { isStoreReachable: true });
    await pressButton('Restore');

    expect(app.getPathname()).toBe('/morning');
  });

  test.each([
    [true, 'No purchases found'],
    [false, "Couldn't restore — check your connection and store account"],
  ])(
    'without a purchase, when isStoreReachable is %s, shows "%s"',
    async (isStoreReachable, message) => {
      await openPaywall({ isStoreReachable });
      await pressButton('Restore');

      expect(screen.getByText(message)).toBeVisible();
    },
  );
});

describe('a subscriber', () => {
  test('can change plan', async () => {
    const app = await openAsSubscriber();
    expect(screen.getByText(/^Replaces your plan: \$5.99 a month/)).toBeVisible();
    await pressButton('Change to Monthly');

    expect(app.billing.store.getState().ownedPlan).toBe('month');
    expect(app.getPathname()).toBe('/');
  });

  test('is offered no trial on a plan change', async () => {
    const app = await openPaywall({ ownedPlan: 'month' }, '/');
    await app.restartApp('/paywall');

    expect(screen.getByRole('radio', { name: 'Yearly, $39.99 a year' })).toBeChecked();
  });

  test('can manage the current plan but not buy it again', async () => {
    await openAsSubscriber();
    await pressRadio(/^Yearly, Current plan/);

    expect(screen.getByRole('button', { name: 'Manage subscription' })).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Change to/ })).toBeNull();
  });

  test('who buys lifetime is told to cancel until the subscription stops renewing', async () => {
    const app = await openAsSubscriber();
    await pressRadio(/^Lifetime/);
    await pressButton('Buy Lifetime');
    expect(screen.getByText(/^Your subscription still renews/)).toBeVisible();

    await pressButton('Manage subscription');
    expect(app.getPathname()).toBe('/');
  });

  test('whose pending lifetime purchase is approved is told to cancel', async () => {
    const app = await openAsSubscriber();
    await changeStoreState(app, { nextPurchaseResult: 'pending' });
    await pressRadio(/^Lifetime/);
    await pressButton('Buy Lifetime');
    await changeStoreState(app, { ownedPlan: 'lifetime', inactiveSubscription: 'year' });

    expect(screen.getByText(/^Your subscription still renews/)).toBeVisible();
    expect(screen.queryByText(/^Waiting for approval/)).toBeNull();
  });

  test('whose payment failed is sent to the store', async () => {
    await openPaywall({ inactiveSubscription: 'month' });

    expect(screen.getByText(/paused or its payment failed/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Manage subscription' })).toBeVisible();
  });
});

describe('legal links', () => {
  const pressLink = (name) => pressElement(screen.getByRole('link', { name }));

  test('open their addresses', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const { legalUrls } = await openPaywall();
    await pressLink('Terms');
    await pressLink('Privacy');

    expect(openUrl.mock.calls).toEqual([[legalUrls.terms], [legalUrls.privacy]]);
  });

  test('report an address that cannot be opened', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity found'));
    await openPaywall();
    await pressLink('Terms');

    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't open the link — try again");
  });

  test('are left out without an address', async () => {
    await renderApp({ url: '/paywall', services: { legalUrls: { terms: null, privacy: null } } });

    expect(screen.getByText('Firsthand Plus')).toBeVisible();
    expect(screen.queryByRole('link')).toBeNull();
  });
});
