import { flushUpdates } from './user-actions';
import { createFakeBilling } from '../dev/fake-billing';

/** `state` is a partial `FakeStoreState`, in place before the app launches. */
export function createBillingWithState(state) {
  const billing = createFakeBilling();
  billing.store.setState(state);
  return billing;
}

/** Changes the fake store under a running app. */
export async function changeStoreState({ billing }, changes) {
  billing.store.setState(changes);
  await flushUpdates();
}
