import { screen } from '@testing-library/react-native';

import { changeStoreState, createBillingWithState } from '../../test/billing-state';
import { buildDay } from '../../test/builders';
import { renderApp, setAppState } from '../../test/render-app';
import { advanceTime, pressButton } from '../../test/user-actions';
import { findDayEntry } from '../infrastructure/database/day-repository';
import { findEntitlement } from '../infrastructure/database/entitlement-repository';

const OLD_DAY = buildDay('2026-11-01', { evDone: 'yes', avoided: 'The invoice' });
const PAID_PATH = `/morning?date=${OLD_DAY.date}`;
const STORE_DELAY_MS = 5000;

const readEntitlement = (app) => app.database.read(findEntitlement);
const launchWithStore = (storeState) =>
  renderApp({
    url: PAID_PATH,
    journal: { days: [OLD_DAY] },
    services: { billing: createBillingWithState(storeState) },
  });

test('a restored lifetime purchase is unlocked on an offline launch 10 days later', async () => {
  const app = await launchWithStore({ ownedPlan: 'lifetime', isStoreReachable: false });
  await changeStoreState(app, { isStoreReachable: true });
  await pressButton('Restore');

  await changeStoreState(app, { isStoreReachable: false });
  jest.setSystemTime(new Date('2027-01-22T09:00:00Z'));
  await app.restartApp(PAID_PATH);

  expect(screen.getByDisplayValue(OLD_DAY.outcome)).toBeVisible();
});

test('the cache unlocks the first frame, so the paywall never mounts while the store is slow', async () => {
  const app = await renderApp({ isEntitled: true });
  const getProducts = jest.spyOn(app.billing, 'getProducts');
  await changeStoreState(app, { storeDelayMs: STORE_DELAY_MS });
  await app.restartApp(PAID_PATH);

  expect(app.getPathname()).toBe('/morning');
  expect(getProducts).not.toHaveBeenCalled();
});

test('without a cache, a subscriber continues from the paywall when the store answers', async () => {
  const app = await launchWithStore({ ownedPlan: 'year', storeDelayMs: STORE_DELAY_MS });
  expect(app.getPathname()).toBe('/paywall');

  await advanceTime(STORE_DELAY_MS);
  expect(app.getPathname()).toBe('/morning');
});

test('a lapse locks old entries and deletes nothing', async () => {
  const app = await renderApp({ isEntitled: true, journal: { days: [OLD_DAY] } });
  await changeStoreState(app, { ownedPlan: null });
  await app.restartApp(PAID_PATH);

  expect(app.getPathname()).toBe('/paywall');
  expect(await app.database.read((sql) => findDayEntry(sql, OLD_DAY.date))).toEqual(OLD_DAY);
});

test('a refund made while the store was unreachable is found on return to the foreground', async () => {
  const app = await renderApp({ isEntitled: true });
  await changeStoreState(app, { ownedPlan: null, isStoreReachable: false });
  await changeStoreState(app, { isStoreReachable: true });
  expect(await readEntitlement(app)).toMatchObject({ active: true });

  await setAppState('active');
  expect(await readEntitlement(app)).toMatchObject({ active: false });
});

test('a slow refresh that began before a purchase does not undo it', async () => {
  const app = await launchWithStore({});
  await changeStoreState(app, { storeDelayMs: STORE_DELAY_MS });
  await setAppState('active');
  await changeStoreState(app, { storeDelayMs: 0 });
  await pressButton('Start free trial');
  await advanceTime(STORE_DELAY_MS);

  expect(await readEntitlement(app)).toMatchObject({ active: true, product: 'year' });
});

test("a refresh during a restore's sign-in prompt does not discard the restored purchase", async () => {
  const app = await launchWithStore({});
  const signedInAccount = createBillingWithState({
    ownedPlan: 'lifetime',
    storeDelayMs: STORE_DELAY_MS,
  });
  jest.spyOn(app.billing, 'restore').mockImplementation(signedInAccount.restore);
  await pressButton('Restore');
  await setAppState('active');
  await advanceTime(STORE_DELAY_MS);

  expect(await readEntitlement(app)).toMatchObject({ active: true, product: 'lifetime' });
});

test('a purchase unlocks even when the cache cannot be written', async () => {
  const app = await launchWithStore({});
  app.database.failNextCommits(Infinity);
  await pressButton('Start free trial');

  expect(app.getPathname()).toBe('/morning');
});
