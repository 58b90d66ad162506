export type Plan = 'year' | 'month' | 'lifetime';

/** The store's last successful answer. It stands, whatever its age, until the store answers again. */
export interface Entitlement {
  active: boolean;
  product: Plan | null;
  expiresAt: string | null;
  checkedAt: string;
}
