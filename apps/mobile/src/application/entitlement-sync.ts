import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { ENTITLEMENT_QUERY_KEY } from './queries/entitlement-queries';
import { useServices } from './services';
import type { StoreEntitlement } from '../infrastructure/billing/billing';
import { saveEntitlement } from '../infrastructure/database/entitlement-repository';
import { useAppStateListener } from '../shared/hooks/use-app-state-listener';

/** Returns a function that makes a successful store reply the cached entitlement. */
export function useCacheEntitlement(): (storeEntitlement: StoreEntitlement) => Promise<void> {
  const { database, clock } = useServices();
  const queryClient = useQueryClient();
  return useCallback(
    async (storeEntitlement) => {
      const entitlement = { ...storeEntitlement, checkedAt: clock.getNow().toISOString() };
      // A purchase takes effect even when it cannot be stored; the next refresh writes it again.
      await database.write((sql) => saveEntitlement(sql, entitlement)).catch(() => undefined);
      queryClient.setQueryData(ENTITLEMENT_QUERY_KEY, entitlement);
    },
    [database, clock, queryClient],
  );
}

/** Asks the store at launch, on foreground and when it reports a change. A failure keeps the cache. */
export function useEntitlementSync(): void {
  const { billing } = useServices();
  const cacheEntitlement = useCacheEntitlement();
  const refreshEntitlement = useCallback(() => {
    billing.getEntitlement().then(cacheEntitlement, () => undefined);
  }, [billing, cacheEntitlement]);

  useEffect(() => {
    refreshEntitlement();
    return billing.addChangeListener(refreshEntitlement);
  }, [billing, refreshEntitlement]);
  useAppStateListener((status) => {
    if (status === 'active') refreshEntitlement();
  });
}
