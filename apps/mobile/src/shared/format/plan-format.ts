import { formatDate } from './date-format';
import { getTimestampDate } from '../../domain/dates/local-time';
import type { Entitlement, Plan } from '../../domain/entitlement';

export const PLAN_LABELS: Record<Plan, string> = {
  year: 'Yearly',
  month: 'Monthly',
  lifetime: 'Lifetime',
};

/** What happens to the plan next: "Renews on 12 January 2028", "Ends after the current period". */
export function formatPlanStatus(entitlement: Entitlement | null, timeZone: string): string {
  if (!entitlement?.active) return 'Mornings, reviews and export are always free';
  const { product, renewingPlan, expiresAt, checkedAt } = entitlement;
  if (product === 'lifetime') return 'Paid once, yours to keep';
  if (renewingPlan === undefined) return 'Active';

  // Google Play gives no `expiresAt`, and in a grace period it has already passed.
  const periodEnd =
    expiresAt && expiresAt > checkedAt
      ? `on ${formatDate(getTimestampDate(expiresAt, timeZone), 'dayMonthYear')}`
      : 'after the current period';
  if (renewingPlan === null) return `Ends ${periodEnd}`;
  if (renewingPlan === product) return `Renews ${periodEnd}`;
  return `Changes to ${PLAN_LABELS[renewingPlan]} ${periodEnd}`;
}
