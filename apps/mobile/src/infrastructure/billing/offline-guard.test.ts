import { addOfflineGuard } from './offline-guard';
import { createFakeBilling } from '../../../dev/fake-billing';

function createBilling({ ownedPlan, isOnline }) {
  const billing = createFakeBilling();
  billing.store.setState({ ownedPlan });
  return addOfflineGuard(billing, async () => isOnline);
}

describe.each(['getEntitlement', 'restore'])('%s', (methodName) => {
  test('rejects an inactive answer offline', async () => {
    const billing = createBilling({ ownedPlan: null, isOnline: false });

    await expect(billing[methodName]()).rejects.toThrow('isOnline is false');
  });

  test('returns an inactive answer online', async () => {
    const billing = createBilling({ ownedPlan: null, isOnline: true });

    expect(await billing[methodName]()).toMatchObject({ active: false });
  });

  test('returns an active answer offline', async () => {
    const billing = createBilling({ ownedPlan: 'year', isOnline: false });

    expect(await billing[methodName]()).toMatchObject({ active: true });
  });
});
