import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { ENTITLEMENT_QUERY_KEY } from './queries/entitlement-queries';
import { useServices } from './services';
import type { StoreEntitlement } from '../infrastructure/billing/billing';
import { saveEntitlement } from '../infrastructure/database/entitlement-repository';
import { useAppStateListener } from '../shared/hooks/use-app-state-listener';

type CacheEntitlement = (reply: StoreEntitlement | Promise<StoreEntitlement>) => Promise<void>;

// Shared by every caller, because the replies to their requests can arrive in any order.
let lastSequenceNumber = 0;
let cachedSequenceNumber = 0;
let lastCacheUpdate: Promise<unknown> = Promise.resolve();

/**
 * Returns a function that makes a successful store reply the cached entitlement. A reply is dropped
 * when that of a later call is already cached, so a slow refresh cannot undo a purchase.
 */
export function useCacheEntitlement(): CacheEntitlement {
  const { database, clock } = useServices();
  const queryClient = useQueryClient();
  return useCallback(
    async (reply) => {
      lastSequenceNumber += 1;
      const sequenceNumber = lastSequenceNumber;
      const entitlement = { ...(await reply), checkedAt: clock.getNow().toISOString() };
      if (sequenceNumber > cachedSequenceNumber) {
        cachedSequenceNumber = sequenceNumber;
        lastCacheUpdate = database
          .write((sql) => saveEntitlement(sql, entitlement))
          // A purchase takes effect even when it cannot be stored; the next refresh writes it again.
          .catch(() => undefined)
          .then(() => queryClient.setQueryData(ENTITLEMENT_QUERY_KEY, entitlement));
      }
      // A dropped reply also waits, so that no caller continues on the old entitlement.
      await lastCacheUpdate;
    },
    [database, clock, queryClient],
  );
}

/** Returns a function that asks the store and caches its reply. A failure keeps the cache and gives null. */
export function useRefreshEntitlement(): () => Promise<StoreEntitlement | null> {
  const { billing } = useServices();
  const cacheEntitlement = useCacheEntitlement();
  return useCallback(() => {
    const reply = billing.getEntitlement();
    return cacheEntitlement(reply).then(
      () => reply,
      () => null,
    );
  }, [billing, cacheEntitlement]);
}

/** Asks the store at launch, on foreground and when it reports a change. */
export function useEntitlementSync(): void {
  const { billing } = useServices();
  const refreshEntitlement = useRefreshEntitlement();

  useEffect(() => {
    void refreshEntitlement();
    return billing.addChangeListener(() => void refreshEntitlement());
  }, [billing, refreshEntitlement]);
  useAppStateListener((status) => {
    if (status === 'active') void refreshEntitlement();
  });
}
