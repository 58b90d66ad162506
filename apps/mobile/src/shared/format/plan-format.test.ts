import { formatPlanStatus } from './plan-format';

const YEARLY_ENTITLEMENT = {
  active: true,
  product: 'year',
  renewingPlan: 'year',
  expiresAt: '2027-06-01T20:00:00.000Z',
  checkedAt: '2027-01-12T09:00:00.000Z',
};

test.each([
  ['renews', {}, 'Renews on 1 June 2027'],
  ['is cancelled', { renewingPlan: null }, 'Ends on 1 June 2027'],
  ['has a scheduled change', { renewingPlan: 'month' }, 'Changes to Monthly on 1 June 2027'],
  ['has no expiry date', { expiresAt: null }, 'Renews after the current period'],
  [
    'is in a grace period',
    { expiresAt: '2027-01-10T09:00:00.000Z' },
    'Renews after the current period',
  ],
  ['is known only from the cache', { renewingPlan: undefined }, 'Active'],
])('the status of a subscription that %s', (_state, fields, expectedStatus) => {
  expect(formatPlanStatus({ ...YEARLY_ENTITLEMENT, ...fields }, 'UTC')).toBe(expectedStatus);
});

test("the renewal date is in the phone's time zone", () => {
  expect(formatPlanStatus(YEARLY_ENTITLEMENT, 'Pacific/Auckland')).toBe('Renews on 2 June 2027');
});
