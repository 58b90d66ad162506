import { openRoute } from './navigation';
import { useAccess } from './queries/entitlement-queries';

/** Returns a function that opens `path`, by way of the paywall for a free user. */
export function useOpenPaidRoute(): (path: string) => void {
  const { isEntitled } = useAccess();
  return (path) => openRoute(path, { isLocked: !isEntitled });
}
