import { upsertRow } from './row-writer';
import type { SqlExecutor } from './sql-connection';
import type { Entitlement, Plan } from '../../domain/entitlement';

type EntitlementRow = {
  singleton: 1;
  active: number;
  product: Plan | null;
  expires_at: string | null;
  checked_at: string;
};

export async function findEntitlement(sql: SqlExecutor): Promise<Entitlement | null> {
  const row = await sql.getFirst<EntitlementRow>('SELECT * FROM entitlement');
  if (!row) return null;
  return {
    active: row.active === 1,
    product: row.product,
    expiresAt: row.expires_at,
    checkedAt: row.checked_at,
  };
}

export function saveEntitlement(sql: SqlExecutor, entitlement: Entitlement): Promise<void> {
  return upsertRow<EntitlementRow>(sql, 'entitlement', ['singleton'], {
    singleton: 1,
    active: Number(entitlement.active),
    product: entitlement.product,
    expires_at: entitlement.expiresAt,
    checked_at: entitlement.checkedAt,
  });
}
