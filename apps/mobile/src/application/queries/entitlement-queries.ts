import { getAccess, type Access } from '../../domain/access';
import { findEntitlement } from '../../infrastructure/database/entitlement-repository';
import { useCurrentTime } from '../current-time';
import { useDatabaseQuery } from './use-database-query';

export const ENTITLEMENT_QUERY_KEY = ['entitlement'];

export function useEntitlement() {
  return useDatabaseQuery({
    key: ENTITLEMENT_QUERY_KEY,
    tables: ['entitlement'],
    read: findEntitlement,
  });
}

/** The entitlement is read before the first screen renders, so this is never a loading value. */
export function useAccess(): Access {
  return getAccess(useEntitlement() ?? null, useCurrentTime().today);
}
